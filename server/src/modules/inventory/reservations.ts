import { eq, lte, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { stockReservations } from '../../db/schema/inventory.js'
import { findShortageError, type StockLine } from './availability.js'

/** Replaces the order's reservation, or throws `out_of_stock` or `stock_reserved`. */
export function reserveStock(
  context: Context,
  orderId: string,
  lines: StockLine[],
  expiresAt: number,
): void {
  const shortageError = findShortageError(context, orderId, lines)
  if (shortageError) throw shortageError
  releaseStock(context, orderId)
  context.db
    .insert(stockReservations)
    .values(
      lines.map(({ variantId, quantity }) => ({
        orderId,
        variantId,
        quantity,
        expiresAt,
      })),
    )
    .run()
}

const getReleaseQuery = definePreparedQuery((db) =>
  db
    .delete(stockReservations)
    .where(eq(stockReservations.orderId, sql.placeholder('orderId')))
    .prepare(),
)

export function releaseStock(context: Context, orderId: string): void {
  getReleaseQuery(context).run({ orderId })
}

export function deleteExpiredStockReservations(context: Context): void {
  context.db
    .delete(stockReservations)
    .where(lte(stockReservations.expiresAt, context.clock.now()))
    .run()
}
