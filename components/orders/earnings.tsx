import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { OrderEarnings, OrderRefund } from '@/api/generated'
import { AmountRow, Divider, Notice } from '@/components/ui'
import type { Tone } from '@/constants/theme.constant'
import { useMoney } from '@/hooks/use-money'

const BASIS_POINTS_PER_PERCENT = 100

const REFUND_TONES: Record<OrderRefund['status'], Tone> = {
  awaiting_approval: 'warning',
  held: 'warning',
  queued: 'info',
  submitted: 'info',
  unresolved: 'warning',
  succeeded: 'neutral',
  superseded: 'neutral',
  failed: 'danger',
}

export function EarningsLines({
  earnings,
  uncollectedAmount = 0,
}: {
  earnings: OrderEarnings
  /** The part of the total that the rider did not collect. */
  uncollectedAmount?: number
}): ReactElement {
  const { t } = useTranslation('orders')
  const { formatAmount, formatMoney } = useMoney()
  const { method, status, net, debitedAmount } = earnings
  return (
    <>
      <Divider />
      <View className="gap-1.5">
        {method === 'cod' ? (
          <AmountRow label={t('money.cashFee')} amount={formatAmount(0)} />
        ) : (
          <>
            <AmountRow
              label={t(`money.processorFee.${method}`, {
                percent:
                  earnings.processorFeeBasisPoints / BASIS_POINTS_PER_PERCENT,
              })}
              amount={formatAmount(-earnings.processorFee)}
            />
            <AmountRow
              label={t('money.platformFee', {
                percent:
                  earnings.platformFeeBasisPoints / BASIS_POINTS_PER_PERCENT,
              })}
              amount={formatAmount(-earnings.platformFee)}
            />
          </>
        )}
        {uncollectedAmount > 0 && (
          <AmountRow
            label={t('money.uncollected')}
            amount={formatAmount(-uncollectedAmount)}
          />
        )}
        {debitedAmount > 0 && (
          <AmountRow
            label={t('money.takenBack')}
            amount={formatAmount(-debitedAmount)}
          />
        )}
      </View>
      <AmountRow
        variant={status === 'received' ? 'net' : 'total'}
        label={t(status === 'expected' ? 'money.willReceive' : 'money.receive')}
        amount={formatMoney(net - debitedAmount)}
      />
    </>
  )
}

export function RefundNotices({
  refunds,
}: {
  refunds: OrderRefund[]
}): ReactElement {
  const { t } = useTranslation('orders')
  const { formatMoney } = useMoney()
  return (
    <>
      {refunds.map(({ id, status, amount, method }) => (
        <Notice
          key={id}
          icon="corner-up-left"
          tone={REFUND_TONES[status]}
          title={t(`refund.title.${method}`, { amount: formatMoney(amount) })}
          message={t(`refund.status.${status}`)}
          className="rounded-xl"
        />
      ))}
    </>
  )
}
