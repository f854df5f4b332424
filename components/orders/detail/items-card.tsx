import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { OrderDetail } from '@/api/generated'
import { Badge, Card, Divider, Image, Text } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { joinLabels } from '@/lib/order-labels'

import { EarningsLines, RefundNotices } from '../earnings'
import { PriceLines } from '../price-lines'

function getTotalLabelKey({
  isPaidOnline,
  amountDue,
  method,
}: OrderDetail): 'buyerPaid' | 'total' | 'cashToCollect' | 'toPay' {
  if (isPaidOnline) return 'buyerPaid'
  if (amountDue === 0) return 'total'
  return method === 'cod' ? 'cashToCollect' : 'toPay'
}

export function ItemsCard({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation('orders')
  const { formatAmount, formatMoney } = useMoney()
  return (
    <Card>
      {order.items.map((item) => (
        <View key={item.variantId} className="flex-row items-center gap-3">
          <Image source={item.thumbnailUrl} className="h-12 w-12" />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap justify-end gap-x-3">
              <Text weight="medium" className="min-w-32 flex-1">
                {item.name}
              </Text>
              <Text weight="medium">{formatAmount(item.amount)}</Text>
            </View>
            <Text variant="caption">
              {joinLabels([
                item.size,
                item.color,
                `${item.quantity} × ${formatMoney(item.unitPrice)}`,
              ])}
            </Text>
            {item.shortProductId !== null && (
              <Badge tone="danger" label={t('problem.stock_conflict')} />
            )}
          </View>
        </View>
      ))}
      <Divider />
      <PriceLines
        totals={order}
        hasSubtotal={order.items.length > 1}
        totalLabel={t(`money.${getTotalLabelKey(order)}`)}
      />
      {order.earnings && (
        <EarningsLines
          earnings={order.earnings}
          uncollectedAmount={
            order.earnings.method === 'cod'
              ? order.total - order.earnings.net
              : 0
          }
        />
      )}
      {/* OrderNotices reports a failed refund. */}
      <RefundNotices
        refunds={order.refunds.filter(({ status }) => status !== 'failed')}
      />
    </Card>
  )
}
