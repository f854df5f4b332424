import type { Context } from '../../context.js'
import type { Order } from '../../db/schema/orders.js'
import { runTransaction } from '../../db/transaction.js'
import { AppError } from '../../lib/errors.js'
import {
  findDiscountUseError,
  releaseDiscountReservation,
  reserveDiscountUse,
} from '../discounts/redemption.js'
import { findShortageError } from '../inventory/availability.js'
import { releaseStock, reserveStock } from '../inventory/reservations.js'
import { listOrderItems } from './order-store.js'

const NO_EXPIRY = Number.MAX_SAFE_INTEGER

/** Reserves the items and the discount use, or throws when either is gone. */
export function reserveForOrder(
  context: Context,
  order: Order,
  expiresAt: number,
): void {
  reserveStock(context, order.id, listOrderItems(context, order.id), expiresAt)
  if (order.discountId)
    reserveDiscountUse(context, order.discountId, order.id, expiresAt)
}

/** Returns the refusal that `reserveForOrder` would throw, or null. */
export function findReservationError(
  context: Context,
  { id, discountId }: Order,
): AppError | null {
  return (
    findShortageError(context, id, listOrderItems(context, id)) ??
    (discountId === null ? null : findDiscountUseError(context, discountId, id))
  )
}

/** Reserves what is still available until the order is settled or cancelled. */
export function holdReservations(context: Context, order: Order): void {
  const { id: orderId, discountId } = order
  ignoreRefusal(context, () =>
    reserveStock(context, orderId, listOrderItems(context, orderId), NO_EXPIRY),
  )
  if (discountId)
    ignoreRefusal(context, () =>
      reserveDiscountUse(context, discountId, orderId, NO_EXPIRY),
    )
}

export function releaseReservations(context: Context, order: Order): void {
  releaseStock(context, order.id)
  if (order.discountId) releaseDiscountReservation(context, order.id)
}

function ignoreRefusal(context: Context, reserve: () => void): void {
  try {
    runTransaction(context, reserve)
  } catch (error) {
    if (!(error instanceof AppError)) throw error
  }
}
