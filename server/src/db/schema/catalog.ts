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

export const images = sqliteTable('images', {
  id: text().primaryKey(),
  businessId: text()
    .notNull()
    .references(() => businesses.id),
  visibility: text({ enum: ['public', 'private'] }).notNull(),
  /** Names the image's directory. The server generates it, whereas a client may choose `id`. */
  storageId: text().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  createdAt: integer().notNull(),
  /** When the clean-up job found that nothing refers to the image. */
  unreferencedSince: integer(),
})

export type Image = typeof images.$inferSelect

/** Directories that belong to no `images` row: the request was refused, or the image was deleted. */
export const orphanedImageFiles = sqliteTable('orphaned_image_files', {
  storageId: text().primaryKey(),
  createdAt: integer().notNull(),
})

export const products = sqliteTable(
  'products',
  {
    id: text().primaryKey(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    itemNumber: integer().notNull(),
    name: text().notNull(),
    /** `normalizeSearchText(name)`. */
    searchText: text().notNull(),
    description: text().notNull().default(''),
    price: integer().notNull(),
    /** Image ids; the first is the cover. */
    photos: text({ mode: 'json' }).$type<string[]>().notNull(),
    active: integer({ mode: 'boolean' }).notNull(),
    unlimited: integer({ mode: 'boolean' }).notNull(),
    /** Derived by `refreshAvailability`, and stored so that an index can sort by it. */
    soldOut: integer({ mode: 'boolean' }).notNull().default(false),
    /** Derived by `refreshAvailability`, so that a shop's size filter reads no variants. */
    sizesInStock: text({ mode: 'json' })
      .$type<string[]>()
      .notNull()
      .default([]),
    archivedAt: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('products_item_number').on(table.businessId, table.itemNumber),
    index('products_storefront')
      .on(table.businessId, table.active, table.soldOut, sql`item_number desc`)
      .where(sql`archived_at is null`),
    index('products_sizes_in_stock')
      .on(table.businessId, table.active, table.sizesInStock)
      .where(sql`archived_at is null`),
    check('products_price', sql`price >= 0`),
  ],
)

export type Product = typeof products.$inferSelect

export const variants = sqliteTable(
  'variants',
  {
    id: text().primaryKey(),
    productId: text()
      .notNull()
      .references(() => products.id),
    size: text(),
    color: text(),
    stock: integer().notNull(),
    position: integer().notNull(),
    /** A removed variant stays, because orders refer to it. */
    archivedAt: integer(),
  },
  (table) => [
    index('variants_product').on(table.productId, table.position),
    check('variants_stock', sql`stock >= 0`),
  ],
)

export type Variant = typeof variants.$inferSelect

export const deliveryAreas = sqliteTable(
  'delivery_areas',
  {
    id: text().primaryKey(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    name: text().notNull(),
    fee: integer().notNull(),
  },
  (table) => [
    index('delivery_areas_business').on(table.businessId),
    check('delivery_areas_fee', sql`fee >= 0`),
  ],
)

export type DeliveryArea = typeof deliveryAreas.$inferSelect
