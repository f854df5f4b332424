import { usePreventRemove } from '@react-navigation/native'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useNavigation } from 'expo-router'
import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { getApiFailure, isConnectionError } from '@/api/api-failure'
import type { Campaign } from '@/api/generated'
import {
  deleteCampaignDraftMutation,
  getCampaignQueryKey,
  listCampaignsInfiniteQueryKey,
  saveCampaignDraftMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { saveDraftContent } from '@/lib/drafts/draft-storage'
import {
  hasText,
  isSameHtml,
  type CampaignValues,
} from '@/schemas/campaign.schema'

import { useActiveBusiness } from './use-active-business'
import type { Draft } from './use-draft'
import { useIsOnline } from './use-is-online'

const AUTOSAVE_DELAY_MS = 3_000

const CONFLICT_CODES = ['draft_changed', 'campaign_already_sent'] as const

export type DraftConflict = (typeof CONFLICT_CODES)[number]

export interface CampaignDraftContent {
  values: CampaignValues
  baseline: Campaign | undefined
}

interface CampaignAutosaveOptions {
  campaignId: string
  /** The revision that the composer opened. Absent for a new campaign. */
  baseline: Campaign | undefined
  localDraft: Draft<CampaignDraftContent>
  values: CampaignValues
  /** False while the draft is copied. */
  isEnabled: boolean
  onDeleted: () => void
}

interface CampaignAutosave {
  /** `unsaved`: the changes cannot be saved now, so leaving would lose them. */
  status: 'empty' | 'saving' | 'saved' | 'unsaved'
  /** Set once another phone changed or sent the draft. No later save can succeed. */
  conflict: DraftConflict | undefined
  /** Resolves to whether the server has the changes. */
  saveDraft: () => Promise<boolean>
  deleteDraft: () => void
  isDeleting: boolean
}

function isSameDraft(
  first: CampaignValues,
  second: CampaignValues | undefined,
): boolean {
  return (
    first.subject === second?.subject &&
    isSameHtml(first.bodyHtml, second.bodyHtml)
  )
}

/** Saves `values` after a pause in typing, and before the screen closes. `localDraft` keeps them until the server has them. */
export function useCampaignAutosave({
  campaignId,
  baseline,
  localDraft,
  values,
  isEnabled,
  onDeleted,
}: CampaignAutosaveOptions): CampaignAutosave {
  const { id: businessId } = useActiveBusiness()
  const path = { businessId, campaignId }
  const queryClient = useQueryClient()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  // Undefined after a restart, when the server's text is unknown.
  const [savedValues, setSavedValues] = useState(
    localDraft.restoredContent ? undefined : values,
  )
  const expectedRevision = baseline?.revision
  // Survives a restart, so this composer's earlier saves are not taken for another phone's.
  const editorId = localDraft.id
  const save = useMutation({
    ...saveCampaignDraftMutation(),
    // Saves of one draft run in order, so an earlier one cannot overwrite a later one.
    scope: { id: campaignId },
    // Each pause in typing saves, so only the list of campaigns is refetched.
    meta: { skipInvalidation: true, handledErrorCodes: [...CONFLICT_CODES] },
    onSuccess: (campaign, { body }) => {
      setSavedValues(body)
      queryClient.setQueryData(getCampaignQueryKey({ path }), campaign)
      void queryClient.invalidateQueries({
        queryKey: listCampaignsInfiniteQueryKey({ path: { businessId } }),
      })
    },
  })

  // A save would create the deleted draft again, and a timer can fire before `isPending` has rendered.
  const hasDeletionStarted = useRef(false)
  const deletion = useMutation({
    ...deleteCampaignDraftMutation(),
    // Waits for a save in progress.
    scope: { id: campaignId },
    onSuccess: onDeleted,
    onError: () => {
      hasDeletionStarted.current = false
    },
  })
  const isDeleting = deletion.isPending || deletion.isSuccess

  function deleteDraft(): void {
    hasDeletionStarted.current = true
    deletion.mutate({ path })
  }

  const isEmpty = [values, savedValues].every(
    (text) => text?.subject.trim() === '' && !hasText(text.bodyHtml),
  )
  // A save without a response may have changed the server's text, even when `values` equals `savedValues` again.
  const isSynced =
    isSameDraft(values, savedValues) &&
    !save.isPending &&
    !isConnectionError(save.error)
  const isServerBehind = !isEmpty && !isSynced
  const hasChanges = isEnabled && !isDeleting && isServerBehind
  const conflict = CONFLICT_CODES.find(
    (code) => code === getApiFailure(save.error).code,
  )
  const wasRefused =
    save.isError &&
    !isConnectionError(save.error) &&
    isSameDraft(values, save.variables.body)
  const isSaveDue = hasChanges && isOnline && !wasRefused && !conflict

  async function saveDraft(): Promise<boolean> {
    if (!hasChanges || hasDeletionStarted.current) return true
    // The mutation cache shows the error.
    return save
      .mutateAsync({ path, body: { ...values, expectedRevision, editorId } })
      .then(
        () => true,
        () => false,
      )
  }

  useEffect(() => {
    const content: CampaignDraftContent = { values, baseline }
    saveDraftContent(localDraft.id, isServerBehind ? content : null)
  }, [baseline, isServerBehind, localDraft, values])

  const handlePause = useEffectEvent(() => void saveDraft())
  useEffect(() => {
    if (!isSaveDue) return undefined
    const timer = setTimeout(() => handlePause(), AUTOSAVE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [isSaveDue, values.subject, values.bodyHtml])

  usePreventRemove(isSaveDue, ({ data }) => {
    void saveDraft().then(
      (isSaved) => isSaved && navigation.dispatch(data.action),
    )
  })

  const pendingStatus = isSaveDue ? 'saving' : 'unsaved'
  const idleStatus = isEmpty ? 'empty' : 'saved'
  return {
    status: hasChanges ? pendingStatus : idleStatus,
    conflict,
    saveDraft,
    deleteDraft,
    isDeleting,
  }
}
