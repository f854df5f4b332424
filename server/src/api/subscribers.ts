import { z } from 'zod'
import { SUBSCRIBER_SOURCES } from '../db/schema/email-marketing.js'
import { cursorSchema } from '../lib/pagination.js'
import { createTextSchema } from '../lib/validation.js'
import {
  countSubscribers,
  listSubscribers,
  removeSubscription,
} from '../modules/email-subscribers/subscribers.js'
import { defineBusinessRoute } from './framework/route.js'
import { createPageSchema } from './framework/schemas.js'

const MAX_SEARCH_LENGTH = 254

const subscriberSchema = z
  .object({
    id: z.int(),
    email: z.string(),
    source: z.enum(SUBSCRIBER_SOURCES),
    unsubscribed: z.boolean(),
    consentedAt: z.int(),
    consentText: z.string(),
  })
  .meta({ id: 'Subscriber' })

export const subscriberRoutes = [
  defineBusinessRoute({
    operationId: 'listSubscribers',
    summary: 'List or search the email list, newest first',
    method: 'get',
    path: '/subscribers',
    permission: 'manage_marketing',
    query: z.object({
      search: createTextSchema(MAX_SEARCH_LENGTH).optional(),
      cursor: cursorSchema,
    }),
    response: createPageSchema(subscriberSchema),
    handle: ({ context, business, query }) =>
      listSubscribers(context, business.id, query),
  }),

  defineBusinessRoute({
    operationId: 'countSubscribers',
    summary: 'Count the addresses that a campaign would go to',
    method: 'get',
    path: '/subscribers/count',
    permission: 'manage_marketing',
    response: z.object({ subscriberCount: z.int() }),
    handle: ({ context, business }) => ({
      subscriberCount: countSubscribers(context, business.id),
    }),
  }),

  defineBusinessRoute({
    operationId: 'removeSubscription',
    summary: 'Unsubscribe a buyer who asked the seller directly',
    method: 'post',
    path: '/subscribers/:subscriberId/unsubscribe',
    permission: 'manage_marketing',
    params: z.object({ subscriberId: z.string().regex(/^\d{1,15}$/) }),
    handle: ({ context, business, params }) =>
      removeSubscription(context, business.id, Number(params.subscriberId)),
  }),
]
