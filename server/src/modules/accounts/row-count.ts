import { and, count, sql, type SQL } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { Context } from '../../context.js'

export const MAX_ROW_COUNT = 1_000

/** Stops at MAX_ROW_COUNT, so that the cost does not grow with the business. */
export function countRows(
  context: Context,
  table: SQLiteTable,
  ...conditions: (SQL | undefined)[]
): number {
  const matches = context.db
    .select({ marker: sql`1` })
    .from(table)
    .where(and(...conditions))
    .limit(MAX_ROW_COUNT)
    .as('matches')
  return (
    context.db.select({ rowCount: count() }).from(matches).get()?.rowCount ?? 0
  )
}
