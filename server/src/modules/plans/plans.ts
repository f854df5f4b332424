import { PLAN_IDS, type PlanId } from '../../db/schema/businesses.js'
import { AppError } from '../../lib/errors.js'

export const PLAN_FEATURES = [
  'discounts',
  'campaigns',
  'restock_emails',
  'pay_link_reminders',
  'staff',
] as const

export type PlanFeature = (typeof PLAN_FEATURES)[number]

interface Plan {
  /** For PLAN_PERIOD_DAYS, in minor units of PLAN_CURRENCY. */
  price: number
  platformFeeBasisPoints: number
  activeProductLimit: number | null
  features: readonly PlanFeature[]
}

export const PLAN_CURRENCY = 'KES'
export const PLAN_PERIOD_DAYS = 30

export const PLANS: Record<PlanId, Plan> = {
  free: {
    price: 0,
    platformFeeBasisPoints: 200,
    activeProductLimit: 10,
    features: [],
  },
  starter: {
    price: 500_00,
    platformFeeBasisPoints: 100,
    activeProductLimit: null,
    features: ['discounts'],
  },
  business: {
    price: 1_500_00,
    platformFeeBasisPoints: 50,
    activeProductLimit: null,
    features: PLAN_FEATURES,
  },
  pro: {
    price: 3_500_00,
    platformFeeBasisPoints: 0,
    activeProductLimit: null,
    features: PLAN_FEATURES,
  },
}

export function hasFeature(
  business: { plan: PlanId },
  feature: PlanFeature,
): boolean {
  return PLANS[business.plan].features.includes(feature)
}

export function listPlansWithFeature(feature: PlanFeature): PlanId[] {
  return PLAN_IDS.filter((plan) => hasFeature({ plan }, feature))
}

export function assertFeature(
  business: { plan: PlanId },
  feature: PlanFeature,
): void {
  if (!hasFeature(business, feature)) {
    throw new AppError(
      'plan_feature_locked',
      `Plan ${business.plan} does not include ${feature}`,
      { feature },
    )
  }
}
