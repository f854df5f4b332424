import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { InboxTab } from '@/api/generated'
import { TabScreen } from '@/components/layout'
import { ActionItemRow } from '@/components/orders/action-item-row'
import { InboxEmptyState } from '@/components/orders/inbox-empty-state'
import { OrderList } from '@/components/orders/order-list'
import { FilterChips, NoResults, SearchField } from '@/components/ui'
import { useOrderCounts } from '@/hooks/use-order-counts'
import { useActionItems, useOrders } from '@/hooks/use-orders'

const TAB_COUNT_KEYS = {
  needs_action: 'needsAction',
  paid: 'paid',
  out: 'out',
  done: 'done',
  all: 'total',
} as const
const TABS = Object.keys(TAB_COUNT_KEYS) as InboxTab[]

export default function OrdersScreen(): ReactElement {
  const { t } = useTranslation('orders')
  const params = useLocalSearchParams<{ tab?: string }>()
  const tab = TABS.find((name) => name === params.tab) ?? 'needs_action'

  // A link to another tab must not land on the previous search.
  const [tabSearch, setTabSearch] = useState({ tab, text: '' })
  if (tabSearch.tab !== tab) setTabSearch({ tab, text: '' })
  const search = tabSearch.text
  const setSearch = (text: string): void => setTabSearch({ tab, text })

  const query = useOrders(tab, search)
  const countsQuery = useOrderCounts()
  const itemsQuery = useActionItems()
  const counts = countsQuery.data
  const actionItems =
    tab === 'needs_action' && !search ? (itemsQuery.data?.items ?? []) : []

  function selectTab(nextTab: InboxTab): void {
    setSearch('')
    router.setParams({ tab: nextTab })
  }

  function renderEmpty(): ReactNode {
    if (search)
      return <NoResults query={search} onClear={() => setSearch('')} />
    if (actionItems.length > 0) return null
    return (
      <InboxEmptyState
        tab={counts?.total === 0 ? 'all' : tab}
        onShowAll={() => selectTab('all')}
      />
    )
  }

  return (
    <TabScreen
      title={t('title')}
      isScrollable={false}
      toolbar={
        <>
          <SearchField
            value={search}
            onChange={setSearch}
            placeholder={t('search')}
          />
          <FilterChips
            options={TABS.map((value) => ({
              value,
              label: t(`tab.${value}`),
              count: counts?.[TAB_COUNT_KEYS[value]],
            }))}
            value={search ? 'all' : tab}
            onChange={selectTab}
          />
        </>
      }
    >
      <OrderList
        key={`${tab}:${search}`}
        query={query}
        empty={renderEmpty()}
        header={
          actionItems.length > 0 &&
          actionItems.map((item) => <ActionItemRow key={item.id} item={item} />)
        }
        onRefresh={() =>
          Promise.all([
            query.refetch(),
            countsQuery.refetch(),
            itemsQuery.refetch(),
          ])
        }
      />
    </TabScreen>
  )
}
