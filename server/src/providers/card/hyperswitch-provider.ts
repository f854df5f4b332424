import { z } from 'zod'
import type { TransferResult } from '../payment-result.js'
import { ProviderError, type ProviderErrorKind } from '../provider-error.js'
import {
  parseResponseBody,
  sendProviderRequest,
  type ProviderResponse,
} from '../provider-request.js'
import type { CardProvider } from './card-provider.js'
import {
  getPaymentResult,
  getRefundResult,
  isSignatureValid,
  parseCardEvent,
  paymentSchema,
  refundSchema,
} from './hyperswitch-results.js'

export interface HyperswitchConfig {
  baseUrl: string
  /** The origin of the payment links that Hyperswitch returns. */
  checkoutOrigin: string
  apiKey: string
  /** The profile's `payment_response_hash_key`. */
  webhookSecret: string
  profileId?: string
  timeoutMs: number
}

const DUPLICATE_ID_CODE = 'HE_01'
const NOT_FOUND_CODE = 'HE_02'
const VALIDATION_FAILED_CODE = 'HE_03'
const MAX_DESCRIPTION_LENGTH = 255

const errorSchema = z.object({ error: z.object({ code: z.string() }) })
const paymentLinkSchema = z.object({
  payment_link: z.object({ link: z.url({ protocol: /^https?$/ }) }),
})

export function createHyperswitchProvider(
  config: HyperswitchConfig,
): CardProvider {
  function sendRequest(
    operation: string,
    path: string,
    body?: object,
  ): Promise<ProviderResponse> {
    return sendProviderRequest({
      operation,
      url: config.baseUrl + path,
      headers: { 'api-key': config.apiKey },
      body,
      timeoutMs: config.timeoutMs,
    })
  }

  async function getRefund(refundId: string): Promise<TransferResult> {
    const operation = 'Hyperswitch refund retrieval'
    const response = await sendRequest(
      operation,
      `/refunds/${encodeURIComponent(refundId)}?force_sync=true`,
    )
    // The request that creates the refund can still be in flight, so absence is not a failure.
    if (getErrorCode(response) === NOT_FOUND_CODE) return { status: 'pending' }
    return getRefundResult(parseSuccessBody(operation, refundSchema, response))
  }

  return {
    checkoutOrigin: config.checkoutOrigin,

    async createPayment(request) {
      const operation = 'Hyperswitch payment creation'
      let response = await sendRequest(operation, '/payments', {
        payment_id: request.paymentRef,
        amount: request.amount,
        currency: request.currency,
        description: request.description
          .slice(0, MAX_DESCRIPTION_LENGTH)
          .toWellFormed(),
        capture_method: 'automatic',
        payment_link: true,
        return_url: request.returnUrl,
        session_expiry: request.expiresInSeconds,
        profile_id: config.profileId,
      })
      if (getErrorCode(response) === DUPLICATE_ID_CODE) {
        response = await sendRequest(
          operation,
          `/payments/${encodeURIComponent(request.paymentRef)}`,
        )
      }
      return {
        checkoutUrl: parseSuccessBody(operation, paymentLinkSchema, response)
          .payment_link.link,
      }
    },

    async getPayment(paymentRef) {
      const operation = 'Hyperswitch payment retrieval'
      const response = await sendRequest(
        operation,
        `/payments/${encodeURIComponent(paymentRef)}?force_sync=true`,
      )
      // The payment was never created, so the buyer had no form to pay on.
      if (getErrorCode(response) === NOT_FOUND_CODE)
        return { status: 'failed', reason: 'provider_unavailable' }
      return getPaymentResult(
        parseSuccessBody(operation, paymentSchema, response),
      )
    },

    async createRefund({ refundId, paymentRef, amount }) {
      const operation = 'Hyperswitch refund creation'
      const response = await sendRequest(operation, '/refunds', {
        refund_id: refundId,
        payment_id: paymentRef,
        amount,
      })
      if (getErrorCode(response) !== DUPLICATE_ID_CODE) {
        return getRefundResult(
          parseSuccessBody(operation, refundSchema, response),
        )
      }
      // The refund exists, so a failed lookup must not be reported as a failed refund.
      return getRefund(refundId).catch((error: ProviderError) => {
        throw new ProviderError('unknown_outcome', error.message)
      })
    },

    getRefund,

    parseWebhook(rawBody, signature) {
      return isSignatureValid(rawBody, signature, config.webhookSecret)
        ? parseCardEvent(rawBody)
        : null
    },
  }
}

function getErrorCode(response: ProviderResponse): string | undefined {
  return errorSchema.safeParse(response.json).data?.error.code
}

function parseSuccessBody<Body>(
  operation: string,
  schema: z.ZodType<Body>,
  response: ProviderResponse,
): Body {
  if (response.status === 200)
    return parseResponseBody(operation, schema, response)
  const errorCode = getErrorCode(response) ?? 'no error code'
  throw new ProviderError(
    getErrorKind(response.status, errorCode),
    `${operation} returned HTTP ${response.status} (${errorCode})`,
  )
}

/** Only Hyperswitch's own request validation is definite; a connector error or a 5xx is not. */
function getErrorKind(status: number, errorCode: string): ProviderErrorKind {
  if (status === 429) return 'unavailable'
  const isValidationError =
    errorCode.startsWith('IR_') ||
    errorCode === NOT_FOUND_CODE ||
    errorCode === VALIDATION_FAILED_CODE
  return status < 500 && isValidationError ? 'rejected' : 'unknown_outcome'
}
