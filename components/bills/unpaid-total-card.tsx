import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { BillTotals } from '@/api/generated'
import { AmberCard } from '@/components/home/amber-card'
import { Text } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'

export function UnpaidTotalCard({
  amounts,
}: {
  amounts: NonNullable<BillTotals['amounts']>
}): ReactElement {
  const { t } = useTranslation('bills')
  const { formatMoney } = useMoney()
  return (
    <AmberCard>
      <View accessible className="gap-0.5 p-4">
        <Text color="on-primary" weight="medium">
          {t('totals.unpaid')}
        </Text>
        <Text color="on-primary" variant="display">
          {formatMoney(amounts.unpaid)}
        </Text>
        <Text color="on-primary">
          {amounts.overdue > 0
            ? t('totals.overdue', { amount: formatMoney(amounts.overdue) })
            : t('totals.noneOverdue')}
        </Text>
      </View>
    </AmberCard>
  )
}
