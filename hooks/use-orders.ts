import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'

import type {
  InboxTab,
  ListActionItemsResponse,
  OrderDetail,
  OrderPage,
  OrderQuote,
  OrderSummary,
} from '@/api/generated'
import {
  getDeliveryOptions,
  getOrderOptions,
  listActionItemsOptions,
  listOrdersInfiniteOptions,
  listOrdersInfiniteQueryKey,
  quoteOrderOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { listCachedItems } from '@/lib/cached-lists'
import { getNextCursor } from '@/lib/paged-query'
import { containsWords } from '@/utils/text'

import { useActiveBusiness } from './use-active-business'
import { useSearchOptions } from './use-search-options'

export type OrderPagesQuery = UseInfiniteQueryResult<InfiniteData<OrderPage>>

const CODE_POLL_INTERVAL_MS = 5_000

function listCachedOrders(businessId: string): OrderSummary[] {
  return listCachedItems<OrderSummary>(
    listOrdersInfiniteQueryKey({ path: { businessId } }),
    ({ id }) => id,
  )
}

/** A search covers every tab. */
export function useOrders(tab: InboxTab, search: string): OrderPagesQuery {
  const path = { businessId: useActiveBusiness().id }
  const searchOptions = useSearchOptions(search, () =>
    listCachedOrders(path.businessId)
      .filter(({ number, buyerName }) =>
        containsWords(`#${number} ${buyerName}`, search),
      )
      .sort((first, second) => second.number - first.number),
  )
  return useInfiniteQuery({
    ...listOrdersInfiniteOptions({
      path,
      query: search ? { search } : { tab },
    }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
    ...searchOptions,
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
  return listCachedOrders(businessId).find(({ id }) => id === orderId)
}

/** Caches an unfinished order, so that its address and phone open offline, and replaces a copy that the row has outdated. */
export function useOfflineCopy({
  id: orderId,
  status,
  reason,
  riderName,
}: OrderSummary): void {
  const { id: businessId } = useActiveBusiness()
  const queryClient = useQueryClient()
  useEffect(() => {
    const path = { businessId, orderId }
    const options = getOrderOptions({ path })
    const copy = queryClient.getQueryData(options.queryKey)
    const isUnfinished =
      reason !== null || status === 'paid' || status === 'out_for_delivery'
    const shouldFetch = copy
      ? copy.status !== status || copy.reason !== reason
      : isUnfinished
    if (!shouldFetch) return
    void queryClient.prefetchQuery({ ...options, staleTime: 0 })
    if (riderName !== null)
      void queryClient.prefetchQuery({
        ...getDeliveryOptions({ path }),
        staleTime: 0,
      })
  }, [queryClient, businessId, orderId, status, reason, riderName])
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
