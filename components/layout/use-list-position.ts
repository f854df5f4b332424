import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { useInsertionEffect, useRef, type Ref } from 'react'

import { dropDeepPages } from '@/lib/query-client'

const TOP_THRESHOLD = 24

interface ListPositionProps<Item> extends Pick<
  FlashListProps<Item>,
  'onScroll'
> {
  ref: Ref<FlashListRef<Item>>
}

/** A scrolled list keeps its position. At the top it shows new rows and drops its deep pages. */
export function useListPosition<Item>(
  items: readonly Item[],
  queryData: unknown,
): ListPositionProps<Item> {
  const listRef = useRef<FlashListRef<Item>>(null)
  const isAtTopRef = useRef(true)

  // FlashList's layout effect keeps the first visible row in place, which would
  // hide a row inserted above it. This call skips that for one render.
  useInsertionEffect(() => {
    if (isAtTopRef.current) listRef.current?.prepareForLayoutAnimationRender()
  }, [items])

  return {
    ref: listRef,
    onScroll({ nativeEvent }) {
      const isAtTop = nativeEvent.contentOffset.y < TOP_THRESHOLD
      if (isAtTop && !isAtTopRef.current) dropDeepPages(queryData)
      isAtTopRef.current = isAtTop
    },
  }
}
