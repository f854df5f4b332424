import { sql, type Placeholder } from 'drizzle-orm'
import type { Database } from './connection.js'

/**
 * Builds a statement once per database. Building and compiling a query costs
 * several times more than running it, so hot paths use this with `sql.placeholder`.
 */
export function definePreparedQuery<Statement>(
  prepare: (db: Database) => Statement,
): (context: { db: Database }) => Statement {
  const statements = new WeakMap<Database, Statement>()
  return ({ db }) => {
    let statement = statements.get(db)
    if (!statement) {
      statement = prepare(db)
      statements.set(db, statement)
    }
    return statement
  }
}

/** For `limit` in a prepared query: drizzle binds a number, and SQLite recompiles a statement whenever its LIMIT is bound. */
export function toLiteralLimit(rowCount: number): Placeholder {
  return sql.raw(String(rowCount)) as unknown as Placeholder
}
