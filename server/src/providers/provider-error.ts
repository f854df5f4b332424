import type { PaymentFailureReason } from './payment-result.js'

/**
 * `rejected`: the provider refused the request, and repeating it will not help.
 * `unavailable`: the provider did not act on the request; it may be repeated.
 * `unknown_outcome`: a timeout or an unreadable response; the provider may have acted.
 */
export type ProviderErrorKind = 'rejected' | 'unavailable' | 'unknown_outcome'

interface ProviderErrorOptions extends ErrorOptions {
  failureReason?: PaymentFailureReason
}

export class ProviderError extends Error {
  /** What to tell the buyer when the provider refused to start a payment. */
  readonly failureReason: PaymentFailureReason

  constructor(
    readonly kind: ProviderErrorKind,
    message: string,
    options?: ProviderErrorOptions,
  ) {
    super(message, options)
    this.name = 'ProviderError'
    this.failureReason = options?.failureReason ?? 'provider_unavailable'
  }
}

/** True only when the provider certainly did not act on the request. */
export function isDefiniteFailure(error: unknown): error is ProviderError {
  return error instanceof ProviderError && error.kind !== 'unknown_outcome'
}
