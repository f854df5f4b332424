import { createContext } from 'react'

import { SPACING } from '@/constants/theme.constant'

interface ScreenInsets {
  /** Bottom padding that keeps scrolled content clear of the tab bar or home indicator. */
  contentBottom: number
  /** Distance that a focused input keeps from the keyboard, including the footer. */
  keyboardOffset: number
}

export const KEYBOARD_MARGIN = 48

export const ScreenInsetsContext = createContext<ScreenInsets>({
  contentBottom: SPACING.gutter,
  keyboardOffset: KEYBOARD_MARGIN,
})
