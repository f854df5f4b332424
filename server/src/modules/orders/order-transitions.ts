import type { Context } from '../../context.js'
import type { Order, OrderStatus } from '../../db/schema/orders.js'
import { AppError } from '../../lib/errors.js'
import { getOrderById, updateOrder, type OrderChanges } from './order-store.js'

const NEXT_STATUSES: Record<OrderStatus, OrderStatus[]> = {
  pending_payment: ['paid', 'cancelled'],
  paid: ['out_for_delivery', 'cancelled'],
  cod_confirmed: ['out_for_delivery', 'cancelled'],
  out_for_delivery: ['delivered', 'failed'],
  failed: ['out_for_delivery'],
  delivered: [],
  cancelled: [],
}

/** Returning the items of a failed delivery is final. */
export function canTransition(
  order: Pick<Order, 'status' | 'itemsReturnedAt'>,
  nextStatus: OrderStatus,
): boolean {
  return (
    order.itemsReturnedAt === null &&
    NEXT_STATUSES[order.status].includes(nextStatus)
  )
}

export function transitionOrder(
  context: Context,
  orderId: string,
  nextStatus: OrderStatus,
  changes: OrderChanges = {},
): Order {
  const order = getOrderById(context, orderId)
  if (!canTransition(order, nextStatus)) {
    throw new AppError(
      'invalid_order_status',
      `Order ${orderId} cannot transition from ${order.status} to ${nextStatus}`,
    )
  }
  return updateOrder(context, orderId, { ...changes, status: nextStatus })
}
