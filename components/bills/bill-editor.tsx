import { useMutation, useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { BillDetail } from '@/api/generated'
import {
  getBillQueryKey,
  sendBillMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { UnsavedChangesGuard } from '@/components/form'
import { StackScreen } from '@/components/layout'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useLeaveScreen } from '@/hooks/use-leave-screen'
import { useZodForm } from '@/hooks/use-zod-form'
import { setFieldErrors } from '@/lib/error-message'
import { showToast } from '@/lib/toast'
import { createBillSchema, getBillValues } from '@/schemas/bill.schema'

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
  const form = useZodForm(
    createBillSchema(business),
    getBillValues(business, sourceBill),
  )
  const { isDirty } = form.formState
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
  const submitForm = form.handleSubmit(
    (body) => sendBill.mutate({ path, body }),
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
      <UnsavedChangesGuard hasUnsavedChanges={isDirty} isSaving={isSaving} />
    </StackScreen>
  )
}
