import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
)
// expo-router's testing library swaps in this mock, which breaks the bottom sheet.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated'),
)
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
)
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
)

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 3000 })
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
  }
})

// The test renderer has no native view tags.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}))

jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}))
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}))
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({
    canceled: true,
    assets: null,
  })),
}))
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: {
    manipulate: jest.fn((uri) => ({
      resize: jest.fn(),
      release: jest.fn(),
      renderAsync: async () => ({
        saveAsync: async () => ({ uri }),
        release: jest.fn(),
      }),
    })),
  },
}))

// Metro compiles the stylesheet; Jest has no loader for it.
jest.mock('@/global.css', () => ({}))
