import type { Context } from '../../context.js'
import type { Order } from '../../db/schema/orders.js'
import type { Payment } from '../../db/schema/payments.js'
import { runTransaction } from '../../db/transaction.js'
import { AppError } from '../../lib/errors.js'
import { getOrderUrl } from '../../lib/urls.js'
import { assertOpenForSales, getBusiness } from '../businesses/businesses.js'
import { reserveForOrder } from '../orders/order-reservations.js'
import { getOrderById } from '../orders/order-store.js'
import {
  createPaymentAttempt,
  getReservationExpiry,
  type PaymentChoice,
} from '../payments/attempts.js'
import { submitPaymentAttempt } from '../settlement/submit-payment.js'

/** A retry, or a payment from a pay link. It checks availability and reserves afresh. */
export async function startOrderPayment(
  context: Context,
  orderId: string,
  choice: PaymentChoice,
): Promise<Payment> {
  const order = getOrderById(context, orderId)
  if (order.status !== 'pending_payment') {
    throw new AppError(
      'nothing_due',
      `Order ${orderId} is ${order.status}, not pending_payment`,
    )
  }
  assertOpenForSales(getBusiness(context, order.businessId))
  const payment = runTransaction(context, () =>
    createOrderAttempt(context, order, choice),
  )
  return submitOrderAttempt(context, order, payment)
}

/** Reserves the items of an unpaid order. A cash order that is paid at the door has taken its stock already. */
export function createOrderAttempt(
  context: Context,
  order: Order,
  choice: PaymentChoice,
): Payment {
  const { businessId, id, total: amount, currency } = order
  const payment = createPaymentAttempt(
    context,
    { businessId, type: 'order', id, amount, currency },
    choice,
  )
  if (order.status === 'pending_payment')
    reserveForOrder(context, order, getReservationExpiry(payment))
  return payment
}

export function submitOrderAttempt(
  context: Context,
  order: Order,
  payment: Payment,
): Promise<Payment> {
  return submitPaymentAttempt(context, payment, {
    description: `Order ${order.number}`,
    returnUrl: getOrderUrl(context.config, order.token),
  })
}
