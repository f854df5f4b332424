import type { ErrorEvent } from '@sentry/react-native'

const SENSITIVE_PATTERNS = [
  // Session and link tokens.
  /[\w-]{22,}/g,
  // Email addresses.
  /[\w.+-]+(@|%40)[\w.-]+/g,
  // Phone numbers, with any separators.
  /(\+|%2B)?\d([\s()-]*\d){8,}/g,
]

function redactText(text: string | undefined): string | undefined {
  return SENSITIVE_PATTERNS.reduce(
    (redactedText, pattern) => redactedText?.replace(pattern, '[redacted]'),
    text,
  )
}

/** Drops the fields that can hold user data, and redacts the error messages. */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
    user: undefined,
    message: redactText(event.message),
    exception: {
      values: event.exception?.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  }
}
