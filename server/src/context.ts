import type { Logger } from 'pino'
import type { Config } from './config.js'
import type { Database } from './db/connection.js'
import type { EventBus } from './lib/event-bus.js'
import type { Providers } from './providers/providers.js'

export interface Clock {
  /** Epoch milliseconds. */
  now(): number
}

export interface Context {
  db: Database
  clock: Clock
  providers: Providers
  events: EventBus
  config: Config
  logger: Logger
}
