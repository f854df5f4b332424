import type { VNode } from 'preact'
import { formatDateTime } from '../../lib/dates.js'
import { formatMoney } from '../../lib/money.js'
import { getMpesaReceipt } from '../../modules/payments/payments.js'
import type { PlanPayment } from '../../modules/plan-subscriptions/plan-purchases.js'
import { getDisputeState } from '../../modules/refunds/disputes.js'
import { isRefundFinished } from '../../modules/refunds/refunds.js'
import { ItemList, ItemRow } from '../shared/components/item-list.js'
import { Badge } from '../shared/components/status.js'
import { usePage } from '../shared/page-context.js'
import { useTranslator } from '../shared/use-translator.js'

const STATUS_TONES = {
  paid: 'success',
  refunding: 'warning',
  refunded: 'neutral',
  disputed: 'danger',
  part_disputed: 'warning',
} as const

function getPaymentStatus({
  payment,
  refund,
}: PlanPayment): keyof typeof STATUS_TONES {
  if (refund) return isRefundFinished(refund) ? 'refunded' : 'refunding'
  return getDisputeState(payment) ?? 'paid'
}

function PaymentRow({
  entry,
  timeZone,
}: {
  entry: PlanPayment
  timeZone: string
}): VNode {
  const t = useTranslator('account')
  const tWeb = useTranslator('web')
  const { language } = usePage()
  const { purchase, payment } = entry
  const status = getPaymentStatus(entry)
  const methodLabels = [
    tWeb(`payment.methods.${payment.provider}`),
    getMpesaReceipt(payment),
  ]
  return (
    <ItemRow
      title={
        <span class="row">
          {t(`plans.${purchase.plan}`)}
          <Badge tone={STATUS_TONES[status]}>
            {t(`history.status.${status}`)}
          </Badge>
        </span>
      }
      amount={formatMoney(
        payment.receivedAmount ?? payment.amount,
        payment.currency,
      )}
    >
      <span class="muted small">
        {formatDateTime(
          payment.settledAt ?? payment.createdAt,
          timeZone,
          language,
        )}
      </span>
      <span class="muted small">
        {methodLabels.filter(Boolean).join(' · ')}
      </span>
    </ItemRow>
  )
}

export function PaymentHistory({
  payments,
  timeZone,
}: {
  payments: PlanPayment[]
  timeZone: string
}): VNode {
  const t = useTranslator('account')
  return (
    <section class="card stack payment-history">
      <h2>{t('history.title')}</h2>
      {payments.length === 0 ? (
        <p class="muted">{t('history.empty')}</p>
      ) : (
        <ItemList>
          {payments.map((entry) => (
            <PaymentRow entry={entry} timeZone={timeZone} />
          ))}
        </ItemList>
      )}
    </section>
  )
}
