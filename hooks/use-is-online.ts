import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

/** False without a network, and while the API is unreachable or too slow. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  )
}
