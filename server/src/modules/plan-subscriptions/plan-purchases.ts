import { randomUUID } from 'node:crypto'
import { and, desc, eq, isNull } from 'drizzle-orm'
import type { Context } from '../../context.js'
import type { Business, PlanId } from '../../db/schema/businesses.js'
import {
  payments,
  refunds,
  type OnlineMethod,
  type Payment,
  type Refund,
} from '../../db/schema/payments.js'
import {
  planPurchases,
  type PlanPurchase,
} from '../../db/schema/plan-subscriptions.js'
import { isInKenya } from '../../lib/countries.js'
import { DAY_MS } from '../../lib/dates.js'
import { requireFound } from '../../lib/errors.js'
import { prorate } from '../../lib/money.js'
import { getBusiness, updateBusiness } from '../businesses/businesses.js'
import { listOnlineMethods } from '../payments/payment-methods.js'
import { isBeingPaid } from '../payments/payment-progress.js'
import { PLAN_CURRENCY, PLAN_PERIOD_DAYS, PLANS } from '../plans/plans.js'
import { sendPlanAlert } from './plan-alerts.js'
import { calculatePlanTerm, convertDays } from './plan-terms.js'

export interface PlanPayment {
  purchase: PlanPurchase
  payment: Payment
  refund: Refund | null
}

/** Plans are priced in KES everywhere, but only a Kenyan business has M-Pesa. */
export function listPlanMethods(
  context: Context,
  business: Business,
): OnlineMethod[] {
  return listOnlineMethods(context, PLAN_CURRENCY).filter(
    (method) => method === 'card' || isInKenya(business),
  )
}

export function getPlanPurchase(
  { db }: Context,
  purchaseId: string,
): PlanPurchase {
  return requireFound(
    db
      .select()
      .from(planPurchases)
      .where(eq(planPurchases.id, purchaseId))
      .get(),
    `Plan purchase ${purchaseId}`,
  )
}

function listUnpaidPurchases(
  { db }: Context,
  businessId: string,
): PlanPurchase[] {
  return db
    .select()
    .from(planPurchases)
    .where(
      and(
        eq(planPurchases.businessId, businessId),
        isNull(planPurchases.paidAt),
      ),
    )
    .all()
}

/** Reuses the unpaid purchase of `plan`, so that its open attempt blocks a second payment. */
export function openPlanPurchase(
  context: Context,
  business: Business,
  plan: PlanId,
): PlanPurchase {
  const { price } = PLANS[plan]
  return (
    listUnpaidPurchases(context, business.id).find(
      (purchase) => purchase.plan === plan && purchase.price === price,
    ) ??
    context.db
      .insert(planPurchases)
      .values({
        id: randomUUID(),
        businessId: business.id,
        plan,
        price,
        createdAt: context.clock.now(),
      })
      .returning()
      .get()
  )
}

/** A purchase whose payment is under way or awaits its M-Pesa code. */
export function findPendingPurchase(
  context: Context,
  businessId: string,
): PlanPurchase | undefined {
  return listUnpaidPurchases(context, businessId).find(({ id }) =>
    isBeingPaid(context, id),
  )
}

/** The payments that received money, newest first. */
export function listPlanPayments(
  { db }: Context,
  businessId: string,
): PlanPayment[] {
  return db
    .select({ purchase: planPurchases, payment: payments, refund: refunds })
    .from(planPurchases)
    .innerJoin(payments, eq(payments.payableId, planPurchases.id))
    .leftJoin(refunds, eq(refunds.paymentId, payments.id))
    .where(eq(planPurchases.businessId, businessId))
    .orderBy(desc(payments.settledAt), desc(payments.rowId))
    .all()
    .filter(({ payment }) => payment.receipt !== null)
}

export function completePlanPurchase(
  context: Context,
  { id, businessId, plan }: PlanPurchase,
): void {
  const now = context.clock.now()
  const term = calculatePlanTerm(getBusiness(context, businessId), plan, now)
  context.db
    .update(planPurchases)
    .set({ paidAt: now, term })
    .where(eq(planPurchases.id, id))
    .run()
  sendPlanAlert(
    context,
    updateBusiness(context, businessId, {
      plan,
      planExpiresAt: term.expiresAt,
    }),
    'purchased',
  )
}

/** Takes back the days that `disputedAmount` of the price paid for, at most all that remain. */
export function revokePlanPurchase(
  context: Context,
  purchase: PlanPurchase,
  disputedAmount: number,
): void {
  const { id, plan, planExpiresAt } = getBusiness(context, purchase.businessId)
  const now = context.clock.now()
  if (plan === 'free' || planExpiresAt === null || planExpiresAt <= now) return
  const revokedMs = prorate(
    convertDays(PLAN_PERIOD_DAYS, purchase.plan, plan) * DAY_MS,
    disputedAmount,
    purchase.price,
  )
  sendPlanAlert(
    context,
    updateBusiness(context, id, {
      planExpiresAt: Math.max(now, planExpiresAt - revokedMs),
    }),
    'dispute_lost',
  )
}
