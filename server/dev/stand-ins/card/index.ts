import express, { type Router } from 'express'
import type { CardProvider } from '../../../src/providers/card/card-provider.js'
import { createHyperswitchProvider } from '../../../src/providers/card/hyperswitch-provider.js'
import type { AutomaticAnswers } from '../automatic-answers.js'
import { ADAPTER_TIMEOUT_MS, startLoopbackServer } from '../http.js'
import { createModeControls, type ModeControls } from '../mode.js'
import type { StandIn } from '../stand-in.js'
import { createCardFormRouter } from './card-form.js'
import { createCardControls, type CardControls } from './controls.js'
import { createHyperswitchApi } from './hyperswitch-api.js'
import {
  createCardState,
  HYPERSWITCH_ACCOUNT,
  type CardState,
} from './state.js'

export type CardStandIn = CardControls &
  ModeControls &
  Readonly<Pick<CardState, 'payments' | 'refunds' | 'disputes'>> & {
    readonly baseUrl: string
    readonly formRouter: Router
  }

export interface CardStandInOptions {
  cardWebhookUrl: string
  /** Where the caller mounts `card.formRouter`. By default the form is on the stand-in's own port. */
  cardFormUrl?: string
  now: () => number
}

const FORM_PATH = '/payment_link/rafu'

export async function startCardStandIn(
  { cardWebhookUrl, cardFormUrl, now }: CardStandInOptions,
  automaticAnswers: AutomaticAnswers,
): Promise<StandIn<CardProvider, CardStandIn>> {
  const state = createCardState()
  const controls = {
    ...createCardControls(state, cardWebhookUrl, now),
    ...createModeControls(),
  }
  const formRouter = createCardFormRouter(state, controls, now)
  const app = express()
  const server = await startLoopbackServer(app)
  const formUrl = cardFormUrl ?? server.url + FORM_PATH
  app.use(FORM_PATH, formRouter)
  app.use(
    createHyperswitchApi({ state, controls, automaticAnswers, formUrl, now }),
  )

  return {
    provider: createHyperswitchProvider({
      ...HYPERSWITCH_ACCOUNT,
      baseUrl: server.url,
      checkoutOrigin: new URL(formUrl).origin,
      timeoutMs: ADAPTER_TIMEOUT_MS,
    }),
    controls: Object.assign(state, controls, {
      baseUrl: server.url,
      formRouter,
    }),
    reset: () => Object.assign(state, createCardState()),
    close: server.close,
  }
}
