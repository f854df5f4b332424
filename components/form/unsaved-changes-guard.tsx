import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native'
import { useNavigation } from 'expo-router'
import { useState, type ReactElement } from 'react'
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

  usePreventRemove(hasUnsavedChanges && !isSaving, ({ data }) =>
    setBlockedAction(data.action),
  )

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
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
