import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import type {
  BusinessNotification,
  ListNotificationsResponse,
} from '@/api/generated'
import {
  listNotificationsInfiniteOptions,
  markNotificationsReadMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { getNextCursor } from '@/lib/paged-query'

import { useActiveBusiness } from './use-active-business'

export function useNotifications(): UseInfiniteQueryResult<
  InfiniteData<ListNotificationsResponse>
> {
  const { id: businessId } = useActiveBusiness()
  return useInfiniteQuery({
    ...listNotificationsInfiniteOptions({ path: { businessId } }),
    initialPageParam: { path: { businessId } },
    getNextPageParam: getNextCursor,
  })
}

/** Marks the list as read, and returns the ids that were unread during this visit, which stay highlighted. */
export function useMarkListRead(
  notifications: BusinessNotification[],
): number[] {
  const { id: businessId } = useActiveBusiness()
  const { mutate } = useMutation({
    ...markNotificationsReadMutation(),
    meta: { handledErrorCodes: 'all' },
  })
  const [newIds, setNewIds] = useState<number[]>([])

  const unreadIds = notifications
    .filter(({ readAt }) => readAt === null)
    .map(({ id }) => id)
  const addedIds = unreadIds.filter((id) => !newIds.includes(id))
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds])

  const newestUnreadId = unreadIds[0]
  useEffect(() => {
    if (newestUnreadId !== undefined)
      mutate({
        path: { businessId },
        body: { id: newestUnreadId, includesOlder: true },
      })
  }, [businessId, mutate, newestUnreadId])
  return newIds
}
