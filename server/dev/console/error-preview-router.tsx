import { Router } from 'express'
import type { Context } from '../../src/context.js'
import { ErrorPage } from '../../src/web/shared/error-page.js'
import { sendPage } from '../../src/web/shared/send-page.js'
import { createPageMiddleware } from '../../src/web/shared/web-middleware.js'

/** Shows the error page of `/:status`, since no ordinary request provokes 429 or 500. */
export function createErrorPreviewRouter(context: Context): Router {
  const router = Router()
  router.use(createPageMiddleware(context))
  router.get('/:status', (request, response) =>
    sendPage(
      context,
      response,
      <ErrorPage status={Number(request.params.status)} />,
    ),
  )
  return router
}
