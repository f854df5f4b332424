import type { Context } from '../../context.js'
import type { OnlineMethod, Payment } from '../../db/schema/payments.js'
import { MINUTE_MS } from '../../lib/dates.js'
import type { PaymentFailureReason } from '../../providers/payment-result.js'
import { getReservationExpiry, getRetryTime } from './attempts.js'
import { isUnconfirmed, listPayments } from './payments.js'

/** A lookup without a result after this long is forgotten, so that the code can be typed again. */
const CLAIM_TIMEOUT_MS = 2 * MINUTE_MS

/** The state of an M-Pesa code that someone typed. */
export const CLAIM_STATES = ['none', 'checking', 'rejected'] as const

export type ClaimState = (typeof CLAIM_STATES)[number]

/** Where the payer stands, while something is still due. */
export type PaymentProgress =
  | { status: 'unpaid' }
  | {
      status: 'failed'
      reason: PaymentFailureReason | 'wrong_amount'
      /** Set when the payer may have paid after all, and can type the M-Pesa code. */
      code: ClaimState | null
    }
  | {
      status: 'waiting'
      method: OnlineMethod
      phone: string | null
      checkoutUrl: string | null
      reservedUntil: number
      canRetry: boolean
    }
  | { status: 'unconfirmed'; code: ClaimState }

export function getPaymentProgress(
  context: Context,
  payableId: string,
): PaymentProgress {
  const attempts = listPayments(context, payableId)
  const unconfirmed = attempts.find(isUnconfirmed)
  if (unconfirmed)
    return { status: 'unconfirmed', code: getClaimState(context, unconfirmed) }

  const latest = attempts.at(-1)
  const now = context.clock.now()
  if (!latest || latest.status === 'confirmed') return { status: 'unpaid' }
  if (latest.status === 'unapplied')
    return { status: 'failed', reason: 'wrong_amount', code: null }
  if (latest.status === 'initiated' && now < getReservationExpiry(latest)) {
    return {
      status: 'waiting',
      method: latest.provider,
      phone: latest.phone,
      checkoutUrl: latest.checkoutUrl,
      reservedUntil: getReservationExpiry(latest),
      canRetry: now >= getRetryTime(latest),
    }
  }
  return {
    status: 'failed',
    reason: latest.failureReason ?? 'timeout',
    code: isClaimable(latest) ? getClaimState(context, latest) : null,
  }
}

/** An attempt is open or awaits its M-Pesa code, so the payer must not be asked to pay again. */
export function isBeingPaid(context: Context, payableId: string): boolean {
  const { status } = getPaymentProgress(context, payableId)
  return status === 'waiting' || status === 'unconfirmed'
}

/** An M-Pesa attempt that may hold money without a receipt. */
export function isClaimable(payment: Payment): boolean {
  return (
    payment.provider === 'mpesa' &&
    (payment.status === 'initiated' || payment.isOutcomeUnknown)
  )
}

/** The attempt that a typed M-Pesa code should settle. */
export function findClaimablePayment(
  context: Context,
  payableId: string,
): Payment | undefined {
  const attempts = listPayments(context, payableId)
  return attempts.find(isUnconfirmed) ?? attempts.findLast(isClaimable)
}

export function getClaimState(
  context: Context,
  { claimStatus, claimedAt }: Payment,
): ClaimState {
  if (claimStatus === null || claimedAt === null) return 'none'
  const isStale =
    claimStatus === 'checking' &&
    context.clock.now() - claimedAt > CLAIM_TIMEOUT_MS
  return isStale ? 'none' : claimStatus
}
