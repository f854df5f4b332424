import type { Context } from '../../context.js'
import type { Payment } from '../../db/schema/payments.js'
import { publishEvent, runTransaction } from '../../db/transaction.js'
import { HOUR_MS, SECOND_MS } from '../../lib/dates.js'
import { AppError, createFieldError } from '../../lib/errors.js'
import { normalizeTypedValue } from '../../lib/typed-value.js'
import { getMpesaResultUrls } from '../../lib/urls.js'
import type { TransactionStatus } from '../../providers/mpesa/mpesa-provider.js'
import { enqueueTask, type OutboxTask } from '../outbox/outbox.js'
import { getPaymentProvider } from '../payments/payment-methods.js'
import { isClaimable } from '../payments/payment-progress.js'
import {
  findPaymentByReceipt,
  getPayment,
  listPayments,
  updatePayment,
} from '../payments/payments.js'
import { consumeRateLimit, type RateLimit } from '../rate-limits/rate-limits.js'
import { settlePayment } from './settle-payment.js'

type CompletedTransaction = Extract<TransactionStatus, { status: 'completed' }>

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
    normalizeTypedValue(typedReceipt).toUpperCase(),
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
  claimedPayment: Payment,
  transaction: TransactionStatus,
  raw: unknown,
): void {
  if (!isClaimable(claimedPayment)) return
  const { id, businessId, currency } = claimedPayment
  runTransaction(context, () => {
    const paidAttempt =
      transaction.status === 'completed' &&
      findPaidAttempt(context, claimedPayment, transaction)
    updatePayment(context, id, { claimStatus: paidAttempt ? null : 'rejected' })
    if (paidAttempt) {
      const { amount, receipt } = transaction
      settlePayment(
        context,
        paidAttempt.id,
        { status: 'succeeded', amount, currency, receipt },
        raw,
      )
    } else {
      publishEvent(context, 'business:updated', { businessId })
    }
  })
}

/** The payer may have tried again since paying, so the code can belong to an earlier attempt. */
function findPaidAttempt(
  context: Context,
  claimedPayment: Payment,
  transaction: CompletedTransaction,
): Payment | undefined {
  const attempts = listPayments(context, claimedPayment.payableId).reverse()
  return [claimedPayment, ...attempts].find(
    (attempt) =>
      isClaimable(attempt) && isPaymentOf(context, transaction, attempt),
  )
}

// The result has no account reference, so these four facts are all that ties it to the attempt.
function isPaymentOf(
  context: Context,
  transaction: CompletedTransaction,
  payment: Payment,
): boolean {
  return (
    transaction.isCreditedToShortcode &&
    transaction.amount === payment.amount &&
    transaction.completedAt > payment.createdAt - SECOND_MS &&
    !findPaymentByReceipt(context, 'mpesa', transaction.receipt)
  )
}
