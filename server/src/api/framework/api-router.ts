import { pipeline } from 'node:stream/promises'
import cors from 'cors'
import { json, Router, type RequestHandler, type Response } from 'express'
import type { Context } from '../../context.js'
import { AppError } from '../../lib/errors.js'
import { createUploadParser } from '../../lib/uploads.js'
import { createIpRateLimiter } from '../../middleware/ip-rate-limiter.js'
import { createJsonErrorHandler } from '../../middleware/json-error-handler.js'
import {
  filterByTopLevelName,
  getTopLevelName,
} from '../../middleware/path-filter.js'
import { authorizeRequest } from './authorize.js'
import { isFileResponse, type FileContent, type Route } from './route.js'
import { runRoute } from './run-route.js'

const MAX_JSON_BYTES = 256 * 1024
const API_REQUESTS_PER_MINUTE = 3_000
const CODE_REQUESTS_PER_MINUTE = 60

/** Serves `routes`, and passes on every request outside their top-level paths. */
export function createApiRouter(
  context: Context,
  routes: Route[],
): RequestHandler {
  const router = Router()
  // A bearer token is never sent implicitly, so any origin may call the API.
  router.use(cors({ maxAge: 86_400 }), setApiHeaders)
  router.use(createIpRateLimiter(context, API_REQUESTS_PER_MINUTE))
  router.use(
    '/auth/code',
    createIpRateLimiter(context, CODE_REQUESTS_PER_MINUTE),
  )
  for (const route of routes) {
    router[route.method](
      route.path,
      ...createBodyParsers(context, route),
      async (request, response) => {
        await sendResult(
          route,
          response,
          await runRoute(context, route, request),
        )
      },
    )
  }
  router.use((request) => {
    throw new AppError(
      'not_found',
      `No route matches ${request.method} ${request.path}`,
    )
  })
  router.use(createJsonErrorHandler(context))

  const topLevelNames = new Set(
    routes.map((route) => getTopLevelName(route.path)),
  )
  return filterByTopLevelName((name) => topLevelNames.has(name), router)
}

const setApiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store')
  response.setHeader('X-Content-Type-Options', 'nosniff')
  next()
}

function createBodyParsers(context: Context, route: Route): RequestHandler[] {
  if (route.upload) {
    const authorizeBeforeBuffering: RequestHandler = (
      request,
      _response,
      next,
    ) => {
      authorizeRequest(context, route, request)
      next()
    }
    return [authorizeBeforeBuffering, createUploadParser('file')]
  }
  return route.body ? [json({ limit: MAX_JSON_BYTES })] : []
}

async function sendResult(
  route: Route,
  response: Response,
  result: unknown,
): Promise<void> {
  if (!route.response) {
    response.status(204).end()
  } else if (isFileResponse(route.response)) {
    const { content, fileName } = result as FileContent
    if (fileName) response.attachment(fileName)
    response.type(route.response.contentType)
    if (Buffer.isBuffer(content)) response.send(content)
    else await pipeline(content, response)
  } else {
    // `response.json` would also hash an ETag, which a no-store response cannot use.
    response.type('json').end(JSON.stringify(result))
  }
}
