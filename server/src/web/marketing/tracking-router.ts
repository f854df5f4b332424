import { Router, type Request } from 'express'
import type { Context } from '../../context.js'
import {
  getLinkTarget,
  recordClick,
} from '../../modules/tracking-links/attribution.js'
import { setQueryParameters } from '../shared/query-string.js'
import { setVisitCookie } from './tracking-cookie.js'

// General bot lists also match people: in-app browsers, and phones of the brand CUBOT.
const CRAWLER_USER_AGENT = new RegExp(
  [
    '^WhatsApp/',
    'facebookexternalhit',
    'Facebot',
    'facebookcatalog',
    'meta-externalagent',
    'meta-externalfetcher',
    'TelegramBot',
    'Twitterbot',
    'Slackbot',
    'Discordbot',
    'LinkedInBot',
    'SkypeUriPreview',
    'Snap ?URL ?Preview',
    'Pinterestbot',
    'TikTokSpider',
    'Bytespider',
    'Applebot',
    'Viber',
    'Googlebot',
    'bingbot',
  ].join('|'),
  'i',
)

function isVisitor(request: Request): boolean {
  return (
    request.method === 'GET' &&
    !CRAWLER_USER_AGENT.test(request.get('User-Agent') ?? '')
  )
}

export function createTrackingRouter(context: Context): Router {
  const router = Router()
  router.get('/t/:token', (request, response) => {
    const { link, slug, itemNumber } = getLinkTarget(
      context,
      request.params.token,
    )
    if (link.archivedAt === null && isVisitor(request)) {
      setVisitCookie(context, response, slug, recordClick(context, link.id))
    }
    const path = itemNumber === null ? `/${slug}` : `/${slug}/p/${itemNumber}`
    const { code } = request.query
    // A cached redirect would hide the next open.
    response.set('Cache-Control', 'no-store')
    response.redirect(
      setQueryParameters(path, {
        code: typeof code === 'string' ? code : undefined,
      }),
    )
  })
  return router
}
