import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { PlanLock } from '@/components/ui'

export function DiscountLock(): ReactElement {
  const { t } = useTranslation('discounts')
  return (
    <PlanLock
      icon="percent"
      title={t('lock.title')}
      message={t('lock.message')}
      requiredPlan="starter"
    />
  )
}
