import type { Context } from '../../context.js'
import type { Order } from '../../db/schema/orders.js'
import { SECOND_MS } from '../../lib/dates.js'
import {
  findOrderByIdempotencyKey,
  updateOrder,
} from '../orders/order-store.js'

const DOUBLE_SUBMIT_WINDOW_MS = 5 * SECOND_MS

export interface Idempotency {
  idempotencyKey: string | null
  /** The key is only a hash of the content, so it cannot tell a retry from a deliberate second order. */
  isContentKey?: boolean
}

/** Returns the order that this submission already placed. An expired content key is freed for the new order. */
export function resolveRepeatedOrder(
  context: Context,
  businessId: string,
  { idempotencyKey, isContentKey }: Idempotency,
): Order | undefined {
  if (!idempotencyKey) return undefined
  const order = findOrderByIdempotencyKey(context, businessId, idempotencyKey)
  if (!order || !isContentKey || isDoubleSubmit(context, order)) return order
  releaseIdempotencyKey(context, order)
  return undefined
}

export function releaseIdempotencyKey(context: Context, order: Order): void {
  updateOrder(context, order.id, { idempotencyKey: null })
}

function isDoubleSubmit(context: Context, order: Order): boolean {
  return (
    (order.status === 'pending_payment' || order.status === 'cod_confirmed') &&
    context.clock.now() - order.createdAt < DOUBLE_SUBMIT_WINDOW_MS
  )
}
