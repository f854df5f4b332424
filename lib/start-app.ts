import { configureHttpClient } from '@/api/http-client'
import { applyLanguage } from '@/i18n'
import { useActiveBusinessStore } from '@/stores/active-business.store'
import { useBulkDraftStore } from '@/stores/bulk-draft.store'
import { useDraftStore } from '@/stores/draft.store'
import { useEditQueueStore } from '@/stores/edit-queue.store'
import { usePreferencesStore } from '@/stores/preferences.store'
import { useSessionStore } from '@/stores/session.store'

import { markOffline, startConnectivityMonitor } from './connectivity'
import { registerDeviceServices, type DeviceServices } from './device-services'
import { startEditProcessor } from './edit-queue/edit-processor'
import { expireSession, restoreSession } from './session'

/** Loads everything that the phone stores. It needs no connection. */
export async function restoreApp(
  deviceServices: DeviceServices,
): Promise<void> {
  registerDeviceServices(deviceServices)
  configureHttpClient({
    getToken: () => useSessionStore.getState().token,
    onUnauthorized: () => void expireSession(),
    onConnectionError: markOffline,
  })
  await Promise.all([
    usePreferencesStore.persist.rehydrate(),
    useActiveBusinessStore.persist.rehydrate(),
    useEditQueueStore.persist.rehydrate(),
    useBulkDraftStore.persist.rehydrate(),
    useDraftStore.persist.rehydrate(),
    // An unreadable keychain leads to Sign in instead of blocking the start.
    restoreSession().catch(deviceServices.crashReporter.reportError),
  ])
  applyLanguage(usePreferencesStore.getState().language)
}

/** Starts the background work. Returns the function that stops it. */
export function startApp(): () => void {
  const stopFunctions = [
    startConnectivityMonitor(),
    startEditProcessor(),
    usePreferencesStore.subscribe(({ language }, previous) => {
      if (language !== previous.language) applyLanguage(language)
    }),
  ]
  return () => stopFunctions.forEach((stop) => stop())
}
