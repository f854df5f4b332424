import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'

import type { ListTrackingLinksResponse } from '@/api/generated'
import { listTrackingLinksInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen'
import { getNextCursor } from '@/lib/paged-query'

import { useActiveBusiness } from './use-active-business'

export function useTrackingLinks(): UseInfiniteQueryResult<
  InfiniteData<ListTrackingLinksResponse>
> {
  const path = { businessId: useActiveBusiness().id }
  return useInfiniteQuery({
    ...listTrackingLinksInfiniteOptions({ path }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
  })
}
