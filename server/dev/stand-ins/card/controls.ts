import { createHmac, randomUUID } from 'node:crypto'
import { DAY_MS } from '../../../src/lib/dates.js'
import { assertCallbackAccepted, postCallback } from '../http.js'
import { getLatest } from '../records.js'
import { formatDispute, formatPayment, formatRefund } from './resources.js'
import {
  HYPERSWITCH_ACCOUNT,
  type CardDispute,
  type CardPayment,
  type CardRefund,
  type CardState,
} from './state.js'

const EVIDENCE_PERIOD_MS = 14 * DAY_MS

interface PaymentOptions {
  /** Minor units. Defaults to the payment's amount. */
  amount?: number
  currency?: string
}

/**
 * `payment`, `refund` and `dispute` default to the latest one. Each promise resolves after the server has
 * answered the webhook, and, except for `sendWebhook`, rejects unless that answer is 2xx.
 */
export interface CardControls {
  pay(payment?: CardPayment, options?: PaymentOptions): Promise<void>
  payWithoutWebhook(payment?: CardPayment, options?: PaymentOptions): void
  decline(payment?: CardPayment): Promise<void>
  expire(payment?: CardPayment): Promise<void>
  openDispute(payment?: CardPayment, options?: PaymentOptions): Promise<void>
  /** Reports a new dispute as lost, without the event that opens it. */
  loseDispute(payment?: CardPayment, options?: PaymentOptions): Promise<void>
  updateDispute(
    changes: Partial<CardDispute>,
    dispute?: CardDispute,
  ): Promise<void>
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

  function createDispute(
    payment: CardPayment,
    status: CardDispute['status'],
    {
      amount = payment.amountReceived ?? payment.amount,
      currency = payment.currency,
    }: PaymentOptions = {},
  ): Promise<void> {
    state.disputes.push({
      disputeId: `dp_${randomUUID().slice(0, 8)}`,
      paymentRef: payment.paymentRef,
      amount,
      currency,
      stage: 'dispute',
      status,
    })
    return controls.updateDispute({})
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
    openDispute: (payment = getLatestPayment(), options) =>
      createDispute(payment, 'opened', options),
    loseDispute: (payment = getLatestPayment(), options) =>
      createDispute(payment, 'lost', options),
    updateDispute(
      changes,
      dispute = getLatest(state.disputes, 'card dispute'),
    ) {
      Object.assign(dispute, changes)
      return sendEvent(
        `dispute_${dispute.status}`,
        'dispute_details',
        formatDispute(dispute, now() + EVIDENCE_PERIOD_MS),
      )
    },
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
