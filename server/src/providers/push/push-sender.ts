export interface PushNotification {
  id: string
  businessId: string
  title: string
  body: string
  /** The app route that the notification opens. */
  path: string
}

export interface PushSender {
  sendPush(userId: string, notification: PushNotification): Promise<void>
}
