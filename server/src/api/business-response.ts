import { z } from 'zod'
import type { Context } from '../context.js'
import {
  PLAN_IDS,
  ROLES,
  THEMES,
  VERIFICATION_STATUSES,
} from '../db/schema/businesses.js'
import { ONLINE_METHODS } from '../db/schema/payments.js'
import { listUtcOffsets } from '../lib/utc-offsets.js'
import { getAmountStep, getCurrencyExponent } from '../lib/money.js'
import { getSiteUrl } from '../lib/urls.js'
import { getCashLimit } from '../modules/businesses/businesses.js'
import { getImageUrl } from '../modules/media/image-urls.js'
import type { Membership } from '../modules/members/members.js'
import {
  PERMISSIONS,
  ROLE_PERMISSIONS,
} from '../modules/members/permissions.js'
import { listOnlineMethods } from '../modules/payments/payment-methods.js'
import { PLAN_FEATURES, PLANS } from '../modules/plans/plans.js'

export const planIdSchema = z.enum(PLAN_IDS).meta({ id: 'PlanId' })
export const planFeatureSchema = z
  .enum(PLAN_FEATURES)
  .meta({ id: 'PlanFeature' })
export const themeSchema = z.enum(THEMES).meta({ id: 'Theme' })
const roleSchema = z.enum(ROLES).meta({ id: 'Role' })
export const onlineMethodSchema = z
  .enum(ONLINE_METHODS)
  .meta({ id: 'OnlineMethod' })
export const verificationStatusSchema = z
  .enum(VERIFICATION_STATUSES)
  .meta({ id: 'VerificationStatus' })

export const businessSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    slug: z.string(),
    siteUrl: z.string(),
    country: z.string(),
    timeZone: z.string(),
    utcOffsets: z.array(z.object({ startsAt: z.int(), minutes: z.int() })),
    currency: z.string(),
    currencyExponent: z.int(),
    amountStep: z.int(),
    whatsappNumber: z.string(),
    theme: themeSchema,
    logoImageId: z.string().nullable(),
    logoUrl: z.string().nullable(),
    bannerImageId: z.string().nullable(),
    bannerUrl: z.string().nullable(),
    colors: z.object({ primary: z.string(), accent: z.string() }),
    headline: z.string(),
    about: z.string(),
    plan: planIdSchema,
    planExpiresAt: z.int().nullable(),
    features: z.array(planFeatureSchema),
    activeProductLimit: z.int().nullable(),
    verified: verificationStatusSchema,
    codLimit: z.int().nullable(),
    onlineMethods: z.array(onlineMethodSchema),
    isSuspended: z.boolean(),
    role: roleSchema,
    permissions: z.array(z.enum(PERMISSIONS).meta({ id: 'Permission' })),
  })
  .meta({ id: 'Business' })

export function toBusinessResponse(
  context: Context,
  { business, role }: Membership,
): z.input<typeof businessSchema> {
  const { config } = context
  const { features, activeProductLimit } = PLANS[business.plan]
  return {
    ...business,
    siteUrl: getSiteUrl(config, business.slug),
    utcOffsets: listUtcOffsets(
      business.timeZone,
      business.createdAt,
      context.clock.now(),
    ),
    currencyExponent: getCurrencyExponent(business.currency),
    amountStep: getAmountStep(business.currency),
    logoUrl:
      business.logoImageId && getImageUrl(config, business.logoImageId, 320),
    bannerUrl:
      business.bannerImageId &&
      getImageUrl(config, business.bannerImageId, 800),
    features: [...features],
    activeProductLimit,
    codLimit: getCashLimit(business),
    onlineMethods: listOnlineMethods(context, business.currency),
    isSuspended: business.suspendedAt !== null,
    role,
    permissions: [...ROLE_PERMISSIONS[role]],
  }
}
