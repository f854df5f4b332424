import { onlineManager } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'

import type { QueuedEdit } from '@/stores/edit-queue.store'
import { useSessionStore } from '@/stores/session.store'

import { getDeviceServices } from '../device-services'
import { resultListeners } from './edit-processor'
import type {
  EditInput,
  EditOutcome,
  EditType,
  OperationData,
} from './edit-type'
import {
  getDependentEdits,
  getEdits,
  removeEdits,
  saveEdits,
  updateEdits,
} from './queue-storage'
import { isSendable } from './send-edit'

const RESULT_TIMEOUT_MS = 10_000

async function createEdit<Data extends OperationData>(
  { method, url }: EditType<Data>,
  { path, body, resourceId, title, fixPath, photos = [] }: EditInput<Data>,
): Promise<QueuedEdit> {
  const { user } = useSessionStore.getState()
  if (!user) throw new Error(`Cannot queue ${method} ${url} without a session`)

  const id = randomUUID()
  const queuedPhotos = await Promise.all(
    photos.map(async (photo) => {
      const fileName = `${id}-${photo.id}.jpg`
      await getDeviceServices().fileStorage.saveDurableFile(photo.uri, fileName)
      return { id: photo.id, fileName, isUploaded: false }
    }),
  )
  return {
    id,
    userId: user.id,
    businessId: path.businessId,
    resourceId,
    title,
    fixPath,
    createdAt: Date.now(),
    method,
    url,
    path,
    body,
    photos: queuedPhotos,
    status: 'waiting',
  }
}

/** Gives up, leaving the edit queued, on a timeout or a lost connection. */
function waitForResult<Result>(editId: string): Promise<EditOutcome<Result>> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolveAsQueued, RESULT_TIMEOUT_MS)
    const unsubscribeFunctions = [
      onlineManager.subscribe(resolveAsQueued),
      useSessionStore.subscribe(resolveAsQueued),
    ]

    function stopWaiting(): void {
      clearTimeout(timer)
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
      resultListeners.delete(editId)
    }

    function resolveAsQueued(): void {
      stopWaiting()
      resolve({ status: 'queued' })
    }

    resultListeners.set(editId, {
      onSynced(data) {
        stopWaiting()
        resolve({ status: 'synced', data: data as Result })
      },
      onRejected(error) {
        stopWaiting()
        reject(error)
      },
    })
  })
}

function hasPendingUploads(): boolean {
  return getEdits().some(
    (edit) =>
      edit.photos.some((photo) => !photo.isUploaded) && isSendable(edit),
  )
}

/**
 * Stores the edit, and waits for the server when an answer can come soon. If
 * the server refuses it meanwhile, this throws and the edit is not kept.
 */
export async function submitEdit<Data extends OperationData, Result>(
  editType: EditType<Data, Result>,
  input: EditInput<Data>,
): Promise<EditOutcome<Result>> {
  const edit = await createEdit(editType, input)
  const shouldWait =
    !input.isBackground && onlineManager.isOnline() && !hasPendingUploads()

  const [outcome] = await Promise.all([
    shouldWait
      ? waitForResult<Result>(edit.id)
      : ({ status: 'queued' } as const),
    saveEdits([...getEdits(), edit]).catch(async (error: unknown) => {
      // The form reports the failed save, so a second submit must not duplicate it.
      await discardEdit(edit.id)
      throw error
    }),
  ])
  if (input.replacesEditId) await discardEdit(input.replacesEditId)
  return outcome
}

export function discardEdit(editId: string): Promise<void> {
  return removeEdits(({ id }) => id === editId)
}

/** Queues a rejected edit again, with the edits that were rejected because of it. */
export function retryEdit(edit: QueuedEdit): Promise<void> {
  const blockedEdits = getDependentEdits(edit).filter(
    ({ failure }) => failure?.code === 'earlier_edit_rejected',
  )
  return updateEdits(
    (other) => other.id === edit.id || blockedEdits.includes(other),
    ({ photos }) => ({
      status: 'waiting',
      failure: undefined,
      // The server deletes uploads that nothing refers to.
      photos: photos.map((photo) => ({ ...photo, isUploaded: false })),
    }),
  )
}
