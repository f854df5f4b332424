import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'

import type {
  InboxTab,
  ListActionItemsResponse,
  OrderDetail,
  OrderPage,
  OrderQuote,
  OrderSummary,
} from '@/api/generated'
import {
  getOrderOptions,
  listActionItemsOptions,
  listOrdersInfiniteOptions,
  listOrdersInfiniteQueryKey,
  quoteOrderOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { getNextCursor, SEARCH_QUERY_OPTIONS } from '@/lib/paged-query'

import { useActiveBusiness } from './use-active-business'

export type OrderPagesQuery = UseInfiniteQueryResult<InfiniteData<OrderPage>>

const CODE_POLL_INTERVAL_MS = 5_000

/** A search covers every tab. */
export function useOrders(tab: InboxTab, search: string): OrderPagesQuery {
  const path = { businessId: useActiveBusiness().id }
  return useInfiniteQuery({
    ...listOrdersInfiniteOptions({
      path,
      query: search ? { search } : { tab },
    }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
    ...(search ? SEARCH_QUERY_OPTIONS : {}),
  })
}

export function useActionItems(): UseQueryResult<ListActionItemsResponse> {
  const { id: businessId } = useActiveBusiness()
  return useQuery(listActionItemsOptions({ path: { businessId } }))
}

export function useOrder(orderId: string): UseQueryResult<OrderDetail> {
  const { id: businessId } = useActiveBusiness()
  return useQuery({
    ...getOrderOptions({ path: { businessId, orderId } }),
    // No event announces a lookup that M-Pesa never answers.
    refetchInterval: ({ state }) =>
      state.data?.mpesaCodeState === 'checking' ? CODE_POLL_INTERVAL_MS : false,
  })
}

export function usePrefetchOrder(orderId: string): () => void {
  const { id: businessId } = useActiveBusiness()
  const queryClient = useQueryClient()
  return () =>
    void queryClient.prefetchQuery(
      getOrderOptions({ path: { businessId, orderId } }),
    )
}

/** The order's row from the most recently fetched inbox list that has it. */
export function useListedOrder(orderId: string): OrderSummary | undefined {
  const { id: businessId } = useActiveBusiness()
  return useQueryClient()
    .getQueryCache()
    .findAll({ queryKey: listOrdersInfiniteQueryKey({ path: { businessId } }) })
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .flatMap(
      ({ state }) =>
        (state.data as InfiniteData<OrderPage> | undefined)?.pages ?? [],
    )
    .flatMap((page) => page.items)
    .find(({ id }) => id === orderId)
}

interface QuoteInput {
  lines: { variantId: string; quantity: number }[]
  areaId: string
  discountCode: string
}

export function useOrderQuote({
  lines,
  areaId,
  discountCode,
}: QuoteInput): UseQueryResult<OrderQuote> {
  const { id: businessId } = useActiveBusiness()
  const encodedLines = lines
    .map(({ variantId, quantity }) => `${variantId}:${quantity}`)
    .join(',')
  return useQuery({
    ...quoteOrderOptions({
      path: { businessId },
      query: { lines: encodedLines || undefined, areaId, discountCode },
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
}
