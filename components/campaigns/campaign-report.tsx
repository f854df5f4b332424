import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Campaign } from '@/api/generated'
import { resendCampaignMutation } from '@/api/generated/@tanstack/react-query.gen'
import { StackScreen } from '@/components/layout'
import {
  AmountRow,
  Button,
  Card,
  Divider,
  ListGroup,
  ListRow,
  Notice,
  Text,
} from '@/components/ui'
import { useActiveBusiness, useHasFeature } from '@/hooks/use-active-business'
import { useCopyCampaign } from '@/hooks/use-campaigns'
import { showToast } from '@/lib/toast'
import { formatDateTime } from '@/utils/dates'
import { formatNumber } from '@/utils/money'

import { CampaignBadge, CampaignProgress } from './campaign-status'

function DeliveryCard({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation('campaigns')
  const { recipientCount, sentCount, failedCount, updatedAt } = campaign
  const isSending = campaign.status === 'sending'
  const otherCount = recipientCount - sentCount - failedCount

  return (
    <Card>
      <View className="flex-row items-center justify-between gap-3">
        <CampaignBadge campaign={campaign} />
        <Text variant="caption">{formatDateTime(updatedAt)}</Text>
      </View>
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          {campaign.subject}
        </Text>
        <Text color="muted" numberOfLines={2}>
          {campaign.excerpt}
        </Text>
      </View>
      <Divider />
      <View>
        <Text variant="display">{formatNumber(sentCount)}</Text>
        <Text color="muted">
          {t('report.sentOf', {
            count: recipientCount,
            total: formatNumber(recipientCount),
          })}
        </Text>
      </View>
      {isSending && <CampaignProgress campaign={campaign} />}
      {sentCount < recipientCount && (
        <View className="gap-1.5">
          {otherCount > 0 && (
            <AmountRow
              label={isSending ? t('report.waiting') : t('report.skipped')}
              amount={formatNumber(otherCount)}
            />
          )}
          {failedCount > 0 && (
            <AmountRow
              label={t('report.failed')}
              amount={formatNumber(failedCount)}
            />
          )}
        </View>
      )}
    </Card>
  )
}

export function CampaignReport({
  campaign,
}: {
  campaign: Campaign
}): ReactElement {
  const { t } = useTranslation('campaigns')
  const { id: businessId } = useActiveBusiness()
  const isUnlocked = useHasFeature('campaigns')
  const { id: campaignId, subject, bodyHtml } = campaign
  const resend = useMutation({
    ...resendCampaignMutation(),
    onSuccess: () => showToast(t('report.resending')),
  })
  const copyCampaign = useCopyCampaign()

  return (
    <StackScreen
      title={t('report.title')}
      footer={
        campaign.canResend && (
          <Button
            icon="refresh-cw"
            label={t('report.resend')}
            isLoading={resend.isPending}
            requiresConnection
            onPress={() => resend.mutate({ path: { businessId, campaignId } })}
          />
        )
      }
    >
      <DeliveryCard campaign={campaign} />
      {campaign.hasPendingEmails && (
        <Notice message={t('report.sendingNotice')} />
      )}
      {campaign.canResend && (
        <Notice tone="danger" message={t('report.failedNotice')} />
      )}
      <ListGroup>
        <ListRow
          icon="eye"
          tone="info"
          title={t('report.view')}
          onPress={() => router.push(`/campaigns/${campaignId}/preview`)}
        />
        {isUnlocked && (
          <ListRow
            icon="copy"
            tone="info"
            title={t('report.copy')}
            isDisabled={copyCampaign.isPending}
            onPress={() => copyCampaign.mutate({ subject, bodyHtml })}
          />
        )}
      </ListGroup>
    </StackScreen>
  )
}
