import { spawn, type ChildProcess } from 'node:child_process'
import { randomInt } from 'node:crypto'
import { once } from 'node:events'
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { setTimeout as delay } from 'node:timers/promises'
import type { Context } from '../src/context.js'
import { openDatabase } from '../src/db/connection.js'
import { parseEnvironment } from '../src/environment/index.js'
import { createEventBus } from '../src/lib/event-bus.js'
import { createLogger } from '../src/lib/logger.js'
import { HYPERSWITCH_ACCOUNT } from './stand-ins/card/state.js'
import { LOOPBACK_HOST, startLoopbackServer } from './stand-ins/http.js'
import { startStandIns, type StandIns } from './stand-ins/index.js'
import { DARAJA_ACCOUNT } from './stand-ins/mpesa/state.js'
import { OPERATOR_EMAIL } from './test-logins.js'

/** Below the ephemeral ports of Linux, macOS and Windows. */
const MIN_PORT = 20_000
const MAX_PORT = 32_767

/** The production entry point in a child process, with a database file and the stand-ins in this one. */
export interface LocalDeployment {
  url: string
  standIns: StandIns
  /** A second connection to the server's database, for preparing and inspecting data. */
  context: Context
  /** Resolves with the process once it is healthy. It may be called again after `stop`. */
  start: () => Promise<ChildProcess>
  stop: (signal: NodeJS.Signals) => Promise<void>
  close: () => Promise<void>
}

/** `commandArguments` name the entry point: the build, or the source through tsx. */
export async function createLocalDeployment(
  commandArguments: string[],
  command: string = process.execPath,
): Promise<LocalDeployment> {
  const directory = mkdtempSync(path.join(tmpdir(), 'rafu-deployment-'))
  const logPath = path.join(directory, 'server.log')
  const url = await getUnusedUrl()
  const standIns = await startStandIns({
    cardWebhookUrl: `${url}/webhooks/card`,
    filesDirectory: path.join(directory, 'files'),
    now: Date.now,
  })
  const kannel = await startLoopbackServer((_request, response) =>
    response.writeHead(202).end(),
  )
  const env = {
    ...getProviderVariables(standIns, kannel.url),
    PATH: process.env.PATH,
    NODE_ENV: 'production',
    PORT: new URL(url).port,
    PUBLIC_BASE_URL: url,
    DATABASE_PATH: path.join(directory, 'rafu.sqlite'),
    SECRET_KEY: 'local-deployment-secret-key-000000',
    OPERATOR_EMAILS: OPERATOR_EMAIL,
    PRIVACY_POLICY_URL: 'https://legal.rafu.test/privacy',
    TRUST_PROXY: '0',
    RATE_LIMIT_MULTIPLIER: '100000',
  }
  const context: Context = {
    db: openDatabase(env.DATABASE_PATH),
    clock: { now: Date.now },
    providers: standIns.providers,
    events: createEventBus(),
    config: parseEnvironment(env).config,
    logger: createLogger('silent'),
  }
  let child: ChildProcess | undefined

  async function start(): Promise<ChildProcess> {
    const logFile = openSync(logPath, 'a')
    child = spawn(command, commandArguments, {
      env,
      stdio: ['ignore', logFile, logFile],
    })
    closeSync(logFile)
    while (!(await isHealthy(url))) {
      if (child.exitCode !== null)
        throw new Error(
          `The server exited:\n${readFileSync(logPath, 'utf8').slice(-2_000)}`,
        )
      await delay(25)
    }
    return child
  }

  async function stop(signal: NodeJS.Signals): Promise<void> {
    if (child?.kill(signal)) await once(child, 'exit')
  }

  async function close(): Promise<void> {
    await stop('SIGKILL')
    await Promise.all([standIns.close(), kannel.close()])
    context.db.$client.close()
    rmSync(directory, { recursive: true })
  }

  return { url, standIns, context, start, stop, close }
}

/**
 * Callback URLs must stay valid across restarts, so the server cannot choose its own port.
 * While it is down, the system could give an ephemeral port to another test's server.
 */
async function getUnusedUrl(): Promise<string> {
  const port = randomInt(MIN_PORT, MAX_PORT)
  const server = createServer().listen(port)
  const isUnused = await once(server, 'listening').then(
    () => true,
    () => false,
  )
  await once(server.close(), 'close')
  return isUnused ? `http://${LOOPBACK_HOST}:${port}` : getUnusedUrl()
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  )
}

function getProviderVariables(
  { mpesa, card, email }: StandIns,
  kannelUrl: string,
): Record<string, string> {
  return {
    DARAJA_URL: mpesa.baseUrl,
    DARAJA_CONSUMER_KEY: DARAJA_ACCOUNT.consumerKey,
    DARAJA_CONSUMER_SECRET: DARAJA_ACCOUNT.consumerSecret,
    DARAJA_SHORTCODE: DARAJA_ACCOUNT.shortcode,
    DARAJA_PAYOUT_SHORTCODE: DARAJA_ACCOUNT.payoutShortcode,
    DARAJA_PASSKEY: DARAJA_ACCOUNT.passkey,
    DARAJA_INITIATOR_NAME: DARAJA_ACCOUNT.initiatorName,
    DARAJA_SECURITY_CREDENTIAL: DARAJA_ACCOUNT.securityCredential,
    HYPERSWITCH_URL: card.baseUrl,
    HYPERSWITCH_API_KEY: HYPERSWITCH_ACCOUNT.apiKey,
    HYPERSWITCH_WEBHOOK_SECRET: HYPERSWITCH_ACCOUNT.webhookSecret,
    KANNEL_URL: kannelUrl,
    KANNEL_USERNAME: 'rafu',
    KANNEL_PASSWORD: 'stand-in-password',
    KANNEL_SENDER_ID: 'RAFU',
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(email.port),
    SMTP_SECURITY: 'none',
    SMTP_FROM_ADDRESS: 'hello@rafu.test',
  }
}
