import { useState, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, ScrollView, View } from 'react-native'

import { FieldError, PhotoSourceSheet } from '@/components/form'
import { Icon, Image, Pressable, Text } from '@/components/ui'
import { MAX_PHOTO_COUNT } from '@/constants/product.constant'
import type { DraftPhotoPicker } from '@/hooks/use-draft-photos'
import type { ProductForm } from '@/hooks/use-product-form'
import { useThemeColors } from '@/hooks/use-theme'

import { PhotoActionsSheet } from './photo-actions-sheet'

const TILE_CLASSES = 'h-40 w-32 rounded-2xl'

interface PhotoStripProps {
  form: ProductForm
  picker: DraftPhotoPicker<'photos'>
  /** Asks for a photo as soon as the form opens. */
  startsWithPicker: boolean
}

export function PhotoStrip({
  form,
  picker: { isPicking, addPhotos },
  startsWithPicker,
}: PhotoStripProps): ReactElement {
  const { t } = useTranslation('products')
  const colors = useThemeColors()
  const {
    field: { value: photos, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'photos' })
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(
    startsWithPicker && !isPicking,
  )
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)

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
        onPick={(source) =>
          addPhotos('photos', source, MAX_PHOTO_COUNT - photos.length)
        }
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
