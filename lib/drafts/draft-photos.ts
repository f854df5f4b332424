import { getDeviceServices } from '../device-services'
import type { LocalPhoto } from '../photo-picker'

function getFileName(photoId: string): string {
  return `draft-${photoId}.jpg`
}

/** Copies `photo` out of the cache directory, which the system may empty. */
export function saveDraftPhoto({ id, uri }: LocalPhoto): Promise<void> {
  return getDeviceServices().fileStorage.saveDurableFile(uri, getFileName(id))
}

/** Resolved on each use, because iOS moves an app's directory at each update. */
export function getDraftPhoto(photoId: string): LocalPhoto {
  const { fileStorage } = getDeviceServices()
  return {
    id: photoId,
    uri: fileStorage.getDurableFileUri(getFileName(photoId)),
  }
}

export function deleteDraftPhoto(photoId: string): void {
  void getDeviceServices().fileStorage.deleteDurableFile(getFileName(photoId))
}
