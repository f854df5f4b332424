import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { StatementEntry } from '@/api/generated'
import {
  AmountRow,
  Card,
  Divider,
  IconTile,
  Text,
  type IconName,
} from '@/components/ui'
import type { Tone } from '@/constants/theme.constant'
import { useMoney } from '@/hooks/use-money'
import { formatDateTime } from '@/utils/dates'

import type { StatementGroup } from './statement-groups'

const SALE_STYLE = { icon: 'arrow-down-left', tone: 'success' } as const

const ENTRY_STYLES: Record<
  StatementEntry['type'],
  { icon: IconName; tone: Tone }
> = {
  sale: SALE_STYLE,
  processor_fee: SALE_STYLE,
  platform_fee: SALE_STYLE,
  refund: { icon: 'corner-up-left', tone: 'danger' },
  payout: { icon: 'arrow-up-right', tone: 'info' },
  payout_return: { icon: 'rotate-ccw', tone: 'warning' },
}

const SOURCE_PATHS = { order: '/order', bill: '/bills', payout: null } as const

export const StatementCard = memo(function StatementCard({
  group,
}: {
  group: StatementGroup
}): ReactElement {
  const { t } = useTranslation('payouts')
  const { formatMoney, formatAmount } = useMoney()
  const [{ type, source, customerName, receipt, createdAt, balanceAfter }] =
    group
  const netAmount = group.reduce((sum, { amount }) => sum + amount, 0)
  const sourcePath = SOURCE_PATHS[source.type]
  const title =
    type === 'payout' || type === 'payout_return'
      ? t(`statement.entries.${type}`)
      : t(
          `statement.sources.${type === 'refund' ? type : source.type === 'bill' ? 'bill' : 'order'}`,
          { label: source.label },
        )
  const details = [customerName ?? source.label, formatDateTime(createdAt)]

  function getEntryLabel(entry: StatementEntry): string {
    if (entry.type === 'processor_fee')
      return t(`statement.processorFees.${entry.method ?? 'card'}`)
    const label = t(`statement.entries.${entry.type}`)
    return entry.type === 'sale' && receipt ? `${label} · ${receipt}` : label
  }

  return (
    <Card
      onPress={
        sourcePath ? () => router.push(`${sourcePath}/${source.id}`) : undefined
      }
    >
      <View className="flex-row items-center gap-3">
        <IconTile {...ENTRY_STYLES[type]} />
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="subheading">{title}</Text>
            <Text
              variant="subheading"
              color={netAmount > 0 ? 'success' : 'foreground'}
            >
              {netAmount > 0 && '+'}
              {formatAmount(netAmount)}
            </Text>
          </View>
          <Text variant="caption" numberOfLines={2}>
            {details.join(' · ')}
          </Text>
        </View>
      </View>
      {group.length > 1 && (
        <View className="gap-1">
          {[...group].reverse().map((entry) => (
            <AmountRow
              key={entry.type}
              label={getEntryLabel(entry)}
              amount={formatAmount(entry.amount)}
            />
          ))}
        </View>
      )}
      <Divider />
      <AmountRow
        label={t('statement.balanceAfter')}
        amount={formatMoney(balanceAfter)}
      />
    </Card>
  )
})
