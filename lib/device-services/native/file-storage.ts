import { Directory, File, Paths } from 'expo-file-system'

import type { FileStorage } from '..'

function ensureDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name)
  directory.create({ idempotent: true })
  return directory
}

function getDurableFile(fileName: string): File {
  return new File(Paths.document, fileName)
}

function deleteFile(file: File): void {
  if (file.exists) file.delete()
}

export const fileStorage: FileStorage = {
  async saveDurableFile(sourceUri, fileName) {
    new File(sourceUri).copy(getDurableFile(fileName))
  },

  getDurableFileUri: (fileName) => getDurableFile(fileName).uri,

  async deleteDurableFile(fileName) {
    deleteFile(getDurableFile(fileName))
  },

  writeTemporaryFile(fileName, bytes) {
    const file = new File(ensureDirectory(Paths.cache, 'downloads'), fileName)
    file.create({ overwrite: true })
    file.write(bytes)
    return file.uri
  },

  deleteTemporaryFiles: () =>
    ensureDirectory(Paths.cache, 'downloads').delete(),

  listPickedFiles: (startedAt) =>
    // expo-image-picker creates the camera's output file here, empty until a photo is taken.
    ensureDirectory(Paths.cache, 'ImagePicker')
      .list()
      .filter((entry) => entry instanceof File)
      .filter(
        (file) => file.size > 0 && (file.modificationTime ?? 0) >= startedAt,
      )
      .map(({ uri }) => uri),

  deletePickedFile(uri) {
    // Only a file in the app's cache is certain to be a copy.
    if (uri.startsWith(Paths.cache.uri)) deleteFile(new File(uri))
  },

  async createUploadPart(uri) {
    // React Native reports a missing file as a network error, which is retried.
    if (!new File(uri).exists) throw new Error(`File ${uri} does not exist`)
    // React Native's FormData streams this descriptor from disk in place of a Blob.
    return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob
  },
}
