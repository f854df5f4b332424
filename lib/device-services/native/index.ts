import * as SecureStore from 'expo-secure-store'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { EnrichedTextInput } from 'react-native-enriched-html'

import type { DeviceServices } from '..'
import { createCrashReporter } from './crash-reporter'
import { fileStorage } from './file-storage'
import { createLocalNotifications } from './local-notifications'
import { DatePicker, PdfViewer, WebView } from './native-views'

export function createNativeDeviceServices(): DeviceServices {
  return {
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    fileStorage,
    shareSheet: {
      // expo-sharing accepts only files.
      shareText: async (message) => void (await Share.share({ message })),
      shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
    },
    notifications: createLocalNotifications(),
    DatePicker,
    PdfViewer,
    WebView,
    RichTextEditor: EnrichedTextInput,
  }
}
