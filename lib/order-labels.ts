import { t } from 'i18next'

import type { ActionReason, OrderSummary } from '@/api/generated'
import type { Tone } from '@/constants/theme.constant'

export interface OrderBadge {
  label: string
  tone: Tone
  icon?: 'user'
}

const STATUS_TONES: Record<OrderSummary['status'], Tone> = {
  pending_payment: 'warning',
  paid: 'success',
  cod_confirmed: 'info',
  out_for_delivery: 'info',
  delivered: 'success',
  failed: 'danger',
  cancelled: 'neutral',
}

export function getStatusBadge({
  status,
  isReturned,
  total,
}: OrderSummary): OrderBadge {
  if (isReturned) return { label: t('orders:status.returned'), tone: 'neutral' }
  if (status === 'cod_confirmed' && total === 0)
    return { label: t('orders:status.free'), tone: 'success' }
  return { label: t(`orders:status.${status}`), tone: STATUS_TONES[status] }
}

/** Null for a reason that the status badge already states. */
export function getProblemBadge(
  reason: ActionReason | null,
): OrderBadge | null {
  if (
    reason === null ||
    reason === 'unpaid' ||
    reason === 'ready_to_dispatch' ||
    reason === 'delivery_failed'
  )
    return null
  return {
    label: t(`orders:problem.${reason}`),
    tone: reason === 'missing_confirmation' ? 'warning' : 'danger',
  }
}

export function listRowBadges(order: OrderSummary): OrderBadge[] {
  const statusBadge = getStatusBadge(order)
  const problemBadge = getProblemBadge(order.reason)
  const sourceBadge: OrderBadge = {
    label: t(`orders:source.${order.source}`),
    tone: 'neutral',
  }

  if (problemBadge)
    return order.status === 'pending_payment'
      ? [problemBadge, sourceBadge]
      : [statusBadge, problemBadge]
  if (order.status !== 'out_for_delivery' && order.reason !== 'delivery_failed')
    return [statusBadge, sourceBadge]
  const badges = [getPaymentBadge(order), statusBadge]
  // After a failed delivery, the row's footer names the rider.
  return order.status === 'out_for_delivery' && order.riderName !== null
    ? [...badges, { label: order.riderName, tone: 'neutral', icon: 'user' }]
    : badges
}

function getPaymentBadge({ isPaidOnline, total }: OrderSummary): OrderBadge {
  if (isPaidOnline) return { label: t('orders:status.paid'), tone: 'success' }
  return total === 0
    ? { label: t('orders:status.free'), tone: 'success' }
    : { label: t('orders:status.cash'), tone: 'neutral' }
}

export function joinLabels(
  labels: (string | null | false | undefined)[],
): string {
  return labels.filter(Boolean).join(' · ')
}
