import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ListPlansResponse, Plan } from '@/api/generated'
import { Badge, Card, Divider, Icon, Text } from '@/components/ui'
import { cn } from '@/utils/cn'
import { formatMoney } from '@/utils/money'

interface PlanCardProps {
  plan: Plan
  /** The next cheaper plan; only what `plan` adds to it is listed. */
  lowerPlan: Plan | undefined
  pricing: ListPlansResponse
  isCurrent: boolean
  /** The plan unlocks what the user just tried. */
  isSuggested: boolean
}

export function PlanCard({
  plan,
  lowerPlan,
  pricing,
  isCurrent,
  isSuggested,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation(['plan', 'common'])

  const productLimitText =
    plan.activeProductLimit === null
      ? t('benefits.unlimitedProducts')
      : t('benefits.productLimit', { limit: plan.activeProductLimit })
  const benefits = [
    ...(lowerPlan
      ? [
          t('benefits.everythingIn', {
            plan: t(`common:plans.${lowerPlan.id}`),
          }),
        ]
      : [t('benefits.site'), t('benefits.tools')]),
    ...(plan.activeProductLimit === lowerPlan?.activeProductLimit
      ? []
      : [productLimitText]),
    ...plan.features
      .filter((feature) => !lowerPlan?.features.includes(feature))
      .map((feature) => t(`features.${feature}`)),
    plan.platformFeeBasisPoints === 0
      ? t('benefits.noFee')
      : t('benefits.fee', { percent: plan.platformFeeBasisPoints / 100 }),
  ]

  return (
    <Card
      className={cn(
        'border-2 p-3.5',
        isCurrent ? 'border-primary' : 'border-transparent',
      )}
    >
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" variant="heading">
            {t(`common:plans.${plan.id}`)}
          </Text>
          {isCurrent && (
            <Badge tone="warning" icon="check" label={t('current')} />
          )}
          {isSuggested && (
            <Badge tone="info" icon="unlock" label={t('suggested')} />
          )}
        </View>
        <Text color="muted">{t(`taglines.${plan.id}`)}</Text>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="title">{formatMoney(plan.price, pricing)}</Text>
        {plan.price > 0 && (
          <Text color="muted">
            {t('period', { dayCount: pricing.periodDays })}
          </Text>
        )}
      </View>
      <Divider />
      <View className="gap-2">
        {benefits.map((benefit) => (
          <View key={benefit} className="flex-row gap-2.5">
            <View className="pt-0.5">
              <Icon name="check" size={16} color="success" />
            </View>
            <Text className="flex-1">{benefit}</Text>
          </View>
        ))}
      </View>
    </Card>
  )
}
