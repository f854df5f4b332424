import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'

import type {
  BillDetail,
  BillStatus,
  BillTotals,
  ListBillsResponse,
} from '@/api/generated'
import {
  getBillOptions,
  getBillTotalsOptions,
  listBillsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { getNextCursor } from '@/lib/paged-query'

import { useActiveBusiness } from './use-active-business'

const CODE_POLL_INTERVAL_MS = 5_000

export function useBills(
  status: BillStatus | undefined,
): UseInfiniteQueryResult<InfiniteData<ListBillsResponse>> {
  const path = { businessId: useActiveBusiness().id }
  return useInfiniteQuery({
    ...listBillsInfiniteOptions({ path, query: { status } }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
  })
}

export function useBillTotals(): UseQueryResult<BillTotals> {
  return useQuery(
    getBillTotalsOptions({ path: { businessId: useActiveBusiness().id } }),
  )
}

export function useBillPath(billId: string): {
  businessId: string
  billId: string
} {
  return { businessId: useActiveBusiness().id, billId }
}

export function useBill(billId: string): UseQueryResult<BillDetail> {
  return useQuery({
    ...getBillOptions({ path: useBillPath(billId) }),
    // No event announces a lookup that M-Pesa never answers.
    refetchInterval: ({ state }) =>
      state.data?.mpesaCodeState === 'checking' ? CODE_POLL_INTERVAL_MS : false,
  })
}
