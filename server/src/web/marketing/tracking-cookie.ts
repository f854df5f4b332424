import type { Request, Response } from 'express'
import { z } from 'zod'
import type { Context } from '../../context.js'
import {
  ATTRIBUTION_WINDOW_MS,
  findAttributedLinkId,
  type LinkVisit,
} from '../../modules/tracking-links/attribution.js'
import { getCookieOptions } from '../shared/cookies.js'

const VISIT_COOKIE = 'link_visit'

const visitSchema = z.object({ linkId: z.string(), openedAt: z.int() })

/** The cookie's path is the shop's, so each shop keeps its own last link. */
export function setVisitCookie(
  context: Context,
  response: Response,
  slug: string,
  visit: LinkVisit,
): void {
  response.cookie(VISIT_COOKIE, visit, {
    ...getCookieOptions(context.config, ATTRIBUTION_WINDOW_MS, `/${slug}`),
    signed: true,
  })
}

/** The link that gets an order placed by `request`, whose path is under the shop's slug. */
export function readTrackingLinkId(
  context: Context,
  request: Request,
  businessId: string,
): string | null {
  const visit = visitSchema.safeParse(request.signedCookies[VISIT_COOKIE])
  return visit.success
    ? findAttributedLinkId(context, businessId, visit.data)
    : null
}
