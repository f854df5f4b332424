import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CampaignList } from '@/components/campaigns/campaign-list'
import { SubscriberList } from '@/components/campaigns/subscriber-list'
import { StackScreen } from '@/components/layout'
import { Button, FilterChips, SearchField } from '@/components/ui'
import { useHasFeature } from '@/hooks/use-active-business'
import { useSubscriberCount } from '@/hooks/use-campaigns'

type Tab = 'campaigns' | 'subscribers'

export default function EmailMarketingScreen(): ReactElement {
  const { t } = useTranslation('campaigns')
  const isUnlocked = useHasFeature('campaigns')
  const subscriberCount = useSubscriberCount()
  const [tab, setTab] = useState<Tab>(isUnlocked ? 'campaigns' : 'subscribers')
  const [search, setSearch] = useState('')

  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      toolbar={
        <>
          <FilterChips<Tab>
            value={tab}
            onChange={setTab}
            options={[
              {
                value: 'campaigns',
                label: t('tabs.campaigns'),
                icon: isUnlocked ? undefined : 'lock',
              },
              {
                value: 'subscribers',
                label: t('tabs.subscribers'),
                count: subscriberCount,
              },
            ]}
          />
          {tab === 'subscribers' &&
            (subscriberCount !== 0 || search !== '') && (
              <SearchField
                value={search}
                onChange={setSearch}
                placeholder={t('subscribers.search')}
              />
            )}
        </>
      }
      footer={
        tab === 'campaigns' &&
        isUnlocked && (
          <Button
            icon="edit-3"
            label={t('newCampaign')}
            onPress={() => router.push('/campaigns/new')}
          />
        )
      }
    >
      {tab === 'campaigns' ? (
        <CampaignList />
      ) : (
        <SubscriberList search={search} onClearSearch={() => setSearch('')} />
      )}
    </StackScreen>
  )
}
