import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { OrderDetail, OrderSummary } from '@/api/generated'
import { Badge, Card, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useMoney } from '@/hooks/use-money'
import { getStatusBadge, joinLabels } from '@/lib/order-labels'
import { formatPhone } from '@/utils/phone'

import { ContactButtons } from '../contact-buttons'
import { DetailLine } from '../detail-line'

/** Hermes has no Intl.PluralRules for ordinals, so the English suffix is chosen here. */
function getOrdinalSuffix(ordinal: number): string {
  const isTeen = Math.floor(ordinal / 10) % 10 === 1
  return (!isTeen && ['th', 'st', 'nd', 'rd'][ordinal % 10]) || 'th'
}

/** Shows what the list knows of the order until `detail` arrives. */
export function BuyerCard({
  order,
  detail,
}: {
  order: OrderSummary
  detail: OrderDetail | undefined
}): ReactElement {
  const { t } = useTranslation(['orders', 'customers'])
  const { country } = useActiveBusiness()
  const { formatMoney } = useMoney()

  function getCaption(): string {
    if (!detail) return joinLabels([formatMoney(order.total), order.areaName])
    const { buyerOrderOrdinal: ordinal, trackingLinkLabel: label } = detail
    return joinLabels([
      ordinal === 1
        ? t('buyer.firstOrder')
        : t('buyer.nthOrder', {
            position: ordinal,
            context: getOrdinalSuffix(ordinal),
          }),
      label ? t('buyer.fromLink', { label }) : t(`buyer.from.${order.source}`),
    ])
  }

  return (
    <Card>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text role="heading" variant="subheading" className="shrink">
            {order.buyerName}
          </Text>
          <View className="flex-row gap-1.5">
            {detail?.isBuyerBlocked && (
              <Badge tone="danger" label={t('customers:blocked')} />
            )}
            <Badge {...getStatusBadge(order)} />
          </View>
        </View>
        <Text variant="caption">{getCaption()}</Text>
      </View>
      {detail && (
        <>
          <View className="gap-1.5">
            <DetailLine
              icon="map-pin"
              text={[detail.areaName, detail.address]
                .filter(Boolean)
                .join(', ')}
            />
            <DetailLine
              icon="smartphone"
              text={formatPhone(detail.buyerPhone, country)}
            />
            <DetailLine icon="mail" text={detail.buyerEmail} />
            <DetailLine icon="message-square" text={detail.note} />
          </View>
          <ContactButtons
            phone={detail.buyerPhone}
            whatsappUrl={detail.whatsappUrl}
          />
        </>
      )}
    </Card>
  )
}
