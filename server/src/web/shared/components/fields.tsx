import type { ComponentChildren, HTMLAttributes, VNode } from 'preact'
import { useId } from 'preact/hooks'
import { useTranslator } from '../use-translator.js'
import { useField } from './form.js'
import { Icon } from './icon.js'

interface FieldProps {
  name: string
  label: string
  hint?: string
  isOptional?: boolean
  /** Shown until the form has a value for this field. */
  defaultValue?: string
  /** Replaces the standard sentence for the field's error code. */
  errorMessage?: string
}

interface TextFieldProps
  extends
    FieldProps,
    Pick<
      HTMLAttributes,
      'inputMode' | 'autocapitalize' | 'autofocus' | 'spellcheck'
    > {
  type?: 'text' | 'tel'
  autocomplete?: string
  placeholder?: string
  maxLength?: number
  /** False for a field that only some of the form's choices need. */
  required?: false
  /** Shown beside the input. */
  button?: VNode
}

export interface SelectOption {
  value: string
  label: string
  /** Rendered as data-* attributes. */
  data?: Record<string, string | number>
}

interface ControlAttributes {
  id: string
  name: string
  class: string
  required: boolean
  'aria-invalid': 'true' | undefined
  'aria-describedby': string | undefined
}

interface FieldFrameProps extends FieldProps {
  renderControl: (
    attributes: ControlAttributes,
    value: string | undefined,
  ) => ComponentChildren
}

export function FieldError({
  id,
  message,
}: {
  id?: string
  message: string
}): VNode {
  return (
    <p class="field-error" id={id}>
      <Icon name="alert-circle" size={16} />
      {message}
    </p>
  )
}

function FieldFrame({
  name,
  label,
  hint,
  isOptional,
  defaultValue,
  renderControl,
  ...props
}: FieldFrameProps): VNode {
  const t = useTranslator('web')
  const id = useId()
  const field = useField(name)
  const errorMessage = props.errorMessage ?? field.errorMessage
  const messageId = `${id}-message`
  const attributes: ControlAttributes = {
    id,
    name,
    class: 'input',
    required: !isOptional,
    'aria-invalid': errorMessage ? 'true' : undefined,
    'aria-describedby': errorMessage || hint ? messageId : undefined,
  }
  return (
    <div class="field">
      <label class="label" for={id}>
        {label}
        {isOptional && <span> {t('optional')}</span>}
      </label>
      {renderControl(attributes, field.value ?? defaultValue)}
      {errorMessage ? (
        <FieldError id={messageId} message={errorMessage} />
      ) : (
        hint && (
          <p class="hint" id={messageId}>
            {hint}
          </p>
        )
      )}
    </div>
  )
}

export function TextField({
  name,
  label,
  hint,
  isOptional,
  defaultValue,
  errorMessage,
  button,
  type = 'text',
  ...inputAttributes
}: TextFieldProps): VNode {
  return (
    <FieldFrame
      {...{ name, label, hint, isOptional, defaultValue, errorMessage }}
      renderControl={(attributes, value) => (
        <div class="input-group">
          <input
            {...attributes}
            {...inputAttributes}
            // Preact types each input `type` separately, and rejects a union.
            type={type as 'text'}
            value={value}
          />
          {button}
        </div>
      )}
    />
  )
}

/** Not `type="email"`: a browser would refuse a pasted address for its invisible marks, which the server removes. */
export function EmailField(props: TextFieldProps): VNode {
  return (
    <TextField
      inputMode="email"
      autocomplete="email"
      autocapitalize="none"
      spellcheck={false}
      {...props}
    />
  )
}

export function TextAreaField({
  maxLength,
  ...field
}: FieldProps & { maxLength?: number }): VNode {
  return (
    <FieldFrame
      {...field}
      renderControl={(attributes, value) => (
        <textarea
          {...attributes}
          rows={2}
          maxLength={maxLength}
          value={value}
        />
      )}
    />
  )
}

export function SelectField({
  options,
  placeholder,
  ...field
}: FieldProps & { options: SelectOption[]; placeholder?: string }): VNode {
  return (
    <FieldFrame
      {...field}
      renderControl={(attributes, selectedValue) => (
        <div class="select">
          <select {...attributes}>
            {placeholder && <option value="">{placeholder}</option>}
            {options.map(({ value, label, data = {} }) => (
              <option
                value={value}
                selected={value === selectedValue}
                {...Object.fromEntries(
                  Object.entries(data).map(([key, text]) => [
                    `data-${key}`,
                    text,
                  ]),
                )}
              >
                {label}
              </option>
            ))}
          </select>
          <Icon name="chevron-down" />
        </div>
      )}
    />
  )
}

/** Sends `on` when checked. */
export function CheckboxField({
  name,
  label,
}: Pick<FieldProps, 'name' | 'label'>): VNode {
  const { value } = useField(name)
  return (
    <label class="checkbox">
      <input type="checkbox" name={name} checked={Boolean(value)} />
      {label}
    </label>
  )
}
