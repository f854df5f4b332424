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
  migrate(db, { migrationsFolder: migrationsDirectory })
  const violations = db.all(sql`PRAGMA foreign_key_check`)
  if (violations.length > 0) {
    throw new Error(
      `Migrations left ${violations.length} foreign key violations`,
    )
  }
  db.run(sql`PRAGMA foreign_keys = ON`)
}
