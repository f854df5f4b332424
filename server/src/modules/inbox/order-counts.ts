import { count, eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { actionItems } from '../../db/schema/messaging.js'
import { orderCounts } from '../../db/schema/order-summaries.js'

export type OrderCounts = Omit<typeof orderCounts.$inferSelect, 'businessId'>

const NO_ORDERS: OrderCounts = {
  needsAction: 0,
  paid: 0,
  out: 0,
  done: 0,
  total: 0,
}

const getCountsQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(orderCounts)
    .where(eq(orderCounts.businessId, sql.placeholder('businessId')))
    .prepare(),
)

const getActionItemCountQuery = definePreparedQuery((db) =>
  db
    .select({ itemCount: count() })
    .from(actionItems)
    .where(eq(actionItems.businessId, sql.placeholder('businessId')))
    .prepare(),
)

/** `needsAction` includes the rows that belong to no order. */
export function getOrderCounts(
  context: Context,
  businessId: string,
): OrderCounts {
  const counts = getCountsQuery(context).get({ businessId }) ?? NO_ORDERS
  const itemCount =
    getActionItemCountQuery(context).get({ businessId })?.itemCount ?? 0
  return { ...counts, needsAction: counts.needsAction + itemCount }
}
