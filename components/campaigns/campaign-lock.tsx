import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CardFan, PlanLock } from '@/components/ui'

export function CampaignIllustration(): ReactElement {
  return <CardFan icons={['users', 'mail', 'shopping-bag']} />
}

export function CampaignLock(): ReactElement {
  const { t } = useTranslation('campaigns')
  return (
    <PlanLock
      illustration={<CampaignIllustration />}
      title={t('lock.title')}
      message={t('lock.message')}
      requiredPlan="business"
    />
  )
}
