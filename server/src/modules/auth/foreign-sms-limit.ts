import { getCountryCallingCode } from 'libphonenumber-js'
import type { Context } from '../../context.js'
import { COUNTRY_CODES } from '../../lib/countries.js'
import { DAY_MS, HOUR_MS } from '../../lib/dates.js'
import { AppError } from '../../lib/errors.js'
import { isKenyanPhone } from '../../lib/phone.js'
import {
  tryConsumeRateLimit,
  type RateLimit,
} from '../rate-limits/rate-limits.js'
import type { Identifier } from './identifiers.js'
import { findUser } from './users.js'

const FOREIGN_SMS_LIMITS: RateLimit[] = [
  { name: 'foreign_code_hourly', maxCount: 20, windowMs: HOUR_MS },
  { name: 'foreign_code_daily', maxCount: 100, windowMs: DAY_MS },
]

/**
 * Bounds the cost of codes for numbers outside Kenya. Each of Rafu's countries has
 * its own limit, and the rest share one. Accounts are exempt, so none can be locked out.
 */
export function consumeForeignSmsLimit(
  context: Context,
  identifier: Identifier,
): void {
  const { channel, value: phone } = identifier
  if (
    channel !== 'phone' ||
    isKenyanPhone(phone) ||
    findUser(context, identifier)
  )
    return
  const country =
    COUNTRY_CODES.find((code) =>
      phone.startsWith(`+${getCountryCallingCode(code)}`),
    ) ?? 'other'
  for (const limit of FOREIGN_SMS_LIMITS) {
    if (!tryConsumeRateLimit(context, limit, country)) {
      throw new AppError(
        'sms_limit_reached',
        `Rate limit ${limit.name} allows ${limit.maxCount} codes for new numbers in country ${country}`,
      )
    }
  }
}
