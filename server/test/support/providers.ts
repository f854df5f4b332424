import { buffer } from 'node:stream/consumers'
import { onTestFinished } from 'vitest'
import { startLoopbackServer } from '../../dev/stand-ins/http.js'
import { startStandIns } from '../../dev/stand-ins/index.js'
import { createTemporaryDirectory } from './temporary-directory.js'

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
export async function setUpProviders() {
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
