import { z } from 'zod'
import type {
  PaymentFailureReason,
  PaymentResult,
  TransferResult,
} from '../payment-result.js'
import { convertToMinorUnits, parseDarajaTimestamp } from './daraja-format.js'
import type { PromptCallback, TransactionStatus } from './mpesa-provider.js'

const SUCCESS_CODE = '0'
const STILL_PROCESSING_CODE = '4999'
const SESSION_OPEN_CODE = '1001'
const ALREADY_REVERSED_CODE = 'R000001'

const PROMPT_FAILURE_REASONS = new Map<string, PaymentFailureReason>([
  ['1', 'insufficient_funds'],
  ['2', 'limit_exceeded'],
  ['3', 'limit_exceeded'],
  ['4', 'limit_exceeded'],
  ['8', 'provider_unavailable'],
  ['17', 'duplicate'],
  ['26', 'provider_unavailable'],
  [SESSION_OPEN_CODE, 'phone_busy'],
  ['1019', 'timeout'],
  ['1025', 'provider_unavailable'],
  ['1032', 'cancelled'],
  ['1037', 'timeout'],
  ['1101', 'provider_unavailable'],
  ['2001', 'wrong_pin'],
  ['2028', 'provider_unavailable'],
  ['8006', 'declined'],
  ['9999', 'provider_unavailable'],
  ['SFC_IC0003', 'provider_unavailable'],
])

/** The codes documented to mean that no money moved. Any other code stays pending for the operator. */
const TRANSFER_FAILURE_CODES = new Set([
  '1',
  '2',
  '3',
  '4',
  '8',
  '11',
  '21',
  '2001',
  '2006',
  '2028',
  '2040',
  '8006',
  'R000002',
  'SFC_IC0003',
  'TP40153',
])

/** Daraja sends the same field as a number in one message and as a string in another. */
export const scalarSchema = z.union([z.string(), z.number()]).transform(String)

const valueSchema = scalarSchema.optional().catch(undefined)

/** A collection with one entry can arrive as a bare object. */
function createCollectionSchema<Entry>(
  entrySchema: z.ZodType<Entry>,
): z.ZodType<Entry[]> {
  return z.preprocess((value) => [value ?? []].flat(), z.array(entrySchema))
}

const promptCallbackSchema = z.object({
  Body: z.object({
    stkCallback: z.object({
      CheckoutRequestID: z.string().min(1),
      ResultCode: scalarSchema,
      CallbackMetadata: z
        .object({
          Item: createCollectionSchema(
            z.object({ Name: z.string(), Value: valueSchema }),
          ),
        })
        .nullish(),
    }),
  }),
})

const resultEnvelopeSchema = z.object({
  Result: z.object({
    ResultType: valueSchema,
    ResultCode: scalarSchema,
    ResultDesc: valueSchema,
    TransactionID: valueSchema,
    ResultParameters: z
      .object({
        ResultParameter: createCollectionSchema(
          z.object({ Key: z.string(), Value: valueSchema }),
        ),
      })
      .nullish(),
  }),
})

type ResultEnvelope = z.infer<typeof resultEnvelopeSchema>['Result']

export function parsePromptCallback(body: unknown): PromptCallback | null {
  const callback = promptCallbackSchema.safeParse(body).data?.Body.stkCallback
  if (!callback) return null
  const findValue = (name: string): string | undefined =>
    callback.CallbackMetadata?.Item.find((item) => item.Name === name)?.Value
  return {
    checkoutRequestId: callback.CheckoutRequestID,
    result: getCallbackResult(
      callback.ResultCode,
      parseAmount(findValue('Amount')),
      findValue('MpesaReceiptNumber'),
    ),
  }
}

function getCallbackResult(
  resultCode: string,
  amount: number | null,
  receipt: string | undefined,
): PaymentResult {
  if (resultCode === STILL_PROCESSING_CODE) return { status: 'pending' }
  if (resultCode !== SUCCESS_CODE) {
    return {
      status: 'failed',
      reason: PROMPT_FAILURE_REASONS.get(resultCode) ?? 'other',
    }
  }
  // Both items are documented as optional.
  if (amount === null || !receipt) return { status: 'reported_paid' }
  return { status: 'succeeded', amount, currency: 'KES', receipt }
}

/** Maps the ResultCode of an STK query. A code that is not known to be final is pending. */
export function getQueryResult(resultCode: string): PaymentResult {
  if (resultCode === SUCCESS_CODE) return { status: 'reported_paid' }
  const reason = PROMPT_FAILURE_REASONS.get(resultCode)
  if (!reason || resultCode === SESSION_OPEN_CODE) return { status: 'pending' }
  return { status: 'failed', reason }
}

export function parseTransactionStatus(
  body: unknown,
  shortcode: string,
): TransactionStatus | null {
  const result = resultEnvelopeSchema.safeParse(body).data?.Result
  if (!result) return null
  const [transactionStatus] = getParameterValues(result, 'TransactionStatus')
  if (result.ResultCode !== SUCCESS_CODE || transactionStatus !== 'Completed') {
    return { status: 'not_completed' }
  }

  const [receipt] = getParameterValues(result, 'ReceiptNo')
  const amount = parseAmount(getParameterValues(result, 'Amount')[0])
  const completedAt = parseDarajaTimestamp(
    getParameterValues(result, 'FinalisedTime')[0] ?? '',
  )
  if (!receipt || amount === null || completedAt === null) return null

  // Safaricom's sample has no CreditPartyName and lists DebitPartyName twice instead.
  const creditParty =
    getParameterValues(result, 'CreditPartyName')[0] ??
    getParameterValues(result, 'DebitPartyName')[1]
  const isCreditedToShortcode = creditParty?.split('-')[0]?.trim() === shortcode
  return {
    status: 'completed',
    receipt,
    amount,
    isCreditedToShortcode,
    completedAt,
  }
}

export function parseTransferResult(body: unknown): TransferResult | null {
  const result = resultEnvelopeSchema.safeParse(body).data?.Result
  if (!result) return null
  const {
    ResultType = '0',
    ResultCode,
    ResultDesc = 'Transfer failed',
  } = result
  // Only ResultType 0 is documented as a final result.
  if (ResultType !== '0') return { status: 'pending' }
  if (ResultCode === SUCCESS_CODE) {
    const receipt =
      getParameterValues(result, 'TransactionReceipt')[0] ??
      result.TransactionID
    return { status: 'succeeded', receipt: receipt ?? null }
  }
  if (ResultCode === ALREADY_REVERSED_CODE)
    return { status: 'succeeded', receipt: null }
  if (!TRANSFER_FAILURE_CODES.has(ResultCode)) return { status: 'pending' }
  return {
    status: 'failed',
    reason: `${ResultDesc.slice(0, 200)} (${ResultCode})`,
  }
}

function getParameterValues(
  result: ResultEnvelope,
  key: string,
): (string | undefined)[] {
  const parameters = result.ResultParameters?.ResultParameter ?? []
  return parameters.filter(({ Key }) => Key === key).map(({ Value }) => Value)
}

function parseAmount(shillings: string | undefined): number | null {
  if (!shillings || !/^\d{1,12}(\.\d+)?$/.test(shillings)) return null
  const amount = convertToMinorUnits(Number(shillings))
  return amount > 0 ? amount : null
}
