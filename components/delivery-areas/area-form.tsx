import type { MutationMeta } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { DeliveryArea } from '@/api/generated'
import { MoneyField, TextField } from '@/components/form'
import { Button } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useEditMutation } from '@/hooks/use-edit-queue'
import { useMoney } from '@/hooks/use-money'
import { useZodForm } from '@/hooks/use-zod-form'
import type { EditOutcome } from '@/lib/edit-queue/edit-type'
import { showOutcomeToast } from '@/lib/edit-queue/outcome-toast'
import { createAreaEdit, updateAreaEdit } from '@/lib/edits/delivery-area.edit'
import { setFieldErrors } from '@/lib/error-message'
import { createAreaSchema } from '@/schemas/delivery-area.schema'

const MUTATION_META: MutationMeta = { handledErrorCodes: ['validation_failed'] }

export interface AreaDraft extends Partial<DeliveryArea> {
  isNew: boolean
  replacesEditId?: string
}

interface AreaFormProps {
  draft: AreaDraft
  onChange: () => void
  onSaved: () => void
  onDelete: () => void
}

export function AreaForm({
  draft,
  onChange,
  onSaved,
  onDelete,
}: AreaFormProps): ReactElement {
  const { t } = useTranslation('delivery-areas')
  const business = useActiveBusiness()
  const { formatAmount } = useMoney()
  const form = useZodForm(createAreaSchema(business), {
    name: draft.name ?? '',
    fee: draft.fee === undefined ? '' : formatAmount(draft.fee),
  })
  const mutationOptions = {
    meta: MUTATION_META,
    onSuccess: (outcome: EditOutcome<unknown>) => {
      showOutcomeToast(outcome)
      onSaved()
    },
    onError: (error: Error) => setFieldErrors(form, error),
  }
  const createArea = useEditMutation(createAreaEdit, mutationOptions)
  const updateArea = useEditMutation(updateAreaEdit, mutationOptions)
  const isSaving = createArea.isPending || updateArea.isPending

  const submitForm = form.handleSubmit((values) => {
    if (isSaving) return
    const { id: businessId } = business
    const { id: areaId = randomUUID(), replacesEditId } = draft
    const input = {
      resourceId: areaId,
      title: values.name,
      fixPath: '/delivery-areas',
      replacesEditId,
    }
    if (draft.isNew)
      createArea.mutate({
        ...input,
        path: { businessId },
        body: { id: areaId, ...values },
      })
    else
      updateArea.mutate({
        ...input,
        path: { businessId, areaId },
        body: values,
      })
  })

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        autoCapitalize="words"
        onChangeText={onChange}
        nextFieldName="fee"
      />
      <MoneyField
        control={form.control}
        name="fee"
        label={t('fee')}
        hint={t('feeHint')}
        returnKeyType="done"
        onChangeText={onChange}
        onSubmitEditing={() => void submitForm()}
      />
      <View className="gap-2">
        <Button label={t('save')} isLoading={isSaving} onPress={submitForm} />
        {!draft.isNew && (
          <Button
            label={t('delete.action')}
            variant="danger"
            onPress={onDelete}
          />
        )}
      </View>
    </>
  )
}
