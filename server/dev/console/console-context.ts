import type { Context } from '../../src/context.js'
import type { StandIns } from '../stand-ins/index.js'

export interface ConsoleContext {
  context: Context
  standIns: StandIns
  advanceClock(durationMs: number): void
}

export const PROVIDER_NAMES = ['mpesa', 'card', 'sms', 'email', 'push'] as const

export type ProviderName = (typeof PROVIDER_NAMES)[number]
