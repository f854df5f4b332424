import type { Dispute } from '../../db/schema/disputes.js'
import type { Payment } from '../../db/schema/payments.js'
import type { PayoutDestination } from '../../db/schema/payouts.js'
import { formatDateTime } from '../../lib/dates.js'
import { formatMoney } from '../../lib/money.js'
import { formatPhone } from '../../lib/phone.js'
import { getUser } from '../../modules/auth/users.js'
import { formatBillNumber, getBillById } from '../../modules/bills/bills.js'
import { getBalance, getDisputeDebit } from '../../modules/ledger/ledger.js'
import { getOrderById } from '../../modules/orders/order-store.js'
import { getReceivedAmount } from '../../modules/payments/payments.js'
import { formatDestination } from '../../modules/payouts/payout-messages.js'
import { getPayoutSettings } from '../../modules/payouts/payout-settings.js'
import { findRefundOfPayment } from '../../modules/refunds/refunds.js'
import { getOverpaidAmount } from '../../modules/settlement/dispute-reviews.js'
import type { RecordView, ViewScope } from './record-view.js'

/** The account number appears only once the payout is committed as submitted, so nobody can pay it before that. */
export function listDestinationFacts(
  { t }: ViewScope,
  destination: PayoutDestination,
  isSubmitted: boolean,
): RecordView['facts'] {
  if (destination.type === 'mpesa' || !isSubmitted)
    return [[t('facts.destination'), formatDestination(destination)]]
  return [
    [t('facts.bank'), destination.bankName],
    [t('facts.accountName'), destination.accountName],
    [t('facts.accountNumber'), destination.accountNumber],
  ]
}

function describePayable(
  { context, t }: ViewScope,
  { payableType, payableId }: Payment,
): string {
  if (payableType === 'order')
    return t('payables.order', {
      number: getOrderById(context, payableId).number,
    })
  if (payableType === 'bill')
    return t('payables.bill', {
      number: formatBillNumber(getBillById(context, payableId).number),
    })
  return t('payables.plan')
}

export function listPaymentFacts(
  scope: ViewScope,
  payment: Payment,
): RecordView['facts'] {
  const { t } = scope
  return [
    [t('facts.paidFor'), describePayable(scope, payment)],
    [t('facts.method'), t(`methods.${payment.provider}`)],
    [t('facts.payerPhone'), payment.phone && formatPhone(payment.phone)],
    [t('facts.paymentReference'), payment.receipt ?? payment.providerRef],
  ]
}

/** The case, and the evidence that the acquirer asks for: the payment, the delivery and the refund. */
export function listDisputeFacts(
  scope: ViewScope,
  dispute: Dispute,
  payment: Payment,
): RecordView['facts'] {
  const { context, business, language, t } = scope
  const formatTime = (timestamp: number | null | undefined): string | null =>
    timestamp ? formatDateTime(timestamp, business.timeZone, language) : null
  const formatAmount = (amount: number | undefined): string | null =>
    amount ? formatMoney(amount, payment.currency) : null
  const order =
    payment.payableType === 'order'
      ? getOrderById(context, payment.payableId)
      : undefined
  const refund = findRefundOfPayment(context, payment.id)
  const sentRefund = refund?.status === 'succeeded' ? refund : undefined
  return [
    [t('facts.overpaid'), formatAmount(getOverpaidAmount(context, payment.id))],
    [t('facts.shopDebit'), formatAmount(getDisputeDebit(context, dispute.id))],
    [t('facts.evidenceDue'), formatTime(dispute.evidenceDueAt)],
    [t('facts.disputeReason'), dispute.reason],
    [t('facts.disputeReference'), dispute.providerRef],
    [t('facts.acquirerReference'), dispute.acquirerRef],
    ...listPaymentFacts(scope, payment),
    [t('facts.amountPaid'), formatAmount(getReceivedAmount(payment))],
    [t('facts.paidAt'), formatTime(payment.settledAt)],
    [t('facts.deliveredAt'), formatTime(order?.deliveredAt)],
    [t('facts.amountRefunded'), formatAmount(sentRefund?.amount)],
    [t('facts.refundedAt'), formatTime(sentRefund?.completedAt)],
    [t('facts.refundReference'), sentRefund?.submissionToken],
  ]
}

export function listOwnerFacts({
  context,
  business,
  t,
}: ViewScope): RecordView['facts'] {
  const { phone, email } = getUser(context, business.ownerId)
  const { destination } = getPayoutSettings(context, business)
  return [
    [t('facts.ownerPhone'), phone && formatPhone(phone)],
    [t('facts.ownerEmail'), email],
    [t('facts.destination'), destination && formatDestination(destination)],
    [
      t('facts.accountName'),
      destination?.type === 'bank' ? destination.accountName : null,
    ],
  ]
}

export function getBalanceFact({
  context,
  business,
  t,
}: ViewScope): [string, string] {
  return [
    t('facts.balance'),
    formatMoney(getBalance(context, business.id), business.currency),
  ]
}

export function getCountryFact({
  business,
  language,
  t,
}: ViewScope): [string, string | undefined] {
  const names = new Intl.DisplayNames(language, { type: 'region' })
  return [t('facts.country'), names.of(business.country)]
}
