import { replaceEqualDeep } from '@tanstack/react-query'
import dayjs from 'dayjs'
import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { OrderSummary } from '@/api/generated'
import { Badge, Button, Card, Image, Pressable, Text } from '@/components/ui'
import { useCurrentTime } from '@/hooks/use-current-time'
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen'
import { useIsOnline } from '@/hooks/use-is-online'
import { useMoney } from '@/hooks/use-money'
import { useOfflineCopy, usePrefetchOrder } from '@/hooks/use-orders'
import { joinLabels, listRowBadges } from '@/lib/order-labels'
import { formatRelativeTime } from '@/utils/dates'

import { RowFooter } from './row-footer'
import { RowHeading } from './row-heading'
import type { ActionRequest } from './sheets/order-action-sheet'

interface OrderRowProps {
  order: OrderSummary
  /** For a list of one buyer's orders: the order number replaces the name. */
  isBuyerHidden?: boolean
  onAction: (request: ActionRequest) => void
}

function OrderRowContent({
  order,
  isBuyerHidden = false,
  onAction,
}: OrderRowProps): ReactElement {
  const { t } = useTranslation('orders')
  const { formatMoney } = useMoney()
  const now = useCurrentTime()
  const prefetchOrder = usePrefetchOrder(order.id)
  useOfflineCopy(order)
  const isNarrow = useIsNarrowScreen()
  // Offline, the row leads to the order, whose disabled button says why.
  const rowAction = useIsOnline() ? order.rowAction : null
  const openOrder = (): void => router.push(`/order/${order.id}`)

  function getSentence(): string {
    if (order.reason === 'unpaid') {
      const hourCount = Math.max(dayjs(now).diff(order.createdAt, 'hour'), 1)
      return hourCount < 48
        ? t('row.unpaidHours', { count: hourCount })
        : t('row.unpaidDays', { count: Math.floor(hourCount / 24) })
    }
    if (order.status === 'pending_payment' && !order.reason)
      return t('row.awaitingPayment')
    if (order.netAmount !== null && !order.reason)
      return t('row.net', { amount: formatMoney(order.netAmount) })
    return t(`row.reason.${order.reason ?? 'ready_to_dispatch'}`, {
      amount: formatMoney(order.reasonAmount ?? 0),
      total: formatMoney(order.total),
      rider: order.riderName,
    })
  }

  const actionLabel = rowAction ? t(`action.${rowAction}`) : t('row.review')
  return (
    <Card className="gap-0 p-0">
      <Pressable
        onPress={openOrder}
        onPressIn={prefetchOrder}
        className="flex-row gap-3 p-3"
      >
        <Image
          source={order.thumbnailUrl}
          fallbackIcon="shopping-bag"
          className={isNarrow ? 'h-12 w-12' : 'h-[68px] w-[68px]'}
        />
        <View className="flex-1 gap-1">
          <View>
            <RowHeading
              name={
                isBuyerHidden
                  ? t('orderTitle', { number: order.number })
                  : order.buyerName
              }
              total={order.total}
            />
            <Text variant="caption" numberOfLines={2}>
              {joinLabels([
                !isBuyerHidden && `#${order.number}`,
                order.areaName,
                formatRelativeTime(order.createdAt, now),
              ])}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-1.5">
            {listRowBadges(order).map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        </View>
      </Pressable>
      {(order.reason !== null || order.rowAction !== null) && (
        <RowFooter sentence={getSentence()}>
          <Button
            variant="link"
            label={actionLabel}
            accessibilityLabel={t('row.actionLabel', {
              action: actionLabel,
              number: order.number,
            })}
            onPress={
              rowAction
                ? () => onAction({ orderId: order.id, action: rowAction })
                : openOrder
            }
          />
        </RowFooter>
      )}
    </Card>
  )
}

// A refetch keeps a row's identity only at the same index, so moved rows are compared by value.
export const OrderRow = memo(
  OrderRowContent,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
)
