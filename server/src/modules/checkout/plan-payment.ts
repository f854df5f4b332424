import type { Context } from '../../context.js'
import type { Payment } from '../../db/schema/payments.js'
import type { PlanPurchase } from '../../db/schema/plan-subscriptions.js'
import { runTransaction } from '../../db/transaction.js'
import { AppError } from '../../lib/errors.js'
import { assertOpenForSales, getBusiness } from '../businesses/businesses.js'
import {
  createPaymentAttempt,
  type PaymentChoice,
} from '../payments/attempts.js'
import { listPlanMethods } from '../plan-subscriptions/plan-purchases.js'
import { PLAN_CURRENCY } from '../plans/plans.js'
import { submitPaymentAttempt } from '../settlement/submit-payment.js'

export async function startPlanPayment(
  context: Context,
  purchase: PlanPurchase,
  choice: PaymentChoice,
  returnUrl: string,
): Promise<Payment> {
  const { businessId, id, price: amount } = purchase
  const business = getBusiness(context, businessId)
  if (purchase.paidAt !== null)
    throw new AppError('nothing_due', `Plan purchase ${id} is already paid`)
  assertOpenForSales(business)
  if (!listPlanMethods(context, business).includes(choice.method))
    throw new AppError(
      'payment_method_unavailable',
      `Method ${choice.method} is not offered in country ${business.country}`,
    )
  const payment = runTransaction(context, () =>
    createPaymentAttempt(
      context,
      { businessId, type: 'plan', id, amount, currency: PLAN_CURRENCY },
      choice,
    ),
  )
  return submitPaymentAttempt(context, payment, {
    description: 'Rafu plan',
    returnUrl,
  })
}
