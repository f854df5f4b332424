import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, ScrollView, View } from 'react-native'

import { FieldError, focusField, PhotoSourceSheet } from '@/components/form'
import { Icon, Image, Pressable, Text } from '@/components/ui'
import { MAX_PHOTO_COUNT } from '@/constants/product.constant'
import { useActiveBusiness } from '@/hooks/use-active-business'
import type { ProductForm } from '@/hooks/use-product-form'
import { useThemeColors } from '@/hooks/use-theme'
import {
  pickPhotos,
  type LocalPhoto,
  type PhotoSource,
} from '@/lib/photo-picker'
import {
  useCameraRequestStore,
  useRecoveredPhotosStore,
} from '@/stores/photo-recovery.store'

import { PhotoActionsSheet } from './photo-actions-sheet'

const TILE_CLASSES = 'h-40 w-32 rounded-2xl'

interface PhotoStripProps {
  form: ProductForm
  /** The route to reopen if Android ends the app behind the camera. */
  editorPath: string
  /** Asks for a photo as soon as the form opens. */
  startsWithPicker: boolean
  /** True until the picked photos are resized and in the form. */
  isPicking: boolean
  onPickingChange: (isPicking: boolean) => void
}

export function PhotoStrip({
  form,
  editorPath,
  startsWithPicker,
  isPicking,
  onPickingChange,
}: PhotoStripProps): ReactElement {
  const { t } = useTranslation('products')
  const { id: businessId } = useActiveBusiness()
  const colors = useThemeColors()
  const {
    field: { value: photos, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'photos' })
  const recoveredPhotos = useRecoveredPhotosStore((state) => state[editorPath])
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(
    startsWithPicker && !recoveredPhotos,
  )
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)

  function appendPhotos(newPhotos: LocalPhoto[]): void {
    onChange(
      [
        ...form.getValues('photos'),
        ...newPhotos.map((photo) => ({ ...photo, isLocal: true })),
      ].slice(0, MAX_PHOTO_COUNT),
    )
    if (!form.getValues('price')) focusField(form.control, 'price')
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    onPickingChange(true)
    if (source === 'camera')
      useCameraRequestStore.setState({ request: { businessId, editorPath } })
    const pickedPhotos = await pickPhotos(
      source,
      MAX_PHOTO_COUNT - photos.length,
    )
    useCameraRequestStore.setState({ request: null })
    onPickingChange(false)
    if (pickedPhotos.length > 0) appendPhotos(pickedPhotos)
  }

  const appendRecoveredPhotos = useEffectEvent(appendPhotos)
  useEffect(() => {
    if (!recoveredPhotos) return
    useRecoveredPhotosStore.setState({ [editorPath]: undefined })
    appendRecoveredPhotos(recoveredPhotos)
  }, [editorPath, recoveredPhotos])

  return (
    <View className="gap-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            aria-label={t('photos.label', { number: index + 1 })}
            onPress={() => setSelectedIndex(index)}
          >
            <Image source={photo.uri} className={TILE_CLASSES} />
            {index === 0 && (
              <View className="absolute bottom-2 left-2 rounded-full bg-card px-2.5 py-1">
                <Text variant="label" color="foreground">
                  {t('photos.cover')}
                </Text>
              </View>
            )}
          </Pressable>
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <Pressable
            disabled={isPicking}
            aria-busy={isPicking}
            className={`${TILE_CLASSES} items-center justify-center gap-2 border border-dashed border-placeholder px-2`}
            onPress={() => setIsSourceSheetOpen(true)}
          >
            {isPicking ? (
              <ActivityIndicator aria-hidden color={colors.muted} />
            ) : (
              <Icon name="camera" size={24} color="muted" />
            )}
            <Text variant="label" className="text-center">
              {t('photos.add')}
            </Text>
          </Pressable>
        )}
      </ScrollView>
      <FieldError message={fieldState.error?.message} />
      <PhotoSourceSheet
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
        title={t('photos.sourceTitle')}
        onPick={addPhotos}
      />
      <PhotoActionsSheet
        photos={photos}
        selectedIndex={selectedIndex}
        onChange={onChange}
        onClose={() => setSelectedIndex(null)}
      />
    </View>
  )
}
