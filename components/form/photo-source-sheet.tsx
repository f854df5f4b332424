import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionSheet } from '@/components/ui'
import type { PhotoSource } from '@/lib/photo-picker'

interface PhotoSourceSheetProps {
  isOpen: boolean
  onClose: () => void
  title: string
  description?: string
  onPick: (source: PhotoSource) => Promise<void>
  /** Adds a Remove action. */
  onRemove?: () => void
}

export function PhotoSourceSheet({
  onPick,
  onRemove,
  ...sheetProps
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation('common')
  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {
          label: t('photoSource.camera'),
          icon: 'camera',
          tone: 'warning',
          onPress: () => void onPick('camera'),
        },
        {
          label: t('photoSource.library'),
          icon: 'image',
          tone: 'info',
          onPress: () => void onPick('library'),
        },
        onRemove !== undefined && {
          label: t('actions.remove'),
          icon: 'trash-2',
          isDestructive: true,
          onPress: onRemove,
        },
      ]}
    />
  )
}
