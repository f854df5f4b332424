import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { canOpenRoute } from '@/components/navigation/route-permissions'
import { Badge, Button, Card, IconButton, Notice, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { retryEdit } from '@/lib/edit-queue/edit-actions'
import { getEditPhotos } from '@/lib/edit-queue/queue-storage'
import { getFailureMessage } from '@/lib/error-message'
import type { QueuedEdit } from '@/stores/edit-queue.store'
import { formatRelativeTime } from '@/utils/dates'

import { QueuedPhoto } from './queued-photo'
import { WaitingBadge } from './waiting-badge'

interface EditCardProps {
  edit: QueuedEdit
  /** Set for an edit of another business, whose form cannot open from here. */
  otherBusinessName?: string
  onDiscard: (edit: QueuedEdit) => void
}

export const EditCard = memo(function EditCard({
  edit,
  otherBusinessName,
  onDiscard,
}: EditCardProps): ReactElement {
  const { t } = useTranslation('sync')
  const { title, failure } = edit
  const { permissions } = useActiveBusiness()
  const canFix =
    !otherBusinessName && canOpenRoute(permissions, edit.fixPath ?? '')
  const fixPath = canFix ? edit.fixPath : undefined
  // A stale `expectedStock` would be refused again.
  const canRetry = !fixPath || failure?.code !== 'stock_changed'
  const photos = getEditPhotos(edit)

  return (
    <Card>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1.5">
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-2">
            {failure ? (
              <Badge label={t('rejected')} tone="danger" />
            ) : (
              <WaitingBadge />
            )}
            <Text variant="caption">
              {[formatRelativeTime(edit.createdAt), otherBusinessName]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </View>
        </View>
        <IconButton
          icon="trash-2"
          label={t('discardLabel', { title })}
          onPress={() => onDiscard(edit)}
        />
      </View>
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photos.map((photo, index) => (
            <QueuedPhoto
              key={photo.id}
              photo={photo}
              index={index}
              hasProgress={!failure}
            />
          ))}
        </View>
      )}
      {failure && (
        <>
          <Notice tone="danger" message={getFailureMessage(failure)} />
          <View className="flex-row gap-2">
            {canRetry && (
              <Button
                label={t('retry')}
                variant="secondary"
                size="small"
                className="flex-1"
                onPress={() => retryEdit(edit)}
              />
            )}
            {fixPath && (
              <Button
                label={t('fix')}
                size="small"
                className="flex-1"
                onPress={() =>
                  router.push({
                    pathname: fixPath,
                    params: { editId: edit.id },
                  })
                }
              />
            )}
          </View>
        </>
      )}
    </Card>
  )
})
