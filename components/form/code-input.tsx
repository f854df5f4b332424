import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text, TextInput } from '@/components/ui'
import { cn } from '@/utils/cn'
import { normalizeTypedValue } from '@/utils/text'

import { FieldError } from './field'

export const CODE_LENGTH = 6

interface CodeInputProps {
  label: string
  value: string
  onChange: (code: string) => void
  /** Called when the last digit is typed, pasted or autofilled. */
  onComplete?: (code: string) => void
  error?: string
  isDisabled?: boolean
}

/** One transparent input covers the boxes, so paste and SMS autofill work. */
export function CodeInput({
  label,
  value,
  onChange,
  onComplete,
  error,
  isDisabled = false,
}: CodeInputProps): ReactElement {
  function handleChangeText(text: string): void {
    const code = normalizeTypedValue(text)
      .replace(/\D/g, '')
      .slice(0, CODE_LENGTH)
    if (code === value) return
    onChange(code)
    if (code.length === CODE_LENGTH) onComplete?.(code)
  }

  return (
    <View className="gap-2.5">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={cn(
                'h-[60px] flex-1 items-center justify-center rounded-xl border-2 border-border-strong bg-card',
                index <= value.length && !isDisabled && 'border-primary',
                error && 'border-danger',
                isDisabled && 'opacity-50',
              )}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          editable={!isDisabled}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.transparentInput}
        />
      </View>
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  transparentInput: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    // Any tap then lands after the text, which keeps the caret at the end.
    fontSize: 1,
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    opacity: 0.02,
  },
})
