import { sql } from 'drizzle-orm'
import express, { type Express, type Router } from 'express'
import { createApiRouter } from './api/framework/api-router.js'
import { API_ROUTES } from './api/routes.js'
import type { Context } from './context.js'
import { createIpRateLimiter } from './middleware/ip-rate-limiter.js'
import { createJsonErrorHandler } from './middleware/json-error-handler.js'
import { filterByTopLevelName } from './middleware/path-filter.js'
import { createRequestLogger } from './middleware/request-logger.js'
import { createCheckoutRouter } from './web/checkout/checkout-router.js'
import { createReservedPagesRouter } from './web/page-routers.js'
import {
  createAssetsRouter,
  createPageErrorHandlers,
  createPageMiddleware,
} from './web/shared/web-middleware.js'
import { createStorefrontRouter } from './web/storefront/storefront-router.js'
import { WEBHOOK_ROUTERS } from './webhooks/webhook-routers.js'

const FORM_POSTS_PER_MINUTE = 600

export function createApp(context: Context, devRouter?: Router): Express {
  const app = express()
  app.disable('x-powered-by')
  app.set('trust proxy', context.config.trustProxy)
  app.use(createRequestLogger(context.logger))
  if (devRouter) app.use(devRouter)

  app.use(createApiRouter(context, API_ROUTES))
  app.get('/health', (_request, response) => {
    context.db.get(sql`select 1`)
    response.set('Access-Control-Allow-Origin', '*').json({ status: 'ok' })
  })
  app.post(
    '/webhooks/*path',
    ...WEBHOOK_ROUTERS.map((createRouter) => createRouter(context)),
    createJsonErrorHandler(context),
  )

  app.use(
    filterByTopLevelName((name) => name === 'assets', createAssetsRouter()),
  )
  app.use(createPageMiddleware(context))
  app.post('/*path', createIpRateLimiter(context, FORM_POSTS_PER_MINUTE))
  app.use(createReservedPagesRouter(context))
  app.use(createStorefrontRouter(context))
  app.use(createCheckoutRouter(context))
  app.use(createPageErrorHandlers(context))
  return app
}
