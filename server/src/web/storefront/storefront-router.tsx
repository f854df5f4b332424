import path from 'node:path'
import { Router } from 'express'
import type { Context } from '../../context.js'
import { getAssetUrl } from '../shared/assets.js'
import { setQueryParameters } from '../shared/query-string.js'
import { sendPage } from '../shared/send-page.js'
import { IntroductionPage } from './introduction-page.js'
import { showProduct, submitRestockRequest } from './product-handlers.js'
import { createShopHandler } from './shop-handler.js'
import { showStorefront, submitSubscription } from './storefront-handlers.js'

const ROBOTS_TXT = [
  'User-agent: *',
  ...['/o/', '/b/', '/r/', '/u/', '/*/cart', '/*/checkout'].map(
    (pattern) => `Disallow: ${pattern}`,
  ),
  '',
].join('\n')

export function createStorefrontRouter(context: Context): Router {
  const router = Router()
  router.get('/', (_request, response) =>
    sendPage(context, response, <IntroductionPage />),
  )
  router.get('/favicon.ico', (_request, response) =>
    response.redirect(getAssetUrl('rafu-mark.svg')),
  )
  router.get('/robots.txt', (_request, response) => {
    response.type('text').send(ROBOTS_TXT)
  })
  router.get('/:slug', createShopHandler(context, showStorefront))
  router.get('/:slug/p/:itemNumber', createShopHandler(context, showProduct))
  router.post(
    '/:slug/subscribe',
    createShopHandler(context, submitSubscription),
  )
  router.post(
    '/:slug/p/:itemNumber/restock',
    createShopHandler(context, submitRestockRequest),
  )
  // A refused form stays at its action's URL, which a restored tab requests again by GET.
  router.get(
    ['/:slug/subscribe', '/:slug/p/:itemNumber/restock'],
    (request, response) =>
      response.redirect(
        setQueryParameters(path.posix.dirname(request.path), {}),
      ),
  )
  return router
}
