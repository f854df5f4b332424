import { z } from 'zod'
import { searchSchema } from '../lib/buyer-search.js'
import { cursorSchema } from '../lib/pagination.js'
import { getOrderCounts } from '../modules/inbox/order-counts.js'
import { getOrderDetail } from '../modules/inbox/order-detail.js'
import {
  INBOX_TABS,
  listTabOrders,
  searchOrders,
} from '../modules/inbox/order-rows.js'
import { summarizeOrderPage } from '../modules/inbox/order-summary.js'
import { getOrder } from '../modules/orders/order-store.js'
import { defineBusinessRoute } from './framework/route.js'
import {
  orderDetailSchema,
  orderPageSchema,
  orderParamsSchema,
} from './order-schemas.js'

export const orderRoutes = [
  defineBusinessRoute({
    operationId: 'listOrders',
    summary: 'List the orders of an inbox tab, or search all orders',
    method: 'get',
    path: '/orders',
    permission: 'manage_orders',
    query: z.object({
      tab: z.enum(INBOX_TABS).meta({ id: 'InboxTab' }).optional(),
      search: searchSchema.describe(
        'A buyer name, phone number or order number. It overrides tab.',
      ),
      cursor: cursorSchema,
    }),
    response: orderPageSchema,
    handle: ({ context, business, query: { tab = 'all', search, cursor } }) =>
      summarizeOrderPage(
        context,
        search
          ? searchOrders(context, business, search, cursor)
          : listTabOrders(context, business.id, tab, cursor),
      ),
  }),

  defineBusinessRoute({
    operationId: 'getOrderCounts',
    summary: 'Count the rows of each inbox tab',
    method: 'get',
    path: '/order-counts',
    permission: 'manage_orders',
    response: z
      .object({
        needsAction: z.int(),
        paid: z.int(),
        out: z.int(),
        done: z.int(),
        total: z.int(),
      })
      .meta({ id: 'OrderCounts' }),
    handle: ({ context, business, role }) =>
      getOrderCounts(context, { business, role }),
  }),

  defineBusinessRoute({
    operationId: 'getOrder',
    summary: 'Get an order with its fees, allowed actions and timeline',
    method: 'get',
    path: '/orders/:orderId',
    permission: 'manage_orders',
    params: orderParamsSchema,
    response: orderDetailSchema,
    handle: ({ context, business, user, params }) =>
      getOrderDetail(
        context,
        business,
        getOrder(context, business.id, params.orderId),
        user.id,
      ),
  }),
]
