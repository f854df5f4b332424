import '@/global.css'

import { SplashScreen, Stack } from 'expo-router'
import { useEffect, type ReactElement } from 'react'

import { ThemeRoot } from '@/components/layout/theme-root'
import { SheetHost, ToastHost } from '@/components/ui'
import { useAppFonts } from '@/hooks/use-app-fonts'
import { useLanguageSync } from '@/hooks/use-language-sync'
import { AppProviders } from '@/providers/app-providers'
import { useSessionStore } from '@/stores/session.store'

export { ErrorBoundary } from '@/components/layout/error-boundary'

void SplashScreen.preventAutoHideAsync()

export default function RootLayout(): ReactElement {
  const areFontsReady = useAppFonts()
  return (
    <AppProviders>
      <ThemeRoot>
        <SheetHost>{areFontsReady && <RootStack />}</SheetHost>
        <ToastHost />
      </ThemeRoot>
    </AppProviders>
  )
}

function RootStack(): ReactElement {
  const isSignedIn = useSessionStore((state) => Boolean(state.token))
  useLanguageSync()

  useEffect(() => {
    void SplashScreen.hideAsync()
  }, [])

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(business)" />
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  )
}
