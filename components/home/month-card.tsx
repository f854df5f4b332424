import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SalesSummary } from '@/api/generated'
import { Badge, Card, Text } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { formatDate, formatWeekday } from '@/utils/dates'
import { formatNumber } from '@/utils/money'

import { SalesChart } from './sales-chart'

export function MonthCard({
  sales: { month, days },
}: {
  sales: SalesSummary
}): ReactElement {
  const { t } = useTranslation('home')
  const { formatMoney } = useMoney()
  const [selectedDate, setSelectedDate] = useState<string | null>(null)
  const selectedDay = days.find(({ date }) => date === selectedDate)

  return (
    <Card className="gap-2">
      <View>
        <Text variant="caption">
          {selectedDay
            ? `${formatWeekday(selectedDay.date)}, ${formatDate(selectedDay.date)}`
            : t('month.title')}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="title">
            {formatMoney((selectedDay ?? month).netAmount)}
          </Text>
          {selectedDay ? (
            <Badge label={t('orderCount', { count: selectedDay.orderCount })} />
          ) : (
            <ChangeBadge percent={month.changePercent} />
          )}
        </View>
      </View>
      <SalesChart
        days={days}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      />
      <View className="flex-row justify-between">
        <Text variant="caption">{days[0] && formatDate(days[0].date)}</Text>
        <Text variant="caption">{t('chart.period')}</Text>
        <Text variant="caption">{t('chart.today')}</Text>
      </View>
    </Card>
  )
}

function ChangeBadge({
  percent,
}: {
  percent: number | null
}): ReactElement | null {
  const { t } = useTranslation('home')
  if (percent === null) return null
  if (percent === 0) return <Badge label={t('month.same')} />
  const change = `${percent > 0 ? '+' : '−'}${formatNumber(Math.abs(percent))}%`
  return (
    <Badge
      tone={percent > 0 ? 'success' : 'neutral'}
      label={t('month.change', { change })}
    />
  )
}
