import { z } from 'zod'
import { BILL_STATUSES } from '../db/schema/bills.js'
import { publishEvent } from '../db/transaction.js'
import { LANGUAGES } from '../lib/languages.js'
import { cursorSchema } from '../lib/pagination.js'
import { dateSchema } from '../lib/validation.js'
import {
  billLinesSchema,
  resendBill,
  sendBill,
  voidBill,
} from '../modules/bills/bill-actions.js'
import {
  getBill,
  listBills,
  OPEN_BILL_STATUSES,
  summarizeBills,
} from '../modules/bills/bills.js'
import { buyerTextSchema } from '../modules/checkout/place-order.js'
import { hasPermission } from '../modules/members/permissions.js'
import { findClaimablePayment } from '../modules/payments/payment-progress.js'
import {
  BILL_DOCUMENT_TYPES,
  renderBillDocument,
} from '../modules/pdf-documents/bill-documents.js'
import { claimReceipt } from '../modules/settlement/receipt-claims.js'
import { retryFailedRefunds } from '../modules/settlement/settle-refund.js'
import {
  billDetailSchema,
  billStatusSchema,
  billSummarySchema,
  toBillDetail,
  toBillSummary,
} from './bill-responses.js'
import { defineBusinessRoute } from './framework/route.js'
import { createPageSchema, typedPhoneSchema } from './framework/schemas.js'
import { receiptClaimSchema } from './order-schemas.js'

const paramsSchema = z.object({ billId: z.string().max(64) })

const ACTION_ROUTE = {
  method: 'post',
  permission: 'manage_bills',
  params: paramsSchema,
} as const

export const billRoutes = [
  defineBusinessRoute({
    operationId: 'listBills',
    summary: 'List the bills, newest first',
    method: 'get',
    path: '/bills',
    permission: 'manage_bills',
    query: z.object({
      status: billStatusSchema.optional(),
      cursor: cursorSchema,
    }),
    response: createPageSchema(billSummarySchema),
    handle: ({ context, business, query }) => {
      const { items, nextCursor } = listBills(context, business.id, query)
      return {
        items: items.map((bill) => toBillSummary(context, bill)),
        nextCursor,
      }
    },
  }),

  defineBusinessRoute({
    operationId: 'getBillTotals',
    summary: 'Count the bills in each status, and sum the unpaid ones',
    method: 'get',
    path: '/bill-totals',
    permission: 'manage_bills',
    response: z
      .object({
        counts: z.array(z.object({ status: billStatusSchema, count: z.int() })),
        amounts: z
          .object({ unpaid: z.int(), overdue: z.int() })
          .nullable()
          .describe('Null for a role that sees no business totals'),
      })
      .meta({ id: 'BillTotals' }),
    handle: ({ context, business, role }) => ({
      counts: BILL_STATUSES.map((status) => ({
        status,
        count: summarizeBills(context, business.id, [status]).count,
      })),
      amounts: hasPermission(role, 'view_sales')
        ? {
            unpaid: summarizeBills(context, business.id, OPEN_BILL_STATUSES)
              .amount,
            overdue: summarizeBills(context, business.id, ['overdue']).amount,
          }
        : null,
    }),
  }),

  defineBusinessRoute({
    operationId: 'sendBill',
    summary: 'Number a new bill and text it to the customer',
    method: 'post',
    path: '/bills',
    permission: 'manage_bills',
    body: z
      .object({
        customerName: buyerTextSchema.shape.buyerName,
        customerPhone: typedPhoneSchema,
        lines: billLinesSchema,
        dueDate: dateSchema,
        language: z
          .enum(LANGUAGES)
          .optional()
          .describe("Of the customer's texts; by default the sender's"),
      })
      .meta({ id: 'BillInput' }),
    response: billDetailSchema,
    handle: ({ context, business, user, body }) =>
      toBillDetail(
        context,
        business,
        sendBill(context, business, {
          ...body,
          language: body.language ?? user.language,
        }),
      ),
  }),

  defineBusinessRoute({
    operationId: 'getBill',
    summary: 'Get a bill, with its texts and payment',
    method: 'get',
    path: '/bills/:billId',
    permission: 'manage_bills',
    params: paramsSchema,
    response: billDetailSchema,
    handle: ({ context, business, params }) =>
      toBillDetail(
        context,
        business,
        getBill(context, business.id, params.billId),
      ),
  }),

  defineBusinessRoute({
    operationId: 'getBillDocument',
    summary: "Get a bill's invoice or receipt, in the customer's language",
    method: 'get',
    path: '/bills/:billId/document',
    permission: 'manage_bills',
    params: paramsSchema,
    query: z.object({ type: z.enum(BILL_DOCUMENT_TYPES).default('invoice') }),
    response: { contentType: 'application/pdf' },
    handle: ({ context, business, params, query }) => {
      const bill = getBill(context, business.id, params.billId)
      return renderBillDocument(context, bill, query.type, bill.language)
    },
  }),

  defineBusinessRoute({
    ...ACTION_ROUTE,
    operationId: 'resendBill',
    summary: 'Text an unpaid bill again',
    path: '/bills/:billId/resend',
    handle: ({ context, business, params }) =>
      resendBill(
        context,
        business,
        getBill(context, business.id, params.billId),
      ),
  }),

  defineBusinessRoute({
    ...ACTION_ROUTE,
    operationId: 'voidBill',
    summary: 'Void an unpaid bill and tell the customer',
    path: '/bills/:billId/void',
    handle: ({ context, business, params }) =>
      voidBill(context, getBill(context, business.id, params.billId)),
  }),

  defineBusinessRoute({
    ...ACTION_ROUTE,
    operationId: 'claimBillReceipt',
    summary:
      "Ask M-Pesa about a typed code. Only M-Pesa's answer can confirm the payment.",
    path: '/bills/:billId/mpesa-code',
    body: receiptClaimSchema,
    // A refused code still counts toward the rate limit, so this runs outside the transaction.
    prepare: ({ context, business, params, body }) => {
      const bill = getBill(context, business.id, params.billId)
      claimReceipt(
        context,
        findClaimablePayment(context, bill.id),
        body.receipt,
      )
    },
    handle: ({ context, business }) =>
      publishEvent(context, 'business:updated', { businessId: business.id }),
  }),

  defineBusinessRoute({
    ...ACTION_ROUTE,
    operationId: 'retryBillRefund',
    summary: "Send a bill's failed refunds again",
    path: '/bills/:billId/retry-refund',
    handle: ({ context, business, params }) =>
      retryFailedRefunds(
        context,
        getBill(context, business.id, params.billId).id,
      ),
  }),
]
