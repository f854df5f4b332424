import { Router } from 'express'
import type { Context } from '../src/context.js'
import { openDatabase } from '../src/db/connection.js'
import { users } from '../src/db/schema/users.js'
import { isLoopbackUrl } from '../src/environment/variables.js'
import { startOutboxWorker } from '../src/jobs/outbox-worker.js'
import { startScheduler } from '../src/jobs/scheduler.js'
import { createEventBus } from '../src/lib/event-bus.js'
import { createLogger } from '../src/lib/logger.js'
import { createSocketPushSender } from '../src/providers/push/socket-push-sender.js'
import { startServer, type RunningServer } from '../src/server.js'
import {
  CARD_FORM_PATH,
  createConsoleRouter,
} from './console/console-router.js'
import { createFilesDirectory, type DevVariables } from './environment.js'
import { LOOPBACK_HOST } from './stand-ins/http.js'
import { startStandIns, type StandIns } from './stand-ins/index.js'
import { createAdjustableClock } from './test-clock.js'
import { OPERATOR_EMAIL } from './test-logins.js'

/** Constant, so that cookies and one-time codes survive a restart. */
const SECRET_KEY = 'rafu-development-secret-key'
const PRIVACY_POLICY_PATH = '/dev/privacy-policy'

/** The real server with the stand-ins and the /dev console. Resolves once an empty database is seeded. */
export async function startDevServer(
  variables: DevVariables,
): Promise<RunningServer> {
  const clock = createAdjustableClock()
  let standIns!: StandIns
  let isReady = false

  async function createContext(port: number): Promise<Context> {
    const loopbackUrl = `http://${LOOPBACK_HOST}:${port}`
    const publicBaseUrl = variables.PUBLIC_BASE_URL ?? loopbackUrl
    const events = createEventBus()
    standIns = await startStandIns({
      cardWebhookUrl: `${loopbackUrl}/webhooks/card`,
      cardFormUrl: `${publicBaseUrl}/dev${CARD_FORM_PATH}`,
      filesDirectory: createFilesDirectory(variables.DATABASE_PATH),
      now: clock.now,
    })
    standIns.push.forwardTo(createSocketPushSender(events))
    return {
      db: openDatabase(variables.DATABASE_PATH),
      clock,
      providers: standIns.providers,
      events,
      config: {
        publicBaseUrl,
        secretKey: SECRET_KEY,
        operatorEmails: [OPERATOR_EMAIL],
        privacyPolicyUrl: publicBaseUrl + PRIVACY_POLICY_PATH,
        trustProxy: 0,
        rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
      },
      logger: createLogger(variables.LOG_LEVEL),
    }
  }

  function createDevRouter(context: Context): Router {
    return (
      Router()
        // Scripts wait on these paths, so they fail until the seed is complete.
        .use(['/health', '/dev'], (_request, response, next) => {
          if (isReady) next()
          else
            response
              .status(503)
              .json({ message: 'The demo data is being seeded' })
        })
        .get(PRIVACY_POLICY_PATH, (_request, response) =>
          response
            .type('text')
            .send('In production, /privacy redirects to PRIVACY_POLICY_URL.'),
        )
        .use(
          '/dev',
          createConsoleRouter({
            context,
            standIns,
            advanceClock: clock.advance,
          }),
        )
    )
  }

  // The console shows sign-in codes, so it is on the network only when PUBLIC_BASE_URL is.
  const isOnNetwork =
    variables.PUBLIC_BASE_URL && !isLoopbackUrl(variables.PUBLIC_BASE_URL)
  const server = await startServer({
    port: variables.PORT,
    host: isOnNetwork ? '0.0.0.0' : LOOPBACK_HOST,
    createContext,
    createDevRouter,
    // They start after the seed, which moves the clock through past weeks.
    runsWorkers: false,
  })
  const { context } = server

  if (variables.SEED && !context.db.select().from(users).limit(1).get()) {
    // Imported on demand, since most starts have nothing to seed.
    const { seedDemoData } = await import('./seed/index.js')
    await seedDemoData(context, standIns, clock)
    standIns.reset()
  }
  standIns.automaticAnswers.isEnabled = true
  const stopWorkers = [startScheduler(context), startOutboxWorker(context)]
  isReady = true

  async function close(): Promise<void> {
    await Promise.all(stopWorkers.map((stopWorker) => stopWorker()))
    standIns.automaticAnswers.cancelAnswers()
    await server.close()
    await standIns.close()
    context.db.$client.close()
  }

  return { ...server, close }
}
