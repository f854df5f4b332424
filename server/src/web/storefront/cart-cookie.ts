import type { Request } from 'express'
import type { Context } from '../../context.js'
import { DAY_MS } from '../../lib/dates.js'
import {
  MAX_LINE_QUANTITY,
  MAX_ORDER_LINES,
} from '../../modules/checkout/quote.js'
import type { StockLine } from '../../modules/inventory/availability.js'
import { getCookieOptions, readCookie } from '../shared/cookies.js'
import type { ShopRequest } from './shop-handler.js'

// The cookie's path is the shop's, so each shop has its own cart. It holds no prices.
const CART_COOKIE = 'cart'
const CART_MAX_AGE_MS = 30 * DAY_MS
const ENCODED_LINE = /([\w-]{1,64})\*([1-9]\d*)/g

export function readCart(request: Request): StockLine[] {
  const matches = [
    ...(readCookie(request, CART_COOKIE) ?? '').matchAll(ENCODED_LINE),
  ]
  return matches
    .slice(0, MAX_ORDER_LINES)
    .map(([, variantId = '', quantity]) => ({
      variantId,
      quantity: Math.min(Number(quantity), MAX_LINE_QUANTITY),
    }))
}

export function writeCart(
  { config }: Context,
  { response, shop }: ShopRequest,
  lines: StockLine[],
): void {
  const value = lines
    .map(({ variantId, quantity }) => `${variantId}*${quantity}`)
    .join('.')
  response.cookie(
    CART_COOKIE,
    value,
    getCookieOptions(config, value ? CART_MAX_AGE_MS : 0, `/${shop.slug}`),
  )
}

export function countItems(lines: { quantity: number }[]): number {
  return lines.reduce((sum, line) => sum + line.quantity, 0)
}
