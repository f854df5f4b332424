import { randomUUID } from 'expo-crypto'
import { useTranslation } from 'react-i18next'

import { getDraftPhoto } from '@/lib/drafts/draft-photos'
import { isEditOfType } from '@/lib/edit-queue/edit-type'
import { createProductEdit } from '@/lib/edits/product.edit'
import { deleteBulkDraft } from '@/lib/products/bulk-draft'
import type { BulkValues } from '@/schemas/product.schema'
import { useBulkAddStore } from '@/stores/bulk-add.store'
import { useBulkDraftStore } from '@/stores/bulk-draft.store'

import { useActiveBusiness } from './use-active-business'
import { useEditMutation, useUnsyncedEdits } from './use-edit-queue'
import { useMoney } from './use-money'

export interface BulkProgress {
  /** Oldest first, without those that the server refused. */
  productIds: string[]
  waitingCount: number
  dismiss: () => void
}

/** The number of photos that are picked but not yet submitted. */
export function useBulkDraftCount(): number {
  const { id: businessId } = useActiveBusiness()
  return useBulkDraftStore((drafts) => drafts[businessId]?.length ?? 0)
}

export function useBulkProgress(): BulkProgress {
  const { id: businessId } = useActiveBusiness()
  const storedIds = useBulkAddStore((state) => state[businessId]) ?? []
  const creations = useUnsyncedEdits().filter(
    (edit) =>
      isEditOfType(edit, createProductEdit) &&
      storedIds.includes(edit.resourceId),
  )
  const isRejected = (productId: string): boolean =>
    creations.some(
      ({ resourceId, status }) =>
        resourceId === productId && status === 'rejected',
    )
  return {
    productIds: storedIds.filter((productId) => !isRejected(productId)),
    waitingCount: creations.filter(({ status }) => status === 'waiting').length,
    dismiss: () => useBulkAddStore.setState({ [businessId]: [] }),
  }
}

/** The function resolves to false when the phone could not store an item. Repeating it creates no duplicate. */
export function useQueueBulkItems(): (
  items: BulkValues<number>['items'],
) => Promise<boolean> {
  const { t } = useTranslation('products')
  const { id: businessId } = useActiveBusiness()
  const { formatMoney } = useMoney()
  const { productIds, waitingCount } = useBulkProgress()
  const createProduct = useEditMutation(createProductEdit)

  return async (items) => {
    const unfinishedIds = waitingCount > 0 ? productIds : []
    useBulkAddStore.setState({
      [businessId]: [
        ...new Set([
          ...unfinishedIds,
          ...items.map(({ productId }) => productId),
        ]),
      ],
    })
    try {
      // Sequential, so that item numbers follow the order of the photos.
      for (const { productId, photoId, price, size } of items) {
        await createProduct.mutateAsync({
          path: { businessId },
          body: {
            id: productId,
            price,
            imageIds: [photoId],
            variants: [{ id: randomUUID(), size: size || null, stock: 1 }],
          },
          resourceId: productId,
          title: `${t('newItem')}, ${formatMoney(price)}`,
          photos: [getDraftPhoto(photoId)],
          fixPath: '/product/new',
          isBackground: true,
        })
      }
      deleteBulkDraft(businessId)
      return true
    } catch {
      // The mutation has shown the reason.
      return false
    }
  }
}
