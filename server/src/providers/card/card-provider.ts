import type { PaymentResult, TransferResult } from '../payment-result.js'

export interface CardPaymentRequest {
  /** Our id for the attempt: 30 characters. */
  paymentRef: string
  amount: number
  currency: string
  description: string
  returnUrl: string
  expiresInSeconds: number
}

/** A dispute moves through these in order, and each can have its own result. */
export const DISPUTE_STAGES = [
  'pre_dispute',
  'dispute',
  'pre_arbitration',
  'arbitration',
  'dispute_reversal',
] as const

export interface DisputeReport {
  providerRef: string
  acquirerRef: string | null
  stage: (typeof DISPUTE_STAGES)[number]
  status: 'open' | 'won' | 'lost'
  /** Null when the gateway's value is not a positive number of minor units. */
  amount: number | null
  currency: string
  reason: string | null
  evidenceDueAt: number | null
}

export type CardEvent =
  | { type: 'payment'; paymentRef: string; result: PaymentResult }
  | { type: 'refund'; refundId: string; result: TransferResult }
  | { type: 'dispute'; paymentRef: string; report: DisputeReport }
  | { type: 'ignored' }

/** Amounts are minor units. Requests throw ProviderError. */
export interface CardProvider {
  /** The origin of the hosted card form, for the Content-Security-Policy. */
  readonly checkoutOrigin: string
  createPayment(request: CardPaymentRequest): Promise<{ checkoutUrl: string }>
  getPayment(paymentRef: string): Promise<PaymentResult>
  createRefund(request: {
    refundId: string
    paymentRef: string
    amount: number
  }): Promise<TransferResult>
  getRefund(refundId: string): Promise<TransferResult>
  /** Returns null when `signature` is missing or does not match `rawBody`. */
  parseWebhook(rawBody: Buffer, signature: string | undefined): CardEvent | null
}
