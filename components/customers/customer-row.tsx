import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Customer } from '@/api/generated'
import { RowHeading } from '@/components/orders/row-heading'
import { Avatar, Badge, Card, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { joinLabels } from '@/lib/order-labels'
import { formatPhone } from '@/utils/phone'

export const CustomerRow = memo(function CustomerRow({
  customer,
}: {
  customer: Customer
}): ReactElement {
  const { t } = useTranslation('customers')
  const { country } = useActiveBusiness()
  const { name, phone, isBlocked, failedDeliveryCount } = customer

  return (
    <Card
      className="flex-row items-center p-3"
      onPress={() => router.push(`/customers/${encodeURIComponent(phone)}`)}
    >
      <Avatar name={name} />
      <View className="flex-1">
        <RowHeading name={name} total={customer.amountSpent} />
        <Text variant="caption">
          {joinLabels([
            formatPhone(phone, country),
            t('orderCount', { count: customer.orderCount }),
          ])}
        </Text>
        {(isBlocked || failedDeliveryCount > 0) && (
          <View className="flex-row flex-wrap gap-1.5 pt-1.5">
            {isBlocked && <Badge tone="danger" label={t('blocked')} />}
            {failedDeliveryCount > 0 && (
              <Badge
                tone="warning"
                label={t('failedCount', { count: failedDeliveryCount })}
              />
            )}
          </View>
        )}
      </View>
    </Card>
  )
})
