import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect } from 'react'

import { markNotificationsReadMutation } from '@/api/generated/@tanstack/react-query.gen'
import { requestNotificationPermissionOnce } from '@/lib/notification-permission'
import { useActiveBusinessStore } from '@/stores/active-business.store'
import { usePressedNotificationStore } from '@/stores/pressed-notification.store'

import { useActiveBusiness } from './use-active-business'
import { useDeviceServices } from './use-device-services'
import { useSocketEvent } from './use-socket-event'

/** Shows each new notification on the phone and opens a pressed one. For the layout of a loaded business. */
export function useLocalNotifications(): void {
  const { id: activeBusinessId } = useActiveBusiness()
  const { notifications } = useDeviceServices()
  const target = usePressedNotificationStore((state) => state.target)
  const { mutate: markRead } = useMutation({
    ...markNotificationsReadMutation(),
    meta: { handledErrorCodes: 'all' },
  })

  useSocketEvent(
    'notification:new',
    async ({ id, businessId, path, title, body }) => {
      await requestNotificationPermissionOnce()
      await notifications.showNotification({
        title,
        body,
        data: { id, businessId, path },
      })
    },
  )

  useEffect(
    () =>
      notifications.addPressListener((pressed) => {
        usePressedNotificationStore.setState({ target: pressed })
        useActiveBusinessStore.getState().setBusinessId(pressed.businessId)
      }),
    [notifications],
  )

  // Switching business remounts the layout, so this runs again once the target's business is loaded.
  useEffect(() => {
    if (target?.businessId !== activeBusinessId) return
    usePressedNotificationStore.setState({ target: null })
    markRead({
      path: { businessId: target.businessId },
      body: { id: Number(target.id), includesOlder: false },
    })
    router.navigate(target.path)
  }, [activeBusinessId, markRead, target])
}
