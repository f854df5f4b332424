import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { BillStatus } from '@/api/generated'
import { BillRow } from '@/components/bills/bill-row'
import { UnpaidTotalCard } from '@/components/bills/unpaid-total-card'
import { QueryList, StackScreen } from '@/components/layout'
import { Button, CardFan, EmptyState, FilterChips } from '@/components/ui'
import { useBills, useBillTotals } from '@/hooks/use-bills'
import { usePagedItems } from '@/hooks/use-paged-items'

export default function BillsScreen(): ReactElement {
  const { t } = useTranslation('bills')
  const [filter, setFilter] = useState<BillStatus | 'all'>('all')
  const query = useBills(filter === 'all' ? undefined : filter)
  const totalsQuery = useBillTotals()
  const bills = usePagedItems(query.data)
  const { counts = [], amounts } = totalsQuery.data ?? {}
  const hasBills = counts.some(({ count }) => count > 0)

  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      toolbar={
        hasBills && (
          <FilterChips
            value={filter}
            onChange={setFilter}
            options={[
              { value: 'all', label: t('all') },
              ...counts.map(({ status, count }) => ({
                value: status,
                label: t(`status.${status}`),
                count,
              })),
            ]}
          />
        )
      }
      footer={
        <Button
          icon="plus"
          label={t('new.title')}
          requiresConnection
          onPress={() => router.push('/bills/new')}
        />
      }
    >
      <QueryList
        query={query}
        items={bills}
        keyExtractor={(bill) => bill.id}
        renderItem={({ item }) => <BillRow bill={item} />}
        onRefresh={() => Promise.all([query.refetch(), totalsQuery.refetch()])}
        header={
          filter === 'all' && amounts && amounts.unpaid > 0 ? (
            <UnpaidTotalCard amounts={amounts} />
          ) : undefined
        }
        empty={
          <EmptyState
            illustration={<CardFan icons={['send', 'file-text', 'check']} />}
            title={t(`empty.${filter}.title`)}
            message={t(`empty.${filter}.message`)}
          />
        }
      />
    </StackScreen>
  )
}
