import { z } from 'zod'
import { searchSchema } from '../lib/buyer-search.js'
import { cursorSchema } from '../lib/pagination.js'
import {
  getCustomer,
  listCustomers,
  searchCustomers,
  setCustomerBlocked,
} from '../modules/customers/customers.js'
import { listBuyerOrders } from '../modules/inbox/order-rows.js'
import { summarizeOrderPage } from '../modules/inbox/order-summary.js'
import { defineBusinessRoute } from './framework/route.js'
import { createPageSchema, typedPhoneSchema } from './framework/schemas.js'
import { orderPageSchema } from './order-schemas.js'

const customerParamsSchema = z.object({ phone: typedPhoneSchema })

const customerSchema = z
  .object({
    phone: z.string(),
    name: z.string(),
    orderCount: z.int().describe('Without cancelled orders'),
    amountSpent: z.int(),
    failedDeliveryCount: z.int(),
    isBlocked: z.boolean(),
    lastOrderAt: z.int(),
    areaId: z.string().nullable(),
    areaName: z.string().nullable(),
    address: z.string(),
  })
  .meta({ id: 'Customer' })

export const customerRoutes = [
  defineBusinessRoute({
    operationId: 'listCustomers',
    summary: 'List or search the people who have ordered',
    method: 'get',
    path: '/customers',
    permission: 'manage_customers',
    query: z.object({ search: searchSchema, cursor: cursorSchema }),
    response: createPageSchema(customerSchema),
    handle: ({ context, business, query: { search, cursor } }) =>
      search
        ? searchCustomers(context, business, search, cursor)
        : listCustomers(context, business.id, cursor),
  }),

  defineBusinessRoute({
    operationId: 'getCustomer',
    summary: 'Get a customer by phone number',
    method: 'get',
    path: '/customers/:phone',
    permission: 'manage_customers',
    params: customerParamsSchema,
    response: customerSchema,
    handle: ({ context, business, params }) =>
      getCustomer(context, business, params.phone),
  }),

  defineBusinessRoute({
    operationId: 'listCustomerOrders',
    summary: "List a customer's orders, newest first",
    method: 'get',
    path: '/customers/:phone/orders',
    permission: 'manage_customers',
    params: customerParamsSchema,
    query: z.object({ cursor: cursorSchema }),
    response: orderPageSchema,
    handle: ({ context, business, params, query }) => {
      const { phone } = getCustomer(context, business, params.phone)
      return summarizeOrderPage(
        context,
        listBuyerOrders(context, business.id, phone, query.cursor),
      )
    },
  }),

  defineBusinessRoute({
    operationId: 'updateCustomer',
    summary: 'Block or unblock a customer on the site',
    method: 'patch',
    path: '/customers/:phone',
    permission: 'manage_customers',
    params: customerParamsSchema,
    body: z.object({ isBlocked: z.boolean() }),
    response: customerSchema,
    handle: ({ context, business, params, body }) =>
      setCustomerBlocked(context, business, params.phone, body.isBlocked),
  }),
]
