import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

// FTS5 tables that the buyer_search migration creates and its triggers fill.
// They are declared outside schema/, where drizzle-kit would generate plain tables for them.

export const orderSearch = sqliteTable('order_search', {
  rowId: integer('rowid').notNull(),
  terms: text().notNull(),
})

export const customerSearch = sqliteTable('customer_search', {
  rowId: integer('rowid').notNull(),
  terms: text().notNull(),
})
