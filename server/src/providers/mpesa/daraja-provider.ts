import { z } from 'zod'
import { parseResponseBody } from '../provider-request.js'
import {
  createDarajaClient,
  createDarajaError,
  type DarajaClientConfig,
} from './daraja-client.js'
import {
  convertToMsisdn,
  convertToShillings,
  formatDarajaTimestamp,
} from './daraja-format.js'
import {
  getQueryResult,
  parsePromptCallback,
  parseTransactionStatus,
  parseTransferResult,
  scalarSchema,
} from './daraja-results.js'
import type { MpesaProvider, ResultUrls } from './mpesa-provider.js'

export interface DarajaConfig extends DarajaClientConfig {
  /** The paybill number that collects payments. */
  shortcode: string
  passkey: string
  /** The disbursement-enabled shortcode that payouts debit. */
  payoutShortcode: string
  initiatorName: string
  securityCredential: string
}

const MAX_DESCRIPTION_LENGTH = 13
const SHORTCODE_IDENTIFIER_TYPE = '4'
const REVERSAL_IDENTIFIER_TYPE = '11'

const acknowledgementSchema = z.object({
  ResponseCode: scalarSchema.pipe(z.string().regex(/^0+$/)),
})
const promptAcknowledgementSchema = acknowledgementSchema.extend({
  CheckoutRequestID: z.string().min(1),
})
const promptQuerySchema = z.object({ ResultCode: scalarSchema })

/** `RecieverIdentifierType` is Daraja's own spelling. */
export function createDarajaProvider(
  config: DarajaConfig,
  now: () => number,
): MpesaProvider {
  const client = createDarajaClient(config, now)

  function createPromptCredentials(): object {
    const timestamp = formatDarajaTimestamp(now())
    return {
      BusinessShortCode: config.shortcode,
      Password: Buffer.from(
        config.shortcode + config.passkey + timestamp,
      ).toString('base64'),
      Timestamp: timestamp,
    }
  }

  async function submitCommand(
    operation: string,
    path: string,
    urls: ResultUrls,
    fields: object,
  ): Promise<void> {
    const response = await client.postRequest(operation, path, {
      ...fields,
      SecurityCredential: config.securityCredential,
      ResultURL: urls.resultUrl,
      QueueTimeOutURL: urls.timeoutUrl,
    })
    if (response.status !== 200) throw createDarajaError(operation, response)
    parseResponseBody(operation, acknowledgementSchema, response)
  }

  return {
    async sendPrompt(request) {
      const operation = 'Daraja STK push'
      const msisdn = convertToMsisdn(request.phone)
      const response = await client.postRequest(
        operation,
        '/mpesa/stkpush/v1/processrequest',
        {
          ...createPromptCredentials(),
          TransactionType: 'CustomerPayBillOnline',
          Amount: convertToShillings(request.amount),
          PartyA: msisdn,
          PartyB: config.shortcode,
          PhoneNumber: msisdn,
          CallBackURL: request.callbackUrl,
          AccountReference: request.reference,
          TransactionDesc: formatDescription(request.description),
        },
      )
      if (response.status !== 200) throw createDarajaError(operation, response)
      const body = parseResponseBody(
        operation,
        promptAcknowledgementSchema,
        response,
      )
      return { checkoutRequestId: body.CheckoutRequestID }
    },

    async queryPrompt(checkoutRequestId) {
      const operation = 'Daraja STK query'
      const response = await client.postRequest(
        operation,
        '/mpesa/stkpushquery/v1/query',
        {
          ...createPromptCredentials(),
          CheckoutRequestID: checkoutRequestId,
        },
      )
      // An open prompt is reported as HTTP 500, under an error code that real errors share.
      if (/transaction is being processed/i.test(response.text))
        return { status: 'pending' }
      if (response.status !== 200) throw createDarajaError(operation, response)
      return getQueryResult(
        parseResponseBody(operation, promptQuerySchema, response).ResultCode,
      )
    },

    async requestTransactionStatus(request) {
      await submitCommand(
        'Daraja transaction status',
        '/mpesa/transactionstatus/v1/query',
        request,
        {
          Initiator: config.initiatorName,
          CommandID: 'TransactionStatusQuery',
          TransactionID: request.receipt,
          PartyA: config.shortcode,
          IdentifierType: SHORTCODE_IDENTIFIER_TYPE,
          Remarks: 'Payment check',
        },
      )
    },

    async requestReversal(request) {
      await submitCommand(
        'Daraja reversal',
        '/mpesa/reversal/v1/request',
        request,
        {
          Initiator: config.initiatorName,
          CommandID: 'TransactionReversal',
          TransactionID: request.receipt,
          Amount: convertToShillings(request.amount),
          ReceiverParty: config.shortcode,
          RecieverIdentifierType: REVERSAL_IDENTIFIER_TYPE,
          Remarks: 'Refund',
        },
      )
    },

    async sendToPhone(request) {
      await submitCommand(
        'Daraja B2C',
        '/mpesa/b2c/v3/paymentrequest',
        request,
        {
          OriginatorConversationID: request.transferId,
          InitiatorName: config.initiatorName,
          CommandID: 'BusinessPayment',
          Amount: convertToShillings(request.amount),
          PartyA: config.payoutShortcode,
          PartyB: convertToMsisdn(request.phone),
          Remarks: 'Rafu payout',
        },
      )
    },

    async sendToPaybill(request) {
      await submitCommand(
        'Daraja B2B',
        '/mpesa/b2b/v1/paymentrequest',
        request,
        {
          Initiator: config.initiatorName,
          CommandID: 'BusinessPayBill',
          SenderIdentifierType: SHORTCODE_IDENTIFIER_TYPE,
          RecieverIdentifierType: SHORTCODE_IDENTIFIER_TYPE,
          Amount: convertToShillings(request.amount),
          PartyA: config.payoutShortcode,
          PartyB: request.paybill,
          // Never truncated to the documented 13 characters: that could credit another account.
          AccountReference: request.accountNumber,
          // B2B takes no id of ours, so the remark carries it for reconciliation.
          Remarks: `Rafu payout ${request.transferId}`,
        },
      )
    },

    parsePromptCallback,
    parseTransactionStatus: (body) =>
      parseTransactionStatus(body, config.shortcode),
    parseTransferResult,
  }
}

/** TransactionDesc is 1 to 13 characters; anything but ASCII letters, digits and spaces is removed. */
function formatDescription(description: string): string {
  const asciiText = description.normalize('NFKD').replace(/[^A-Za-z0-9 ]/g, '')
  return asciiText.trim().slice(0, MAX_DESCRIPTION_LENGTH).trim() || 'Payment'
}
