import type { Clock } from '../src/context.js'

export interface AdjustableClock extends Clock {
  advance: (durationMs: number) => void
  set: (timestamp: number) => void
}

/** Follows `getBaseTime`, shifted by an offset. A constant base time gives a fixed clock. */
export function createAdjustableClock(
  getBaseTime: () => number = Date.now,
): AdjustableClock {
  let offsetMs = 0
  return {
    now: () => getBaseTime() + offsetMs,
    advance: (durationMs) => {
      offsetMs += durationMs
    },
    set: (timestamp) => {
      offsetMs = timestamp - getBaseTime()
    },
  }
}
