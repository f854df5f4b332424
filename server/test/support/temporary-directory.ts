import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { onTestFinished } from 'vitest'

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'rafu-test-'))
  onTestFinished(() => rm(directory, { recursive: true, force: true }))
  return directory
}
