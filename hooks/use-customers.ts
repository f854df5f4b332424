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
  listCustomersInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import { listCachedItems } from '@/lib/cached-lists'
import { getNextCursor, listUniqueItems } from '@/lib/paged-query'
import { formatPhone } from '@/utils/phone'
import { containsWords } from '@/utils/text'

import { useActiveBusiness } from './use-active-business'
import type { OrderPagesQuery } from './use-orders'
import { useSearchOptions } from './use-search-options'

interface CustomerList {
  query: UseInfiniteQueryResult<InfiniteData<ListCustomersResponse>>
  customers: Customer[]
}

function getCustomerKey({ phone }: Customer): string {
  return phone
}

function listCachedCustomers(businessId: string): Customer[] {
  return listCachedItems(
    listCustomersInfiniteQueryKey({ path: { businessId } }),
    getCustomerKey,
  )
}

export function useCustomers(search: string): CustomerList {
  const { id: businessId, country } = useActiveBusiness()
  const path = { businessId }
  const searchOptions = useSearchOptions(search, () =>
    listCachedCustomers(businessId).filter(({ name, phone }) =>
      containsWords(
        `${name} ${phone} ${formatPhone(phone, country).replaceAll(' ', '')}`,
        search,
      ),
    ),
  )
  const query = useInfiniteQuery({
    ...listCustomersInfiniteOptions({ path, query: { search } }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
    ...searchOptions,
  })
  const customers = useMemo(
    () => listUniqueItems(query.data, getCustomerKey),
    [query.data],
  )
  return { query, customers }
}

/** Starts from the customer's row, so the screen opens at once and offline. */
export function useCustomer(phone: string): UseQueryResult<Customer> {
  const { id: businessId } = useActiveBusiness()
  return useQuery({
    ...getCustomerOptions({ path: { businessId, phone } }),
    placeholderData: () =>
      listCachedCustomers(businessId).find(
        (customer) => customer.phone === phone,
      ),
  })
}

export function useCustomerOrders(phone: string): OrderPagesQuery {
  const path = { businessId: useActiveBusiness().id, phone }
  return useInfiniteQuery({
    ...listCustomerOrdersInfiniteOptions({ path }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
  })
}
