import { useCallback, useState } from 'react'

import { useBackHandler } from './use-back-handler'

interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null
  startSelection: () => void
  /** Also starts selection mode. */
  toggleId: (id: string) => void
  endSelection: () => void
}

/** A list's selection mode, which Android's back button ends. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  )
  const endSelection = useCallback(() => setSelectedIds(null), [])
  useBackHandler(selectedIds !== null, endSelection)

  const toggleId = useCallback((id: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds)
      if (!nextIds.delete(id)) nextIds.add(id)
      return nextIds
    })
  }, [])

  return {
    selectedIds,
    toggleId,
    startSelection: () => setSelectedIds(new Set()),
    endSelection,
  }
}
