import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { BillDetail } from '@/api/generated'
import { ContactButtons } from '@/components/orders/contact-buttons'
import { DetailLine } from '@/components/orders/detail-line'
import { EarningsLines, RefundNotices } from '@/components/orders/earnings'
import { AmountRow, Card, Divider, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useMoney } from '@/hooks/use-money'
import { formatNumber } from '@/utils/money'
import { formatPhone } from '@/utils/phone'

import { BillStatusBadge, formatBillDate } from './bill-status'

export function BillCustomerCard({ bill }: { bill: BillDetail }): ReactElement {
  const { country } = useActiveBusiness()
  return (
    <Card>
      <View className="flex-row items-start justify-between gap-3">
        <Text role="heading" variant="subheading" className="flex-1">
          {bill.customerName}
        </Text>
        <BillStatusBadge bill={bill} />
      </View>
      <View className="gap-1.5">
        <DetailLine icon="calendar" text={formatBillDate(bill)} />
        <DetailLine
          icon="smartphone"
          text={formatPhone(bill.customerPhone, country)}
        />
      </View>
      <ContactButtons
        phone={bill.customerPhone}
        whatsappUrl={bill.whatsappUrl}
      />
    </Card>
  )
}

export function BillLinesCard({ bill }: { bill: BillDetail }): ReactElement {
  const { t } = useTranslation('bills')
  const { formatAmount, formatMoney } = useMoney()
  return (
    <Card>
      {bill.lines.map(({ description, quantity, unitPrice, amount }, index) => (
        <View key={index} className="flex-row gap-3">
          <View className="flex-1 gap-0.5">
            <Text weight="medium">{description}</Text>
            <Text variant="caption">{`${formatNumber(quantity)} × ${formatMoney(unitPrice)}`}</Text>
          </View>
          <Text weight="medium">{formatAmount(amount)}</Text>
        </View>
      ))}
      <Divider />
      <AmountRow
        variant="total"
        label={t(bill.earnings ? 'customerPaid' : 'total')}
        amount={formatMoney(bill.total)}
      />
      {bill.earnings && <EarningsLines earnings={bill.earnings} />}
      <RefundNotices refunds={bill.refunds} />
    </Card>
  )
}
