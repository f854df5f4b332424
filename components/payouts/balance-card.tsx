import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PayoutSummary } from '@/api/generated'
import { AmberCard } from '@/components/home/amber-card'
import { Icon, Text } from '@/components/ui'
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
    <AmberCard>
      <View className="gap-0.5 p-4">
        <Text weight="medium" color="on-primary">
          {t('balance')}
        </Text>
        <Text
          variant="display"
          color="on-primary"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMoney(balance)}
        </Text>
        {pendingAmount > 0 && (
          <View className="flex-row items-center gap-1.5">
            <Icon name="send" size={14} color="on-primary" />
            <Text color="on-primary" className="flex-1">
              {t('pendingAmount', { amount: formatMoney(pendingAmount) })}
            </Text>
          </View>
        )}
      </View>
      {nextPayout && (
        <View className="flex-row flex-wrap justify-between gap-x-3 bg-black/10 px-4 py-3">
          <Text color="on-primary">{t('nextPayout')}</Text>
          <Text weight="semibold" color="on-primary">
            {formatWeekday(nextPayout.date)}, {formatDate(nextPayout.date)}
          </Text>
        </View>
      )}
    </AmberCard>
  )
}
