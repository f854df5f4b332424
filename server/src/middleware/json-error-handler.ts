import type { ErrorRequestHandler } from 'express'
import type { Context } from '../context.js'
import { toAppError } from '../lib/http-errors.js'

export function createJsonErrorHandler(context: Context): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, details } = toAppError(error)
    if (status >= 500) context.logger.error({ err: error }, 'Request failed')
    if (response.headersSent) {
      response.destroy()
      return
    }
    if (details.retryAfterSeconds)
      response.setHeader('Retry-After', details.retryAfterSeconds)
    response.status(status).json({ code, message, details })
  }
}
