import type { ReactElement } from 'react'
import {
  useController,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form'

import { Input, type InputProps } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'

import { Field, type BoundFieldProps } from './field'
import { createFieldRef, focusField } from './field-focus'

type TextFieldProps<Values extends FieldValues, Output> = BoundFieldProps<
  Values,
  Output
> &
  Omit<InputProps, 'value' | 'ref' | 'hasError' | 'onBlur'> & {
    /** An error from outside the schema, such as a live check. */
    error?: string
    /** The field that the keyboard's Next key focuses. */
    nextFieldName?: NoInfer<FieldPath<Values>>
  }

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  className,
  error: externalError,
  onChangeText,
  nextFieldName,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  const error = fieldState.error?.message ?? externalError

  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={error}
      className={className}
    >
      <Input
        aria-label={label}
        {...(nextFieldName && {
          returnKeyType: 'next',
          onSubmitEditing: () => focusField(control, nextFieldName),
        })}
        {...inputProps}
        ref={createFieldRef(control, name, ref)}
        value={value ?? ''}
        hasError={Boolean(error)}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text)
          onChangeText?.(text)
        }}
      />
    </Field>
  )
}

/** Holds the typed text, which `createMoneySchema` converts to minor units. */
export function MoneyField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { currency } = useActiveBusiness()
  return (
    <TextField
      prefix={currency}
      placeholder="0"
      inputMode="decimal"
      isEmphasized
      {...props}
    />
  )
}

/** Holds the typed text, which `createPhoneSchema` converts to E.164. */
export function PhoneField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  // Most numbers are other people's, so autofill with the user's own is off.
  return <TextField inputMode="tel" autoComplete="off" {...props} />
}
