import { t } from 'i18next'
import type { ReactElement } from 'react'

import type { BillStatus, BillSummary } from '@/api/generated'
import { Badge } from '@/components/ui'
import type { Tone } from '@/constants/theme.constant'
import { formatDate } from '@/utils/dates'

const STATUS_TONES: Record<BillStatus, Tone> = {
  sent: 'warning',
  overdue: 'danger',
  paid: 'success',
  void: 'neutral',
}

export function BillStatusBadge({
  status,
}: {
  status: BillStatus
}): ReactElement {
  return (
    <Badge tone={STATUS_TONES[status]} label={t(`bills:status.${status}`)} />
  )
}

export function formatBillDate({
  status,
  closedAt,
  dueDate,
}: BillSummary): string {
  return t(`bills:date.${status}`, { date: formatDate(closedAt ?? dueDate) })
}
