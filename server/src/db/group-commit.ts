import type { Context } from '../context.js'
import type { Database } from './connection.js'
import {
  runSavepoint,
  runTransaction,
  type Synchronous,
} from './transaction.js'

interface QueuedTransaction {
  /** Runs the callback in a savepoint, and returns the function that reports its result. */
  run: () => () => void
  reject: (error: unknown) => void
}

const queuesByDatabase = new WeakMap<Database, QueuedTransaction[]>()

/**
 * Like `runTransaction`, but the callbacks of one event-loop turn share a
 * commit, and so one disk sync. Each runs in its own savepoint, in call order.
 * The promise settles only after the commit.
 */
export function runGroupedTransaction<Result>(
  context: Context,
  callback: () => Synchronous<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    function run(): () => void {
      const outcome = runSavepoint(context, callback)
      return outcome.status === 'fulfilled'
        ? () => resolve(outcome.value)
        : () => reject(outcome.reason)
    }
    getQueue(context).push({ run, reject })
  })
}

function getQueue(context: Context): QueuedTransaction[] {
  const openQueue = queuesByDatabase.get(context.db)
  if (openQueue) return openQueue
  const queue: QueuedTransaction[] = []
  queuesByDatabase.set(context.db, queue)
  setImmediate(() => commitQueue(context, queue))
  return queue
}

function commitQueue(context: Context, queue: QueuedTransaction[]): void {
  queuesByDatabase.delete(context.db)
  try {
    const reporters = runTransaction(context, () =>
      queue.map(({ run }) => run()),
    )
    for (const reportResult of reporters) reportResult()
  } catch (error) {
    for (const { reject } of queue) reject(error)
  }
}
