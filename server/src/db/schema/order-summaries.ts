import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core'
import { businesses } from './businesses.js'

// These tables change in the transaction that changes an order, so that no
// screen has to aggregate a business's orders.

export const orderCounts = sqliteTable('order_counts', {
  businessId: text()
    .primaryKey()
    .references(() => businesses.id),
  needsAction: integer().notNull(),
  paid: integer().notNull(),
  out: integer().notNull(),
  done: integer().notNull(),
  total: integer().notNull(),
})

export const dailySales = sqliteTable(
  'daily_sales',
  {
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    /** In the business's time zone. */
    date: text().notNull(),
    netAmount: integer().notNull(),
    /** Orders confirmed on that date, and not cancelled or returned since. */
    orderCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.date] })],
)

export const customers = sqliteTable(
  'customers',
  {
    /** A stable rowid for the search index. */
    rowId: integer().primaryKey(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    phone: text().notNull(),
    /** From the latest order, as is `nameTerms`. */
    name: text().notNull(),
    nameTerms: text().notNull(),
    lastOrderNumber: integer().notNull(),
    /** Without cancelled orders. */
    orderCount: integer().notNull(),
    amountSpent: integer().notNull(),
    failedDeliveryCount: integer().notNull(),
    blockedAt: integer(),
  },
  (table) => [
    uniqueIndex('customers_phone').on(table.businessId, table.phone),
    index('customers_recent').on(table.businessId, table.lastOrderNumber),
  ],
)

export type Customer = typeof customers.$inferSelect
