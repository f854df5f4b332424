import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'

import { setApiUrl } from '@/api/http-client'
import { createNativeDeviceServices } from '@/lib/device-services/native'

import { Root } from './root'

const deviceServices = createNativeDeviceServices()

const apiUrl = process.env.EXPO_PUBLIC_API_URL
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set at build time')
setApiUrl(apiUrl)

registerRootComponent(() => <Root deviceServices={deviceServices} />)
