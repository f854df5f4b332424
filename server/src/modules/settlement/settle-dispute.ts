import { randomUUID } from 'node:crypto'
import type { Context } from '../../context.js'
import type { Dispute } from '../../db/schema/disputes.js'
import type { Payment } from '../../db/schema/payments.js'
import { runTransaction } from '../../db/transaction.js'
import {
  DISPUTE_STAGES,
  type DisputeReport,
} from '../../providers/card/card-provider.js'
import { getPaymentProvider } from '../payments/payment-methods.js'
import { getPayment, updatePayment } from '../payments/payments.js'
import {
  getUndisputedAmount,
  getUndisputedNet,
  insertDispute,
  listDisputes,
  updateDispute,
} from '../refunds/disputes.js'
import { debitSale, findRefundOfPayment } from '../refunds/refunds.js'
import { getOverpaidAmount, requestReview } from './dispute-reviews.js'
import { getPayableHandler } from './payable-handlers.js'
import { settlePayment } from './settle-payment.js'
import { adjustRefundToDisputes } from './settle-refund.js'

/** Applies the gateway's report. A replay, or a report that a newer one has overtaken, changes nothing. */
export async function receiveDisputeReport(
  context: Context,
  { id, receipt, providerRef }: Payment,
  report: DisputeReport,
): Promise<void> {
  // The payment's own webhook may be lost. If this query throws, the gateway sends the report again.
  const paymentResult =
    receipt === null &&
    (await getPaymentProvider(context, 'card').getPayment(providerRef ?? ''))
  runTransaction(context, () => {
    if (paymentResult) settlePayment(context, id, paymentResult)
    const payment = getPayment(context, id)
    if (payment.receipt !== null) applyReport(context, payment, report)
  })
}

function applyReport(
  context: Context,
  payment: Payment,
  report: DisputeReport,
): void {
  const stored = listDisputes(context, payment.id).find(
    ({ providerRef }) => providerRef === report.providerRef,
  )
  if (stored && isOutdated(report, stored)) return
  const { status, currency, stage, ...details } = report
  if (stored?.status === 'lost') {
    const dispute = updateDispute(context, stored.id, {
      stage,
      status: status === 'won' ? 'overturned' : 'lost',
    })
    if (status === 'won') requestReview(context, dispute)
    return
  }

  const amount = currency === payment.currency ? report.amount : null
  const fields = { ...details, stage, amount, status: 'open' } as const
  const dispute = stored
    ? updateDispute(context, stored.id, fields)
    : insertDispute(context, {
        ...fields,
        id: randomUUID(),
        businessId: payment.businessId,
        paymentId: payment.id,
        createdAt: context.clock.now(),
      })
  if (status === 'won') settleWonDispute(context, dispute)
  else if (status === 'lost' && amount !== null)
    settleLostDispute(context, dispute, amount)
  else if (!dispute.needsReview) {
    requestReview(context, dispute)
    adjustRefundToDisputes(context, payment.id)
  }
}

/** Webhooks arrive in any order. Only a later stage reopens a dispute. */
function isOutdated(report: DisputeReport, stored: Dispute): boolean {
  const stageOffset =
    DISPUTE_STAGES.indexOf(report.stage) - DISPUTE_STAGES.indexOf(stored.stage)
  if (stageOffset < 0 || stored.status === 'overturned') return true
  return (
    stageOffset === 0 && report.status === 'open' && stored.status !== 'open'
  )
}

/** Call it in a transaction, for an open dispute. */
export function settleWonDispute(context: Context, dispute: Dispute): void {
  updateDispute(context, dispute.id, { status: 'won', needsReview: false })
  adjustRefundToDisputes(context, dispute.paymentId)
}

/** The card issuer has returned `amount` to the payer. Call it in a transaction, for an open dispute. */
export function settleLostDispute(
  context: Context,
  { id, paymentId }: Dispute,
  amount: number,
): void {
  const dispute = updateDispute(context, id, {
    status: 'lost',
    amount,
    needsReview: false,
  })
  deductDisputedAmount(context, dispute, amount)
  adjustRefundToDisputes(context, paymentId)
  if (getOverpaidAmount(context, paymentId) > 0) requestReview(context, dispute)
}

function deductDisputedAmount(
  context: Context,
  dispute: Dispute,
  amount: number,
): void {
  const before = getPayment(context, dispute.paymentId)
  const deductedAmount = Math.min(amount, getUndisputedAmount(before))
  if (deductedAmount === 0) return
  const after = updatePayment(context, before.id, {
    disputedAmount: before.disputedAmount + deductedAmount,
    disputeLostAt: context.clock.now(),
  })
  // Creating a refund has already debited all that was left of the net.
  if (!findRefundOfPayment(context, after.id))
    debitSale(context, after, {
      type: 'dispute',
      sourceId: dispute.id,
      amount: getUndisputedNet(before) - getUndisputedNet(after),
    })
  getPayableHandler(after).handleEvent(
    context,
    after,
    'dispute_lost',
    deductedAmount,
  )
}
