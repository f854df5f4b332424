import type { VNode } from 'preact'
import { FAILURE_REASONS } from '../../modules/delivery/rider-visit.js'
import { Button } from '../shared/components/button.js'
import { TextField } from '../shared/components/fields.js'
import { Form } from '../shared/components/form.js'
import { RadioCards } from '../shared/components/radio-cards.js'
import type { FormState } from '../shared/form-state.js'
import { useTranslator } from '../shared/use-translator.js'

export const MAX_DETAILS_LENGTH = 200

export function FailureForm({
  url,
  form,
}: {
  url: string
  form: FormState
}): VNode {
  const t = useTranslator('rider')
  const tDelivery = useTranslator('delivery')
  return (
    <details class="rider-failure" open={Boolean(form.error)}>
      <summary class="button button-danger">{t('failed.open')}</summary>
      <Form action={url} state={form} errorMessage={null}>
        <input type="hidden" name="intent" value="failed" />
        <RadioCards
          name="reason"
          label={t('failed.reason')}
          options={FAILURE_REASONS.map((value) => ({
            value,
            label: tDelivery(`failureReasons.${value}`),
          }))}
        />
        <TextField
          name="details"
          autocomplete="off"
          label={t('failed.details')}
          maxLength={MAX_DETAILS_LENGTH}
          required={false}
        />
        <Button variant="danger">{t('failed.submit')}</Button>
      </Form>
    </details>
  )
}
