import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Delivery } from '@/api/generated'
import { QueryState } from '@/components/layout'
import {
  Avatar,
  Button,
  Card,
  CardSkeleton,
  Icon,
  IconButton,
  Notice,
  Text,
} from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDelivery } from '@/hooks/use-delivery'
import { useDeviceServices } from '@/hooks/use-device-services'
import { useMoney } from '@/hooks/use-money'
import { openExternalUrl } from '@/lib/external-links'
import { formatDateTime } from '@/utils/dates'
import { formatPhone } from '@/utils/phone'

import { DeliveryPhoto } from './delivery-photo'
import { ReceiveCashSheet, type CashHandover } from './receive-cash-sheet'

interface RiderCardProps {
  orderId: string
  onChangeRider: () => void
}

export function RiderCard(props: RiderCardProps): ReactElement {
  return (
    <QueryState
      query={useDelivery(props.orderId)}
      skeleton={<CardSkeleton lineCount={1} />}
    >
      {(delivery) => <RiderCardContent {...props} delivery={delivery} />}
    </QueryState>
  )
}

function RiderCardContent({
  orderId,
  delivery,
  onChangeRider,
}: RiderCardProps & { delivery: Delivery }): ReactElement | null {
  const { t } = useTranslation('delivery')
  const { country } = useActiveBusiness()
  const { formatMoney } = useMoney()
  const [handover, setHandover] = useState<CashHandover | null>(null)
  if (!delivery.rider) return null

  const { rider, link, failureReason, heldCash, cashReceivedAt, hasPhoto } =
    delivery
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={rider.name} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {rider.name}
          </Text>
          <Text variant="caption">
            {t('rider.caption', { phone: formatPhone(rider.phone, country) })}
          </Text>
        </View>
        <IconButton
          icon="phone"
          label={t('rider.call', { name: rider.name })}
          onPress={() => openExternalUrl(`tel:${rider.phone}`)}
        />
      </View>
      {link && <RiderLinkActions link={link} onChangeRider={onChangeRider} />}
      {failureReason !== null && (
        <Notice
          tone="warning"
          title={t('rider.notDelivered')}
          message={failureReason}
        />
      )}
      {hasPhoto && <DeliveryPhoto orderId={orderId} />}
      {heldCash > 0 && (
        <>
          <Text weight="medium">
            {t('cash.heldBy', {
              name: rider.name,
              amount: formatMoney(heldCash),
            })}
          </Text>
          <Button
            variant="secondary"
            size="small"
            icon="check"
            label={t('cash.markReceived')}
            onPress={() =>
              setHandover({
                riderName: rider.name,
                amount: heldCash,
                orderIds: [orderId],
              })
            }
          />
        </>
      )}
      {cashReceivedAt !== null && (
        <View className="flex-row items-center gap-2">
          <Icon name="check-circle" size={16} color="success" />
          <Text color="success" className="flex-1">
            {t('cash.receivedAt', { time: formatDateTime(cashReceivedAt) })}
          </Text>
        </View>
      )}
      <ReceiveCashSheet handover={handover} onClose={() => setHandover(null)} />
    </Card>
  )
}

function RiderLinkActions({
  link,
  onChangeRider,
}: {
  link: NonNullable<Delivery['link']>
  onChangeRider: () => void
}): ReactElement {
  const { t } = useTranslation('delivery')
  const { shareSheet } = useDeviceServices()
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="small"
          icon="share-2"
          label={t('rider.shareLink')}
          className="min-w-[45%] grow"
          onPress={() => shareSheet.shareText(link.message)}
        />
        <Button
          variant="secondary"
          size="small"
          icon="external-link"
          label={t('rider.openLink')}
          className="min-w-[45%] grow"
          onPress={() => openExternalUrl(link.url)}
        />
      </View>
      <Text variant="caption">{t('rider.linkHint')}</Text>
      <Button
        variant="link"
        label={t('rider.change')}
        className="-my-2.5 self-start"
        onPress={onChangeRider}
      />
    </>
  )
}
