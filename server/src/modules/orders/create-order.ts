import { randomUUID } from 'node:crypto'
import type { Context } from '../../context.js'
import { getColumnPlaceholders } from '../../db/placeholders.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import {
  orderItems,
  orders,
  type Order,
  type OrderItem,
} from '../../db/schema/orders.js'
import type { Actor } from '../../lib/actor.js'
import { buildNameTerms } from '../../lib/buyer-search.js'
import { createToken } from '../../lib/tokens.js'
import { takeNextNumber } from '../businesses/sequences.js'
import { commitSale } from './confirm-order.js'
import { notifyAboutOrder } from './order-notifications.js'
import { deriveInboxFields } from './order-state.js'
import { publishOrderEvent } from './order-store.js'
import { updateOrderSummaries } from './order-summaries.js'
import { recordOrderEvent } from './order-timeline.js'

export type NewOrder = Pick<
  Order,
  | 'businessId'
  | 'idempotencyKey'
  | 'source'
  | 'language'
  | 'buyerName'
  | 'buyerPhone'
  | 'buyerEmail'
  | 'areaId'
  | 'areaName'
  | 'address'
  | 'note'
  | 'currency'
  | 'subtotal'
  | 'discountId'
  | 'discountCode'
  | 'discountAmount'
  | 'deliveryFee'
  | 'total'
  | 'method'
  | 'trackingLinkId'
>

export type NewOrderItem = Omit<OrderItem, 'orderId' | 'position'>

const INITIAL_FIELDS = {
  problems: [],
  riderName: null,
  riderPhone: null,
  proofImageId: null,
  cashCollected: null,
  cashReceivedAt: null,
  deliveryFailureReason: null,
  remindersSent: 0,
  paidAt: null,
  disputedAmount: 0,
  deliveredAt: null,
  itemsReturnedAt: null,
} satisfies Partial<Order>

const getInsertOrder = definePreparedQuery((db) =>
  db.insert(orders).values(getColumnPlaceholders(orders)).prepare(),
)
const getInsertItem = definePreparedQuery((db) =>
  db.insert(orderItems).values(getColumnPlaceholders(orderItems)).prepare(),
)

/** The caller has checked availability in the same transaction. A cash order is confirmed at once. */
export function createOrder(
  context: Context,
  newOrder: NewOrder,
  items: NewOrderItem[],
  actor: Actor,
): Order {
  const order = insertOrder(context, newOrder, items)
  updateOrderSummaries(context, null, order)
  recordOrderEvent(context, order.id, 'created', actor)
  publishOrderEvent(context, 'order:new', order)
  if (order.status === 'cod_confirmed') {
    if (!commitSale(context, order, items))
      throw new Error(`Order ${order.id} was created without enough stock`)
    if (order.source !== 'manual')
      notifyAboutOrder(context, order, 'cash_order')
  }
  return order
}

function insertOrder(
  context: Context,
  newOrder: NewOrder,
  items: NewOrderItem[],
): Order {
  const now = context.clock.now()
  const isCash = newOrder.method === 'cod'
  const fields = {
    ...newOrder,
    ...INITIAL_FIELDS,
    id: randomUUID(),
    number: takeNextNumber(context, newOrder.businessId, 'order'),
    token: createToken(),
    nameTerms: buildNameTerms(newOrder.buyerName),
    coverImageId: items.find((item) => item.imageId)?.imageId ?? null,
    status: isCash ? ('cod_confirmed' as const) : ('pending_payment' as const),
    createdAt: now,
    confirmedAt: isCash ? now : null,
  }
  const row = { ...fields, ...deriveInboxFields(fields, now) }
  const { lastInsertRowid } = getInsertOrder(context).run({
    ...row,
    rowId: null,
  })
  items.forEach((item, position) =>
    getInsertItem(context).run({ ...item, orderId: row.id, position }),
  )
  return { ...row, rowId: Number(lastInsertRowid) }
}
