import { randomUUID } from 'node:crypto'
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import type { LedgerEntry } from '../../db/schema/ledger.js'
import {
  payments,
  refunds,
  type OnlineMethod,
  type Payment,
  type Refund,
} from '../../db/schema/payments.js'
import { AppError, requireFound } from '../../lib/errors.js'
import { getBusiness } from '../businesses/businesses.js'
import { addToDailySales } from '../ledger/daily-sales.js'
import { appendLedgerEntry, getBalance } from '../ledger/ledger.js'
import { enqueueTask, type OutboxTask } from '../outbox/outbox.js'
import {
  getUndisputedAmount,
  getUndisputedNet,
  hasOpenDispute,
} from './disputes.js'

export const refundTask: OutboxTask<{ refundId: string }> = {
  kind: 'refund',
  lane: 'task',
}

/**
 * Refunds what disputes have left of `payment`. A confirmed sale is debited at
 * once, so that no payout can take the money while the refund waits.
 */
export function createRefund(context: Context, payment: Payment): Refund {
  const needsApproval = needsRefundApproval(context, payment)
  debitSale(context, payment, {
    type: 'refund',
    sourceId: payment.id,
    amount: getUndisputedNet(payment),
  })

  const refund = context.db
    .insert(refunds)
    .values({
      id: randomUUID(),
      businessId: payment.businessId,
      paymentId: payment.id,
      amount: getUndisputedAmount(payment),
      status: 'awaiting_approval',
      createdAt: context.clock.now(),
    })
    .returning()
    .get()
  return needsApproval ? refund : queueRefund(context, refund)
}

/** The balance does not cover the debit, so Rafu would pay the refund itself. */
export function needsRefundApproval(
  context: Context,
  payment: Payment,
): boolean {
  return (
    isCreditedToSeller(payment) &&
    getBalance(context, payment.businessId) < getUndisputedNet(payment)
  )
}

function isCreditedToSeller({ status, payableType }: Payment): boolean {
  return status === 'confirmed' && payableType !== 'plan'
}

/** The seller gives back `amount` of the net; Rafu gives up its fee and bears the processor's. */
export function debitSale(
  context: Context,
  payment: Payment,
  { type, sourceId, amount }: Pick<LedgerEntry, 'type' | 'sourceId' | 'amount'>,
): void {
  if (!isCreditedToSeller(payment)) return
  appendLedgerEntry(context, {
    businessId: payment.businessId,
    type,
    sourceId,
    amount: -amount,
  })
  addToDailySales(
    context,
    getBusiness(context, payment.businessId),
    context.clock.now(),
    { netAmount: -amount },
  )
}

/** An open dispute holds the refund, because the buyer could otherwise receive the money twice. */
export function queueRefund(context: Context, refund: Refund): Refund {
  assertRefundStatus(refund, ['awaiting_approval', 'failed', 'held'])
  const isHeld = hasOpenDispute(context, refund.paymentId)
  if (!isHeld) enqueueTask(context, refundTask, { refundId: refund.id })
  return updateRefund(context, refund.id, {
    status: isHeld ? 'held' : 'queued',
    failureReason: null,
  })
}

function assertRefundStatus(
  refund: Refund,
  expectedStatuses: Refund['status'][],
): void {
  if (!expectedStatuses.includes(refund.status)) {
    throw new AppError(
      'invalid_refund_status',
      `Refund ${refund.id} is ${refund.status}, not ${expectedStatuses.join(' or ')}`,
    )
  }
}

export function updateRefund(
  context: Context,
  refundId: string,
  changes: Partial<Refund>,
): Refund {
  return context.db
    .update(refunds)
    .set(changes)
    .where(eq(refunds.id, refundId))
    .returning()
    .get()
}

export function getRefund(context: Context, refundId: string): Refund {
  return requireFound(
    context.db.select().from(refunds).where(eq(refunds.id, refundId)).get(),
    `Refund ${refundId}`,
  )
}

export function findRefundBySubmissionToken(
  context: Context,
  token: string,
): Refund | undefined {
  return context.db
    .select()
    .from(refunds)
    .where(eq(refunds.submissionToken, token))
    .get()
}

export function findRefundOfPayment(
  context: Context,
  paymentId: string,
): Refund | undefined {
  return context.db
    .select()
    .from(refunds)
    .where(eq(refunds.paymentId, paymentId))
    .get()
}

/** A refund or lost disputes have taken all of the money back. */
export function isPaymentReversed(context: Context, payment: Payment): boolean {
  return (
    getUndisputedAmount(payment) === 0 ||
    findRefundOfPayment(context, payment.id) !== undefined
  )
}

/** The payer has the money back, from the refund or from disputes. */
export function isRefundFinished({ status }: Pick<Refund, 'status'>): boolean {
  return status === 'succeeded' || status === 'superseded'
}

export interface RefundWithMethod extends Refund {
  method: OnlineMethod
}

const getRefundsQuery = definePreparedQuery((db) =>
  db
    .select({ ...getTableColumns(refunds), method: payments.provider })
    .from(payments)
    .innerJoin(refunds, eq(refunds.paymentId, payments.id))
    .where(eq(payments.payableId, sql.placeholder('payableId')))
    .orderBy(refunds.createdAt)
    .prepare(),
)

/** The refunds of an order's, bill's or plan purchase's payments. */
export function listRefunds(
  context: Context,
  payableId: string,
): RefundWithMethod[] {
  return getRefundsQuery(context).all({ payableId })
}

export function listFailedRefunds(
  context: Context,
  payableId: string,
): Refund[] {
  return listRefunds(context, payableId).filter(
    ({ status }) => status === 'failed',
  )
}

export function hasFailedRefund(context: Context, payableId: string): boolean {
  return listFailedRefunds(context, payableId).length > 0
}

export function listRefundsByStatus(
  context: Context,
  statuses: Refund['status'][],
): Refund[] {
  return context.db
    .select()
    .from(refunds)
    .where(inArray(refunds.status, statuses))
    .orderBy(refunds.createdAt)
    .all()
}
