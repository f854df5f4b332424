import type { RefCallback } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'

import type { TextInputHandle } from '@/components/ui'

const inputsByControl = new WeakMap<
  object,
  Map<string, TextInputHandle | null>
>()

/** Returns a ref that gives the input to `focusField`, and to react-hook-form through `fieldRef`. */
export function createFieldRef<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
  fieldRef: RefCallback<TextInputHandle>,
): RefCallback<TextInputHandle> {
  return (input) => {
    fieldRef(input)
    const inputs = inputsByControl.get(control) ?? new Map()
    inputsByControl.set(control, inputs.set(name, input))
  }
}

/** Moves focus synchronously. react-hook-form's `setFocus` waits for a timer, so fast typing would reach the wrong input. */
export function focusField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): void {
  inputsByControl.get(control)?.get(name)?.focus()
}
