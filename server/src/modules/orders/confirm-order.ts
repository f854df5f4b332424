import type { Context } from '../../context.js'
import type { Order } from '../../db/schema/orders.js'
import type { Payment } from '../../db/schema/payments.js'
import { AppError } from '../../lib/errors.js'
import { addDiscountUses } from '../discounts/redemption.js'
import { findShortageError, type StockLine } from '../inventory/availability.js'
import { deductStock } from '../inventory/stock.js'
import { notifyAboutOrder } from './order-notifications.js'
import { addOrderProblem, clearOrderProblems } from './order-problems.js'
import { releaseReservations } from './order-reservations.js'
import { listOrderItems } from './order-store.js'
import { discardFailedTexts } from './order-texts.js'
import { recordOrderEvent, SYSTEM_ACTOR } from './order-timeline.js'
import { transitionOrder } from './order-transitions.js'

/** Counts the discount use and deducts the stock. Returns false when stock is short. */
export function commitSale(
  context: Context,
  order: Order,
  lines: StockLine[],
): boolean {
  if (order.discountId) addDiscountUses(context, order.discountId, 1)
  return deductStock(context, order.id, lines)
}

/** Only settlement calls this: nothing else may mark an order as paid. */
export function markOrderPaid(
  context: Context,
  orderId: string,
  payment: Payment,
): void {
  const now = context.clock.now()
  const order = transitionOrder(context, orderId, 'paid', {
    method: payment.provider,
    confirmedAt: now,
    paidAt: now,
  })
  const hasStock = commitSale(context, order, listOrderItems(context, orderId))
  releaseReservations(context, order)
  clearOrderProblems(context, orderId, ['wrong_amount'])
  discardFailedTexts(context, orderId)
  if (!hasStock) {
    addOrderProblem(context, orderId, 'stock_conflict')
    recordOrderEvent(context, orderId, 'stock_conflict', SYSTEM_ACTOR)
  }
  notifyAboutOrder(context, order, hasStock ? 'paid' : 'stock_conflict')
}

/** Deducts the stock that settlement could not, or throws while it is still short. */
export function resolveStockConflict(context: Context, order: Order): void {
  if (!order.problems.includes('stock_conflict')) return
  const items = listOrderItems(context, order.id)
  if (!deductStock(context, order.id, items)) {
    throw (
      findShortageError(context, order.id, items) ??
      new AppError('out_of_stock', `Stock is short for order ${order.id}`)
    )
  }
  clearOrderProblems(context, order.id, ['stock_conflict'])
}
