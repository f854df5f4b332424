import type { RequestHandler } from 'express'
import type { Config } from '../../config.js'
import { AppError } from '../../lib/errors.js'

const SAFE_METHODS = ['GET', 'HEAD']

/**
 * CSRF protection, on top of SameSite cookies. Browsers send Origin with every
 * POST and no page can forge it, so a missing or foreign value is refused.
 */
export function createOriginCheck(config: Config): RequestHandler {
  return (request, _response, next) => {
    const origin = request.get('Origin')
    const isSameOrigin =
      origin === config.publicBaseUrl ||
      origin === `${request.protocol}://${request.host}`
    if (!isSameOrigin && !SAFE_METHODS.includes(request.method)) {
      throw new AppError(
        'forbidden',
        `Origin ${origin} may not submit forms to ${config.publicBaseUrl}`,
      )
    }
    next()
  }
}
