import { t } from 'i18next'
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form'

import { getApiFailure, type ApiFailure } from '@/api/api-failure'

/** `details` are available to the translation, as in `{{limit}}`. */
export function getFailureMessage({ code, details }: ApiFailure): string {
  // The fallback covers a code that is newer than this version of the app.
  return t([`errors:codes.${code}`, 'errors:codes.unknown'], {
    replace: details,
  })
}

/** The translated message for anything that a query or mutation throws. */
export function getErrorMessage(error: unknown): string {
  return getFailureMessage(getApiFailure(error))
}

/**
 * Shows the server's `details.fields` beside the form's fields. `fieldNames`
 * maps a request path to its form field where the two differ.
 */
export function setFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError'>,
  error: unknown,
  fieldNames: Record<string, Path<Values>> = {},
): void {
  const { fields = {} } = getApiFailure(error).details
  Object.entries(fields).forEach(([path, code], index) => {
    form.setError(
      fieldNames[path] ?? (path as Path<Values>),
      {
        type: 'server',
        message: t([`errors:fields.${code}`, 'errors:fields.invalid']),
      },
      { shouldFocus: index === 0 },
    )
  })
}
