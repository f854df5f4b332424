import type { Router } from 'express'
import type { Context } from '../context.js'
import { createAccountRouter } from './account/account-router.js'
import { createBillRouter } from './bill/bill-router.js'
import { createTrackingRouter } from './marketing/tracking-router.js'
import { createUnsubscribeRouter } from './marketing/unsubscribe-router.js'
import { createMediaRouter } from './media/media-router.js'
import { createOperatorRouter } from './operator/operator-router.js'
import { createReceiptRouter } from './receipt/receipt-router.js'
import { createRiderRouter } from './rider/rider-router.js'

/** Pages with a reserved top-level path. They are mounted before the shops' `/:slug` pages. */
export const PAGE_ROUTERS: ((context: Context) => Router)[] = [
  createTrackingRouter,
  createMediaRouter,
  createReceiptRouter,
  createUnsubscribeRouter,
  createRiderRouter,
  createOperatorRouter,
  createBillRouter,
  createAccountRouter,
]
