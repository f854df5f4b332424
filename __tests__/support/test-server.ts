import { spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import path from 'node:path'
import { setTimeout as delay } from 'node:timers/promises'

import axios from 'axios'

const SERVER_DIRECTORY = path.join(__dirname, '../../server')
const START_TIMEOUT_MS = 120_000
export const DAY_MS = 86_400_000

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

/** A JSON client that returns response bodies and throws on an error status. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, url: string, data?: unknown) {
    const response = await axios.request({
      method,
      url: baseUrl + url,
      data,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Idempotency-Key': randomUUID(),
      },
      validateStatus: null,
    })
    if (response.status >= 400) {
      throw new Error(
        `${method} ${url} returned ${response.status}: ${JSON.stringify(response.data)}`,
      )
    }
    return response.data
  }
  return {
    get: (url: string) => sendRequest('GET', url),
    post: (url: string, body?: unknown) => sendRequest('POST', url, body),
    put: (url: string, body?: unknown) => sendRequest('PUT', url, body),
    patch: (url: string, body?: unknown) => sendRequest('PATCH', url, body),
    delete: (url: string, body?: unknown) => sendRequest('DELETE', url, body),
  }
}

/** Polls until `getValue` resolves to a truthy value, and returns it. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 20_000,
) {
  const deadline = Date.now() + timeoutMs
  while (Date.now() < deadline) {
    const value = await getValue()
    if (value) return value
    await delay(100)
  }
  throw new Error(`No value within ${timeoutMs} ms from ${getValue}`)
}

/** Starts the development server on a free port and an in-memory database. */
export async function startTestServer({ isSeeded = false } = {}) {
  const serverProcess = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts'],
    {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        PORT: '0',
        PUBLIC_BASE_URL: undefined,
        DATABASE_PATH: ':memory:',
        SEED: String(isSeeded),
        RATE_LIMIT_MULTIPLIER: '1000',
      },
    },
  )
  const exitEvent = once(serverProcess, 'close')
  async function stop() {
    serverProcess.kill()
    await exitEvent
  }
  let output = ''
  serverProcess.stdout.on('data', (chunk) => (output += chunk))
  serverProcess.stderr.on('data', (chunk) => (output += chunk))

  const port = await waitUntil(() => {
    if (serverProcess.exitCode !== null) {
      throw new Error(
        `The server exited with code ${serverProcess.exitCode}:\n${output}`,
      )
    }
    return output.match(/listening on port (\d+)/)?.[1]
  }, START_TIMEOUT_MS).catch(async (error) => {
    await stop()
    throw error
  })

  const url = `http://127.0.0.1:${port}`
  return { url, api: createApiClient(url), stop, getOutput: () => output }
}
