import { existsSync } from 'node:fs'
import { mkdir, readdir, readFile, rename, rm } from 'node:fs/promises'
import path from 'node:path'
import Sqlite from 'better-sqlite3'
import { connectDatabase } from '../db/connection.js'
import type { StoragePaths } from '../environment/variables.js'
import { pauseTransfers } from '../modules/payments/transfer-pause.js'
import {
  createDiskStorage,
  TEMPORARY_FILE_SUFFIX,
} from '../providers/file-storage/disk-storage.js'

const DATABASE_FILE_NAME = 'rafu.sqlite'
const FILES_DIRECTORY_NAME = 'files'

/** Safe while the server runs. Returns the new directory inside `outputDirectory`. */
export async function createBackup(
  storage: StoragePaths,
  outputDirectory: string,
  now: number,
): Promise<string> {
  const timestamp = new Date(now).toISOString().replace(/[-:]|\.\d+/g, '')
  const backupDirectory = path.resolve(outputDirectory, `rafu-${timestamp}`)
  if (backupDirectory.startsWith(storage.filesDirectory + path.sep)) {
    throw new Error(
      `outputDirectory must be outside the files directory ${storage.filesDirectory}`,
    )
  }
  const partialDirectory = `${backupDirectory}.partial`
  const backupDatabasePath = path.join(partialDirectory, DATABASE_FILE_NAME)
  const backupFilesDirectory = path.join(partialDirectory, FILES_DIRECTORY_NAME)
  await mkdir(outputDirectory, { recursive: true })
  await mkdir(partialDirectory, { mode: 0o700 })
  try {
    // The first pass has files that are deleted just after the snapshot, the second those added just before it.
    await copyMissingFiles(storage.filesDirectory, backupFilesDirectory)
    await copyDatabase(storage.databasePath, backupDatabasePath)
    pauseBackupTransfers(backupDatabasePath, now)
    await copyMissingFiles(storage.filesDirectory, backupFilesDirectory)
    await rename(partialDirectory, backupDirectory)
  } finally {
    await rm(partialDirectory, { recursive: true, force: true })
  }
  return backupDirectory
}

/** Never overwrites a database, so it cannot corrupt one that a server has open. */
export async function restoreBackup(
  backupDirectory: string,
  storage: StoragePaths,
): Promise<void> {
  const { databasePath, filesDirectory } = storage
  // SQLite would replay a leftover write-ahead log into the restored database.
  const existingPath = [databasePath, `${databasePath}-wal`].find(existsSync)
  if (existingPath)
    throw new Error(
      `${existingPath} exists. Stop the server and move it away first`,
    )

  const partialPath = `${databasePath}.partial`
  await mkdir(path.dirname(databasePath), { recursive: true, mode: 0o700 })
  try {
    await copyDatabase(
      path.join(backupDirectory, DATABASE_FILE_NAME),
      partialPath,
    )
    await copyMissingFiles(
      path.join(backupDirectory, FILES_DIRECTORY_NAME),
      filesDirectory,
    )
    await rename(partialPath, databasePath)
  } finally {
    await rm(partialPath, { force: true })
  }
}

/** Done to the backup, not at restore, so that a copy put in place by hand is paused too. */
function pauseBackupTransfers(databasePath: string, now: number): void {
  const db = connectDatabase(databasePath)
  try {
    pauseTransfers({ db }, now)
    db.$client.pragma('journal_mode = DELETE')
  } finally {
    db.$client.close()
  }
}

async function copyDatabase(
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  if (!existsSync(sourcePath))
    throw new Error(`Database ${sourcePath} does not exist`)
  const source = new Sqlite(sourcePath, { readonly: true })
  try {
    // All pages in one step: SQLite restarts a stepwise backup whenever another process writes.
    await source.backup(targetPath, {
      progress: ({ totalPages }) => totalPages,
    })
  } finally {
    source.close()
  }

  const target = new Sqlite(targetPath)
  try {
    // Without a write-ahead log the copy is one self-contained file.
    target.pragma('journal_mode = DELETE')
    const integrity = target.pragma('integrity_check', { simple: true })
    if (integrity !== 'ok')
      throw new Error(
        `Database ${sourcePath} failed integrity_check: ${integrity}`,
      )
  } finally {
    target.close()
  }
}

async function copyMissingFiles(
  sourceDirectory: string,
  targetDirectory: string,
): Promise<void> {
  const entries = await readdir(sourceDirectory, { withFileTypes: true }).catch(
    ignoreMissingFile,
  )
  const target = createDiskStorage(targetDirectory)
  for (const entry of entries ?? []) {
    const sourcePath = path.join(sourceDirectory, entry.name)
    const targetPath = target.getAbsolutePath(entry.name)
    if (entry.isDirectory()) {
      await copyMissingFiles(sourcePath, targetPath)
    } else if (
      !entry.name.endsWith(TEMPORARY_FILE_SUFFIX) &&
      !existsSync(targetPath)
    ) {
      const content = await readFile(sourcePath).catch(ignoreMissingFile)
      if (content) await target.writeFile(entry.name, content)
    }
  }
}

/** The running server can delete a file between its listing and its copy. */
function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error
}
