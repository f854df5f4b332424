import { z } from 'zod'
import { ProviderError } from './provider-error.js'

interface ProviderRequest {
  /** Names the call in error messages, since `url` can contain credentials. */
  operation: string
  url: string
  headers?: Record<string, string>
  /** Sent as JSON in a POST. Without it the request is a GET. */
  body?: object
  timeoutMs: number
}

export interface ProviderResponse {
  status: number
  text: string
  /** Undefined when `text` is not JSON. */
  json: unknown
}

/** These occur before any byte of the request is sent. */
const CONNECT_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ENOTFOUND',
  'EAI_AGAIN',
  'UND_ERR_CONNECT_TIMEOUT',
  'CERT_HAS_EXPIRED',
  'DEPTH_ZERO_SELF_SIGNED_CERT',
  'SELF_SIGNED_CERT_IN_CHAIN',
  'UNABLE_TO_VERIFY_LEAF_SIGNATURE',
  'ERR_TLS_CERT_ALTNAME_INVALID',
])

const networkErrorSchema = z.object({ cause: z.object({ code: z.string() }) })

/** Resolves for every HTTP status; throws ProviderError when no complete response arrives. */
export async function sendProviderRequest(
  request: ProviderRequest,
): Promise<ProviderResponse> {
  const { operation, url, headers, body, timeoutMs } = request
  const signal = AbortSignal.timeout(timeoutMs)
  try {
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: body
        ? { ...headers, 'Content-Type': 'application/json' }
        : headers,
      body: body && JSON.stringify(body),
      // Following a redirect would forward credentials and could repeat a payment.
      redirect: 'manual',
      signal,
    })
    const text = await response.text()
    return { status: response.status, text, json: parseJson(text) }
  } catch (error) {
    if (signal.aborted) {
      throw new ProviderError(
        'unknown_outcome',
        `${operation} timed out after ${timeoutMs} ms`,
      )
    }
    // The original error is not attached as `cause`: its message can quote the URL or a header.
    const code =
      networkErrorSchema.safeParse(error).data?.cause.code ?? 'no error code'
    throw new ProviderError(
      CONNECT_ERROR_CODES.has(code) ? 'unavailable' : 'unknown_outcome',
      `${operation} failed with a network error (${code})`,
    )
  }
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

export function parseResponseBody<Body>(
  operation: string,
  schema: z.ZodType<Body>,
  response: ProviderResponse,
): Body {
  const result = schema.safeParse(response.json)
  if (!result.success) {
    throw new ProviderError(
      'unknown_outcome',
      `${operation} returned HTTP ${response.status} with an unexpected body`,
    )
  }
  return result.data
}
