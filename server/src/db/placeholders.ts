import { getTableColumns, sql, type Placeholder } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'

/** One placeholder per column, for a prepared insert that is given whole rows. */
export function getColumnPlaceholders<Table extends SQLiteTable>(
  table: Table,
): Record<keyof Table['$inferSelect'], Placeholder> {
  const entries = Object.keys(getTableColumns(table)).map((name) => [
    name,
    sql.placeholder(name),
  ])
  return Object.fromEntries(entries) as Record<
    keyof Table['$inferSelect'],
    Placeholder
  >
}
