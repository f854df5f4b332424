import { createHmac, randomUUID } from 'node:crypto'
import { assertCallbackAccepted, postCallback } from '../http.js'
import { getLatest } from '../records.js'
import { formatPayment, formatRefund } from './resources.js'
import {
  HYPERSWITCH_ACCOUNT,
  type CardPayment,
  type CardRefund,
  type CardState,
} from './state.js'

interface PaymentOptions {
  /** Minor units. Defaults to the payment's amount. */
  amount?: number
  currency?: string
}

/**
 * `payment` and `refund` default to the latest one. Each promise resolves after the server has
 * answered the webhook, and, except for `sendWebhook`, rejects unless that answer is 2xx.
 */
export interface CardControls {
  pay(payment?: CardPayment, options?: PaymentOptions): Promise<void>
  payWithoutWebhook(payment?: CardPayment, options?: PaymentOptions): void
  decline(payment?: CardPayment): Promise<void>
  expire(payment?: CardPayment): Promise<void>
  loseDispute(payment?: CardPayment): Promise<void>
  completeRefund(refund?: CardRefund): Promise<void>
  failRefund(refund?: CardRefund): Promise<void>
  /** New refunds are `pending` unless this gives them a final status at creation. */
  setInitialRefundStatus(status: CardRefund['status']): void
  /** Sends the latest event, late or as a duplicate. Returns the server's HTTP status. */
  sendWebhook(options?: {
    signature?: 'valid' | 'invalid' | 'missing'
  }): Promise<number>
}

export function createCardControls(
  state: CardState,
  webhookUrl: string,
  now: () => number,
): CardControls {
  const getLatestPayment = (): CardPayment =>
    getLatest(state.payments, 'card payment')
  const getLatestRefund = (): CardRefund =>
    getLatest(state.refunds, 'card refund')

  function recordEvent(eventType: string, type: string, object: object): void {
    state.latestWebhook = {
      merchant_id: 'rafu',
      event_id: `evt_${randomUUID()}`,
      event_type: eventType,
      timestamp: new Date(now()).toISOString(),
      content: { type, object },
    }
  }

  async function sendEvent(
    eventType: string,
    type: string,
    object: object,
  ): Promise<void> {
    recordEvent(eventType, type, object)
    assertCallbackAccepted(await controls.sendWebhook())
  }

  function failPayment(
    payment: CardPayment,
    status: 'failed' | 'expired',
  ): Promise<void> {
    payment.status = status
    return sendEvent(
      `payment_${status}`,
      'payment_details',
      formatPayment(payment),
    )
  }

  function finishRefund(
    refund: CardRefund,
    status: 'succeeded' | 'failed',
  ): Promise<void> {
    refund.status = status
    return sendEvent(`refund_${status}`, 'refund_details', formatRefund(refund))
  }

  const controls: CardControls = {
    async pay(payment, options) {
      controls.payWithoutWebhook(payment, options)
      assertCallbackAccepted(await controls.sendWebhook())
    },
    payWithoutWebhook(payment = getLatestPayment(), options = {}) {
      payment.status = 'succeeded'
      payment.amountReceived = options.amount ?? payment.amount
      payment.currency = options.currency ?? payment.currency
      recordEvent(
        'payment_succeeded',
        'payment_details',
        formatPayment(payment),
      )
    },
    decline: (payment = getLatestPayment()) => failPayment(payment, 'failed'),
    expire: (payment = getLatestPayment()) => failPayment(payment, 'expired'),
    loseDispute: (payment = getLatestPayment()) =>
      sendEvent('dispute_lost', 'dispute_details', {
        dispute_id: `dp_${payment.paymentRef}`,
        payment_id: payment.paymentRef,
        amount: String(payment.amount),
        currency: payment.currency,
        dispute_status: 'dispute_lost',
      }),
    completeRefund: (refund = getLatestRefund()) =>
      finishRefund(refund, 'succeeded'),
    failRefund: (refund = getLatestRefund()) => finishRefund(refund, 'failed'),
    setInitialRefundStatus(status) {
      state.initialRefundStatus = status
    },
    async sendWebhook({ signature = 'valid' } = {}) {
      const body = state.latestWebhook
      if (!body) throw new Error('The card stand-in has no event to send')
      if (signature === 'missing') return postCallback(webhookUrl, body)
      const secret =
        signature === 'valid'
          ? HYPERSWITCH_ACCOUNT.webhookSecret
          : 'wrong-secret'
      return postCallback(webhookUrl, body, {
        'X-Webhook-Signature-512': createHmac('sha512', secret)
          .update(JSON.stringify(body))
          .digest('hex'),
      })
    },
  }
  return controls
}
