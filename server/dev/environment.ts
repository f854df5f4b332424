import { mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { z } from 'zod'
import {
  baseUrlSchema,
  logLevelSchema,
  parseVariables,
  portSchema,
  rateLimitMultiplierSchema,
  type Variables,
} from '../src/environment/variables.js'

const DEFAULT_DATABASE_PATH = fileURLToPath(
  new URL('../data/rafu.sqlite', import.meta.url),
)

const devSchema = z.object({
  PORT: portSchema.default(4000),
  DATABASE_PATH: z.string().default(DEFAULT_DATABASE_PATH),
  PUBLIC_BASE_URL: baseUrlSchema.optional(),
  SEED: z.stringbool().default(true),
  RATE_LIMIT_MULTIPLIER: rateLimitMultiplierSchema,
  LOG_LEVEL: logLevelSchema.default('warn'),
})

export type DevVariables = z.output<typeof devSchema>

export function parseDevVariables(variables: Variables): DevVariables {
  return parseVariables(variables, { dev: devSchema }).dev
}

/** Files live beside the database. An in-memory database gets a temporary directory, removed at exit. */
export function createFilesDirectory(databasePath: string): string {
  if (databasePath === ':memory:') {
    const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'rafu-files-'))
    process.on('exit', () =>
      rmSync(temporaryDirectory, { recursive: true, force: true }),
    )
    return temporaryDirectory
  }
  const filesDirectory = path.resolve(path.dirname(databasePath), 'files')
  mkdirSync(filesDirectory, { recursive: true })
  return filesDirectory
}
