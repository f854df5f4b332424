import { setTimeout as delay } from 'node:timers/promises'
import type { Context } from '../context.js'
import type { OutboxRow } from '../db/schema/messaging.js'
import { runTransaction } from '../db/transaction.js'
import {
  claimDueRows,
  completeRow,
  OUTBOX_LANES,
  recordRowFailure,
  type OutboxLane,
} from '../modules/outbox/outbox.js'
import { ProviderError } from '../providers/provider-error.js'
import type { TaskHandler } from './job.js'
import { TASK_HANDLERS } from './task-handler-list.js'

/** Rows of one batch run concurrently and share their commits. */
const BATCH_SIZES: Record<OutboxLane, number> = {
  sms: 10,
  email: 5,
  task: 50,
  bulk: 2,
}

/** Leaves the event loop to requests between batches, and lets the next batch fill. */
const BATCH_PAUSE_MS = 20
const POLL_INTERVAL_MS = 5_000

const handlersByKind = new Map(
  TASK_HANDLERS.map((handler) => [handler.kind, handler]),
)

/** Handles every due row, including the rows that the handlers add. */
export async function drainOutbox(context: Context): Promise<void> {
  let rowCounts: number[]
  do {
    rowCounts = await Promise.all(
      OUTBOX_LANES.map((lane) => processBatch(context, lane)),
    )
  } while (rowCounts.some((rowCount) => rowCount > 0))
}

/** Returns a function that stops the worker once its current batches end. */
export function startOutboxWorker(context: Context): () => Promise<void> {
  const activeRuns = new Map<OutboxLane, Promise<void>>()
  let isStopped = false

  async function drainLane(lane: OutboxLane): Promise<void> {
    try {
      do await delay(BATCH_PAUSE_MS)
      while (!isStopped && (await processBatch(context, lane)) > 0)
    } catch (error) {
      context.logger.error({ err: error, lane }, 'Outbox batch failed')
    } finally {
      activeRuns.delete(lane)
    }
  }

  function startLane({ lane }: { lane: OutboxLane }): void {
    if (!activeRuns.has(lane)) activeRuns.set(lane, drainLane(lane))
  }

  function startAllLanes(): void {
    for (const lane of OUTBOX_LANES) startLane({ lane })
  }

  context.events.on('outbox:added', startLane)
  const pollTimer = setInterval(startAllLanes, POLL_INTERVAL_MS)
  startAllLanes()

  return async () => {
    isStopped = true
    clearInterval(pollTimer)
    context.events.off('outbox:added', startLane)
    await Promise.all(activeRuns.values())
  }
}

async function processBatch(
  context: Context,
  lane: OutboxLane,
): Promise<number> {
  const rows = claimDueRows(context, lane, BATCH_SIZES[lane])
  if (rows.length === 0) return 0
  const outcomes = await Promise.all(
    rows.map((row) => runHandler(context, row)),
  )
  runTransaction(context, () => {
    for (const recordOutcome of outcomes) recordOutcome()
  })
  return rows.length
}

/** Returns the writes that record the outcome. */
async function runHandler(
  context: Context,
  row: OutboxRow,
): Promise<() => void> {
  const handler: TaskHandler | undefined = handlersByKind.get(row.kind)
  try {
    if (!handler)
      throw new Error(`No handler exists for outbox kind ${row.kind}`)
    await handler.run(context, row.payload)
    return () => {
      completeRow(context, row)
      runCallback(context, row, handler.onSuccess)
    }
  } catch (error) {
    context.logger.warn(
      { err: error, kind: row.kind, attemptCount: row.attemptCount },
      'Outbox task failed',
    )
    const isRetryable = !(
      error instanceof ProviderError && error.kind === 'rejected'
    )
    return () => {
      const status = recordRowFailure(context, row, {
        message: String(error),
        isRetryable,
      })
      if (status === 'pending') return
      context.logger.error(
        { rowId: row.id, kind: row.kind },
        'Outbox task failed permanently',
      )
      runCallback(context, row, handler?.onFailure)
    }
  }
}

/** A throw must not roll back the batch's outcomes, or its messages would be sent again. */
function runCallback(
  context: Context,
  row: OutboxRow,
  callback: TaskHandler['onSuccess' | 'onFailure'],
): void {
  if (!callback) return
  try {
    runTransaction(context, () => callback(context, row.payload, row.subject))
  } catch (error) {
    context.logger.error(
      { err: error, kind: row.kind },
      'Outbox callback failed',
    )
  }
}
