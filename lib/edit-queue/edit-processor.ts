import { onlineManager } from '@tanstack/react-query'
import { isAxiosError } from 'axios'
import { t } from 'i18next'

import {
  getApiFailure,
  isConnectionError,
  isRejection,
  isUnauthorized,
} from '@/api/api-failure'
import { useEditQueueStore, type QueuedEdit } from '@/stores/edit-queue.store'
import { useSessionStore } from '@/stores/session.store'

import { getDeviceServices } from '../device-services'
import { queryClient } from '../query-client'
import { deleteBusinessData } from '../session'
import { showToast } from '../toast'
import {
  getDependentEdits,
  getEdits,
  removeEdits,
  updateEdits,
} from './queue-storage'
import { isSendable, sendEdit } from './send-edit'

const MAX_ATTEMPT_COUNT = 6
const BASE_RETRY_DELAY_MS = 1000

interface ResultListener {
  onSynced: (data: unknown) => void
  onRejected: (error: unknown) => void
}

/** By edit id, the forms that are still open and waiting for the result. */
export const resultListeners = new Map<string, ResultListener>()

async function completeEdit(edit: QueuedEdit, data: unknown): Promise<void> {
  await updateEdits(
    ({ id }) => id === edit.id,
    () => ({ status: 'synced' }),
  )
  resultListeners.get(edit.id)?.onSynced(data)
}

/** If the connection is lost meanwhile, the synced edits stay until it returns. */
async function refetchEditedData(): Promise<void> {
  const syncedEdits = getEdits().filter(({ status }) => status === 'synced')
  await queryClient.invalidateQueries()
  await removeEdits((edit) => syncedEdits.includes(edit))
}

async function rejectEdit(edit: QueuedEdit, error: unknown): Promise<void> {
  // A later stock edit, for one, expects the stock that this edit would have set.
  const dependentEdits = getDependentEdits(edit)
  await updateEdits(
    (other) => dependentEdits.includes(other) && other.status === 'waiting',
    () => ({
      status: 'rejected',
      failure: { code: 'earlier_edit_rejected', details: {} },
    }),
  )

  const isThisEdit = ({ id }: QueuedEdit): boolean => id === edit.id
  const listener = resultListeners.get(edit.id)
  if (listener && isRejection(error)) {
    // The form still holds the input and shows the reason.
    listener.onRejected(error)
    await removeEdits(isThisEdit)
  } else {
    showToast(t('sync:rejectedToast', { title: edit.title }), 'error')
    await updateEdits(isThisEdit, () => ({
      status: 'rejected',
      failure: getApiFailure(error),
    }))
  }
}

/**
 * Sends the signed-in user's waiting edits one at a time, oldest first, while
 * the app is online. Returns the function that stops it.
 */
export function startEditProcessor(): () => void {
  const attemptCounts = new Map<string, number>()
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let isBusy = false
  let isStopped = false
  let isRefetchDue = getEdits().some(({ status }) => status === 'synced')

  /** Returns the delay before the next attempt, in milliseconds. */
  async function attemptEdit(edit: QueuedEdit): Promise<number> {
    const result = await sendEdit(edit).catch((error: unknown) => ({ error }))
    if (result === null || isStopped) return 0
    if ('data' in result) {
      isRefetchDue = true
      await completeEdit(edit, result.data)
      return 0
    }

    // After a 401 or a lost connection, the edit keeps its position and its key.
    const { error } = result
    if (!isSendable(edit) || isUnauthorized(error) || isConnectionError(error))
      return 0

    const attemptCount = (attemptCounts.get(edit.id) ?? 0) + 1
    if (
      isAxiosError(error) &&
      !isRejection(error) &&
      attemptCount < MAX_ATTEMPT_COUNT
    ) {
      attemptCounts.set(edit.id, attemptCount)
      return BASE_RETRY_DELAY_MS * 2 ** (attemptCount - 1)
    }
    attemptCounts.delete(edit.id)
    isRefetchDue = true
    await rejectEdit(edit, error)
    if (getApiFailure(error).code === 'access_revoked') {
      await deleteBusinessData(edit.businessId)
    }
    return 0
  }

  async function processNextEdit(): Promise<void> {
    if (isBusy || isStopped || !onlineManager.isOnline()) return
    const edit = getEdits().find(isSendable)
    if (!edit) {
      // Refetching only when the queue is idle makes a bulk add cost one refetch.
      if (!isRefetchDue) return
      isRefetchDue = false
      return refetchEditedData()
    }

    isBusy = true
    const delayMs = await attemptEdit(edit).catch((error: unknown) => {
      getDeviceServices().crashReporter.reportError(error)
      return BASE_RETRY_DELAY_MS
    })
    retryTimer = setTimeout(() => {
      isBusy = false
      void processNextEdit()
    }, delayMs)
  }

  const unsubscribeFunctions = [
    useEditQueueStore.subscribe(processNextEdit),
    useSessionStore.subscribe(processNextEdit),
    onlineManager.subscribe(processNextEdit),
  ]
  void processNextEdit()

  return () => {
    isStopped = true
    clearTimeout(retryTimer)
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
  }
}
