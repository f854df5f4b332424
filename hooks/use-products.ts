import { useIsFocused } from '@react-navigation/native'
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useMemo } from 'react'

import type {
  ListProductsResponse,
  Product,
  ProductCounts,
  ProductFilter,
} from '@/api/generated'
import {
  getProductOptions,
  listProductsInfiniteOptions,
  listProductsInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import { isEditOfType } from '@/lib/edit-queue/edit-type'
import { createProductEdit } from '@/lib/edits/product.edit'
import {
  getNextCursor,
  listUniqueItems,
  SEARCH_QUERY_OPTIONS,
} from '@/lib/paged-query'
import type { LocalProduct } from '@/lib/products/local-product'
import {
  adjustCounts,
  matchesFilter,
  matchesSearch,
  sortNewestFirst,
} from '@/lib/products/product-filters'
import { overlayProductEdits } from '@/lib/products/product-overlay'

import { useActiveBusiness } from './use-active-business'
import { usePendingEdits } from './use-edit-queue'

type ProductPages = InfiniteData<ListProductsResponse>
type ProductPagesQuery = UseInfiniteQueryResult<ProductPages>

export interface ProductResults {
  query: ProductPagesQuery
  products: LocalProduct[]
}

// Socket events invalidate a list sooner. Its refetch costs about 25 KB a page.
const LIST_STALE_TIME_MS = 5 * 60_000

function getPageItems(data: ProductPages | undefined): Product[] {
  return listUniqueItems(data, ({ id }) => id)
}

function useProductPages(
  filter: ProductFilter = 'all',
  search = '',
): ProductPagesQuery {
  const { id: businessId } = useActiveBusiness()
  const isFocused = useIsFocused()
  const hasPendingEdits = usePendingEdits().length > 0
  return useInfiniteQuery({
    ...listProductsInfiniteOptions({
      path: { businessId },
      query: { filter, search },
    }),
    initialPageParam: { path: { businessId } },
    getNextPageParam: getNextCursor,
    // A hidden list defers its refetch until it is shown, unless the edit queue
    // needs that refetch to replace its overlay.
    enabled: isFocused || hasPendingEdits,
    staleTime: LIST_STALE_TIME_MS,
    ...(search ? { gcTime: SEARCH_QUERY_OPTIONS.gcTime } : {}),
  })
}

/** The server's matches and those of the unfiltered list, which is all that an offline phone may have. */
export function useProducts(
  filter: ProductFilter,
  search: string,
): ProductResults {
  const unfilteredQuery = useProductPages()
  const filteredQuery = useProductPages(filter, search)
  const edits = usePendingEdits()

  const products = useMemo(() => {
    const serverMatches = getPageItems(filteredQuery.data)
    const matchedIds = new Set(serverMatches.map(({ id }) => id))
    const others = getPageItems(unfilteredQuery.data).filter(
      ({ id }) => !matchedIds.has(id),
    )
    return sortNewestFirst(
      overlayProductEdits([...serverMatches, ...others], edits),
    ).filter(
      (product) =>
        matchesFilter(product, filter) &&
        (matchedIds.has(product.id) || matchesSearch(product, search)),
    )
  }, [filteredQuery.data, unfilteredQuery.data, edits, filter, search])

  const isUncached = filteredQuery.isPaused && !filteredQuery.data
  return { query: isUncached ? unfilteredQuery : filteredQuery, products }
}

export function useProductCounts(): ProductCounts | undefined {
  const { data } = useProductPages()
  const edits = usePendingEdits()
  return useMemo(() => {
    const counts = data?.pages[0]?.counts
    const products = getPageItems(data)
    return (
      counts &&
      adjustCounts(counts, products, overlayProductEdits(products, edits))
    )
  }, [data, edits])
}

/** How many more active products the plan allows: Infinity without a limit, undefined while loading. */
export function useRemainingProductCount(): number | undefined {
  const { activeProductLimit } = useActiveBusiness()
  const counts = useProductCounts()
  if (activeProductLimit === null) return Infinity
  return (
    counts && Math.max(0, activeProductLimit - (counts.all - counts.hidden))
  )
}

/** Starts from the most recent list that holds the product, so the editor opens at once and offline. */
export function useProduct(productId: string): {
  query: UseQueryResult<Product>
  product: LocalProduct | undefined
} {
  const { id: businessId } = useActiveBusiness()
  const queryClient = useQueryClient()
  const edits = usePendingEdits()
  const isWaitingForCreation = edits.some(
    (edit) =>
      edit.resourceId === productId &&
      edit.status === 'waiting' &&
      isEditOfType(edit, createProductEdit),
  )
  const query = useQuery({
    ...getProductOptions({ path: { businessId, productId } }),
    enabled: !isWaitingForCreation,
  })
  const { data, dataUpdatedAt } = query

  const product = useMemo(() => {
    const listedCopies = queryClient
      .getQueryCache()
      .findAll({
        queryKey: listProductsInfiniteQueryKey({ path: { businessId } }),
      })
      .map(({ state }) => ({
        updatedAt: state.dataUpdatedAt,
        copy: getPageItems(state.data as ProductPages | undefined).find(
          ({ id }) => id === productId,
        ),
      }))
    const latestCopy = [
      { updatedAt: dataUpdatedAt, copy: data },
      ...listedCopies,
    ]
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .find(({ copy }) => copy)?.copy
    return overlayProductEdits(latestCopy ? [latestCopy] : [], edits).find(
      ({ id }) => id === productId,
    )
  }, [queryClient, businessId, productId, data, dataUpdatedAt, edits])

  return { query, product }
}
