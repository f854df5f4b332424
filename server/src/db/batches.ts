import pLimit from 'p-limit'
import type { Context } from '../context.js'
import { runGroupedTransaction } from './group-commit.js'
import { throwRejections } from './transaction.js'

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
