import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import type { LocalPhoto } from '@/lib/photo-picker'

import { createPersistOptions } from './persist-options'

interface CameraRequestState {
  /** The product editor that is waiting for the camera. */
  request: { businessId: string; editorPath: string } | null
}

export const useCameraRequestStore = create<CameraRequestState>()(
  persist(
    (): CameraRequestState => ({ request: null }),
    createPersistOptions('camera-request'),
  ),
)

/** The photos that an editor has yet to add to its form, by the editor's path. */
export const useRecoveredPhotosStore = create<
  Record<string, LocalPhoto[] | undefined>
>(() => ({}))
