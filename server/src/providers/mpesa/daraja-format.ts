import { HOUR_MS } from '../../lib/dates.js'
import { MINOR_UNITS_PER_SHILLING } from '../../lib/money.js'
import { ProviderError } from '../provider-error.js'

/** East Africa Time has no daylight saving. */
const NAIROBI_OFFSET_MS = 3 * HOUR_MS
const TIMESTAMP_PATTERN = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/
const FORBIDDEN_URL_WORD_PATTERN = /m-?pesa|safaricom|exec?|cmd|sql|query/i

export function convertToShillings(amount: number): number {
  const shillings = amount / MINOR_UNITS_PER_SHILLING
  if (!Number.isInteger(shillings) || shillings < 1) {
    throw new ProviderError(
      'rejected',
      `amount must be a positive multiple of ${MINOR_UNITS_PER_SHILLING}, received ${amount}`,
    )
  }
  return shillings
}

export function convertToMinorUnits(shillings: number): number {
  return Math.round(shillings * MINOR_UNITS_PER_SHILLING)
}

/** Converts an E.164 number to Daraja's form, which has no plus sign. */
export function convertToMsisdn(phone: string): number {
  if (!/^\+254[17]\d{8}$/.test(phone)) {
    throw new ProviderError(
      'rejected',
      'phone must be a Kenyan mobile number in E.164 format',
    )
  }
  return Number(phone.slice(1))
}

/** Formats epoch milliseconds as YYYYMMDDHHmmss in East Africa Time. */
export function formatDarajaTimestamp(time: number): string {
  return new Date(time + NAIROBI_OFFSET_MS)
    .toISOString()
    .replace(/\D/g, '')
    .slice(0, 14)
}

export function parseDarajaTimestamp(timestamp: string): number | null {
  if (!TIMESTAMP_PATTERN.test(timestamp)) return null
  const time = Date.parse(
    timestamp.replace(TIMESTAMP_PATTERN, '$1-$2-$3T$4:$5:$6Z'),
  )
  return Number.isNaN(time) ? null : time - NAIROBI_OFFSET_MS
}

/** Daraja refuses callback URLs that contain certain words, in any letter case. */
export function findForbiddenUrlWord(url: string): string | undefined {
  return FORBIDDEN_URL_WORD_PATTERN.exec(url)?.[0]
}
