import { useEffect, useEffectEvent, useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'

import type { Business } from '@/api/generated'
import { getEditPhotos } from '@/lib/edit-queue/queue-storage'
import {
  applyProductChanges,
  type LocalProduct,
  type ProductChanges,
} from '@/lib/products/local-product'
import {
  createProductSchema,
  toProductValues,
  type ParsedProductValues,
  type ProductValues,
} from '@/schemas/product.schema'
import type { QueuedEdit } from '@/stores/edit-queue.store'

import { useActiveBusiness } from './use-active-business'
import type { Draft } from './use-draft'
import type { FormContent } from './use-form-draft'
import { useZodForm } from './use-zod-form'

export type ProductForm = UseFormReturn<
  ProductValues,
  unknown,
  ParsedProductValues
>

export type ProductDraftContent = FormContent<ProductValues, LocalProduct>

/** Keeps the rejected edit's `expectedStock`, so that saving it unchanged still asks about a conflict. */
function getRejectedValues(
  product: LocalProduct,
  edit: QueuedEdit,
  business: Business,
): ProductValues {
  const changes = edit.body as ProductChanges
  const localPhotos = getEditPhotos(edit)
  const values = toProductValues(
    applyProductChanges(product, changes, localPhotos),
    business,
  )
  return {
    ...values,
    photos: values.photos.map((photo) => ({
      ...photo,
      isLocal: localPhotos.some(({ id }) => id === photo.id),
    })),
    variants: values.variants.map((variant) => ({
      ...variant,
      expectedStock:
        changes.variants?.find(({ id }) => id === variant.id)?.expectedStock ??
        product.variants.find(({ id }) => id === variant.id)?.stock ??
        null,
    })),
  }
}

/** `baseline` is the product that the seller's changes are relative to. It follows `product` until the first change. */
export function useProductForm(
  product: LocalProduct,
  rejectedEdit: QueuedEdit | undefined,
  { restoredContent }: Draft<ProductDraftContent>,
): { form: ProductForm; baseline: LocalProduct } {
  const business = useActiveBusiness()
  const [isPrefilled] = useState(Boolean(rejectedEdit ?? restoredContent))
  const [baseline, setBaseline] = useState(restoredContent?.baseline ?? product)
  const [initialBaseline] = useState(baseline)
  const [initialValues] = useState(() => ({
    ...(rejectedEdit
      ? getRejectedValues(baseline, rejectedEdit, business)
      : toProductValues(baseline, business)),
    ...restoredContent?.changes,
  }))
  const form = useZodForm(createProductSchema(business), initialValues)
  const { isDirty, isSubmitted } = form.formState

  if (product !== baseline && !isDirty && !isSubmitted && !isPrefilled)
    setBaseline(product)

  const resetForm = useEffectEvent((latest: LocalProduct) =>
    form.reset(toProductValues(latest, business)),
  )
  useEffect(() => {
    if (baseline !== initialBaseline) resetForm(baseline)
  }, [baseline, initialBaseline])

  return { form, baseline }
}
