import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query'
import { useShallow } from 'zustand/react/shallow'

import { submitEdit } from '@/lib/edit-queue/edit-actions'
import type {
  EditInput,
  EditOutcome,
  EditType,
  OperationData,
} from '@/lib/edit-queue/edit-type'
import { useActiveBusinessStore } from '@/stores/active-business.store'
import {
  useEditQueueStore,
  useUploadProgressStore,
  type QueuedEdit,
} from '@/stores/edit-queue.store'
import { useSessionStore } from '@/stores/session.store'

function useUserEdits(isMatch: (edit: QueuedEdit) => boolean): QueuedEdit[] {
  const userId = useSessionStore((state) => state.user?.id)
  return useEditQueueStore(
    useShallow(({ edits }) =>
      edits.filter((edit) => edit.userId === userId && isMatch(edit)),
    ),
  )
}

/** Saves through the edit queue, so the mutation also succeeds offline. */
export function useEditMutation<Data extends OperationData, Result>(
  editType: EditType<Data, Result>,
  options?: UseMutationOptions<EditOutcome<Result>, Error, EditInput<Data>>,
): UseMutationResult<EditOutcome<Result>, Error, EditInput<Data>> {
  return useMutation({
    ...options,
    mutationFn: (input) => submitEdit(editType, input),
    // The queue refetches when the edit reaches the server.
    meta: { ...options?.meta, skipInvalidation: true },
  })
}

/** The active business's edits that its queries may lack, oldest first. */
export function usePendingEdits(): QueuedEdit[] {
  const businessId = useActiveBusinessStore((state) => state.businessId)
  return useUserEdits(
    (edit) => edit.businessId === businessId && edit.status !== 'rejected',
  )
}

/** The edit that a form's `?editId=` parameter names. */
export function useRejectedEdit(
  editId: string | undefined,
): QueuedEdit | undefined {
  return useUserEdits(
    (edit) => edit.id === editId && edit.status === 'rejected',
  )[0]
}

/** The waiting and rejected edits of all of the user's businesses. */
export function useUnsyncedEdits(): QueuedEdit[] {
  return useUserEdits((edit) => edit.status !== 'synced')
}

export function useEditCount(status: QueuedEdit['status']): number {
  const userId = useSessionStore((state) => state.user?.id)
  return useEditQueueStore(
    ({ edits }) =>
      edits.filter((edit) => edit.userId === userId && edit.status === status)
        .length,
  )
}

/** The uploaded fraction of a queued photo, from 0 to 1. */
export function useUploadProgress(photoId: string): number {
  const isUploaded = useEditQueueStore(({ edits }) =>
    edits.some(({ photos }) =>
      photos.some((photo) => photo.id === photoId && photo.isUploaded),
    ),
  )
  const fraction = useUploadProgressStore((state) => state[photoId] ?? 0)
  return isUploaded ? 1 : fraction
}
