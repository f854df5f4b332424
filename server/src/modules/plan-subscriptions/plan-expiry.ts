import { and, isNull, lte, ne } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { businesses, type Business } from '../../db/schema/businesses.js'
import { planNotices } from '../../db/schema/plan-subscriptions.js'
import { runBatchTransaction } from '../../db/transaction.js'
import { updateBusiness } from '../businesses/businesses.js'
import { hideProductsOverLimit } from '../catalog/product-limit.js'
import { sendPlanAlert } from './plan-alerts.js'
import { EXPIRY_NOTICE_MS, GRACE_PERIOD_MS } from './plan-terms.js'

/** After downtime, only the latest of the two notices and the downgrade happens. */
export function reviewExpiringPlans(context: Context): void {
  const now = context.clock.now()
  const expiringBusinesses = context.db
    .select()
    .from(businesses)
    .where(
      and(
        ne(businesses.plan, 'free'),
        lte(businesses.planExpiresAt, now + EXPIRY_NOTICE_MS),
        isNull(businesses.deletedAt),
      ),
    )
    .all()
  runBatchTransaction(context, expiringBusinesses, (business) => {
    const expiresAt = business.planExpiresAt ?? now

    if (now >= expiresAt + GRACE_PERIOD_MS) downgradeToFree(context, business)
    else
      sendNoticeOnce(
        context,
        business,
        expiresAt,
        now >= expiresAt ? 'expired' : 'expiring',
      )
  })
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
