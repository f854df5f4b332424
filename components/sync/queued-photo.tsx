import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Image, ProgressBar } from '@/components/ui'
import { useUploadProgress } from '@/hooks/use-edit-queue'
import type { LocalPhoto } from '@/lib/photo-picker'

interface QueuedPhotoProps {
  photo: LocalPhoto
  index: number
  hasProgress: boolean
}

export function QueuedPhoto({
  photo,
  index,
  hasProgress,
}: QueuedPhotoProps): ReactElement {
  const { t } = useTranslation('sync')
  const progress = useUploadProgress(photo.id)

  return (
    <View className="w-14 gap-1.5">
      <Image source={photo.uri} className="h-14 w-14" />
      {hasProgress && (
        <ProgressBar
          progress={progress}
          label={t('photoProgress', { number: index + 1 })}
        />
      )}
    </View>
  )
}
