import {
  ERROR_STATUSES,
  type ErrorCode,
  type FieldErrorCode,
} from './error-codes.js'

export type FieldErrors = Record<string, FieldErrorCode>

export interface ErrorDetails {
  /** Keyed by dotted path, such as `variants.0.stock`. */
  fields?: FieldErrors
  retryAfterSeconds?: number
  [key: string]: unknown
}

/** An expected refusal. `message` is for developers; clients translate `code`. */
export class AppError extends Error {
  readonly status: number

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message)
    this.name = 'AppError'
    this.status = ERROR_STATUSES[code]
  }
}

export function createFieldError(fields: FieldErrors): AppError {
  const summary = Object.entries(fields)
    .map(([path, code]) => `${path} (${code})`)
    .join(', ')
  return new AppError('validation_failed', `Invalid fields: ${summary}`, {
    fields,
  })
}

/** Returns `value`, or throws `not_found` for the resource that `description` names. */
export function requireFound<Value>(
  value: Value | null | undefined,
  description: string,
): Value {
  if (value === null || value === undefined) {
    throw new AppError('not_found', `${description} does not exist`)
  }
  return value
}
