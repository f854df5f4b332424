import type { ComponentType } from 'react'
import type { EnrichedTextInputProps } from 'react-native-enriched-html'

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

export interface FileStorage {
  /** Copies `sourceUri` to storage that the operating system never evicts. */
  saveDurableFile: (sourceUri: string, fileName: string) => Promise<void>
  /** Resolved on each use: iOS moves the app's directory during an update. */
  getDurableFileUri: (fileName: string) => string
  deleteDurableFile: (fileName: string) => Promise<void>
  /** Returns the URI of the new file. */
  writeTemporaryFile: (
    fileName: string,
    bytes: Uint8Array<ArrayBuffer>,
    mimeType: string,
  ) => string
  deleteTemporaryFiles: () => void
  /** The URIs of the photos that the picker has written since `startedAt`. */
  listPickedFiles: (startedAt: number) => string[]
  /** Deletes the full-size copy that the photo picker made. */
  deletePickedFile: (uri: string) => void
  /** The multipart value for the JPEG at `uri`. Rejects if it is missing. */
  createUploadPart: (uri: string) => Promise<Blob>
}

export interface LocalFile {
  uri: string
  mimeType: string
}

export interface ShareSheet {
  shareText: (message: string) => Promise<void>
  shareFile: (file: LocalFile) => Promise<void>
}

export interface LocalNotification {
  title: string
  body: string
  data: { id: string; businessId: string; path: string }
}

export interface LocalNotifications {
  /** Prompts only while the user has not decided. Resolves true if granted. */
  requestPermission: () => Promise<boolean>
  /** Does nothing without permission. */
  showNotification: (notification: LocalNotification) => Promise<void>
  /** Also reports the press that launched the app. Returns the unsubscriber. */
  addPressListener: (
    listener: (data: LocalNotification['data']) => void,
  ) => () => void
}

export interface CrashReporter {
  setBusinessId: (businessId: string | null) => void
  reportError: (error: unknown) => void
}

/** Mounting opens it: a dialog on Android, an inline calendar on iOS. */
export interface DatePickerProps {
  /** `YYYY-MM-DD`, like `minimumDate` and the argument of `onChange`. */
  value: string
  minimumDate?: string
  onChange: (date: string) => void
  onDismiss: () => void
}

export interface PdfViewerProps {
  /** A local file. */
  uri: string
  onError: () => void
}

export interface WebViewProps {
  source: { uri: string } | { html: string; baseUrl?: string }
  accessibilityLabel: string
  onLoad?: () => void
  onError?: () => void
}

/** The native modules that a browser and Jest lack. Entry points supply them. */
export interface DeviceServices {
  secureStorage: SecureStorage
  fileStorage: FileStorage
  shareSheet: ShareSheet
  notifications: LocalNotifications
  crashReporter: CrashReporter
  DatePicker: ComponentType<DatePickerProps>
  PdfViewer: ComponentType<PdfViewerProps>
  WebView: ComponentType<WebViewProps>
  RichTextEditor: ComponentType<EnrichedTextInputProps>
}

let registeredServices: DeviceServices | undefined

export function registerDeviceServices(services: DeviceServices): void {
  registeredServices = services
}

/** For code outside React. Components call `useDeviceServices`. */
export function getDeviceServices(): DeviceServices {
  if (!registeredServices) {
    throw new Error(
      'registerDeviceServices must be called before getDeviceServices',
    )
  }
  return registeredServices
}
