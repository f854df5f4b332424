import type { ProductCounts, ProductFilter } from '@/api/generated'
import { containsWords, normalizeSearchText } from '@/utils/text'

import type { LocalProduct } from './local-product'

// These repeat the server's filters for queued edits, and for searching the cache while offline.

const ITEM_NUMBER_QUERY = /^(?:#|no\.?|na\.?|item)?\s*(\d{1,9})$/

function getProductStatus({ active, soldOut }: LocalProduct): ProductFilter {
  if (!active) return 'hidden'
  return soldOut ? 'sold_out' : 'in_stock'
}

export function matchesFilter(
  product: LocalProduct,
  filter: ProductFilter,
): boolean {
  return filter === 'all' || filter === getProductStatus(product)
}

export function matchesSearch(
  { name, itemNumber }: LocalProduct,
  search: string,
): boolean {
  const typedNumber = ITEM_NUMBER_QUERY.exec(normalizeSearchText(search))?.[1]
  return Number(typedNumber) === itemNumber || containsWords(name, search)
}

/** Moves the server's `counts` by the difference between the loaded products and their edited versions. */
export function adjustCounts(
  counts: ProductCounts,
  loadedProducts: LocalProduct[],
  editedProducts: LocalProduct[],
): ProductCounts {
  const adjustCount = (filter: ProductFilter): number =>
    counts[filter] +
    editedProducts.filter((product) => matchesFilter(product, filter)).length -
    loadedProducts.filter((product) => matchesFilter(product, filter)).length
  return {
    all: adjustCount('all'),
    in_stock: adjustCount('in_stock'),
    sold_out: adjustCount('sold_out'),
    hidden: adjustCount('hidden'),
  }
}

/** A product without a number is newer than every product with one. */
export function sortNewestFirst(products: LocalProduct[]): LocalProduct[] {
  const getRank = ({ itemNumber }: LocalProduct): number =>
    itemNumber ?? Number.MAX_SAFE_INTEGER
  return [...products].sort((first, second) => getRank(second) - getRank(first))
}
