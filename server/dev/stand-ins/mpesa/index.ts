import { createDarajaProvider } from '../../../src/providers/mpesa/daraja-provider.js'
import type { MpesaProvider } from '../../../src/providers/mpesa/mpesa-provider.js'
import type { AutomaticAnswers } from '../automatic-answers.js'
import { ADAPTER_TIMEOUT_MS, startLoopbackServer } from '../http.js'
import { createModeControls, type ModeControls } from '../mode.js'
import type { StandIn } from '../stand-in.js'
import { createMpesaControls, type MpesaControls } from './controls.js'
import { createDarajaApp } from './daraja-app.js'
import { createMpesaState, DARAJA_ACCOUNT, type MpesaState } from './state.js'

export type MpesaStandIn = MpesaControls &
  ModeControls & { readonly baseUrl: string } & Readonly<
    Pick<
      MpesaState,
      | 'prompts'
      | 'queries'
      | 'statusRequests'
      | 'transfers'
      | 'tokenRequestCount'
    >
  >

export async function startMpesaStandIn(
  now: () => number,
  automaticAnswers: AutomaticAnswers,
): Promise<StandIn<MpesaProvider, MpesaStandIn>> {
  const state = createMpesaState()
  const controls = {
    ...createMpesaControls(state, now),
    ...createModeControls(),
  }
  const server = await startLoopbackServer(
    createDarajaApp(state, controls, automaticAnswers),
  )
  const config = {
    ...DARAJA_ACCOUNT,
    baseUrl: server.url,
    timeoutMs: ADAPTER_TIMEOUT_MS,
  }
  return {
    provider: createDarajaProvider(config, now),
    controls: Object.assign(state, controls, { baseUrl: server.url }),
    reset: () => Object.assign(state, createMpesaState()),
    close: server.close,
  }
}
