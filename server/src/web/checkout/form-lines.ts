import { z } from 'zod'
import { createFieldError } from '../../lib/errors.js'
import { parseInput } from '../../lib/validation.js'
import {
  MAX_LINE_QUANTITY,
  orderLinesSchema,
} from '../../modules/checkout/quote.js'
import type { StockLine } from '../../modules/inventory/availability.js'

const repeatedFieldSchema = z
  .union([z.string().transform((value) => [value]), z.array(z.string())])
  .default([])

const lineFieldsSchema = z.object({
  variantId: repeatedFieldSchema,
  quantity: repeatedFieldSchema,
})

const quantitySchema = z.coerce.number().int().min(1).max(MAX_LINE_QUANTITY)

/** Pairs `variantId` and `quantity` fields by position. A missing or invalid quantity is 1, so that a page can show the line. */
export function parseFormLines(fields: unknown): StockLine[] {
  const { variantId: variantIds, quantity: quantities } = parseInput(
    lineFieldsSchema,
    fields ?? {},
  )
  const lines = variantIds.map((variantId, index) => ({
    variantId,
    quantity: quantitySchema.safeParse(quantities[index]).data ?? 1,
  }))
  return lines.length > 0 ? parseInput(orderLinesSchema, lines) : []
}

export function assertValidQuantities(fields: unknown): void {
  const { quantity: quantities } = parseInput(lineFieldsSchema, fields ?? {})
  if (quantities.some((text) => !quantitySchema.safeParse(text).success))
    throw createFieldError({ quantity: 'invalid' })
}
