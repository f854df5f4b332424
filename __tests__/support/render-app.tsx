import { rmSync } from 'node:fs'
import path from 'node:path'

import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { act, configure, waitFor } from '@testing-library/react-native'
import * as ImagePicker from 'expo-image-picker'
import { routingQueue } from 'expo-router/build/global-state/routing'
import { renderRouter } from 'expo-router/testing-library'

import { setApiUrl } from '@/api/http-client'
import { DeviceServicesContext } from '@/hooks/use-device-services'

import { createTestDevice, type TestDevice } from './device-stand-ins'
import { terminateApp } from './terminate-app'
import { createStoredState, type StartOptions } from './test-seller'
import { startTestServer, type TestServer } from './test-server'

export const PHOTO_PATH = path.join(__dirname, 'photo.jpg')

let device: TestDevice
let isNetworkConnected = true
const networkListeners = new Set<(state: never) => void>()

configure({ asyncUtilTimeout: 20_000 })

/** Call once per file. It starts a server and gives each test a new phone. */
export function setUpApp(options?: { isSeeded: boolean }) {
  const server = {} as TestServer

  beforeAll(async () => {
    Object.assign(server, await startTestServer(options))
    setApiUrl(server.url)
  })
  afterAll(() => server.stop?.())

  beforeEach(() => {
    device = createTestDevice()
    isNetworkConnected = true
    jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
      networkListeners.add(listener)
      listener({ isConnected: isNetworkConnected } as never)
      return () => void networkListeners.delete(listener)
    })
    // Real responses and socket events arrive outside act().
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  })
  afterEach(async () => {
    await terminateApp()
    await AsyncStorage.clear()
    if (device) rmSync(device.directory, { recursive: true })
  })
  return server
}

/** Starts the real app at `route`. It resolves before the screen has its data. */
export async function renderApp(route: string, options: StartOptions = {}) {
  const { secureItems, storeItems } = createStoredState(options)
  Object.entries(secureItems).forEach(([key, value]) =>
    device.secureItems.set(key, value),
  )
  await AsyncStorage.multiSet(Object.entries(storeItems))

  // The previous app's last navigation can still be queued, and no public API drops it.
  routingQueue.queue = []
  const { getPathname, getSearchParams } = renderRouter('./app', {
    initialUrl: route,
    wrapper: ({ children }) => (
      <DeviceServicesContext value={device}>{children}</DeviceServicesContext>
    ),
  })
  // renderRouter enables fake timers, which stall real HTTP.
  jest.runOnlyPendingTimers()
  jest.useRealTimers()
  await waitFor(() =>
    expect(device.crashReporter.setBusinessId).toHaveBeenCalled(),
  )
  return { device, getPathname, getSearchParams }
}

/** Starts the app again with only what it stored on the phone. */
export async function restartApp(route: string, options?: StartOptions) {
  await terminateApp()
  device.crashReporter.setBusinessId.mockClear()
  return renderApp(route, options)
}

export function setNetworkConnected(isConnected: boolean) {
  isNetworkConnected = isConnected
  act(() =>
    networkListeners.forEach((listener) => listener({ isConnected } as never)),
  )
}

/** Makes the camera and the library return `photoCount` photos. */
export function mockPickedPhotos(photoCount = 1) {
  const assets = Array.from({ length: photoCount }, () => ({
    uri: PHOTO_PATH,
    width: 3000,
    height: 4000,
  }))
  for (const launch of [
    ImagePicker.launchCameraAsync,
    ImagePicker.launchImageLibraryAsync,
  ]) {
    jest.mocked(launch).mockResolvedValue({ canceled: false, assets })
  }
}
