import { router } from 'expo-router'
import type { TFunction } from 'i18next'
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
import { joinLabels } from '@/lib/order-labels'
import { formatDateTime } from '@/utils/dates'

import type { StatementGroup } from './statement-groups'

const FEE_STYLE = { icon: 'percent', tone: 'neutral' } as const

const ENTRY_STYLES: Record<
  StatementEntry['type'],
  { icon: IconName; tone: Tone }
> = {
  sale: { icon: 'arrow-down-left', tone: 'success' },
  processor_fee: FEE_STYLE,
  platform_fee: FEE_STYLE,
  refund: { icon: 'corner-up-left', tone: 'danger' },
  dispute: { icon: 'credit-card', tone: 'danger' },
  payout: { icon: 'arrow-up-right', tone: 'info' },
  payout_return: { icon: 'rotate-ccw', tone: 'warning' },
}

const SOURCE_PATHS = { order: '/order', bill: '/bills', payout: null } as const

function getTitle(
  t: TFunction<'payouts'>,
  { type, source }: StatementEntry,
): string {
  const { label } = source
  if (type === 'refund' || type === 'dispute')
    return t(`statement.sources.${type}`, { label })
  if (source.type !== 'payout')
    return t(`statement.sources.${source.type}`, { label })
  return t(
    type === 'payout'
      ? 'statement.entries.payout'
      : 'statement.entries.payout_return',
  )
}

export const StatementCard = memo(function StatementCard({
  group: { entry, fees },
}: {
  group: StatementGroup
}): ReactElement {
  const { t } = useTranslation('payouts')
  const { formatMoney, formatAmount } = useMoney()
  const { type, source, customerName, receipt, method, createdAt } = entry
  const { balanceAfter } = fees.at(-1) ?? entry
  const netAmount = fees.reduce((sum, { amount }) => sum + amount, entry.amount)
  const sourcePath = SOURCE_PATHS[source.type]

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
            <Text variant="subheading">{getTitle(t, entry)}</Text>
            <Text
              variant="subheading"
              color={netAmount > 0 ? 'success' : 'foreground'}
            >
              {netAmount > 0 && '+'}
              {formatAmount(netAmount)}
            </Text>
          </View>
          <Text variant="caption" numberOfLines={2}>
            {joinLabels([
              customerName ?? source.label,
              formatDateTime(createdAt),
            ])}
          </Text>
        </View>
      </View>
      {type === 'sale' && (
        <View className="gap-1">
          <AmountRow
            label={joinLabels([t('statement.entries.sale'), receipt])}
            amount={formatAmount(entry.amount)}
          />
          {fees.map((fee) => (
            <AmountRow
              key={fee.type}
              label={
                fee.type === 'processor_fee'
                  ? t(`statement.processorFees.${method ?? 'card'}`)
                  : t('statement.entries.platform_fee')
              }
              amount={formatAmount(fee.amount)}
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
