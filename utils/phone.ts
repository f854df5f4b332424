import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min'

import { normalizeTypedValue } from './text'

// New Kenyan ranges appear before libphonenumber lists them, so only the shape is checked.
const KENYAN_MOBILE_PATTERN = /^254[17]\d{8}$/

/** Parses a typed number to E.164. `country` applies when it has no country code. */
export function parsePhone(text: string, country: string): string | null {
  // A spreadsheet keeps a number as text by a leading apostrophe.
  const compactText = normalizeTypedValue(text)
    .replace(/^'|[ ().\p{Pd}]/gu, '')
    .replace(/^00/, '+')
  if (!/^\+?\d+$/.test(compactText)) return null

  const isKenyan =
    /^\+?254/.test(compactText) ||
    (country === 'KE' && !compactText.startsWith('+'))
  if (isKenyan) {
    const digits = `254${compactText.replace(/^(\+?254)?0?/, '')}`
    return KENYAN_MOBILE_PATTERN.test(digits) ? `+${digits}` : null
  }

  const phoneNumber = parsePhoneNumberFromString(
    compactText,
    isSupportedCountry(country) ? country : undefined,
  )
  return phoneNumber?.isValid() ? phoneNumber.number : null
}

/** Formats an E.164 number: nationally if it belongs to `country`, otherwise internationally. */
export function formatPhone(phone: string, country?: string): string {
  if (KENYAN_MOBILE_PATTERN.test(phone.slice(1))) {
    const groups = phone.slice(4).replace(/(\d{3})(?=\d)/g, '$1 ')
    return country === 'KE' ? `0${groups}` : `+254 ${groups}`
  }
  const phoneNumber = parsePhoneNumberFromString(phone)
  if (!phoneNumber) return phone
  return country && phoneNumber.country === country
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational()
}

/** The ISO 3166 code of an E.164 number's country. */
export function getPhoneCountry(phone: string): string | undefined {
  return parsePhoneNumberFromString(phone)?.country
}
