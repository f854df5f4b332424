import { z } from 'zod'
import { LANGUAGES } from '../lib/languages.js'
import { getProduct } from '../modules/catalog/product-queries.js'
import {
  getStatusCaption,
  renderStatusImage,
} from '../modules/status-images/status-images.js'
import { defineBusinessRoute } from './framework/route.js'
import { productParamsSchema } from './products.js'

const languageInputSchema = z.object({
  language: z.enum(LANGUAGES).default('en'),
})

export const statusImageRoutes = [
  defineBusinessRoute({
    operationId: 'createStatusCaption',
    summary:
      "Get the caption for a product's status image. Every call returns the same tracking link",
    method: 'post',
    path: '/products/:productId/status-caption',
    permission: 'manage_products',
    params: productParamsSchema,
    body: languageInputSchema,
    response: z.object({ url: z.string(), caption: z.string() }),
    handle: ({ context, business, params, body }) =>
      getStatusCaption(
        context,
        business,
        getProduct(context, business.id, params.productId),
        body.language,
      ),
  }),

  defineBusinessRoute({
    operationId: 'getStatusImage',
    summary: 'Render a product as a 1080 × 1920 image with its tracking link',
    method: 'get',
    path: '/products/:productId/status-image',
    permission: 'manage_products',
    params: productParamsSchema,
    query: languageInputSchema,
    response: { contentType: 'image/jpeg' },
    handle: async ({ context, business, params, query }) => ({
      content: await renderStatusImage(
        context,
        business,
        getProduct(context, business.id, params.productId),
        query.language,
      ),
    }),
  }),
]
