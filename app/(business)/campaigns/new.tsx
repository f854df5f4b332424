import type { ReactElement } from 'react'

import { CampaignComposer } from '@/components/campaigns/campaign-composer'
import { useDraft } from '@/hooks/use-draft'
import type { CampaignDraftContent } from '@/hooks/use-campaign-autosave'

export default function NewCampaignScreen(): ReactElement {
  const localDraft = useDraft<CampaignDraftContent>('/campaigns/new')
  return <CampaignComposer campaignId={localDraft.id} localDraft={localDraft} />
}
