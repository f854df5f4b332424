import { and, asc, desc, eq, isNull, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery, toLiteralLimit } from '../../db/prepared-query.js'
import { products } from '../../db/schema/catalog.js'
import {
  getSearchParameters,
  hasEveryWord,
  hasItemNumber,
} from '../catalog/product-search.js'
import { isVariantInStock } from '../inventory/stock.js'
import { sortSizes } from './sizes.js'

const STOREFRONT_PAGE_SIZE = 24
const RELATED_PRODUCT_COUNT = 4

/**
 * Describes the variants that can be bought. It must not tell stock levels above 1 apart,
 * because a change between them leaves a shop's cached pages in place.
 */
interface ListingAvailability {
  sizes: (string | null)[]
  /** Null unless exactly one variant can be bought. */
  onlyVariantId: string | null
  isLastUnit: boolean
}

export interface ProductListing {
  itemNumber: number
  name: string
  price: number
  coverImageId: string | null
  soldOut: boolean
  availability: ListingAvailability
}

export interface ListingFilter {
  searchQuery: string
  size: string
  /** Starts at 1. */
  pageNumber: number
}

export interface ListingPage {
  listings: ProductListing[]
  hasNextPage: boolean
}

const isListed = and(
  eq(products.businessId, sql.placeholder('businessId')),
  eq(products.active, true),
  isNull(products.archivedAt),
)

const availability = sql`(
  select json_object(
    'sizes', json_group_array(size order by position),
    'onlyVariantId', iif(count(*) = 1, variants.id, null),
    'isLastUnit', json(iif(not unlimited and sum(stock) = 1, 'true', 'false'))
  ) from variants where ${isVariantInStock}
)`.mapWith((json: string): ListingAvailability => JSON.parse(json))

function defineListingQuery(
  rowCount: number,
  condition: SQL,
  order: SQL[] = [],
): (context: Context, parameters: Record<string, unknown>) => ProductListing[] {
  const getQuery = definePreparedQuery((db) =>
    db
      .select({
        itemNumber: products.itemNumber,
        name: products.name,
        price: products.price,
        coverImageId: sql<string | null>`photos ->> 0`,
        soldOut: products.soldOut,
        availability,
      })
      .from(products)
      .where(and(isListed, condition))
      .orderBy(...order, asc(products.soldOut), desc(products.itemNumber))
      .limit(toLiteralLimit(rowCount))
      .offset(sql.placeholder('offset'))
      .prepare(),
  )
  return (context, parameters) => getQuery(context).all(parameters)
}

const hasSize = sql`(${sql.placeholder('size')} = '' or exists (select 1 from json_each(sizes_in_stock) where value = ${sql.placeholder('size')} collate nocase))`

const selectListings = defineListingQuery(STOREFRONT_PAGE_SIZE + 1, hasSize)
const selectSearchResults = defineListingQuery(
  STOREFRONT_PAGE_SIZE + 1,
  sql`(${hasItemNumber} or ${hasEveryWord}) and ${hasSize}`,
  [desc(hasItemNumber)],
)
const selectRelatedListings = defineListingQuery(
  RELATED_PRODUCT_COUNT,
  sql`sold_out = 0 and not ${hasItemNumber}`,
)

/** Newest first, and sold-out products last. Pages use an offset, so that each has a shareable number. */
export function listProductListings(
  context: Context,
  businessId: string,
  { searchQuery, size, pageNumber }: ListingFilter,
): ListingPage {
  const parameters = {
    businessId,
    size,
    offset: (pageNumber - 1) * STOREFRONT_PAGE_SIZE,
  }
  const listings = searchQuery
    ? selectSearchResults(context, {
        ...parameters,
        ...getSearchParameters(searchQuery),
      })
    : selectListings(context, parameters)
  return {
    listings: listings.slice(0, STOREFRONT_PAGE_SIZE),
    hasNextPage: listings.length > STOREFRONT_PAGE_SIZE,
  }
}

/** The newest in-stock products other than `itemNumber`. */
export function listRelatedListings(
  context: Context,
  businessId: string,
  itemNumber: number,
): ProductListing[] {
  return selectRelatedListings(context, {
    businessId,
    itemNumber,
    offset: 0,
  })
}

const selectSizes = definePreparedQuery((db) =>
  db
    .selectDistinct({ sizes: products.sizesInStock })
    .from(products)
    .where(isListed)
    .prepare(),
)

/** Every size that a buyer can order now. */
export function listSizesInStock(
  context: Context,
  businessId: string,
): string[] {
  return sortSizes(
    selectSizes(context)
      .all({ businessId })
      .flatMap((row) => row.sizes),
  )
}
