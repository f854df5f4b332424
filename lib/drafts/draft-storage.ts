import { useDraftStore, type StoredDraft } from '@/stores/draft.store'

import type { LocalPhoto } from '../photo-picker'
import { deleteDraftPhoto, getDraftPhoto, saveDraftPhoto } from './draft-photos'

function getDrafts(): StoredDraft[] {
  return useDraftStore.getState().drafts
}

function findDraft(draftId: string): StoredDraft | undefined {
  return getDrafts().find(({ id }) => id === draftId)
}

export function listDrafts(userId: string, businessId: string): StoredDraft[] {
  return getDrafts().filter(
    (draft) => draft.userId === userId && draft.businessId === businessId,
  )
}

export function isRestorable({ content, photoRequest }: StoredDraft): boolean {
  return content !== null || photoRequest !== null
}

/** Adds `draft`, or replaces the one with its id. */
export function saveDraft(draft: StoredDraft): void {
  useDraftStore.setState({
    drafts: [...getDrafts().filter(({ id }) => id !== draft.id), draft],
  })
}

/** Resolves when AsyncStorage has the change. A deleted draft stays deleted. */
export async function updateDraft(
  draftId: string,
  changes: Partial<StoredDraft>,
): Promise<void> {
  await useDraftStore.setState({
    drafts: getDrafts().map((draft) =>
      draft.id === draftId ? { ...draft, ...changes } : draft,
    ),
  })
}

/** Also deletes the photo files of the deleted drafts. */
export function deleteDrafts(isMatch: (draft: StoredDraft) => boolean): void {
  const photoIds = getDrafts()
    .filter(isMatch)
    .flatMap((draft) => draft.photoIds)
  photoIds.forEach(deleteDraftPhoto)
  useDraftStore.setState({
    drafts: getDrafts().filter((draft) => !isMatch(draft)),
  })
}

/** `content` must be JSON-serializable. Null marks the draft as having nothing to restore. */
export function saveDraftContent(draftId: string, content: unknown): void {
  const json = content === null ? null : JSON.stringify(content)
  if (json !== findDraft(draftId)?.content)
    void updateDraft(draftId, { content: json })
}

/** Points each photo of the draft at its durable copy. */
export function parseDraftContent({ content, photoIds }: StoredDraft): unknown {
  if (content === null) return undefined
  return JSON.parse(content, (_key, value: Partial<LocalPhoto> | null) =>
    value?.id && photoIds.includes(value.id)
      ? { ...value, ...getDraftPhoto(value.id) }
      : value,
  )
}

/** Does nothing once the draft is deleted, since nothing would delete the file. */
export async function addDraftPhoto(
  draftId: string,
  photo: LocalPhoto,
): Promise<void> {
  const draft = findDraft(draftId)
  if (!draft) return
  await Promise.all([
    updateDraft(draftId, { photoIds: [...draft.photoIds, photo.id] }),
    saveDraftPhoto(photo),
  ])
}
