import type { Business, PlanId } from '../../db/schema/businesses.js'
import type { PlanTerm } from '../../db/schema/plan-subscriptions.js'
import { DAY_MS, getLocalDate } from '../../lib/dates.js'
import { PLAN_PERIOD_DAYS, PLANS } from '../plans/plans.js'

export const PAID_PLAN_IDS = [
  'starter',
  'business',
  'pro',
] as const satisfies PlanId[]

export const EXPIRY_NOTICE_MS = 3 * DAY_MS
export const GRACE_PERIOD_MS = 3 * DAY_MS

export type PlanStatus = 'free' | 'active' | 'expiring' | 'expired'

/** An `expired` plan keeps its features for GRACE_PERIOD_MS. */
export function getPlanStatus(
  { plan, planExpiresAt }: Business,
  now: number,
): PlanStatus {
  if (plan === 'free' || planExpiresAt === null) return 'free'
  if (now >= planExpiresAt) return 'expired'
  return now >= planExpiresAt - EXPIRY_NOTICE_MS ? 'expiring' : 'active'
}

/** Calendar days from today to the expiry date, so a quote holds for the whole day. */
function countUnusedDays(
  { plan, planExpiresAt, timeZone }: Business,
  now: number,
): number {
  if (plan === 'free' || planExpiresAt === null) return 0
  const remainingMs =
    Date.parse(getLocalDate(planExpiresAt, timeZone)) -
    Date.parse(getLocalDate(now, timeZone))
  return Math.max(0, remainingMs / DAY_MS)
}

/** At the price ratio, rounded down. */
export function convertDays(
  dayCount: number,
  sourcePlan: PlanId,
  targetPlan: PlanId,
): number {
  return Math.floor(
    (dayCount * PLANS[sourcePlan].price) / PLANS[targetPlan].price,
  )
}

/** What buying `plan` at `now` gives. */
export function calculatePlanTerm(
  business: Business,
  plan: PlanId,
  now: number,
): PlanTerm {
  const unusedDays = countUnusedDays(business, now)
  const convertedDays = convertDays(unusedDays, business.plan, plan)
  return {
    previousPlan: business.plan,
    unusedDays,
    convertedDays,
    expiresAt: now + (PLAN_PERIOD_DAYS + convertedDays) * DAY_MS,
  }
}
