import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { buffer } from 'node:stream/consumers'
import { onTestFinished } from 'vitest'
import { startLoopbackServer } from '../../dev/stand-ins/http.js'
import { startStandIns } from '../../dev/stand-ins/index.js'

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'rafu-test-'))
  onTestFinished(() => rm(directory, { recursive: true, force: true }))
  return directory
}

/** Records each request. `respond` returns `{ status, body, headers }`, or null to never answer. */
export async function startRecordingServer(respond = () => ({ status: 200 })) {
  const requests = []
  const server = await startLoopbackServer(async (request, response) => {
    const rawBody = await buffer(request)
    const recordedRequest = {
      url: new URL(request.url, server.url),
      headers: request.headers,
      rawBody,
      body: rawBody.length > 0 ? JSON.parse(rawBody.toString()) : undefined,
    }
    requests.push(recordedRequest)
    const answer = respond(recordedRequest)
    if (!answer) return
    const { status, headers, body = '' } = answer
    response
      .writeHead(status, headers)
      .end(typeof body === 'string' ? body : JSON.stringify(body))
  })
  onTestFinished(server.close)
  return { ...server, requests }
}

/** The stand-ins, with a recording server in place of Rafu to receive their callbacks. */
export async function startProviderFixture() {
  const clock = { time: Date.parse('2027-01-10T09:00:00Z') }
  const receiver = await startRecordingServer()
  const standIns = await startStandIns({
    cardWebhookUrl: `${receiver.url}/card`,
    filesDirectory: await createTemporaryDirectory(),
    now: () => clock.time,
  })
  onTestFinished(standIns.close)
  return {
    ...standIns,
    clock,
    receiver,
    resultUrls: {
      resultUrl: `${receiver.url}/result`,
      timeoutUrl: `${receiver.url}/timeout`,
    },
    getLatestCallback: () => receiver.requests.at(-1),
  }
}
