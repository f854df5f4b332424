import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

/**
 * Keys the cache of rendered shop pages. Triggers raise `version` on every write to a
 * business, product, variant or delivery area, so a migration that rebuilds one of those
 * tables must create its triggers again.
 */
export const storefrontVersions = sqliteTable('storefront_versions', {
  businessId: text().primaryKey(),
  version: integer().notNull(),
})
