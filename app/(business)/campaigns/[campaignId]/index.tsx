import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Campaign } from '@/api/generated'
import { CampaignComposer } from '@/components/campaigns/campaign-composer'
import { CampaignReport } from '@/components/campaigns/campaign-report'
import { LoadingScreen } from '@/components/layout'
import { CardSkeleton } from '@/components/ui'
import { useCampaign } from '@/hooks/use-campaigns'

export default function CampaignScreen(): ReactElement {
  const { t } = useTranslation('campaigns')
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>()
  const query = useCampaign(campaignId)
  // The screen follows the server until the first edit. After it, a refetch must not replace the typed text.
  const [editedDraft, setEditedDraft] = useState<Campaign>()
  const campaign = editedDraft?.id === campaignId ? editedDraft : query.data

  if (campaign?.status === 'draft')
    return (
      <CampaignComposer
        key={`${campaignId}:${campaign.revision}`}
        campaignId={campaignId}
        draft={campaign}
        onEdit={setEditedDraft}
      />
    )
  if (campaign) return <CampaignReport campaign={campaign} />
  return (
    <LoadingScreen
      title={t('report.title')}
      query={query}
      skeleton={<CardSkeleton lineCount={5} />}
    />
  )
}
