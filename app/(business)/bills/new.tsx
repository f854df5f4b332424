import { useMutation, useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
  getBillQueryKey,
  sendBillMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { CustomerFieldsCard } from '@/components/bills/customer-fields-card'
import { DueDateCard } from '@/components/bills/due-date-card'
import { LineFieldsCard } from '@/components/bills/line-fields-card'
import { SendBillButton } from '@/components/bills/send-bill-button'
import { UnsavedChangesGuard } from '@/components/form'
import { StackScreen } from '@/components/layout'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useZodForm } from '@/hooks/use-zod-form'
import { setFieldErrors } from '@/lib/error-message'
import { showToast } from '@/lib/toast'
import { createBillSchema, EMPTY_BILL_LINE } from '@/schemas/bill.schema'
import { getDateFromToday } from '@/utils/dates'
import { getLanguage } from '@/utils/language'

const DEFAULT_DUE_DAY_COUNT = 7

export default function NewBillScreen(): ReactElement {
  const { t } = useTranslation(['bills', 'errors'])
  const business = useActiveBusiness()
  const queryClient = useQueryClient()
  const form = useZodForm(createBillSchema(business), {
    customerName: '',
    customerPhone: '',
    language: getLanguage(),
    dueDate: getDateFromToday(DEFAULT_DUE_DAY_COUNT),
    lines: [EMPTY_BILL_LINE],
  })
  const { isDirty } = form.formState
  const path = { businessId: business.id }

  const sendBill = useMutation({
    ...sendBillMutation(),
    onSuccess: (bill) => {
      queryClient.setQueryData(
        getBillQueryKey({ path: { ...path, billId: bill.id } }),
        bill,
      )
      showToast(t('toast.sent', { number: bill.number }))
      router.replace(`/bills/${bill.id}`)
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
