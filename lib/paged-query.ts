import { keepPreviousData, type InfiniteData } from '@tanstack/react-query'

const SEARCH_CACHE_TIME_MS = 60_000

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
