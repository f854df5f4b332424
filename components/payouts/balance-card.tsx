import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PayoutSummary } from '@/api/generated'
import { AmountCard } from '@/components/home/amount-card'
import { Text } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { formatDate, formatWeekday } from '@/utils/dates'

export function BalanceCard({
  summary,
}: {
  summary: PayoutSummary
}): ReactElement {
  const { t } = useTranslation('payouts')
  const { formatMoney } = useMoney()
  const { balance, pendingAmount, nextPayout } = summary

  return (
    <AmountCard
      label={t('balance')}
      amount={balance}
      detail={
        pendingAmount > 0
          ? {
              icon: 'send',
              text: t('pendingAmount', { amount: formatMoney(pendingAmount) }),
            }
          : undefined
      }
    >
      {nextPayout && (
        <View className="flex-row flex-wrap justify-between gap-x-3 bg-black/10 px-4 py-3">
          <Text color="on-primary">{t('nextPayout')}</Text>
          <Text weight="semibold" color="on-primary">
            {formatWeekday(nextPayout.date)}, {formatDate(nextPayout.date)}
          </Text>
        </View>
      )}
    </AmountCard>
  )
}
