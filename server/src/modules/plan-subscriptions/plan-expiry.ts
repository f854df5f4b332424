import { and, isNull, lte, ne } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { runInBatches } from '../../db/batches.js'
import { businesses, type Business } from '../../db/schema/businesses.js'
import { planNotices } from '../../db/schema/plan-subscriptions.js'
import { getBusiness, updateBusiness } from '../businesses/businesses.js'
import { hideProductsOverLimit } from '../catalog/product-limit.js'
import { sendPlanAlert } from './plan-alerts.js'
import {
  EXPIRY_NOTICE_MS,
  getPlanStatus,
  GRACE_PERIOD_MS,
} from './plan-terms.js'

export function reviewExpiringPlans(context: Context): Promise<void> {
  const dueRows = context.db
    .select({ id: businesses.id })
    .from(businesses)
    .where(
      and(
        ne(businesses.plan, 'free'),
        lte(businesses.planExpiresAt, context.clock.now() + EXPIRY_NOTICE_MS),
        isNull(businesses.deletedAt),
      ),
    )
    .all()
  return runInBatches(context, dueRows, ({ id }) =>
    reviewPlan(context, getBusiness(context, id)),
  )
}

/** After downtime, only the latest of the two notices and the downgrade happens. */
function reviewPlan(context: Context, business: Business): void {
  const now = context.clock.now()
  const status = getPlanStatus(business, now)
  const expiresAt = business.planExpiresAt
  if (expiresAt === null || status === 'free' || status === 'active') return
  if (now >= expiresAt + GRACE_PERIOD_MS) downgradeToFree(context, business)
  else sendNoticeOnce(context, business, expiresAt, status)
}

function sendNoticeOnce(
  context: Context,
  business: Business,
  expiresAt: number,
  type: 'expiring' | 'expired',
): void {
  const { changes } = context.db
    .insert(planNotices)
    .values({ businessId: business.id, expiresAt, type })
    .onConflictDoNothing()
    .run()
  if (changes > 0) sendPlanAlert(context, business, type)
}

/** Deletes nothing: staff, codes and automation pause because each checks the plan. */
function downgradeToFree(context: Context, business: Business): void {
  const hiddenCount = hideProductsOverLimit(
    context,
    updateBusiness(context, business.id, { plan: 'free', planExpiresAt: null }),
  )
  sendPlanAlert(
    context,
    business,
    hiddenCount > 0 ? 'downgraded_with_hidden_products' : 'downgraded',
    { hiddenCount },
  )
}
