import type { QueryFilters } from '@tanstack/react-query'

import { getPageCount } from './paged-query'
import { createBusinessFilter, queryClient } from './query-client'

// One change emits several events, just before the response to its mutation.
const BATCH_DELAY_MS = 250
const COOLDOWN_PER_REQUEST_MS = 500

interface RefetchScheduler {
  scheduleRefetch: () => Promise<void>
  stop: () => void
}

/** Refetches without restarting a request, which on 3G might never finish. */
function refetchOrJoin(filters: QueryFilters): Promise<void> {
  return queryClient.refetchQueries(filters, { cancelRefetch: false })
}

function countRequests(filters: QueryFilters): number {
  return queryClient
    .getQueriesData(filters)
    .reduce((total, [, data]) => total + getPageCount(data), 0)
}

/**
 * Refetches the business's active queries after changes on the server. The
 * changes of a burst share a batch, and the more requests a batch takes, the
 * later the next one starts.
 */
export function createRefetchScheduler(businessId: string): RefetchScheduler {
  const businessFilter = createBusinessFilter(businessId)
  // A query that was fetched after the change is no longer invalidated.
  const outdatedFilter: QueryFilters = {
    ...businessFilter,
    type: 'active',
    predicate: ({ state }) => state.isInvalidated,
  }
  let timer: ReturnType<typeof setTimeout> | undefined
  let cooldownEndsAt = 0
  let isStopped = false

  function startBatch(): void {
    timer = undefined
    cooldownEndsAt =
      Date.now() + countRequests(outdatedFilter) * COOLDOWN_PER_REQUEST_MS
    void refetchOrJoin(outdatedFilter)
  }

  async function scheduleRefetch(): Promise<void> {
    // A response in flight can predate the change, and would mark its query fresh.
    await refetchOrJoin({ ...businessFilter, fetchStatus: 'fetching' })
    if (isStopped) return
    void queryClient.invalidateQueries({
      ...businessFilter,
      refetchType: 'none',
    })
    timer ??= setTimeout(
      startBatch,
      Math.max(BATCH_DELAY_MS, cooldownEndsAt - Date.now()),
    )
  }

  function stop(): void {
    isStopped = true
    clearTimeout(timer)
  }

  return { scheduleRefetch, stop }
}
