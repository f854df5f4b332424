import type { Context } from '../../context.js'
import { DAY_MS, HOUR_MS } from '../../lib/dates.js'
import { consumeRateLimit } from '../rate-limits/rate-limits.js'

const ADDRESS_LIMIT = { maxCount: 10, windowMs: DAY_MS }
const BUSINESS_LIMIT = { maxCount: 500, windowMs: HOUR_MS }

/** Counts one submission of a storefront form that takes an email address without an order. */
export function consumeEmailFormLimits(
  context: Context,
  form: 'subscriptions' | 'restock_requests',
  businessId: string,
  email: string,
): void {
  consumeRateLimit(
    context,
    { name: `${form}_per_address`, ...ADDRESS_LIMIT },
    email,
  )
  consumeRateLimit(
    context,
    { name: `${form}_per_business`, ...BUSINESS_LIMIT },
    businessId,
  )
}
