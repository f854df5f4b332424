import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { router } from 'expo-router'

import type {
  Business,
  CheckSlugResponse,
  ListBusinessesResponse,
} from '@/api/generated'
import {
  checkSlugOptions,
  getBusinessQueryKey,
  listBusinessesOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { queryClient } from '@/lib/query-client'
import { slugSchema } from '@/schemas/business.schema'
import { useActiveBusinessStore } from '@/stores/active-business.store'

import { useDebouncedValue } from './use-debounced-value'

const SLUG_CHECK_DELAY_MS = 350

export function useBusinesses(): UseQueryResult<ListBusinessesResponse> {
  return useQuery({ ...listBusinessesOptions(), staleTime: 0 })
}

/** The availability of the typed slug; undefined while it is invalid or being checked. */
export function useSlugCheck(typedSlug: string): CheckSlugResponse | undefined {
  const slug = slugSchema.safeParse(typedSlug).data ?? ''
  const debouncedSlug = useDebouncedValue(slug, SLUG_CHECK_DELAY_MS)
  const { data } = useQuery({
    ...checkSlugOptions({ path: { slug: debouncedSlug } }),
    enabled: debouncedSlug !== '',
    staleTime: 0,
    gcTime: 0,
  })
  return slug === debouncedSlug ? data : undefined
}

/** Makes `business` active and goes to its Home, which renders without a request. */
export function openBusiness(business: Business): void {
  queryClient.setQueryData(
    getBusinessQueryKey({ path: { businessId: business.id } }),
    business,
  )
  useActiveBusinessStore.getState().setBusinessId(business.id)
  router.dismissTo('/')
}
