import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Field, PhotoSourceSheet } from '@/components/form'
import { Icon, Image, Pressable, Text } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'
import type { DraftPhotoPicker } from '@/hooks/use-draft-photos'
import type { IdDocumentValues, IdSide } from '@/schemas/id-document.schema'
import { cn } from '@/utils/cn'

interface IdPhotoFieldProps {
  control: Control<IdDocumentValues>
  name: IdSide
  label: string
  picker: DraftPhotoPicker<IdSide>
}

export function IdPhotoField({
  control,
  name,
  label,
  picker,
}: IdPhotoFieldProps): ReactElement {
  const { t } = useTranslation('id-verification')
  const { field, fieldState } = useController({ control, name })
  const sourceSheet = useDisclosure()

  return (
    <Field label={label} error={fieldState.error?.message} className="flex-1">
      <Pressable
        aria-label={t(field.value ? 'photos.changeLabel' : 'photos.addLabel', {
          side: label,
        })}
        onPress={sourceSheet.open}
      >
        {field.value ? (
          <>
            <Image
              source={field.value.uri}
              contentFit="contain"
              className="h-28"
            />
            <View className="absolute bottom-1.5 right-1.5 rounded-full bg-primary p-2">
              <Icon name="edit-2" size={14} color="on-primary" />
            </View>
          </>
        ) : (
          <View
            className={cn(
              'min-h-28 items-center justify-center gap-1.5 rounded-xl border border-dashed border-placeholder p-2',
              fieldState.invalid && 'border-danger',
            )}
          >
            <Icon name="camera" size={24} color="muted" />
            <Text variant="label" className="text-center">
              {t('photos.add')}
            </Text>
          </View>
        )}
      </Pressable>
      <PhotoSourceSheet
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        title={label}
        description={t('photos.tip')}
        onPick={(source) => picker.addPhotos(name, source)}
      />
    </Field>
  )
}
