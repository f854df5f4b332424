import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CustomerRow } from '@/components/customers/customer-row'
import { QueryList, StackScreen } from '@/components/layout'
import { EmptyState, NoResults, SearchField } from '@/components/ui'
import { useCustomers } from '@/hooks/use-customers'

export default function CustomersScreen(): ReactElement {
  const { t } = useTranslation(['customers', 'orders'])
  const [search, setSearch] = useState('')
  const { query, customers } = useCustomers(search)

  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      toolbar={
        <SearchField
          value={search}
          onChange={setSearch}
          placeholder={t('search')}
        />
      }
    >
      <QueryList
        key={search}
        query={query}
        items={customers}
        keyExtractor={(customer) => customer.phone}
        renderItem={({ item }) => <CustomerRow customer={item} />}
        empty={
          search ? (
            <NoResults query={search} onClear={() => setSearch('')} />
          ) : (
            <EmptyState
              icon="users"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{
                label: t('orders:new.title'),
                icon: 'plus',
                onPress: () => router.push('/order/new'),
              }}
            />
          )
        }
      />
    </StackScreen>
  )
}
