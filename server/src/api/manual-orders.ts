import { z } from 'zod'
import type { Context } from '../context.js'
import { requirePhone } from '../lib/phone.js'
import { getCashLimit } from '../modules/businesses/businesses.js'
import { listManualOrderMethods } from '../modules/checkout/checkout-methods.js'
import {
  buyerTextSchema,
  placeManualOrder,
} from '../modules/checkout/place-order.js'
import {
  orderLinesSchema,
  quoteOrder,
  type QuoteLine,
} from '../modules/checkout/quote.js'
import { getOrderDetail } from '../modules/inbox/order-detail.js'
import { getThumbnailUrl } from '../modules/media/image-urls.js'
import { defineBusinessRoute } from './framework/route.js'
import { typedPhoneSchema } from './framework/schemas.js'
import {
  orderDetailSchema,
  orderLineSchema,
  orderTotalsSchema,
  paymentMethodSchema,
} from './order-schemas.js'

const areaIdSchema = z.string().max(64)
const discountCodeSchema = z.string().max(64)

const encodedLinesSchema = z
  .string()
  .max(4_000)
  .transform((text) =>
    text.split(',').map((line) => {
      const [variantId = '', quantity] = line.split(':')
      return { variantId, quantity: Number(quantity) }
    }),
  )
  .pipe(orderLinesSchema)

const quoteLineSchema = orderLineSchema
  .extend({
    available: z.int().nullable().describe('Null for unlimited stock'),
    shortage: z.enum(['removed', 'out_of_stock', 'reserved']).nullable(),
  })
  .meta({ id: 'OrderQuoteLine' })

const quoteSchema = orderTotalsSchema
  .extend({
    lines: z.array(quoteLineSchema),
    areas: z.array(
      z.object({ id: z.string(), name: z.string(), fee: z.int() }),
    ),
    methods: z.array(paymentMethodSchema),
    exceededCashLimit: z
      .int()
      .nullable()
      .describe('The cash-on-delivery limit, when the total is above it'),
    discountRefusal: z
      .enum(['unknown', 'expired', 'used_up', 'reserved'])
      .nullable(),
  })
  .meta({ id: 'OrderQuote' })

function toQuoteLineResponse(
  context: Context,
  { product, variant, ...line }: QuoteLine,
): z.input<typeof quoteLineSchema> {
  return {
    ...line,
    variantId: variant.id,
    name: product.name,
    size: variant.size,
    color: variant.color,
    thumbnailUrl: getThumbnailUrl(context.config, product.photos[0]),
    unitPrice: product.price,
    available: product.unlimited ? null : line.available,
  }
}

export const manualOrderRoutes = [
  defineBusinessRoute({
    operationId: 'quoteOrder',
    summary:
      'Price an order before it is added, and list its areas and methods',
    method: 'get',
    path: '/order-quote',
    permission: 'manage_orders',
    query: z.object({
      lines: encodedLinesSchema
        .optional()
        .describe('variantId:quantity, comma-separated'),
      areaId: areaIdSchema.optional(),
      discountCode: discountCodeSchema.optional(),
    }),
    response: quoteSchema,
    handle: ({ context, business, query }) => {
      const quote = quoteOrder(context, business, {
        ...query,
        lines: query.lines ?? [],
        includesHiddenProducts: true,
      })
      const cashLimit = getCashLimit(business)
      return {
        ...quote,
        lines: quote.lines.map((line) => toQuoteLineResponse(context, line)),
        areaName: quote.area?.name ?? null,
        discountCode: quote.discount?.code ?? null,
        methods: listManualOrderMethods(context, business),
        exceededCashLimit:
          cashLimit !== null && quote.total > cashLimit ? cashLimit : null,
      }
    },
  }),

  defineBusinessRoute({
    operationId: 'createOrder',
    summary: 'Add an order for a sale made in a chat or a call',
    method: 'post',
    path: '/orders',
    permission: 'manage_orders',
    body: z.object({
      buyerName: buyerTextSchema.shape.buyerName,
      buyerPhone: typedPhoneSchema,
      address: buyerTextSchema.shape.address.default(''),
      note: buyerTextSchema.shape.note.default(''),
      lines: orderLinesSchema,
      areaId: areaIdSchema.nullish(),
      discountCode: discountCodeSchema.nullish(),
      method: paymentMethodSchema,
      expectedTotal: z
        .int()
        .optional()
        .describe(
          'The total that the seller saw. Another total is refused with total_changed.',
        ),
    }),
    response: orderDetailSchema,
    handle: ({ context, business, user, actor, body }) => {
      const buyerPhone = requirePhone(
        body.buyerPhone,
        business.country,
        'buyerPhone',
      )
      const order = placeManualOrder(
        context,
        business,
        { ...body, buyerPhone, language: user.language },
        actor,
      )
      return getOrderDetail(context, business, order, user.id)
    },
  }),
]
