import { memo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Subscriber } from '@/api/generated'
import { QueryList } from '@/components/layout'
import { SiteShareSheet } from '@/components/sharing/site-share-sheet'
import {
  Avatar,
  Badge,
  Card,
  CardFan,
  EmptyState,
  NoResults,
  Text,
} from '@/components/ui'
import { useSubscribers } from '@/hooks/use-campaigns'
import { useDisclosure } from '@/hooks/use-disclosure'
import { usePagedItems } from '@/hooks/use-paged-items'
import { formatDate } from '@/utils/dates'

import { SubscriberSheet } from './subscriber-sheet'

interface SubscriberRowProps {
  subscriber: Subscriber
  onPress: (subscriber: Subscriber) => void
}

const SubscriberRow = memo(function SubscriberRow({
  subscriber,
  onPress,
}: SubscriberRowProps): ReactElement {
  const { t } = useTranslation('campaigns')
  return (
    <Card
      className="flex-row items-center py-3"
      onPress={() => onPress(subscriber)}
    >
      <Avatar name={subscriber.email} size={40} />
      <View className="flex-1 items-start gap-0.5">
        <Text
          weight="semibold"
          color={subscriber.unsubscribed ? 'muted' : 'foreground'}
          numberOfLines={1}
          className="self-stretch"
        >
          {subscriber.email}
        </Text>
        {subscriber.unsubscribed ? (
          <Badge tone="neutral" label={t('subscribers.unsubscribed')} />
        ) : (
          <Text variant="caption">
            {t(`subscribers.source.${subscriber.source}`)} ·{' '}
            {formatDate(subscriber.consentedAt)}
          </Text>
        )}
      </View>
    </Card>
  )
})

export function SubscriberList({
  search,
  onClearSearch,
}: {
  search: string
  onClearSearch: () => void
}): ReactElement {
  const { t } = useTranslation('campaigns')
  const query = useSubscribers(search)
  const subscribers = usePagedItems(query.data)
  const [selectedSubscriber, setSelectedSubscriber] =
    useState<Subscriber | null>(null)
  const shareSheet = useDisclosure()

  return (
    <>
      <QueryList
        query={query}
        items={subscribers}
        keyExtractor={(subscriber) => subscriber.email}
        renderItem={({ item }) => (
          <SubscriberRow subscriber={item} onPress={setSelectedSubscriber} />
        )}
        empty={
          search ? (
            <NoResults query={search} onClear={onClearSearch} />
          ) : (
            <EmptyState
              illustration={<CardFan icons={['at-sign', 'users', 'heart']} />}
              title={t('subscribers.empty.title')}
              message={t('subscribers.empty.message')}
              action={{
                label: t('subscribers.empty.action'),
                icon: 'share-2',
                onPress: shareSheet.open,
              }}
            />
          )
        }
      />
      <SubscriberSheet
        subscriber={selectedSubscriber}
        onClose={() => setSelectedSubscriber(null)}
      />
      <SiteShareSheet isOpen={shareSheet.isOpen} onClose={shareSheet.close} />
    </>
  )
}
