import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { claimOrderReceiptMutation } from '@/api/generated/@tanstack/react-query.gen'
import { TextField } from '@/components/form'
import { Button, Notice, Text } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { useZodForm } from '@/hooks/use-zod-form'
import { setFieldErrors } from '@/lib/error-message'
import { mpesaCodeSchema } from '@/schemas/order.schema'

import type { ActionFormProps } from './action-form'

export function MpesaCodeForm({
  order,
  path,
  onClose,
}: ActionFormProps): ReactElement {
  const { t } = useTranslation(['orders', 'common'])
  const { formatMoney } = useMoney()
  const form = useZodForm(mpesaCodeSchema, { receipt: '' })
  const claimReceipt = useMutation({
    ...claimOrderReceiptMutation(),
    meta: { handledErrorCodes: ['validation_failed'] },
    onError: (error) => setFieldErrors(form, error),
  })
  const submitForm = form.handleSubmit((body) =>
    claimReceipt.mutate({ path, body }),
  )
  const isChecking = order.mpesaCodeState === 'checking'

  if (!order.actions.includes('enter_mpesa_code')) {
    const isPaid = order.earnings?.status === 'received'
    return (
      <>
        <Notice
          tone={isPaid ? 'success' : 'info'}
          message={t(isPaid ? 'code.confirmed' : 'code.settled')}
        />
        <Button label={t('common:actions.done')} onPress={onClose} />
      </>
    )
  }
  return (
    <>
      <Text color="muted">
        {t('code.intro', {
          name: order.buyerName,
          total: formatMoney(order.total),
        })}
      </Text>
      <TextField
        control={form.control}
        name="receipt"
        label={t('code.label')}
        hint={t(isChecking ? 'code.checking' : 'code.hint')}
        error={
          order.mpesaCodeState === 'rejected' && !claimReceipt.isPending
            ? t('code.rejected')
            : undefined
        }
        placeholder="TCK7H2M9QX"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('code.submit')}
        requiresConnection
        isLoading={claimReceipt.isPending || isChecking}
        onPress={submitForm}
      />
    </>
  )
}
