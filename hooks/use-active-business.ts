import type { UseQueryResult } from '@tanstack/react-query'
import { createContext, use } from 'react'

import type { Business } from '@/api/generated'

export const ActiveBusinessQueryContext =
  createContext<UseQueryResult<Business> | null>(null)
export const ActiveBusinessContext = createContext<Business | undefined>(
  undefined,
)

/** For the layout that renders its screens only once `data` is loaded. */
export function useActiveBusinessQuery(): UseQueryResult<Business> {
  const query = use(ActiveBusinessQueryContext)
  if (!query)
    throw new Error('useActiveBusinessQuery requires ActiveBusinessProvider')
  return query
}

/** For screens under `app/(business)/`, where the business is always loaded. */
export function useActiveBusiness(): Business {
  const business = use(ActiveBusinessContext)
  if (!business) throw new Error('useActiveBusiness requires a loaded business')
  return business
}

export function useHasPermission(
  permission: Business['permissions'][number],
): boolean {
  return useActiveBusiness().permissions.includes(permission)
}

export function useHasFeature(feature: Business['features'][number]): boolean {
  return useActiveBusiness().features.includes(feature)
}
