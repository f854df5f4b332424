import type { Context } from '../../context.js'
import { DAY_MS, HOUR_MS } from '../../lib/dates.js'
import { consumeRateLimit } from '../rate-limits/rate-limits.js'

const MAILBOX_LIMITS = [
  { name: 'daily', maxCount: 10, windowMs: DAY_MS },
  { name: 'monthly', maxCount: 20, windowMs: 30 * DAY_MS },
]
const BUSINESS_LIMIT = { maxCount: 500, windowMs: HOUR_MS }

/** A rate-limit key only. Mail providers deliver `a.b+tag@` to `ab@`, so variants share one limit. */
export function getMailboxKey(email: string): string {
  return email.replace(/\+[^@]*|\.(?=.*@)/g, '')
}

/** Counts one submission of a storefront form that takes an email address without an order. */
export function consumeEmailFormLimits(
  context: Context,
  form: 'subscriptions' | 'restock_requests',
  businessId: string,
  email: string,
): void {
  for (const limit of MAILBOX_LIMITS) {
    consumeRateLimit(
      context,
      { ...limit, name: `${form}_per_mailbox_${limit.name}` },
      getMailboxKey(email),
    )
  }
  consumeRateLimit(
    context,
    { name: `${form}_per_business`, ...BUSINESS_LIMIT },
    businessId,
  )
}
