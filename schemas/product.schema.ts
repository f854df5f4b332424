import { z } from 'zod'

import type { Business, VariantEdit } from '@/api/generated'
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_OPTION_LENGTH,
} from '@/constants/product.constant'
import type { LocalPhoto } from '@/lib/photo-picker'
import type { LocalProduct, ProductChanges } from '@/lib/products/local-product'
import {
  createVariantDraft,
  type VariantDraft,
} from '@/lib/products/variant-options'
import { formatAmount } from '@/utils/money'

import { createMoneySchema, createOptionalTextSchema } from './fields.schema'

/** `isLocal`: picked in this form, so the edit must upload it. */
export type PhotoDraft = LocalPhoto & { isLocal: boolean }

export interface ProductValues<Price = string> {
  photos: PhotoDraft[]
  price: Price
  name: string
  description: string
  variants: VariantDraft[]
  unlimited: boolean
  active: boolean
}

export type ParsedProductValues = ProductValues<number>

export function createProductSchema(
  business: Business,
): z.ZodType<ParsedProductValues, ProductValues> {
  return z.object({
    photos: z.custom<PhotoDraft[]>(),
    price: createMoneySchema(business),
    name: createOptionalTextSchema(MAX_NAME_LENGTH),
    description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
    variants: z.custom<VariantDraft[]>(),
    unlimited: z.boolean(),
    active: z.boolean(),
  })
}

export interface BulkValues<Price = string> {
  items: { productId: string; photoId: string; price: Price; size: string }[]
}

export function createBulkSchema(
  business: Business,
): z.ZodType<BulkValues<number>, BulkValues> {
  return z.object({
    items: z.array(
      z.object({
        productId: z.string(),
        photoId: z.string(),
        price: createMoneySchema(business),
        size: createOptionalTextSchema(MAX_OPTION_LENGTH),
      }),
    ),
  })
}

export function toProductValues(
  product: LocalProduct,
  business: Business,
): ProductValues {
  const variants = product.variants.map(({ id, size, color, stock }) => ({
    id,
    size,
    color,
    stock,
    expectedStock: stock,
  }))
  return {
    photos: product.photos.map(({ id, thumbnailUrl }) => ({
      id,
      uri: thumbnailUrl,
      isLocal: false,
    })),
    price: product.price > 0 ? formatAmount(product.price, business) : '',
    name: product.name,
    description: product.description,
    variants: variants.length > 0 ? variants : [createVariantDraft()],
    unlimited: product.unlimited,
    active: product.active,
  }
}

/** Only what differs from `product`, so that a save never overwrites what the seller did not touch. */
export function getProductChanges(
  product: LocalProduct,
  values: ParsedProductValues,
): ProductChanges {
  const changes: ProductChanges = {}
  if (values.price !== product.price) changes.price = values.price
  if (values.name !== product.name) changes.name = values.name
  if (values.description !== product.description)
    changes.description = values.description
  if (values.unlimited !== product.unlimited)
    changes.unlimited = values.unlimited
  if (values.active !== product.active) changes.active = values.active

  const imageIds = values.photos.map(({ id }) => id)
  if (imageIds.join() !== product.photos.map(({ id }) => id).join())
    changes.imageIds = imageIds

  const variants = values.variants.flatMap(
    (draft) => getVariantEdit(product, draft) ?? [],
  )
  if (variants.length > 0) changes.variants = variants
  const removedVariantIds = product.variants
    .map(({ id }) => id)
    .filter((id) => !values.variants.some((draft) => draft.id === id))
  if (removedVariantIds.length > 0)
    changes.removedVariantIds = removedVariantIds
  return changes
}

function getVariantEdit(
  product: LocalProduct,
  { id, size, color, stock, expectedStock }: VariantDraft,
): VariantEdit | null {
  const saved = product.variants.find((variant) => variant.id === id)
  if (!saved || expectedStock === null) return { id, size, color, stock }
  if (stock !== expectedStock) return { id, size, color, stock, expectedStock }
  return size === saved.size && color === saved.color
    ? null
    : { id, size, color }
}
