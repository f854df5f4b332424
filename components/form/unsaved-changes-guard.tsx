import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native'
import { useNavigation } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/ui'

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean
  /** While true, navigation proceeds unasked, so a submit handler can leave the screen. */
  isSaving?: boolean
}

/** Asks before the back button, the back gesture or Android back discards a form. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  isSaving = false,
}: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation('common')
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  )

  // A save that needs no network can navigate before `isSaving` has rendered.
  // TanStack Query reports a mutation's state from a timer that precedes this
  // one, so the effect resumes that navigation and the sheet never opens.
  usePreventRemove(hasUnsavedChanges && !isSaving, ({ data }) => {
    setTimeout(() => setBlockedAction(data.action))
  })

  useEffect(() => {
    if (!isSaving || !blockedAction) return
    setBlockedAction(null)
    navigation.dispatch(blockedAction)
  }, [blockedAction, isSaving, navigation])

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null && !isSaving}
      onClose={() => setBlockedAction(null)}
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null)
        if (blockedAction) navigation.dispatch(blockedAction)
      }}
    />
  )
}
