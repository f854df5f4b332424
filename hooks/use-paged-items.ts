import type { InfiniteData } from '@tanstack/react-query'
import { useMemo } from 'react'

import { listUniqueItems } from '@/lib/paged-query'

/** The items of all loaded pages, as an array that is stable between renders. */
export function usePagedItems<Item extends { id: string | number }>(
  data: InfiniteData<{ items: Item[] }> | undefined,
): Item[] {
  return useMemo(() => listUniqueItems(data, ({ id }) => String(id)), [data])
}
