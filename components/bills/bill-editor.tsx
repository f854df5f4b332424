import { useMutation, useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { BillDetail } from '@/api/generated'
import {
  getBillQueryKey,
  sendBillMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { IDEMPOTENCY_HEADER } from '@/api/idempotency'
import { UnsavedChangesGuard } from '@/components/form'
import { StackScreen } from '@/components/layout'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDraft } from '@/hooks/use-draft'
import { useFormDraft, type FormContent } from '@/hooks/use-form-draft'
import { useLeaveScreen } from '@/hooks/use-leave-screen'
import { useZodForm } from '@/hooks/use-zod-form'
import { setFieldErrors } from '@/lib/error-message'
import { showToast } from '@/lib/toast'
import {
  createBillSchema,
  getBillValues,
  type BillValues,
} from '@/schemas/bill.schema'

import { CustomerFieldsCard } from './customer-fields-card'
import { DueDateCard } from './due-date-card'
import { LineFieldsCard } from './line-fields-card'
import { SendBillButton } from './send-bill-button'

interface BillEditorProps {
  /** The bill whose customer and lines prefill the form. */
  sourceBill?: BillDetail
}

export function BillEditor({ sourceBill }: BillEditorProps): ReactElement {
  const { t } = useTranslation(['bills', 'errors'])
  const business = useActiveBusiness()
  const queryClient = useQueryClient()
  const draft = useDraft<FormContent<BillValues>>(
    sourceBill ? `/bills/new?sourceBillId=${sourceBill.id}` : '/bills/new',
  )
  const form = useZodForm(createBillSchema(business), {
    ...getBillValues(business, sourceBill),
    ...draft.restoredContent?.changes,
  })
  const path = { businessId: business.id }

  const leaveScreen = useLeaveScreen()
  const sendBill = useMutation({
    ...sendBillMutation(),
    onSuccess: (bill) => {
      queryClient.setQueryData(
        getBillQueryKey({ path: { ...path, billId: bill.id } }),
        bill,
      )
      showToast(t('toast.sent', { number: bill.number }))
      leaveScreen(() => router.replace(`/bills/${bill.id}`))
    },
    onError: (error) => setFieldErrors(form, error),
  })
  const { hasUnsavedChanges } = useFormDraft(draft, form, {
    isSubmitted: sendBill.isSuccess,
  })
  // One key for the draft's lifetime, so a restored form cannot send its bill twice.
  const headers = { [IDEMPOTENCY_HEADER]: draft.id }
  const submitForm = form.handleSubmit(
    (body) => sendBill.mutate({ path, headers, body }),
    () => showToast(t('errors:codes.validation_failed'), 'error'),
  )
  const isSaving = sendBill.isPending || sendBill.isSuccess

  return (
    <StackScreen
      title={t('new.title')}
      footer={
        <SendBillButton form={form} isLoading={isSaving} onPress={submitForm} />
      }
    >
      <CustomerFieldsCard form={form} />
      <LineFieldsCard form={form} />
      <DueDateCard form={form} />
      <UnsavedChangesGuard
        hasUnsavedChanges={hasUnsavedChanges}
        isSaving={isSaving}
      />
    </StackScreen>
  )
}
