import type { Context } from '../../context.js'
import type { Payment } from '../../db/schema/payments.js'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../lib/dates.js'
import { getPaymentProvider } from '../payments/payment-methods.js'
import { findPaymentDueForQuery, updatePayment } from '../payments/payments.js'
import { abandonPayment, settlePayment } from './settle-payment.js'

/** The delay after each query that gave no result. The attempt is abandoned after the last. */
const QUERY_DELAYS_MS = [
  30 * SECOND_MS,
  MINUTE_MS,
  2 * MINUTE_MS,
  5 * MINUTE_MS,
  10 * MINUTE_MS,
  HOUR_MS,
  6 * HOUR_MS,
  18 * HOUR_MS,
]

/** Daraja rate-limits queries, so each run makes few, one at a time. */
const MAX_QUERIES_PER_RUN = 10

/** Asks the providers about attempts whose callback has not come. */
export async function queryOpenPayments(context: Context): Promise<void> {
  for (let queryIndex = 0; queryIndex < MAX_QUERIES_PER_RUN; queryIndex++) {
    // Read one at a time: a callback can settle the next attempt during this query.
    const payment = findPaymentDueForQuery(context)
    if (!payment) return
    const { providerRef, queryCount } = payment
    const delayMs = QUERY_DELAYS_MS[queryCount]
    // Rescheduled first, so that an attempt that throws does not block the others.
    updatePayment(context, payment.id, {
      queryCount: queryCount + 1,
      nextQueryAt: context.clock.now() + (delayMs ?? HOUR_MS),
    })
    try {
      if (providerRef === null || delayMs === undefined)
        abandonPayment(context, payment.id, 'timeout')
      else await queryPayment(context, payment, providerRef)
    } catch (error) {
      context.logger.warn(
        { err: error, paymentId: payment.id },
        'A payment query failed',
      )
    }
  }
}

async function queryPayment(
  context: Context,
  payment: Payment,
  providerRef: string,
): Promise<void> {
  const result =
    payment.provider === 'mpesa'
      ? await getPaymentProvider(context, 'mpesa').queryPrompt(providerRef)
      : await getPaymentProvider(context, 'card').getPayment(providerRef)
  settlePayment(context, payment.id, result)
}
