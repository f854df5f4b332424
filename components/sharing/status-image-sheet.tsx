import { setStringAsync } from 'expo-clipboard'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button, IconButton, Sheet } from '@/components/ui'
import { useDeviceServices } from '@/hooks/use-device-services'
import { useStatusImage } from '@/hooks/use-status-image'
import { showToast } from '@/lib/toast'

import { StatusImagePreview } from './status-image-preview'

interface StatusImageSheetProps {
  isOpen: boolean
  onClose: () => void
  /** With several, the seller steps through them. */
  productIds: string[]
}

export function StatusImageSheet({
  productIds,
  ...sheetProps
}: StatusImageSheetProps): ReactElement {
  const { t } = useTranslation('sharing')
  const [selectedIndex, setSelectedIndex] = useState(0)
  const total = productIds.length
  const index = Math.min(selectedIndex, total - 1)
  const productId = productIds[index]

  return (
    <Sheet
      {...sheetProps}
      title={
        total > 1
          ? t('status.stepTitle', { number: index + 1, total })
          : t('status.title')
      }
      description={t('status.description')}
    >
      {productId && (
        <StatusImageStep
          productId={productId}
          onPrevious={index > 0 ? () => setSelectedIndex(index - 1) : undefined}
          onNext={
            index < total - 1 ? () => setSelectedIndex(index + 1) : undefined
          }
        />
      )}
    </Sheet>
  )
}

interface StatusImageStepProps {
  productId: string
  onPrevious?: () => void
  onNext?: () => void
}

function StatusImageStep({
  productId,
  onPrevious,
  onNext,
}: StatusImageStepProps): ReactElement {
  const { t } = useTranslation('sharing')
  const { shareSheet } = useDeviceServices()
  const query = useStatusImage(productId)
  const { data } = query

  async function shareImage(): Promise<void> {
    if (!data) return
    await setStringAsync(data.caption)
    showToast(t('status.captionCopied'))
    await shareSheet.shareFile(data.file)
    onNext?.()
  }

  return (
    <>
      <View className="flex-row items-center justify-between">
        <View className="w-11">
          {onPrevious && (
            <IconButton
              icon="chevron-left"
              label={t('status.previous')}
              onPress={onPrevious}
            />
          )}
        </View>
        <StatusImagePreview query={query} />
        <View className="w-11">
          {onNext && (
            <IconButton
              icon="chevron-right"
              label={t('status.next')}
              onPress={onNext}
            />
          )}
        </View>
      </View>
      <Button
        label={t('status.share')}
        icon="share-2"
        isDisabled={!data}
        requiresConnection={!data}
        onPress={shareImage}
      />
    </>
  )
}
