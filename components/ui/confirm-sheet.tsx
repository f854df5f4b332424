import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from './button'
import { Sheet } from './sheet'

interface ConfirmSheetProps {
  isOpen: boolean
  onClose: () => void
  title: string
  message?: string
  confirmLabel: string
  /** Does not close the sheet: the caller closes it on success. */
  onConfirm: () => unknown
  cancelLabel?: string
  isDestructive?: boolean
  isLoading?: boolean
  requiresConnection?: boolean
  children?: ReactNode
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive = false,
  isLoading,
  requiresConnection,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('common')
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      description={message}
    >
      {children}
      <View className="gap-2 pt-1">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          requiresConnection={requiresConnection}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="secondary"
          onPress={onClose}
        />
      </View>
    </Sheet>
  )
}
