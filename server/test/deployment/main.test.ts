import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { text } from 'node:stream/consumers'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { startLoopbackServer } from '../../dev/stand-ins/http.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { requiredVariables } from './required-variables.js'

const TIMEOUT_MS = 60_000

function spawnServer(variables) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: variables,
  })
  const exitCode = once(child, 'close').then(([code]) => code)
  onTestFinished(async () => {
    child.kill('SIGKILL')
    await exitCode
  })
  const logs = []
  createInterface(child.stdout).on('line', (line) =>
    logs.push(JSON.parse(line)),
  )
  const waitForLog = (message) =>
    vi.waitUntil(() => logs.find(({ msg }) => msg === message), TIMEOUT_MS)
  return { child, waitForLog, exitCode }
}

describe('production entry point', { timeout: TIMEOUT_MS }, () => {
  it('exits with the name of an invalid variable', async () => {
    const { child, exitCode } = spawnServer({
      ...requiredVariables,
      SECRET_KEY: '',
    })

    expect(await text(child.stderr)).toBe(
      'Invalid configuration:\n  SECRET_KEY: is required\n',
    )
    expect(await exitCode).toBe(1)
  })

  it('finishes an open request after SIGTERM', async () => {
    const kannelResponses = []
    const kannel = await startLoopbackServer((_request, response) =>
      kannelResponses.push(response),
    )
    onTestFinished(kannel.close)
    const { child, waitForLog, exitCode } = spawnServer({
      ...requiredVariables,
      PORT: '0',
      KANNEL_URL: kannel.url,
      DATABASE_PATH: path.join(
        await createTemporaryDirectory(),
        'data',
        'rafu.sqlite',
      ),
    })
    const { port } = await waitForLog('Server listening')
    const codeRequest = fetch(`http://127.0.0.1:${port}/auth/code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ identifier: '+254712345678' }),
    })
    const kannelResponse = await vi.waitUntil(
      () => kannelResponses[0],
      TIMEOUT_MS,
    )

    child.kill('SIGTERM')
    await waitForLog('Server draining')
    kannelResponse.writeHead(202).end()

    expect((await codeRequest).ok).toBe(true)
    expect(await exitCode).toBe(0)
  })
})
