import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { OrderDetail } from '@/api/generated'
import { TextField } from '@/components/form'
import { Button, Notice, Text } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { useZodForm } from '@/hooks/use-zod-form'
import { setFieldErrors } from '@/lib/error-message'
import { mpesaCodeSchema } from '@/schemas/order.schema'

interface ReceiptCodeFormProps {
  /** An order or a bill. */
  payable: Pick<OrderDetail, 'total' | 'earnings' | 'mpesaCodeState'> & {
    actions: string[]
  }
  payerName: string
  /** Holds the `code.rejected` and `code.settled` texts. */
  namespace: 'orders' | 'bills'
  claimReceipt: (body: { receipt: string }) => Promise<unknown>
  onClose: () => void
}

export function ReceiptCodeForm({
  payable,
  payerName,
  namespace,
  claimReceipt,
  onClose,
}: ReceiptCodeFormProps): ReactElement {
  const { t } = useTranslation(['orders', 'bills', 'common'])
  const { formatMoney } = useMoney()
  const form = useZodForm(mpesaCodeSchema, { receipt: '' })
  const claim = useMutation({
    mutationFn: claimReceipt,
    meta: { handledErrorCodes: ['validation_failed'] },
    onError: (error) => setFieldErrors(form, error),
  })
  const submitForm = form.handleSubmit((body) => claim.mutate(body))
  const isChecking = payable.mpesaCodeState === 'checking'

  if (!payable.actions.includes('enter_mpesa_code')) {
    const isPaid = payable.earnings?.status === 'received'
    return (
      <>
        <Notice
          tone={isPaid ? 'success' : 'info'}
          message={t(isPaid ? 'code.confirmed' : `${namespace}:code.settled`)}
        />
        <Button label={t('common:actions.done')} onPress={onClose} />
      </>
    )
  }
  return (
    <>
      <Text color="muted">
        {t('code.intro', {
          name: payerName,
          total: formatMoney(payable.total),
        })}
      </Text>
      <TextField
        control={form.control}
        name="receipt"
        label={t('code.label')}
        hint={t(isChecking ? 'code.checking' : 'code.hint')}
        error={
          payable.mpesaCodeState === 'rejected' && !claim.isPending
            ? t(`${namespace}:code.rejected`)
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
        isLoading={claim.isPending || isChecking}
        onPress={submitForm}
      />
    </>
  )
}
