import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'

import { SwitchRow, type SwitchRowProps } from '@/components/ui'

import type { ControlProps } from './field'

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...switchProps
}: ControlProps<Values, Output> &
  Omit<SwitchRowProps, 'value' | 'onChange'>): ReactElement {
  const { field } = useController({ control, name })
  return (
    <SwitchRow {...switchProps} value={field.value} onChange={field.onChange} />
  )
}
