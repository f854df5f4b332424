import { randomUUID } from 'node:crypto'
import type { Context } from '../../context.js'
import {
  payments,
  type OnlineMethod,
  type PayableType,
  type Payment,
} from '../../db/schema/payments.js'
import { MINUTE_MS, SECOND_MS } from '../../lib/dates.js'
import { AppError, createFieldError } from '../../lib/errors.js'
import { isKenyanPhone } from '../../lib/phone.js'
import { createToken } from '../../lib/tokens.js'
import {
  consumeRateLimit,
  getSecondsUntil,
  type RateLimit,
} from '../rate-limits/rate-limits.js'
import { listOnlineMethods, MAX_MPESA_AMOUNT } from './payment-methods.js'
import { isUnconfirmed, listPayments } from './payments.js'

/** How long an attempt holds the items and the discount use. */
export const RESERVATION_TIMEOUTS_MS: Record<OnlineMethod, number> = {
  mpesa: 5 * MINUTE_MS,
  card: 15 * MINUTE_MS,
}

/** After this long without a result, another attempt may start and the provider is queried. */
const CALLBACK_TIMEOUT_MS = 90 * SECOND_MS

const PROMPT_LIMIT: RateLimit = {
  name: 'mpesa_prompts',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
}
const ATTEMPT_LIMIT: RateLimit = {
  name: 'payment_attempts',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
}

export interface Payable {
  businessId: string
  type: PayableType
  id: string
  amount: number
  currency: string
}

/** `phone` is E.164, and is ignored for a card. */
export interface PaymentChoice {
  method: OnlineMethod
  phone: string | null
}

/** Stores an attempt. Commit it, then pass it to `submitPaymentAttempt`. */
export function createPaymentAttempt(
  context: Context,
  payable: Payable,
  choice: PaymentChoice,
): Payment {
  if (!listOnlineMethods(context, payable.currency).includes(choice.method)) {
    throw new AppError(
      'payment_method_unavailable',
      `Method ${choice.method} is not offered for ${payable.currency}`,
    )
  }
  assertNoOpenAttempt(context, payable.id)
  if (choice.method === 'mpesa')
    consumeRateLimit(context, PROMPT_LIMIT, requirePromptPhone(payable, choice))
  consumeRateLimit(context, ATTEMPT_LIMIT, payable.id)

  const now = context.clock.now()
  return context.db
    .insert(payments)
    .values({
      id: randomUUID(),
      businessId: payable.businessId,
      payableType: payable.type,
      payableId: payable.id,
      provider: choice.method,
      // The card gateway takes our id, of exactly 30 characters; Daraja assigns its own.
      providerRef:
        choice.method === 'card' ? `pay_${createToken().slice(0, 26)}` : null,
      callbackToken: createToken(),
      phone: choice.method === 'mpesa' ? choice.phone : null,
      currency: payable.currency,
      amount: payable.amount,
      status: 'initiated',
      nextQueryAt: now + CALLBACK_TIMEOUT_MS,
      createdAt: now,
    })
    .returning()
    .get()
}

/** A new row for more money that arrived on `attempt`. */
export function copyPaymentAttempt(
  context: Context,
  attempt: Payment,
): Payment {
  const {
    businessId,
    payableType,
    payableId,
    provider,
    providerRef,
    phone,
    currency,
    amount,
    createdAt,
  } = attempt
  return context.db
    .insert(payments)
    .values({
      id: randomUUID(),
      callbackToken: createToken(),
      status: 'initiated',
      businessId,
      payableType,
      payableId,
      provider,
      providerRef,
      phone,
      currency,
      amount,
      createdAt,
    })
    .returning()
    .get()
}

/** The account that the M-Pesa prompt and statement show. At most 12 alphanumerics, unique per attempt. */
export function getAccountReference(payment: Payment): string {
  return `RAFU${payment.rowId.toString(36).toUpperCase()}`
}

export function getRetryTime(payment: Payment): number {
  return payment.createdAt + CALLBACK_TIMEOUT_MS
}

export function getReservationExpiry(payment: Payment): number {
  return payment.createdAt + RESERVATION_TIMEOUTS_MS[payment.provider]
}

function assertNoOpenAttempt(context: Context, payableId: string): void {
  for (const payment of listPayments(context, payableId)) {
    if (isUnconfirmed(payment)) {
      throw new AppError(
        'payment_in_progress',
        `Payment ${payment.id} was reported paid and awaits confirmation`,
      )
    }
    const retryAfterSeconds = getSecondsUntil(context, getRetryTime(payment))
    if (payment.status === 'initiated' && retryAfterSeconds > 0) {
      throw new AppError(
        'payment_in_progress',
        `Payment ${payment.id} is still open`,
        { retryAfterSeconds },
      )
    }
  }
}

function requirePromptPhone(
  { amount }: Payable,
  { phone }: PaymentChoice,
): string {
  if (amount > MAX_MPESA_AMOUNT) {
    throw new AppError(
      'mpesa_limit_exceeded',
      `Amount ${amount} exceeds M-Pesa's limit of ${MAX_MPESA_AMOUNT}`,
      {
        limit: MAX_MPESA_AMOUNT,
      },
    )
  }
  if (!phone) throw createFieldError({ phone: 'required' })
  if (!isKenyanPhone(phone))
    throw createFieldError({ phone: 'kenyan_phone_required' })
  return phone
}
