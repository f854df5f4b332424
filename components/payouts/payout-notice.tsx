import type { ReactElement } from 'react'

import type { PayoutSummary } from '@/api/generated'
import { Notice } from '@/components/ui'

import { useBlockExplanation } from './use-block-explanation'

export function PayoutNotice({
  summary,
}: {
  summary: PayoutSummary
}): ReactElement | null {
  const explanation = useBlockExplanation(summary)
  // A low balance is the normal state after a payout.
  if (!explanation || summary.block === 'balance_too_low') return null
  return <Notice {...explanation} />
}
