import { setTimeout as delay } from 'node:timers/promises'
import type { Response } from 'express'
import { ProviderError } from '../../src/providers/provider-error.js'

/**
 * `down` refuses a request without acting on it. `slow` and `garbage` act on it, and then lose or
 * corrupt the response, so the caller cannot know the outcome.
 */
export const STAND_IN_MODES = ['up', 'down', 'slow', 'garbage'] as const

export type StandInMode = (typeof STAND_IN_MODES)[number]

export interface ModeControls {
  getMode(): StandInMode
  setMode(mode: StandInMode): void
}

/**
 * `slow` drops the connection after this delay. A short adapter timeout would give the same error
 * kind, but would also fail healthy requests on a busy machine.
 */
export const SLOW_MODE_DELAY_MS = 150

export function createModeControls(): ModeControls {
  let currentMode: StandInMode = 'up'
  return {
    getMode: () => currentMode,
    setMode(mode) {
      currentMode = mode
    },
  }
}

export function sendJsonInMode(
  response: Response,
  mode: StandInMode,
  body: object,
  status = 200,
): void {
  if (mode === 'slow') {
    setTimeout(() => response.destroy(), SLOW_MODE_DELAY_MS)
  } else if (mode === 'garbage') {
    response
      .type('html')
      .send('<html><body>Request unsuccessful.</body></html>')
  } else {
    response.status(status).json(body)
  }
}

/** Applies `mode` to a stand-in that has no network layer. */
export async function deliverInMode(
  mode: StandInMode,
  deliver: () => unknown,
): Promise<void> {
  if (mode === 'down')
    throw new ProviderError('unavailable', 'Stand-in mode is "down"')
  await deliver()
  if (mode === 'slow') await delay(SLOW_MODE_DELAY_MS)
  if (mode !== 'up')
    throw new ProviderError('unknown_outcome', `Stand-in mode is "${mode}"`)
}
