import { getCountryCallingCode, type CountryCode } from 'libphonenumber-js'
import { z } from 'zod'
import { normalizeSearchText } from './search-text.js'
import { normalizeTypedValue } from './typed-value.js'

const MAX_WORD_COUNT = 8
/** More terms than any row has. */
const MAX_TERM_DISTANCE = 1_000
const APOSTROPHES = /['’‘ʼ`]/g
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu
const PHONE_PUNCTUATION = /[ +().\p{Pd}]/gu

export const searchSchema = z.string().trim().max(100).optional()

/**
 * The FTS5 query for `order_search` or `customer_search`, or null when `search`
 * has no letter or digit. The business token is not unique, so callers still filter on the id.
 */
export function buildMatchQuery(
  business: { id: string; country: string },
  search: string,
): string | null {
  const compact = normalizeTypedValue(search).replace(PHONE_PUNCTUATION, '')
  const condition = /^\d+$/.test(compact)
    ? buildDigitsCondition(compact, business.country)
    : buildWordsCondition(search)
  return condition ? `"§${business.id.slice(0, 8)}" AND (${condition})` : null
}

/** What the search index holds for a buyer's name. */
export function buildNameTerms(name: string): string {
  const words = splitWords(name)
  return [...words, ...listPairTerms(words)].join(' ')
}

function buildWordsCondition(search: string): string {
  const words = splitWords(search).slice(0, MAX_WORD_COUNT)
  const terms = [
    ...listPairTerms(words).map((term) => `"${term}"`),
    ...words.map(toPrefixTerm),
  ].join(' ')
  // Matches what AND does, but FTS5 then intersects these terms before it reads the business token's long list.
  return terms && `NEAR(${terms}, ${MAX_TERM_DISTANCE})`
}

function splitWords(text: string): string[] {
  return text.replace(APOSTROPHES, '').match(WORD) ?? []
}

/**
 * One term, such as `§ami§bri`, for each pair of words in either order. Without
 * them, two common names that no buyer combines would be read to the end of the index.
 */
function listPairTerms(words: string[]): string[] {
  const prefixes = words.flatMap(
    (word) => normalizeSearchText(word).match(/^[a-z]{3}/) ?? [],
  )
  const sortedPrefixes = [...new Set(prefixes)].sort()
  return sortedPrefixes.flatMap((first, index) =>
    sortedPrefixes.slice(index + 1).map((second) => `§${first}§${second}`),
  )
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
