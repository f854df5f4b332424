import type { Context } from '../../context.js'
import type { Refund } from '../../db/schema/payments.js'
import { runTransaction } from '../../db/transaction.js'
import { AppError } from '../../lib/errors.js'
import type { TransferResult } from '../../providers/payment-result.js'
import { getPayment } from '../payments/payments.js'
import { getUndisputedAmount, hasOpenDispute } from '../refunds/disputes.js'
import {
  findRefundOfPayment,
  getRefund,
  listFailedRefunds,
  queueRefund,
  updateRefund,
} from '../refunds/refunds.js'
import { reviewOverpaidRefund } from './dispute-reviews.js'
import type { PaymentEvent } from './payable-handler.js'
import { getPayableHandler } from './payable-handlers.js'

const UNSENT_STATUSES: Refund['status'][] = [
  'awaiting_approval',
  'held',
  'queued',
  'failed',
]

/** Applies a provider's or the operator's result. A success is final and overrides a failure. */
export function settleRefund(
  context: Context,
  refundId: string,
  result: TransferResult,
): void {
  runTransaction(context, () => {
    const refund = getRefund(context, refundId)
    if (result.status === 'succeeded' && refund.status !== 'succeeded') {
      const succeeded = updateRefund(context, refundId, {
        status: 'succeeded',
        // A dispute may have lowered the amount since the submission that this result is about.
        amount: result.amount ?? refund.amount,
        failureReason: null,
        completedAt: context.clock.now(),
      })
      reportRefundEvent(context, succeeded, 'refund_succeeded')
      reviewOverpaidRefund(context, refund.paymentId)
    }
    if (
      result.status === 'failed' &&
      (refund.status === 'submitted' || refund.status === 'unresolved')
    )
      failRefund(context, refund, result.reason)
  })
}

/** For a refund whose task failed permanently. No provider was called, so it can be sent again. */
export function failQueuedRefund(context: Context, refundId: string): void {
  const refund = getRefund(context, refundId)
  if (refund.status === 'queued')
    failRefund(context, refund, 'The refund task failed before submission')
}

/** Sends a refund that failed or awaits approval. Only a person may decide this, and only the operator may approve. */
export function releaseRefund(context: Context, refundId: string): void {
  runTransaction(context, () => {
    reportRefundEvent(
      context,
      queueRefund(context, getRefund(context, refundId)),
      'refund_queued',
    )
  })
}

/** For the seller: a refund that awaits approval is the operator's to release. */
export function retryFailedRefunds(context: Context, payableId: string): void {
  const failedRefunds = listFailedRefunds(context, payableId)
  if (failedRefunds.length === 0)
    throw new AppError(
      'invalid_refund_status',
      `Payable ${payableId} has no failed refund`,
    )
  for (const refund of failedRefunds) releaseRefund(context, refund.id)
}

/** An unsent refund covers only what disputes have left, and waits while one is open. A submitted one cannot be recalled. */
export function adjustRefundToDisputes(
  context: Context,
  paymentId: string,
): void {
  const refund = findRefundOfPayment(context, paymentId)
  if (!refund || !UNSENT_STATUSES.includes(refund.status)) return
  const amount = getUndisputedAmount(getPayment(context, paymentId))
  if (amount === 0) {
    updateRefund(context, refund.id, {
      status: 'superseded',
      failureReason: null,
      completedAt: context.clock.now(),
    })
    reportRefundEvent(context, refund, 'refund_superseded')
    return
  }
  updateRefund(context, refund.id, { amount })
  const isDisputed = hasOpenDispute(context, paymentId)
  if (refund.status === 'queued' && isDisputed)
    updateRefund(context, refund.id, { status: 'held' })
  if (refund.status === 'held' && !isDisputed) releaseRefund(context, refund.id)
}

function failRefund(
  context: Context,
  refund: Refund,
  failureReason: string,
): void {
  updateRefund(context, refund.id, { status: 'failed', failureReason })
  adjustRefundToDisputes(context, refund.paymentId)
  const adjusted = getRefund(context, refund.id)
  if (adjusted.status === 'failed')
    reportRefundEvent(context, adjusted, 'refund_failed')
}

function reportRefundEvent(
  context: Context,
  refund: Refund,
  event: PaymentEvent,
): void {
  const payment = getPayment(context, refund.paymentId)
  getPayableHandler(payment).handleEvent(context, payment, event, refund.amount)
}
