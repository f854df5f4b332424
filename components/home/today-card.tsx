import dayjs from 'dayjs'
import { router } from 'expo-router'
import type { TFunction } from 'i18next'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Home, SalesSummary } from '@/api/generated'
import { Icon, Pressable, Text } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { formatDate, formatWeekday } from '@/utils/dates'

import { AmountCard } from './amount-card'

interface TodayCardProps {
  today: SalesSummary['today']
  payout: Home['payout']
}

const DAYS_PER_WEEK = 7

function describeOrders(
  t: TFunction<'home'>,
  { orderCount, orderCountChange }: SalesSummary['today'],
): string {
  if (orderCount === 0) return t('today.noOrders')
  const values = {
    orders: t('orderCount', { count: orderCount }),
    difference: Math.abs(orderCountChange),
  }
  if (orderCountChange === 0) return t('today.same', values)
  return t(orderCountChange > 0 ? 'today.more' : 'today.fewer', values)
}

function describePayout(
  t: TFunction<'home'>,
  date: string | null,
  today: string,
): string {
  if (date === null) return t('payout.balance')
  const dayCount = dayjs(date).diff(today, 'day')
  if (dayCount === 0) return t('payout.today')
  if (dayCount === 1) return t('payout.tomorrow')
  return t('payout.next', {
    day: dayCount < DAYS_PER_WEEK ? formatWeekday(date) : formatDate(date),
  })
}

export function TodayCard({ today, payout }: TodayCardProps): ReactElement {
  const { t } = useTranslation('home')
  const { formatMoney } = useMoney()
  const hasTrend = today.orderCount > 0 && today.orderCountChange !== 0
  const trendIcon = today.orderCountChange > 0 ? 'trending-up' : 'trending-down'
  return (
    <AmountCard
      label={t('today.title')}
      amount={today.netAmount}
      detail={{
        icon: hasTrend ? trendIcon : 'shopping-bag',
        text: describeOrders(t, today),
      }}
    >
      {payout && (
        <Pressable
          className="min-h-11 flex-row items-center gap-2 bg-black/10 py-2 pl-4 pr-3 active:scale-100"
          onPress={() => router.push('/payouts')}
        >
          <Text color="on-primary" className="flex-1">
            {describePayout(t, payout.date, today.date)}
          </Text>
          <Text color="on-primary" weight="semibold">
            {formatMoney(payout.amount)}
          </Text>
          <Icon name="chevron-right" size={16} color="on-primary" />
        </Pressable>
      )}
    </AmountCard>
  )
}
