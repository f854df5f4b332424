import { and, eq, gt, lte } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { rateLimitCounters } from '../../db/schema/users.js'
import { SECOND_MS } from '../../lib/dates.js'
import { AppError } from '../../lib/errors.js'

// The counters are rows, so they commit with the action that they count and survive a restart.

export interface RateLimit {
  name: string
  maxCount: number
  windowMs: number
}

type Counter = typeof rateLimitCounters.$inferSelect

export function findCounter(
  context: Context,
  key: string,
): Counter | undefined {
  return context.db
    .select()
    .from(rateLimitCounters)
    .where(
      and(
        eq(rateLimitCounters.key, key),
        gt(rateLimitCounters.expiresAt, context.clock.now()),
      ),
    )
    .get()
}

export function saveCounter(context: Context, counter: Counter): void {
  context.db
    .insert(rateLimitCounters)
    .values(counter)
    .onConflictDoUpdate({ target: rateLimitCounters.key, set: counter })
    .run()
}

export function deleteCounter(context: Context, key: string): void {
  context.db
    .delete(rateLimitCounters)
    .where(eq(rateLimitCounters.key, key))
    .run()
}

export function getSecondsUntil(context: Context, timestamp: number): number {
  return Math.ceil((timestamp - context.clock.now()) / SECOND_MS)
}

/** Counts one action by `subject` (a phone, address or id), or throws `rate_limited`. */
export function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): void {
  if (tryConsumeRateLimit(context, limit, subject)) return
  throw new AppError(
    'rate_limited',
    `Rate limit ${limit.name} allows ${limit.maxCount} per ${limit.windowMs} ms`,
    {
      retryAfterSeconds: getSecondsUntil(
        context,
        getCounter(context, limit, subject).expiresAt,
      ),
    },
  )
}

/** Counts one action by `subject` and returns true, or returns false at the limit. */
export function tryConsumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): boolean {
  const counter = getCounter(context, limit, subject)
  if (counter.count >= limit.maxCount * context.config.rateLimitMultiplier)
    return false
  saveCounter(context, { ...counter, count: counter.count + 1 })
  return true
}

function getCounter(
  context: Context,
  { name, windowMs }: RateLimit,
  subject: string,
): Counter {
  const key = `${name}:${subject}`
  return (
    findCounter(context, key) ?? {
      key,
      count: 0,
      expiresAt: context.clock.now() + windowMs,
    }
  )
}

export function deleteExpiredCounters(context: Context): void {
  context.db
    .delete(rateLimitCounters)
    .where(lte(rateLimitCounters.expiresAt, context.clock.now()))
    .run()
}
