import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryList, StackScreen } from '@/components/layout'
import { NotificationRow } from '@/components/notifications/notification-row'
import { SiteShareSheet } from '@/components/sharing/site-share-sheet'
import { EmptyState } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useMarkListRead, useNotifications } from '@/hooks/use-notifications'
import { usePagedItems } from '@/hooks/use-paged-items'
import { requestNotificationPermissionOnce } from '@/lib/notification-permission'

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications')
  const query = useNotifications()
  const notifications = usePagedItems(query.data)
  const newIds = useMarkListRead(notifications)
  const shareSheet = useDisclosure()

  useEffect(() => void requestNotificationPermissionOnce(), [])

  return (
    <StackScreen title={t('title')} isScrollable={false}>
      <QueryList
        query={query}
        items={notifications}
        extraData={newIds}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            isNew={newIds.includes(item.id)}
          />
        )}
        empty={
          <EmptyState
            icon="bell"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: shareSheet.open }}
          />
        }
      />
      <SiteShareSheet isOpen={shareSheet.isOpen} onClose={shareSheet.close} />
    </StackScreen>
  )
}
