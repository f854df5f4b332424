import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core'
import { variants } from './catalog.js'
import { orders } from './orders.js'
import { discounts } from './promotions.js'

export const stockReservations = sqliteTable(
  'stock_reservations',
  {
    orderId: text()
      .notNull()
      .references(() => orders.id),
    variantId: text()
      .notNull()
      .references(() => variants.id),
    quantity: integer().notNull(),
    expiresAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.variantId] }),
    index('stock_reservations_variant').on(table.variantId, table.expiresAt),
  ],
)

/** The units that an order took from stock. Restoring them deletes the rows. */
export const stockDeductions = sqliteTable(
  'stock_deductions',
  {
    orderId: text()
      .notNull()
      .references(() => orders.id),
    variantId: text()
      .notNull()
      .references(() => variants.id),
    quantity: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.variantId] })],
)

export const discountReservations = sqliteTable(
  'discount_reservations',
  {
    orderId: text()
      .primaryKey()
      .references(() => orders.id),
    discountId: text()
      .notNull()
      .references(() => discounts.id),
    expiresAt: integer().notNull(),
  },
  (table) => [
    index('discount_reservations_discount').on(
      table.discountId,
      table.expiresAt,
    ),
  ],
)
