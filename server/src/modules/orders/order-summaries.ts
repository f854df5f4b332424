import { eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { customers, orderCounts } from '../../db/schema/order-summaries.js'
import type { Order } from '../../db/schema/orders.js'
import { trackingLinks } from '../../db/schema/promotions.js'
import { getBusiness } from '../businesses/businesses.js'
import { addToDailySales } from '../ledger/daily-sales.js'
import { isSale } from './order-state.js'

const { placeholder } = sql

const getCountsUpsert = definePreparedQuery((db) =>
  db
    .insert(orderCounts)
    .values({
      businessId: placeholder('businessId'),
      needsAction: placeholder('needsAction'),
      paid: placeholder('paid'),
      out: placeholder('out'),
      done: placeholder('done'),
      total: placeholder('total'),
    })
    .onConflictDoUpdate({
      target: orderCounts.businessId,
      set: {
        needsAction: sql`needs_action + excluded.needs_action`,
        paid: sql`paid + excluded.paid`,
        out: sql`"out" + excluded."out"`,
        done: sql`done + excluded.done`,
        total: sql`total + excluded.total`,
      },
    })
    .prepare(),
)

const getCustomerUpsert = definePreparedQuery((db) =>
  db
    .insert(customers)
    .values({
      businessId: placeholder('businessId'),
      phone: placeholder('buyerPhone'),
      name: placeholder('buyerName'),
      nameTerms: placeholder('nameTerms'),
      lastOrderNumber: placeholder('number'),
      orderCount: placeholder('orderCount'),
      amountSpent: placeholder('amountSpent'),
      failedDeliveryCount: placeholder('failedDeliveryCount'),
    })
    .onConflictDoUpdate({
      target: [customers.businessId, customers.phone],
      set: {
        name: sql`iif(excluded.last_order_number > last_order_number, excluded.name, name)`,
        nameTerms: sql`iif(excluded.last_order_number > last_order_number, excluded.name_terms, name_terms)`,
        lastOrderNumber: sql`max(last_order_number, excluded.last_order_number)`,
        orderCount: sql`order_count + excluded.order_count`,
        amountSpent: sql`amount_spent + excluded.amount_spent`,
        failedDeliveryCount: sql`failed_delivery_count + excluded.failed_delivery_count`,
      },
    })
    .prepare(),
)

/** Applies the difference between `before` (null for a new order) and `after` to every summary table. */
export function updateOrderSummaries(
  context: Context,
  before: Order | null,
  after: Order,
): void {
  const getChange = (measure: (order: Order) => number | boolean): number =>
    Number(measure(after)) - (before ? Number(measure(before)) : 0)

  getCountsUpsert(context).run({
    businessId: after.businessId,
    needsAction: getChange((order) => order.actionReason !== null),
    paid: getChange((order) => order.stage === 'paid'),
    out: getChange((order) => order.stage === 'out'),
    done: getChange((order) => order.stage === 'done'),
    total: before ? 0 : 1,
  })
  getCustomerUpsert(context).run({
    ...after,
    orderCount: getChange((order) => order.status !== 'cancelled'),
    amountSpent: getChange(getAmountSpent),
    failedDeliveryCount: Math.max(
      getChange((order) => order.status === 'failed'),
      0,
    ),
  })

  const cashCollected = getChange((order) => order.cashCollected ?? 0)
  if (cashCollected !== 0) {
    addToDailySales(
      context,
      getBusiness(context, after.businessId),
      context.clock.now(),
      { netAmount: cashCollected },
    )
  }
  const saleCount = getChange(isSale)
  if (saleCount !== 0) {
    addToDailySales(
      context,
      getBusiness(context, after.businessId),
      after.confirmedAt ?? after.createdAt,
      { orderCount: saleCount },
    )
  }
  const saleAmount = getChange(getSaleAmount)
  if (after.trackingLinkId !== null && (saleCount !== 0 || saleAmount !== 0)) {
    context.db
      .update(trackingLinks)
      .set({
        orderCount: sql`${trackingLinks.orderCount} + ${saleCount}`,
        salesAmount: sql`${trackingLinks.salesAmount} + ${saleAmount}`,
      })
      .where(eq(trackingLinks.id, after.trackingLinkId))
      .run()
  }
}

function getSaleAmount(order: Order): number {
  return isSale(order) ? order.total - order.disputedAmount : 0
}

function getAmountSpent(order: Order): number {
  return order.paidAt === null
    ? (order.cashCollected ?? 0)
    : getSaleAmount(order)
}
