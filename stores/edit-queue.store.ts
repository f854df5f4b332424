import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import type { ApiFailure } from '@/api/api-failure'

import { createPersistOptions } from './persist-options'

export type EditMethod = 'POST' | 'PUT' | 'PATCH' | 'DELETE'

export interface QueuedPhoto {
  /** The image id that the request body refers to. */
  id: string
  /** The name of the durable copy, which this edit owns. */
  fileName: string
  isUploaded: boolean
}

/** A stored HTTP request, so replaying it needs no feature code. */
export interface QueuedEdit {
  /** Also the request's idempotency key. */
  id: string
  userId: string
  businessId: string
  resourceId: string
  title: string
  fixPath?: string
  createdAt: number
  method: EditMethod
  url: string
  path: Record<string, unknown>
  body?: unknown
  photos: QueuedPhoto[]
  /** A `synced` edit stays until the refetched queries include its change. */
  status: 'waiting' | 'synced' | 'rejected'
  failure?: ApiFailure
}

interface EditQueueState {
  /** The edits of every user of this phone, oldest first. */
  edits: QueuedEdit[]
}

export const useEditQueueStore = create<EditQueueState>()(
  persist(
    (): EditQueueState => ({ edits: [] }),
    createPersistOptions('edit-queue'),
  ),
)

/** The uploaded fraction, from 0 to 1, by photo id. */
export const useUploadProgressStore = create<Record<string, number>>(() => ({}))
