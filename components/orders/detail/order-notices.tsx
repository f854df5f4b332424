import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { OrderAction, OrderDetail, OrderNotice } from '@/api/generated'
import { dismissOrderNoticeMutation } from '@/api/generated/@tanstack/react-query.gen'
import { Notice } from '@/components/ui'
import {
  useActiveBusiness,
  useHasPermission,
} from '@/hooks/use-active-business'
import { useIsOnline } from '@/hooks/use-is-online'
import { useMoney } from '@/hooks/use-money'
import { getProblemBadge } from '@/lib/order-labels'

interface OrderNoticesProps {
  order: OrderDetail
  onAction: (action: OrderAction) => void
}

export function OrderNotices({
  order,
  onAction,
}: OrderNoticesProps): ReactElement {
  const { t } = useTranslation(['orders', 'common'])
  const { id: businessId } = useActiveBusiness()
  const canEditStock = useHasPermission('manage_products')
  const isOnline = useIsOnline()
  const { formatMoney } = useMoney()
  const dismissNotice = useMutation(dismissOrderNoticeMutation())
  const shortProductId = order.items.find(
    (item) => item.shortProductId,
  )?.shortProductId

  // The footer already offers the order's next action.
  function getNoticeAction({
    reason,
    action,
    isDismissible,
  }: OrderNotice): ComponentProps<typeof Notice>['action'] {
    if (reason === 'stock_conflict' && shortProductId && canEditStock)
      return {
        label: t('notice.addStock'),
        onPress: () => router.push(`/product/${shortProductId}`),
      }
    if (!isOnline) return undefined
    if (action && action !== order.nextAction && order.actions.includes(action))
      return { label: t(`action.${action}`), onPress: () => onAction(action) }
    if (!isDismissible) return undefined
    return {
      label: t(
        reason === 'extra_cash'
          ? 'notice.cashReturned'
          : 'common:actions.dismiss',
      ),
      onPress: () =>
        dismissNotice.mutate({
          path: { businessId, orderId: order.id },
          body: { reason },
        }),
    }
  }

  function renderNotice(notice: OrderNotice): ReactElement | null {
    // The status badge, the rider's card and the footer already state these.
    if (
      notice.reason === 'ready_to_dispatch' ||
      notice.reason === 'delivery_failed'
    )
      return null
    const badge = getProblemBadge(notice.reason)
    return (
      <Notice
        key={notice.reason}
        tone={badge?.tone ?? 'warning'}
        title={badge?.label}
        message={t(`notice.${notice.reason}`, {
          amount: formatMoney(notice.amount ?? 0),
          total: formatMoney(order.total),
        })}
        action={getNoticeAction(notice)}
      />
    )
  }

  return (
    <>
      {order.isPaymentInProgress && (
        <Notice icon="clock" message={t('notice.paymentInProgress')} />
      )}
      {order.notices.map(renderNotice)}
    </>
  )
}
