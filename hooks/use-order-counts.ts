import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { OrderCounts } from '@/api/generated'
import { getOrderCountsOptions } from '@/api/generated/@tanstack/react-query.gen'

import { useActiveBusiness } from './use-active-business'

export function useOrderCounts(): UseQueryResult<OrderCounts> {
  const { id: businessId } = useActiveBusiness()
  return useQuery(getOrderCountsOptions({ path: { businessId } }))
}
