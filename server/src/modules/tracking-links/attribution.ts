import { and, eq, isNull, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { businesses } from '../../db/schema/businesses.js'
import { products } from '../../db/schema/catalog.js'
import { trackingLinks, type TrackingLink } from '../../db/schema/promotions.js'
import { DAY_MS } from '../../lib/dates.js'
import { requireFound } from '../../lib/errors.js'

/** An order belongs to the last link that its buyer opened within this time. */
export const ATTRIBUTION_WINDOW_MS = 7 * DAY_MS

export interface LinkVisit {
  linkId: string
  openedAt: number
}

interface LinkTarget {
  link: TrackingLink
  slug: string
  /** Null for a link to the whole shop. */
  itemNumber: number | null
}

const getTargetQuery = definePreparedQuery((db) =>
  db
    .select({
      link: trackingLinks,
      slug: businesses.slug,
      itemNumber: products.itemNumber,
    })
    .from(trackingLinks)
    .innerJoin(businesses, eq(businesses.id, trackingLinks.businessId))
    .leftJoin(products, eq(products.id, trackingLinks.targetProductId))
    .where(
      and(
        eq(trackingLinks.token, sql.placeholder('token')),
        isNull(businesses.deletedAt),
      ),
    )
    .prepare(),
)

export function getLinkTarget(
  context: Context,
  typedToken: string,
): LinkTarget {
  return requireFound(
    getTargetQuery(context).get({ token: typedToken.trim().toLowerCase() }),
    'The tracking link',
  )
}

const getAddClickQuery = definePreparedQuery((db) =>
  db
    .update(trackingLinks)
    .set({ clicks: sql`${trackingLinks.clicks} + 1` })
    .where(eq(trackingLinks.id, sql.placeholder('linkId')))
    .prepare(),
)

export function recordClick(context: Context, linkId: string): LinkVisit {
  getAddClickQuery(context).run({ linkId })
  return { linkId, openedAt: context.clock.now() }
}

/** Returns the id of the visited link, unless the visit expired or belongs to another business. */
export function findAttributedLinkId(
  context: Context,
  businessId: string,
  visit: LinkVisit,
): string | null {
  if (context.clock.now() - visit.openedAt > ATTRIBUTION_WINDOW_MS) return null
  const link = context.db
    .select({ id: trackingLinks.id })
    .from(trackingLinks)
    .where(
      and(
        eq(trackingLinks.id, visit.linkId),
        eq(trackingLinks.businessId, businessId),
      ),
    )
    .get()
  return link?.id ?? null
}
