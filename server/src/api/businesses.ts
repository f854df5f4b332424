import { z } from 'zod'
import { COUNTRIES, COUNTRY_CODES } from '../lib/countries.js'
import { getSiteUrl } from '../lib/urls.js'
import { createTextSchema } from '../lib/validation.js'
import { acceptInvitations } from '../modules/accounts/invitations.js'
import {
  createBusiness,
  MAX_BUSINESS_NAME_LENGTH,
} from '../modules/businesses/businesses.js'
import {
  getSlugStatus,
  normalizeSlug,
  SLUG_STATUSES,
} from '../modules/businesses/slugs.js'
import { getMonthNetSales } from '../modules/ledger/daily-sales.js'
import {
  listActiveMemberships,
  listPausedMemberships,
} from '../modules/members/members.js'
import { hasPermission } from '../modules/members/permissions.js'
import { businessSchema, toBusinessResponse } from './business-response.js'
import {
  defineBusinessRoute,
  definePublicRoute,
  defineUserRoute,
} from './framework/route.js'
import { typedPhoneSchema } from './framework/schemas.js'

const countryCodeSchema = z.enum(COUNTRY_CODES).meta({ id: 'CountryCode' })

const businessSummarySchema = z
  .object({
    ...businessSchema.shape,
    monthNetSales: z
      .int()
      .nullable()
      .describe('Null for a role that sees no totals'),
  })
  .meta({ id: 'BusinessSummary' })

export const businessRoutes = [
  definePublicRoute({
    operationId: 'listCountries',
    summary:
      'List the countries that a business can be in, with their currencies',
    method: 'get',
    path: '/countries',
    response: z.object({
      items: z.array(
        z.object({ code: countryCodeSchema, currencies: z.array(z.string()) }),
      ),
    }),
    handle: () => ({
      items: COUNTRY_CODES.map((code) => ({
        code,
        currencies: COUNTRIES[code].currencies,
      })),
    }),
  }),

  defineUserRoute({
    operationId: 'checkSlug',
    summary: 'Check whether a slug is available',
    method: 'get',
    path: '/slugs/:slug',
    params: z.object({ slug: z.string().max(200) }),
    response: z.object({
      slug: z.string(),
      siteUrl: z.string(),
      status: z.enum(SLUG_STATUSES),
    }),
    handle: ({ context, params }) => {
      const slug = normalizeSlug(params.slug)
      return {
        slug,
        siteUrl: getSiteUrl(context.config, slug),
        status: getSlugStatus(context, slug),
      }
    },
  }),

  defineUserRoute({
    operationId: 'listBusinesses',
    summary: "List the user's businesses with this month's net sales",
    method: 'get',
    path: '/businesses',
    response: z.object({
      items: z.array(businessSummarySchema),
      pausedItems: z
        .array(z.object({ id: z.string(), name: z.string() }))
        .describe(
          'Businesses where the user is staff, on a plan without staff',
        ),
    }),
    // An invitee who is already signed in would otherwise have to sign in again.
    prepare: ({ context, user }) => acceptInvitations(context, user),
    handle: ({ context, user }) => ({
      items: listActiveMemberships(context, user.id).map((membership) => ({
        ...toBusinessResponse(context, membership),
        monthNetSales: hasPermission(membership.role, 'view_sales')
          ? getMonthNetSales(context, membership.business)
          : null,
      })),
      pausedItems: listPausedMemberships(context, user.id).map(
        ({ business: { id, name } }) => ({ id, name }),
      ),
    }),
  }),

  defineUserRoute({
    operationId: 'createBusiness',
    summary: 'Create a business on the Free plan',
    method: 'post',
    path: '/businesses',
    body: z.object({
      name: createTextSchema(MAX_BUSINESS_NAME_LENGTH).min(1),
      slug: z.string().max(200),
      country: countryCodeSchema,
      currency: z.string().max(3).optional(),
      whatsappNumber: typedPhoneSchema,
    }),
    response: businessSchema,
    handle: ({ context, user, body }) =>
      toBusinessResponse(context, {
        business: createBusiness(context, user.id, body),
        role: 'owner',
      }),
  }),

  defineBusinessRoute({
    operationId: 'getBusiness',
    summary: "Get a business, with the user's role and permissions",
    method: 'get',
    path: '',
    permission: 'view_business',
    response: businessSchema,
    handle: ({ context, business, role }) =>
      toBusinessResponse(context, { business, role }),
  }),
]
