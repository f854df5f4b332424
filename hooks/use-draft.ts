import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'
import { t } from 'i18next'
import { useEffect, useLayoutEffect, useState } from 'react'

import {
  deleteDrafts,
  isRestorable,
  listDrafts,
  parseDraftContent,
  saveDraft,
  updateDraft,
} from '@/lib/drafts/draft-storage'
import { showToast } from '@/lib/toast'
import type { PhotoRequest, StoredDraft } from '@/stores/draft.store'
import { useSessionStore } from '@/stores/session.store'

import { useActiveBusiness } from './use-active-business'

export interface Draft<Content = unknown> {
  /** Stays the same when the form is restored. */
  id: string
  /** What the form held when the app was terminated. */
  restoredContent: Content | undefined
  /** The picker that was open when the app was terminated. */
  interruptedPhotoRequest: PhotoRequest | null
}

const mountedDraftIds = new Set<string>()
/** The business whose stack of screens is mounted. */
let mountedBusinessId: string | null = null

function getUserId(): string {
  return useSessionStore.getState().user?.id ?? ''
}

function loadDraft(businessId: string, path: string): StoredDraft {
  const userId = getUserId()
  const interruptedDraft = listDrafts(userId, businessId).find(
    (draft) =>
      draft.path === path &&
      isRestorable(draft) &&
      !mountedDraftIds.has(draft.id),
  )
  return {
    id: randomUUID(),
    userId,
    businessId,
    path,
    content: null,
    photoIds: [],
    photoRequest: null,
    ...interruptedDraft,
    isReopening: false,
  }
}

/** The stored draft of the form at the route `path`. Closing the form deletes it. */
export function useDraft<Content>(path: string): Draft<Content> {
  const { id: businessId } = useActiveBusiness()
  const [initialDraft] = useState(() => loadDraft(businessId, path))
  const [draft] = useState(() => ({
    id: initialDraft.id,
    restoredContent: parseDraftContent(initialDraft) as Content | undefined,
    interruptedPhotoRequest: initialDraft.photoRequest,
  }))

  // A layout effect, so that the draft exists before any effect updates it.
  useLayoutEffect(() => {
    mountedDraftIds.add(initialDraft.id)
    saveDraft(initialDraft)
  }, [initialDraft])

  useEffect(
    () => () => {
      mountedDraftIds.delete(initialDraft.id)
      // The whole stack unmounts when Android destroys the activity, the session
      // expires or the business changes. None of these discards the input.
      if (mountedBusinessId === initialDraft.businessId)
        deleteDrafts(({ id }) => id === initialDraft.id)
    },
    [initialDraft],
  )

  return draft
}

function reopenDrafts(businessId: string): void {
  for (const draft of listDrafts(getUserId(), businessId)) {
    if (mountedDraftIds.has(draft.id)) continue
    // A form that did not mount last time, for example after a role change, is not tried at every start.
    if (!isRestorable(draft) || draft.isReopening) {
      deleteDrafts(({ id }) => id === draft.id)
      continue
    }
    void updateDraft(draft.id, { isReopening: true })
    router.navigate(draft.path)
    if (draft.content !== null) showToast(t('common:draftRestored'), 'info')
  }
}

/** Reopens the forms that were open when the app was terminated. For the layout of a loaded business. */
export function useDraftRecovery(): void {
  const { id: businessId } = useActiveBusiness()

  // A layout effect's cleanup runs before the cleanup in `useDraft`.
  useLayoutEffect(() => {
    mountedBusinessId = businessId
    return () => {
      mountedBusinessId = null
    }
  }, [businessId])

  useEffect(() => reopenDrafts(businessId), [businessId])
}
