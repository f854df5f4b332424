import { z } from 'zod'
import type { Context } from '../context.js'
import type { Business } from '../db/schema/businesses.js'
import type { Product } from '../db/schema/catalog.js'
import { getProductUrl } from '../lib/urls.js'
import { listVariants } from '../modules/catalog/product-queries.js'
import { countWaitingBuyers } from '../modules/restock-requests/restock-requests.js'
import { imageSchema, toImageResponse } from './images.js'

const variantSchema = z
  .object({
    id: z.string(),
    size: z.string().nullable(),
    color: z.string().nullable(),
    stock: z.int(),
    waitingBuyerCount: z.int().describe('Unanswered restock requests'),
  })
  .meta({ id: 'ProductVariant' })

export const productSchema = z
  .object({
    id: z.string(),
    itemNumber: z.int(),
    name: z.string(),
    description: z.string(),
    price: z.int(),
    photos: z.array(imageSchema).describe('The first is the cover'),
    active: z.boolean(),
    unlimited: z.boolean(),
    soldOut: z.boolean(),
    url: z.string(),
    variants: z.array(variantSchema),
  })
  .meta({ id: 'Product' })

type ProductResponse = z.input<typeof productSchema>

export function toProductResponses(
  context: Context,
  business: Business,
  products: Product[],
): ProductResponse[] {
  const { config } = context
  const variants = listVariants(
    context,
    products.map(({ id }) => id),
  )
  const waitingBuyerCounts = countWaitingBuyers(
    context,
    variants.map(({ id }) => id),
  )
  return products.map((product) => ({
    ...product,
    photos: product.photos.map((imageId) => toImageResponse(config, imageId)),
    url: getProductUrl(config, business.slug, product.itemNumber),
    variants: variants
      .filter(({ productId }) => productId === product.id)
      .map((variant) => ({
        ...variant,
        waitingBuyerCount: waitingBuyerCounts.get(variant.id) ?? 0,
      })),
  }))
}

export function toProductResponse(
  context: Context,
  business: Business,
  product: Product,
): ProductResponse {
  const [response] = toProductResponses(context, business, [product])
  return response as ProductResponse
}
