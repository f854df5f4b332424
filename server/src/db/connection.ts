import Sqlite from 'better-sqlite3'
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3'
import { runMigrations } from './migrations.js'

export type Database = BetterSQLite3Database & { $client: Sqlite.Database }

/** Opens the file at `path`, or `:memory:`, without migrating it. */
export function connectDatabase(path: string): Database {
  const client = new Sqlite(path)
  client.pragma('journal_mode = WAL')
  client.pragma('synchronous = FULL')
  // Savepoints keep their journal in temporary storage, which needs no durability.
  client.pragma('temp_store = MEMORY')
  return drizzle({ client, casing: 'snake_case' })
}

export function openDatabase(path: string): Database {
  const db = connectDatabase(path)
  runMigrations(db)
  return db
}
