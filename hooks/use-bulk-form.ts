import { useEffect, useRef, useState } from 'react'
import {
  useFieldArray,
  type FieldArrayWithId,
  type UseFormReturn,
} from 'react-hook-form'

import { pickPhotos } from '@/lib/photo-picker'
import {
  createDraftItem,
  getBulkDraft,
  saveBulkDraft,
} from '@/lib/products/bulk-draft'
import { createBulkSchema, type BulkValues } from '@/schemas/product.schema'

import { useActiveBusiness } from './use-active-business'
import { useZodForm } from './use-zod-form'

export type BulkForm = UseFormReturn<BulkValues, unknown, BulkValues<number>>

interface BulkFormState {
  form: BulkForm
  rows: FieldArrayWithId<BulkValues, 'items'>[]
  isAddingPhotos: boolean
  addPhotos: (maxCount: number) => Promise<void>
  /** Removes every row when `index` is omitted. */
  removeRows: (index?: number) => void
}

/** The form starts from the business's stored draft, and stores each change. */
export function useBulkForm(): BulkFormState {
  const business = useActiveBusiness()
  const form = useZodForm(createBulkSchema(business), {
    items: getBulkDraft(business.id),
  })
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'items',
  })
  const [isAddingPhotos, setIsAddingPhotos] = useState(false)
  const isMounted = useRef(false)

  useEffect(() => {
    isMounted.current = true
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => saveBulkDraft(business.id, values.items),
    })
    return () => {
      isMounted.current = false
      unsubscribe()
    }
  }, [business.id, form])

  // Resizing takes about a second a photo on a slow phone, so each row appears when it is ready.
  async function addPhotos(maxCount: number): Promise<void> {
    let shouldFocus = true
    setIsAddingPhotos(true)
    await pickPhotos('library', maxCount, async (photo) => {
      if (!isMounted.current) return
      const item = await createDraftItem(photo)
      append(item, {
        shouldFocus,
        focusName: `items.${form.getValues('items').length}.price`,
      })
      shouldFocus = false
    })
    setIsAddingPhotos(false)
  }

  return { form, rows: fields, isAddingPhotos, addPhotos, removeRows: remove }
}
