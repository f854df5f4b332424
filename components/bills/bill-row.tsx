import { useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { BillSummary } from '@/api/generated'
import { getBillOptions } from '@/api/generated/@tanstack/react-query.gen'
import { Avatar, Card, Text } from '@/components/ui'
import { useBillPath } from '@/hooks/use-bills'
import { useMoney } from '@/hooks/use-money'
import { joinLabels } from '@/lib/order-labels'
import { cn } from '@/utils/cn'

import { BillStatusBadge, formatBillDate } from './bill-status'

export const BillRow = memo(function BillRow({
  bill,
}: {
  bill: BillSummary
}): ReactElement {
  const { t } = useTranslation('bills')
  const { formatMoney } = useMoney()
  const queryClient = useQueryClient()
  const path = useBillPath(bill.id)
  const { description, lineCount } = bill
  return (
    <Card
      className="flex-row p-3"
      onPress={() => router.push(`/bills/${bill.id}`)}
      onPressIn={() => void queryClient.prefetchQuery(getBillOptions({ path }))}
    >
      <Avatar name={bill.customerName} />
      <View className="flex-1 gap-1.5">
        <View>
          <View className="flex-row flex-wrap gap-x-2">
            <Text
              variant="subheading"
              numberOfLines={1}
              className="min-w-20 flex-1"
            >
              {bill.customerName}
            </Text>
            <Text
              variant="subheading"
              className={cn(
                bill.status === 'void' && 'text-muted line-through',
              )}
            >
              {formatMoney(bill.total)}
            </Text>
          </View>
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
          <BillStatusBadge status={bill.status} />
          <Text variant="caption">{formatBillDate(bill)}</Text>
        </View>
      </View>
    </Card>
  )
})
