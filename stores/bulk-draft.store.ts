import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { createPersistOptions } from './persist-options'

/** A row of the bulk add form, with its text as typed. */
export interface BulkDraftItem {
  productId: string
  photoId: string
  price: string
  size: string
}

/** The rows that are not yet submitted, by business id. */
export const useBulkDraftStore = create<Record<string, BulkDraftItem[]>>()(
  persist(() => ({}), createPersistOptions('bulk-drafts')),
)
