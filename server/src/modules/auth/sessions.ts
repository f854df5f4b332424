import { and, eq, gt, lte, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { sessions, users, type User } from '../../db/schema/users.js'
import { publishEvent } from '../../db/transaction.js'
import { DAY_MS, HOUR_MS } from '../../lib/dates.js'
import { createToken, hashText } from '../../lib/tokens.js'

export type SessionAudience = (typeof sessions.$inferSelect)['audience']

export const SESSION_LIFETIMES_MS: Record<SessionAudience, number> = {
  app: 180 * DAY_MS,
  account: 7 * DAY_MS,
  operator: 12 * HOUR_MS,
}

/** Returns the token, of which only the hash is stored. */
export function createSession(
  context: Context,
  userId: string,
  audience: SessionAudience,
): string {
  const token = createToken() + createToken()
  context.db
    .insert(sessions)
    .values({
      tokenHash: hashText(token),
      userId,
      audience,
      expiresAt: context.clock.now() + SESSION_LIFETIMES_MS[audience],
    })
    .run()
  return token
}

const getSessionUserQuery = definePreparedQuery((db) =>
  db
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        eq(sessions.audience, sql.placeholder('audience')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare(),
)

export function findSessionUser(
  context: Context,
  token: string,
  audience: SessionAudience,
): User | undefined {
  return getSessionUserQuery(context).get({
    tokenHash: hashText(token),
    audience,
    now: context.clock.now(),
  })?.user
}

export function deleteSession(context: Context, token: string): void {
  const session = context.db
    .delete(sessions)
    .where(eq(sessions.tokenHash, hashText(token)))
    .returning()
    .get()
  if (session)
    publishEvent(context, 'access:changed', { userId: session.userId })
}

export function deleteUserSessions(context: Context, userId: string): void {
  context.db.delete(sessions).where(eq(sessions.userId, userId)).run()
  publishEvent(context, 'access:changed', { userId })
}

export function deleteExpiredSessions(context: Context): void {
  context.db
    .delete(sessions)
    .where(lte(sessions.expiresAt, context.clock.now()))
    .run()
}
