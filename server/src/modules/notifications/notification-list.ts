import { setImmediate } from 'node:timers/promises'
import { and, desc, eq, inArray, lt, lte, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { countRows } from '../../db/row-count.js'
import { notifications } from '../../db/schema/messaging.js'
import { DAY_MS } from '../../lib/dates.js'
import { decodeUpperBound } from '../../lib/descending-cursor.js'
import { createPage, PAGE_SIZE, type Page } from '../../lib/pagination.js'

/** The badge shows "99+" from here on, so counting further would only cost time. */
const MAX_UNREAD_COUNT = 100

const RETENTION_MS = 90 * DAY_MS
const DELETE_BATCH_SIZE = 200

// Literal, so that SQLite can match the partial index.
const IS_UNREAD = sql`read_at is null`

interface Recipient {
  businessId: string
  userId: string
}

function getRecipientFilter({
  businessId,
  userId,
}: Recipient): SQL | undefined {
  return and(
    eq(notifications.userId, userId),
    eq(notifications.businessId, businessId),
  )
}

/** Newest first. */
export function listNotifications(
  context: Context,
  recipient: Recipient,
  cursor: string | undefined,
): Page<typeof notifications.$inferSelect> {
  const rows = context.db
    .select()
    .from(notifications)
    .where(
      and(
        getRecipientFilter(recipient),
        lt(notifications.id, decodeUpperBound(cursor)),
      ),
    )
    .orderBy(desc(notifications.id))
    .limit(PAGE_SIZE + 1)
    .all()
  return createPage(rows, (row) => row.id)
}

export function countUnreadNotifications(
  context: Context,
  recipient: Recipient,
): number {
  return countRows(
    context,
    notifications,
    and(getRecipientFilter(recipient), IS_UNREAD),
    MAX_UNREAD_COUNT,
  )
}

/** A notification that arrived after `id` stays unread. */
export function markNotificationsRead(
  context: Context,
  recipient: Recipient,
  { id, includesOlder }: { id: number; includesOlder: boolean },
): void {
  context.db
    .update(notifications)
    .set({ readAt: context.clock.now() })
    .where(
      and(
        getRecipientFilter(recipient),
        IS_UNREAD,
        (includesOlder ? lte : eq)(notifications.id, id),
      ),
    )
    .run()
}

/** Ids ascend with time, so each batch reads only the lowest ones and needs no index on `createdAt`. */
export async function deleteExpiredNotifications(
  context: Context,
): Promise<void> {
  const oldestIds = context.db
    .select({ id: notifications.id })
    .from(notifications)
    .orderBy(notifications.id)
    .limit(DELETE_BATCH_SIZE)
  const deleteBatch = context.db
    .delete(notifications)
    .where(
      and(
        inArray(notifications.id, oldestIds),
        lte(notifications.createdAt, context.clock.now() - RETENTION_MS),
      ),
    )
  while (deleteBatch.run().changes > 0) await setImmediate()
}
