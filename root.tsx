import '@/i18n'

import { ExpoRoot } from 'expo-router'
import type { ReactElement } from 'react'

import { DeviceServicesContext } from '@/hooks/use-device-services'
import type { DeviceServices } from '@/lib/device-services'

interface RootProps {
  deviceServices: DeviceServices
}

export function Root({ deviceServices }: RootProps): ReactElement {
  return (
    <DeviceServicesContext value={deviceServices}>
      <ExpoRoot context={require.context('./app')} />
    </DeviceServicesContext>
  )
}
