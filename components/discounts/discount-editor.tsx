import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { DiscountInput } from '@/api/generated'
import { UnsavedChangesGuard } from '@/components/form'
import { StackScreen } from '@/components/layout'
import { Button } from '@/components/ui'
import { useActiveBusiness, useHasFeature } from '@/hooks/use-active-business'
import type { DiscountItem } from '@/hooks/use-discounts'
import { useEditMutation } from '@/hooks/use-edit-queue'
import { useLeaveScreen } from '@/hooks/use-leave-screen'
import { useMoney } from '@/hooks/use-money'
import { useZodForm } from '@/hooks/use-zod-form'
import type { EditOutcome } from '@/lib/edit-queue/edit-type'
import { deleteDiscountEdit, saveDiscountEdit } from '@/lib/edits/discount.edit'
import { setFieldErrors } from '@/lib/error-message'
import { showToast } from '@/lib/toast'
import {
  createDiscountSchema,
  type DiscountFormValues,
} from '@/schemas/discount.schema'

import { DeleteDiscountButton } from './delete-discount-button'
import { DiscountFields } from './discount-fields'
import { DiscountLock } from './discount-lock'

interface DiscountEditorProps {
  discountId: string
  /** Absent for a new code. */
  discount?: DiscountItem
  /** The rejected edit that the form corrects. */
  rejectedEdit?: { id: string; body: DiscountInput }
}

function getFormValues(
  discount: DiscountInput | undefined,
  formatAmount: (amount: number) => string,
): DiscountFormValues {
  if (!discount)
    return { code: '', kind: 'percent', value: '', expiresOn: '', maxUses: '' }
  return {
    code: discount.code,
    kind: discount.kind,
    value:
      discount.kind === 'fixed'
        ? formatAmount(discount.value)
        : String(discount.value),
    expiresOn: discount.expiresOn ?? '',
    maxUses: String(discount.maxUses ?? ''),
  }
}

export function DiscountEditor({
  discountId,
  discount,
  rejectedEdit,
}: DiscountEditorProps): ReactElement {
  const { t } = useTranslation(['discounts', 'common', 'sync'])
  const business = useActiveBusiness()
  const isUnlocked = useHasFeature('discounts')
  const leaveScreen = useLeaveScreen()
  const [isNew] = useState(!discount)
  const { formatAmount } = useMoney()
  const form = useZodForm(
    createDiscountSchema(business),
    getFormValues(rejectedEdit?.body ?? discount, formatAmount),
  )
  const target = {
    path: { businessId: business.id, discountId },
    resourceId: discountId,
  }

  function reportOutcome(
    { status }: EditOutcome<unknown>,
    message: string,
  ): void {
    showToast(status === 'synced' ? message : t('sync:queuedToast'))
    leaveScreen()
  }

  const saveDiscount = useEditMutation(saveDiscountEdit, {
    meta: { handledErrorCodes: ['validation_failed'] },
    onSuccess: (outcome) => reportOutcome(outcome, t('saved')),
    onError: (error) => setFieldErrors(form, error),
  })
  const deleteDiscount = useEditMutation(deleteDiscountEdit, {
    onSuccess: (outcome) => reportOutcome(outcome, t('delete.done')),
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
          <DeleteDiscountButton
            code={discount.code}
            isLoading={deleteDiscount.isPending}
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
