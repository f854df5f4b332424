import { randomUUID } from 'expo-crypto'
import { useState, type ReactElement } from 'react'

import { CampaignComposer } from '@/components/campaigns/campaign-composer'

export default function NewCampaignScreen(): ReactElement {
  const [campaignId] = useState(() => randomUUID())
  return <CampaignComposer campaignId={campaignId} />
}
