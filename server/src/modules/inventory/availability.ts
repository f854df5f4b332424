import { and, eq, gt, ne, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import {
  products,
  variants,
  type Product,
  type Variant,
} from '../../db/schema/catalog.js'
import { stockReservations } from '../../db/schema/inventory.js'
import { AppError } from '../../lib/errors.js'

export interface StockLine {
  variantId: string
  quantity: number
}

export interface StockedVariant {
  variant: Variant
  product: Product
  /** Stock less other orders' live reservations. Infinity when the product is unlimited. */
  available: number
}

/** `reserved`: the stock exists, but someone is paying for it. */
export type Shortage = 'removed' | 'out_of_stock' | 'reserved'

const getVariantQuery = definePreparedQuery((db) => {
  const reservedQuantity = db
    .select({ quantity: sql`coalesce(sum(${stockReservations.quantity}), 0)` })
    .from(stockReservations)
    .where(
      and(
        eq(stockReservations.variantId, sql.placeholder('variantId')),
        gt(stockReservations.expiresAt, sql.placeholder('now')),
        ne(stockReservations.orderId, sql.placeholder('orderId')),
      ),
    )
  return db
    .select({
      variant: variants,
      product: products,
      reserved: sql<number>`${reservedQuantity}`,
    })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(eq(variants.id, sql.placeholder('variantId')))
    .prepare()
})

/** The reservation of `orderId`, if given, counts as available. */
export function findStockedVariant(
  context: Context,
  variantId: string,
  orderId: string = '',
): StockedVariant | undefined {
  const row = getVariantQuery(context).get({
    variantId,
    orderId,
    now: context.clock.now(),
  })
  if (!row) return undefined
  const { variant, product, reserved } = row
  return {
    variant,
    product,
    available: product.unlimited
      ? Infinity
      : Math.max(variant.stock - reserved, 0),
  }
}

export function getShortage(
  { variant, product, available }: StockedVariant,
  quantity: number,
): Shortage | null {
  if (variant.archivedAt !== null || product.archivedAt !== null)
    return 'removed'
  if (quantity <= available) return null
  return quantity <= variant.stock ? 'reserved' : 'out_of_stock'
}

export function createShortageError(
  { variant, product, available }: StockedVariant,
  shortage: Shortage,
): AppError {
  return new AppError(
    shortage === 'reserved' ? 'stock_reserved' : 'out_of_stock',
    `Variant ${variant.id} cannot be sold in the requested quantity: ${shortage}`,
    {
      variantId: variant.id,
      name: product.name,
      available: shortage === 'removed' ? 0 : available,
    },
  )
}

/** Returns the refusal for the first line that `orderId` cannot have, or null. */
export function findShortageError(
  context: Context,
  orderId: string,
  lines: StockLine[],
): AppError | null {
  for (const { variantId, quantity } of lines) {
    const stocked = findStockedVariant(context, variantId, orderId)
    const shortage = stocked && getShortage(stocked, quantity)
    if (shortage) return createShortageError(stocked, shortage)
  }
  return null
}
