import { z } from 'zod'
import { PLAN_IDS } from '../db/schema/businesses.js'
import { getCurrencyExponent } from '../lib/money.js'
import { PROCESSOR_FEE_BASIS_POINTS } from '../modules/plans/fees.js'
import {
  PLAN_CURRENCY,
  PLAN_PERIOD_DAYS,
  PLANS,
} from '../modules/plans/plans.js'
import { planFeatureSchema, planIdSchema } from './business-response.js'
import { definePublicRoute } from './framework/route.js'

const planSchema = z
  .object({
    id: planIdSchema,
    price: z.int(),
    platformFeeBasisPoints: z.int(),
    activeProductLimit: z.int().nullable(),
    features: z.array(planFeatureSchema),
  })
  .meta({ id: 'Plan' })

export const planRoutes = [
  definePublicRoute({
    operationId: 'listPlans',
    summary: 'Describe the plans and their fees',
    method: 'get',
    path: '/plans',
    response: z.object({
      items: z.array(planSchema),
      currency: z.string(),
      currencyExponent: z.int(),
      periodDays: z.int(),
      processorFeeBasisPoints: z.object({ mpesa: z.int(), card: z.int() }),
    }),
    handle: () => ({
      items: PLAN_IDS.map((id) => ({
        id,
        ...PLANS[id],
        features: [...PLANS[id].features],
      })),
      currency: PLAN_CURRENCY,
      currencyExponent: getCurrencyExponent(PLAN_CURRENCY),
      periodDays: PLAN_PERIOD_DAYS,
      processorFeeBasisPoints: PROCESSOR_FEE_BASIS_POINTS,
    }),
  }),
]
