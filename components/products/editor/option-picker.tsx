import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Field } from '@/components/form'
import { Chip, IconButton, Input } from '@/components/ui'
import { listUniqueOptions, splitOptions } from '@/lib/products/variant-options'

export interface OptionSelection {
  options: string[]
  /** Comma-separated options that are typed but not yet chips. */
  typedText: string
}

export function listSelectedOptions({
  options,
  typedText,
}: OptionSelection): string[] {
  return listUniqueOptions([...options, ...splitOptions(typedText)])
}

interface OptionPickerProps {
  label: string
  inputLabel: string
  addLabel: string
  placeholder: string
  /** Offered as chips, selected or not. */
  suggestions: string[]
  error: string | undefined
  value: OptionSelection
  onChange: (value: OptionSelection) => void
}

export function OptionPicker({
  label,
  inputLabel,
  addLabel,
  placeholder,
  suggestions,
  error,
  value,
  onChange,
}: OptionPickerProps): ReactElement {
  const { options, typedText } = value
  // A selected option replaces the suggestion that differs from it only in letter case.
  const chips = listUniqueOptions([...suggestions, ...options]).map(
    (chip) =>
      options.find((option) => option.toLowerCase() === chip.toLowerCase()) ??
      chip,
  )
  const addTypedOptions = (): void =>
    onChange({ options: listSelectedOptions(value), typedText: '' })

  function toggleOption(option: string): void {
    onChange({
      typedText,
      options: chips.filter(
        (chip) => options.includes(chip) !== (chip === option),
      ),
    })
  }

  return (
    <Field label={label} error={error}>
      <View className="flex-row flex-wrap gap-2 pb-1">
        {chips.map((chip) => (
          <Chip
            key={chip}
            role="checkbox"
            label={chip}
            isSelected={options.includes(chip)}
            onPress={() => toggleOption(chip)}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <Input
          aria-label={inputLabel}
          placeholder={placeholder}
          value={typedText}
          hasError={Boolean(error)}
          onChangeText={(text) => onChange({ options, typedText: text })}
          autoCapitalize="words"
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={addTypedOptions}
          className="flex-1"
        />
        <IconButton
          icon="plus"
          label={addLabel}
          isDisabled={typedText.trim() === ''}
          onPress={addTypedOptions}
        />
      </View>
    </Field>
  )
}
