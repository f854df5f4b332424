import { t } from 'i18next'
import type { ReactElement } from 'react'

import type { BillStatus, BillSummary } from '@/api/generated'
import { Badge } from '@/components/ui'
import type { Tone } from '@/constants/theme.constant'
import { formatDate } from '@/utils/dates'

type BillState = BillStatus | 'disputed' | 'part_disputed'

const STATE_TONES: Record<BillState, Tone> = {
  sent: 'warning',
  overdue: 'danger',
  paid: 'success',
  void: 'neutral',
  disputed: 'danger',
  part_disputed: 'warning',
}

/** The status, unless lost disputes reversed some or all of the payment. */
export function getBillState({
  status,
  total,
  disputedAmount,
}: BillSummary): BillState {
  if (!disputedAmount) return status
  return disputedAmount < total ? 'part_disputed' : 'disputed'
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
