import { and, desc, eq, lt, lte, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { countRows } from '../../db/row-count.js'
import { notifications } from '../../db/schema/messaging.js'
import { decodeUpperBound } from '../../lib/descending-cursor.js'
import { createPage, PAGE_SIZE, type Page } from '../../lib/pagination.js'

/** The badge shows "99+" from here on, so counting further would only cost time. */
const MAX_UNREAD_COUNT = 100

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
