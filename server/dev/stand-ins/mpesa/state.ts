import { randomInt } from 'node:crypto'

/** In this stand-in amounts are whole shillings, as in Daraja's wire format. Phones are E.164. */
export interface MpesaPrompt {
  checkoutRequestId: string
  phone: string
  amount: number
  reference: string
  description: string
  callbackUrl: string
  /** Null while the prompt is open; '0' once it is paid. */
  resultCode: string | null
  receipt: string | null
}

export interface MpesaTransaction {
  receipt: string
  amount: number
  /** The recipient. */
  shortcode: string
  status: string
  completedAt: number
}

export interface MpesaStatusRequest {
  receipt: string
  resultUrl: string
  isAnswered: boolean
}

export interface MpesaTransfer {
  /** The OriginatorConversationID: our transferId for B2C, otherwise assigned here. */
  id: string
  kind: 'reversal' | 'b2c' | 'b2b'
  amount: number
  /** The receipt to reverse, the phone, or the paybill number. */
  recipient: string
  accountNumber: string | null
  resultUrl: string
  timeoutUrl: string
  status: 'pending' | 'timed_out' | 'completed' | 'failed'
  receipt: string | null
}

/** Status and body of the documented refusals that a test can request. */
export const REFUSALS = {
  subscriber_locked: [
    500,
    '500.001.1001',
    'Unable to lock subscriber, a transaction is already in process for the current subscriber',
  ],
  wrong_credentials: [500, '500.001.1001', 'Wrong credentials'],
  system_busy: [
    500,
    '500.003.02',
    'System is busy. Please try again in few minutes.',
  ],
  quota_exceeded: [500, '500.003.03', 'Error Occurred: Quota Violation'],
  internal_error: [500, '500.003.1001', 'Internal Server Error'],
} as const

export type MpesaRefusal = keyof typeof REFUSALS | 'rate_limited' | 'firewall'

export interface MpesaState {
  prompts: MpesaPrompt[]
  /** The CheckoutRequestID of each STK query. */
  queries: string[]
  statusRequests: MpesaStatusRequest[]
  transfers: MpesaTransfer[]
  transactions: Map<string, MpesaTransaction>
  /** Overrides the query's ResultCode, by CheckoutRequestID. */
  queryAnswers: Map<string, string>
  accessToken: string | null
  tokenRequestCount: number
  nextRefusal: MpesaRefusal | null
  shouldPayNextPromptEarly: boolean
}

export const DARAJA_ACCOUNT = {
  consumerKey: 'stand-in-consumer-key',
  consumerSecret: 'stand-in-consumer-secret',
  shortcode: '600100',
  payoutShortcode: '600200',
  passkey: 'stand-in-passkey',
  initiatorName: 'stand-in-initiator',
  securityCredential: 'stand-in-security-credential',
} as const

export function createMpesaState(): MpesaState {
  return {
    prompts: [],
    queries: [],
    statusRequests: [],
    transfers: [],
    transactions: new Map(),
    queryAnswers: new Map(),
    accessToken: null,
    tokenRequestCount: 0,
    nextRefusal: null,
    shouldPayNextPromptEarly: false,
  }
}

/** Random, because a development database outlives this process and receipts are unique in it. */
export function generateReceipt(): string {
  return `T${randomInt(36 ** 9)
    .toString(36)
    .padStart(9, '0')
    .toUpperCase()}`
}
