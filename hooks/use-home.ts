import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { Home } from '@/api/generated'
import { getHomeOptions } from '@/api/generated/@tanstack/react-query.gen'

import { useActiveBusiness } from './use-active-business'

export function useHome(): UseQueryResult<Home> {
  const { id: businessId } = useActiveBusiness()
  return useQuery(getHomeOptions({ path: { businessId } }))
}
