import { and, desc, eq, inArray, isNull, lt, or, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import {
  products,
  variants,
  type Product,
  type Variant,
} from '../../db/schema/catalog.js'
import { decodeUpperBound } from '../../lib/descending-cursor.js'
import { requireFound } from '../../lib/errors.js'
import { createPage, PAGE_SIZE, type Page } from '../../lib/pagination.js'
import {
  getSearchParameters,
  hasEveryWord,
  hasItemNumber,
} from './product-search.js'

export const PRODUCT_FILTERS = [
  'all',
  'in_stock',
  'sold_out',
  'hidden',
] as const

export type ProductFilter = (typeof PRODUCT_FILTERS)[number]

const FILTER_CONDITIONS = {
  all: sql`true`,
  in_stock: sql`active = 1 and sold_out = 0`,
  sold_out: sql`active = 1 and sold_out = 1`,
  hidden: sql`active = 0`,
}

export function isCurrentProduct(businessId: string): ReturnType<typeof and> {
  return and(eq(products.businessId, businessId), isNull(products.archivedAt))
}

/** Throws `not_found` for an archived product too. */
export function getProduct(
  context: Context,
  businessId: string,
  productId: string,
): Product {
  return requireFound(
    context.db
      .select()
      .from(products)
      .where(and(isCurrentProduct(businessId), eq(products.id, productId)))
      .get(),
    `Product ${productId}`,
  )
}

/** The unarchived variants of those products, in the seller's order. */
export function listVariants(
  context: Context,
  productIds: string[],
): Variant[] {
  return context.db
    .select()
    .from(variants)
    .where(
      and(inArray(variants.productId, productIds), isNull(variants.archivedAt)),
    )
    .orderBy(variants.productId, variants.position)
    .all()
}

/** Newest first. `search` matches words of the name, or an item number. */
export function listProducts(
  context: Context,
  businessId: string,
  {
    filter = 'all',
    search = '',
    cursor,
  }: { filter?: ProductFilter; search?: string; cursor?: string },
): Page<Product> {
  const rows = context.db
    .select()
    .from(products)
    .where(
      and(
        isCurrentProduct(businessId),
        FILTER_CONDITIONS[filter],
        or(hasItemNumber, hasEveryWord),
        lt(products.itemNumber, decodeUpperBound(cursor)),
      ),
    )
    .orderBy(desc(products.itemNumber))
    .limit(PAGE_SIZE + 1)
    .all(getSearchParameters(search))
  return createPage(rows, (product) => product.itemNumber)
}

export function countProducts(
  context: Context,
  businessId: string,
): Record<ProductFilter, number> {
  return context.db.get(sql`
    select count(*) as "all",
      count(*) filter (where ${FILTER_CONDITIONS.in_stock}) as in_stock,
      count(*) filter (where ${FILTER_CONDITIONS.sold_out}) as sold_out,
      count(*) filter (where ${FILTER_CONDITIONS.hidden}) as hidden
    from products where ${isCurrentProduct(businessId)}`)
}
