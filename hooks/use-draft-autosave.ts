import { usePreventRemove } from '@react-navigation/native'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useNavigation } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'

import {
  getCampaignQueryKey,
  listCampaignsInfiniteQueryKey,
  saveCampaignDraftMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import {
  hasText,
  isSameHtml,
  type CampaignValues,
} from '@/schemas/campaign.schema'

import { useActiveBusiness } from './use-active-business'
import { useIsOnline } from './use-is-online'

const AUTOSAVE_DELAY_MS = 3_000

interface DraftAutosave {
  /** `unsaved`: the changes cannot be saved now, so leaving would lose them. */
  status: 'empty' | 'saving' | 'saved' | 'unsaved'
  /** Resolves to whether the save succeeded. */
  saveDraft: () => Promise<boolean>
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

/** Saves `values` after a pause in typing, and before the screen closes. `isEnabled` is false during deletion. */
export function useDraftAutosave(
  campaignId: string,
  values: CampaignValues,
  isEnabled: boolean,
): DraftAutosave {
  const { id: businessId } = useActiveBusiness()
  const path = { businessId, campaignId }
  const queryClient = useQueryClient()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const [savedValues, setSavedValues] = useState(values)
  const save = useMutation({
    ...saveCampaignDraftMutation(),
    // Saves of one draft run in order, so an earlier one cannot overwrite a later one.
    scope: { id: campaignId },
    // Each pause in typing saves, so only the list of campaigns is refetched.
    meta: { skipInvalidation: true },
    onSuccess: (campaign, { body }) => {
      setSavedValues(body)
      queryClient.setQueryData(getCampaignQueryKey({ path }), campaign)
      void queryClient.invalidateQueries({
        queryKey: listCampaignsInfiniteQueryKey({ path: { businessId } }),
      })
    },
  })

  const isEmpty = [values, savedValues].every(
    ({ subject, bodyHtml }) => subject.trim() === '' && !hasText(bodyHtml),
  )
  const hasChanges = isEnabled && !isEmpty && !isSameDraft(values, savedValues)
  const wasRefused = save.isError && isSameDraft(values, save.variables?.body)
  const isSaveDue = hasChanges && isOnline && !wasRefused

  function saveDraft(): Promise<boolean> {
    // The mutation cache shows the error.
    return save.mutateAsync({ path, body: values }).then(
      () => true,
      () => false,
    )
  }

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

  if (hasChanges) return { status: isSaveDue ? 'saving' : 'unsaved', saveDraft }
  return { status: isEmpty ? 'empty' : 'saved', saveDraft }
}
