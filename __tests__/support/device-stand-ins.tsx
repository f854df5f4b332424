import {
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { TextInput, View } from 'react-native'

import type { DeviceServices } from '@/lib/device-services'

export type TestDevice = ReturnType<typeof createTestDevice>

/** Device services backed by memory, a temporary directory and `jest.fn`. */
export function createTestDevice() {
  const secureItems = new Map<string, string>()
  const directory = mkdtempSync(path.join(tmpdir(), 'rafu-device-'))
  const durableDirectory = path.join(directory, 'durable')
  const getDurableFileUri = (fileName: string) =>
    path.join(durableDirectory, fileName)
  mkdirSync(durableDirectory)

  const services = {
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      removeItem: async (key) => void secureItems.delete(key),
    },
    fileStorage: {
      saveDurableFile: async (sourceUri, fileName) =>
        copyFileSync(sourceUri, getDurableFileUri(fileName)),
      getDurableFileUri,
      deleteDurableFile: async (fileName) =>
        rmSync(getDurableFileUri(fileName), { force: true }),
      writeTemporaryFile(fileName, bytes) {
        writeFileSync(path.join(directory, fileName), bytes)
        return path.join(directory, fileName)
      },
      deleteTemporaryFiles: jest.fn(),
      listPickedFiles: jest.fn().mockReturnValue([]),
      deletePickedFile: jest.fn(),
      createUploadPart: async (uri) =>
        new Blob([readFileSync(uri)], { type: 'image/jpeg' }),
    },
    shareSheet: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    notifications: {
      requestPermission: jest.fn().mockResolvedValue(true),
      showNotification: jest.fn().mockResolvedValue(undefined),
      addPressListener: jest.fn().mockReturnValue(() => undefined),
    },
    crashReporter: { setBusinessId: jest.fn(), reportError: jest.fn() },
    DatePicker: ({ value, onChange }) => (
      <TextInput testID="date-picker" value={value} onChangeText={onChange} />
    ),
    PdfViewer: (props) => <View testID="pdf-viewer" {...props} />,
    WebView: (props) => <View testID="web-view" {...props} />,
    RichTextEditor: ({ defaultValue, onChangeHtml }) => (
      <TextInput
        testID="rich-text-editor"
        defaultValue={defaultValue}
        onChangeText={(value) =>
          onChangeHtml?.({ nativeEvent: { value } } as never)
        }
      />
    ),
  } satisfies DeviceServices

  return { ...services, secureItems, directory, durableDirectory }
}
