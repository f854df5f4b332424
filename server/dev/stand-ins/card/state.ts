import type { DisputeReport } from '../../../src/providers/card/card-provider.js'

/** In this stand-in amounts are minor units, as in Hyperswitch's wire format. */
export interface CardPayment {
  paymentRef: string
  amount: number
  amountReceived: number | null
  currency: string
  description: string
  returnUrl: string
  checkoutUrl: string
  expiresAt: number
  status: 'requires_payment_method' | 'succeeded' | 'failed' | 'expired'
}

export interface CardRefund {
  refundId: string
  paymentRef: string
  amount: number
  status: 'pending' | 'succeeded' | 'failed'
}

export interface CardDispute {
  disputeId: string
  paymentRef: string
  amount: number
  currency: string
  stage: DisputeReport['stage']
  status:
    | 'opened'
    | 'challenged'
    | 'expired'
    | 'accepted'
    | 'cancelled'
    | 'won'
    | 'lost'
}

export interface CardState {
  payments: CardPayment[]
  refunds: CardRefund[]
  disputes: CardDispute[]
  /** The status with which new refunds are created. */
  initialRefundStatus: CardRefund['status']
  latestWebhook: object | null
}

export const HYPERSWITCH_ACCOUNT = {
  apiKey: 'stand-in-api-key',
  webhookSecret: 'stand-in-webhook-secret',
} as const

export function createCardState(): CardState {
  return {
    payments: [],
    refunds: [],
    disputes: [],
    initialRefundStatus: 'pending',
    latestWebhook: null,
  }
}

export function findCardPayment(
  state: Pick<CardState, 'payments'>,
  paymentRef: string,
): CardPayment | undefined {
  return state.payments.find((payment) => payment.paymentRef === paymentRef)
}
