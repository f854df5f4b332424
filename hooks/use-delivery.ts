import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import type {
  Delivery,
  GetDispatchPreviewResponse,
  ListRecentRidersResponse,
  ListRiderCashResponse,
  RiderInput,
} from '@/api/generated'
import {
  getDeliveryOptions,
  getDispatchPreviewOptions,
  listRecentRidersOptions,
  listRiderCashInfiniteOptions,
  receiveRiderCashMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { getNextCursor } from '@/lib/paged-query'
import { showToast } from '@/lib/toast'

import { useActiveBusiness } from './use-active-business'
import { useDebouncedValue } from './use-debounced-value'
import { useMoney } from './use-money'

const PREVIEW_DELAY_MS = 300

export function useDelivery(orderId: string): UseQueryResult<Delivery> {
  const { id: businessId } = useActiveBusiness()
  return useQuery(getDeliveryOptions({ path: { businessId, orderId } }))
}

export function useRecentRiders(): UseQueryResult<ListRecentRidersResponse> {
  const { id: businessId } = useActiveBusiness()
  return useQuery(listRecentRidersOptions({ path: { businessId } }))
}

export function useDispatchPreview(
  orderId: string,
  rider: RiderInput,
): UseQueryResult<GetDispatchPreviewResponse> {
  const { id: businessId } = useActiveBusiness()
  const riderName = useDebouncedValue(rider.riderName, PREVIEW_DELAY_MS)
  const riderPhone = useDebouncedValue(rider.riderPhone, PREVIEW_DELAY_MS)
  return useQuery({
    ...getDispatchPreviewOptions({
      path: { businessId, orderId },
      query: { riderName, riderPhone },
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
}

export function useRiderCash(): UseInfiniteQueryResult<
  InfiniteData<ListRiderCashResponse>
> {
  const { id: businessId } = useActiveBusiness()
  return useInfiniteQuery({
    ...listRiderCashInfiniteOptions({ path: { businessId } }),
    initialPageParam: { path: { businessId } },
    getNextPageParam: getNextCursor,
  })
}

export function useReceiveRiderCash(onSuccess: () => void): {
  receiveCash: (orderIds: string[]) => void
  isPending: boolean
} {
  const { t } = useTranslation('delivery')
  const { id: businessId } = useActiveBusiness()
  const { formatMoney } = useMoney()
  const { mutate, isPending } = useMutation({
    ...receiveRiderCashMutation(),
    onSuccess: ({ amount }) => {
      if (amount > 0)
        showToast(t('cash.received', { amount: formatMoney(amount) }))
      else showToast(t('cash.alreadyReceived'), 'info')
      onSuccess()
    },
  })
  return {
    receiveCash: (orderIds) =>
      mutate({ path: { businessId }, body: { orderIds } }),
    isPending,
  }
}
