import { z } from 'zod'
import { getOrderCounts } from '../modules/inbox/order-counts.js'
import { defineBusinessRoute } from './framework/route.js'

export const orderRoutes = [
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
    handle: ({ context, business }) => getOrderCounts(context, business.id),
  }),
]
