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

export type CardEvent =
  | { type: 'payment'; paymentRef: string; result: PaymentResult }
  | { type: 'refund'; refundId: string; result: TransferResult }
  | { type: 'dispute_lost'; paymentRef: string }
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
