import { z } from 'zod'
import { FIELD_ERROR_CODES, type FieldErrorCode } from './error-codes.js'
import { createFieldError, type FieldErrors } from './errors.js'
import { normalizeTypedValue } from './typed-value.js'

/** A direction control would also reorder the text that follows it. Joiners stay, because they form emoji and words. */
const INVISIBLE_CHARACTER =
  /[\0\p{Bidi_Control}\u00ad\u200b\u2060\u3164\ufeff]/gu

/** Trimmed text of at most `maxLength` characters, without lone surrogates or invisible characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) =>
      text.toWellFormed().replace(INVISIBLE_CHARACTER, '').normalize(),
    )
    .trim()
    .max(maxLength)
}

export const emailSchema = z
  .string()
  .overwrite(normalizeTypedValue)
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, 'invalid_email')

export const dateSchema = z.iso.date('invalid_date')

/** Parses `input`, or throws `validation_failed`. A check's message may name its FieldErrorCode. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true })
  if (!result.success) throw createFieldError(getFieldErrors(result.error))
  return result.data
}

const MAX_REPORTED_ISSUES = 50

export function getFieldErrors(error: z.ZodError): FieldErrors {
  const fields: FieldErrors = {}
  for (const issue of error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join('.')] ??= getFieldErrorCode(issue)
  }
  return fields
}

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  const namedCode = FIELD_ERROR_CODES.find((code) => code === issue.message)
  if (namedCode) return namedCode
  switch (issue.code) {
    case 'too_big':
      if (issue.origin === 'string') return 'too_long'
      return issue.origin === 'array' ? 'too_many' : 'too_large'
    case 'too_small':
      if (issue.origin !== 'string' && issue.origin !== 'array')
        return 'too_small'
      return issue.minimum === 1 ? 'required' : 'too_short'
    default:
      return issue.input === undefined ? 'required' : 'invalid'
  }
}
