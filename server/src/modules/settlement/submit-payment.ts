import type { Context } from '../../context.js'
import type { Payment } from '../../db/schema/payments.js'
import { SECOND_MS } from '../../lib/dates.js'
import { getMpesaCallbackUrl } from '../../lib/urls.js'
import {
  isDefiniteFailure,
  ProviderError,
} from '../../providers/provider-error.js'
import {
  getAccountReference,
  RESERVATION_TIMEOUTS_MS,
} from '../payments/attempts.js'
import { getPaymentProvider } from '../payments/payment-methods.js'
import { getPayment, updatePayment } from '../payments/payments.js'
import { settlePayment } from './settle-payment.js'

interface Submission {
  /** Shown to the payer; M-Pesa keeps 13 characters. */
  description: string
  /** Where the card form sends the payer afterwards. */
  returnUrl: string
}

/**
 * Sends a committed attempt to its provider, once. A provider's refusal fails
 * the attempt and does not throw. Send a card payer to the result's `checkoutUrl`.
 */
export async function submitPaymentAttempt(
  context: Context,
  payment: Payment,
  submission: Submission,
): Promise<Payment> {
  try {
    const changes =
      payment.provider === 'mpesa'
        ? await sendPrompt(context, payment, submission)
        : await createCardForm(context, payment, submission)
    return updatePayment(context, payment.id, changes)
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error
    context.logger.warn(
      { err: error, paymentId: payment.id },
      'The provider did not accept a payment attempt',
    )
    // A prompt may have gone out despite a timeout, but nobody can pay on a card form without its URL.
    if (payment.provider === 'card' || isDefiniteFailure(error)) {
      settlePayment(context, payment.id, {
        status: 'failed',
        reason: error.failureReason,
      })
    }
    return getPayment(context, payment.id)
  }
}

async function sendPrompt(
  context: Context,
  payment: Payment,
  { description }: Submission,
): Promise<Partial<Payment>> {
  const { checkoutRequestId } = await getPaymentProvider(
    context,
    'mpesa',
  ).sendPrompt({
    phone: payment.phone ?? '',
    amount: payment.amount,
    reference: getAccountReference(payment),
    description,
    callbackUrl: getMpesaCallbackUrl(
      context.config,
      'prompts',
      payment.callbackToken,
    ),
  })
  return { providerRef: checkoutRequestId }
}

function createCardForm(
  context: Context,
  payment: Payment,
  submission: Submission,
): Promise<Partial<Payment>> {
  return getPaymentProvider(context, 'card').createPayment({
    paymentRef: payment.providerRef ?? '',
    amount: payment.amount,
    currency: payment.currency,
    expiresInSeconds: RESERVATION_TIMEOUTS_MS.card / SECOND_MS,
    ...submission,
  })
}
