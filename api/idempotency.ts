import {
  isAxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios'
import { randomUUID } from 'expo-crypto'

import { isRejection } from './api-failure'

export const IDEMPOTENCY_HEADER = 'Idempotency-Key'

// Once the app has shown the server's state for this long, an identical request,
// such as the next day's payout, is a new action instead of a retry.
const RETRY_WINDOW_MS = 60 * 60 * 1000

interface UnconfirmedRequest {
  fingerprint: string
  key: string
  /** Unset until the server answers again, however long the phone is offline. */
  expiresAt?: number
}

/** By URL, the last mutation that the server may or may not have committed. */
const unconfirmedRequests = new Map<string | undefined, UnconfirmedRequest>()

function assignKey(
  request: InternalAxiosRequestConfig,
): InternalAxiosRequestConfig {
  if (request.method === 'get' || request.headers.has(IDEMPOTENCY_HEADER)) {
    return request
  }
  const fingerprint = JSON.stringify([
    request.method,
    request.headers.Authorization,
    request.data,
  ])
  const previous = unconfirmedRequests.get(request.url)
  const isRetry =
    previous?.fingerprint === fingerprint &&
    Date.now() < (previous.expiresAt ?? Infinity)
  const key = isRetry ? previous.key : randomUUID()

  unconfirmedRequests.set(request.url, { fingerprint, key })
  request.headers.set(IDEMPOTENCY_HEADER, key)
  return request
}

function releaseKey(request: InternalAxiosRequestConfig): void {
  const key = request.headers.get(IDEMPOTENCY_HEADER)
  if (unconfirmedRequests.get(request.url)?.key === key) {
    unconfirmedRequests.delete(request.url)
  }
}

function startRetryWindows(): void {
  for (const request of unconfirmedRequests.values()) {
    request.expiresAt ??= Date.now() + RETRY_WINDOW_MS
  }
}

function cancelRetryWindow(request: InternalAxiosRequestConfig): void {
  delete unconfirmedRequests.get(request.url)?.expiresAt
}

/**
 * Gives every mutation an idempotency key. Repeating a mutation whose outcome
 * is unknown reuses its key, so the server applies it once.
 */
export function addIdempotencyInterceptors(instance: AxiosInstance): void {
  instance.interceptors.request.use(assignKey)
  instance.interceptors.response.use(
    (response) => {
      releaseKey(response.config)
      startRetryWindows()
      return response
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.config) {
        if (isRejection(error)) releaseKey(error.config)
        else cancelRetryWindow(error.config)
      }
      throw error
    },
  )
}
