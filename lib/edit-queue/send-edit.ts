import { client } from '@/api/generated/client.gen'
import { IDEMPOTENCY_HEADER } from '@/api/idempotency'
import {
  useUploadProgressStore,
  type QueuedEdit,
  type QueuedPhoto,
} from '@/stores/edit-queue.store'
import { useSessionStore } from '@/stores/session.store'

import { getDeviceServices } from '../device-services'
import { uploadPhotos } from '../file-transfer'
import { getEdits, updateEdits } from './queue-storage'

/** False once the edit is discarded or its user is no longer signed in. */
export function isSendable(edit: QueuedEdit): boolean {
  return (
    edit.userId === useSessionStore.getState().user?.id &&
    getEdits().some(({ id, status }) => id === edit.id && status === 'waiting')
  )
}

export function hasSendableEdits(): boolean {
  return getEdits().some(isSendable)
}

async function uploadQueuedPhoto(
  edit: QueuedEdit,
  photo: QueuedPhoto,
): Promise<void> {
  const setProgress = (fraction: number): void =>
    useUploadProgressStore.setState({ [photo.id]: fraction })

  try {
    await uploadPhotos({
      url: `/businesses/${edit.businessId}/images`,
      fields: { id: photo.id },
      photoUris: {
        file: getDeviceServices().fileStorage.getDurableFileUri(photo.fileName),
      },
      onProgress: setProgress,
    })
    await updateEdits(
      ({ id }) => id === edit.id,
      ({ photos }) => ({
        photos: photos.map((other) =>
          other.id === photo.id ? { ...other, isUploaded: true } : other,
        ),
      }),
    )
  } finally {
    setProgress(0)
  }
}

/** Uploads the remaining photos, then sends the request. Null if it was abandoned. */
export async function sendEdit(
  edit: QueuedEdit,
): Promise<{ data: unknown } | null> {
  for (const photo of edit.photos.filter(({ isUploaded }) => !isUploaded)) {
    await uploadQueuedPhoto(edit, photo)
    if (!isSendable(edit)) return null
  }
  return client.request<unknown, unknown, true>({
    method: edit.method,
    url: edit.url,
    path: edit.path,
    body: edit.body,
    headers: {
      'Content-Type': 'application/json',
      [IDEMPOTENCY_HEADER]: edit.id,
    },
    throwOnError: true,
  })
}
