import AsyncStorage from '@react-native-async-storage/async-storage'
import { AppState } from 'react-native'

import { getDeviceServices } from './device-services'

const HAS_ASKED_KEY = 'rafu.has-asked-for-notifications'

/** Android would prompt again after a refusal. A user who said no keeps only the bell's badge. */
export async function requestNotificationPermissionOnce(): Promise<void> {
  if (
    AppState.currentState === 'background' ||
    (await AsyncStorage.getItem(HAS_ASKED_KEY))
  )
    return
  await AsyncStorage.setItem(HAS_ASKED_KEY, 'true')
  await getDeviceServices().notifications.requestPermission()
}
