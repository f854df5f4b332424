import {
  ORDER_PROBLEMS,
  type ActionReason,
  type Order,
  type OrderStage,
} from '../../db/schema/orders.js'
import { HOUR_MS } from '../../lib/dates.js'

/** An unpaid order enters Needs action after this long. */
export const UNPAID_TIMEOUT_MS = HOUR_MS

type OrderState = Pick<
  Order,
  'status' | 'problems' | 'createdAt' | 'itemsReturnedAt'
>

/** The stored columns that follow from the rest of the order. */
export function deriveInboxFields(
  order: OrderState,
  now: number,
): Pick<Order, 'actionReason' | 'stage'> {
  return {
    actionReason: listActionReasons(order, now)[0] ?? null,
    stage: getStage(order),
  }
}

/** The buyer is not asked for money while a payment of theirs awaits confirmation. */
const UNPAID_REASONS: ActionReason[] = ['unpaid', 'short_cash']

/** Why the order is in Needs action, the most urgent reason first. */
export function listActionReasons(
  order: OrderState,
  now: number,
): ActionReason[] {
  const reasons: ActionReason[] = ORDER_PROBLEMS.filter((problem) =>
    order.problems.includes(problem),
  )
  if (order.status === 'failed' && order.itemsReturnedAt === null)
    reasons.push('delivery_failed')
  if (order.status === 'cod_confirmed') reasons.push('ready_to_dispatch')
  if (
    order.status === 'pending_payment' &&
    now - order.createdAt >= UNPAID_TIMEOUT_MS
  )
    reasons.push('unpaid')
  return reasons.includes('missing_confirmation')
    ? reasons.filter((reason) => !UNPAID_REASONS.includes(reason))
    : reasons
}

function getStage({ status, itemsReturnedAt }: OrderState): OrderStage {
  if (status === 'paid') return 'paid'
  if (status === 'out_for_delivery') return 'out'
  return status === 'delivered' ||
    status === 'cancelled' ||
    itemsReturnedAt !== null
    ? 'done'
    : 'open'
}

/** Paid or cash-confirmed, and not cancelled or returned since. */
export function isSale(order: Order): boolean {
  return (
    order.confirmedAt !== null &&
    order.status !== 'cancelled' &&
    order.itemsReturnedAt === null
  )
}

/** What the buyer has yet to pay, online or to the rider. */
export function getAmountDue(order: Order): number {
  return order.paidAt !== null || order.stage === 'done' ? 0 : order.total
}
