import { createContext, use } from 'react'

import type { DeviceServices } from '@/lib/device-services'

export const DeviceServicesContext = createContext<DeviceServices | null>(null)

export function useDeviceServices(): DeviceServices {
  const deviceServices = use(DeviceServicesContext)
  if (!deviceServices)
    throw new Error('useDeviceServices requires DeviceServicesContext')
  return deviceServices
}
