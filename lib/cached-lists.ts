import type { InfiniteData, QueryKey } from '@tanstack/react-query'

import { queryClient } from './query-client'

/** The rows of every cached paged list under `queryKey`, each in its most recently fetched version. */
export function listCachedItems<Item>(
  queryKey: QueryKey,
  getKey: (item: Item) => string,
): Item[] {
  const items = queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .sort(
      (first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt,
    )
    .flatMap(
      ({ state }) =>
        (state.data as InfiniteData<{ items: Item[] }> | undefined)?.pages ??
        [],
    )
    .flatMap((page) => page.items)
  return [...new Map(items.map((item) => [getKey(item), item])).values()]
}
