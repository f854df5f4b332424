import type { RequestHandler } from 'express'
import type { Logger } from 'pino'

/**
 * Logs the matched route's pattern, never the URL or the headers: URLs hold
 * link tokens and phone numbers, and headers hold session tokens.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now()
    response.on('finish', () => {
      const route = request.route as { path: string } | undefined
      logger.info({
        method: request.method,
        route: route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      })
    })
    next()
  }
}
