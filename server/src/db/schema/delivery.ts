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
import { businesses } from './businesses.js'
import { orders } from './orders.js'

/** A closed link keeps its row, so that its page can still name the shop. */
export const riderLinks = sqliteTable(
  'rider_links',
  {
    token: text().primaryKey(),
    orderId: text()
      .notNull()
      .references(() => orders.id),
    status: text({
      enum: ['open', 'delivered', 'failed', 'revoked'],
    }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('rider_links_open')
      .on(table.orderId)
      .where(sql`status = 'open'`),
  ],
)

export type RiderLink = typeof riderLinks.$inferSelect

export const riders = sqliteTable(
  'riders',
  {
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    phone: text().notNull(),
    /** From the latest dispatch. */
    name: text().notNull(),
    lastDispatchedAt: integer().notNull(),
    /** The sum and the count of this rider's `rider_cash` rows. */
    cashAmount: integer().notNull().default(0),
    cashOrderCount: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.phone] }),
    index('riders_recent').on(table.businessId, table.lastDispatchedAt),
    index('riders_holding_cash')
      .on(table.businessId, table.cashAmount, table.phone)
      .where(sql`cash_amount > 0`),
  ],
)

export type Rider = typeof riders.$inferSelect

/** Cash that a rider collected. The row is deleted when the seller receives it. */
export const riderCash = sqliteTable(
  'rider_cash',
  {
    orderId: text()
      .primaryKey()
      .references(() => orders.id),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    riderPhone: text().notNull(),
    amount: integer().notNull(),
    collectedAt: integer().notNull(),
  },
  (table) => [
    index('rider_cash_rider').on(
      table.businessId,
      table.riderPhone,
      table.collectedAt,
    ),
    check('rider_cash_amount', sql`amount > 0`),
  ],
)
