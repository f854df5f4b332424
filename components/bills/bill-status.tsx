import { t } from 'i18next'
import type { ReactElement } from 'react'

import type { BillStatus, BillSummary } from '@/api/generated'
import { Badge } from '@/components/ui'
import type { Tone } from '@/constants/theme.constant'
import { formatDate } from '@/utils/dates'

type BillState = BillStatus | 'disputed'

const STATE_TONES: Record<BillState, Tone> = {
  sent: 'warning',
  overdue: 'danger',
  paid: 'success',
  void: 'neutral',
  disputed: 'danger',
}

/** The status, unless a lost dispute reversed the payment. */
export function getBillState({
  status,
  disputeLostAt,
}: BillSummary): BillState {
  return disputeLostAt ? 'disputed' : status
}

export function BillStatusBadge({ bill }: { bill: BillSummary }): ReactElement {
  const state = getBillState(bill)
  return <Badge tone={STATE_TONES[state]} label={t(`bills:status.${state}`)} />
}

export function formatBillDate(bill: BillSummary): string {
  return t(`bills:date.${getBillState(bill)}`, {
    date: formatDate(bill.disputeLostAt ?? bill.closedAt ?? bill.dueDate),
  })
}
