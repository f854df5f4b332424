import { eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { products, variants, type Variant } from '../../db/schema/catalog.js'
import { stockDeductions } from '../../db/schema/inventory.js'
import { requireFound } from '../../lib/errors.js'
import { enqueueTask, type OutboxTask } from '../outbox/outbox.js'
import {
  findStockedVariant,
  type StockedVariant,
  type StockLine,
} from './availability.js'

/** Queued whenever a variant that had no stock can be bought again. */
export const restockTask: OutboxTask<{ variantId: string }> = {
  kind: 'restock',
  lane: 'task',
}

/** Matches the variants of a `products` row that can be bought. */
export const isVariantInStock = sql`variants.product_id = products.id and variants.archived_at is null and (products.unlimited or variants.stock > 0)`

const getSetStockQuery = definePreparedQuery((db) =>
  db
    .update(variants)
    .set({ stock: sql`${sql.placeholder('stock')}` })
    .where(eq(variants.id, sql.placeholder('variantId')))
    .prepare(),
)

/** The only writer of an existing variant's `stock`. */
export function setStock(
  context: Context,
  variant: Variant,
  stock: number,
): void {
  getSetStockQuery(context).run({ variantId: variant.id, stock })
  if (variant.stock === 0 && stock > 0)
    enqueueTask(context, restockTask, { variantId: variant.id })
  if (variant.stock === 0 || stock === 0)
    refreshAvailability(context, variant.productId)
}

/** Call it after adding, editing or removing variants, or changing `unlimited`. */
export function refreshAvailability(context: Context, productId: string): void {
  context.db
    .update(products)
    .set({
      soldOut: sql`not unlimited and not exists (select 1 from variants where ${isVariantInStock})`,
      sizesInStock: sql`(select json_group_array(distinct size order by size) from variants where ${isVariantInStock} and size is not null)`,
    })
    .where(eq(products.id, productId))
    .run()
}

const getInsertDeductionQuery = definePreparedQuery((db) =>
  db
    .insert(stockDeductions)
    .values({
      orderId: sql.placeholder('orderId'),
      variantId: sql.placeholder('variantId'),
      quantity: sql.placeholder('quantity'),
    })
    .prepare(),
)

/** Takes every line from stock and returns true, or takes nothing and returns false. */
export function deductStock(
  context: Context,
  orderId: string,
  lines: StockLine[],
): boolean {
  const stockedLines = lines.map(({ variantId, quantity }) => ({
    quantity,
    ...getStockedVariant(context, variantId, orderId),
  }))
  if (stockedLines.some(({ quantity, available }) => quantity > available))
    return false

  for (const { variant, product, quantity } of stockedLines) {
    if (product.unlimited) continue
    setStock(context, variant, variant.stock - quantity)
    getInsertDeductionQuery(context).run({
      orderId,
      variantId: variant.id,
      quantity,
    })
  }
  return true
}

/** Gives back only what the order took, and only once. */
export function restoreStock(context: Context, orderId: string): void {
  const deductions = context.db
    .delete(stockDeductions)
    .where(eq(stockDeductions.orderId, orderId))
    .returning()
    .all()
  for (const { variantId, quantity } of deductions) {
    const { variant } = getStockedVariant(context, variantId, orderId)
    setStock(context, variant, variant.stock + quantity)
  }
}

/** The number of units that `restoreStock` would give back. */
export function countDeductedUnits(context: Context, orderId: string): number {
  const deductions = context.db
    .select()
    .from(stockDeductions)
    .where(eq(stockDeductions.orderId, orderId))
    .all()
  return deductions.reduce((sum, { quantity }) => sum + quantity, 0)
}

function getStockedVariant(
  context: Context,
  variantId: string,
  orderId: string,
): StockedVariant {
  return requireFound(
    findStockedVariant(context, variantId, orderId),
    `Variant ${variantId}`,
  )
}
