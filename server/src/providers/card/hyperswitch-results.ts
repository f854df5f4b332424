import { createHmac, timingSafeEqual } from 'node:crypto'
import { z } from 'zod'
import type {
  PaymentFailureReason,
  PaymentResult,
  TransferResult,
} from '../payment-result.js'
import { parseJson } from '../provider-request.js'
import type { CardEvent } from './card-provider.js'

const PAYMENT_FAILURE_REASONS = new Map<string, PaymentFailureReason>([
  ['failed', 'declined'],
  ['cancelled', 'cancelled'],
  ['expired', 'timeout'],
])

export const paymentSchema = z.object({
  payment_id: z.string(),
  status: z.string(),
  amount_received: z.int().nullish(),
  currency: z.string(),
})

export const refundSchema = z.object({
  refund_id: z.string(),
  status: z.string(),
  error_message: z.string().nullish(),
})

const webhookSchema = z.object({
  event_type: z.string(),
  content: z.discriminatedUnion('type', [
    z.object({ type: z.literal('payment_details'), object: paymentSchema }),
    z.object({ type: z.literal('refund_details'), object: refundSchema }),
    z.object({
      type: z.literal('dispute_details'),
      object: z.object({ payment_id: z.string() }),
    }),
  ]),
})

/** Accepting a dispute concedes it, so the money is gone in both cases. */
const LOST_DISPUTE_EVENTS = new Set(['dispute_lost', 'dispute_accepted'])

export function getPaymentResult(
  payment: z.infer<typeof paymentSchema>,
): PaymentResult {
  if (payment.status === 'succeeded' && payment.amount_received) {
    return {
      status: 'succeeded',
      amount: payment.amount_received,
      currency: payment.currency,
      receipt: payment.payment_id,
    }
  }
  const reason = PAYMENT_FAILURE_REASONS.get(payment.status)
  return reason ? { status: 'failed', reason } : { status: 'pending' }
}

export function getRefundResult(
  refund: z.infer<typeof refundSchema>,
): TransferResult {
  if (refund.status === 'succeeded')
    return { status: 'succeeded', receipt: refund.refund_id }
  if (refund.status === 'failed') {
    return {
      status: 'failed',
      reason: refund.error_message?.slice(0, 200) || 'Refund failed',
    }
  }
  return { status: 'pending' }
}

export function isSignatureValid(
  rawBody: Buffer,
  signature: string | undefined,
  webhookSecret: string,
): boolean {
  if (!signature || !/^[0-9a-f]{128}$/i.test(signature)) return false
  const expectedSignature = createHmac('sha512', webhookSecret)
    .update(rawBody)
    .digest()
  return timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature)
}

export function parseCardEvent(rawBody: Buffer): CardEvent {
  const webhook = webhookSchema.safeParse(parseJson(rawBody.toString())).data
  if (!webhook) return { type: 'ignored' }
  const { type, object } = webhook.content
  switch (type) {
    case 'payment_details':
      return {
        type: 'payment',
        paymentRef: object.payment_id,
        result: getPaymentResult(object),
      }
    case 'refund_details':
      return {
        type: 'refund',
        refundId: object.refund_id,
        result: getRefundResult(object),
      }
    case 'dispute_details':
      return LOST_DISPUTE_EVENTS.has(webhook.event_type)
        ? { type: 'dispute_lost', paymentRef: object.payment_id }
        : { type: 'ignored' }
  }
}
