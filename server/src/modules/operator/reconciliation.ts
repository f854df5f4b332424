import { and, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { hasRows } from '../../db/row-count.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Payment } from '../../db/schema/payments.js'
import { payouts } from '../../db/schema/payouts.js'
import { transferPauses } from '../../db/schema/transfer-pauses.js'
import { runTransaction } from '../../db/transaction.js'
import { createFieldError } from '../../lib/errors.js'
import { parseAmount } from '../../lib/money.js'
import { getBalance } from '../ledger/ledger.js'
import { cancelOrder } from '../orders/cancel-order.js'
import { getOrderById } from '../orders/order-store.js'
import { SYSTEM_ACTOR } from '../orders/order-timeline.js'
import { enqueueTask } from '../outbox/outbox.js'
import { findPaymentByReceipt } from '../payments/payments.js'
import { getPayoutSettings } from '../payouts/payout-settings.js'
import { createPayout } from '../payouts/payouts.js'
import { getUndisputedAmount } from '../refunds/disputes.js'
import {
  createRefund,
  findRefundOfPayment,
  listRefundsByStatus,
  refundTask,
} from '../refunds/refunds.js'
import { settleRefund } from '../settlement/settle-refund.js'
import { recordAuditEntry } from './audit-log.js'
import type { ActionHandlers } from './work-queue.js'

// After a restore, the operator records the transfers that the backup lacks.

/** Only a shop with a destination can have been paid. */
export function getPayoutRecordingAction(
  context: Context,
  business: Business,
): ActionHandlers {
  const { destination } = getPayoutSettings(context, business)
  if (!destination) return {}
  return {
    payout_recorded: (reference, typedAmount) => {
      const receipt = reference.toUpperCase()
      assertUnusedReceipt(context, business.id, receipt)
      createPayout(context, {
        businessId: business.id,
        amount: parsePayoutAmount(context, business, typedAmount),
        destination,
        channel: 'operator',
        status: 'sent',
        receipt,
        completedAt: context.clock.now(),
      })
    },
  }
}

function assertUnusedReceipt(
  context: Context,
  businessId: string,
  receipt: string,
): void {
  const isRecorded = hasRows(
    context,
    payouts,
    and(eq(payouts.businessId, businessId), eq(payouts.receipt, receipt)),
  )
  if (isRecorded) throw createFieldError({ reference: 'receipt_used' })
}

/** Any more than the balance came from sales that the backup also lacks. */
function parsePayoutAmount(
  context: Context,
  business: Business,
  typedAmount: string,
): number {
  const amount = parseAmount(typedAmount, business.currency, 'amount')
  if (amount === 0) throw createFieldError({ amount: 'too_small' })
  if (amount > getBalance(context, business.id))
    throw createFieldError({ amount: 'too_large' })
  return amount
}

/** Debits the seller once and sends nothing. `paymentReference` is the M-Pesa receipt or the card gateway's payment id. */
export function recordRefund(
  context: Context,
  operatorEmail: string,
  paymentReference: string,
): void {
  runTransaction(context, () => {
    const payment =
      findPaymentByReceipt(context, 'mpesa', paymentReference.toUpperCase()) ??
      findPaymentByReceipt(context, 'card', paymentReference)
    if (!payment) throw createFieldError({ paymentReference: 'invalid' })
    const existingRefund = findRefundOfPayment(context, payment.id)
    if (
      getUndisputedAmount(payment) === 0 ||
      existingRefund?.status === 'succeeded'
    )
      throw createFieldError({ paymentReference: 'duplicate' })

    const refund = existingRefund ?? createRefund(context, payment)
    settleRefund(context, refund.id, { status: 'succeeded', receipt: null })
    cancelRefundedOrder(context, payment)
    recordAuditEntry(context, {
      operatorEmail,
      action: 'refund_recorded',
      businessId: refund.businessId,
      targetId: refund.id,
      note: paymentReference,
    })
  })
}

/** The backup also lacks the cancellation, so the seller would be asked to send the order. */
function cancelRefundedOrder(
  context: Context,
  { status, payableType, payableId }: Payment,
): void {
  if (status !== 'confirmed' || payableType !== 'order') return
  if (getOrderById(context, payableId).status === 'paid')
    cancelOrder(context, payableId, SYSTEM_ACTOR)
}

export function resumeTransfers(
  context: Context,
  operatorEmail: string,
  note: string,
): void {
  runTransaction(context, () => {
    context.db.delete(transferPauses).run()
    for (const { id } of listRefundsByStatus(context, ['queued']))
      enqueueTask(context, refundTask, { refundId: id })
    recordAuditEntry(context, {
      operatorEmail,
      action: 'transfers_resumed',
      businessId: null,
      targetId: null,
      note,
    })
  })
}
