import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'

export const LOOPBACK_HOST = '127.0.0.1'
export const ADAPTER_TIMEOUT_MS = 15_000

export interface LoopbackServer {
  url: string
  close(): Promise<void>
}

export async function startLoopbackServer(
  listener: RequestListener,
): Promise<LoopbackServer> {
  // With no idle timeout, a client never reuses a connection that is being closed.
  const server = createServer({ keepAliveTimeout: 0 }, listener).listen(
    0,
    LOOPBACK_HOST,
  )
  await once(server, 'listening')
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = new Promise((resolve) => server.close(resolve))
      server.closeAllConnections()
      await closed
    },
  }
}

/** Resolves with the HTTP status once the whole response has arrived. */
export async function postCallback(
  url: string,
  body: object,
  headers: Record<string, string> = {},
): Promise<number> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(ADAPTER_TIMEOUT_MS),
  })
  await response.arrayBuffer()
  return response.status
}

export function assertCallbackAccepted(status: number): void {
  if (status >= 300)
    throw new Error(`The server answered the callback with HTTP ${status}`)
}
