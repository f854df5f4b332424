import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { FONT_FAMILIES, FONT_SIZES } from '@/constants/theme.constant'
import { cn } from '@/utils/cn'

import { Text } from './text'
import { TextInput, type TextInputProps } from './text-input'

export const INPUT_FRAME_CLASSES =
  'min-h-12 flex-row items-center gap-2 rounded-xl border border-border-strong bg-card px-3.5'

export interface InputProps extends TextInputProps {
  prefix?: string
  suffix?: ReactNode
  hasError?: boolean
  /** Larger bold text, for amounts. */
  isEmphasized?: boolean
  className?: string
}

export function Input({
  prefix,
  suffix,
  hasError = false,
  isEmphasized = false,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View
      className={cn(
        INPUT_FRAME_CLASSES,
        // The padding shrinks by the added border width, so the text does not move.
        isFocused && 'border-2 border-primary px-[13px]',
        hasError && 'border-danger',
        props.editable === false && 'bg-control',
        className,
      )}
    >
      {prefix ? (
        <Text variant="bodyLarge" color="muted">
          {prefix}
        </Text>
      ) : null}
      <TextInput
        {...props}
        style={[
          props.multiline && styles.multiline,
          isEmphasized && styles.emphasized,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
      />
      {suffix}
    </View>
  )
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
  emphasized: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: FONT_SIZES.lg.fontSize,
  },
})
