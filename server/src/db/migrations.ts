import { fileURLToPath } from 'node:url'
import type { BetterSQLite3Database } from 'drizzle-orm/better-sqlite3'
import { migrate } from 'drizzle-orm/better-sqlite3/migrator'
import { sql } from 'drizzle-orm'

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
)

export function runMigrations(
  db: BetterSQLite3Database,
  migrationsDirectory: string = MIGRATIONS_DIRECTORY,
): void {
  // A table rebuild would delete child rows by cascade, and the pragma in a
  // migration file has no effect inside the migrator's transaction.
  db.run(sql`PRAGMA foreign_keys = OFF`)
  const changeCount = countChanges(db)
  migrate(db, { migrationsFolder: migrationsDirectory })
  if (countChanges(db) > changeCount) assertForeignKeys(db)
  db.run(sql`PRAGMA foreign_keys = ON`)
}

/** Rises with every applied migration, since the migrator inserts a row for each. */
function countChanges(db: BetterSQLite3Database): number {
  return db.get<{ count: number }>(sql`select total_changes() as count`).count
}

/** Reads every row of the database. */
function assertForeignKeys(db: BetterSQLite3Database): void {
  const violations = db.all(sql`PRAGMA foreign_key_check`)
  if (violations.length > 0) {
    throw new Error(
      `Migrations left ${violations.length} foreign key violations`,
    )
  }
}
