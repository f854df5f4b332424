import { randomBytes, randomUUID } from 'node:crypto'
import express, {
  type ErrorRequestHandler,
  type Express,
  type RequestHandler,
  type Response,
} from 'express'
import { ZodError } from 'zod'
import type { AutomaticAnswers } from '../automatic-answers.js'
import { sendJsonInMode, type ModeControls } from '../mode.js'
import { getResultDescription } from './callback-bodies.js'
import type { MpesaControls } from './controls.js'
import {
  createDarajaGateway,
  sendDarajaError,
  sendRefusal,
} from './daraja-gateway.js'
import {
  b2bRequestSchema,
  b2cRequestSchema,
  promptCredentialsSchema,
  promptRequestSchema,
  reversalRequestSchema,
  statusRequestSchema,
} from './request-schemas.js'
import {
  DARAJA_ACCOUNT,
  type MpesaPrompt,
  type MpesaState,
  type MpesaTransfer,
} from './state.js'

interface TransferFields {
  Amount: number
  ResultURL: string
  QueueTimeOutURL: string
  OriginatorConversationID?: string
  AccountReference?: string
}

export function createDarajaApp(
  state: MpesaState,
  controls: MpesaControls & ModeControls,
  automaticAnswers: AutomaticAnswers,
): Express {
  const app = express()
  app.use(createDarajaGateway(state, controls), express.json())

  function sendAcknowledgement(response: Response, fields: object): void {
    sendJsonInMode(response, controls.getMode(), {
      ResponseCode: '0',
      ResponseDescription: 'Accept the service request successfully.',
      ...fields,
    })
  }

  function acceptTransfer(
    response: Response,
    kind: MpesaTransfer['kind'],
    recipient: string,
    fields: TransferFields,
  ): void {
    const id = fields.OriginatorConversationID ?? randomUUID()
    if (state.transfers.some((transfer) => transfer.id === id)) {
      return sendDarajaError(
        response,
        500,
        '500.002.1001',
        'Duplicate OriginatorConversationID.',
      )
    }
    const transfer: MpesaTransfer = {
      id,
      kind,
      amount: fields.Amount,
      recipient,
      accountNumber: fields.AccountReference ?? null,
      resultUrl: fields.ResultURL,
      timeoutUrl: fields.QueueTimeOutURL,
      status: 'pending',
      receipt: null,
    }
    state.transfers.push(transfer)
    automaticAnswers.scheduleAnswer(async () => {
      if (transfer.status === 'pending')
        await controls.completeTransfer(transfer)
    })
    sendAcknowledgement(response, {
      OriginatorConversationID: id,
      ConversationID: 'AG_stand_in',
    })
  }

  app.post(
    '/mpesa/stkpush/v1/processrequest',
    checkPassword,
    async (request, response) => {
      const body = promptRequestSchema.parse(request.body)
      const prompt: MpesaPrompt = {
        checkoutRequestId: `ws_CO_${randomBytes(10).toString('hex')}`,
        phone: body.PhoneNumber,
        amount: body.Amount,
        reference: body.AccountReference,
        description: body.TransactionDesc,
        callbackUrl: body.CallBackURL,
        resultCode: null,
        receipt: null,
      }
      state.prompts.push(prompt)
      if (state.shouldPayNextPromptEarly) {
        state.shouldPayNextPromptEarly = false
        await controls.pay(prompt)
      }
      sendAcknowledgement(response, {
        MerchantRequestID: 'stand-in',
        CheckoutRequestID: prompt.checkoutRequestId,
      })
    },
  )

  app.post(
    '/mpesa/stkpushquery/v1/query',
    checkPassword,
    (request, response) => {
      const id = String(request.body.CheckoutRequestID)
      state.queries.push(id)
      const prompt = state.prompts.find(
        ({ checkoutRequestId }) => checkoutRequestId === id,
      )
      // A development database holds prompts from before this process started, which have expired.
      if (!prompt && automaticAnswers.isEnabled)
        return sendAcknowledgement(response, { ResultCode: '1019' })
      if (!prompt) return sendInvalidField(response, 'CheckoutRequestID')

      const resultCode = state.queryAnswers.get(id) ?? prompt.resultCode
      // An open prompt is reported in both of Daraja's forms, alternately.
      const queryCount = state.queries.filter(
        (queriedId) => queriedId === id,
      ).length
      if (resultCode === null && queryCount % 2 === 1) {
        const body = {
          requestId: randomUUID(),
          errorCode: '500.001.1001',
          errorMessage: 'The transaction is being processed',
        }
        return sendJsonInMode(response, controls.getMode(), body, 500)
      }
      sendAcknowledgement(response, {
        CheckoutRequestID: id,
        ResultCode: resultCode ?? '4999',
        ResultDesc: getResultDescription(resultCode ?? '4999'),
      })
    },
  )

  app.post('/mpesa/transactionstatus/v1/query', (request, response) => {
    const body = statusRequestSchema.parse(request.body)
    state.statusRequests.push({
      receipt: body.TransactionID,
      resultUrl: body.ResultURL,
      isAnswered: false,
    })
    automaticAnswers.scheduleAnswer(controls.sendStatusResults)
    sendAcknowledgement(response, { OriginatorConversationID: randomUUID() })
  })

  app.post('/mpesa/reversal/v1/request', (request, response) => {
    const body = reversalRequestSchema.parse(request.body)
    acceptTransfer(response, 'reversal', body.TransactionID, body)
  })

  app.post('/mpesa/b2c/v3/paymentrequest', (request, response) => {
    const body = b2cRequestSchema.parse(request.body)
    acceptTransfer(response, 'b2c', body.PartyB, body)
  })

  app.post('/mpesa/b2b/v1/paymentrequest', (request, response) => {
    const body = b2bRequestSchema.parse(request.body)
    acceptTransfer(response, 'b2b', body.PartyB, body)
  })

  app.use((_request, response) =>
    sendDarajaError(response, 404, '404.001.01', 'Resource not found'),
  )
  app.use(handleValidationError)
  return app
}

const checkPassword: RequestHandler = (request, response, next) => {
  const { Password, Timestamp } = promptCredentialsSchema.parse(request.body)
  const expectedPassword =
    DARAJA_ACCOUNT.shortcode + DARAJA_ACCOUNT.passkey + Timestamp
  if (Buffer.from(Password, 'base64').toString() === expectedPassword) next()
  else sendRefusal(response, 'wrong_credentials')
}

const handleValidationError: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (error instanceof ZodError)
    sendInvalidField(response, String(error.issues[0]?.path[0]))
  else next(error)
}

function sendInvalidField(response: Response, fieldName: string): void {
  sendDarajaError(
    response,
    400,
    '400.002.02',
    `Bad Request - Invalid ${fieldName}`,
  )
}
