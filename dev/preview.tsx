import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'
import { TextInput } from 'react-native'

import { setApiUrl } from '@/api/http-client'
import { Root } from '@/root'

import { createBrowserDeviceServices } from './stand-ins/device-services'

const DEFAULT_API_URL = 'http://localhost:4000'
const API_URL_KEY = 'rafu.preview.api-url'

/** `?api=http://localhost:4100` points this browser tab at another server. */
function resolveApiUrl(): string {
  const requestedUrl = new URLSearchParams(location.search).get('api')
  if (requestedUrl) sessionStorage.setItem(API_URL_KEY, requestedUrl)
  return (
    sessionStorage.getItem(API_URL_KEY) ??
    process.env.EXPO_PUBLIC_API_URL ??
    DEFAULT_API_URL
  )
}

setApiUrl(resolveApiUrl())

// The bottom sheet calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
})

void createBrowserDeviceServices().then((deviceServices) =>
  registerRootComponent(() => <Root deviceServices={deviceServices} />),
)
