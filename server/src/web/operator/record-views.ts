import type { IdSubmission } from '../../db/schema/id-verification.js'
import type { Payment, Refund } from '../../db/schema/payments.js'
import type { Payout, PayoutDestination } from '../../db/schema/payouts.js'
import { formatMoney } from '../../lib/money.js'
import { formatPhone } from '../../lib/phone.js'
import { getSiteUrl } from '../../lib/urls.js'
import { getUser } from '../../modules/auth/users.js'
import { formatBillNumber, getBillById } from '../../modules/bills/bills.js'
import { getBalance } from '../../modules/ledger/ledger.js'
import { getOrderById } from '../../modules/orders/order-store.js'
import { getClaimState } from '../../modules/payments/payment-progress.js'
import { getPayment, isUnconfirmed } from '../../modules/payments/payments.js'
import { formatDestination } from '../../modules/payouts/payout-messages.js'
import { getPayoutSettings } from '../../modules/payouts/payout-settings.js'
import {
  findPayoutHold,
  getTransferId,
  isPayoutUncovered,
} from '../../modules/payouts/submit-payout.js'
import type { Tone } from '../shared/components/status.js'
import type { RecordView, ViewScope } from './record-view.js'

const STATE_TONES = {
  id_pending: 'warning',
  reported_paid: 'warning',
  outcome_unknown: 'neutral',
  code_checking: 'info',
  code_rejected: 'danger',
  refund_awaiting_approval: 'warning',
  refund_failed: 'danger',
  unresolved: 'danger',
  transfer_ready: 'warning',
  transfer_started: 'info',
  payouts_on_hold: 'neutral',
  shop_suspended: 'danger',
  balance_negative: 'danger',
  shop_open: 'success',
} satisfies Record<string, Tone>

type RecordState = keyof typeof STATE_TONES

function describeState(
  { t }: ViewScope,
  state: RecordState,
): Pick<RecordView, 'status' | 'guidance'> {
  return {
    status: { tone: STATE_TONES[state], label: t(`states.${state}.label`) },
    guidance: t(`states.${state}.guidance`),
  }
}

export function describeIdSubmission(
  scope: ViewScope,
  submission: IdSubmission,
): RecordView {
  const { t, business } = scope
  const sides = submission.backImageId
    ? (['front', 'back'] as const)
    : (['front'] as const)
  return {
    ...describeState(scope, 'id_pending'),
    title: submission.fullName,
    createdAt: submission.submittedAt,
    facts: [
      [t('facts.document'), t(`documents.${submission.documentType}`)],
      [t('facts.country'), business.country],
      ...listOwnerFacts(scope),
    ],
    images: sides.map((side) => ({
      label: t(`images.${side}`),
      url: `/operator/ids/${submission.id}/${side}.jpg`,
    })),
  }
}

export function describePayment(
  scope: ViewScope,
  payment: Payment,
): RecordView {
  const claimState = getClaimState(scope.context, payment)
  const unclaimedState = isUnconfirmed(payment)
    ? 'reported_paid'
    : 'outcome_unknown'
  return {
    ...describeState(
      scope,
      claimState === 'none' ? unclaimedState : `code_${claimState}`,
    ),
    title: formatMoney(payment.amount, payment.currency),
    createdAt: payment.createdAt,
    facts: [
      ...listPaymentFacts(scope, payment),
      [scope.t('facts.lastCode'), payment.claimedReceipt],
    ],
  }
}

export function describeRefund(scope: ViewScope, refund: Refund): RecordView {
  const payment = getPayment(scope.context, refund.paymentId)
  const { status } = refund
  return {
    ...describeState(
      scope,
      status === 'awaiting_approval' || status === 'failed'
        ? `refund_${status}`
        : 'unresolved',
    ),
    title: formatMoney(refund.amount, payment.currency),
    createdAt: refund.createdAt,
    facts: [
      ...listPaymentFacts(scope, payment),
      [scope.t('facts.failureReason'), refund.failureReason],
      getBalanceFact(scope),
    ],
  }
}

export function describePayout(scope: ViewScope, payout: Payout): RecordView {
  const { t, business } = scope
  return {
    ...describeState(scope, getPayoutState(scope, payout)),
    title: formatMoney(payout.amount, business.currency),
    createdAt: payout.createdAt,
    facts: [
      [t('facts.country'), business.country],
      ...listDestinationFacts(
        scope,
        payout.destination,
        payout.status !== 'queued',
      ),
      [t('facts.transferId'), getTransferId(payout)],
      getBalanceFact(scope),
    ],
  }
}

export function describeShop(scope: ViewScope): RecordView {
  const { context, t, business } = scope
  return {
    ...describeState(
      scope,
      business.suspendedAt === null ? 'shop_open' : 'shop_suspended',
    ),
    title: business.name,
    createdAt: business.createdAt,
    facts: [
      [t('facts.site'), getSiteUrl(context.config, business.slug)],
      [t('facts.country'), business.country],
      [t('facts.plan'), t(`plans.${business.plan}`)],
      [t('facts.verification'), t(`verification.${business.verified}`)],
      ...listOwnerFacts(scope),
      getBalanceFact(scope),
    ],
  }
}

function getPayoutState({ context }: ViewScope, payout: Payout): RecordState {
  if (payout.status === 'unresolved') return 'unresolved'
  if (payout.status === 'submitted') return 'transfer_started'
  if (isPayoutUncovered(context, payout)) return 'balance_negative'
  return findPayoutHold(context, payout) ?? 'transfer_ready'
}

/** The account number appears only once the payout is committed as submitted, so nobody can pay it before that. */
function listDestinationFacts(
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

function listPaymentFacts(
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

function listOwnerFacts({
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

function getBalanceFact({ context, business, t }: ViewScope): [string, string] {
  return [
    t('facts.balance'),
    formatMoney(getBalance(context, business.id), business.currency),
  ]
}
