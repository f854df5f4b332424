import { readdir } from 'node:fs/promises'
import path from 'node:path'
import { beforeEach, describe, expect, it } from 'vitest'
import { createDiskStorage } from '../../src/providers/file-storage/disk-storage.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'

let directory, storage

beforeEach(async () => {
  directory = path.join(await createTemporaryDirectory(), 'files')
  storage = createDiskStorage(directory)
})

describe('disk storage', () => {
  it('reads the latest content of a nested key', async () => {
    await storage.writeFile('images/1/large.jpg', Buffer.from('first'))
    await storage.writeFile('images/1/large.jpg', Buffer.from('second'))

    expect(String(await storage.readFile('images/1/large.jpg'))).toBe('second')
  })

  it('leaves no temporary file after a failed write', async () => {
    await storage.writeFile('images/large.jpg', Buffer.from('image'))

    await expect(
      storage.writeFile('images', Buffer.from('image')),
    ).rejects.toThrow()
    expect(await readdir(directory)).toEqual(['images'])
  })

  it('deletes one directory and keeps its sibling', async () => {
    await storage.writeFile('1/large.jpg', Buffer.from('image'))
    await storage.writeFile('12/large.jpg', Buffer.from('image'))
    await storage.deleteFiles('1')

    expect(await readdir(directory)).toEqual(['12'])
  })

  it('ignores the deletion of a missing key', async () => {
    await expect(storage.deleteFiles('missing')).resolves.toBeUndefined()
  })

  it.each(['', '.', '../outside', '../files-other/a', 'a/../..'])(
    'rejects the key %j',
    (key) => {
      expect(() => storage.getAbsolutePath(key)).toThrow(
        'inside the storage directory',
      )
    },
  )
})
