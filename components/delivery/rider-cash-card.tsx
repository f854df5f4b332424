import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { RiderCash } from '@/api/generated'
import {
  Avatar,
  Button,
  Card,
  Divider,
  IconButton,
  Pressable,
  Text,
} from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useMoney } from '@/hooks/use-money'
import { formatRelativeTime } from '@/utils/dates'
import { formatPhone } from '@/utils/phone'

import type { CashHandover } from './receive-cash-sheet'

interface RiderCashCardProps {
  rider: RiderCash
  onReceive: (handover: CashHandover) => void
}

export const RiderCashCard = memo(function RiderCashCard({
  rider,
  onReceive,
}: RiderCashCardProps): ReactElement {
  const { t } = useTranslation('delivery')
  const { country } = useActiveBusiness()
  const { formatMoney, formatAmount } = useMoney()
  const { name, orders } = rider
  const unlistedCount = rider.cashOrderCount - orders.length

  function receiveOrders(receivedOrders: RiderCash['orders']): void {
    onReceive({
      riderName: name,
      amount: receivedOrders.reduce((total, { amount }) => total + amount, 0),
      orderIds: receivedOrders.map(({ orderId }) => orderId),
    })
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="subheading" className="shrink">
              {name}
            </Text>
            <Text variant="subheading" weight="bold">
              {formatMoney(rider.cashAmount)}
            </Text>
          </View>
          <Text variant="caption">
            {t('cash.riderCaption', {
              count: rider.cashOrderCount,
              phone: formatPhone(rider.phone, country),
            })}
          </Text>
        </View>
      </View>
      <Divider />
      {orders.map((order) => (
        <View key={order.orderId} className="flex-row items-center gap-3">
          <Pressable
            className="min-h-11 flex-1 flex-row items-center gap-3"
            onPress={() => router.push(`/order/${order.orderId}`)}
          >
            <View className="flex-1">
              <Text weight="medium" numberOfLines={1}>
                {order.buyerName}
              </Text>
              <Text variant="caption">
                #{order.number} · {formatRelativeTime(order.collectedAt)}
              </Text>
            </View>
            <Text weight="medium">{formatAmount(order.amount)}</Text>
          </Pressable>
          {orders.length > 1 && (
            <IconButton
              icon="check"
              color="success"
              label={t('cash.markOrderReceived', { number: order.number })}
              onPress={() => receiveOrders([order])}
            />
          )}
        </View>
      ))}
      {unlistedCount > 0 && (
        <Text variant="caption">
          {t('cash.unlisted', { count: unlistedCount })}
        </Text>
      )}
      <Button
        variant="secondary"
        size="small"
        label={
          orders.length > 1
            ? t('cash.markSeveralReceived', { orderCount: orders.length })
            : t('cash.markReceived')
        }
        onPress={() => receiveOrders(orders)}
      />
    </Card>
  )
})
