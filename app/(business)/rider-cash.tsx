import { router } from 'expo-router'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
  ReceiveCashSheet,
  type CashHandover,
} from '@/components/delivery/receive-cash-sheet'
import { RiderCashCard } from '@/components/delivery/rider-cash-card'
import { QueryList, StackScreen } from '@/components/layout'
import { Card, EmptyState, ListSkeleton, Text } from '@/components/ui'
import { useRiderCash } from '@/hooks/use-delivery'
import { useMoney } from '@/hooks/use-money'

export default function RiderCashScreen(): ReactElement {
  const { t } = useTranslation('delivery')
  const { formatMoney } = useMoney()
  const query = useRiderCash()
  const [handover, setHandover] = useState<CashHandover | null>(null)
  const riders = useMemo(
    () => query.data?.pages.flatMap((page) => page.items) ?? [],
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
            <Card className="gap-0">
              <Text color="muted">{t('cash.total')}</Text>
              <Text variant="display">{formatMoney(totalAmount)}</Text>
            </Card>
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
