import { useEffect, useEffectEvent, useState } from 'react'

import { addDraftPhoto, updateDraft } from '@/lib/drafts/draft-storage'
import {
  pickPhotos,
  recoverPhotos,
  type LocalPhoto,
  type PhotoSource,
} from '@/lib/photo-picker'
import type { PhotoRequest } from '@/stores/draft.store'

import type { Draft } from './use-draft'

export interface DraftPhotoPicker<FieldName extends string> {
  /** True until the picked photos are resized and in the form. */
  isPicking: boolean
  addPhotos: (
    fieldName: FieldName,
    source: PhotoSource,
    maxCount?: number,
  ) => Promise<void>
}

/** Calls `onPhoto` with each picked photo, also with one whose picker outlived the app. */
export function useDraftPhotos<FieldName extends string>(
  { id: draftId, interruptedPhotoRequest }: Draft,
  onPhoto: (photo: LocalPhoto, fieldName: FieldName) => void,
): DraftPhotoPicker<FieldName> {
  const [isPicking, setIsPicking] = useState(interruptedPhotoRequest !== null)

  async function keepPhoto(photo: LocalPhoto, name: string): Promise<void> {
    await addDraftPhoto(draftId, photo)
    onPhoto(photo, name as FieldName)
  }

  async function addPhotos(
    fieldName: FieldName,
    source: PhotoSource,
    maxCount?: number,
  ): Promise<void> {
    setIsPicking(true)
    const photoRequest = { fieldName, startedAt: Date.now() }
    void updateDraft(draftId, { photoRequest })
    await pickPhotos(source, maxCount, (photo) => keepPhoto(photo, fieldName))
    void updateDraft(draftId, { photoRequest: null })
    setIsPicking(false)
  }

  const resumeRequest = useEffectEvent(
    ({ fieldName, startedAt }: PhotoRequest) => {
      // Cleared first, so that a photo that crashes the app is decoded only once.
      void updateDraft(draftId, { photoRequest: null })
        .then(() =>
          recoverPhotos(startedAt, (photo) => keepPhoto(photo, fieldName)),
        )
        .finally(() => setIsPicking(false))
    },
  )
  useEffect(() => {
    if (interruptedPhotoRequest) resumeRequest(interruptedPhotoRequest)
  }, [interruptedPhotoRequest])

  return { isPicking, addPhotos }
}
