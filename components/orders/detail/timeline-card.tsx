import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { OrderDetail, OrderTimelineEntry } from '@/api/generated'
import { Card, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useMoney } from '@/hooks/use-money'
import { joinLabels } from '@/lib/order-labels'
import { formatDateTime } from '@/utils/dates'
import { formatPhone } from '@/utils/phone'

import { TimelineRow } from '../timeline-row'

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
function getTranslationContext(
  entry: OrderTimelineEntry,
  source: OrderDetail['source'],
): string | undefined {
  if (entry.type === 'created') return source
  if (entry.type === 'delivered') return entry.amount ? 'cash' : undefined
  if (entry.type === 'cancelled') return entry.actor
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
    const body = entry.type === 'delivery_failed' ? entry.reason : entry.text
    const title = t(`timeline.event.${entry.type}`, {
      context: getTranslationContext(entry, order.source),
      amount: formatMoney(entry.amount ?? 0),
      rider: entry.riderName,
      phone: entry.phone && formatPhone(entry.phone, country),
    })
    return (
      <TimelineRow
        key={entry.id}
        title={title}
        caption={joinLabels([
          formatDateTime(entry.createdAt),
          getActorLabel(entry),
          entry.receipt,
        ])}
        dotClassName={DOT_CLASSES[entry.type]}
        isLast={index === order.timeline.length - 1}
      >
        {body ? (
          <View className="mt-1 rounded-xl bg-control px-3 py-2">
            <Text variant="caption">{body}</Text>
          </View>
        ) : null}
      </TimelineRow>
    )
  }

  return <Card className="gap-0">{order.timeline.map(renderEntry)}</Card>
}
