import { useEffect, useState } from 'react'

import { navigateBack } from '@/lib/navigation'

/** Goes back after the next render, by which time `isLeaving` has lifted the unsaved-changes guard. */
export function useLeaveScreen(): {
  isLeaving: boolean
  leaveScreen: () => void
} {
  const [isLeaving, setIsLeaving] = useState(false)
  useEffect(() => {
    if (isLeaving) navigateBack()
  }, [isLeaving])
  return { isLeaving, leaveScreen: () => setIsLeaving(true) }
}
