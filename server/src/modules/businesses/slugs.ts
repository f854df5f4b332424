import { eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { businesses } from '../../db/schema/businesses.js'
import { normalizeTypedValue } from '../../lib/typed-value.js'

const SLUG_PATTERN = /^[a-z0-9-]{3,30}$/

/** Top-level route names, and names that could pass for Rafu's own pages. */
const RESERVED_SLUGS = new Set(
  'account admin api app assets auth businesses countries dev health help language media operator plans privacy rafu slugs support terms webhooks www'.split(
    ' ',
  ),
)

export const SLUG_STATUSES = ['available', 'taken', 'invalid'] as const

export function normalizeSlug(text: string): string {
  return normalizeTypedValue(text).toLowerCase()
}

/** False for the top-level name of each of Rafu's own pages. */
export function isAllowedSlug(slug: string): boolean {
  return SLUG_PATTERN.test(slug) && !RESERVED_SLUGS.has(slug)
}

export function getSlugStatus(
  context: Context,
  slug: string,
): (typeof SLUG_STATUSES)[number] {
  if (!SLUG_PATTERN.test(slug)) return 'invalid'
  if (RESERVED_SLUGS.has(slug)) return 'taken'
  const business = context.db
    .select({ id: businesses.id })
    .from(businesses)
    .where(eq(businesses.slug, slug))
    .get()
  return business ? 'taken' : 'available'
}
