import { getCountryCallingCode, type CountryCode } from 'libphonenumber-js'
import { z } from 'zod'

const MAX_WORD_COUNT = 8
/** More terms than any row has. */
const MAX_TERM_DISTANCE = 100
const APOSTROPHES = /['’‘ʼ`]/g
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu
const PHONE_PUNCTUATION = /[\s+().\p{Pd}\p{Cf}]/gu

export const searchSchema = z.string().trim().max(100).optional()

/**
 * The FTS5 query for `order_search` or `customer_search`, or null when `search`
 * has no letter or digit. The business token is not unique, so callers still filter on the id.
 */
export function buildMatchQuery(
  business: { id: string; country: string },
  search: string,
): string | null {
  const compact = search.replace(PHONE_PUNCTUATION, '')
  const condition = /^\d+$/.test(compact)
    ? buildDigitsCondition(compact, business.country)
    : buildWordsCondition(search)
  return condition ? `"§${business.id.slice(0, 8)}" AND (${condition})` : null
}

function buildWordsCondition(search: string): string {
  const words = search.replace(APOSTROPHES, '').match(WORD) ?? []
  const terms = words.slice(0, MAX_WORD_COUNT).map(toPrefixTerm).join(' ')
  // Matches what AND does, but FTS5 then intersects the words before it reads the business token's long list.
  return terms && `NEAR(${terms}, ${MAX_TERM_DISTANCE})`
}

/** `digits` may start an order number, or start or end a phone number in any notation. */
function buildDigitsCondition(digits: string, country: string): string {
  const callingCode = getCountryCallingCode(country as CountryCode)
  const nationalDigits = digits.replace(
    new RegExp(`^(?:(?:00)?${callingCode})?0?`),
    '',
  )
  const prefixes = new Set([
    digits,
    digits.replace(/^00(?=\d{3})/, ''),
    callingCode + nationalDigits,
  ])
  return Array.from(prefixes, toPrefixTerm).join(' OR ')
}

function toPrefixTerm(word: string): string {
  return `"${word}"*`
}
