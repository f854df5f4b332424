import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Customer } from '@/api/generated'
import { ContactButtons } from '@/components/orders/contact-buttons'
import { DetailLine } from '@/components/orders/detail-line'
import { AmountRow, Avatar, Card, Divider, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useMoney } from '@/hooks/use-money'
import { formatNumber } from '@/utils/money'
import { formatPhone } from '@/utils/phone'

export function CustomerCard({
  customer,
}: {
  customer: Customer
}): ReactElement {
  const { t } = useTranslation('customers')
  const { country } = useActiveBusiness()
  const { formatMoney } = useMoney()
  const { name, phone } = customer

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={56} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text selectable color="muted">
            {formatPhone(phone, country)}
          </Text>
        </View>
      </View>
      <DetailLine
        icon="map-pin"
        text={[customer.areaName, customer.address].filter(Boolean).join(', ')}
      />
      <ContactButtons
        phone={phone}
        whatsappUrl={`https://wa.me/${phone.replace('+', '')}`}
      />
      <Divider />
      <View className="gap-1.5">
        <AmountRow
          label={t('orders')}
          amount={formatNumber(customer.orderCount)}
        />
        <AmountRow
          label={t('failedDeliveries')}
          amount={formatNumber(customer.failedDeliveryCount)}
        />
        <AmountRow
          variant="total"
          label={t('spent')}
          amount={formatMoney(customer.amountSpent)}
        />
      </View>
    </Card>
  )
}
