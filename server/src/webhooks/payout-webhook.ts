import type { Router } from 'express'
import type { Context } from '../context.js'
import { findPayout } from '../modules/payouts/payouts.js'
import { settlePayout } from '../modules/payouts/settle-payout.js'
import { createMpesaCallbackRouter } from './mpesa-callback.js'

export function createPayoutWebhookRouter(context: Context): Router {
  return createMpesaCallbackRouter(context, {
    kind: 'payouts',
    findTarget: (_context, token) => findPayout(context, 'resultToken', token),
    parseBody: (mpesa, body) => mpesa.parseTransferResult(body),
    applyResult: (_context, payout, result) =>
      settlePayout(context, payout.id, result),
  })
}
