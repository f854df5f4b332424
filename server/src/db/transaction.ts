import type { Context } from '../context.js'
import type { ServerEvents } from '../lib/event-bus.js'
import type { Database } from './connection.js'

/** The writes of an async callback would commit even when it throws. */
export type Synchronous<Result> =
  Result extends Promise<unknown> ? never : Result

const pendingEmitsByDatabase = new WeakMap<Database, (() => void)[]>()

/** Commits the writes of `callback` together. A nested call is a savepoint. */
export function runTransaction<Result>(
  { db }: Context,
  callback: () => Synchronous<Result>,
): Result {
  const outerEmits = pendingEmitsByDatabase.get(db)
  const emits: (() => void)[] = []
  pendingEmitsByDatabase.set(db, emits)
  let result: Result
  try {
    result = db.$client.transaction(callback).immediate()
  } finally {
    if (outerEmits) pendingEmitsByDatabase.set(db, outerEmits)
    else pendingEmitsByDatabase.delete(db)
  }
  for (const emit of emits) runAfterCommit(db, emit)
  return result
}

/** For use inside a transaction, which continues when `callback` throws. */
export function runSavepoint<Result>(
  context: Context,
  callback: () => Synchronous<Result>,
): PromiseSettledResult<Result> {
  try {
    return { status: 'fulfilled', value: runTransaction(context, callback) }
  } catch (error) {
    // SQLite rolls back the whole transaction after errors such as a full disk.
    if (!context.db.$client.inTransaction) throw error
    return { status: 'rejected', reason: error }
  }
}

/** Emits the event after the enclosing transaction commits, and never after a rollback. */
export function publishEvent<Name extends keyof ServerEvents>(
  context: Context,
  name: Name,
  payload: ServerEvents[Name][0],
): void {
  const emitter: NodeJS.EventEmitter = context.events
  runAfterCommit(context.db, () => emitter.emit(name, payload))
}

function runAfterCommit(db: Database, emit: () => void): void {
  const pendingEmits = pendingEmitsByDatabase.get(db)
  if (pendingEmits) pendingEmits.push(emit)
  else emit()
}
