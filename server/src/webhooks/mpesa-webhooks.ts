import { Router } from 'express'
import type { Context } from '../context.js'
import { AppError } from '../lib/errors.js'
import { MPESA_WEBHOOK_PATH } from '../lib/urls.js'
import { findPaymentByCallbackToken } from '../modules/payments/payments.js'
import { findRefundBySubmissionToken } from '../modules/refunds/refunds.js'
import { applyTransactionStatus } from '../modules/settlement/receipt-claims.js'
import { settlePayment } from '../modules/settlement/settle-payment.js'
import { settleRefund } from '../modules/settlement/settle-refund.js'
import {
  createMpesaCallbackRouter,
  MPESA_ACKNOWLEDGEMENT,
} from './mpesa-callback.js'

export function createMpesaWebhookRouter(context: Context): Router {
  const router = Router()

  router.use(
    createMpesaCallbackRouter(context, {
      kind: 'prompts',
      findTarget: findPaymentByCallbackToken,
      parseBody: (mpesa, body) => mpesa.parsePromptCallback(body),
      applyResult: (_context, payment, { checkoutRequestId, result }, body) => {
        // `providerRef` is still null when the callback precedes the prompt's own response.
        if (
          payment.providerRef !== null &&
          payment.providerRef !== checkoutRequestId
        ) {
          throw new AppError(
            'malformed_request',
            `CheckoutRequestID does not belong to payment ${payment.id}`,
          )
        }
        settlePayment(context, payment.id, result, body)
      },
    }),
    createMpesaCallbackRouter(context, {
      kind: 'receipts',
      findTarget: findPaymentByCallbackToken,
      parseBody: (mpesa, body) => mpesa.parseTransactionStatus(body),
      applyResult: applyTransactionStatus,
    }),
    createMpesaCallbackRouter(context, {
      kind: 'refunds',
      findTarget: findRefundBySubmissionToken,
      parseBody: (mpesa, body) => mpesa.parseTransferResult(body),
      applyResult: (_context, refund, result) =>
        settleRefund(context, refund.id, result),
    }),
  )

  router.post(`${MPESA_WEBHOOK_PATH}/timeouts/:token`, (_request, response) => {
    context.logger.warn(
      'An M-Pesa request timed out in the queue; its outcome is unknown',
    )
    response.json(MPESA_ACKNOWLEDGEMENT)
  })
  return router
}
