import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'

import type { OrderSummary } from '@/api/generated'
import { QueryList } from '@/components/layout'
import { ListSkeleton } from '@/components/ui'
import type { OrderPagesQuery } from '@/hooks/use-orders'
import { listUniqueItems } from '@/lib/paged-query'

import { OrderRow } from './order-row'
import {
  OrderActionSheet,
  type ActionRequest,
} from './sheets/order-action-sheet'

interface OrderListProps {
  query: OrderPagesQuery
  empty: ReactNode
  header?: ReactNode
  isBuyerHidden?: boolean
  onRefresh: () => Promise<unknown>
}

function getOrderKey(order: OrderSummary): string {
  return order.id
}

/** Order rows, with the sheets that their actions open. */
export function OrderList({
  query,
  isBuyerHidden,
  ...listProps
}: OrderListProps): ReactElement {
  const [request, setRequest] = useState<ActionRequest | null>(null)
  const orders = useMemo(
    () => listUniqueItems(query.data, getOrderKey),
    [query.data],
  )
  const renderItem = useCallback(
    ({ item }: { item: OrderSummary }) => (
      <OrderRow
        order={item}
        isBuyerHidden={isBuyerHidden}
        onAction={setRequest}
      />
    ),
    [isBuyerHidden],
  )

  return (
    <>
      <QueryList
        {...listProps}
        query={query}
        items={orders}
        keyExtractor={getOrderKey}
        renderItem={renderItem}
        skeleton={<ListSkeleton leading="thumbnail" />}
      />
      <OrderActionSheet request={request} onClose={() => setRequest(null)} />
    </>
  )
}
