import { z } from 'zod'
import { LANGUAGES } from '../lib/languages.js'
import { requirePhone } from '../lib/phone.js'
import { createTextSchema } from '../lib/validation.js'
import {
  MAX_BUSINESS_NAME_LENGTH,
  updateBusiness,
} from '../modules/businesses/businesses.js'
import { publishSiteDesign } from '../modules/storefront/site-design.js'
import { renderSitePreview } from '../web/storefront/site-preview.js'
import {
  businessSchema,
  themeSchema,
  toBusinessResponse,
} from './business-response.js'
import { defineBusinessRoute } from './framework/route.js'
import { typedPhoneSchema } from './framework/schemas.js'

const MAX_HEADLINE_LENGTH = 80
/** The preview sends it in a URL, which stays under a proxy's usual 8 KB limit in any script. */
const MAX_ABOUT_LENGTH = 600

const colorSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^#[\da-fA-F]{6}$/, 'invalid_color')
const colorsSchema = z.object({ primary: colorSchema, accent: colorSchema })

const designFields = {
  theme: themeSchema,
  headline: createTextSchema(MAX_HEADLINE_LENGTH),
  about: createTextSchema(MAX_ABOUT_LENGTH),
}

export const siteRoutes = [
  defineBusinessRoute({
    operationId: 'updateSite',
    summary: "Publish the site's theme, images, colours and text",
    method: 'put',
    path: '/site',
    permission: 'manage_site',
    body: z.object({
      ...designFields,
      colors: colorsSchema,
      logoImageId: z.uuid().nullable(),
      bannerImageId: z.uuid().nullable(),
    }),
    response: businessSchema,
    handle: ({ context, business, role, body }) =>
      toBusinessResponse(context, {
        business: publishSiteDesign(context, business.id, body),
        role,
      }),
  }),

  defineBusinessRoute({
    operationId: 'previewSite',
    summary: 'Render the storefront with an unsaved design',
    method: 'get',
    path: '/site/preview',
    permission: 'manage_site',
    query: z.object({
      ...designFields,
      ...colorsSchema.shape,
      logoImageId: z.uuid().optional(),
      bannerImageId: z.uuid().optional(),
      language: z.enum(LANGUAGES).default('en'),
    }),
    response: z.object({ html: z.string() }),
    handle: ({ context, business, query }) => {
      const {
        language,
        primary,
        accent,
        logoImageId = null,
        bannerImageId = null,
        ...design
      } = query
      const draftShop = {
        ...business,
        ...design,
        logoImageId,
        bannerImageId,
        colors: { primary, accent },
      }
      return { html: renderSitePreview(context, draftShop, language) }
    },
  }),

  defineBusinessRoute({
    operationId: 'updateBusinessSettings',
    summary: "Change the business's name and WhatsApp number",
    method: 'put',
    path: '/settings',
    permission: 'manage_site',
    body: z.object({
      name: createTextSchema(MAX_BUSINESS_NAME_LENGTH).min(1),
      whatsappNumber: typedPhoneSchema,
    }),
    response: businessSchema,
    handle: ({ context, business, role, body }) => {
      const whatsappNumber = requirePhone(
        body.whatsappNumber,
        business.country,
        'whatsappNumber',
      )
      return toBusinessResponse(context, {
        business: updateBusiness(context, business.id, {
          name: body.name,
          whatsappNumber,
        }),
        role,
      })
    },
  }),
]
