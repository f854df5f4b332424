import { and, asc, desc, eq, notInArray } from 'drizzle-orm'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import { products } from '../../db/schema/catalog.js'
import { AppError } from '../../lib/errors.js'
import { PLANS } from '../plans/plans.js'
import { countProducts, isCurrentProduct } from './product-queries.js'

/** Throws unless the plan allows one more active product. Sold-out products count. */
export function assertBelowProductLimit(
  context: Context,
  business: Business,
): void {
  const limit = PLANS[business.plan].activeProductLimit
  if (limit === null) return
  const counts = countProducts(context, business.id)
  if (counts.all - counts.hidden >= limit) {
    throw new AppError(
      'product_limit_reached',
      `Plan ${business.plan} allows ${limit} active products`,
      { limit },
    )
  }
}

/**
 * Call it after a downgrade. Keeps the newest in-stock products active, then
 * sold-out ones while the limit allows, and returns how many it hid.
 */
export function hideProductsOverLimit(
  { db }: Context,
  business: Business,
): number {
  const limit = PLANS[business.plan].activeProductLimit
  if (limit === null) return 0
  const isActive = and(isCurrentProduct(business.id), eq(products.active, true))
  const retainedIds = db
    .select({ id: products.id })
    .from(products)
    .where(isActive)
    .orderBy(asc(products.soldOut), desc(products.itemNumber))
    .limit(limit)
  return db
    .update(products)
    .set({ active: false })
    .where(and(isActive, notInArray(products.id, retainedIds)))
    .run().changes
}
