import { useEditQueueStore, type QueuedEdit } from '@/stores/edit-queue.store'

import { getDeviceServices } from '../device-services'
import type { LocalPhoto } from '../photo-picker'

export function getEdits(): QueuedEdit[] {
  return useEditQueueStore.getState().edits
}

/** Changes the queue at once, and resolves when AsyncStorage has the change. */
export async function saveEdits(edits: QueuedEdit[]): Promise<void> {
  await useEditQueueStore.setState({ edits })
}

export function updateEdits(
  isMatch: (edit: QueuedEdit) => boolean,
  getChanges: (edit: QueuedEdit) => Partial<QueuedEdit>,
): Promise<void> {
  return saveEdits(
    getEdits().map((edit) =>
      isMatch(edit) ? { ...edit, ...getChanges(edit) } : edit,
    ),
  )
}

/** Also deletes the photo files of the removed edits. */
export async function removeEdits(
  isMatch: (edit: QueuedEdit) => boolean,
): Promise<void> {
  const removedEdits = getEdits().filter(isMatch)
  if (removedEdits.length === 0) return
  const photos = removedEdits.flatMap((edit) => edit.photos)
  await saveEdits(getEdits().filter((edit) => !isMatch(edit)))

  const { fileStorage } = getDeviceServices()
  await Promise.all(
    photos.map((photo) => fileStorage.deleteDurableFile(photo.fileName)),
  )
}

/** The later edits of the same resource, which were made on top of `edit`. */
export function getDependentEdits(edit: QueuedEdit): QueuedEdit[] {
  const resourceEdits = getEdits().filter(
    ({ userId, resourceId }) =>
      userId === edit.userId && resourceId === edit.resourceId,
  )
  return resourceEdits.slice(
    resourceEdits.findIndex(({ id }) => id === edit.id) + 1,
  )
}

export function getEditPhotos(edit: QueuedEdit): LocalPhoto[] {
  const { fileStorage } = getDeviceServices()
  return edit.photos.map(({ id, fileName }) => ({
    id,
    uri: fileStorage.getDurableFileUri(fileName),
  }))
}
