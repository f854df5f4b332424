import type { Context } from '../../context.js'
import type { Refund } from '../../db/schema/payments.js'
import { runTransaction } from '../../db/transaction.js'
import { AppError } from '../../lib/errors.js'
import type { TransferResult } from '../../providers/payment-result.js'
import { getPayment, updatePayment } from '../payments/payments.js'
import {
  debitSale,
  findRefundOfPayment,
  getRefund,
  listFailedRefunds,
  queueRefund,
  updateRefund,
} from '../refunds/refunds.js'
import type { PaymentEvent } from './payable-handler.js'
import { getPayableHandler } from './payable-handlers.js'

/** Applies a provider's or the operator's result. A success is final and overrides a failure. */
export function settleRefund(
  context: Context,
  refundId: string,
  result: TransferResult,
): void {
  runTransaction(context, () => {
    const refund = getRefund(context, refundId)
    if (result.status === 'succeeded' && refund.status !== 'succeeded') {
      updateRefund(context, refundId, {
        status: 'succeeded',
        failureReason: null,
        completedAt: context.clock.now(),
      })
      reportRefundEvent(context, refund, 'refund_succeeded')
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

/** The card issuer has returned the money, so the seller is debited and nothing is sent. */
export function settleLostDispute(context: Context, paymentId: string): void {
  runTransaction(context, () => {
    const payment = getPayment(context, paymentId)
    if (payment.disputeLostAt !== null || payment.receipt === null) return
    const refund = findRefundOfPayment(context, paymentId)
    if (refund)
      settleRefund(context, refund.id, { status: 'succeeded', receipt: null })
    else debitSale(context, payment)
    const disputed = updatePayment(context, paymentId, {
      disputeLostAt: context.clock.now(),
    })
    getPayableHandler(payment).handleEvent(context, disputed, 'dispute_lost')
  })
}

function failRefund(
  context: Context,
  refund: Refund,
  failureReason: string,
): void {
  updateRefund(context, refund.id, { status: 'failed', failureReason })
  reportRefundEvent(context, refund, 'refund_failed')
}

function reportRefundEvent(
  context: Context,
  refund: Refund,
  event: PaymentEvent,
): void {
  const payment = getPayment(context, refund.paymentId)
  getPayableHandler(payment).handleEvent(context, payment, event)
}
