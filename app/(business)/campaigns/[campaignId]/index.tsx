import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CampaignComposer } from '@/components/campaigns/campaign-composer'
import { CampaignReport } from '@/components/campaigns/campaign-report'
import { LoadingScreen } from '@/components/layout'
import { CardSkeleton } from '@/components/ui'
import { useCampaign } from '@/hooks/use-campaigns'
import { useDraft } from '@/hooks/use-draft'
import type { CampaignDraftContent } from '@/hooks/use-campaign-autosave'

export default function CampaignScreen(): ReactElement {
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>()
  return <CampaignContent key={campaignId} campaignId={campaignId} />
}

function CampaignContent({ campaignId }: { campaignId: string }): ReactElement {
  const { t } = useTranslation('campaigns')
  const query = useCampaign(campaignId)
  const localDraft = useDraft<CampaignDraftContent>(`/campaigns/${campaignId}`)
  // The screen follows the server until the first edit. After it, a refetch must not replace the typed text.
  const [editedDraft, setEditedDraft] = useState(
    localDraft.restoredContent?.baseline,
  )
  const campaign = editedDraft ?? query.data

  if (campaign?.status === 'draft')
    return (
      <CampaignComposer
        key={campaign.revision}
        campaignId={campaignId}
        draft={campaign}
        localDraft={localDraft}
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
