import { and, count, eq, isNull, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import type { Business } from '../../db/schema/businesses.js'
import { customers } from '../../db/schema/order-summaries.js'
import { orders } from '../../db/schema/orders.js'
import { AppError, createFieldError } from '../../lib/errors.js'
import { getCashLimit } from '../businesses/businesses.js'
import { createDiscountError } from '../discounts/redemption.js'
import { createShortageError } from '../inventory/availability.js'
import { mergeLines, type Quote, type QuoteRequest } from './quote.js'

const MAX_OPEN_CASH_ORDERS = 3

/** Throws for the first problem that `quote` reports. */
export function assertOrderable(
  quote: Quote,
  request: QuoteRequest & { expectedTotal?: number },
): void {
  if (
    quote.lines.length === 0 ||
    quote.lines.length < mergeLines(request.lines).length
  ) {
    throw new AppError(
      'out_of_stock',
      'A requested variant does not exist in this business',
      { available: 0 },
    )
  }
  for (const line of quote.lines) {
    if (line.shortage) throw createShortageError(line, line.shortage)
  }
  if (quote.areas.length > 0 && !quote.area) {
    throw createFieldError({
      areaId: request.areaId ? 'area_unavailable' : 'required',
    })
  }
  if (quote.discountRefusal) throw createDiscountError(quote.discountRefusal)
  if (
    request.expectedTotal !== undefined &&
    request.expectedTotal !== quote.total
  ) {
    throw new AppError(
      'total_changed',
      `The total is ${quote.total}, not expectedTotal ${request.expectedTotal}`,
      { total: quote.total },
    )
  }
}

export function assertWithinCashLimit(business: Business, total: number): void {
  const limit = getCashLimit(business)
  if (limit !== null && total > limit) {
    throw new AppError(
      'cash_limit_exceeded',
      `Total ${total} exceeds the cash-on-delivery limit ${limit}`,
      { limit },
    )
  }
}

const getBlockedAtQuery = definePreparedQuery((db) =>
  db
    .select({ blockedAt: customers.blockedAt })
    .from(customers)
    .where(
      and(
        eq(customers.businessId, sql.placeholder('businessId')),
        eq(customers.phone, sql.placeholder('phone')),
      ),
    )
    .prepare(),
)

export function assertBuyerNotBlocked(
  context: Context,
  businessId: string,
  phone: string,
): void {
  if (getBlockedAtQuery(context).get({ businessId, phone })?.blockedAt) {
    throw new AppError(
      'buyer_blocked',
      'The seller has blocked this phone number',
    )
  }
}

const getOpenCashOrderCountQuery = definePreparedQuery((db) =>
  db
    .select({ orderCount: count() })
    .from(orders)
    .where(
      and(
        eq(orders.businessId, sql.placeholder('businessId')),
        eq(orders.buyerPhone, sql.placeholder('phone')),
        sql`method = 'cod' and stage <> 'done' and total > 0`,
        isNull(orders.paidAt),
      ),
    )
    .prepare(),
)

export function assertOpenCashOrderLimit(
  context: Context,
  businessId: string,
  phone: string,
): void {
  const orderCount =
    getOpenCashOrderCountQuery(context).get({ businessId, phone })
      ?.orderCount ?? 0
  if (orderCount >= MAX_OPEN_CASH_ORDERS) {
    throw new AppError(
      'too_many_cash_orders',
      `This phone number has ${orderCount} open cash orders`,
      { limit: MAX_OPEN_CASH_ORDERS },
    )
  }
}
