import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { StatusImageSheet } from '@/components/sharing/status-image-sheet'
import {
  Button,
  Card,
  IconButton,
  IconTile,
  ProgressBar,
  Text,
} from '@/components/ui'
import type { BulkProgress } from '@/hooks/use-bulk-add'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useIsOnline } from '@/hooks/use-is-online'

export function BulkProgressCard({
  productIds,
  waitingCount,
  dismiss,
}: BulkProgress): ReactElement {
  const { t } = useTranslation(['products', 'common'])
  const isOnline = useIsOnline()
  const statusSheet = useDisclosure()

  if (waitingCount > 0) {
    const total = productIds.length
    const uploadedCount = total - waitingCount
    const title = t('bulk.progressTitle', { uploadedCount, total })
    return (
      <Card>
        <View className="flex-row items-center gap-3">
          <IconTile icon="upload-cloud" tone="info" />
          <View className="flex-1">
            <Text variant="subheading">{title}</Text>
            <Text variant="caption">
              {isOnline ? t('bulk.progressMessage') : t('bulk.pausedMessage')}
            </Text>
          </View>
        </View>
        <ProgressBar progress={uploadedCount / total} label={title} />
      </Card>
    )
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon="check" tone="success" />
        <Text variant="subheading" className="flex-1">
          {t('bulk.doneTitle')}
        </Text>
        <IconButton
          icon="x"
          label={t('common:actions.dismiss')}
          onPress={dismiss}
        />
      </View>
      <Button
        label={t('bulk.share')}
        icon="share-2"
        size="small"
        requiresConnection
        onPress={statusSheet.open}
      />
      <StatusImageSheet
        isOpen={statusSheet.isOpen}
        onClose={statusSheet.close}
        productIds={productIds}
      />
    </Card>
  )
}
