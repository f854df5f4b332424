import { useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { BillSummary } from '@/api/generated'
import { getBillOptions } from '@/api/generated/@tanstack/react-query.gen'
import { RowHeading } from '@/components/orders/row-heading'
import { Avatar, Card, Text } from '@/components/ui'
import { useBillPath } from '@/hooks/use-bills'
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen'
import { joinLabels } from '@/lib/order-labels'

import { BillStatusBadge, formatBillDate } from './bill-status'

export const BillRow = memo(function BillRow({
  bill,
}: {
  bill: BillSummary
}): ReactElement {
  const { t } = useTranslation('bills')
  const queryClient = useQueryClient()
  const path = useBillPath(bill.id)
  const isNarrow = useIsNarrowScreen()
  const { description, lineCount } = bill
  return (
    <Card
      className="flex-row p-3"
      onPress={() => router.push(`/bills/${bill.id}`)}
      onPressIn={() => void queryClient.prefetchQuery(getBillOptions({ path }))}
    >
      {!isNarrow && <Avatar name={bill.customerName} />}
      <View className="flex-1 gap-1.5">
        <View>
          <RowHeading
            name={bill.customerName}
            total={bill.total}
            isVoid={bill.status === 'void'}
          />
          <Text variant="caption" numberOfLines={1}>
            {joinLabels([
              bill.number,
              lineCount > 1
                ? t('moreLines', { description, extraCount: lineCount - 1 })
                : description,
            ])}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <BillStatusBadge bill={bill} />
          <Text variant="caption">{formatBillDate(bill)}</Text>
        </View>
      </View>
    </Card>
  )
})
