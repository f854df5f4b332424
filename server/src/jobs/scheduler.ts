import { Cron } from 'croner'
import type { Context } from '../context.js'
import { JOBS } from './job-list.js'
import type { Job } from './job.js'

/** Runs each job at start and then at its interval, never overlapping itself. Returns a function that stops them. */
export function startScheduler(context: Context): () => Promise<void> {
  const activeRuns = new Set<Promise<void>>()

  async function runJob(job: Job): Promise<void> {
    try {
      await job.run(context)
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, 'Job failed')
    }
  }

  const schedules = JOBS.map(
    (job) =>
      new Cron(
        '* * * * * *',
        { interval: job.intervalSeconds, protect: true },
        async () => {
          const run = runJob(job)
          activeRuns.add(run)
          await run
          activeRuns.delete(run)
        },
      ),
  )

  return async () => {
    for (const schedule of schedules) schedule.stop()
    await Promise.all(activeRuns)
  }
}
