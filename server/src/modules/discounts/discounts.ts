import { and, desc, eq, isNull, ne } from 'drizzle-orm'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import { discounts, type Discount } from '../../db/schema/promotions.js'
import { getLocalDate } from '../../lib/dates.js'
import { AppError, createFieldError, requireFound } from '../../lib/errors.js'
import { assertAmountStep } from '../../lib/money.js'
import { assertFeature, hasFeature } from '../plans/plans.js'
import { isDiscountExpired, normalizeDiscountCode } from './redemption.js'

export const DISCOUNT_STATUSES = [
  'active',
  'expired',
  'used_up',
  'paused',
] as const

/** The list is not paginated, because the app overlays its queued edits on the whole of it. */
const MAX_DISCOUNT_COUNT = 500
const MAX_PERCENT = 100
/** These characters survive a URL and a chat message unchanged. */
const CODE_PATTERN = /^[A-Z0-9-]{3,20}$/

export type DiscountInput = Pick<
  Discount,
  'code' | 'kind' | 'value' | 'expiresOn' | 'maxUses'
>

/** Newest first. */
export function listDiscounts(
  context: Context,
  businessId: string,
): Discount[] {
  return context.db
    .select()
    .from(discounts)
    .where(
      and(eq(discounts.businessId, businessId), isNull(discounts.archivedAt)),
    )
    .orderBy(desc(discounts.createdAt), discounts.code)
    .all()
}

/** `paused`: the plan does not include discounts. */
export function getDiscountStatus(
  context: Context,
  business: Business,
  discount: Discount,
): (typeof DISCOUNT_STATUSES)[number] {
  if (isDiscountExpired(context, business, discount)) return 'expired'
  if (discount.maxUses !== null && discount.used >= discount.maxUses)
    return 'used_up'
  return hasFeature(business, 'discounts') ? 'active' : 'paused'
}

/** Creates or replaces the discount with the client-generated `discountId`, and keeps its use count. */
export function saveDiscount(
  context: Context,
  business: Business,
  discountId: string,
  input: DiscountInput,
): Discount {
  assertFeature(business, 'discounts')
  const existing = context.db
    .select()
    .from(discounts)
    .where(eq(discounts.id, discountId))
    .get()
  if (!existing) assertBelowCountLimit(context, business.id)
  else if (
    existing.businessId !== business.id ||
    existing.archivedAt !== null
  ) {
    throw new AppError('not_found', `Discount ${discountId} does not exist`)
  }

  const fields = { ...input, code: normalizeDiscountCode(input.code) }
  assertCodeAvailable(context, business.id, discountId, fields.code)
  if (input.kind === 'fixed')
    assertAmountStep(input.value, business.currency, 'value')
  else if (input.value > MAX_PERCENT)
    throw createFieldError({ value: 'too_large' })
  const isNewExpiry = input.expiresOn !== existing?.expiresOn
  if (
    isNewExpiry &&
    input.expiresOn !== null &&
    input.expiresOn < getLocalDate(context.clock.now(), business.timeZone)
  ) {
    throw createFieldError({ expiresOn: 'date_in_past' })
  }

  return context.db
    .insert(discounts)
    .values({
      ...fields,
      id: discountId,
      businessId: business.id,
      createdAt: context.clock.now(),
    })
    .onConflictDoUpdate({ target: discounts.id, set: fields })
    .returning()
    .get()
}

/** Allowed on every plan. Orders keep their discount, and the code can be created again. */
export function archiveDiscount(
  context: Context,
  businessId: string,
  discountId: string,
): void {
  const discount = context.db
    .update(discounts)
    .set({ archivedAt: context.clock.now() })
    .where(
      and(eq(discounts.id, discountId), eq(discounts.businessId, businessId)),
    )
    .returning()
    .get()
  requireFound(discount, `Discount ${discountId}`)
}

function assertCodeAvailable(
  context: Context,
  businessId: string,
  discountId: string,
  code: string,
): void {
  if (!CODE_PATTERN.test(code))
    throw createFieldError({ code: 'invalid_discount_code' })
  const duplicate = context.db
    .select({ id: discounts.id })
    .from(discounts)
    .where(
      and(
        eq(discounts.businessId, businessId),
        eq(discounts.code, code),
        isNull(discounts.archivedAt),
        ne(discounts.id, discountId),
      ),
    )
    .get()
  if (duplicate) throw createFieldError({ code: 'discount_code_taken' })
}

function assertBelowCountLimit(context: Context, businessId: string): void {
  if (listDiscounts(context, businessId).length >= MAX_DISCOUNT_COUNT) {
    throw new AppError(
      'discount_limit_reached',
      `Business ${businessId} already has ${MAX_DISCOUNT_COUNT} discounts`,
      { limit: MAX_DISCOUNT_COUNT },
    )
  }
}
