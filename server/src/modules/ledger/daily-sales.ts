import { and, between, eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import type { Business } from '../../db/schema/businesses.js'
import { dailySales } from '../../db/schema/order-summaries.js'
import { getLocalDate, getMonthStart } from '../../lib/dates.js'

const getUpsertQuery = definePreparedQuery((db) =>
  db
    .insert(dailySales)
    .values({
      businessId: sql.placeholder('businessId'),
      date: sql.placeholder('date'),
      netAmount: sql.placeholder('netAmount'),
      orderCount: sql.placeholder('orderCount'),
    })
    .onConflictDoUpdate({
      target: [dailySales.businessId, dailySales.date],
      set: {
        netAmount: sql`net_amount + excluded.net_amount`,
        orderCount: sql`order_count + excluded.order_count`,
      },
    })
    .prepare(),
)

/** Adds to the figures of the local date that contains `timestamp`. */
export function addToDailySales(
  context: Context,
  business: Business,
  timestamp: number,
  {
    netAmount = 0,
    orderCount = 0,
  }: { netAmount?: number; orderCount?: number },
): void {
  const date = getLocalDate(timestamp, business.timeZone)
  getUpsertQuery(context).run({
    businessId: business.id,
    date,
    netAmount,
    orderCount,
  })
}

export type DailySales = typeof dailySales.$inferSelect

/** Both dates are inclusive. A date without activity has no row. */
export function listDailySales(
  context: Context,
  businessId: string,
  fromDate: string,
  toDate: string,
): DailySales[] {
  return context.db
    .select()
    .from(dailySales)
    .where(
      and(
        eq(dailySales.businessId, businessId),
        between(dailySales.date, fromDate, toDate),
      ),
    )
    .orderBy(dailySales.date)
    .all()
}

export function sumNetSales(days: DailySales[]): number {
  return days.reduce((sum, day) => sum + day.netAmount, 0)
}

export function getMonthNetSales(context: Context, business: Business): number {
  const today = getLocalDate(context.clock.now(), business.timeZone)
  return sumNetSales(
    listDailySales(context, business.id, getMonthStart(today), today),
  )
}
