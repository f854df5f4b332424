import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { BackHandler } from 'react-native'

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
  const isSelecting = selectedIds !== null

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setSelectedIds(null)
          return true
        },
      )
      return () => subscription.remove()
    }, [isSelecting]),
  )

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
    endSelection: () => setSelectedIds(null),
  }
}
