import { z } from 'zod'
import type { Context } from '../context.js'
import type { Business } from '../db/schema/businesses.js'
import { DISCOUNT_KINDS, type Discount } from '../db/schema/promotions.js'
import { amountSchema } from '../lib/money.js'
import { getSiteUrl } from '../lib/urls.js'
import { createTextSchema, dateSchema } from '../lib/validation.js'
import {
  archiveDiscount,
  DISCOUNT_STATUSES,
  getDiscountStatus,
  listDiscounts,
  saveDiscount,
} from '../modules/discounts/discounts.js'
import { defineBusinessRoute } from './framework/route.js'

const MAX_TYPED_CODE_LENGTH = 60
const MAX_USE_LIMIT = 1_000_000

const discountInputSchema = z
  .object({
    code: createTextSchema(MAX_TYPED_CODE_LENGTH).min(1),
    kind: z.enum(DISCOUNT_KINDS).meta({ id: 'DiscountKind' }),
    value: amountSchema.min(1).describe('A whole percentage, or minor units'),
    expiresOn: dateSchema.nullable().describe('The last valid date'),
    maxUses: z.int().min(1).max(MAX_USE_LIMIT).nullable(),
  })
  .meta({ id: 'DiscountInput' })

const discountSchema = z
  .object({
    ...discountInputSchema.shape,
    id: z.string(),
    used: z.int(),
    status: z.enum(DISCOUNT_STATUSES).meta({ id: 'DiscountStatus' }),
    url: z.string().describe('Opens the shop with the code attached'),
  })
  .meta({ id: 'Discount' })

const paramsSchema = z.object({ discountId: z.uuid() })

function toDiscountResponse(
  context: Context,
  business: Business,
  discount: Discount,
): z.input<typeof discountSchema> {
  return {
    ...discount,
    status: getDiscountStatus(context, business, discount),
    url: `${getSiteUrl(context.config, business.slug)}?code=${discount.code}`,
  }
}

export const discountRoutes = [
  defineBusinessRoute({
    operationId: 'listDiscounts',
    summary: 'List the discount codes, newest first',
    method: 'get',
    path: '/discounts',
    permission: 'manage_marketing',
    response: z.object({ items: z.array(discountSchema) }),
    handle: ({ context, business }) => ({
      items: listDiscounts(context, business.id).map((discount) =>
        toDiscountResponse(context, business, discount),
      ),
    }),
  }),

  defineBusinessRoute({
    operationId: 'saveDiscount',
    summary: 'Create or replace a discount code, with a client-generated id',
    method: 'put',
    path: '/discounts/:discountId',
    permission: 'manage_marketing',
    params: paramsSchema,
    body: discountInputSchema,
    response: discountSchema,
    handle: ({ context, business, params, body }) =>
      toDiscountResponse(
        context,
        business,
        saveDiscount(context, business, params.discountId, body),
      ),
  }),

  defineBusinessRoute({
    operationId: 'deleteDiscount',
    summary: 'Delete a discount code',
    method: 'delete',
    path: '/discounts/:discountId',
    permission: 'manage_marketing',
    params: paramsSchema,
    handle: ({ context, business, params }) =>
      archiveDiscount(context, business.id, params.discountId),
  }),
]
