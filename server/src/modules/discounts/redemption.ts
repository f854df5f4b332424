import { and, eq, gt, isNull, lte, ne, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { countRows } from '../../db/row-count.js'
import type { Business } from '../../db/schema/businesses.js'
import { discountReservations } from '../../db/schema/inventory.js'
import { discounts, type Discount } from '../../db/schema/promotions.js'
import { getLocalDate } from '../../lib/dates.js'
import { AppError, requireFound } from '../../lib/errors.js'
import { getAmountStep } from '../../lib/money.js'
import { normalizeTypedValue } from '../../lib/typed-value.js'
import { hasFeature } from '../plans/plans.js'

/** `reserved`: buyers who are paying now hold the remaining uses. */
export type DiscountRefusal = 'unknown' | 'expired' | 'used_up' | 'reserved'

export type DiscountCheck =
  | { discount: Discount; refusal: null }
  | { discount: null; refusal: DiscountRefusal }

export function normalizeDiscountCode(text: string): string {
  return normalizeTypedValue(text).replaceAll(' ', '').toUpperCase()
}

/** The use that `orderId` has reserved, if given, counts as available. */
export function checkDiscountCode(
  context: Context,
  business: Business,
  typedCode: string,
  orderId: string = '',
): DiscountCheck {
  const discount = context.db
    .select()
    .from(discounts)
    .where(
      and(
        eq(discounts.businessId, business.id),
        eq(discounts.code, normalizeDiscountCode(typedCode)),
        isNull(discounts.archivedAt),
      ),
    )
    .get()
  if (!discount || !hasFeature(business, 'discounts'))
    return { discount: null, refusal: 'unknown' }
  const refusal = isDiscountExpired(context, business, discount)
    ? 'expired'
    : getUseRefusal(context, discount, orderId)
  return refusal ? { discount: null, refusal } : { discount, refusal: null }
}

export function isDiscountExpired(
  context: Context,
  business: Business,
  { expiresOn }: Discount,
): boolean {
  return (
    expiresOn !== null &&
    expiresOn < getLocalDate(context.clock.now(), business.timeZone)
  )
}

/** A percentage rounds down to the currency's step. No discount exceeds `subtotal`. */
export function calculateDiscountAmount(
  { kind, value }: Discount,
  subtotal: number,
  currency: string,
): number {
  if (kind === 'fixed') return Math.min(value, subtotal)
  const step = getAmountStep(currency)
  return Math.min(
    Number((BigInt(subtotal) * BigInt(value)) / BigInt(100 * step)) * step,
    subtotal,
  )
}

export function createDiscountError(refusal: DiscountRefusal): AppError {
  return new AppError(
    'discount_unavailable',
    `The discount cannot be used: ${refusal}`,
    { reason: refusal },
  )
}

/** Returns the refusal when no use is left for `orderId`, or null. */
export function findDiscountUseError(
  context: Context,
  discountId: string,
  orderId: string,
): AppError | null {
  const discount = context.db
    .select()
    .from(discounts)
    .where(eq(discounts.id, discountId))
    .get()
  const refusal = getUseRefusal(
    context,
    requireFound(discount, `Discount ${discountId}`),
    orderId,
  )
  return refusal && createDiscountError(refusal)
}

/** Holds one use for `orderId`, or throws `discount_unavailable`. */
export function reserveDiscountUse(
  context: Context,
  discountId: string,
  orderId: string,
  expiresAt: number,
): void {
  const useError = findDiscountUseError(context, discountId, orderId)
  if (useError) throw useError
  context.db
    .insert(discountReservations)
    .values({ orderId, discountId, expiresAt })
    .onConflictDoUpdate({
      target: discountReservations.orderId,
      set: { expiresAt },
    })
    .run()
}

export function releaseDiscountReservation(
  context: Context,
  orderId: string,
): void {
  context.db
    .delete(discountReservations)
    .where(eq(discountReservations.orderId, orderId))
    .run()
}

/** Checks no limit: a late payment keeps its discount. */
export function addDiscountUses(
  context: Context,
  discountId: string,
  useCount: 1 | -1,
): void {
  context.db
    .update(discounts)
    .set({ used: sql`${discounts.used} + ${useCount}` })
    .where(eq(discounts.id, discountId))
    .run()
}

export function deleteExpiredDiscountReservations(context: Context): void {
  context.db
    .delete(discountReservations)
    .where(lte(discountReservations.expiresAt, context.clock.now()))
    .run()
}

function getUseRefusal(
  context: Context,
  discount: Discount,
  orderId: string,
): DiscountRefusal | null {
  if (discount.maxUses === null) return null
  if (discount.used >= discount.maxUses) return 'used_up'
  const reservationCount = countRows(
    context,
    discountReservations,
    and(
      eq(discountReservations.discountId, discount.id),
      gt(discountReservations.expiresAt, context.clock.now()),
      ne(discountReservations.orderId, orderId),
    ),
  )
  return discount.used + reservationCount >= discount.maxUses
    ? 'reserved'
    : null
}
