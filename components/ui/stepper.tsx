import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { FONT_FAMILIES } from '@/constants/theme.constant'
import { normalizeTypedValue } from '@/utils/text'

import { IconButton } from './icon-button'
import { TextInput } from './text-input'

interface StepperProps {
  /** Names the quantity for screen readers. */
  label: string
  value: number
  onChange: (value: number) => void
  min?: number
  max?: number
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = 99_999,
}: StepperProps): ReactElement {
  const { t } = useTranslation('common')
  const [isCleared, setIsCleared] = useState(false)

  function changeValue(nextValue: number): void {
    setIsCleared(false)
    onChange(Math.min(max, Math.max(min, nextValue)))
  }

  function handleChangeText(text: string): void {
    // A spreadsheet's `12.00` is 12, not 1200.
    const digits = normalizeTypedValue(text).replace(/\.\d{1,2}$|\D/g, '')
    if (digits) changeValue(Number(digits))
    else setIsCleared(true)
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        icon="minus"
        label={t('actions.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <TextInput
        aria-label={label}
        value={isCleared ? '' : String(value)}
        placeholder={String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setIsCleared(false)}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        style={[styles.input, value > 999 && styles.wideInput]}
      />
      <IconButton
        icon="plus"
        label={t('actions.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  input: {
    flex: undefined,
    width: 44,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.semibold,
  },
  wideInput: { width: 68 },
})
