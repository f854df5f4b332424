import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import supertest from 'supertest'
import { onTestFinished } from 'vitest'
import { seedDemoData } from '../../dev/seed/index.js'
import { startStandIns, type StandIns } from '../../dev/stand-ins/index.js'
import { createAdjustableClock } from '../../dev/test-clock.js'
import { OPERATOR_EMAIL } from '../../dev/test-logins.js'
import type { Config } from '../../src/config.js'
import { openDatabase } from '../../src/db/connection.js'
import { drainOutbox } from '../../src/jobs/outbox-worker.js'
import { runDueWork } from '../../src/jobs/run-jobs.js'
import { createEventBus } from '../../src/lib/event-bus.js'
import { createLogger } from '../../src/lib/logger.js'
import { createSocketPushSender } from '../../src/providers/push/socket-push-sender.js'
import { startServer } from '../../src/server.js'

/** Wednesday 10 March 2027, 12:00 in Nairobi. */
export const TEST_START_TIME = Date.parse('2027-03-10T09:00:00Z')

export { OPERATOR_EMAIL }

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

/** The real app on an empty in-memory database, closed when the test ends. */
export async function createTestServer(config: Partial<Config> = {}) {
  const server = await startTestServer(config)
  onTestFinished(server.close)
  return server
}

/** The clock is fixed, and jobs and the outbox run only when the test calls them. */
export async function startTestServer(config: Partial<Config> = {}) {
  const clock = createAdjustableClock(() => TEST_START_TIME)
  const filesDirectory = await mkdtemp(join(tmpdir(), 'rafu-test-'))
  let standIns!: StandIns

  const { port, context, close } = await startServer({
    port: 0,
    host: '127.0.0.1',
    runsWorkers: false,
    createContext: async (boundPort) => {
      const publicBaseUrl = `http://127.0.0.1:${boundPort}`
      const events = createEventBus()
      standIns = await startStandIns({
        cardWebhookUrl: `${publicBaseUrl}/webhooks/card`,
        filesDirectory,
        now: clock.now,
      })
      standIns.push.forwardTo(createSocketPushSender(events))
      return {
        db: openDatabase(':memory:'),
        clock,
        events,
        providers: { ...standIns.providers },
        logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
        config: {
          publicBaseUrl,
          secretKey: 'test-secret-key',
          operatorEmails: [OPERATOR_EMAIL],
          privacyPolicyUrl: 'https://legal.rafu.test/privacy',
          trustProxy: 0,
          rateLimitMultiplier: 1,
          ...config,
        },
      }
    },
  })
  const url = `http://127.0.0.1:${port}`
  const { mpesa, card, sms, email, push } = standIns

  return {
    url,
    context,
    clock,
    mpesa,
    card,
    sms,
    email,
    push,
    seedDemoData: async () => {
      await seedDemoData(context, standIns, clock)
      standIns.reset()
    },
    /** Signed out, without cookies. */
    http: supertest(url),
    /** Keeps cookies between requests. */
    createBrowser: () => supertest.agent(url),
    drainOutbox: () => drainOutbox(context),
    /** Advances the clock by `durationMs`, then runs every job and the outbox. */
    runJobs: (durationMs = 0) => {
      clock.advance(durationMs)
      return runDueWork(context)
    },
    close: async () => {
      await close()
      await standIns.close()
      context.db.$client.close()
      await rm(filesDirectory, { recursive: true })
    },
  }
}
