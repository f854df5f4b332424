import { QueryClientProvider } from '@tanstack/react-query'
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { useDeviceServices } from '@/hooks/use-device-services'
import { queryClient } from '@/lib/query-client'
import { restoreApp, startApp } from '@/lib/start-app'

import { ActiveBusinessProvider } from './active-business-provider'

/** Renders its children once the session, the stores and the cache are restored. */
export function AppProviders({
  children,
}: PropsWithChildren): ReactElement | null {
  const deviceServices = useDeviceServices()
  const [isRestored, setIsRestored] = useState(false)

  useEffect(() => {
    void restoreApp(deviceServices).then(() => setIsRestored(true))
  }, [deviceServices])

  useEffect(() => (isRestored ? startApp() : undefined), [isRestored])

  if (!isRestored) return null
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ActiveBusinessProvider>{children}</ActiveBusinessProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
