import { z } from 'zod'
import { amountSchema } from '../lib/money.js'
import { cursorSchema } from '../lib/pagination.js'
import { createTextSchema } from '../lib/validation.js'
import {
  countProducts,
  getProduct,
  listProducts,
  PRODUCT_FILTERS,
} from '../modules/catalog/product-queries.js'
import {
  applyBatchAction,
  archiveProduct,
  BATCH_ACTIONS,
  createProduct,
  updateProduct,
} from '../modules/catalog/products.js'
import { MAX_VARIANT_COUNT } from '../modules/catalog/variants.js'
import { listOnlineMethods } from '../modules/payments/payment-methods.js'
import { calculateFees } from '../modules/plans/fees.js'
import { onlineMethodSchema } from './business-response.js'
import { defineBusinessRoute } from './framework/route.js'
import { createPageSchema } from './framework/schemas.js'
import {
  productSchema,
  toProductResponse,
  toProductResponses,
} from './product-response.js'

const MAX_PHOTO_COUNT = 8
const MAX_STOCK = 99_999
const MAX_BATCH_SIZE = 500

export const productParamsSchema = z.object({ productId: z.uuid() })

const optionSchema = createTextSchema(30).nullable().optional()

const variantEditSchema = z
  .object({
    id: z.uuid(),
    size: optionSchema,
    color: optionSchema,
    stock: z.int().min(0).max(MAX_STOCK).optional(),
    expectedStock: z
      .int()
      .optional()
      .describe('Required with `stock` for an existing variant'),
  })
  .meta({ id: 'VariantEdit' })

const productFieldsSchema = z.object({
  name: createTextSchema(80).optional().describe('Blank gives "Item 13"'),
  description: createTextSchema(2_000).optional(),
  price: amountSchema.min(1),
  imageIds: z
    .array(z.uuid())
    .max(MAX_PHOTO_COUNT)
    .refine((ids) => new Set(ids).size === ids.length, 'duplicate')
    .optional(),
  active: z.boolean().optional(),
  unlimited: z.boolean().optional(),
  variants: z
    .array(variantEditSchema)
    .max(MAX_VARIANT_COUNT)
    .refine(
      (edits) => new Set(edits.map(({ id }) => id)).size === edits.length,
      'duplicate',
    )
    .optional(),
})

const filterSchema = z.enum(PRODUCT_FILTERS).meta({ id: 'ProductFilter' })

const productCountsSchema = z
  .object({
    all: z.int(),
    in_stock: z.int(),
    sold_out: z.int(),
    hidden: z.int(),
  })
  .meta({ id: 'ProductCounts' })

export const productRoutes = [
  defineBusinessRoute({
    operationId: 'listProducts',
    summary: 'List products, newest first. `counts` ignores `search`',
    method: 'get',
    path: '/products',
    permission: 'view_products',
    query: z.object({
      filter: filterSchema.optional(),
      search: createTextSchema(200).optional(),
      cursor: cursorSchema,
    }),
    response: createPageSchema(productSchema).extend({
      counts: productCountsSchema,
    }),
    handle: ({ context, business, query }) => {
      const { items, nextCursor } = listProducts(context, business.id, query)
      return {
        items: toProductResponses(context, business, items),
        nextCursor,
        counts: countProducts(context, business.id),
      }
    },
  }),

  defineBusinessRoute({
    operationId: 'getProduct',
    summary: 'Get a product',
    method: 'get',
    path: '/products/:productId',
    permission: 'view_products',
    params: productParamsSchema,
    response: productSchema,
    handle: ({ context, business, params }) =>
      toProductResponse(
        context,
        business,
        getProduct(context, business.id, params.productId),
      ),
  }),

  defineBusinessRoute({
    operationId: 'createProduct',
    summary: 'Create a product. Without `variants` it gets one, with stock 1',
    method: 'post',
    path: '/products',
    permission: 'manage_products',
    body: productFieldsSchema.extend({ id: z.uuid() }),
    response: productSchema,
    handle: ({ context, business, body }) =>
      toProductResponse(
        context,
        business,
        createProduct(context, business, body),
      ),
  }),

  defineBusinessRoute({
    operationId: 'updateProduct',
    summary:
      'Change the given fields and variants. `stock_changed` lists `details.conflicts`',
    method: 'patch',
    path: '/products/:productId',
    permission: 'manage_products',
    params: productParamsSchema,
    body: productFieldsSchema.partial().extend({
      removedVariantIds: z.array(z.uuid()).max(MAX_VARIANT_COUNT).optional(),
    }),
    response: productSchema,
    handle: ({ context, business, params, body }) =>
      toProductResponse(
        context,
        business,
        updateProduct(context, business, params.productId, body),
      ),
  }),

  defineBusinessRoute({
    operationId: 'archiveProduct',
    summary: 'Archive a product',
    method: 'delete',
    path: '/products/:productId',
    permission: 'manage_products',
    params: productParamsSchema,
    handle: ({ context, business, params }) =>
      archiveProduct(context, business.id, params.productId),
  }),

  defineBusinessRoute({
    operationId: 'applyProductAction',
    summary: 'Hide, show or mark as sold out several products',
    method: 'post',
    path: '/product-actions',
    permission: 'manage_products',
    body: z.object({
      action: z.enum(BATCH_ACTIONS).meta({ id: 'ProductAction' }),
      productIds: z.array(z.uuid()).min(1).max(MAX_BATCH_SIZE),
    }),
    handle: ({ context, business, body }) =>
      applyBatchAction(context, business, body.productIds, body.action),
  }),

  defineBusinessRoute({
    operationId: 'getNetAmounts',
    summary: 'Get what the seller receives from a price, by online method',
    method: 'get',
    path: '/net-amounts',
    permission: 'manage_products',
    query: z.object({ price: z.coerce.number().pipe(amountSchema) }),
    response: z.object({
      online: z.array(z.object({ method: onlineMethodSchema, net: z.int() })),
      cash: z.int(),
    }),
    handle: ({ context, business, query: { price } }) => ({
      online: listOnlineMethods(context, business.currency).map((method) => ({
        method,
        net: calculateFees(price, method, business.plan).net,
      })),
      cash: price,
    }),
  }),
]
