import { raw, Router } from 'express'
import type { Context } from '../context.js'
import { AppError } from '../lib/errors.js'
import { getPaymentProvider } from '../modules/payments/payment-methods.js'
import { findCardPayment } from '../modules/payments/payments.js'
import { findRefundBySubmissionToken } from '../modules/refunds/refunds.js'
import { receiveDisputeReport } from '../modules/settlement/settle-dispute.js'
import { settlePayment } from '../modules/settlement/settle-payment.js'
import { settleRefund } from '../modules/settlement/settle-refund.js'
import type { CardEvent } from '../providers/card/card-provider.js'

export function createCardWebhookRouter(context: Context): Router {
  // The signature covers the raw bytes.
  const parseRaw = raw({ limit: '256kb', type: () => true })
  return Router().post(
    '/webhooks/card',
    parseRaw,
    async (request, response) => {
      const body = Buffer.isBuffer(request.body)
        ? request.body
        : Buffer.alloc(0)
      const event = getPaymentProvider(context, 'card').parseWebhook(
        body,
        request.get('X-Webhook-Signature-512'),
      )
      if (!event)
        throw new AppError(
          'unauthenticated',
          'X-Webhook-Signature-512 does not match the body',
        )
      await applyCardEvent(context, event)
      response.json({})
    },
  )
}

/** An event about something unknown is acknowledged, or the gateway would retry it for a day. */
async function applyCardEvent(
  context: Context,
  event: CardEvent,
): Promise<void> {
  if (event.type === 'ignored') return
  if (event.type === 'refund') {
    const refund = findRefundBySubmissionToken(context, event.refundId)
    if (refund) settleRefund(context, refund.id, event.result)
    return
  }
  const payment = findCardPayment(context, event.paymentRef)
  if (!payment) return
  if (event.type === 'payment')
    settlePayment(context, payment.id, event.result, event)
  else await receiveDisputeReport(context, payment, event.report)
}
