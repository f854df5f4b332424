import type { Context } from '../../context.js'
import type { Payment } from '../../db/schema/payments.js'
import { publishEvent, runTransaction } from '../../db/transaction.js'
import { HOUR_MS, SECOND_MS } from '../../lib/dates.js'
import { AppError, createFieldError } from '../../lib/errors.js'
import { getMpesaResultUrls } from '../../lib/urls.js'
import type { TransactionStatus } from '../../providers/mpesa/mpesa-provider.js'
import { enqueueTask, type OutboxTask } from '../outbox/outbox.js'
import { getPaymentProvider } from '../payments/payment-methods.js'
import { isClaimable } from '../payments/payment-progress.js'
import {
  findPaymentByReceipt,
  getPayment,
  updatePayment,
} from '../payments/payments.js'
import { consumeRateLimit, type RateLimit } from '../rate-limits/rate-limits.js'
import { settlePayment } from './settle-payment.js'

export const receiptLookupTask: OutboxTask<{
  paymentId: string
  receipt: string
}> = { kind: 'receipt_lookup', lane: 'task' }

const CLAIM_LIMIT: RateLimit = {
  name: 'receipt_claims',
  maxCount: 10,
  windowMs: HOUR_MS,
}

/** The code leads M-Pesa's confirmation text, so the whole text may be pasted. */
const RECEIPT_PATTERN = /^((?:[A-Z0-9][ -]?){9}[A-Z0-9])(?![A-Z0-9])/

/** Asks M-Pesa about a typed code. Only the answer, in `applyTransactionStatus`, can settle the payment. */
export function claimReceipt(
  context: Context,
  payment: Payment | undefined,
  typedReceipt: string,
): void {
  if (!payment || !isClaimable(payment))
    throw new AppError('nothing_due', 'No M-Pesa payment awaits confirmation')
  const receipt = RECEIPT_PATTERN.exec(
    typedReceipt.trim().toUpperCase(),
  )?.[1]?.replace(/[ -]/g, '')
  if (!receipt) throw createFieldError({ receipt: 'invalid_receipt' })

  runTransaction(context, () =>
    consumeRateLimit(context, CLAIM_LIMIT, payment.id),
  )
  if (findPaymentByReceipt(context, 'mpesa', receipt))
    throw createFieldError({ receipt: 'receipt_used' })
  runTransaction(context, () => {
    updatePayment(context, payment.id, {
      claimedReceipt: receipt,
      claimStatus: 'checking',
      claimedAt: context.clock.now(),
    })
    enqueueTask(context, receiptLookupTask, { paymentId: payment.id, receipt })
  })
}

export async function requestReceiptLookup(
  context: Context,
  paymentId: string,
  receipt: string,
): Promise<void> {
  const { callbackToken } = getPayment(context, paymentId)
  await getPaymentProvider(context, 'mpesa').requestTransactionStatus({
    receipt,
    ...getMpesaResultUrls(context.config, 'receipts', callbackToken),
  })
}

export function applyTransactionStatus(
  context: Context,
  payment: Payment,
  transaction: TransactionStatus,
  raw: unknown,
): void {
  if (!isClaimable(payment)) return
  if (
    transaction.status === 'completed' &&
    isPaymentOf(context, transaction, payment)
  ) {
    const { amount, receipt } = transaction
    settlePayment(
      context,
      payment.id,
      { status: 'succeeded', amount, currency: payment.currency, receipt },
      raw,
    )
  } else {
    updatePayment(context, payment.id, { claimStatus: 'rejected' })
    publishEvent(context, 'business:updated', {
      businessId: payment.businessId,
    })
  }
}

// The result has no account reference, so these four facts are all that ties it to the attempt.
function isPaymentOf(
  context: Context,
  transaction: Extract<TransactionStatus, { status: 'completed' }>,
  payment: Payment,
): boolean {
  return (
    transaction.isCreditedToShortcode &&
    transaction.amount === payment.amount &&
    transaction.completedAt > payment.createdAt - SECOND_MS &&
    !findPaymentByReceipt(context, 'mpesa', transaction.receipt)
  )
}
