import AsyncStorage from '@react-native-async-storage/async-storage'
import { onlineManager } from '@tanstack/react-query'
import axios, { getAdapter } from 'axios'

import { client } from '@/api/generated/client.gen'
import { deleteCache } from '@/lib/query-persistence'
import { useActiveBusinessStore } from '@/stores/active-business.store'
import { useBulkDraftStore } from '@/stores/bulk-draft.store'
import { useDraftStore } from '@/stores/draft.store'
import { useEditQueueStore } from '@/stores/edit-queue.store'
import { usePreferencesStore } from '@/stores/preferences.store'
import { usePressedNotificationStore } from '@/stores/pressed-notification.store'
import { useSessionStore } from '@/stores/session.store'
import { useToastStore } from '@/stores/toast.store'

import { unmountScreen } from './unmount-screen'

const STORES = [
  useSessionStore,
  useActiveBusinessStore,
  useBulkDraftStore,
  useDraftStore,
  useEditQueueStore,
  usePreferencesStore,
  usePressedNotificationStore,
  useToastStore,
]

const sendRequest = getAdapter(axios.defaults.adapter)
let terminationCount = 0

// A response to a terminated app would otherwise navigate or toast in the next one.
client.setConfig({
  async adapter(request) {
    const terminationCountAtSend = terminationCount
    const response = sendRequest(request)
    await Promise.allSettled([response])
    const isTerminated = terminationCount !== terminationCountAtSend
    return isTerminated ? new Promise<never>(() => undefined) : response
  },
})

/** Drops everything in memory, as when the operating system ends the process. */
export async function terminateApp() {
  await unmountScreen()
  terminationCount++
  const storedItems = await AsyncStorage.multiGet(
    await AsyncStorage.getAllKeys(),
  )
  await deleteCache()
  STORES.forEach((store) =>
    store.setState(store.getInitialState() as never, true),
  )
  onlineManager.setOnline(true)
  await AsyncStorage.multiSet(storedItems as [string, string][])
}
