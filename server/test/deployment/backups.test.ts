import { existsSync } from 'node:fs'
import { readdir, truncate, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest'
import { createBackup, restoreBackup } from '../../src/backup/backups.js'
import { openDatabase } from '../../src/db/connection.js'
import { users } from '../../src/db/schema/users.js'
import { createDiskStorage } from '../../src/providers/file-storage/disk-storage.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'

const now = Date.parse('2027-01-10T09:00:00Z')

let liveStorage, restoredStorage, outputDirectory, db, files

function openTestDatabase(databasePath) {
  const database = openDatabase(databasePath)
  onTestFinished(() => void database.$client.close())
  return database
}

function insertUser(id) {
  db.insert(users)
    .values({ id, email: `${id}@rafu.test`, createdAt: now })
    .run()
}

async function backUpAndRestore() {
  await restoreBackup(
    await createBackup(liveStorage, outputDirectory, now),
    restoredStorage,
  )
}

function listRestoredUserIds() {
  return openTestDatabase(restoredStorage.databasePath)
    .select()
    .from(users)
    .all()
    .map((user) => user.id)
}

beforeEach(async () => {
  const directory = await createTemporaryDirectory()
  const getStorage = (name) => ({
    databasePath: path.join(directory, name, 'rafu.sqlite'),
    filesDirectory: path.join(directory, name, 'files'),
  })
  liveStorage = getStorage('live')
  restoredStorage = getStorage('restored')
  outputDirectory = path.join(directory, 'backups')
  files = createDiskStorage(liveStorage.filesDirectory)
  await files.writeFile('images/1/large.jpg', Buffer.from('image'))
  db = openTestDatabase(liveStorage.databasePath)
  insertUser('committed')
})

describe('backup and restore', () => {
  it('restores rows that are still in the write-ahead log of an open database', async () => {
    await backUpAndRestore()

    expect(listRestoredUserIds()).toEqual(['committed'])
  })

  it('omits the rows of an open transaction', async () => {
    db.$client.exec('BEGIN IMMEDIATE')
    insertUser('uncommitted')
    await backUpAndRestore()

    expect(listRestoredUserIds()).toEqual(['committed'])
  })

  it('restores files', async () => {
    await backUpAndRestore()

    expect(
      String(
        await createDiskStorage(restoredStorage.filesDirectory).readFile(
          'images/1/large.jpg',
        ),
      ),
    ).toBe('image')
  })

  it('omits a file that is still being written', async () => {
    await writeFile(files.getAbsolutePath('images/1/small.jpg.1234.tmp'), 'ima')
    await backUpAndRestore()

    expect(
      await readdir(path.join(restoredStorage.filesDirectory, 'images/1')),
    ).toEqual(['large.jpg'])
  })

  it('leaves no backup behind when the database is missing', async () => {
    await expect(
      createBackup(restoredStorage, outputDirectory, now),
    ).rejects.toThrow('does not exist')
    expect(await readdir(outputDirectory)).toEqual([])
  })

  it('refuses to back up into the files directory', async () => {
    await expect(
      createBackup(liveStorage, liveStorage.filesDirectory, now),
    ).rejects.toThrow('must be outside')
  })

  it('refuses to overwrite a database', async () => {
    const backupDirectory = await createBackup(
      liveStorage,
      outputDirectory,
      now,
    )

    await expect(restoreBackup(backupDirectory, liveStorage)).rejects.toThrow(
      'Stop the server',
    )
  })

  it('restores nothing from a truncated backup', async () => {
    const backupDirectory = await createBackup(
      liveStorage,
      outputDirectory,
      now,
    )
    await truncate(path.join(backupDirectory, 'rafu.sqlite'), 8192)

    await expect(
      restoreBackup(backupDirectory, restoredStorage),
    ).rejects.toThrow()
    expect(existsSync(restoredStorage.databasePath)).toBe(false)
  })
})
