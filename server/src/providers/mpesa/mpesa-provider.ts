import type { PaymentResult, TransferResult } from '../payment-result.js'

export interface PromptRequest {
  phone: string
  amount: number
  /** 1 to 12 alphanumerics, unique per attempt. */
  reference: string
  description: string
  callbackUrl: string
}

export interface PromptCallback {
  checkoutRequestId: string
  result: PaymentResult
}

export interface ResultUrls {
  resultUrl: string
  timeoutUrl: string
}

export type TransactionStatus =
  | {
      status: 'completed'
      receipt: string
      amount: number
      isCreditedToShortcode: boolean
      /** Epoch milliseconds, with one-second precision. */
      completedAt: number
    }
  | { status: 'not_completed' }

interface TransferRequest extends ResultUrls {
  transferId: string
  amount: number
}

/**
 * Amounts are minor units and phones are E.164. Requests throw ProviderError.
 * Parsers return null for a body that is not in the provider's format.
 */
export interface MpesaProvider {
  sendPrompt(request: PromptRequest): Promise<{ checkoutRequestId: string }>
  /** A query reports no amount, so a paid prompt is `reported_paid`. */
  queryPrompt(checkoutRequestId: string): Promise<PaymentResult>
  requestTransactionStatus(
    request: ResultUrls & { receipt: string },
  ): Promise<void>
  requestReversal(
    request: ResultUrls & { receipt: string; amount: number },
  ): Promise<void>
  sendToPhone(request: TransferRequest & { phone: string }): Promise<void>
  sendToPaybill(
    request: TransferRequest & { paybill: string; accountNumber: string },
  ): Promise<void>
  parsePromptCallback(body: unknown): PromptCallback | null
  parseTransactionStatus(body: unknown): TransactionStatus | null
  /** Reads reversal, B2C and B2B results. "Already reversed" is a success. */
  parseTransferResult(body: unknown): TransferResult | null
}
