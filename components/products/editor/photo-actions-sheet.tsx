import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionSheet } from '@/components/ui'
import type { PhotoDraft } from '@/schemas/product.schema'

interface PhotoActionsSheetProps {
  photos: PhotoDraft[]
  /** Null while the sheet is closed. */
  selectedIndex: number | null
  onChange: (photos: PhotoDraft[]) => void
  onClose: () => void
}

export function PhotoActionsSheet({
  photos,
  selectedIndex,
  onChange,
  onClose,
}: PhotoActionsSheetProps): ReactElement {
  const { t } = useTranslation('products')
  const index = selectedIndex ?? 0
  const otherPhotos = photos.filter((_, photoIndex) => photoIndex !== index)

  function movePhoto(targetIndex: number): void {
    onChange([
      ...otherPhotos.slice(0, targetIndex),
      ...photos.slice(index, index + 1),
      ...otherPhotos.slice(targetIndex),
    ])
  }

  return (
    <ActionSheet
      isOpen={selectedIndex !== null}
      onClose={onClose}
      title={t('photos.label', { number: index + 1 })}
      actions={[
        index > 0 && {
          label: t('photos.makeCover'),
          icon: 'star',
          onPress: () => movePhoto(0),
        },
        index > 1 && {
          label: t('photos.moveLeft'),
          icon: 'arrow-left',
          onPress: () => movePhoto(index - 1),
        },
        index < photos.length - 1 && {
          label: t('photos.moveRight'),
          icon: 'arrow-right',
          onPress: () => movePhoto(index + 1),
        },
        {
          label: t('photos.remove'),
          icon: 'trash-2',
          isDestructive: true,
          onPress: () => onChange(otherPhotos),
        },
      ]}
    />
  )
}
