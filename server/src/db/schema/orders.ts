import { sql } from 'drizzle-orm'
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core'
import { LANGUAGES } from '../../lib/languages.js'
import { businesses } from './businesses.js'
import { variants } from './catalog.js'
import { discounts, trackingLinks } from './promotions.js'

export const ORDER_STATUSES = [
  'pending_payment',
  'paid',
  'cod_confirmed',
  'out_for_delivery',
  'delivered',
  'failed',
  'cancelled',
] as const
export const ORDER_SOURCES = ['site', 'manual', 'whatsapp'] as const
export const PAYMENT_METHODS = ['mpesa', 'card', 'cod'] as const

/** Recorded on an order until an action clears them; the most urgent comes first. */
export const ORDER_PROBLEMS = [
  'refund_failed',
  'missing_confirmation',
  'stock_conflict',
  'wrong_amount',
  'short_cash',
  'extra_cash',
  'message_failed',
] as const
export const ACTION_REASONS = [
  ...ORDER_PROBLEMS,
  'delivery_failed',
  'ready_to_dispatch',
  'unpaid',
] as const

/** `open` has no inbox tab of its own: unpaid, cash-confirmed and unresolved failed orders. */
export const ORDER_STAGES = ['open', 'paid', 'out', 'done'] as const

export type OrderStatus = (typeof ORDER_STATUSES)[number]
export type OrderSource = (typeof ORDER_SOURCES)[number]
export type PaymentMethod = (typeof PAYMENT_METHODS)[number]
export type OrderProblem = (typeof ORDER_PROBLEMS)[number]
export type ActionReason = (typeof ACTION_REASONS)[number]
export type OrderStage = (typeof ORDER_STAGES)[number]

export const orders = sqliteTable(
  'orders',
  {
    /** A stable rowid for the search index. */
    rowId: integer().primaryKey(),
    id: text().notNull().unique(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    number: integer().notNull(),
    /** The secret in the status page's URL. */
    token: text().notNull().unique(),
    idempotencyKey: text(),
    source: text({ enum: ORDER_SOURCES }).notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    buyerName: text().notNull(),
    /** `buildNameTerms(buyerName)`, which a trigger copies to the search index. */
    nameTerms: text().notNull(),
    buyerPhone: text().notNull(),
    buyerEmail: text(),
    areaId: text(),
    areaName: text(),
    address: text().notNull(),
    note: text().notNull(),
    coverImageId: text(),
    currency: text().notNull(),
    subtotal: integer().notNull(),
    discountId: text().references(() => discounts.id),
    discountCode: text(),
    discountAmount: integer().notNull(),
    deliveryFee: integer().notNull(),
    total: integer().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    problems: text({ mode: 'json' }).$type<OrderProblem[]>().notNull(),
    /** Derived by `updateOrder`, as is `stage`, and stored so that the inbox can use indexes. */
    actionReason: text({ enum: ACTION_REASONS }),
    stage: text({ enum: ORDER_STAGES }).notNull(),
    trackingLinkId: text().references(() => trackingLinks.id),
    riderName: text(),
    riderPhone: text(),
    proofImageId: text(),
    cashCollected: integer(),
    /** When the seller marked the rider's cash as received. */
    cashReceivedAt: integer(),
    deliveryFailureReason: text(),
    remindersSent: integer().notNull().default(0),
    createdAt: integer().notNull(),
    /** When the order became `paid` or `cod_confirmed`. */
    confirmedAt: integer(),
    /** When an online payment was applied, which can also happen at the door. */
    paidAt: integer(),
    /** How much of that payment the card issuer took back. */
    disputedAmount: integer().notNull().default(0),
    deliveredAt: integer(),
    itemsReturnedAt: integer(),
  },
  (table) => [
    uniqueIndex('orders_number').on(table.businessId, table.number),
    uniqueIndex('orders_idempotency_key').on(
      table.businessId,
      table.idempotencyKey,
    ),
    index('orders_created').on(table.businessId, table.createdAt),
    index('orders_stage').on(table.businessId, table.stage, table.number),
    index('orders_needing_action')
      .on(table.businessId, table.number)
      .where(sql`action_reason is not null`),
    index('orders_not_needing_action')
      .on(table.businessId, table.number)
      .where(sql`action_reason is null`),
    index('orders_cover_image').on(table.coverImageId),
    index('orders_proof_image').on(table.proofImageId),
    index('orders_buyer').on(table.businessId, table.buyerPhone, table.number),
    index('orders_awaiting_payment')
      .on(table.createdAt)
      .where(sql`status = 'pending_payment'`),
    index('orders_not_yet_overdue')
      .on(table.createdAt)
      .where(sql`status = 'pending_payment' and action_reason is null`),
    check(
      'orders_total',
      sql`total = subtotal - discount_amount + delivery_fee`,
    ),
    check('orders_discount', sql`discount_amount between 0 and subtotal`),
  ],
)

export type Order = typeof orders.$inferSelect

export const orderItems = sqliteTable(
  'order_items',
  {
    orderId: text()
      .notNull()
      .references(() => orders.id),
    position: integer().notNull(),
    variantId: text()
      .notNull()
      .references(() => variants.id),
    name: text().notNull(),
    size: text(),
    color: text(),
    imageId: text(),
    unitPrice: integer().notNull(),
    quantity: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.position] }),
    index('order_items_image').on(table.imageId),
    check('order_items_quantity', sql`quantity > 0`),
  ],
)

export type OrderItem = typeof orderItems.$inferSelect

export const ORDER_EVENT_TYPES = [
  'created',
  'payment_confirmed',
  'payment_failed',
  'payment_unconfirmed',
  'wrong_amount',
  'extra_payment',
  'dispute_lost',
  'stock_conflict',
  'cancelled',
  'refund_requested',
  'refund_succeeded',
  'refund_failed',
  'refund_superseded',
  'dispatched',
  'rider_changed',
  'delivered',
  'delivery_failed',
  'items_returned',
  'cash_received',
  'extra_cash',
  'problem_dismissed',
  'pay_link_sent',
  'receipt_claimed',
  'texts_resent',
  'text_sent',
  'text_failed',
] as const

const ACTOR_TYPES = ['member', 'buyer', 'rider', 'operator', 'system'] as const

export type OrderEventType = (typeof ORDER_EVENT_TYPES)[number]

export interface OrderEventDetails {
  amount?: number
  method?: PaymentMethod
  receipt?: string
  reason?: string
  riderName?: string
  phone?: string
  text?: string
}

export const orderEvents = sqliteTable(
  'order_events',
  {
    id: integer().primaryKey(),
    orderId: text()
      .notNull()
      .references(() => orders.id),
    type: text({ enum: ORDER_EVENT_TYPES }).notNull(),
    actorType: text({ enum: ACTOR_TYPES }).notNull(),
    actorUserId: text(),
    details: text({ mode: 'json' }).$type<OrderEventDetails>().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('order_events_order').on(table.orderId)],
)

export type OrderEvent = typeof orderEvents.$inferSelect
