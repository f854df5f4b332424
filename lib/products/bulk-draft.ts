import { randomUUID } from 'expo-crypto'

import { getDeviceServices } from '@/lib/device-services'
import type { LocalPhoto } from '@/lib/photo-picker'
import {
  useBulkDraftStore,
  type BulkDraftItem,
} from '@/stores/bulk-draft.store'

function getFileName(photoId: string): string {
  return `bulk-${photoId}.jpg`
}

export function getBulkDraft(businessId: string): BulkDraftItem[] {
  return useBulkDraftStore.getState()[businessId] ?? []
}

/** The URI is never stored, because iOS moves an app's directory at each update. */
export function getDraftPhoto(photoId: string): LocalPhoto {
  const { fileStorage } = getDeviceServices()
  return {
    id: photoId,
    uri: fileStorage.getDurableFileUri(getFileName(photoId)),
  }
}

/** Copies `photo` out of the cache directory, which the system may empty. */
export async function createDraftItem(
  photo: LocalPhoto,
): Promise<BulkDraftItem> {
  await getDeviceServices().fileStorage.saveDurableFile(
    photo.uri,
    getFileName(photo.id),
  )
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
  for (const { photoId } of removedItems)
    void getDeviceServices().fileStorage.deleteDurableFile(getFileName(photoId))
}

export function deleteBulkDraft(businessId: string): void {
  saveBulkDraft(businessId, [])
}

export function deleteAllBulkDrafts(): void {
  Object.keys(useBulkDraftStore.getState()).forEach(deleteBulkDraft)
}
