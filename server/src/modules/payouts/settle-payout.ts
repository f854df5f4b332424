import type { Context } from '../../context.js'
import type { Payout } from '../../db/schema/payouts.js'
import { runTransaction } from '../../db/transaction.js'
import type { TransferResult } from '../../providers/payment-result.js'
import { getBusiness } from '../businesses/businesses.js'
import { appendLedgerEntry } from '../ledger/ledger.js'
import { alertOwner, notifyMembers } from '../notifications/notify.js'
import { createPayoutMessage } from './payout-messages.js'
import {
  assertPayoutStatus,
  createPayout,
  findPayout,
  getPayout,
  updatePayout,
} from './payouts.js'

/** Applies a provider's or the operator's result. A replay changes nothing, and a success is final. */
export function settlePayout(
  context: Context,
  payoutId: string,
  result: TransferResult,
): void {
  runTransaction(context, () => {
    const payout = getPayout(context, payoutId)
    const isAwaitingResult =
      payout.status === 'submitted' || payout.status === 'unresolved'
    if (result.status === 'failed' && isAwaitingResult)
      failPayout(context, payout, result.reason)
    if (result.status !== 'succeeded') return
    if (isAwaitingResult) markPayoutSent(context, payout, result.receipt)
    if (payout.status === 'failed')
      recordLateSuccess(context, payout, result.receipt)
  })
}

/** Returns the funds of a queued payout that the balance no longer covers. */
export function cancelPayout(context: Context, payout: Payout): void {
  assertPayoutStatus(payout, ['queued'])
  failPayout(context, payout, 'The balance became negative before submission')
}

function failPayout(
  context: Context,
  payout: Payout,
  failureReason: string,
): void {
  const business = getBusiness(context, payout.businessId)
  appendLedgerEntry(context, {
    businessId: business.id,
    type: 'payout_return',
    sourceId: payout.id,
    amount: payout.amount,
  })
  const kind = payout.status === 'queued' ? 'cancelled' : 'failed'
  alertOwner(context, business, createPayoutMessage(kind, business, payout))
  updatePayout(context, payout.id, {
    status: 'failed',
    failureReason,
    completedAt: context.clock.now(),
  })
}

function markPayoutSent(
  context: Context,
  payout: Payout,
  receipt: string | null,
): void {
  const business = getBusiness(context, payout.businessId)
  updatePayout(context, payout.id, {
    status: 'sent',
    receipt,
    completedAt: context.clock.now(),
  })
  notifyMembers(
    context,
    business,
    'manage_payouts',
    createPayoutMessage('sent', business, payout),
  )
}

/**
 * The money left although it was returned to the balance. The ledger is
 * append-only, so a second payout, already sent, debits it again.
 */
function recordLateSuccess(
  context: Context,
  payout: Payout,
  receipt: string | null,
): void {
  if (findPayout(context, 'lateSuccessOfId', payout.id)) return
  const { businessId, amount, destination, schedule, channel, submittedAt } =
    payout
  createPayout(context, {
    businessId,
    amount,
    destination,
    schedule,
    channel,
    submittedAt,
    receipt,
    status: 'sent',
    lateSuccessOfId: payout.id,
    completedAt: context.clock.now(),
  })
  context.logger.warn(
    { payoutId: payout.id },
    'A failed payout was later reported as sent',
  )
  const business = getBusiness(context, businessId)
  alertOwner(
    context,
    business,
    createPayoutMessage('lateSuccess', business, payout),
  )
}
