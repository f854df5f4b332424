import { createContext, useContext } from 'react'

import {
  THEME_COLORS,
  type ThemeColors,
  type ThemeName,
} from '@/constants/theme.constant'

export const ThemeNameContext = createContext<ThemeName>('light')

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext)
}

/** Raw colour values, for props that accept no class name. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()]
}
