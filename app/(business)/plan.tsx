import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { listPlansOptions } from '@/api/generated/@tanstack/react-query.gen'
import { QueryState, StackScreen } from '@/components/layout'
import { CurrentPlanCard } from '@/components/plan/current-plan-card'
import { PlanCard } from '@/components/plan/plan-card'
import { Notice, SectionTitle, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'

export default function PlanScreen(): ReactElement {
  const { t } = useTranslation('plan')
  const { reason, requiredPlan } = useLocalSearchParams<{
    reason?: string
    requiredPlan?: string
  }>()
  const business = useActiveBusiness()
  const query = useQuery(listPlansOptions())

  const isAtProductLimit =
    reason === 'product_limit' && business.activeProductLimit !== null
  const suggestedPlanId = isAtProductLimit
    ? query.data?.items.find((plan) => plan.activeProductLimit === null)?.id
    : requiredPlan

  return (
    <StackScreen title={t('title')}>
      {isAtProductLimit && (
        <Notice
          tone="warning"
          icon="lock"
          title={t('productLimit.title', {
            limit: business.activeProductLimit,
          })}
          message={t('productLimit.message')}
        />
      )}
      <CurrentPlanCard />
      <SectionTitle title={t('allPlans')} />
      <QueryState query={query}>
        {(pricing) => (
          <>
            {pricing.items.map((plan, index) => (
              <PlanCard
                key={plan.id}
                plan={plan}
                lowerPlan={pricing.items[index - 1]}
                pricing={pricing}
                isCurrent={plan.id === business.plan}
                isSuggested={
                  plan.id === suggestedPlanId && plan.id !== business.plan
                }
              />
            ))}
            <Text variant="caption" className="px-1">
              {t('processorFees', {
                mpesaPercent: pricing.processorFeeBasisPoints.mpesa / 100,
                cardPercent: pricing.processorFeeBasisPoints.card / 100,
              })}
            </Text>
          </>
        )}
      </QueryState>
    </StackScreen>
  )
}
