import type { Context } from '../../context.js'
import type { Payment } from '../../db/schema/payments.js'
import { runTransaction } from '../../db/transaction.js'
import type {
  PaymentFailureReason,
  PaymentResult,
  PaymentSuccess,
} from '../../providers/payment-result.js'
import { getBusiness } from '../businesses/businesses.js'
import { addToDailySales } from '../ledger/daily-sales.js'
import { appendLedgerEntry } from '../ledger/ledger.js'
import { copyPaymentAttempt } from '../payments/attempts.js'
import {
  findPaymentByReceipt,
  getPayment,
  isUnconfirmed,
  updatePayment,
} from '../payments/payments.js'
import { calculateFees } from '../plans/fees.js'
import { createRefund } from '../refunds/refunds.js'
import { getPayableHandler } from './payable-handlers.js'

/** Applies a provider's result to its attempt. Every result goes through here; a replay changes nothing. */
export function settlePayment(
  context: Context,
  paymentId: string,
  result: PaymentResult,
  raw?: unknown,
): void {
  runTransaction(context, () => {
    const payment = getPayment(context, paymentId)
    if (result.status === 'succeeded')
      receiveMoney(context, payment, result, raw)
    if (result.status === 'reported_paid') markReportedPaid(context, payment)
    // A failure that contradicts a reported success is left to the operator.
    if (result.status === 'failed' && !isUnconfirmed(payment))
      failPayment(context, payment, { failureReason: result.reason, raw })
  })
}

/** Ends an attempt for which no provider gave a result. A later success still settles it. */
export function abandonPayment(
  context: Context,
  paymentId: string,
  failureReason: PaymentFailureReason,
): void {
  runTransaction(context, () => {
    const payment = getPayment(context, paymentId)
    if (isUnconfirmed(payment) || payment.status !== 'initiated') return
    failPayment(context, payment, { failureReason, isOutcomeUnknown: true })
  })
}

/** For the operator, who has checked the provider's statement. A later success still settles the attempt. */
export function closeAsUnpaid(context: Context, payment: Payment): void {
  failPayment(context, payment, { failureReason: 'other' })
}

function markReportedPaid(context: Context, payment: Payment): void {
  if (isUnconfirmed(payment) || hasReceivedMoney(payment)) return
  const reported = updatePayment(context, payment.id, {
    status: 'initiated',
    failureReason: null,
    isOutcomeUnknown: false,
    reportedPaidAt: context.clock.now(),
    nextQueryAt: null,
  })
  getPayableHandler(payment).handleEvent(context, reported, 'unconfirmed')
}

function failPayment(
  context: Context,
  payment: Payment,
  failure: Partial<Pick<Payment, 'failureReason' | 'isOutcomeUnknown' | 'raw'>>,
): void {
  if (payment.status !== 'initiated' && !payment.isOutcomeUnknown) return
  const failed = updatePayment(context, payment.id, {
    status: 'failed',
    isOutcomeUnknown: false,
    nextQueryAt: null,
    settledAt: context.clock.now(),
    ...failure,
  })
  if (payment.status === 'initiated')
    getPayableHandler(payment).handleEvent(context, failed, 'failed')
}

function receiveMoney(
  context: Context,
  attempt: Payment,
  result: PaymentSuccess,
  raw: unknown,
): void {
  const receiptHolder = findPaymentByReceipt(
    context,
    attempt.provider,
    result.receipt,
  )
  if (receiptHolder) {
    // Another payable has claimed this receipt, so the operator must find the right one.
    if (receiptHolder.payableId !== attempt.payableId)
      markReportedPaid(context, attempt)
    return
  }

  // A new receipt is new money, even on an attempt that already has one.
  const payment = hasReceivedMoney(attempt)
    ? copyPaymentAttempt(context, attempt)
    : attempt
  const handler = getPayableHandler(payment)
  // Nobody could withdraw money that is credited to a deleted business.
  const amountDue =
    getBusiness(context, payment.businessId).deletedAt === null
      ? handler.getAmountDue(context, payment.payableId)
      : 0
  const received: Partial<Payment> = {
    receivedAmount: result.amount,
    receipt: result.receipt,
    failureReason: null,
    isOutcomeUnknown: false,
    claimStatus: null,
    nextQueryAt: null,
    settledAt: context.clock.now(),
    raw,
  }

  const isExact =
    result.amount === amountDue &&
    result.amount === payment.amount &&
    result.currency === payment.currency
  if (isExact) {
    handler.applyPayment(context, confirmPayment(context, payment, received))
  } else {
    const unapplied = updatePayment(context, payment.id, {
      ...received,
      status: 'unapplied',
    })
    createRefund(context, unapplied)
    handler.handleEvent(
      context,
      unapplied,
      amountDue === 0 ? 'extra_payment' : 'wrong_amount',
    )
  }
}

function confirmPayment(
  context: Context,
  payment: Payment,
  received: Partial<Payment>,
): Payment {
  // A plan payment is Rafu's own income: it has no fees and never enters the seller's balance.
  if (payment.payableType === 'plan') {
    return updatePayment(context, payment.id, {
      ...received,
      status: 'confirmed',
      net: payment.amount,
    })
  }
  const business = getBusiness(context, payment.businessId)
  const fees = calculateFees(payment.amount, payment.provider, business.plan)
  const source = { businessId: business.id, sourceId: payment.id }
  appendLedgerEntry(context, {
    ...source,
    type: 'sale',
    amount: payment.amount,
  })
  appendLedgerEntry(context, {
    ...source,
    type: 'processor_fee',
    amount: -fees.processorFee,
  })
  appendLedgerEntry(context, {
    ...source,
    type: 'platform_fee',
    amount: -fees.platformFee,
  })
  addToDailySales(context, business, context.clock.now(), {
    netAmount: fees.net,
  })
  return updatePayment(context, payment.id, {
    ...received,
    ...fees,
    status: 'confirmed',
  })
}

function hasReceivedMoney(payment: Payment): boolean {
  return payment.receipt !== null
}
