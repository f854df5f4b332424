import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { BusinessNotification } from '@/api/generated'
import { Card, IconTile, Text, type IconName } from '@/components/ui'
import { formatRelativeTime } from '@/utils/dates'

interface NotificationRowProps {
  notification: BusinessNotification
  isNew: boolean
}

/** By the first segment of the notification's path. */
const SUBJECT_ICONS: Record<string, IconName> = {
  order: 'shopping-bag',
  bills: 'file-text',
  payouts: 'credit-card',
  'id-verification': 'shield',
  plan: 'star',
  staff: 'users',
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  isNew,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications')
  const { title, body, path, createdAt } = notification
  return (
    <Card
      className="flex-row items-start"
      onPress={() => router.navigate(path)}
    >
      <IconTile
        icon={SUBJECT_ICONS[path.split('/')[1] ?? ''] ?? 'bell'}
        tone={isNew ? 'warning' : 'neutral'}
      />
      <View className="flex-1 gap-0.5">
        <Text weight={isNew ? 'bold' : 'medium'}>{title}</Text>
        <Text color="muted">{body}</Text>
        <Text variant="caption">{formatRelativeTime(createdAt)}</Text>
      </View>
      {isNew && (
        <View
          role="img"
          aria-label={t('new')}
          className="mt-1.5 h-2.5 w-2.5 rounded-full bg-alert"
        />
      )}
    </Card>
  )
})
