import type { Router } from 'express'
import type { Context } from '../context.js'
import { createCardWebhookRouter } from './card-webhook.js'
import { createMpesaWebhookRouter } from './mpesa-webhooks.js'
import { createPayoutWebhookRouter } from './payout-webhook.js'

export const WEBHOOK_ROUTERS: ((context: Context) => Router)[] = [
  createMpesaWebhookRouter,
  createCardWebhookRouter,
  createPayoutWebhookRouter,
]
