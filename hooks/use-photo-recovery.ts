import { router } from 'expo-router'
import { t } from 'i18next'
import { useEffect } from 'react'

import { recoverPhotos } from '@/lib/photo-picker'
import { showToast } from '@/lib/toast'
import {
  useCameraRequestStore,
  useRecoveredPhotosStore,
} from '@/stores/photo-recovery.store'

import { useActiveBusiness } from './use-active-business'

async function resumeCameraRequest(businessId: string): Promise<void> {
  const { request } = useCameraRequestStore.getState()
  if (!request) return
  useCameraRequestStore.setState({ request: null })
  if (request.businessId !== businessId) return

  const photos = await recoverPhotos()
  if (photos.length === 0) return showToast(t('products:photos.lost'), 'error')
  useRecoveredPhotosStore.setState({ [request.editorPath]: photos })
  router.navigate(request.editorPath)
}

/** Reopens a product editor with its photo if Android ended the app behind the camera. For the layout of a loaded business. */
export function usePhotoRecovery(): void {
  const { id: businessId } = useActiveBusiness()
  useEffect(() => {
    void resumeCameraRequest(businessId)
  }, [businessId])
}
