import { eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { orderCounts } from '../../db/schema/order-summaries.js'
import type { Membership } from '../members/members.js'
import { countActionItems } from './action-item-rows.js'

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

/** `needsAction` includes the rows that belong to no order. */
export function getOrderCounts(
  context: Context,
  membership: Membership,
): OrderCounts {
  const counts =
    getCountsQuery(context).get({ businessId: membership.business.id }) ??
    NO_ORDERS
  const itemCount = countActionItems(context, membership)
  return { ...counts, needsAction: counts.needsAction + itemCount }
}
