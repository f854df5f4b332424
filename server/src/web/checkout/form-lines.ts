import { z } from 'zod'
import { parseInput } from '../../lib/validation.js'
import { orderLinesSchema } from '../../modules/checkout/quote.js'
import type { StockLine } from '../../modules/inventory/availability.js'

const repeatedFieldSchema = z
  .union([z.string().transform((value) => [value]), z.array(z.string())])
  .default([])

const lineFieldsSchema = z.object({
  variantId: repeatedFieldSchema,
  quantity: repeatedFieldSchema,
})

/** Pairs a form's or query's `variantId` and `quantity` fields by position. A missing quantity is 1. */
export function parseFormLines(fields: unknown): StockLine[] {
  const { variantId: variantIds, quantity: quantities } = parseInput(
    lineFieldsSchema,
    fields ?? {},
  )
  const lines = variantIds.map((variantId, index) => ({
    variantId,
    quantity: Number(quantities[index] ?? 1),
  }))
  return lines.length > 0 ? parseInput(orderLinesSchema, lines) : []
}
