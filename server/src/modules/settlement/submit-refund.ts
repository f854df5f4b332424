import type { Context } from '../../context.js'
import type { Refund } from '../../db/schema/payments.js'
import { createToken } from '../../lib/tokens.js'
import { getMpesaResultUrls } from '../../lib/urls.js'
import type { TransferResult } from '../../providers/payment-result.js'
import { getPaymentProvider } from '../payments/payment-methods.js'
import { getPayment } from '../payments/payments.js'
import { areTransfersPaused } from '../payments/transfer-pause.js'
import {
  getTransferErrorResult,
  TRANSFER_RESULT_TIMEOUT_MS,
} from '../payments/transfers.js'
import {
  getRefund,
  listRefundsByStatus,
  updateRefund,
} from '../refunds/refunds.js'
import { settleRefund } from './settle-refund.js'

/** The refund is committed as submitted before the provider is called, so a second run sends nothing. */
export async function submitRefund(
  context: Context,
  refundId: string,
): Promise<void> {
  // Resuming transfers enqueues the task again.
  if (areTransfersPaused(context)) return
  if (getRefund(context, refundId).status !== 'queued') return
  const submissionToken = createToken()
  const refund = updateRefund(context, refundId, {
    status: 'submitted',
    submissionToken,
    submittedAt: context.clock.now(),
  })
  const result = await sendRefund(context, refund, submissionToken).catch(
    (error: unknown): TransferResult => {
      context.logger.warn(
        { err: error, refundId },
        'The provider did not accept a refund',
      )
      return getTransferErrorResult(error)
    },
  )
  settleRefund(context, refundId, result)
}

/** Asks the card gateway about submitted refunds, and marks overdue ones unresolved for the operator. */
export async function reviewSubmittedRefunds(context: Context): Promise<void> {
  for (const refund of listRefundsByStatus(context, ['submitted'])) {
    await queryCardRefund(context, refund)
    const { status, submittedAt } = getRefund(context, refund.id)
    if (
      status === 'submitted' &&
      context.clock.now() - (submittedAt ?? 0) >= TRANSFER_RESULT_TIMEOUT_MS
    ) {
      updateRefund(context, refund.id, { status: 'unresolved' })
    }
  }
}

async function sendRefund(
  context: Context,
  { paymentId, amount }: Refund,
  submissionToken: string,
): Promise<TransferResult> {
  const payment = getPayment(context, paymentId)
  if (payment.provider === 'card') {
    return getPaymentProvider(context, 'card').createRefund({
      refundId: submissionToken,
      paymentRef: payment.providerRef ?? '',
      amount,
    })
  }
  await getPaymentProvider(context, 'mpesa').requestReversal({
    receipt: payment.receipt ?? '',
    amount,
    ...getMpesaResultUrls(context.config, 'refunds', submissionToken),
  })
  return { status: 'pending' }
}

async function queryCardRefund(
  context: Context,
  { id, paymentId, submissionToken }: Refund,
): Promise<void> {
  if (!submissionToken || getPayment(context, paymentId).provider !== 'card')
    return
  try {
    const result = await getPaymentProvider(context, 'card').getRefund(
      submissionToken,
    )
    // The answer is about that submission only, and the refund may have been sent again meanwhile.
    if (getRefund(context, id).submissionToken === submissionToken)
      settleRefund(context, id, result)
  } catch (error) {
    context.logger.warn({ err: error, refundId: id }, 'A refund query failed')
  }
}
