import type {
  Product,
  ProductAction,
  ProductVariant,
  UpdateProductData,
  VariantEdit,
} from '@/api/generated'
import type { LocalPhoto } from '@/lib/photo-picker'

export type ProductChanges = UpdateProductData['body']

/** A product with the queued edits applied. It has no number or link until the server creates it. */
export interface LocalProduct extends Omit<Product, 'itemNumber' | 'url'> {
  itemNumber: number | null
  url: string | null
  isWaiting?: boolean
}

export function createBlankProduct(id: string): LocalProduct {
  return {
    id,
    itemNumber: null,
    url: null,
    name: '',
    description: '',
    price: 0,
    photos: [],
    active: true,
    unlimited: false,
    soldOut: false,
    variants: [],
  }
}

/** Predicts the server's result. Applying the same changes twice gives the same product. */
export function applyProductChanges(
  product: LocalProduct,
  changes: ProductChanges,
  localPhotos: LocalPhoto[] = [],
): LocalProduct {
  const {
    name,
    imageIds,
    variants: variantEdits = [],
    removedVariantIds = [],
    ...fields
  } = changes
  const knownPhotos = [
    ...product.photos,
    ...localPhotos.map(({ id, uri }) => ({ id, url: uri, thumbnailUrl: uri })),
  ]
  const variants = variantEdits.reduce(
    applyVariantEdit,
    product.variants.filter(({ id }) => !removedVariantIds.includes(id)),
  )
  const unlimited = fields.unlimited ?? product.unlimited
  return {
    ...product,
    ...fields,
    // The server replaces a blank name.
    name: name || product.name,
    photos:
      imageIds?.flatMap(
        (imageId) => knownPhotos.find(({ id }) => id === imageId) ?? [],
      ) ?? product.photos,
    variants,
    soldOut: !unlimited && variants.every(({ stock }) => stock === 0),
  }
}

function applyVariantEdit(
  variants: ProductVariant[],
  edit: VariantEdit,
): ProductVariant[] {
  return variants.some(({ id }) => id === edit.id)
    ? variants.map((variant) =>
        variant.id === edit.id ? { ...variant, ...edit } : variant,
      )
    : [
        ...variants,
        { size: null, color: null, stock: 0, waitingBuyerCount: 0, ...edit },
      ]
}

export function getActionChanges(
  product: LocalProduct,
  action: ProductAction,
): ProductChanges {
  if (action !== 'mark_sold_out') return { active: action === 'show' }
  return {
    unlimited: false,
    variants: product.variants.map(({ id }) => ({ id, stock: 0 })),
  }
}
