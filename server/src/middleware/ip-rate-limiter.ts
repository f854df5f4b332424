import type { RequestHandler } from 'express'
import { rateLimit } from 'express-rate-limit'
import type { Context } from '../context.js'
import { MINUTE_MS, SECOND_MS } from '../lib/dates.js'
import { AppError } from '../lib/errors.js'

/** Keep `requestsPerMinute` generous: mobile carriers put many people behind one address. */
export function createIpRateLimiter(
  context: Context,
  requestsPerMinute: number,
): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute * context.config.rateLimitMultiplier,
    legacyHeaders: false,
    validate: { xForwardedForHeader: false },
    handler: (_request, _response, next) => {
      next(
        new AppError(
          'rate_limited',
          `An address may send ${requestsPerMinute} such requests per minute`,
          {
            retryAfterSeconds: MINUTE_MS / SECOND_MS,
          },
        ),
      )
    },
  })
}
