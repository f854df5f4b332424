import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CampaignComposer } from '@/components/campaigns/campaign-composer'
import { CampaignReport } from '@/components/campaigns/campaign-report'
import { LoadingScreen } from '@/components/layout'
import { CardSkeleton } from '@/components/ui'
import { useCampaign } from '@/hooks/use-campaigns'

export default function CampaignScreen(): ReactElement {
  const { t } = useTranslation('campaigns')
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>()
  const query = useCampaign(campaignId)
  const campaign = query.data

  if (campaign?.status === 'draft')
    return (
      <CampaignComposer
        key={campaignId}
        campaignId={campaignId}
        draft={campaign}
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
