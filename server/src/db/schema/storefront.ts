import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

/**
 * Keys the cache of rendered shop pages. Triggers raise `version` on every write to a
 * business, product, variant or delivery area, except a change between stock levels above 1.
 * A migration that rebuilds one of those tables must create its triggers again, and one that
 * adds a column to `variants` must list it in `storefront_version_variants_update`.
 */
export const storefrontVersions = sqliteTable('storefront_versions', {
  businessId: text().primaryKey(),
  version: integer().notNull(),
})
