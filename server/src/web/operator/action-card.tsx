import type { VNode } from 'preact'
import type { OperatorAction } from '../../modules/operator/work-queue.js'
import { Button } from '../shared/components/button.js'
import { TextAreaField, TextField } from '../shared/components/fields.js'
import { Form } from '../shared/components/form.js'
import { EMPTY_FORM, type FormState } from '../shared/form-state.js'
import { useTranslator } from '../shared/use-translator.js'
import { ACTION_FIELDS, MAX_NOTE_LENGTH } from './action-form.js'

interface ActionCardProps {
  url: string
  action: OperatorAction
  /** The page's refused submission. Only the card that sent it shows it. */
  form: FormState
}

export function ActionCard({ url, action, form }: ActionCardProps): VNode {
  const t = useTranslator('operator')
  const fields = ACTION_FIELDS[action]
  const state = form.values.action === action ? form : EMPTY_FORM

  /** Replaces the standard sentence where it would not name the cause. */
  function getFieldMessage(field: string): string | undefined {
    const code = state.error?.details.fields?.[field]
    return (
      (code && t(`fieldErrors.${field}.${code}`, { defaultValue: '' })) ||
      undefined
    )
  }

  return (
    <div class="card">
      <Form action={url} state={state}>
        <input type="hidden" name="action" value={action} />
        <div class="stack stack-tight">
          <h2>{t(`actions.${action}.title`)}</h2>
          <p class="muted small">{t(`actions.${action}.help`)}</p>
        </div>
        {fields.map((field) =>
          field === 'reason' ? (
            <TextAreaField
              name={field}
              label={t('fields.reason')}
              maxLength={MAX_NOTE_LENGTH}
            />
          ) : (
            <TextField
              name={field}
              label={t(`fields.${field}`)}
              errorMessage={getFieldMessage(field)}
              inputMode={
                field === 'amount' || field === 'disputedAmount'
                  ? 'decimal'
                  : undefined
              }
              autocomplete="off"
              maxLength={MAX_NOTE_LENGTH}
            />
          ),
        )}
        <Button variant={fields.includes('reason') ? 'danger' : 'primary'}>
          {t(`actions.${action}.button`)}
        </Button>
      </Form>
    </div>
  )
}
