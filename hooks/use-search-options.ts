import type { InfiniteData } from '@tanstack/react-query'

import { SEARCH_QUERY_OPTIONS } from '@/lib/paged-query'

import { useIsOnline } from './use-is-online'

type Pages<Item, PageParam> = InfiniteData<
  { items: Item[]; nextCursor: string | null },
  PageParam
>

interface SearchOptions<Item> {
  gcTime?: number
  placeholderData?: <PageParam>(
    previous: Pages<Item, PageParam> | undefined,
  ) => Pages<Item, PageParam> | undefined
}

/** The query options of a paged search. Offline, its results are `listCachedMatches()`. */
export function useSearchOptions<Item>(
  search: string,
  listCachedMatches: () => Item[],
): SearchOptions<Item> {
  const isOnline = useIsOnline()
  if (!search) return {}
  if (isOnline) return SEARCH_QUERY_OPTIONS
  return {
    ...SEARCH_QUERY_OPTIONS,
    placeholderData: () => ({
      pages: [{ items: listCachedMatches(), nextCursor: null }],
      pageParams: [],
    }),
  }
}
