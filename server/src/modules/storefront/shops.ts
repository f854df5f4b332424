import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { businesses, type Business } from '../../db/schema/businesses.js'
import { storefrontVersions } from '../../db/schema/storefront.js'

export interface Shop extends Business {
  /** Changes whenever anything on the shop's public pages may have, apart from stock levels above 1. */
  storefrontVersion: number
}

const selectShop = definePreparedQuery((db) =>
  db
    .select({
      ...getTableColumns(businesses),
      storefrontVersion: storefrontVersions.version,
    })
    .from(businesses)
    .innerJoin(
      storefrontVersions,
      eq(storefrontVersions.businessId, businesses.id),
    )
    .where(
      and(
        eq(businesses.slug, sql.placeholder('slug')),
        isNull(businesses.deletedAt),
      ),
    )
    .prepare(),
)

export function findShop(context: Context, slug: string): Shop | undefined {
  return selectShop(context).get({ slug })
}
