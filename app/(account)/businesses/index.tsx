import { Redirect, router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BusinessCard } from '@/components/businesses/business-card'
import { QueryState, StackScreen } from '@/components/layout'
import { SettingsButton } from '@/components/settings/settings-button'
import { Button, ListSkeleton, Notice } from '@/components/ui'
import { useBusinesses } from '@/hooks/use-businesses'
import { useActiveBusinessStore } from '@/stores/active-business.store'

export default function BusinessPickerScreen(): ReactElement {
  const { t } = useTranslation('businesses')
  const activeBusinessId = useActiveBusinessStore((state) => state.businessId)
  const query = useBusinesses()

  const hasNoMembership =
    query.data?.items.length === 0 && query.data.pausedItems.length === 0
  if (hasNoMembership && !query.isFetching) {
    return <Redirect href="/businesses/new" />
  }

  return (
    <StackScreen
      title={t('picker.title')}
      hasBackButton={activeBusinessId !== null}
      headerRight={<SettingsButton />}
      onRefresh={query.refetch}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t('picker.add')}
          onPress={() => router.push('/businesses/new')}
        />
      }
    >
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({ items, pausedItems }) => (
          <>
            {pausedItems.map(({ id, name }) => (
              <Notice
                key={id}
                tone="warning"
                icon="pause-circle"
                title={t('staffAccess.pausedTitle', { name })}
                message={t('staffAccess.pausedMessage')}
              />
            ))}
            {items.map((business) => (
              <BusinessCard
                key={business.id}
                business={business}
                isActive={business.id === activeBusinessId}
              />
            ))}
          </>
        )}
      </QueryState>
    </StackScreen>
  )
}
