import { inArray, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { refunds } from '../../db/schema/payments.js'
import { payouts } from '../../db/schema/payouts.js'
import { transferPauses } from '../../db/schema/transfer-pauses.js'

/**
 * For a backup's copy of the database. The live server goes on to send and
 * settle the open transfers, so in the copy their outcome is unknown.
 */
export function pauseTransfers(
  { db }: Pick<Context, 'db'>,
  backedUpAt: number,
): void {
  db.insert(transferPauses).values({ backedUpAt }).run()
  for (const table of [payouts, refunds]) {
    db.update(table)
      .set({
        status: 'unresolved',
        submittedAt: sql`coalesce(submitted_at, ${backedUpAt})`,
      })
      .where(inArray(table.status, ['queued', 'submitted']))
      .run()
  }
}

/** The time of the restored backup, or null when transfers are not paused. */
export function findPauseTime({ db }: Pick<Context, 'db'>): number | null {
  const pause = db
    .select()
    .from(transferPauses)
    .orderBy(transferPauses.backedUpAt)
    .get()
  return pause?.backedUpAt ?? null
}

export function areTransfersPaused(context: Pick<Context, 'db'>): boolean {
  return findPauseTime(context) !== null
}
