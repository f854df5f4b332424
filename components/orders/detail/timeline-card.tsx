import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { OrderDetail, OrderTimelineEntry } from '@/api/generated'
import { Card, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useMoney } from '@/hooks/use-money'
import { joinLabels } from '@/lib/order-labels'
import { cn } from '@/utils/cn'
import { formatDateTime } from '@/utils/dates'
import { formatPhone } from '@/utils/phone'

const DOT_CLASSES: Partial<Record<OrderTimelineEntry['type'], string>> = {
  payment_confirmed: 'bg-success',
  delivered: 'bg-success',
  cash_received: 'bg-success',
  dispatched: 'bg-info',
  payment_unconfirmed: 'bg-primary',
  wrong_amount: 'bg-danger',
  dispute_lost: 'bg-danger',
  stock_conflict: 'bg-danger',
  refund_failed: 'bg-danger',
  delivery_failed: 'bg-danger',
  text_failed: 'bg-danger',
}

/** Selects the wording among the translations of one event type. */
function getContext(
  entry: OrderTimelineEntry,
  source: OrderDetail['source'],
): string | undefined {
  if (entry.type === 'created') return source
  if (entry.type === 'delivered') return entry.amount ? 'cash' : undefined
  return entry.reason ?? entry.method
}

export function TimelineCard({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation('orders')
  const { country } = useActiveBusiness()
  const { formatMoney } = useMoney()

  function getActorLabel({
    actor,
    staffName,
  }: OrderTimelineEntry): string | null {
    if (actor === 'system' || actor === 'buyer') return null
    return actor === 'staff' && staffName
      ? t('timeline.byName', { name: staffName })
      : t(`timeline.by.${actor}`)
  }

  function renderEntry(entry: OrderTimelineEntry, index: number): ReactElement {
    const isLast = index === order.timeline.length - 1
    const body = entry.type === 'delivery_failed' ? entry.reason : entry.text
    return (
      <View key={entry.id} accessible className="flex-row gap-3">
        <View className="items-center gap-1 pt-1.5">
          <View
            className={cn(
              'h-2.5 w-2.5 rounded-full',
              DOT_CLASSES[entry.type] ?? 'bg-border-strong',
            )}
          />
          {!isLast && <View className="w-px flex-1 bg-border" />}
        </View>
        <View className={cn('flex-1 gap-0.5', !isLast && 'pb-3')}>
          <Text weight="medium">
            {t(`timeline.event.${entry.type}`, {
              context: getContext(entry, order.source),
              amount: formatMoney(entry.amount ?? 0),
              rider: entry.riderName,
              phone: entry.phone && formatPhone(entry.phone, country),
            })}
          </Text>
          <Text variant="caption">
            {joinLabels([
              formatDateTime(entry.createdAt),
              getActorLabel(entry),
              entry.receipt,
            ])}
          </Text>
          {body ? (
            <View className="mt-1 rounded-xl bg-control px-3 py-2">
              <Text variant="caption">{body}</Text>
            </View>
          ) : null}
        </View>
      </View>
    )
  }

  return <Card className="gap-0">{order.timeline.map(renderEntry)}</Card>
}
