import { count, sql, type SQL } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { Database } from './connection.js'

/** SQLite reads a negative limit as none. */
const NO_LIMIT = -1

/** With `maxCount`, the cost does not grow with the table. */
export function countRows(
  { db }: { db: Database },
  table: SQLiteTable,
  condition: SQL | undefined,
  maxCount: number = NO_LIMIT,
): number {
  const matches = db
    .select({ marker: sql`1` })
    .from(table)
    .where(condition)
    .limit(maxCount)
    .as('matches')
  return db.select({ rowCount: count() }).from(matches).get()?.rowCount ?? 0
}

export function hasRows(
  context: { db: Database },
  table: SQLiteTable,
  condition: SQL | undefined,
): boolean {
  return countRows(context, table, condition, 1) > 0
}
