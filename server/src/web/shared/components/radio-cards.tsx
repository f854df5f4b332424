import type { VNode } from 'preact'
import { FieldError } from './fields.js'
import { useField } from './form.js'
import { Icon, type IconName } from './icon.js'

export interface RadioCardOption {
  value: string
  label: string
  hint?: string
  icon?: IconName
}

interface RadioCardsProps {
  name: string
  label: string
  options: RadioCardOption[]
  defaultValue?: string
  /** Replaces the standard sentence for the field's error code. */
  errorMessage?: string
}

export function RadioCards({
  name,
  label,
  options,
  defaultValue,
  ...props
}: RadioCardsProps): VNode {
  const field = useField(name)
  const errorMessage = props.errorMessage ?? field.errorMessage
  const selectedValue = field.value ?? defaultValue
  return (
    <fieldset class="stack stack-tight">
      <legend class="label">{label}</legend>
      {options.map((option) => (
        <label class="radio-card">
          <input
            type="radio"
            name={name}
            value={option.value}
            checked={option.value === selectedValue}
            required
          />
          <span class="radio-card-body">
            <span>
              {option.label}
              {option.hint && <span class="hint">{option.hint}</span>}
            </span>
            {option.icon && <Icon name={option.icon} />}
          </span>
        </label>
      ))}
      {errorMessage && <FieldError message={errorMessage} />}
    </fieldset>
  )
}
