import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { OrderQuote } from '@/api/generated'
import { AmountRow } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'

interface PriceLinesProps {
  totals: Pick<
    OrderQuote,
    | 'subtotal'
    | 'discountCode'
    | 'discountAmount'
    | 'areaName'
    | 'deliveryFee'
    | 'total'
  >
  totalLabel: string
  hasSubtotal: boolean
}

export function PriceLines({
  totals,
  totalLabel,
  hasSubtotal,
}: PriceLinesProps): ReactElement {
  const { t } = useTranslation('orders')
  const { formatAmount, formatMoney } = useMoney()
  return (
    <View className="gap-1.5">
      {hasSubtotal && (
        <AmountRow
          label={t('money.subtotal')}
          amount={formatAmount(totals.subtotal)}
        />
      )}
      {totals.discountCode !== null && (
        <AmountRow
          label={t('money.discount', { code: totals.discountCode })}
          amount={formatAmount(-totals.discountAmount)}
        />
      )}
      {totals.areaName !== null && (
        <AmountRow
          label={
            totals.deliveryFee > 0
              ? t('money.delivery', { area: totals.areaName })
              : totals.areaName
          }
          amount={
            totals.deliveryFee > 0
              ? formatAmount(totals.deliveryFee)
              : t('money.free')
          }
        />
      )}
      <AmountRow
        variant="total"
        label={totalLabel}
        amount={formatMoney(totals.total)}
      />
    </View>
  )
}
