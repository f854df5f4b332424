import { and, eq, gt, inArray, isNotNull, or, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { businesses } from '../../db/schema/businesses.js'
import { disputes, type Dispute } from '../../db/schema/disputes.js'
import {
  idSubmissions,
  type IdSubmission,
} from '../../db/schema/id-verification.js'
import {
  payments,
  refunds,
  type Payment,
  type Refund,
} from '../../db/schema/payments.js'
import {
  OPEN_PAYOUT_STATUSES,
  payouts,
  type Payout,
} from '../../db/schema/payouts.js'
import { DAY_MS } from '../../lib/dates.js'
import { createFieldError } from '../../lib/errors.js'
import { parseAmount } from '../../lib/money.js'
import { approveId, rejectId } from '../id-verification/id-verification.js'
import { isClaimable } from '../payments/payment-progress.js'
import { getPayment, getReceivedAmount } from '../payments/payments.js'
import { cancelPayout, settlePayout } from '../payouts/settle-payout.js'
import {
  claimPayout,
  findPayoutHold,
  isPayoutUncovered,
} from '../payouts/submit-payout.js'
import { updateDispute } from '../refunds/disputes.js'
import { claimReceipt } from '../settlement/receipt-claims.js'
import {
  settleLostDispute,
  settleWonDispute,
} from '../settlement/settle-dispute.js'
import { closeAsUnpaid } from '../settlement/settle-payment.js'
import { releaseRefund, settleRefund } from '../settlement/settle-refund.js'
import type { ActionHandlers, WorkQueue } from './work-queue.js'

/** How long an attempt whose outcome no provider reported stays in the queue. */
const UNKNOWN_OUTCOME_RETENTION_MS = 7 * DAY_MS

export const idQueue: WorkQueue<IdSubmission> = {
  table: idSubmissions,
  getCondition: ({ db }) =>
    inArray(
      idSubmissions.businessId,
      db
        .select({ id: businesses.id })
        .from(businesses)
        .where(eq(businesses.verified, 'pending')),
    ),
  sortColumns: [idSubmissions.submittedAt],
  getActions: (context, { businessId }) => ({
    id_approved: () => approveId(context, businessId),
    id_rejected: (reason) => rejectId(context, businessId, reason),
  }),
}

export const paymentQueue: WorkQueue<Payment> = {
  table: payments,
  // A union lets each half use its partial index; an OR would scan the table.
  getCondition: ({ db, clock }) => {
    const reportedPaid = db
      .select({ rowId: payments.rowId })
      .from(payments)
      .where(and(sql`status = 'initiated'`, isNotNull(payments.reportedPaidAt)))
    const outcomeUnknown = db
      .select({ rowId: payments.rowId })
      .from(payments)
      .where(
        and(
          sql`is_outcome_unknown = 1`,
          gt(payments.createdAt, clock.now() - UNKNOWN_OUTCOME_RETENTION_MS),
        ),
      )
    return inArray(payments.rowId, reportedPaid.unionAll(outcomeUnknown))
  },
  sortColumns: [payments.isOutcomeUnknown, payments.createdAt],
  getActions: (context, payment) => ({
    ...(isClaimable(payment) && {
      payment_code_entered: (receipt) =>
        claimReceipt(context, payment, receipt),
    }),
    payment_closed: () => closeAsUnpaid(context, payment),
  }),
}

export const refundQueue: WorkQueue<Refund> = {
  table: refunds,
  getCondition: () =>
    inArray(refunds.status, ['awaiting_approval', 'failed', 'unresolved']),
  sortColumns: [refunds.createdAt],
  getActions: (context, { id, status }): ActionHandlers => {
    const releaseListedRefund = (): void => releaseRefund(context, id)
    const markSent = (receipt: string): void =>
      settleRefund(context, id, { status: 'succeeded', receipt })
    if (status === 'awaiting_approval')
      return { refund_approved: releaseListedRefund }
    if (status === 'failed')
      return {
        refund_retried: releaseListedRefund,
        refund_marked_sent: markSent,
      }
    // The money may have left, so an unresolved refund cannot be sent again until it is marked failed.
    return {
      refund_marked_sent: markSent,
      refund_marked_failed: (reason) =>
        settleRefund(context, id, { status: 'failed', reason }),
    }
  },
}

export const disputeQueue: WorkQueue<Dispute> = {
  table: disputes,
  // Literal, so that SQLite can match the partial index.
  getCondition: () => sql`needs_review = 1`,
  sortColumns: [disputes.createdAt],
  getActions: (context, dispute): ActionHandlers => {
    const { id, status, amount } = dispute
    if (status !== 'open')
      return {
        dispute_reviewed: () =>
          updateDispute(context, id, { needsReview: false }),
      }
    return {
      dispute_marked_won: () => settleWonDispute(context, dispute),
      ...(amount === null
        ? {
            dispute_amount_entered: (_reference, typedAmount) =>
              settleLostDispute(
                context,
                dispute,
                parseDisputedAmount(context, dispute, typedAmount),
              ),
          }
        : {
            dispute_marked_lost: () =>
              settleLostDispute(context, dispute, amount),
          }),
    }
  },
}

function parseDisputedAmount(
  context: Context,
  { paymentId }: Dispute,
  typedAmount: string,
): number {
  const payment = getPayment(context, paymentId)
  const amount = parseAmount(typedAmount, payment.currency, 'disputedAmount')
  if (amount === 0) throw createFieldError({ disputedAmount: 'too_small' })
  if (amount > getReceivedAmount(payment))
    throw createFieldError({ disputedAmount: 'too_large' })
  return amount
}

export const payoutQueue: WorkQueue<Payout> = {
  table: payouts,
  getCondition: () =>
    and(
      inArray(payouts.status, OPEN_PAYOUT_STATUSES),
      or(eq(payouts.channel, 'operator'), eq(payouts.status, 'unresolved')),
    ),
  sortColumns: [payouts.createdAt],
  getActions: (context, payout): ActionHandlers => {
    if (isPayoutUncovered(context, payout))
      return { payout_cancelled: () => cancelPayout(context, payout) }
    if (payout.status === 'queued') {
      return findPayoutHold(context, payout)
        ? {}
        : { payout_started: () => claimPayout(context, payout.id) }
    }
    return {
      payout_marked_sent: (receipt) =>
        settlePayout(context, payout.id, { status: 'succeeded', receipt }),
      payout_marked_failed: (reason) =>
        settlePayout(context, payout.id, { status: 'failed', reason }),
    }
  },
}
