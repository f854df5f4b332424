import { z } from 'zod'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { DeliveryArea } from '../../db/schema/catalog.js'
import type { Discount } from '../../db/schema/promotions.js'
import { listDeliveryAreas } from '../delivery-areas/delivery-areas.js'
import {
  calculateDiscountAmount,
  checkDiscountCode,
  type DiscountRefusal,
} from '../discounts/redemption.js'
import {
  findStockedVariant,
  getShortage,
  type Shortage,
  type StockedVariant,
  type StockLine,
} from '../inventory/availability.js'

export const MAX_ORDER_LINES = 50
export const MAX_LINE_QUANTITY = 999

export const orderLinesSchema = z
  .array(
    z.object({
      variantId: z.string().max(64),
      quantity: z.int().min(1).max(MAX_LINE_QUANTITY),
    }),
  )
  .min(1)
  .max(MAX_ORDER_LINES)

export interface QuoteRequest {
  lines: StockLine[]
  areaId?: string | null
  discountCode?: string | null
  /** A seller may sell in chat what the site does not show. */
  includesHiddenProducts?: boolean
  /** The buyer's own unpaid order, whose reservations count as available. */
  replacedOrderId?: string
}

export interface QuoteLine extends StockedVariant {
  quantity: number
  amount: number
  shortage: Shortage | null
}

export interface Quote {
  /** One per variant. A variant that this business never had is left out. */
  lines: QuoteLine[]
  areas: DeliveryArea[]
  area: DeliveryArea | null
  discount: Discount | null
  discountRefusal: DiscountRefusal | null
  subtotal: number
  discountAmount: number
  deliveryFee: number
  total: number
}

/** Prices a cart at today's prices. It reports problems and never throws for them. */
export function quoteOrder(
  context: Context,
  business: Business,
  request: QuoteRequest,
): Quote {
  const lines = mergeLines(request.lines).flatMap(
    (line) => quoteLine(context, business, line, request) ?? [],
  )
  const areas = listDeliveryAreas(context, business.id)
  const area = areas.find(({ id }) => id === request.areaId) ?? null
  const check = request.discountCode?.trim()
    ? checkDiscountCode(
        context,
        business,
        request.discountCode,
        request.replacedOrderId,
      )
    : null
  const discount = check?.discount ?? null

  const subtotal = lines.reduce((sum, line) => sum + line.amount, 0)
  const discountAmount = discount
    ? calculateDiscountAmount(discount, subtotal, business.currency)
    : 0
  const deliveryFee = area?.fee ?? 0
  return {
    lines,
    areas,
    area,
    discount,
    discountRefusal: check?.refusal ?? null,
    subtotal,
    discountAmount,
    deliveryFee,
    total: subtotal - discountAmount + deliveryFee,
  }
}

export function mergeLines(lines: StockLine[]): StockLine[] {
  const quantities = new Map<string, number>()
  for (const { variantId, quantity } of lines)
    quantities.set(variantId, (quantities.get(variantId) ?? 0) + quantity)
  return Array.from(quantities, ([variantId, quantity]) => ({
    variantId,
    quantity,
  }))
}

function quoteLine(
  context: Context,
  business: Business,
  { variantId, quantity }: StockLine,
  request: QuoteRequest,
): QuoteLine | null {
  const stocked = findStockedVariant(
    context,
    variantId,
    request.replacedOrderId,
  )
  if (stocked?.product.businessId !== business.id) return null
  const isOffered = stocked.product.active || request.includesHiddenProducts
  return {
    ...stocked,
    quantity,
    amount: stocked.product.price * quantity,
    shortage: isOffered ? getShortage(stocked, quantity) : 'removed',
  }
}
