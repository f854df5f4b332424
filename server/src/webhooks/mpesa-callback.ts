import { json, Router } from 'express'
import type { Context } from '../context.js'
import { AppError } from '../lib/errors.js'
import { MPESA_WEBHOOK_PATH } from '../lib/urls.js'
import { getPaymentProvider } from '../modules/payments/payment-methods.js'
import type { MpesaProvider } from '../providers/mpesa/mpesa-provider.js'

interface MpesaCallback<Target, Result> {
  /** The path segment that `getMpesaCallbackUrl` was given. */
  kind: string
  /** Daraja signs nothing, so the secret token in the URL is the authentication. */
  findTarget: (context: Context, token: string) => Target | undefined
  parseBody: (mpesa: MpesaProvider, body: unknown) => Result | null
  /** Commits before the reply is sent: Daraja does not retry. */
  applyResult: (
    context: Context,
    target: Target,
    result: Result,
    body: unknown,
  ) => void
}

export const MPESA_ACKNOWLEDGEMENT = { ResultCode: 0, ResultDesc: 'Accepted' }

export function createMpesaCallbackRouter<Target, Result>(
  context: Context,
  callback: MpesaCallback<Target, Result>,
): Router {
  const parseJson = json({ limit: '64kb', type: () => true })
  return Router().post(
    `${MPESA_WEBHOOK_PATH}/${callback.kind}/:token`,
    parseJson,
    (request, response) => {
      const target = callback.findTarget(context, String(request.params.token))
      if (!target)
        throw new AppError(
          'not_found',
          `No ${callback.kind} callback has this token`,
        )
      const result = callback.parseBody(
        getPaymentProvider(context, 'mpesa'),
        request.body,
      )
      if (!result)
        throw new AppError(
          'malformed_request',
          `The body is not an M-Pesa ${callback.kind} callback`,
        )
      callback.applyResult(context, target, result, request.body)
      response.json(MPESA_ACKNOWLEDGEMENT)
    },
  )
}
