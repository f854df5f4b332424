import type { Context } from '../../context.js'
import type { Order } from '../../db/schema/orders.js'
import { cancelOrder } from '../orders/cancel-order.js'
import { updateOrder } from '../orders/order-store.js'
import { hasUnconfirmedPayment } from '../payments/payments.js'

/** An order that M-Pesa reported paid keeps its items until that payment is settled. */
export function isReplaceable(context: Context, order: Order): boolean {
  return (
    order.status === 'pending_payment' &&
    !hasUnconfirmedPayment(context, order.id)
  )
}

/**
 * Frees the items and the discount use of a buyer's unpaid order. Call it in the new order's
 * transaction, so that a refusal restores them. A late payment for the cancelled order is refunded.
 */
export function cancelReplacedOrder(context: Context, order: Order): void {
  cancelOrder(context, order.id, { type: 'buyer' })
  // Its form must place a new order if the buyer returns to that first choice.
  updateOrder(context, order.id, { idempotencyKey: null })
}
