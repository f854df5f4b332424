import { keepPreviousData, type InfiniteData } from '@tanstack/react-query'

const SEARCH_CACHE_TIME_MS = 60_000
// A refetch requests every loaded page again, one after another.
const MAX_RETAINED_PAGE_COUNT = 4

/** Keeps the previous results on screen while typing, and keeps searches out of the persisted cache. */
export const SEARCH_QUERY_OPTIONS = {
  placeholderData: keepPreviousData,
  gcTime: SEARCH_CACHE_TIME_MS,
}

export function getNextCursor(page: {
  nextCursor: string | null
}): string | null {
  return page.nextCursor
}

/** A row that moves between two page requests can arrive twice, and list keys must be unique. */
export function listUniqueItems<Item>(
  data: InfiniteData<{ items: Item[] }> | undefined,
  getKey: (item: Item) => string,
): Item[] {
  const items = data?.pages.flatMap((page) => page.items) ?? []
  return [...new Map(items.map((item) => [getKey(item), item])).values()]
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data
}

/** The number of requests that refetching a query with this `data` takes. */
export function getPageCount(data: unknown): number {
  return isPaged(data) ? data.pages.length : 1
}

/** Returns `data` itself unless it has more than `MAX_RETAINED_PAGE_COUNT` pages. */
export function truncatePages(data: unknown): unknown {
  if (!isPaged(data) || data.pages.length <= MAX_RETAINED_PAGE_COUNT)
    return data
  return {
    pages: data.pages.slice(0, MAX_RETAINED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_RETAINED_PAGE_COUNT),
  }
}
