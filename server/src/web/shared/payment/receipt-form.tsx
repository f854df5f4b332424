import type { VNode } from 'preact'
import type { ClaimState } from '../../../modules/payments/payment-progress.js'
import { Button } from '../components/button.js'
import { TextField } from '../components/fields.js'
import { Form } from '../components/form.js'
import { Notice } from '../components/status.js'
import type { FormState } from '../form-state.js'
import { useTranslator } from '../use-translator.js'

interface ReceiptFormProps {
  code: ClaimState
  url: string
  form: FormState
}

export function ReceiptForm({ code, url, form }: ReceiptFormProps): VNode {
  const t = useTranslator('web')
  if (code === 'checking')
    return <Notice tone="info">{t('payment.unconfirmed.checkingCode')}</Notice>
  return (
    <Form action={url} state={form}>
      <TextField
        name="receipt"
        autocomplete="off"
        autocapitalize="characters"
        spellcheck={false}
        label={t('payment.unconfirmed.code')}
        hint={t('payment.unconfirmed.codeHint')}
        errorMessage={
          code === 'rejected' && !form.error
            ? t('payment.unconfirmed.codeRejected')
            : undefined
        }
      />
      <Button>{t('payment.unconfirmed.submit')}</Button>
    </Form>
  )
}
