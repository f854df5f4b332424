import type { Context } from '../context.js'
import type { Subject } from '../db/schema/messaging.js'
import type { OutboxTask } from '../modules/outbox/outbox.js'

/** A job finds its own due work from the database and the clock, so running it twice is harmless. */
export interface Job {
  name: string
  intervalSeconds: number
  run: (context: Context) => void | Promise<void>
}

interface TaskCallbacks<Payload> {
  /** Runs at least once. A throw is retried with backoff, unless a provider rejected the request. */
  run: (context: Context, payload: Payload) => void | Promise<void>
  /** Runs in the transaction that deletes the row. */
  onSuccess?: (
    context: Context,
    payload: Payload,
    subject: Subject | null,
  ) => void
  /** Runs in the transaction that marks the row permanently failed. */
  onFailure?: (
    context: Context,
    payload: Payload,
    subject: Subject | null,
  ) => void
}

export type TaskHandler = TaskCallbacks<unknown> & { kind: string }

export function defineTaskHandler<Payload>(
  { kind }: OutboxTask<Payload>,
  callbacks: TaskCallbacks<Payload>,
): TaskHandler {
  return { kind, ...(callbacks as TaskCallbacks<unknown>) }
}
