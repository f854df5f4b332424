import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/ui'
import { MAX_BULK_PHOTO_COUNT } from '@/constants/product.constant'

import { PhotoFan } from '../photo-fan'

export function BulkIntro({
  maxPhotoCount,
  onChoosePhotos,
}: {
  maxPhotoCount: number
  onChoosePhotos: () => Promise<void>
}): ReactElement {
  const { t } = useTranslation('products')
  return (
    <EmptyState
      illustration={<PhotoFan />}
      title={t('bulk.introTitle')}
      message={t('bulk.introMessage', {
        count: maxPhotoCount || MAX_BULK_PHOTO_COUNT,
      })}
      action={{
        label: t('bulk.choose'),
        icon: 'image',
        isDisabled: maxPhotoCount === 0,
        onPress: onChoosePhotos,
      }}
    />
  )
}
