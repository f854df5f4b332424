import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useMemo } from 'react'

import type { Customer, ListCustomersResponse } from '@/api/generated'
import {
  getCustomerOptions,
  listCustomerOrdersInfiniteOptions,
  listCustomersInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import {
  getNextCursor,
  listUniqueItems,
  SEARCH_QUERY_OPTIONS,
} from '@/lib/paged-query'

import { useActiveBusiness } from './use-active-business'
import type { OrderPagesQuery } from './use-orders'

interface CustomerList {
  query: UseInfiniteQueryResult<InfiniteData<ListCustomersResponse>>
  customers: Customer[]
}

export function useCustomers(search: string): CustomerList {
  const path = { businessId: useActiveBusiness().id }
  const query = useInfiniteQuery({
    ...listCustomersInfiniteOptions({ path, query: { search } }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
    ...(search ? SEARCH_QUERY_OPTIONS : {}),
  })
  const customers = useMemo(
    () => listUniqueItems(query.data, ({ phone }) => phone),
    [query.data],
  )
  return { query, customers }
}

export function useCustomer(phone: string): UseQueryResult<Customer> {
  const { id: businessId } = useActiveBusiness()
  return useQuery(getCustomerOptions({ path: { businessId, phone } }))
}

export function useCustomerOrders(phone: string): OrderPagesQuery {
  const path = { businessId: useActiveBusiness().id, phone }
  return useInfiniteQuery({
    ...listCustomerOrdersInfiniteOptions({ path }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
  })
}
