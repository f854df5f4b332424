import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'

import {
  saveCampaignDraft,
  type Campaign,
  type ListCampaignsResponse,
  type ListSubscribersResponse,
} from '@/api/generated'
import {
  countSubscribersOptions,
  getCampaignOptions,
  listCampaignsInfiniteOptions,
  listSubscribersInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { getNextCursor, SEARCH_QUERY_OPTIONS } from '@/lib/paged-query'
import type { CampaignValues } from '@/schemas/campaign.schema'

import { useActiveBusiness } from './use-active-business'
import { useLeaveScreen } from './use-leave-screen'

/** Progress is polled, since a socket event for each email would refetch every open screen. */
const PROGRESS_INTERVAL_MS = 2_000

export function useCampaigns(): UseInfiniteQueryResult<
  InfiniteData<ListCampaignsResponse>
> {
  const { id: businessId } = useActiveBusiness()
  return useInfiniteQuery({
    ...listCampaignsInfiniteOptions({ path: { businessId } }),
    initialPageParam: { path: { businessId } },
    getNextPageParam: getNextCursor,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items.some(({ status }) => status === 'sending')
        ? PROGRESS_INTERVAL_MS
        : false,
  })
}

export function useCampaign(campaignId: string): UseQueryResult<Campaign> {
  const { id: businessId } = useActiveBusiness()
  return useQuery({
    ...getCampaignOptions({ path: { businessId, campaignId } }),
    refetchInterval: ({ state }) =>
      state.data?.hasPendingEmails ? PROGRESS_INTERVAL_MS : false,
  })
}

/** Saves the values as a new draft, which replaces the current screen. */
export function useCopyCampaign(): UseMutationResult<
  Campaign,
  Error,
  CampaignValues
> {
  const { id: businessId } = useActiveBusiness()
  const leaveScreen = useLeaveScreen()
  return useMutation({
    mutationFn: async (body) => {
      const path = { businessId, campaignId: randomUUID() }
      return (await saveCampaignDraft({ path, body, throwOnError: true })).data
    },
    onSuccess: (draft) =>
      leaveScreen(() => router.replace(`/campaigns/${draft.id}`)),
  })
}

export function useSubscribers(
  search: string,
): UseInfiniteQueryResult<InfiniteData<ListSubscribersResponse>> {
  const { id: businessId } = useActiveBusiness()
  return useInfiniteQuery({
    ...listSubscribersInfiniteOptions({
      path: { businessId },
      query: { search },
    }),
    initialPageParam: { path: { businessId } },
    getNextPageParam: getNextCursor,
    ...(search ? SEARCH_QUERY_OPTIONS : {}),
  })
}

/** Undefined until it has loaded. */
export function useSubscriberCount(): number | undefined {
  const { id: businessId } = useActiveBusiness()
  return useQuery(countSubscribersOptions({ path: { businessId } })).data
    ?.subscriberCount
}
