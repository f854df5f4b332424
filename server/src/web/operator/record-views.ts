import type { Dispute } from '../../db/schema/disputes.js'
import type { IdSubmission } from '../../db/schema/id-verification.js'
import type { Payment, Refund } from '../../db/schema/payments.js'
import type { Payout } from '../../db/schema/payouts.js'
import { formatMoney } from '../../lib/money.js'
import { getSiteUrl } from '../../lib/urls.js'
import { getAccountReference } from '../../modules/payments/attempts.js'
import { getClaimState } from '../../modules/payments/payment-progress.js'
import { getPayment, isUnconfirmed } from '../../modules/payments/payments.js'
import {
  findPayoutHold,
  getTransferId,
  isPayoutUncovered,
} from '../../modules/payouts/submit-payout.js'
import { getReviewState } from '../../modules/settlement/dispute-reviews.js'
import type { Tone } from '../shared/components/status.js'
import {
  getBalanceFact,
  getCountryFact,
  listDestinationFacts,
  listDisputeFacts,
  listOwnerFacts,
  listPaymentFacts,
} from './record-facts.js'
import type { RecordView, ViewScope } from './record-view.js'

const STATE_TONES = {
  id_pending: 'warning',
  reported_paid: 'warning',
  outcome_unknown: 'neutral',
  code_checking: 'info',
  code_rejected: 'danger',
  refund_awaiting_approval: 'danger',
  refund_failed: 'danger',
  unresolved: 'danger',
  dispute_open: 'warning',
  dispute_overpaid: 'danger',
  dispute_overturned: 'info',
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
  const { t } = scope
  const sides = submission.backImageId
    ? (['front', 'back'] as const)
    : (['front'] as const)
  return {
    ...describeState(scope, 'id_pending'),
    title: submission.fullName,
    createdAt: submission.submittedAt,
    facts: [
      [t('facts.document'), t(`documents.${submission.documentType}`)],
      getCountryFact(scope),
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
      [
        scope.t('facts.accountReference'),
        payment.provider === 'mpesa' ? getAccountReference(payment) : null,
      ],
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

export function describeDispute(
  scope: ViewScope,
  dispute: Dispute,
): RecordView {
  const payment = getPayment(scope.context, dispute.paymentId)
  return {
    ...describeState(scope, getReviewState(dispute)),
    title:
      dispute.amount === null
        ? scope.t('unknownAmount')
        : formatMoney(dispute.amount, payment.currency),
    createdAt: dispute.createdAt,
    facts: [
      ...listDisputeFacts(scope, dispute, payment),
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
      getCountryFact(scope),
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
      getCountryFact(scope),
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
