import { MINUTE_MS } from '../../lib/dates.js'
import { AppError } from '../../lib/errors.js'
import type { TransferResult } from '../../providers/payment-result.js'
import { isDefiniteFailure } from '../../providers/provider-error.js'

/** A refund or payout without a result after this long goes to the operator. */
export const TRANSFER_RESULT_TIMEOUT_MS = 30 * MINUTE_MS

/** `failed` only when no money can have left. An AppError is thrown before the provider is called. */
export function getTransferErrorResult(error: unknown): TransferResult {
  return isDefiniteFailure(error) || error instanceof AppError
    ? { status: 'failed', reason: error.message }
    : { status: 'pending' }
}
