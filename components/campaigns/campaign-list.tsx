import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { CampaignSummary } from '@/api/generated'
import { QueryList } from '@/components/layout'
import {
  Card,
  CardSkeleton,
  EmptyState,
  PlanNotice,
  Text,
} from '@/components/ui'
import { useHasFeature } from '@/hooks/use-active-business'
import { useCampaigns } from '@/hooks/use-campaigns'
import { usePagedItems } from '@/hooks/use-paged-items'
import { formatRelativeTime } from '@/utils/dates'
import { formatNumber } from '@/utils/money'

import { CampaignIllustration, CampaignLock } from './campaign-lock'
import { CampaignBadge, CampaignProgress } from './campaign-status'

const CampaignRow = memo(function CampaignRow({
  campaign,
}: {
  campaign: CampaignSummary
}): ReactElement {
  const { t } = useTranslation('campaigns')
  const time = formatRelativeTime(campaign.updatedAt)
  const counts = {
    sentCount: formatNumber(campaign.sentCount),
    recipientCount: formatNumber(campaign.recipientCount),
  }
  return (
    <Card onPress={() => router.push(`/campaigns/${campaign.id}`)}>
      <View className="gap-0.5">
        <Text
          variant="subheading"
          color={campaign.subject ? 'foreground' : 'muted'}
          numberOfLines={2}
        >
          {campaign.subject || t('noSubject')}
        </Text>
        {campaign.excerpt ? (
          <Text color="muted" numberOfLines={2}>
            {campaign.excerpt}
          </Text>
        ) : null}
      </View>
      {campaign.status === 'sending' && (
        <CampaignProgress campaign={campaign} />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <CampaignBadge campaign={campaign} />
        <Text variant="caption">
          {campaign.status === 'draft'
            ? time
            : `${t('sentOf', counts)} · ${time}`}
        </Text>
      </View>
    </Card>
  )
})

export function CampaignList(): ReactElement {
  const { t } = useTranslation('campaigns')
  const isUnlocked = useHasFeature('campaigns')
  const query = useCampaigns()
  const campaigns = usePagedItems(query.data)

  return (
    <QueryList
      query={query}
      items={campaigns}
      keyExtractor={(campaign) => campaign.id}
      renderItem={({ item }) => <CampaignRow campaign={item} />}
      skeleton={
        <>
          <CardSkeleton />
          <CardSkeleton />
          <CardSkeleton />
        </>
      }
      header={
        !isUnlocked &&
        campaigns.length > 0 && (
          <PlanNotice
            title={t('paused.title')}
            message={t('paused.message')}
            requiredPlan="business"
          />
        )
      }
      empty={
        isUnlocked ? (
          <EmptyState
            illustration={<CampaignIllustration />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        ) : (
          <CampaignLock />
        )
      }
    />
  )
}
