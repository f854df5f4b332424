import type { IdSubmission } from '../../db/schema/id-verification.js'
import type { Payment, Refund } from '../../db/schema/payments.js'
import type { Payout } from '../../db/schema/payouts.js'
import {
  approveId,
  listPendingIds,
  rejectId,
} from '../id-verification/id-verification.js'
import { isClaimable } from '../payments/payment-progress.js'
import { listUnconfirmedPayments } from '../payments/payments.js'
import { listOpenPayouts } from '../payouts/payouts.js'
import { cancelPayout, settlePayout } from '../payouts/settle-payout.js'
import {
  claimPayout,
  findPayoutHold,
  isPayoutUncovered,
} from '../payouts/submit-payout.js'
import { listRefundsByStatus } from '../refunds/refunds.js'
import { claimReceipt } from '../settlement/receipt-claims.js'
import { closeAsUnpaid } from '../settlement/settle-payment.js'
import { releaseRefund, settleRefund } from '../settlement/settle-refund.js'
import type { ActionHandlers, WorkQueue } from './work-queue.js'

export const idQueue: WorkQueue<IdSubmission> = {
  listRows: listPendingIds,
  getActions: (context, { businessId }) => ({
    id_approved: () => approveId(context, businessId),
    id_rejected: (reason) => rejectId(context, businessId, reason),
  }),
}

export const paymentQueue: WorkQueue<Payment> = {
  listRows: listUnconfirmedPayments,
  getActions: (context, payment) => ({
    ...(isClaimable(payment) && {
      payment_code_entered: (receipt) =>
        claimReceipt(context, payment, receipt),
    }),
    payment_closed: () => closeAsUnpaid(context, payment),
  }),
}

export const refundQueue: WorkQueue<Refund> = {
  listRows: (context) =>
    listRefundsByStatus(context, ['awaiting_approval', 'failed', 'unresolved']),
  getActions: (context, { id, status }): ActionHandlers => {
    const release = (): void => releaseRefund(context, id)
    const markSent = (receipt: string): void =>
      settleRefund(context, id, { status: 'succeeded', receipt })
    if (status === 'awaiting_approval') return { refund_approved: release }
    if (status === 'failed')
      return { refund_retried: release, refund_marked_sent: markSent }
    // The money may have left, so an unresolved refund cannot be sent again until it is marked failed.
    return {
      refund_marked_sent: markSent,
      refund_marked_failed: (reason) =>
        settleRefund(context, id, { status: 'failed', reason }),
    }
  },
}

export const payoutQueue: WorkQueue<Payout> = {
  listRows: (context) =>
    listOpenPayouts(context).filter(
      ({ channel, status }) =>
        channel === 'operator' || status === 'unresolved',
    ),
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
