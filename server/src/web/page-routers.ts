import { Router, type RequestHandler } from 'express'
import type { Context } from '../context.js'
import { filterByTopLevelName } from '../middleware/path-filter.js'
import { isAllowedSlug } from '../modules/businesses/slugs.js'
import { createAccountRouter } from './account/account-router.js'
import { createBillRouter } from './bill/bill-router.js'
import { createDocumentRouter } from './documents/document-router.js'
import { createTrackingRouter } from './marketing/tracking-router.js'
import { createUnsubscribeRouter } from './marketing/unsubscribe-router.js'
import { createMediaRouter } from './media/media-router.js'
import { createOperatorRouter } from './operator/operator-router.js'
import { createPrivacyRouter } from './privacy/privacy-router.js'
import { createRiderRouter } from './rider/rider-router.js'

const PAGE_ROUTERS: ((context: Context) => Router)[] = [
  createTrackingRouter,
  createMediaRouter,
  createDocumentRouter,
  createUnsubscribeRouter,
  createRiderRouter,
  createOperatorRouter,
  createBillRouter,
  createAccountRouter,
  createPrivacyRouter,
]

/** The pages whose top-level path no shop can take. */
export function createReservedPagesRouter(context: Context): RequestHandler {
  return filterByTopLevelName(
    (name) => !isAllowedSlug(name),
    Router().use(PAGE_ROUTERS.map((createRouter) => createRouter(context))),
  )
}
