import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from './badge'
import { EmptyState } from './empty-state'
import type { IconName } from './icon'

interface PlanLockProps {
  icon: IconName
  title: string
  /** What the feature does. */
  message: string
  /** The lowest plan that includes the feature. */
  requiredPlan: 'starter' | 'business'
}

export function PlanLock({
  requiredPlan,
  ...emptyStateProps
}: PlanLockProps): ReactElement {
  const { t } = useTranslation('common')
  return (
    <EmptyState
      {...emptyStateProps}
      action={{
        label: t('planLock.seePlans'),
        onPress: () =>
          router.push({ pathname: '/plan', params: { requiredPlan } }),
      }}
    >
      <Badge icon="lock" tone="warning" label={t(`planLock.${requiredPlan}`)} />
    </EmptyState>
  )
}
