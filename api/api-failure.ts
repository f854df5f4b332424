import { isAxiosError, type AxiosError } from 'axios'

import type { ErrorCode, FieldErrorCode } from './generated'

/** Failures that the app detects itself. */
type ClientErrorCode = 'offline' | 'unknown' | 'earlier_edit_rejected'

export interface ApiFailure {
  code: ErrorCode | ClientErrorCode
  details: {
    fields?: Record<string, FieldErrorCode>
    [name: string]: unknown
  }
}

const GATEWAY_STATUSES = [502, 503, 504]

function hasErrorBody(
  data: unknown,
): data is Pick<ApiFailure, 'code'> & Partial<ApiFailure> {
  return typeof data === 'object' && data !== null && 'code' in data
}

/** True for a timeout, a network error, or a proxy that cannot reach the API. */
export function isConnectionError(error: unknown): boolean {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return false
  const { response } = error
  if (!response) return true
  return (
    GATEWAY_STATUSES.includes(response.status) && !hasErrorBody(response.data)
  )
}

/** True for a 4xx response that repeating the same request cannot change. */
export function isRejection(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined
  return (
    status !== undefined && status < 500 && status !== 408 && status !== 429
  )
}

export function isUnauthorized(error: unknown): error is AxiosError {
  return isAxiosError(error) && error.response?.status === 401
}

/** The error code and details of anything that a request throws. */
export function getApiFailure(error: unknown): ApiFailure {
  if (isConnectionError(error)) return { code: 'offline', details: {} }
  const data: unknown = isAxiosError(error) ? error.response?.data : undefined
  return hasErrorBody(data)
    ? { code: data.code, details: data.details ?? {} }
    : { code: 'unknown', details: {} }
}
