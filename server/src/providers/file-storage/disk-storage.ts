import { randomUUID } from 'node:crypto'
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import type { FileStorage } from './file-storage.js'

export const TEMPORARY_FILE_SUFFIX = '.tmp'

export function createDiskStorage(directory: string): FileStorage {
  const rootDirectory = path.resolve(directory)

  function getAbsolutePath(key: string): string {
    const absolutePath = path.resolve(rootDirectory, key)
    if (!absolutePath.startsWith(rootDirectory + path.sep)) {
      throw new Error(
        `key ${JSON.stringify(key)} does not name a path inside the storage directory`,
      )
    }
    return absolutePath
  }

  return {
    async writeFile(key, content) {
      const filePath = getAbsolutePath(key)
      const temporaryPath = `${filePath}.${randomUUID()}${TEMPORARY_FILE_SUFFIX}`
      // ID documents are stored here, so only the server's user has access.
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 })
      try {
        await writeFile(temporaryPath, content, { mode: 0o600, flush: true })
        // The rename is atomic, so readers and backups never see a partial file.
        await rename(temporaryPath, filePath)
      } catch (error) {
        await rm(temporaryPath, { force: true })
        throw error
      }
      await syncDirectory(path.dirname(filePath))
    },
    readFile: async (key) => readFile(getAbsolutePath(key)),
    deleteFiles: async (key) =>
      rm(getAbsolutePath(key), { recursive: true, force: true }),
    getAbsolutePath,
  }
}

/** Makes a rename durable. Windows cannot sync a directory. */
async function syncDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return
  const handle = await open(directory, 'r')
  try {
    await handle.sync()
  } finally {
    await handle.close()
  }
}
