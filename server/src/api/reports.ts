import { z } from 'zod'
import { dateSchema } from '../lib/validation.js'
import { getTotalHeldCash } from '../modules/delivery/rider-cash.js'
import { hasPermission } from '../modules/members/permissions.js'
import { countUnreadNotifications } from '../modules/notifications/notification-list.js'
import { getOrder } from '../modules/orders/order-store.js'
import { getPayoutSummary } from '../modules/payouts/payout-summary.js'
import { renderOrderReceipt } from '../modules/pdf-documents/order-receipt.js'
import { exportOrders } from '../modules/reports/order-export.js'
import { getSalesSummary } from '../modules/reports/sales-summary.js'
import {
  listSetupSteps,
  SETUP_STEP_IDS,
} from '../modules/reports/setup-steps.js'
import { exportStatement } from '../modules/reports/statement-export.js'
import { defineBusinessRoute } from './framework/route.js'
import { orderParamsSchema } from './order-schemas.js'

const CSV_RESPONSE = { contentType: 'text/csv' }

const exportDateSchema = dateSchema.regex(/^2/, 'invalid_date')
const dateRangeSchema = z.object({
  from: exportDateSchema,
  to: exportDateSchema,
})

const daySalesSchema = z
  .object({ date: z.string(), netAmount: z.int(), orderCount: z.int() })
  .meta({ id: 'DaySales' })

const salesSummarySchema = z
  .object({
    today: z.object({
      ...daySalesSchema.shape,
      orderCountChange: z.int().describe('Against yesterday'),
    }),
    month: z.object({
      netAmount: z.int(),
      changePercent: z
        .int()
        .nullable()
        .describe(
          'Against the same days of last month; null when either period has no sales',
        ),
    }),
    days: z.array(daySalesSchema).describe('The last 30 days, oldest first'),
    riderCashAmount: z.int(),
  })
  .meta({ id: 'SalesSummary' })

const homeSchema = z
  .object({
    unreadNotificationCount: z.int().describe('At most 100'),
    sales: z
      .union([salesSummarySchema, z.null()])
      .describe('Null for a role that sees no totals'),
    payout: z
      .union([
        z.object({ date: z.string().nullable(), amount: z.int() }),
        z.null(),
      ])
      .describe(
        'For the owner: the next payout, or the balance without a date while none is due',
      ),
    setupSteps: z
      .array(
        z
          .object({ id: z.enum(SETUP_STEP_IDS), isDone: z.boolean() })
          .meta({ id: 'SetupStep' }),
      )
      .describe('Empty from the first sale on'),
  })
  .meta({ id: 'Home' })

export const reportRoutes = [
  defineBusinessRoute({
    operationId: 'getHome',
    summary:
      'Get the sales figures, next payout and setup steps that the role may see',
    method: 'get',
    path: '/home',
    permission: 'view_business',
    response: homeSchema,
    handle: ({ context, business, role, user }) => {
      const payouts = hasPermission(role, 'manage_payouts')
        ? getPayoutSummary(context, business)
        : null
      return {
        unreadNotificationCount: countUnreadNotifications(context, {
          businessId: business.id,
          userId: user.id,
        }),
        sales: hasPermission(role, 'view_sales')
          ? {
              ...getSalesSummary(context, business),
              riderCashAmount: getTotalHeldCash(context, business.id),
            }
          : null,
        payout:
          payouts &&
          (payouts.nextPayout?.amount
            ? payouts.nextPayout
            : { date: null, amount: payouts.balance }),
        setupSteps: listSetupSteps(context, business, role),
      }
    },
  }),

  defineBusinessRoute({
    operationId: 'getOrderReceipt',
    summary: "Get an order's receipt, in the buyer's language",
    method: 'get',
    path: '/orders/:orderId/receipt',
    permission: 'manage_orders',
    params: orderParamsSchema,
    response: { contentType: 'application/pdf' },
    handle: ({ context, business, params }) => {
      const order = getOrder(context, business.id, params.orderId)
      return renderOrderReceipt(context, order, order.language)
    },
  }),

  defineBusinessRoute({
    operationId: 'exportOrders',
    summary: 'Export the orders placed between two dates, inclusive',
    method: 'get',
    path: '/exports/orders',
    permission: 'view_sales',
    query: dateRangeSchema,
    response: CSV_RESPONSE,
    handle: ({ context, business, user, query }) => ({
      content: exportOrders(context, business, query, user.language),
      fileName: `orders-${query.from}-${query.to}.csv`,
    }),
  }),

  defineBusinessRoute({
    operationId: 'exportStatement',
    summary: 'Export the statement between two dates, inclusive',
    method: 'get',
    path: '/exports/statement',
    permission: 'manage_payouts',
    query: dateRangeSchema,
    response: CSV_RESPONSE,
    handle: ({ context, business, user, query }) => ({
      content: exportStatement(context, business, query, user.language),
      fileName: `statement-${query.from}-${query.to}.csv`,
    }),
  }),
]
