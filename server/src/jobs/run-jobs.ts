import type { Context } from '../context.js'
import { JOBS } from './job-list.js'
import { drainOutbox } from './outbox-worker.js'

/** Runs every job once at the clock's current time, then the outbox. */
export async function runDueWork(context: Context): Promise<void> {
  for (const job of JOBS) await job.run(context)
  await drainOutbox(context)
}
