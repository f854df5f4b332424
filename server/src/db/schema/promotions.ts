import { sql } from 'drizzle-orm'
import {
  check,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core'
import { businesses } from './businesses.js'
import { products } from './catalog.js'

export const DISCOUNT_KINDS = ['percent', 'fixed'] as const

export const discounts = sqliteTable(
  'discounts',
  {
    id: text().primaryKey(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    /** Uppercase. */
    code: text().notNull(),
    kind: text({ enum: DISCOUNT_KINDS }).notNull(),
    /** A whole percentage, or minor units. */
    value: integer().notNull(),
    /** The last valid date, in the business's time zone. */
    expiresOn: text(),
    maxUses: integer(),
    used: integer().notNull().default(0),
    archivedAt: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('discounts_code')
      .on(table.businessId, table.code)
      .where(sql`archived_at is null`),
    check('discounts_value', sql`value > 0`),
    check('discounts_used', sql`used >= 0`),
  ],
)

export type Discount = typeof discounts.$inferSelect

export const trackingLinks = sqliteTable(
  'tracking_links',
  {
    id: text().primaryKey(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    label: text().notNull(),
    token: text().notNull().unique(),
    targetProductId: text().references(() => products.id),
    /** Created for the status images of its product, not by the seller. */
    isAutomatic: integer({ mode: 'boolean' }).notNull().default(false),
    clicks: integer().notNull().default(0),
    /** Maintained by `updateOrderSummaries`, as is `salesAmount`. */
    orderCount: integer().notNull().default(0),
    salesAmount: integer().notNull().default(0),
    archivedAt: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('tracking_links_business').on(table.businessId, table.createdAt),
    uniqueIndex('tracking_links_automatic')
      .on(table.targetProductId)
      .where(sql`is_automatic and archived_at is null`),
  ],
)

export type TrackingLink = typeof trackingLinks.$inferSelect
