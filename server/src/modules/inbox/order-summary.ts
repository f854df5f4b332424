import { and, eq, lt, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import type { ActionReason } from '../../db/schema/orders.js'
import { payments } from '../../db/schema/payments.js'
import type { Page } from '../../lib/pagination.js'
import { getThumbnailUrl } from '../media/image-urls.js'
import { listOrderEvents } from '../orders/order-timeline.js'
import { listPayments } from '../payments/payments.js'
import { getUndisputedNet } from '../refunds/disputes.js'
import { listFailedRefunds } from '../refunds/refunds.js'
import { getAllowedActions, type AllowedActions } from './allowed-actions.js'
import type { OrderRow } from './order-rows.js'

export interface OrderSummary
  extends
    AllowedActions,
    Pick<
      OrderRow,
      | 'id'
      | 'number'
      | 'source'
      | 'buyerName'
      | 'areaName'
      | 'total'
      | 'method'
      | 'status'
      | 'riderName'
      | 'createdAt'
    > {
  thumbnailUrl: string | null
  netAmount: number | null
  isPaidOnline: boolean
  isReturned: boolean
  reason: ActionReason | null
  reasonAmount: number | null
}

const getNetQuery = definePreparedQuery((db) =>
  db
    .select({
      net: payments.net,
      amount: payments.amount,
      disputedAmount: payments.disputedAmount,
    })
    .from(payments)
    .where(
      and(
        eq(payments.payableId, sql.placeholder('orderId')),
        sql`status = 'confirmed'`,
        lt(payments.disputedAmount, payments.amount),
      ),
    )
    .prepare(),
)

function findNetAmount(context: Context, orderId: string): number | null {
  const payment = getNetQuery(context).get({ orderId })
  return payment ? getUndisputedNet(payment) : null
}

export function summarizeOrderPage(
  context: Context,
  { items, nextCursor }: Page<OrderRow>,
): Page<OrderSummary> {
  return { items: items.map((row) => summarizeOrder(context, row)), nextCursor }
}

export function summarizeOrder(
  context: Context,
  order: OrderRow,
): OrderSummary {
  const { actions, nextAction, rowAction } = getAllowedActions(order)
  return {
    id: order.id,
    number: order.number,
    source: order.source,
    buyerName: order.buyerName,
    areaName: order.areaName,
    total: order.total,
    method: order.method,
    status: order.status,
    riderName: order.riderName,
    createdAt: order.createdAt,
    thumbnailUrl: getThumbnailUrl(context.config, order.coverImageId),
    netAmount:
      order.status === 'paid' ? findNetAmount(context, order.id) : null,
    isPaidOnline: order.paidAt !== null,
    isReturned: order.itemsReturnedAt !== null,
    reason: order.actionReason,
    reasonAmount: getReasonAmount(context, order, order.actionReason),
    actions,
    nextAction,
    rowAction,
  }
}

/** The amount that the reason's sentence names. */
export function getReasonAmount(
  context: Context,
  order: OrderRow,
  reason: ActionReason | null,
): number | null {
  switch (reason) {
    case 'short_cash':
      return order.cashCollected
    case 'extra_cash':
      return (
        listOrderEvents(context, order.id).findLast(
          ({ type }) => type === 'extra_cash',
        )?.details.amount ?? null
      )
    case 'wrong_amount':
      return (
        listPayments(context, order.id).findLast(
          ({ status }) => status === 'unapplied',
        )?.receivedAmount ?? null
      )
    case 'refund_failed':
      return listFailedRefunds(context, order.id).reduce(
        (sum, { amount }) => sum + amount,
        0,
      )
    default:
      return null
  }
}
