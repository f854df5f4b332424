import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { PlanLock } from '@/components/ui'

export function CampaignLock(): ReactElement {
  const { t } = useTranslation('campaigns')
  return (
    <PlanLock
      icon="mail"
      title={t('lock.title')}
      message={t('lock.message')}
      requiredPlan="business"
    />
  )
}
