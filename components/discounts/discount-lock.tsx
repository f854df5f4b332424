import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CardFan, PlanLock } from '@/components/ui'

export function DiscountIllustration(): ReactElement {
  return <CardFan icons={['tag', 'percent', 'shopping-bag']} />
}

export function DiscountLock(): ReactElement {
  const { t } = useTranslation('discounts')
  return (
    <PlanLock
      illustration={<DiscountIllustration />}
      title={t('lock.title')}
      message={t('lock.message')}
      requiredPlan="starter"
    />
  )
}
