import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import {
  createContext,
  useContext,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react'
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native'

import { FONT_FAMILIES, FONT_SIZES } from '@/constants/theme.constant'
import { useThemeColors, useThemeName } from '@/hooks/use-theme'

import { MAX_FONT_SCALE } from './text'

export type TextInputHandle = NativeTextInput

export interface TextInputProps extends Omit<
  NativeTextInputProps,
  'className'
> {
  ref?: Ref<TextInputHandle>
}

export const IsInsideSheetContext = createContext(false)

/** The unframed input. A sheet rises above the keyboard only for its own input component. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const colors = useThemeColors()
  const InputComponent = (
    useContext(IsInsideSheetContext) ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>

  return (
    <InputComponent
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.foreground}
      selectionColor={colors.primary}
      // Blurring on Next would close the keyboard before the next field opens it.
      submitBehavior={props.returnKeyType === 'next' ? 'submit' : undefined}
      keyboardAppearance={useThemeName()}
      style={[styles.input, { color: colors.foreground }, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: FONT_FAMILIES.normal,
    fontSize: FONT_SIZES.base.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})
