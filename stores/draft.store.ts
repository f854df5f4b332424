import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { createPersistOptions } from './persist-options'

export interface PhotoRequest {
  fieldName: string
  startedAt: number
}

/** The unsaved input of an open form, which outlives the app's process. */
export interface StoredDraft {
  id: string
  userId: string
  businessId: string
  /** The route that reopens the form. */
  path: string
  /** JSON, or null while the form has nothing to lose. */
  content: string | null
  /** The photos whose durable copies this draft owns. */
  photoIds: string[]
  /** Set while the camera or the photo library is open. */
  photoRequest: PhotoRequest | null
  /** True from the navigation to `path` until the form has mounted. */
  isReopening: boolean
}

interface DraftState {
  /** The drafts of every user of this phone, oldest first. */
  drafts: StoredDraft[]
}

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: [] }), createPersistOptions('drafts')),
)
