import { and, eq, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { hasRows } from '../../db/row-count.js'
import {
  outbox,
  type OutboxRow,
  type Subject,
} from '../../db/schema/messaging.js'
import { publishEvent } from '../../db/transaction.js'
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../lib/dates.js'

/** Lanes drain independently, so a campaign or a stalled gateway delays no other kind of work. */
export const OUTBOX_LANES = outbox.lane.enumValues

export type OutboxLane = OutboxRow['lane']

/** The delay before each retry. A row fails permanently after the last. */
const RETRY_DELAYS_MS = [
  15 * SECOND_MS,
  MINUTE_MS,
  5 * MINUTE_MS,
  15 * MINUTE_MS,
]

/** A claimed row becomes due again after this long, in case the process died. */
const CLAIM_TIMEOUT_MS = 2 * MINUTE_MS

/** How long a failed row that nobody can resend stays for diagnosis. */
const FAILED_ROW_RETENTION_MS = 7 * DAY_MS

export interface OutboxTask<Payload> {
  kind: string
  lane: OutboxLane
  /** Never set: it only carries the payload's type. */
  payload?: Payload
}

const getInsertRow = definePreparedQuery((db) =>
  db
    .insert(outbox)
    .values({
      kind: sql.placeholder('kind'),
      lane: sql.placeholder('lane'),
      payload: sql.placeholder('payload'),
      subject: sql.placeholder('subject'),
      subjectId: sql.placeholder('subjectId'),
      runAt: sql.placeholder('runAt'),
      status: 'pending',
    })
    .prepare(),
)

export function enqueueTask<Payload>(
  context: Context,
  { kind, lane }: OutboxTask<Payload>,
  payload: NoInfer<Payload>,
  subject?: Subject,
): void {
  getInsertRow(context).run({
    kind,
    lane,
    payload,
    subject: subject ?? null,
    subjectId: subject?.id ?? null,
    runAt: context.clock.now(),
  })
  publishEvent(context, 'outbox:added', { lane })
}

export function claimDueRows(
  context: Context,
  lane: OutboxLane,
  limit: number,
): OutboxRow[] {
  const now = context.clock.now()
  const dueIds = context.db
    .select({ id: outbox.id })
    .from(outbox)
    .where(
      and(
        eq(outbox.lane, lane),
        eq(outbox.status, 'pending'),
        lte(outbox.runAt, now),
      ),
    )
    .orderBy(outbox.runAt, outbox.id)
    .limit(limit)
  return context.db
    .update(outbox)
    .set({
      runAt: now + CLAIM_TIMEOUT_MS,
      attemptCount: sql`${outbox.attemptCount} + 1`,
    })
    .where(inArray(outbox.id, dueIds))
    .returning()
    .all()
    .sort((first, second) => first.id - second.id)
}

const getDeleteRow = definePreparedQuery((db) =>
  db
    .delete(outbox)
    .where(eq(outbox.id, sql.placeholder('id')))
    .prepare(),
)

export function completeRow(context: Context, row: OutboxRow): void {
  getDeleteRow(context).run({ id: row.id })
}

/** Schedules a retry, or marks the row failed when none is left. */
export function recordRowFailure(
  context: Context,
  row: OutboxRow,
  failure: { message: string; isRetryable: boolean },
): OutboxRow['status'] {
  const delayMs = failure.isRetryable
    ? RETRY_DELAYS_MS[row.attemptCount - 1]
    : undefined
  const status = delayMs === undefined ? 'failed' : 'pending'
  context.db
    .update(outbox)
    .set({
      status,
      lastError: failure.message,
      runAt: context.clock.now() + (delayMs ?? 0),
    })
    .where(eq(outbox.id, row.id))
    .run()
  return status
}

/** Gives the failed rows about `subjectId` a new series of attempts. */
export function retryFailedRows(context: Context, subjectId: string): void {
  const rows = context.db
    .update(outbox)
    .set({ status: 'pending', attemptCount: 0, runAt: context.clock.now() })
    .where(matchSubjectRows(subjectId, 'failed'))
    .returning({ lane: outbox.lane })
    .all()
  for (const lane of new Set(rows.map((row) => row.lane)))
    publishEvent(context, 'outbox:added', { lane })
}

export function discardFailedRows(context: Context, subjectId: string): void {
  context.db.delete(outbox).where(matchSubjectRows(subjectId, 'failed')).run()
}

export function listFailedRows(
  context: Context,
  subjectId: string,
): OutboxRow[] {
  return context.db
    .select()
    .from(outbox)
    .where(matchSubjectRows(subjectId, 'failed'))
    .all()
}

export function hasOutboxRows(
  context: Context,
  subjectId: string,
  status: OutboxRow['status'],
): boolean {
  return hasRows(context, outbox, matchSubjectRows(subjectId, status))
}

function matchSubjectRows(
  subjectId: string,
  status: OutboxRow['status'],
): SQL | undefined {
  return and(eq(outbox.subjectId, subjectId), eq(outbox.status, status))
}

/** A row with a subject stays until the seller resends or dismisses it. */
export function deleteExpiredFailedRows(context: Context): void {
  context.db
    .delete(outbox)
    .where(
      and(
        inArray(outbox.lane, OUTBOX_LANES),
        eq(outbox.status, 'failed'),
        lte(outbox.runAt, context.clock.now() - FAILED_ROW_RETENTION_MS),
        isNull(outbox.subjectId),
      ),
    )
    .run()
}
