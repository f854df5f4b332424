import { z } from 'zod'
import { ProviderError, type ProviderErrorKind } from '../provider-error.js'
import {
  sendProviderRequest,
  type ProviderResponse,
} from '../provider-request.js'

export interface DarajaClientConfig {
  baseUrl: string
  consumerKey: string
  consumerSecret: string
  timeoutMs: number
}

interface DarajaClient {
  /** Resolves for every HTTP status. */
  postRequest(
    operation: string,
    path: string,
    body: object,
  ): Promise<ProviderResponse>
}

interface AccessToken {
  value: string
  expiresAt: number
}

const TOKEN_EXPIRY_MARGIN_MS = 60_000
const INVALID_TOKEN_CODES = new Set(['404.001.03', '400.003.01'])

const tokenSchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.coerce.number().positive(),
})

const errorSchema = z.object({
  errorCode: z.string(),
  errorMessage: z.string(),
})

export function createDarajaClient(
  config: DarajaClientConfig,
  now: () => number,
): DarajaClient {
  let cachedToken: AccessToken | null = null
  let pendingToken: Promise<AccessToken> | null = null

  // Issuing a token invalidates the previous one, so concurrent callers share one refresh.
  async function getToken(): Promise<AccessToken> {
    if (cachedToken && now() < cachedToken.expiresAt) return cachedToken
    pendingToken ??= fetchToken(config, now())
      .then((token) => (cachedToken = token))
      .finally(() => (pendingToken = null))
    return pendingToken
  }

  return {
    async postRequest(operation, path, body) {
      const sendWithToken = (token: AccessToken): Promise<ProviderResponse> =>
        sendProviderRequest({
          operation,
          url: config.baseUrl + path,
          headers: { Authorization: `Bearer ${token.value}` },
          body,
          timeoutMs: config.timeoutMs,
        })

      const token = await getToken()
      const response = await sendWithToken(token)
      if (!isInvalidTokenResponse(response)) return response
      // The gateway refused the token before processing, so one retry cannot duplicate a payment.
      if (cachedToken === token) cachedToken = null
      return sendWithToken(await getToken())
    },
  }
}

/** Every failure is definite, because the request that needed the token was not sent. */
async function fetchToken(
  config: DarajaClientConfig,
  requestedAt: number,
): Promise<AccessToken> {
  const credentials = Buffer.from(
    `${config.consumerKey}:${config.consumerSecret}`,
  )
  const response = await sendProviderRequest({
    operation: 'Daraja OAuth',
    url: `${config.baseUrl}/oauth/v1/generate?grant_type=client_credentials`,
    headers: { Authorization: `Basic ${credentials.toString('base64')}` },
    timeoutMs: config.timeoutMs,
  }).catch((error: ProviderError) => {
    throw new ProviderError('unavailable', error.message)
  })
  const token = tokenSchema.safeParse(response.json).data
  if (!token) {
    throw new ProviderError(
      [400, 401].includes(response.status) ? 'rejected' : 'unavailable',
      `Daraja OAuth returned HTTP ${response.status} without an access token`,
    )
  }
  return {
    value: token.access_token,
    expiresAt: requestedAt + token.expires_in * 1000 - TOKEN_EXPIRY_MARGIN_MS,
  }
}

function isInvalidTokenResponse(response: ProviderResponse): boolean {
  // The product is not enabled for the app, and a new token would only invalidate the current one.
  if (response.text.includes('no apiproduct match found')) return false
  const errorCode = errorSchema.safeParse(response.json).data?.errorCode ?? ''
  return response.status === 401 || INVALID_TOKEN_CODES.has(errorCode)
}

export function createDarajaError(
  operation: string,
  response: ProviderResponse,
): ProviderError {
  const { errorCode = '', errorMessage = '' } =
    errorSchema.safeParse(response.json).data ?? {}
  const detail = errorCode && ` (${errorCode}: ${errorMessage.slice(0, 200)})`
  const message = `${operation} returned HTTP ${response.status}${detail}`
  if (/unable to lock subscriber/i.test(errorMessage)) {
    return new ProviderError('unavailable', message, {
      failureReason: 'phone_busy',
    })
  }
  return new ProviderError(
    getErrorKind(response.status, errorCode, errorMessage),
    message,
  )
}

/**
 * Only a documented refusal is definite. An internal error, "system is busy", a proxy's 5xx and a
 * duplicate OriginatorConversationID can all accompany a transfer that went through.
 */
function getErrorKind(
  status: number,
  errorCode: string,
  errorMessage: string,
): ProviderErrorKind {
  if (/duplicate/i.test(errorMessage)) return 'unknown_outcome'
  if (status === 403 || status === 429) return 'unavailable'
  if (/spike arrest|quota/i.test(errorMessage)) return 'unavailable'
  if (status === 401 || /^40[045]\./.test(errorCode)) return 'rejected'
  if (/merchant does not exist|wrong credentials/i.test(errorMessage))
    return 'rejected'
  return 'unknown_outcome'
}
