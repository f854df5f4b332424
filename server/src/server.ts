import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import type { Router } from 'express'
import { createApp } from './app.js'
import type { Context } from './context.js'
import { createHttpServer } from './http-server.js'
import { startOutboxWorker } from './jobs/outbox-worker.js'
import { startScheduler } from './jobs/scheduler.js'
import { createSocketServer } from './realtime/socket-server.js'

/** How long open requests may take once the server is closing. */
const DRAIN_TIMEOUT_MS = 20_000
const IDLE_CHECK_INTERVAL_MS = 50

interface ServerOptions {
  port: number
  host?: string
  /** Receives the bound port, which differs from `port` when that is 0. */
  createContext: (port: number) => Promise<Context>
  /** Mounted before the application's own routes. */
  createDevRouter?: (context: Context) => Router
  /** Whether the scheduler and the outbox worker run by themselves. */
  runsWorkers: boolean
}

export interface RunningServer {
  port: number
  context: Context
  /** Waits for open requests and running jobs. The database stays open. */
  close: () => Promise<void>
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const { httpServer, attachApp } = createHttpServer()
  await once(httpServer.listen(options.port, options.host), 'listening')
  const { port } = httpServer.address() as AddressInfo

  const context = await options.createContext(port)
  attachApp(createApp(context, options.createDevRouter?.(context)))
  const io = createSocketServer(context, httpServer)
  const stopFunctions = options.runsWorkers
    ? [startScheduler(context), startOutboxWorker(context)]
    : []

  async function close(): Promise<void> {
    const drainTimer = setTimeout(
      () => httpServer.closeAllConnections(),
      DRAIN_TIMEOUT_MS,
    )
    // A keep-alive connection stays open after its last response, and would delay the close.
    const idleTimer = setInterval(
      () => httpServer.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    )
    await Promise.all([io.close(), ...stopFunctions.map((stop) => stop())])
    clearTimeout(drainTimer)
    clearInterval(idleTimer)
  }

  return { port, context, close }
}
