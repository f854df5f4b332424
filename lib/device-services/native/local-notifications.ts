import * as Notifications from 'expo-notifications'
import { t } from 'i18next'

import type { LocalNotification, LocalNotifications } from '..'

const CHANNEL_ID = 'shop-activity'

/** A repeated call only renames the channel, in the current language. */
async function ensureChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('sync:notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  })
}

async function requestPermission(): Promise<boolean> {
  // Android 13 shows the prompt only after a channel exists.
  await ensureChannel()
  const permission = await Notifications.getPermissionsAsync()
  if (permission.granted || !permission.canAskAgain) return permission.granted
  return (await Notifications.requestPermissionsAsync()).granted
}

async function showNotification(
  notification: LocalNotification,
): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return
  // Before Android 13, permission is granted without a request.
  await ensureChannel()
  await Notifications.scheduleNotificationAsync({
    content: { ...notification, sound: true },
    trigger: { channelId: CHANNEL_ID },
  })
}

function addPressListener(
  listener: (data: LocalNotification['data']) => void,
): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse()
    listener(
      response.notification.request.content.data as LocalNotification['data'],
    )
  }

  const launchResponse = Notifications.getLastNotificationResponse()
  if (launchResponse) handleResponse(launchResponse)
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse)
  return () => subscription.remove()
}

export function createLocalNotifications(): LocalNotifications {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })
  return { requestPermission, showNotification, addPressListener }
}
