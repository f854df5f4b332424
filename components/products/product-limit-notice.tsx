import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { openPlanForProductLimit } from '@/hooks/use-save-product'

/** Says how many more products the plan allows. Nothing on a plan without a limit. */
export function ProductLimitNotice({
  remainingCount,
}: {
  remainingCount: number
}): ReactElement | null {
  const { t } = useTranslation(['products', 'common'])
  const { activeProductLimit: limit } = useActiveBusiness()
  if (limit === null) return null

  const action = {
    label: t('common:planLock.seePlans'),
    onPress: openPlanForProductLimit,
  }
  return remainingCount > 0 ? (
    <Notice
      message={t('limit.remaining', { count: remainingCount })}
      action={action}
    />
  ) : (
    <Notice
      tone="warning"
      title={t('limit.title')}
      message={t('limit.message', { limit })}
      action={action}
    />
  )
}
