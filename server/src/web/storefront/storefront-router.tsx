import { Router } from 'express'
import type { Context } from '../../context.js'
import { getAssetUrl } from '../shared/assets.js'
import { sendPage } from '../shared/send-page.js'
import { IntroductionPage } from './introduction-page.js'
import { showProduct, submitRestockRequest } from './product-handlers.js'
import { createShopHandler } from './shop-handler.js'
import { showStorefront, submitSubscription } from './storefront-handlers.js'

const ROBOTS_TXT = [
  'User-agent: *',
  ...['/o/', '/b/', '/r/', '/u/', '/*/cart', '/*/checkout'].map(
    (path) => `Disallow: ${path}`,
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
  return router
}
