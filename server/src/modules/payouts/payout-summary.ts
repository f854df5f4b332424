import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type {
  PayoutDestination,
  PayoutSchedule,
} from '../../db/schema/payouts.js'
import { getLocalDate } from '../../lib/dates.js'
import { getBalance } from '../ledger/ledger.js'
import { areTransfersPaused } from '../payments/transfer-pause.js'
import { getPayoutSettings } from './payout-settings.js'
import { getPayableAmount } from './transfer-amounts.js'

/** In the order in which they are checked. Each is also an ErrorCode. */
export const PAYOUT_BLOCKS = [
  'id_approval_required',
  'shop_suspended',
  'payout_destination_required',
  'payouts_paused',
  'balance_negative',
  'payouts_on_hold',
  'balance_too_low',
] as const

export type PayoutBlock = (typeof PAYOUT_BLOCKS)[number]

export interface PayoutSummary {
  balance: number
  payableAmount: number
  destination: PayoutDestination | null
  schedule: PayoutSchedule
  heldUntil: number | null
  /** Why Pay out now would be refused. */
  block: PayoutBlock | null
  /** Null while the ID, a suspension or a missing destination stops the schedule. */
  nextPayout: { date: string; amount: number } | null
}

export function getPayoutSummary(
  context: Context,
  business: Business,
): PayoutSummary {
  const { destination, schedule, heldUntil, nextRunAt } = getPayoutSettings(
    context,
    business,
  )
  const now = context.clock.now()
  const balance = getBalance(context, business.id)
  const payableAmount = getPayableAmount(business, balance)
  const isBlocking: Record<PayoutBlock, boolean> = {
    id_approval_required: business.verified !== 'approved',
    shop_suspended: business.suspendedAt !== null,
    payout_destination_required: destination === null,
    payouts_paused: areTransfersPaused(context),
    balance_negative: balance < 0,
    payouts_on_hold: heldUntil > now,
    balance_too_low: payableAmount === 0,
  }
  const isScheduleStopped =
    isBlocking.id_approval_required ||
    isBlocking.shop_suspended ||
    isBlocking.payout_destination_required
  const date = getLocalDate(
    Math.max(nextRunAt, heldUntil, now),
    business.timeZone,
  )
  return {
    balance,
    payableAmount,
    destination,
    schedule,
    heldUntil: isBlocking.payouts_on_hold ? heldUntil : null,
    block: PAYOUT_BLOCKS.find((block) => isBlocking[block]) ?? null,
    nextPayout: isScheduleStopped ? null : { date, amount: payableAmount },
  }
}
