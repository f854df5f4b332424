import { Router } from 'express'
import type { Context } from '../../context.js'
import { getAssetUrl } from '../shared/assets.js'
import { sendPage } from '../shared/send-page.js'
import { IntroductionPage } from './introduction-page.js'

export function createStorefrontRouter(context: Context): Router {
  const router = Router()
  router.get('/', (_request, response) => {
    sendPage(context, response, <IntroductionPage freeProductLimit={10} />)
  })
  router.get('/favicon.ico', (_request, response) => {
    response.redirect(getAssetUrl('rafu-mark.svg'))
  })
  return router
}
