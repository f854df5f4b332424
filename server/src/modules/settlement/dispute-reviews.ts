import type { Context } from '../../context.js'
import type { Dispute } from '../../db/schema/disputes.js'
import { getTranslator } from '../../i18n/index.js'
import { getBusiness } from '../businesses/businesses.js'
import { queueEmail } from '../outbox/messages.js'
import { getPayment, getReceivedAmount } from '../payments/payments.js'
import { listDisputes, updateDispute } from '../refunds/disputes.js'
import { findRefundOfPayment } from '../refunds/refunds.js'

/** How much more than the payment the payer got back from its refund and lost disputes. Rafu bears it. */
export function getOverpaidAmount(context: Context, paymentId: string): number {
  const refund = findRefundOfPayment(context, paymentId)
  const returnedAmount = listLostDisputes(context, paymentId).reduce(
    (sum, { amount }) => sum + (amount ?? 0),
    refund?.status === 'succeeded' ? refund.amount : 0,
  )
  return Math.max(
    returnedAmount - getReceivedAmount(getPayment(context, paymentId)),
    0,
  )
}

/** For a refund that succeeded after a dispute was lost. */
export function reviewOverpaidRefund(
  context: Context,
  paymentId: string,
): void {
  const dispute = listLostDisputes(context, paymentId).at(-1)
  if (dispute && getOverpaidAmount(context, paymentId) > 0)
    requestReview(context, dispute)
}

/** Lists the dispute in the console. Operators also get an email, because contesting it has a deadline. */
export function requestReview(context: Context, dispute: Dispute): void {
  updateDispute(context, dispute.id, { needsReview: true })
  const { operatorEmails, publicBaseUrl } = context.config
  const t = getTranslator('en', 'operator')
  const state = getReviewState(dispute)
  const subject = t('disputeEmailSubject', {
    shop: getBusiness(context, dispute.businessId).name,
    state: t(`states.${state}.label`),
  })
  const text = `${t(`states.${state}.guidance`)}\n\n${publicBaseUrl}/operator/disputes/${dispute.id}`
  for (const to of operatorEmails) queueEmail(context, { to, subject, text })
}

/** Why a dispute that needs review needs it. */
export function getReviewState({
  status,
}: Dispute): 'dispute_open' | 'dispute_overpaid' | 'dispute_overturned' {
  if (status === 'lost') return 'dispute_overpaid'
  return status === 'overturned' ? 'dispute_overturned' : 'dispute_open'
}

function listLostDisputes(context: Context, paymentId: string): Dispute[] {
  return listDisputes(context, paymentId).filter(
    ({ status }) => status === 'lost',
  )
}
