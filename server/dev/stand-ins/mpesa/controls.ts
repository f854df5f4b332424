import { assertCallbackAccepted, postCallback } from '../http.js'
import { getLatest } from '../records.js'
import {
  createPromptCallbackBody,
  createQueueTimeoutBody,
  createStatusResultBody,
  createTransferFailureBody,
  createTransferSuccessBody,
} from './callback-bodies.js'
import {
  DARAJA_ACCOUNT,
  generateReceipt,
  type MpesaPrompt,
  type MpesaRefusal,
  type MpesaState,
  type MpesaTransaction,
  type MpesaTransfer,
} from './state.js'

type ResultCode = number | string

interface PaymentOptions {
  /** Whole shillings. Defaults to the prompt's amount. */
  amount?: number
}

/**
 * `prompt` and `transfer` default to the latest one. Each promise resolves after the server has
 * answered the callback, and rejects unless that answer is 2xx.
 */
export interface MpesaControls {
  /** Returns the receipt. */
  pay(prompt?: MpesaPrompt, options?: PaymentOptions): Promise<string>
  /** Defaults to 1032, cancelled by the payer. */
  fail(prompt?: MpesaPrompt, resultCode?: ResultCode): Promise<void>
  payWithoutCallback(prompt?: MpesaPrompt, options?: PaymentOptions): string
  failWithoutCallback(prompt?: MpesaPrompt, resultCode?: ResultCode): void
  /** Sends the prompt's result: late if it was withheld, otherwise as a duplicate. */
  sendCallback(prompt?: MpesaPrompt): Promise<void>
  /** The next prompt's callback arrives before its STK push is acknowledged. */
  payNextPromptEarly(): void
  /** Overrides the ResultCode that STK queries report; null restores the prompt's own. */
  setQueryAnswer(resultCode: ResultCode | null, prompt?: MpesaPrompt): void
  /** Records a transaction that no prompt made, for status lookups. Returns the receipt. */
  addTransaction(
    transaction: Partial<MpesaTransaction> & { amount: number },
  ): string
  /** Answers every unanswered status lookup. */
  sendStatusResults(): Promise<void>
  /** Returns the receipt. A second call sends a duplicate. */
  completeTransfer(transfer?: MpesaTransfer): Promise<string>
  /** Defaults to 1, insufficient funds. */
  failTransfer(transfer?: MpesaTransfer, resultCode?: ResultCode): Promise<void>
  timeOutTransfer(transfer?: MpesaTransfer): Promise<void>
  refuseNextRequest(refusal: MpesaRefusal): void
  /** As when another client requests a token with the same credentials. */
  invalidateToken(): void
}

export function createMpesaControls(
  state: MpesaState,
  now: () => number,
): MpesaControls {
  const getLatestPrompt = (): MpesaPrompt =>
    getLatest(state.prompts, 'M-Pesa prompt')
  const getLatestTransfer = (): MpesaTransfer =>
    getLatest(state.transfers, 'M-Pesa transfer')

  const controls: MpesaControls = {
    async pay(prompt = getLatestPrompt(), options = {}) {
      const receipt = controls.payWithoutCallback(prompt, options)
      await controls.sendCallback(prompt)
      return receipt
    },
    async fail(prompt = getLatestPrompt(), resultCode) {
      controls.failWithoutCallback(prompt, resultCode)
      await controls.sendCallback(prompt)
    },
    payWithoutCallback(
      prompt = getLatestPrompt(),
      { amount = prompt.amount } = {},
    ) {
      prompt.resultCode = '0'
      // A prompt is paid at most once, so paying it again repeats the same receipt.
      prompt.receipt ??= controls.addTransaction({ amount })
      return prompt.receipt
    },
    failWithoutCallback(prompt = getLatestPrompt(), resultCode = 1032) {
      prompt.resultCode = String(resultCode)
    },
    async sendCallback(prompt = getLatestPrompt()) {
      const { resultCode, receipt } = prompt
      if (resultCode === null)
        throw new Error(
          `Prompt ${prompt.checkoutRequestId} has no result to send`,
        )
      const transaction =
        resultCode === '0' && receipt
          ? state.transactions.get(receipt)
          : undefined
      await deliverCallback(
        prompt.callbackUrl,
        createPromptCallbackBody(prompt, resultCode, transaction),
      )
    },
    payNextPromptEarly() {
      state.shouldPayNextPromptEarly = true
    },
    setQueryAnswer(resultCode, prompt = getLatestPrompt()) {
      if (resultCode === null)
        state.queryAnswers.delete(prompt.checkoutRequestId)
      else state.queryAnswers.set(prompt.checkoutRequestId, String(resultCode))
    },
    addTransaction(fields) {
      const transaction = {
        receipt: generateReceipt(),
        shortcode: DARAJA_ACCOUNT.shortcode,
        status: 'Completed',
        completedAt: now(),
        ...fields,
      }
      state.transactions.set(transaction.receipt, transaction)
      return transaction.receipt
    },
    async sendStatusResults() {
      for (const request of state.statusRequests) {
        if (request.isAnswered) continue
        request.isAnswered = true
        await deliverCallback(
          request.resultUrl,
          createStatusResultBody(state.transactions.get(request.receipt)),
        )
      }
    },
    async completeTransfer(transfer = getLatestTransfer()) {
      transfer.status = 'completed'
      transfer.receipt ??= generateReceipt()
      await deliverCallback(
        transfer.resultUrl,
        createTransferSuccessBody(transfer, transfer.receipt),
      )
      return transfer.receipt
    },
    async failTransfer(transfer = getLatestTransfer(), resultCode = 1) {
      transfer.status = 'failed'
      await deliverCallback(
        transfer.resultUrl,
        createTransferFailureBody(transfer, String(resultCode), now()),
      )
    },
    async timeOutTransfer(transfer = getLatestTransfer()) {
      transfer.status = 'timed_out'
      await deliverCallback(
        transfer.timeoutUrl,
        createQueueTimeoutBody(transfer),
      )
    },
    refuseNextRequest(refusal) {
      state.nextRefusal = refusal
    },
    invalidateToken() {
      state.accessToken = null
    },
  }
  return controls
}

async function deliverCallback(url: string, body: object): Promise<void> {
  assertCallbackAccepted(await postCallback(url, body))
}
