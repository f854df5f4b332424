import { t } from 'i18next'
import { useEffect, useEffectEvent, useRef } from 'react'
import { BackHandler } from 'react-native'

import { showToast } from '@/lib/toast'

const CONFIRMATION_TIMEOUT_MS = 4000

/** Closes a sheet on Android back. Discarding its input takes a second press. */
export function useSheetBackHandler(
  isOpen: boolean,
  hasUnsavedChanges: boolean,
  onClose: () => void,
): void {
  const warnedAtRef = useRef(0)

  const handleBack = useEffectEvent(() => {
    const isConfirmed =
      Date.now() - warnedAtRef.current < CONFIRMATION_TIMEOUT_MS
    if (!hasUnsavedChanges || isConfirmed) return onClose()
    warnedAtRef.current = Date.now()
    showToast(t('common:unsavedChanges.pressBackAgain'), 'info')
  })

  // Subscribing once per opening keeps the topmost sheet's listener first in line.
  useEffect(() => {
    if (!isOpen) return
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack()
        return true
      },
    )
    return () => subscription.remove()
  }, [isOpen])
}
