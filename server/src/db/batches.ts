import pLimit from 'p-limit'
import type { Context } from '../context.js'
import { runGroupedTransaction } from './group-commit.js'
import { runSavepoint, runTransaction } from './transaction.js'

const ROWS_PER_COMMIT = 20

/**
 * Runs `callback` for each row in its own savepoint, and serves requests between
 * commits. A row can change meanwhile, so `callback` must read it again. A row
 * that throws blocks no other: the errors are thrown at the end.
 */
export async function runInBatches<Row>(
  context: Context,
  rows: Row[],
  callback: (row: Row) => void,
): Promise<void> {
  const limitConcurrency = pLimit(ROWS_PER_COMMIT)
  throwRejections(
    await Promise.allSettled(
      rows.map((row) =>
        limitConcurrency(() =>
          runGroupedTransaction(context, () => callback(row)),
        ),
      ),
    ),
  )
}

/**
 * Like `runInBatches`, but in one synchronous commit, so no row changes after it
 * was listed. It blocks every request, so the caller must limit `rows`.
 */
export function runBatchTransaction<Row>(
  context: Context,
  rows: Row[],
  callback: (row: Row) => void,
): void {
  if (rows.length === 0) return
  throwRejections(
    runTransaction(context, () =>
      rows.map((row) => runSavepoint(context, () => callback(row))),
    ),
  )
}

/** Throws the errors of the rows that failed, together. */
function throwRejections(outcomes: PromiseSettledResult<void>[]): void {
  const errors = outcomes.flatMap((outcome) =>
    outcome.status === 'rejected' ? [outcome.reason] : [],
  )
  if (errors.length > 0)
    throw new AggregateError(
      errors,
      `${errors.length} of ${outcomes.length} rows failed`,
    )
}
