import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

// FTS5 tables that migrations create and their triggers fill.
// They are declared outside schema/, where drizzle-kit would generate plain tables for them.

export const orderSearch = sqliteTable('order_search', {
  rowId: integer('rowid').notNull(),
  terms: text().notNull(),
})

export const customerSearch = sqliteTable('customer_search', {
  rowId: integer('rowid').notNull(),
  terms: text().notNull(),
})

export const subscriberSearch = sqliteTable('subscriber_search', {
  rowId: integer('rowid').notNull(),
})
