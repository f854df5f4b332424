import { formatDarajaTimestamp } from '../../../src/providers/mpesa/daraja-format.js'
import type { MpesaPrompt, MpesaTransaction, MpesaTransfer } from './state.js'

const PLACEHOLDER_TRANSACTION_ID = 'TAA0000000'
const SUCCESS_DESCRIPTION = 'The service request is processed successfully.'

const RESULT_DESCRIPTIONS: Record<string, string> = {
  0: SUCCESS_DESCRIPTION,
  1: 'The balance is insufficient for the transaction.',
  17: 'Rule limited.',
  1032: 'Request cancelled by user',
  1037: 'DS timeout user cannot be reached',
  2001: 'The initiator information is invalid.',
  2040: 'Credit Party customer type is not supported.',
  4999: 'The transaction is still under processing',
  R000001: 'The transaction has already been reversed.',
  R000002: 'The OriginalTransactionID is invalid.',
  SFC_IC0003: 'The operator does not exist.',
}

export function getResultDescription(resultCode: string): string {
  return RESULT_DESCRIPTIONS[resultCode] ?? 'The request failed.'
}

/** Callbacks carry numeric codes as numbers, whereas query responses carry strings. */
function formatResultCode(resultCode: string): string | number {
  return /^\d+$/.test(resultCode) ? Number(resultCode) : resultCode
}

/** A success has a `Balance` item without a value and a masked phone, as production can send. */
export function createPromptCallbackBody(
  prompt: MpesaPrompt,
  resultCode: string,
  transaction: MpesaTransaction | undefined,
): object {
  const metadata = transaction && {
    Item: [
      { Name: 'Amount', Value: transaction.amount },
      { Name: 'MpesaReceiptNumber', Value: transaction.receipt },
      { Name: 'Balance' },
      {
        Name: 'TransactionDate',
        Value: Number(formatDarajaTimestamp(transaction.completedAt)),
      },
      {
        Name: 'PhoneNumber',
        Value: `${prompt.phone.slice(1, 5)} ***** ${prompt.phone.slice(-3)}`,
      },
    ],
  }
  return {
    Body: {
      stkCallback: {
        MerchantRequestID: 'stand-in',
        CheckoutRequestID: prompt.checkoutRequestId,
        ResultCode: formatResultCode(resultCode),
        ResultDesc: getResultDescription(resultCode),
        CallbackMetadata: metadata,
      },
    },
  }
}

function createResultBody(resultCode: string, fields: object): object {
  return {
    Result: {
      ResultType: 0,
      ResultCode: formatResultCode(resultCode),
      ResultDesc: getResultDescription(resultCode),
      ConversationID: 'AG_stand_in',
      TransactionID: PLACEHOLDER_TRANSACTION_ID,
      ...fields,
    },
  }
}

function createParameters(
  values: Record<string, string | number | undefined>,
): object {
  return {
    ResultParameter: Object.entries(values).map(([Key, Value]) => ({
      Key,
      Value,
    })),
  }
}

export function createStatusResultBody(
  transaction: MpesaTransaction | undefined,
): object {
  if (!transaction) return createResultBody('R000002', {})
  return createResultBody('0', {
    ResultParameters: createParameters({
      DebitPartyName: '2547 ***** 000 - Test Buyer',
      CreditPartyName: `${transaction.shortcode} - Test Paybill`,
      TransactionReason: undefined,
      TransactionStatus: transaction.status,
      FinalisedTime: Number(formatDarajaTimestamp(transaction.completedAt)),
      Amount: transaction.amount,
      ReceiptNo: transaction.receipt,
    }),
  })
}

export function createTransferSuccessBody(
  transfer: MpesaTransfer,
  receipt: string,
): object {
  const parametersByKind = {
    reversal: {
      Amount: transfer.amount,
      OriginalTransactionID: transfer.recipient,
    },
    b2c: { TransactionAmount: transfer.amount, TransactionReceipt: receipt },
    b2b: { Amount: transfer.amount.toFixed(2), Currency: 'KES' },
  }
  return createResultBody('0', {
    OriginatorConversationID: transfer.id,
    TransactionID: receipt,
    ResultParameters: createParameters(parametersByKind[transfer.kind]),
  })
}

/** `ResultParameter` is a single object here, as in Safaricom's failure sample. */
export function createTransferFailureBody(
  transfer: MpesaTransfer,
  resultCode: string,
  now: number,
): object {
  return createResultBody(resultCode, {
    OriginatorConversationID: transfer.id,
    ResultParameters: {
      ResultParameter: {
        Key: 'BOCompletedTime',
        Value: Number(formatDarajaTimestamp(now)),
      },
    },
  })
}

/** The real body is undocumented. This one resembles a failure, which a handler must not believe. */
export function createQueueTimeoutBody(transfer: MpesaTransfer): object {
  return createResultBody('1', {
    ResultType: 1,
    ResultDesc: 'The service request timed out.',
    OriginatorConversationID: transfer.id,
  })
}
