import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { LoadingScreen, QueryList, StackScreen } from '@/components/layout'
import { BalanceCard } from '@/components/payouts/balance-card'
import { PayOutButton } from '@/components/payouts/pay-out-button'
import { PayoutNotice } from '@/components/payouts/payout-notice'
import { PayoutRow } from '@/components/payouts/payout-row'
import { PayoutSettings } from '@/components/payouts/payout-settings'
import { PayoutSheet } from '@/components/payouts/payout-sheet'
import {
  CardSkeleton,
  EmptyState,
  ListSkeleton,
  SectionTitle,
} from '@/components/ui'
import { usePagedItems } from '@/hooks/use-paged-items'
import { usePayouts, usePayoutSummary } from '@/hooks/use-payouts'

export default function PayoutsScreen(): ReactElement {
  const { t } = useTranslation('payouts')
  const summaryQuery = usePayoutSummary()
  const payoutsQuery = usePayouts()
  const [selectedId, setSelectedId] = useState<string>()
  const summary = summaryQuery.data
  const payouts = usePagedItems(payoutsQuery.data)

  if (!summary) {
    return (
      <LoadingScreen
        title={t('title')}
        query={summaryQuery}
        skeleton={
          <>
            <CardSkeleton lineCount={3} />
            <ListSkeleton rowCount={4} />
          </>
        }
      />
    )
  }

  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      footer={<PayOutButton summary={summary} />}
    >
      <QueryList
        query={payoutsQuery}
        items={payouts}
        keyExtractor={(payout) => payout.id}
        renderItem={({ item }) => (
          <PayoutRow payout={item} onSelect={setSelectedId} />
        )}
        onRefresh={() =>
          Promise.all([summaryQuery.refetch(), payoutsQuery.refetch()])
        }
        header={
          <>
            <BalanceCard summary={summary} />
            <PayoutNotice summary={summary} />
            <PayoutSettings summary={summary} />
            <SectionTitle title={t('history.title')} />
          </>
        }
        empty={
          <EmptyState
            icon="send"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            className="pt-4"
          />
        }
      />
      <PayoutSheet
        payout={payouts.find(({ id }) => id === selectedId)}
        onClose={() => setSelectedId(undefined)}
      />
    </StackScreen>
  )
}
