import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui'
import {
  useActiveBusiness,
  useHasPermission,
} from '@/hooks/use-active-business'

export function HomeNotices(): ReactElement {
  const { t } = useTranslation('home')
  const { isSuspended, verified } = useActiveBusiness()
  const isOwner = useHasPermission('manage_payouts')
  const canViewSales = useHasPermission('view_sales')
  return (
    <>
      {isSuspended && (
        <Notice
          tone="danger"
          icon="slash"
          title={t('suspended.title')}
          message={t('suspended.message')}
        />
      )}
      {canViewSales && verified === 'pending' && (
        <Notice
          tone="info"
          icon="clock"
          title={t('id.pending.title')}
          message={t('id.pending.message')}
        />
      )}
      {isOwner && verified === 'rejected' && (
        <Notice
          tone="warning"
          title={t('id.rejected.title')}
          message={t('id.rejected.message')}
          action={{
            label: t('id.rejected.action'),
            onPress: () => router.push('/id-verification'),
          }}
        />
      )}
    </>
  )
}
