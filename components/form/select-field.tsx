import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { SelectSheet, type SelectOption } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'

import { Field, type BoundFieldProps } from './field'
import { PickerButton } from './picker-button'

interface SelectProps {
  options: readonly SelectOption<string>[]
  placeholder?: string
  onChange?: (value: string) => void
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  placeholder,
  onChange,
  ...fieldProps
}: BoundFieldProps<Values, Output> & SelectProps): ReactElement {
  const { t } = useTranslation('common')
  const { field, fieldState } = useController({ control, name })
  const sheet = useDisclosure()

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <PickerButton
        label={fieldProps.label}
        valueText={options.find(({ value }) => value === field.value)?.label}
        placeholder={placeholder ?? t('actions.choose')}
        icon="chevron-down"
        hasError={fieldState.invalid}
        onPress={sheet.open}
      />
      <SelectSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        options={options}
        value={field.value}
        onChange={(value) => {
          field.onChange(value)
          onChange?.(value)
        }}
      />
    </Field>
  )
}
