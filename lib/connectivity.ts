import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import axios from 'axios'
import { AppState } from 'react-native'

import { getApiUrl } from '@/api/http-client'

const PROBE_INTERVAL_MS = 3000
const PROBE_TIMEOUT_MS = 5000

export function markOffline(): void {
  onlineManager.setOnline(false)
}

/**
 * Keeps TanStack Query's `onlineManager` as the one connectivity state. A lost
 * network or a failed request sets it offline, and only a timely answer from
 * `/health` sets it online again. Returns the function that stops monitoring.
 */
export function startConnectivityMonitor(): () => void {
  let hasNetwork = true
  let isProbing = false

  async function probeApi(): Promise<void> {
    if (onlineManager.isOnline() || !hasNetwork || isProbing) return
    isProbing = true
    const isReachable = await axios
      .get(`${getApiUrl()}/health`, { timeout: PROBE_TIMEOUT_MS })
      .then(
        () => true,
        () => false,
      )
    isProbing = false
    if (isReachable && hasNetwork) onlineManager.setOnline(true)
  }

  // NetInfo's own reachability test would call a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false
    if (hasNetwork) void probeApi()
    else markOffline()
  })
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active')
    if (state === 'active') void probeApi()
  })
  const probeTimer = setInterval(probeApi, PROBE_INTERVAL_MS)

  return () => {
    unsubscribeFromNetwork()
    appStateSubscription.remove()
    clearInterval(probeTimer)
  }
}
