import { and, eq, inArray, isNull } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { variants, type Variant } from '../../db/schema/catalog.js'
import { AppError, createFieldError } from '../../lib/errors.js'
import { normalizeSearchText } from '../../lib/search-text.js'
import { setStock } from '../inventory/stock.js'
import { listVariants } from './product-queries.js'

export const MAX_VARIANT_COUNT = 100

/** Adds a variant, or changes the one with that id. An omitted field keeps its value. */
export interface VariantEdit {
  id: string
  size?: string | null
  color?: string | null
  stock?: number
  /** The stock that the seller saw. Required to change an existing variant's `stock`. */
  expectedStock?: number
}

/** Call it in a transaction, and `refreshAvailability` after it. Variants that neither list names stay as they are. */
export function applyVariantEdits(
  context: Context,
  productId: string,
  edits: VariantEdit[],
  removedIds: string[] = [],
): void {
  archiveVariants(context, productId, removedIds)
  const currentVariants = listVariants(context, [productId])
  assertExpectedStock(currentVariants, edits)

  const firstFreePosition = (currentVariants.at(-1)?.position ?? -1) + 1
  edits.forEach((edit, index) => {
    const variant = currentVariants.find(({ id }) => id === edit.id)
    if (variant) updateVariant(context, variant, edit)
    else insertVariant(context, productId, edit, firstFreePosition + index)
  })
  assertValidVariantSet(listVariants(context, [productId]))
}

function archiveVariants(
  context: Context,
  productId: string,
  variantIds: string[],
): void {
  context.db
    .update(variants)
    .set({ archivedAt: context.clock.now() })
    .where(
      and(
        eq(variants.productId, productId),
        inArray(variants.id, variantIds),
        isNull(variants.archivedAt),
      ),
    )
    .run()
}

function assertExpectedStock(
  currentVariants: Variant[],
  edits: VariantEdit[],
): void {
  const conflicts = edits.flatMap(({ id, stock, expectedStock }, index) => {
    const variant = currentVariants.find((candidate) => candidate.id === id)
    if (!variant || stock === undefined) return []
    if (expectedStock === undefined)
      throw createFieldError({
        [`variants.${index}.expectedStock`]: 'required',
      })
    return variant.stock === expectedStock
      ? []
      : [{ variantId: id, currentStock: variant.stock }]
  })
  if (conflicts.length > 0) {
    throw new AppError(
      'stock_changed',
      `The stock of ${conflicts.length} variants differs from expectedStock`,
      { conflicts },
    )
  }
}

function updateVariant(
  context: Context,
  variant: Variant,
  { size = variant.size, color = variant.color, stock }: VariantEdit,
): void {
  context.db
    .update(variants)
    .set({ size: size || null, color: color || null })
    .where(eq(variants.id, variant.id))
    .run()
  if (stock !== undefined) setStock(context, variant, stock)
}

function insertVariant(
  context: Context,
  productId: string,
  { id, size, color, stock = 0 }: VariantEdit,
  position: number,
): void {
  const { changes } = context.db
    .insert(variants)
    .values({
      id,
      productId,
      size: size || null,
      color: color || null,
      stock,
      position,
    })
    .onConflictDoNothing()
    .run()
  // The id belongs to a removed variant or to another product.
  if (changes === 0) throw createFieldError({ variants: 'invalid' })
}

function assertValidVariantSet(productVariants: Variant[]): void {
  if (productVariants.length === 0)
    throw createFieldError({ variants: 'required' })
  if (productVariants.length > MAX_VARIANT_COUNT)
    throw createFieldError({ variants: 'too_many' })
  const optionKeys = new Set(
    productVariants.map(({ size, color }) =>
      normalizeSearchText(JSON.stringify([size, color])),
    ),
  )
  if (optionKeys.size < productVariants.length)
    throw createFieldError({ variants: 'duplicate' })
}
