import { MINUTE_MS } from '../../src/lib/dates.js'
import type { TestServer } from './test-server.js'

export async function listTexts(server: TestServer, phone: string) {
  await server.drainOutbox()
  return server.sms.messages
    .filter(({ to }) => to === phone)
    .map(({ text }) => text)
}

/** Runs the outbox now, and again after each of its retry delays. */
export async function exhaustRetries(server: TestServer) {
  for (const delayMinutes of [0, 1, 1, 5, 15])
    await server.runJobs(delayMinutes * MINUTE_MS)
}

/** Fails every queued text through all its retries. */
export async function failQueuedTexts(server: TestServer) {
  server.sms.setMode('down')
  await exhaustRetries(server)
  server.sms.setMode('up')
}
