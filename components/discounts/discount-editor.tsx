import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { DiscountInput } from '@/api/generated'
import { DeleteButton, UnsavedChangesGuard } from '@/components/form'
import { StackScreen } from '@/components/layout'
import { Button } from '@/components/ui'
import { useActiveBusiness, useHasFeature } from '@/hooks/use-active-business'
import type { DiscountItem } from '@/hooks/use-discounts'
import { useEditMutation } from '@/hooks/use-edit-queue'
import { useLeaveScreen } from '@/hooks/use-leave-screen'
import { useZodForm } from '@/hooks/use-zod-form'
import type { EditOutcome } from '@/lib/edit-queue/edit-type'
import { showOutcomeToast } from '@/lib/edit-queue/outcome-toast'
import { deleteDiscountEdit, saveDiscountEdit } from '@/lib/edits/discount.edit'
import { setFieldErrors } from '@/lib/error-message'
import {
  createDiscountSchema,
  getDiscountValues,
} from '@/schemas/discount.schema'

import { DiscountFields } from './discount-fields'
import { DiscountLock } from './discount-lock'

interface DiscountEditorProps {
  discountId: string
  /** Absent for a new code. */
  discount?: DiscountItem
  /** The rejected edit that the form corrects. */
  rejectedEdit?: { id: string; body: DiscountInput }
}

export function DiscountEditor({
  discountId,
  discount,
  rejectedEdit,
}: DiscountEditorProps): ReactElement {
  const { t } = useTranslation(['discounts', 'common'])
  const business = useActiveBusiness()
  const isUnlocked = useHasFeature('discounts')
  const leaveScreen = useLeaveScreen()
  const [isNew] = useState(!discount)
  const form = useZodForm(
    createDiscountSchema(business),
    getDiscountValues(business, rejectedEdit?.body ?? discount),
  )
  const target = {
    path: { businessId: business.id, discountId },
    resourceId: discountId,
  }

  function finishEditing(outcome: EditOutcome<unknown>, message: string): void {
    showOutcomeToast(outcome, message)
    leaveScreen()
  }

  const saveDiscount = useEditMutation(saveDiscountEdit, {
    meta: { handledErrorCodes: ['validation_failed'] },
    onSuccess: (outcome) => finishEditing(outcome, t('saved')),
    onError: (error) => setFieldErrors(form, error),
  })
  const deleteDiscount = useEditMutation(deleteDiscountEdit, {
    onSuccess: (outcome) => finishEditing(outcome, t('delete.done')),
  })
  const submitForm = form.handleSubmit((body) =>
    saveDiscount.mutate({
      ...target,
      body,
      title: body.code,
      fixPath: `/discounts/${discountId}`,
      replacesEditId: rejectedEdit?.id,
    }),
  )

  return (
    <StackScreen
      title={isNew ? t('newTitle') : t('editTitle')}
      headerRight={
        discount && (
          <DeleteButton
            label={t('delete.action')}
            title={t('delete.title', { code: discount.code })}
            message={t('delete.message')}
            isDeleting={deleteDiscount.isPending}
            onConfirm={() =>
              deleteDiscount.mutate({ ...target, title: discount.code })
            }
          />
        )
      }
      footer={
        isUnlocked && (
          <Button
            label={isNew ? t('create') : t('common:actions.saveChanges')}
            isLoading={saveDiscount.isPending}
            onPress={submitForm}
          />
        )
      }
    >
      {isUnlocked ? (
        <DiscountFields form={form} useCount={discount?.used} />
      ) : (
        <DiscountLock />
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty}
        isSaving={saveDiscount.isSuccess || deleteDiscount.isSuccess}
      />
    </StackScreen>
  )
}
