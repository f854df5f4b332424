import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { BillTotals } from '@/api/generated'
import { AmountCard } from '@/components/home/amount-card'
import { useMoney } from '@/hooks/use-money'

export function UnpaidTotalCard({
  amounts,
}: {
  amounts: NonNullable<BillTotals['amounts']>
}): ReactElement {
  const { t } = useTranslation('bills')
  const { formatMoney } = useMoney()
  return (
    <AmountCard
      label={t('totals.unpaid')}
      amount={amounts.unpaid}
      detail={
        amounts.overdue > 0
          ? {
              icon: 'clock',
              text: t('totals.overdue', {
                amount: formatMoney(amounts.overdue),
              }),
            }
          : { icon: 'check', text: t('totals.noneOverdue') }
      }
    />
  )
}
