import compression from 'compression'
import cookieParser from 'cookie-parser'
import express, {
  Router,
  type ErrorRequestHandler,
  type RequestHandler,
  type Response,
} from 'express'
import helmet from 'helmet'
import type { Context } from '../../context.js'
import { toAppError } from '../../lib/http-errors.js'
import { findAsset } from './assets.js'
import { usesHttps } from './cookies.js'
import { getErrorPageShop } from './error-page-shop.js'
import { ErrorPage } from './error-page.js'
import { createLanguageSwitchHandler } from './language.js'
import { sendPage } from './send-page.js'

const MAX_FORM_SIZE = '64kb'

// form-action also applies to each redirect after a submission, and wa.me redirects twice.
const WHATSAPP_SOURCES = [
  'https://wa.me',
  'https://*.whatsapp.com',
  'whatsapp:',
]

export function createAssetsRouter(): Router {
  const router = Router()
  router.get('/assets/:fileName', compression(), (request, response) => {
    const asset = findAsset(request.path)
    if (!asset) {
      response.sendStatus(404)
      return
    }
    response.type(asset.extension).set({
      'Cache-Control': 'public, max-age=31536000, immutable',
      'X-Content-Type-Options': 'nosniff',
      // The site designer's preview loads assets from a document without this origin.
      'Access-Control-Allow-Origin': '*',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    })
    response.send(asset.content)
  })
  return router
}

function createSecurityHeaders({ config, providers }: Context): RequestHandler {
  const cardSources = providers.card ? [providers.card.checkoutOrigin] : []
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        imgSrc: ["'self'", config.publicBaseUrl, 'blob:'],
        // Seller colours arrive in a style attribute. Style elements stay forbidden.
        styleSrc: ["'self'", "'unsafe-inline'"],
        styleSrcElem: ["'self'"],
        formAction: [
          "'self'",
          config.publicBaseUrl,
          ...WHATSAPP_SOURCES,
          ...cardSources,
        ],
      },
    },
    // Keeps token URLs from other sites, while a same-origin POST still sends its Origin header.
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: usesHttps(config),
    // Browsers ignore these two over plain HTTP, and log a warning.
    crossOriginOpenerPolicy: usesHttps(config),
    originAgentCluster: usesHttps(config),
  })
}

export function createPageMiddleware(context: Context): RequestHandler[] {
  return [
    createSecurityHeaders(context),
    compression(),
    cookieParser(context.config.secretKey),
    express.urlencoded({ limit: MAX_FORM_SIZE }),
    createLanguageSwitchHandler(context.config),
  ]
}

export function createPageErrorHandlers(
  context: Context,
): (RequestHandler | ErrorRequestHandler)[] {
  function sendErrorPage(response: Response, status: number): void {
    sendPage(
      context,
      response.status(status),
      <ErrorPage status={status} shop={getErrorPageShop(response)} />,
    )
  }
  const handleNotFound: RequestHandler = (_request, response) =>
    sendErrorPage(response, 404)
  const handleError: ErrorRequestHandler = (
    error,
    _request,
    response,
    next,
  ) => {
    if (response.headersSent) return next(error)
    const { status } = toAppError(error)
    if (status === 500)
      context.logger.error({ err: error }, 'Page request failed')
    sendErrorPage(response, status)
  }
  return [handleNotFound, handleError]
}
