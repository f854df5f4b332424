import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import {
  submitId,
  type IdVerification,
  type UploadIdImageResponse,
} from '@/api/generated'
import { ChipField, TextField, UnsavedChangesGuard } from '@/components/form'
import { StackScreen } from '@/components/layout'
import { Button, Card, Icon, Notice, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDraft } from '@/hooks/use-draft'
import { useDraftPhotos } from '@/hooks/use-draft-photos'
import { useFormDraft, type FormContent } from '@/hooks/use-form-draft'
import { useZodForm } from '@/hooks/use-zod-form'
import { uploadPhotos } from '@/lib/file-transfer'
import { showToast } from '@/lib/toast'
import {
  idDocumentSchema,
  type IdDocumentValues,
  type IdSide,
} from '@/schemas/id-document.schema'

import { IdBenefits } from './id-benefits'
import { IdPhotoField } from './id-photo-field'

const DOCUMENT_TYPES = ['national_id', 'passport'] as const

async function uploadIdImage(businessId: string, uri: string): Promise<string> {
  const image = await uploadPhotos<UploadIdImageResponse>({
    url: `/businesses/${businessId}/id-verification/images`,
    photoUris: { file: uri },
  })
  return image.id
}

async function sendIdDocument(
  businessId: string,
  { front, back, ...document }: IdDocumentValues,
): Promise<void> {
  if (!front) throw new Error('sendIdDocument requires the front photo')
  const frontImageId = await uploadIdImage(businessId, front.uri)
  const backImageId =
    document.documentType === 'passport' || !back
      ? null
      : await uploadIdImage(businessId, back.uri)
  await submitId({
    path: { businessId },
    body: { ...document, frontImageId, backImageId },
    throwOnError: true,
  })
}

/** The first submission, or a new one after a rejection. */
export function IdForm({
  verification,
}: {
  verification: IdVerification
}): ReactElement {
  const { t } = useTranslation('id-verification')
  const { id: businessId } = useActiveBusiness()
  const { submission } = verification
  const draft = useDraft<FormContent<IdDocumentValues>>('/id-verification')
  const form = useZodForm(idDocumentSchema, {
    documentType: submission?.documentType ?? 'national_id',
    fullName: submission?.fullName ?? '',
    front: null,
    back: null,
    ...draft.restoredContent?.changes,
  })
  const { control } = form
  const isPassport = useWatch({ control, name: 'documentType' }) === 'passport'
  const submit = useMutation({
    mutationFn: (values: IdDocumentValues) =>
      sendIdDocument(businessId, values),
    onSuccess: () => showToast(t('form.sent')),
  })
  const isSaving = submit.isPending || submit.isSuccess
  const { hasUnsavedChanges } = useFormDraft(draft, form, {
    isSubmitted: submit.isSuccess,
  })
  const photoPicker = useDraftPhotos<IdSide>(draft, (photo, side) =>
    form.setValue(side, photo, { shouldDirty: true, shouldValidate: true }),
  )

  return (
    <StackScreen
      title={t('title')}
      footer={
        <Button
          label={t('form.submit')}
          requiresConnection
          isLoading={isSaving || photoPicker.isPicking}
          onPress={form.handleSubmit((values) => submit.mutate(values))}
        />
      }
    >
      {verification.status === 'rejected' ? (
        <Notice
          tone="danger"
          title={t('rejected.title')}
          message={submission?.rejectionReason ?? t('rejected.message')}
        />
      ) : (
        <IdBenefits verification={verification} />
      )}
      <Card className="gap-4">
        <ChipField
          control={control}
          name="documentType"
          label={t('form.documentType')}
          options={DOCUMENT_TYPES.map((value) => ({
            value,
            label: t(`documents.${value}`),
          }))}
        />
        <TextField
          control={control}
          name="fullName"
          label={t('form.fullName')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <View className="flex-row gap-3">
          <IdPhotoField
            control={control}
            name="front"
            picker={photoPicker}
            label={t(isPassport ? 'photos.page' : 'photos.front')}
          />
          {!isPassport && (
            <IdPhotoField
              control={control}
              name="back"
              picker={photoPicker}
              label={t('photos.back')}
            />
          )}
        </View>
      </Card>
      <View className="flex-row gap-2 px-1">
        <Icon name="lock" size={16} color="muted" />
        <Text variant="caption" className="flex-1">
          {t('form.privacy')}
        </Text>
      </View>
      <UnsavedChangesGuard
        hasUnsavedChanges={hasUnsavedChanges}
        isSaving={isSaving}
      />
    </StackScreen>
  )
}
