import {
  isAxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios'
import { randomUUID } from 'expo-crypto'

import { isRejection } from './api-failure'

export const IDEMPOTENCY_HEADER = 'Idempotency-Key'

/** By URL, the last mutation that the server may or may not have committed. */
const unconfirmedRequests = new Map<
  string | undefined,
  { fingerprint: string; key: string }
>()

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
  const key =
    previous?.fingerprint === fingerprint ? previous.key : randomUUID()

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

/**
 * Gives every mutation an idempotency key. Repeating a mutation whose outcome
 * is unknown reuses its key, so the server applies it once.
 */
export function addIdempotencyInterceptors(instance: AxiosInstance): void {
  instance.interceptors.request.use(assignKey)
  instance.interceptors.response.use(
    (response) => {
      releaseKey(response.config)
      return response
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.config && isRejection(error)) {
        releaseKey(error.config)
      }
      throw error
    },
  )
}
