import { and, count, eq, inArray, lte, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import { restockRequests } from '../../db/schema/email-marketing.js'
import { publishEvent, runTransaction } from '../../db/transaction.js'
import { DAY_MS } from '../../lib/dates.js'
import { AppError } from '../../lib/errors.js'
import type { Language } from '../../lib/languages.js'
import { consumeEmailFormLimits } from '../email-subscribers/email-form-limits.js'
import { findStockedVariant } from '../inventory/availability.js'
import { assertFeature } from '../plans/plans.js'

const NOTIFIED_REQUEST_RETENTION_MS = 90 * DAY_MS

/** A literal, because SQLite does not match a bound parameter to the partial index. */
export const isPendingRequest = sql`${restockRequests.notified} = 0`

interface NewRestockRequest {
  variantId: string
  /** Parsed by `emailSchema`. */
  email: string
  language: Language
}

/** Stores nothing and returns `in_stock` when the variant can already be bought. */
export function addRestockRequest(
  context: Context,
  business: Business,
  request: NewRestockRequest,
): 'added' | 'in_stock' {
  assertFeature(business, 'restock_emails')
  const stocked = findStockedVariant(context, request.variantId)
  if (
    stocked?.product.businessId !== business.id ||
    stocked.product.archivedAt !== null ||
    stocked.variant.archivedAt !== null
  ) {
    throw new AppError(
      'not_found',
      `Variant ${request.variantId} does not exist in business ${business.id}`,
    )
  }
  if (stocked.product.unlimited || stocked.variant.stock > 0) return 'in_stock'

  runTransaction(context, () => {
    consumeEmailFormLimits(
      context,
      'restock_requests',
      business.id,
      request.email,
    )
    const renewal = {
      language: request.language,
      notified: false,
      createdAt: context.clock.now(),
    }
    context.db
      .insert(restockRequests)
      .values({
        variantId: request.variantId,
        email: request.email,
        ...renewal,
      })
      .onConflictDoUpdate({
        target: [restockRequests.variantId, restockRequests.email],
        set: renewal,
      })
      .run()
    publishEvent(context, 'business:updated', { businessId: business.id })
  })
  return 'added'
}

/** Keyed by variant id. A variant with no pending request has no entry. */
export function countWaitingBuyers(
  context: Context,
  variantIds: string[],
): Map<string, number> {
  const rows = context.db
    .select({ variantId: restockRequests.variantId, buyerCount: count() })
    .from(restockRequests)
    .where(
      and(inArray(restockRequests.variantId, variantIds), isPendingRequest),
    )
    .groupBy(restockRequests.variantId)
    .all()
  return new Map(rows.map((row) => [row.variantId, row.buyerCount]))
}

/** A notified request has no further use, and holds a buyer's address. */
export function deleteExpiredRestockRequests(context: Context): void {
  context.db
    .delete(restockRequests)
    .where(
      and(
        eq(restockRequests.notified, true),
        lte(
          restockRequests.createdAt,
          context.clock.now() - NOTIFIED_REQUEST_RETENTION_MS,
        ),
      ),
    )
    .run()
}
