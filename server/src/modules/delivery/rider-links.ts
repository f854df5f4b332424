import { and, eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { riderLinks, type RiderLink } from '../../db/schema/delivery.js'
import { requireFound } from '../../lib/errors.js'
import { createToken } from '../../lib/tokens.js'

// Literal, so that SQLite can match the partial index.
const IS_OPEN = sql`status = 'open'`

export function getRiderLinkPath(token: string): string {
  return `/r/${token}`
}

export function getRiderLinkUrl({ config }: Context, token: string): string {
  return `${config.publicBaseUrl}${getRiderLinkPath(token)}`
}

/** Revokes the order's open link, if it has one. */
export function createRiderLink(context: Context, orderId: string): RiderLink {
  closeRiderLink(context, orderId, 'revoked')
  return context.db
    .insert(riderLinks)
    .values({
      token: createToken(),
      orderId,
      status: 'open',
      createdAt: context.clock.now(),
    })
    .returning()
    .get()
}

export function closeRiderLink(
  context: Context,
  orderId: string,
  status: Exclude<RiderLink['status'], 'open'>,
): void {
  context.db
    .update(riderLinks)
    .set({ status })
    .where(and(eq(riderLinks.orderId, orderId), IS_OPEN))
    .run()
}

export function findOpenRiderLink(
  context: Context,
  orderId: string,
): RiderLink | undefined {
  return context.db
    .select()
    .from(riderLinks)
    .where(and(eq(riderLinks.orderId, orderId), IS_OPEN))
    .get()
}

export function getRiderLink(context: Context, token: string): RiderLink {
  return requireFound(
    context.db
      .select()
      .from(riderLinks)
      .where(eq(riderLinks.token, token))
      .get(),
    'A rider link with this token',
  )
}
