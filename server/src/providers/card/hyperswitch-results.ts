import { createHmac, timingSafeEqual } from 'node:crypto'
import { z } from 'zod'
import type {
  PaymentFailureReason,
  PaymentResult,
  TransferResult,
} from '../payment-result.js'
import { parseJson } from '../provider-request.js'
import {
  DISPUTE_STAGES,
  type CardEvent,
  type DisputeReport,
} from './card-provider.js'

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
  amount: z.int().optional(),
  error_message: z.string().nullish(),
})

// A dispute is recorded even when its details are unreadable.
const disputeSchema = z.object({
  dispute_id: z.string(),
  payment_id: z.string(),
  dispute_stage: z.enum(DISPUTE_STAGES).catch('dispute'),
  dispute_status: z.string(),
  amount: z
    .string()
    .regex(/^[1-9]\d{0,14}$/)
    .transform(Number)
    .nullable()
    .catch(null),
  currency: z.string(),
  connector_dispute_id: z.string().nullable().catch(null),
  connector_reason: z.string().nullable().catch(null),
  challenge_required_by: z.iso
    .datetime({ offset: true })
    .transform(Date.parse)
    .nullable()
    .catch(null),
})

const webhookSchema = z.object({
  content: z.discriminatedUnion('type', [
    z.object({ type: z.literal('payment_details'), object: paymentSchema }),
    z.object({ type: z.literal('refund_details'), object: refundSchema }),
    z.object({ type: z.literal('dispute_details'), object: disputeSchema }),
  ]),
})

/** Accepting a dispute concedes it. `dispute_expired` does not say who has the money, so it stays open for the operator. */
const DISPUTE_RESULTS = new Map<string, DisputeReport['status']>([
  ['dispute_lost', 'lost'],
  ['dispute_accepted', 'lost'],
  ['dispute_won', 'won'],
  ['dispute_cancelled', 'won'],
])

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
    return {
      status: 'succeeded',
      receipt: refund.refund_id,
      amount: refund.amount,
    }
  if (refund.status === 'failed') {
    return {
      status: 'failed',
      reason: refund.error_message?.slice(0, 200) || 'Refund failed',
    }
  }
  return { status: 'pending' }
}

function getDisputeReport(
  dispute: z.infer<typeof disputeSchema>,
): DisputeReport {
  return {
    providerRef: dispute.dispute_id,
    acquirerRef: dispute.connector_dispute_id,
    stage: dispute.dispute_stage,
    status: DISPUTE_RESULTS.get(dispute.dispute_status) ?? 'open',
    amount: dispute.amount,
    currency: dispute.currency,
    reason: dispute.connector_reason?.slice(0, 200) ?? null,
    evidenceDueAt: dispute.challenge_required_by,
  }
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
      return {
        type: 'dispute',
        paymentRef: object.payment_id,
        report: getDisputeReport(object),
      }
  }
}
