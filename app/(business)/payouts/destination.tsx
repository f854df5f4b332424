import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { LoadingScreen } from '@/components/layout'
import { DestinationForm } from '@/components/payouts/destination-form'
import { CardSkeleton } from '@/components/ui'
import { usePayoutSummary } from '@/hooks/use-payouts'

export default function PayoutDestinationScreen(): ReactElement {
  const { t } = useTranslation('payouts')
  const query = usePayoutSummary()
  if (query.data) return <DestinationForm summary={query.data} />
  return (
    <LoadingScreen
      title={t('destination.title')}
      query={query}
      skeleton={<CardSkeleton />}
    />
  )
}
