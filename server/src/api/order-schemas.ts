import { z } from 'zod'
import {
  ACTION_REASONS,
  ORDER_EVENT_TYPES,
  ORDER_SOURCES,
  ORDER_STATUSES,
  PAYMENT_METHODS,
} from '../db/schema/orders.js'
import { REFUND_STATUSES } from '../db/schema/payments.js'
import { ORDER_ACTIONS } from '../modules/inbox/allowed-actions.js'
import { EARNINGS_STATUSES } from '../modules/inbox/order-money.js'
import { TIMELINE_ACTORS } from '../modules/inbox/timeline-entries.js'
import { CLAIM_STATES } from '../modules/payments/payment-progress.js'
import { onlineMethodSchema } from './business-response.js'
import { createPageSchema } from './framework/schemas.js'

export const orderParamsSchema = z.object({ orderId: z.string().max(64) })
/** Long enough for M-Pesa's whole confirmation text. */
export const receiptClaimSchema = z.object({ receipt: z.string().max(500) })

export const paymentMethodSchema = z
  .enum(PAYMENT_METHODS)
  .meta({ id: 'PaymentMethod' })

const actionSchema = z.enum(ORDER_ACTIONS).meta({ id: 'OrderAction' })
export const actionReasonSchema = z
  .enum(ACTION_REASONS)
  .meta({ id: 'ActionReason' })
const nullableActionSchema = z.union([actionSchema, z.null()])

const orderSummarySchema = z
  .object({
    id: z.string(),
    number: z.int(),
    source: z.enum(ORDER_SOURCES),
    buyerName: z.string(),
    areaName: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    total: z.int(),
    method: paymentMethodSchema,
    status: z.enum(ORDER_STATUSES),
    netAmount: z
      .int()
      .nullable()
      .describe('After every fee, while the status is paid'),
    isPaidOnline: z.boolean(),
    isReturned: z.boolean(),
    riderName: z.string().nullable(),
    createdAt: z.int(),
    reason: z
      .union([actionReasonSchema, z.null()])
      .describe('The most urgent reason for being in Needs action'),
    reasonAmount: z
      .int()
      .nullable()
      .describe('The amount received, collected or not refunded'),
    actions: z.array(actionSchema),
    nextAction: nullableActionSchema.describe(
      'The primary step on the order screen',
    ),
    rowAction: nullableActionSchema.describe('The step offered in a list'),
  })
  .meta({ id: 'OrderSummary' })

export const orderPageSchema = createPageSchema(orderSummarySchema).meta({
  id: 'OrderPage',
})

/** What an order's item and a quote's line share. */
export const orderLineSchema = z.object({
  variantId: z.string(),
  name: z.string(),
  size: z.string().nullable(),
  color: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  unitPrice: z.int(),
  quantity: z.int(),
  amount: z.int(),
})

/** What an order and a quote share. */
export const orderTotalsSchema = z.object({
  subtotal: z.int(),
  discountCode: z.string().nullable(),
  discountAmount: z.int(),
  areaName: z.string().nullable(),
  deliveryFee: z.int(),
  total: z.int(),
})

const noticeSchema = z
  .object({
    reason: actionReasonSchema,
    amount: z.int().nullable(),
    action: nullableActionSchema,
    isDismissible: z.boolean(),
  })
  .meta({ id: 'OrderNotice' })

export const earningsSchema = z
  .object({
    status: z.enum(EARNINGS_STATUSES),
    method: paymentMethodSchema,
    receipt: z.string().nullable(),
    processorFeeBasisPoints: z.int(),
    processorFee: z.int(),
    platformFeeBasisPoints: z.int(),
    platformFee: z.int(),
    net: z.int(),
    debitedAmount: z
      .int()
      .describe('The part of net that a refund or lost disputes took back'),
  })
  .meta({ id: 'OrderEarnings' })

export const refundSchema = z
  .object({
    id: z.string(),
    amount: z.int(),
    method: onlineMethodSchema,
    status: z.enum(REFUND_STATUSES),
    createdAt: z.int(),
  })
  .meta({ id: 'OrderRefund' })

const timelineEntrySchema = z
  .object({
    id: z.int(),
    type: z.enum(ORDER_EVENT_TYPES),
    actor: z.enum(TIMELINE_ACTORS),
    staffName: z.string().nullable(),
    createdAt: z.int(),
    amount: z.int().optional(),
    method: paymentMethodSchema.optional(),
    receipt: z.string().optional(),
    reason: z.string().optional(),
    riderName: z.string().optional(),
    phone: z.string().optional(),
    text: z.string().optional(),
  })
  .meta({ id: 'OrderTimelineEntry' })

export const orderDetailSchema = z
  .object({
    ...orderSummarySchema.shape,
    ...orderTotalsSchema.shape,
    notices: z
      .array(noticeSchema)
      .describe('Every reason for being in Needs action'),
    buyerPhone: z.string(),
    buyerEmail: z.string().nullable(),
    buyerOrderOrdinal: z.int().describe("1 for the buyer's first order"),
    isBuyerBlocked: z.boolean(),
    address: z.string(),
    note: z.string(),
    trackingLinkLabel: z.string().nullable(),
    items: z.array(
      orderLineSchema.extend({
        shortProductId: z
          .string()
          .nullable()
          .describe(
            'Set when the order still needs stock that this product lacks',
          ),
      }),
    ),
    amountDue: z.int(),
    isPaymentInProgress: z.boolean(),
    mpesaCodeState: z.enum(CLAIM_STATES),
    earnings: z.union([earningsSchema, z.null()]),
    refunds: z.array(refundSchema),
    reversal: z
      .object({
        refund: z
          .object({
            amount: z.int(),
            method: onlineMethodSchema,
            hasOpenDispute: z
              .boolean()
              .describe("The refund would wait for a card dispute's result"),
            needsApproval: z
              .boolean()
              .describe(
                'The balance does not cover it, so it waits for the operator',
              ),
          })
          .nullable(),
        restockCount: z.int(),
        hasUnconfirmedPayment: z.boolean(),
      })
      .describe('What cancelling, or marking the items returned, would do'),
    failedTexts: z
      .array(z.object({ id: z.int(), phone: z.string(), text: z.string() }))
      .describe('What resend_texts would send'),
    statusUrl: z
      .string()
      .describe("The buyer's status page, which is also the pay link"),
    whatsappUrl: z.string(),
    payLinkText: z.string(),
    timeline: z.array(timelineEntrySchema).describe('Newest first'),
  })
  .meta({ id: 'OrderDetail' })
