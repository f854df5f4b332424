import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SalesSummary } from '@/api/generated'
import { Badge, Card, Text } from '@/components/ui'
import { cn } from '@/utils/cn'
import { formatDate, formatWeekday } from '@/utils/dates'
import { formatNumber } from '@/utils/money'

import { LargeAmount } from './large-amount'
import { SalesChart } from './sales-chart'

export function MonthCard({
  sales: { month, days },
}: {
  sales: SalesSummary
}): ReactElement {
  const { t } = useTranslation('home')
  const [selectedDate, setSelectedDate] = useState<string | null>(null)
  const selectedDay = days.find(({ date }) => date === selectedDate)
  const axisLabels = [
    days[0] ? formatDate(days[0].date) : '',
    t('chart.period'),
    t('chart.today'),
  ]

  return (
    <Card className="gap-2">
      <View>
        {/* Stays in the layout under a selected day, so that the chart never moves. */}
        <View
          aria-hidden={Boolean(selectedDay)}
          className={cn(selectedDay && 'opacity-0')}
        >
          <Figure caption={t('month.title')} amount={month.netAmount}>
            <ChangeBadge percent={month.changePercent} />
          </Figure>
        </View>
        {selectedDay && (
          <View className="absolute inset-0">
            <Figure
              caption={`${formatWeekday(selectedDay.date)}, ${formatDate(selectedDay.date)} · ${t('orderCount', { count: selectedDay.orderCount })}`}
              amount={selectedDay.netAmount}
            />
          </View>
        )}
      </View>
      <SalesChart
        days={days}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      />
      <View className="flex-row justify-between">
        {axisLabels.map((label) => (
          <Text key={label} variant="caption" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        ))}
      </View>
    </Card>
  )
}

interface FigureProps {
  caption: string
  amount: number
  children?: ReactNode
}

function Figure({ caption, amount, children }: FigureProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-2 gap-y-1">
      <View className="max-w-full">
        <Text variant="caption" numberOfLines={1}>
          {caption}
        </Text>
        <LargeAmount variant="title" amount={amount} />
      </View>
      {children}
    </View>
  )
}

function ChangeBadge({
  percent,
}: {
  percent: number | null
}): ReactElement | null {
  const { t } = useTranslation('home')
  if (percent === null) return null
  const change = `${percent > 0 ? '+' : '−'}${formatNumber(Math.abs(percent))}%`
  return (
    <Badge
      tone={percent > 0 ? 'success' : 'neutral'}
      label={percent === 0 ? t('month.same') : t('month.change', { change })}
      className="mb-1"
    />
  )
}
