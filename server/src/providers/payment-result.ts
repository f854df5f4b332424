export const PAYMENT_FAILURE_REASONS = [
  'cancelled',
  'insufficient_funds',
  'wrong_pin',
  'timeout',
  'limit_exceeded',
  'duplicate',
  'phone_busy',
  'declined',
  'provider_unavailable',
  'other',
] as const

export type PaymentFailureReason = (typeof PAYMENT_FAILURE_REASONS)[number]

export interface PaymentSuccess {
  status: 'succeeded'
  amount: number
  currency: string
  /** The M-Pesa receipt code, or the card gateway's payment id. */
  receipt: string
}

interface PaymentFailure {
  status: 'failed'
  reason: PaymentFailureReason
}

interface Pending {
  status: 'pending'
}

/** A success without the amount or receipt that would confirm the payment. */
interface ReportedPaid {
  status: 'reported_paid'
}

export type PaymentResult =
  PaymentSuccess | ReportedPaid | PaymentFailure | Pending

/** The result of a refund or payout. */
export type TransferResult =
  | {
      status: 'succeeded'
      receipt: string | null
      /** What the card gateway sent. */
      amount?: number
    }
  | { status: 'failed'; reason: string }
  | Pending
