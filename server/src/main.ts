import { mkdirSync } from 'node:fs'
import path from 'node:path'
import type { Context } from './context.js'
import { openDatabase } from './db/connection.js'
import { parseEnvironment, type Environment } from './environment/index.js'
import { ConfigurationError } from './environment/variables.js'
import { createEventBus } from './lib/event-bus.js'
import { createLogger } from './lib/logger.js'
import { createHyperswitchProvider } from './providers/card/hyperswitch-provider.js'
import { createSmtpSender } from './providers/email/smtp-sender.js'
import { createDiskStorage } from './providers/file-storage/disk-storage.js'
import { createDarajaProvider } from './providers/mpesa/daraja-provider.js'
import { createSocketPushSender } from './providers/push/socket-push-sender.js'
import { createKannelSender } from './providers/sms/kannel-sender.js'
import { startServer } from './server.js'
import { waitForShutdownSignal } from './shutdown-signal.js'

async function runServer(environment: Environment): Promise<void> {
  const { config, storage, daraja, hyperswitch } = environment
  const { host, port, logLevel, runsWorkers } = environment.server
  const logger = createLogger(logLevel)
  const events = createEventBus()
  const email = createSmtpSender(environment.smtp)
  mkdirSync(path.dirname(storage.databasePath), {
    recursive: true,
    mode: 0o700,
  })
  const context: Context = {
    db: openDatabase(storage.databasePath),
    clock: { now: Date.now },
    providers: {
      mpesa: daraja && createDarajaProvider(daraja, Date.now),
      card: hyperswitch && createHyperswitchProvider(hyperswitch),
      sms: createKannelSender(environment.kannel),
      email,
      push: createSocketPushSender(events),
      files: createDiskStorage(storage.filesDirectory),
    },
    events,
    config,
    logger,
  }

  const server = await startServer({
    host,
    port,
    runsWorkers,
    createContext: async () => context,
  })
  const shutdownSignal = waitForShutdownSignal()
  logger.info(
    {
      host,
      port: server.port,
      publicBaseUrl: config.publicBaseUrl,
      hasMpesa: daraja !== null,
      hasCard: hyperswitch !== null,
      runsWorkers,
    },
    'Server listening',
  )

  logger.info({ signal: await shutdownSignal }, 'Server draining')
  await server.close()
  email.close()
  context.db.$client.close()
  logger.info('Server stopped')
}

try {
  await runServer(parseEnvironment(process.env))
} catch (error) {
  if (!(error instanceof ConfigurationError)) throw error
  console.error(error.message)
  process.exitCode = 1
}
