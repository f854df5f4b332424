import { randomBytes, randomUUID } from 'node:crypto'
import { Router, type Response } from 'express'
import type { ModeControls } from '../mode.js'
import {
  DARAJA_ACCOUNT,
  REFUSALS,
  type MpesaRefusal,
  type MpesaState,
} from './state.js'

export function sendDarajaError(
  response: Response,
  status: number,
  errorCode: string,
  errorMessage: string,
): void {
  response
    .status(status)
    .json({ requestId: randomUUID(), errorCode, errorMessage })
}

/** What precedes Daraja's products: OAuth, the token check, rate limits and the firewall. */
export function createDarajaGateway(
  state: MpesaState,
  modeControls: ModeControls,
): Router {
  const router = Router()
  const credentials = Buffer.from(
    `${DARAJA_ACCOUNT.consumerKey}:${DARAJA_ACCOUNT.consumerSecret}`,
  )

  router.get('/oauth/v1/generate', (request, response) => {
    if (request.query.grant_type !== 'client_credentials') {
      return sendDarajaError(
        response,
        400,
        '400.008.02',
        'Invalid grant type passed',
      )
    }
    if (
      request.headers.authorization !==
      `Basic ${credentials.toString('base64')}`
    ) {
      return sendDarajaError(
        response,
        400,
        '400.008.01',
        'Invalid Authentication passed',
      )
    }
    state.tokenRequestCount += 1
    state.accessToken = randomBytes(14).toString('hex')
    response.json({ access_token: state.accessToken, expires_in: '3599' })
  })

  router.use((request, response, next) => {
    if (request.method !== 'POST')
      return sendDarajaError(response, 405, '405.001', 'Method Not Allowed')
    if (
      !state.accessToken ||
      request.headers.authorization !== `Bearer ${state.accessToken}`
    ) {
      return sendDarajaError(
        response,
        404,
        '404.001.03',
        'Invalid Access Token',
      )
    }
    const refusal =
      modeControls.getMode() === 'down' ? 'rate_limited' : state.nextRefusal
    state.nextRefusal = null
    if (refusal) return sendRefusal(response, refusal)
    next()
  })

  return router
}

export function sendRefusal(response: Response, refusal: MpesaRefusal): void {
  if (refusal === 'firewall') {
    response
      .status(403)
      .type('html')
      .send('<html><body>Incapsula incident</body></html>')
  } else if (refusal === 'rate_limited') {
    response.status(429).json({
      fault: {
        faultstring: 'Spike arrest violation',
        detail: { errorcode: 'policies.ratelimit.SpikeArrestViolation' },
      },
    })
  } else {
    const [status, errorCode, errorMessage] = REFUSALS[refusal]
    sendDarajaError(response, status, errorCode, errorMessage)
  }
}
