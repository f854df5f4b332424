import { router } from 'expo-router'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
  ReceiveCashSheet,
  type CashHandover,
} from '@/components/delivery/receive-cash-sheet'
import { RiderCashCard } from '@/components/delivery/rider-cash-card'
import { AmountCard } from '@/components/home/amount-card'
import { QueryList, StackScreen } from '@/components/layout'
import { EmptyState, ListSkeleton } from '@/components/ui'
import { useRiderCash } from '@/hooks/use-delivery'
import { listUniqueItems } from '@/lib/paged-query'

export default function RiderCashScreen(): ReactElement {
  const { t } = useTranslation('delivery')
  const query = useRiderCash()
  const [handover, setHandover] = useState<CashHandover | null>(null)
  const riders = useMemo(
    () => listUniqueItems(query.data, ({ phone }) => phone),
    [query.data],
  )
  const totalAmount = query.data?.pages[0]?.totalAmount ?? 0

  return (
    <StackScreen title={t('cash.title')} isScrollable={false}>
      <QueryList
        query={query}
        items={riders}
        keyExtractor={(rider) => rider.phone}
        renderItem={({ item }) => (
          <RiderCashCard rider={item} onReceive={setHandover} />
        )}
        skeleton={<ListSkeleton rowCount={3} />}
        header={
          totalAmount > 0 && (
            <AmountCard label={t('cash.total')} amount={totalAmount} />
          )
        }
        empty={
          <EmptyState
            icon="check-circle"
            tone="success"
            title={t('cash.empty.title')}
            message={t('cash.empty.message')}
            action={{
              label: t('cash.empty.action'),
              variant: 'secondary',
              onPress: () => router.dismissTo('/orders?tab=out'),
            }}
          />
        }
      />
      <ReceiveCashSheet handover={handover} onClose={() => setHandover(null)} />
    </StackScreen>
  )
}
