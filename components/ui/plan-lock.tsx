import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from './badge'
import { EmptyState } from './empty-state'
import type { IconName } from './icon'
import { Notice } from './notice'

interface PlanLockProps {
  icon?: IconName
  /** Replaces the icon. */
  illustration?: ReactNode
  title: string
  /** What the feature does. */
  message: string
  /** The lowest plan that includes the feature. */
  requiredPlan: 'starter' | 'business'
}

function useSeePlansAction(requiredPlan: PlanLockProps['requiredPlan']): {
  label: string
  onPress: () => void
} {
  const { t } = useTranslation('common')
  return {
    label: t('planLock.seePlans'),
    onPress: () => router.push({ pathname: '/plan', params: { requiredPlan } }),
  }
}

export function PlanLock({
  requiredPlan,
  ...emptyStateProps
}: PlanLockProps): ReactElement {
  const { t } = useTranslation('common')
  const action = useSeePlansAction(requiredPlan)
  return (
    <EmptyState {...emptyStateProps} action={action}>
      <Badge icon="lock" tone="warning" label={t(`planLock.${requiredPlan}`)} />
    </EmptyState>
  )
}

/** Shown above the records that a lower plan has paused. */
export function PlanNotice({
  requiredPlan,
  ...noticeProps
}: Pick<PlanLockProps, 'title' | 'message' | 'requiredPlan'>): ReactElement {
  const action = useSeePlansAction(requiredPlan)
  return <Notice {...noticeProps} tone="warning" icon="lock" action={action} />
}
