import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider,
  type Theme,
} from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { colorScheme, vars } from 'nativewind'
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { useColorScheme, View, type ViewStyle } from 'react-native'

import { THEME_COLORS, type ThemeName } from '@/constants/theme.constant'
import { ThemeNameContext } from '@/hooks/use-theme'
import { usePreferencesStore } from '@/stores/preferences.store'

function convertToRgbChannels(hexColor: string): string {
  return [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16))
    .join(' ')
}

function createTheme(
  themeName: ThemeName,
  baseTheme: Theme,
): { variables: ViewStyle; navigationTheme: Theme } {
  const colors = THEME_COLORS[themeName]
  const entries = Object.entries(colors).map(([name, hexColor]) => [
    `--color-${name}`,
    convertToRgbChannels(hexColor),
  ])
  return {
    variables: vars(Object.fromEntries(entries)),
    navigationTheme: {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    },
  }
}

const THEMES = {
  light: createTheme('light', DefaultTheme),
  dark: createTheme('dark', DarkTheme),
}

/** Applies the appearance preference to class names, navigation and system UI. */
export function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePreferencesStore((state) => state.appearance)
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light'
  const themeName = appearance === 'system' ? systemThemeName : appearance

  useEffect(() => colorScheme.set(appearance), [appearance])
  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[themeName].background)
  }, [themeName])

  return (
    <ThemeNameContext value={themeName}>
      <ThemeProvider value={THEMES[themeName].navigationTheme}>
        <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
        <View className="flex-1" style={THEMES[themeName].variables}>
          {children}
        </View>
      </ThemeProvider>
    </ThemeNameContext>
  )
}
