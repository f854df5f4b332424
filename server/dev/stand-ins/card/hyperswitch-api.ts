import express, {
  Router,
  type ErrorRequestHandler,
  type Response,
} from 'express'
import { z, ZodError } from 'zod'
import type { AutomaticAnswers } from '../automatic-answers.js'
import { sendJsonInMode, type ModeControls } from '../mode.js'
import type { CardControls } from './controls.js'
import { formatPayment, formatRefund } from './resources.js'
import {
  findCardPayment,
  HYPERSWITCH_ACCOUNT,
  type CardPayment,
  type CardRefund,
  type CardState,
} from './state.js'

interface HyperswitchApiOptions {
  state: CardState
  controls: CardControls & ModeControls
  automaticAnswers: AutomaticAnswers
  formUrl: string
  now: () => number
}

const idSchema = z.string().min(1).max(64)

const paymentRequestSchema = z.object({
  payment_id: idSchema,
  amount: z.int().positive(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  description: z.string().max(255).default(''),
  payment_link: z.literal(true),
  confirm: z.literal(false).optional(),
  return_url: z.url().max(2048),
  session_expiry: z.int().min(60).max(7_890_000).default(900),
})

const refundRequestSchema = z.object({
  refund_id: idSchema,
  payment_id: idSchema,
  amount: z.int().positive(),
})

export function createHyperswitchApi(options: HyperswitchApiOptions): Router {
  const { state, controls, automaticAnswers, formUrl, now } = options
  const router = Router()
  const findRefund = (refundId: string): CardRefund | undefined =>
    state.refunds.find((refund) => refund.refundId === refundId)

  router.use(express.json(), (request, response, next) => {
    if (controls.getMode() === 'down')
      response.status(429).send('Too Many Requests')
    else if (request.headers['api-key'] === HYPERSWITCH_ACCOUNT.apiKey) next()
    else
      sendError(
        response,
        401,
        'IR_01',
        'API key not provided or invalid API key used',
      )
  })

  router.post('/payments', (request, response) => {
    const body = paymentRequestSchema.parse(request.body)
    if (findCardPayment(state, body.payment_id)) {
      return sendError(
        response,
        400,
        'HE_01',
        'The payment with the specified payment_id already exists',
      )
    }
    const payment: CardPayment = {
      paymentRef: body.payment_id,
      amount: body.amount,
      amountReceived: null,
      currency: body.currency,
      description: body.description,
      returnUrl: body.return_url,
      checkoutUrl: `${formUrl}/${encodeURIComponent(body.payment_id)}`,
      expiresAt: now() + body.session_expiry * 1000,
      status: 'requires_payment_method',
    }
    state.payments.push(payment)
    sendJsonInMode(response, controls.getMode(), formatPayment(payment))
  })

  router.get('/payments/:paymentRef', (request, response) => {
    const payment = findCardPayment(state, request.params.paymentRef)
    if (!payment)
      return sendError(
        response,
        404,
        'HE_02',
        'Payment does not exist in our records',
      )
    sendJsonInMode(response, controls.getMode(), formatPayment(payment))
  })

  router.post('/refunds', (request, response) => {
    const body = refundRequestSchema.parse(request.body)
    if (findRefund(body.refund_id))
      return sendError(response, 400, 'HE_01', 'Duplicate refund request')

    const payment = findCardPayment(state, body.payment_id)
    // A development database holds payments from before this process started, which stay refundable.
    if (!payment && !automaticAnswers.isEnabled) {
      return sendError(
        response,
        404,
        'HE_02',
        'Payment does not exist in our records',
      )
    }
    if (payment && body.amount > getRefundableAmount(state, payment)) {
      return sendError(
        response,
        400,
        'IR_13',
        'The refund amount exceeds the amount captured',
      )
    }
    const refund: CardRefund = {
      refundId: body.refund_id,
      paymentRef: body.payment_id,
      amount: body.amount,
      status: state.initialRefundStatus,
    }
    state.refunds.push(refund)
    automaticAnswers.scheduleAnswer(async () => {
      if (refund.status === 'pending') await controls.completeRefund(refund)
    })
    sendJsonInMode(response, controls.getMode(), formatRefund(refund))
  })

  router.get('/refunds/:refundId', (request, response) => {
    const refund = findRefund(request.params.refundId)
    if (!refund)
      return sendError(
        response,
        404,
        'HE_02',
        'Refund does not exist in our records',
      )
    sendJsonInMode(response, controls.getMode(), formatRefund(refund))
  })

  router.use(handleValidationError)
  return router
}

function getRefundableAmount(state: CardState, payment: CardPayment): number {
  return state.refunds
    .filter(
      (refund) =>
        refund.paymentRef === payment.paymentRef && refund.status !== 'failed',
    )
    .reduce(
      (remainder, refund) => remainder - refund.amount,
      payment.amountReceived ?? 0,
    )
}

const handleValidationError: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (error instanceof ZodError)
    sendError(response, 400, 'IR_06', z.prettifyError(error))
  else next(error)
}

function sendError(
  response: Response,
  status: number,
  code: string,
  message: string,
): void {
  response
    .status(status)
    .json({ error: { type: 'invalid_request', message, code } })
}
