import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { OrderRow } from '@/components/orders/order-row'
import {
  OrderActionSheet,
  type ActionRequest,
} from '@/components/orders/sheets/order-action-sheet'
import { SectionTitle } from '@/components/ui'
import { useOrders } from '@/hooks/use-orders'

const ORDER_COUNT = 3

/** The top of the inbox, for a role that sees no sales figures. */
export function LatestOrders(): ReactElement {
  const { t } = useTranslation('home')
  const [request, setRequest] = useState<ActionRequest | null>(null)
  const { data } = useOrders('all', '')
  const orders = data?.pages[0]?.items.slice(0, ORDER_COUNT) ?? []
  return (
    <>
      {orders.length > 0 && <SectionTitle title={t('latestOrders')} />}
      {orders.map((order) => (
        <OrderRow key={order.id} order={order} onAction={setRequest} />
      ))}
      <OrderActionSheet request={request} onClose={() => setRequest(null)} />
    </>
  )
}
