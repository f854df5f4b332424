import type { ComponentProps, ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'

import { ChipGroup } from '@/components/ui'

import { Field, type BoundFieldProps } from './field'

export function ChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: BoundFieldProps<Values, Output> &
  Pick<ComponentProps<typeof ChipGroup>, 'options'>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChipGroup
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  )
}
