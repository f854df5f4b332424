import { EnrichedTextInput } from 'react-native-enriched-html'

import type {
  DeviceServices,
  LocalFile,
  LocalNotification,
} from '@/lib/device-services'
import { showToast } from '@/lib/toast'

import { createBrowserFileStorage } from './file-storage'
import { DatePicker, PdfViewer, WebView } from './views'

interface DeviceLog {
  sharedTexts: string[]
  sharedFiles: LocalFile[]
  notifications: LocalNotification[]
}

function saveToDownloads({ uri }: LocalFile): void {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: '',
  }).click()
}

export async function createBrowserDeviceServices(): Promise<DeviceServices> {
  // Browser tests read what the app handed to the operating system from here.
  const deviceLog: DeviceLog = {
    sharedTexts: [],
    sharedFiles: [],
    notifications: [],
  }
  Object.assign(window, { deviceLog })

  return {
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    fileStorage: await createBrowserFileStorage(),
    shareSheet: {
      async shareText(message) {
        deviceLog.sharedTexts.push(message)
        showToast(`Share sheet: ${message}`, 'info')
      },
      async shareFile(file) {
        deviceLog.sharedFiles.push(file)
        saveToDownloads(file)
      },
    },
    notifications: {
      requestPermission: async () => true,
      showNotification: async (notification) =>
        void deviceLog.notifications.push(notification),
      addPressListener: () => () => undefined,
    },
    crashReporter: {
      setBusinessId: () => undefined,
      reportError: console.error,
    },
    DatePicker,
    PdfViewer,
    WebView,
    // The library includes a browser implementation.
    RichTextEditor: EnrichedTextInput,
  }
}
