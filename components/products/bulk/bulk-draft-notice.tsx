import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui'

export function BulkDraftNotice({
  photoCount,
}: {
  photoCount: number
}): ReactElement {
  const { t } = useTranslation('products')
  return (
    <Notice
      tone="warning"
      icon="layers"
      message={t('bulk.draft.message', { count: photoCount })}
      action={{
        label: t('bulk.draft.action'),
        onPress: () => router.push('/product/bulk'),
      }}
    />
  )
}
