import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { CampaignStatus, CampaignSummary } from '@/api/generated'
import { Badge, ProgressBar } from '@/components/ui'
import type { Tone } from '@/constants/theme.constant'

const STATUS_TONES: Record<CampaignStatus, Tone> = {
  draft: 'neutral',
  sending: 'info',
  sent: 'success',
}

export function CampaignBadge({
  campaign: { status, failedCount },
}: {
  campaign: CampaignSummary
}): ReactElement {
  const { t } = useTranslation('campaigns')
  if (status === 'sent' && failedCount > 0)
    return (
      <Badge tone="danger" label={t('status.failed', { count: failedCount })} />
    )
  return <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
}

export function CampaignProgress({
  campaign,
}: {
  campaign: CampaignSummary
}): ReactElement {
  const { t } = useTranslation('campaigns')
  return (
    <ProgressBar
      progress={
        (campaign.sentCount + campaign.failedCount) / campaign.recipientCount
      }
      label={t('status.sending')}
    />
  )
}
