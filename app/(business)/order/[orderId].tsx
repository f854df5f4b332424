import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { OrderAction } from '@/api/generated'
import { RiderCard } from '@/components/delivery/rider-card'
import { QueryState, StackScreen } from '@/components/layout'
import { BuyerCard } from '@/components/orders/detail/buyer-card'
import { ItemsCard } from '@/components/orders/detail/items-card'
import { NextActionButtons } from '@/components/orders/detail/next-action-buttons'
import { OrderMenu } from '@/components/orders/detail/order-menu'
import { OrderNotices } from '@/components/orders/detail/order-notices'
import { TimelineCard } from '@/components/orders/detail/timeline-card'
import {
  OrderActionSheet,
  type ActionRequest,
} from '@/components/orders/sheets/order-action-sheet'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useListedOrder, useOrder } from '@/hooks/use-orders'
import { invalidateBusinessQueries } from '@/lib/query-client'

/** The sheets that Add order can open through the `action` parameter. */
const INITIAL_ACTIONS = ['dispatch', 'send_pay_link'] as const

export default function OrderScreen(): ReactElement {
  const { t } = useTranslation('orders')
  const { id: businessId } = useActiveBusiness()
  const { orderId, action: actionParam } = useLocalSearchParams<{
    orderId: string
    action?: string
  }>()
  const initialAction = INITIAL_ACTIONS.find((action) => action === actionParam)
  const [request, setRequest] = useState<ActionRequest | null>(
    initialAction ? { orderId, action: initialAction } : null,
  )

  const query = useOrder(orderId)
  const listedOrder = useListedOrder(orderId)
  const detail = query.data
  const order = detail ?? listedOrder

  function startAction(action: OrderAction): void {
    if (action !== 'view_receipt') return setRequest({ orderId, action })
    router.push({
      pathname: '/document',
      params: {
        url: `/businesses/${businessId}/orders/${orderId}/receipt`,
        title: t('receiptTitle', { number: order?.number }),
      },
    })
  }

  return (
    <StackScreen
      title={order ? t('orderTitle', { number: order.number }) : t('order')}
      headerRight={
        detail && <OrderMenu order={detail} onAction={startAction} />
      }
      onRefresh={() => invalidateBusinessQueries(businessId)}
      footer={
        order?.nextAction && (
          <NextActionButtons
            nextAction={order.nextAction}
            canReturnItems={order.actions.includes('return_items')}
            onAction={startAction}
          />
        )
      }
    >
      {order && <BuyerCard order={order} detail={detail} />}
      <QueryState query={query}>
        {(loadedOrder) => (
          <>
            <OrderNotices order={loadedOrder} onAction={startAction} />
            {loadedOrder.riderName !== null && (
              <RiderCard
                orderId={orderId}
                onChangeRider={() => startAction('change_rider')}
              />
            )}
            <ItemsCard order={loadedOrder} />
            <TimelineCard order={loadedOrder} />
          </>
        )}
      </QueryState>
      <OrderActionSheet request={request} onClose={() => setRequest(null)} />
    </StackScreen>
  )
}
