import path from 'node:path'
import { z } from 'zod'

export type Variables = Record<string, string | undefined>

/** The message names each invalid variable and never quotes a value. */
export class ConfigurationError extends Error {
  constructor(problems: string[]) {
    super(['Invalid configuration:', ...problems].join('\n  '))
    this.name = 'ConfigurationError'
  }
}

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]']

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTNAMES.includes(new URL(url).hostname)
}

/** Trailing slashes are removed, since paths are appended to it. */
export const baseUrlSchema = z
  .url({
    protocol: /^https?$/,
    error: 'must be an http or https URL',
    abort: true,
  })
  .refine(
    (url) => !/[@?#]/.test(url),
    'must have no credentials, query or fragment',
  )
  .transform((url) => new URL(url).href.replace(/\/+$/, ''))

export const secureBaseUrlSchema = baseUrlSchema.refine(
  (url) => url.startsWith('https:') || isLoopbackUrl(url),
  'must use https unless its host is loopback',
)

export function createIntegerSchema(
  min: number,
  max: number,
): z.ZodType<number> {
  const error = `must be an integer from ${min} to ${max}`
  return z.coerce
    .number({ error })
    .int({ error })
    .min(min, { error })
    .max(max, { error })
}

export const portSchema = createIntegerSchema(0, 65_535)
export const rateLimitMultiplierSchema = createIntegerSchema(
  1,
  1_000_000,
).default(1)
export const logLevelSchema = z.enum([
  'silent',
  'fatal',
  'error',
  'warn',
  'info',
  'debug',
  'trace',
])

export interface StoragePaths {
  databasePath: string
  filesDirectory: string
}

export const storageSchema = z
  .object({
    DATABASE_PATH: z
      .string()
      .refine((value) => value !== ':memory:', 'must be a file path'),
    FILES_DIRECTORY: z.string().optional(),
  })
  .transform(({ DATABASE_PATH, FILES_DIRECTORY }): StoragePaths => ({
    databasePath: path.resolve(DATABASE_PATH),
    filesDirectory: path.resolve(
      FILES_DIRECTORY ?? path.join(path.dirname(DATABASE_PATH), 'files'),
    ),
  }))

export function isVariableSet(variables: Variables, name: string): boolean {
  return Boolean(variables[name]?.trim())
}

/** Applies each schema to `variables` and reports all their problems together. A blank variable is unset. */
export function parseVariables<Schemas extends Record<string, z.ZodType>>(
  variables: Variables,
  schemas: Schemas,
): z.output<z.ZodObject<Schemas>> {
  const values = Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  )
  const result = z
    .object(schemas)
    .safeParse(
      Object.fromEntries(Object.keys(schemas).map((group) => [group, values])),
    )
  if (result.success) return result.data
  throw new ConfigurationError(
    result.error.issues.map((issue) => {
      const name = String(issue.path[1])
      return `${name}: ${isVariableSet(variables, name) ? issue.message : 'is required'}`
    }),
  )
}
