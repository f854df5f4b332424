import { randomUUID } from 'expo-crypto'

import { deleteDraftPhoto, saveDraftPhoto } from '@/lib/drafts/draft-photos'
import type { LocalPhoto } from '@/lib/photo-picker'
import {
  useBulkDraftStore,
  type BulkDraftItem,
} from '@/stores/bulk-draft.store'

export function getBulkDraft(businessId: string): BulkDraftItem[] {
  return useBulkDraftStore.getState()[businessId] ?? []
}

export async function createDraftItem(
  photo: LocalPhoto,
): Promise<BulkDraftItem> {
  await saveDraftPhoto(photo)
  return { productId: randomUUID(), photoId: photo.id, price: '', size: '' }
}

/** Also deletes the photo files of the rows that `items` no longer has. */
export function saveBulkDraft(
  businessId: string,
  items: BulkDraftItem[],
): void {
  const keptPhotoIds = new Set(items.map(({ photoId }) => photoId))
  const removedItems = getBulkDraft(businessId).filter(
    ({ photoId }) => !keptPhotoIds.has(photoId),
  )
  // Copied, because react-hook-form mutates its values in place.
  useBulkDraftStore.setState({
    [businessId]: items.map((item) => ({ ...item })),
  })
  for (const { photoId } of removedItems) deleteDraftPhoto(photoId)
}

export function deleteBulkDraft(businessId: string): void {
  saveBulkDraft(businessId, [])
}

export function deleteAllBulkDrafts(): void {
  Object.keys(useBulkDraftStore.getState()).forEach(deleteBulkDraft)
}
