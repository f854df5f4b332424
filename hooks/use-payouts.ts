import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'

import type {
  ListPayoutsResponse,
  ListStatementEntriesResponse,
  PayoutSummary,
} from '@/api/generated'
import {
  getPayoutSummaryOptions,
  listPayoutsInfiniteOptions,
  listStatementEntriesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { getNextCursor } from '@/lib/paged-query'

import { useActiveBusiness } from './use-active-business'

export function usePayoutSummary(): UseQueryResult<PayoutSummary> {
  const path = { businessId: useActiveBusiness().id }
  return useQuery(getPayoutSummaryOptions({ path }))
}

export function usePayouts(): UseInfiniteQueryResult<
  InfiniteData<ListPayoutsResponse>
> {
  const path = { businessId: useActiveBusiness().id }
  return useInfiniteQuery({
    ...listPayoutsInfiniteOptions({ path }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
  })
}

export function useStatement(): UseInfiniteQueryResult<
  InfiniteData<ListStatementEntriesResponse>
> {
  const path = { businessId: useActiveBusiness().id }
  return useInfiniteQuery({
    ...listStatementEntriesInfiniteOptions({ path }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
  })
}
