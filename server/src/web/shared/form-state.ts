import type { Request, Response } from 'express'
import type { VNode } from 'preact'
import type { Context } from '../../context.js'
import { AppError } from '../../lib/errors.js'
import { sendPage } from './send-page.js'

export interface FormState {
  /** What each field shows, by field name. */
  values: Record<string, string | undefined>
  /** Why the submission was refused. `details.fields` holds the field errors. */
  error?: AppError
}

interface FormHandlers {
  /** Applies the form and returns the URL to redirect to. */
  submit: () => string | Promise<string>
  renderRefusal: (form: FormState) => VNode
}

export const EMPTY_FORM: FormState = { values: {} }

/** The text fields of a request body or query. A repeated field is left out. */
export function getFormValues(fields: unknown): FormState['values'] {
  return Object.fromEntries(
    Object.entries(fields ?? {}).filter(
      ([, value]) => typeof value === 'string',
    ),
  )
}

function isFormRefusal(error: unknown): error is AppError {
  return (
    error instanceof AppError &&
    error.code !== 'not_found' &&
    error.code !== 'link_expired'
  )
}

/** Redirects after a successful submission, or shows the form again with its input and the reason. */
export async function handleForm(
  context: Context,
  request: Request,
  response: Response,
  { submit, renderRefusal }: FormHandlers,
): Promise<void> {
  try {
    response.redirect(303, await submit())
  } catch (error) {
    if (!isFormRefusal(error)) throw error
    const form = { values: getFormValues(request.body), error }
    sendPage(context, response.status(error.status), renderRefusal(form))
  }
}
