import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js'
import { parsePhoneNumberWithError as parsePhoneWithType } from 'libphonenumber-js/max'
import { createFieldError } from './errors.js'
import { normalizeTypedValue } from './typed-value.js'

// Kenya opens new ranges faster than phone metadata follows, so only the shape is checked.
const KENYAN_NUMBER = /^(?:(?:\+|00)?254)?0?([17]\d{8})$/

/** Returns E.164, or null. A number without a calling code is read as one of `country`. */
export function parsePhone(text: string, country: string): string | null {
  // A spreadsheet keeps a number as text by a leading apostrophe.
  const compact = normalizeTypedValue(text).replace(/^'|[ ().\p{Pd}]/gu, '')
  const isInternational = /^(?:\+|00)/.test(compact)
  if (/^(?:\+|00)254/.test(compact) || (country === 'KE' && !isInternational)) {
    const nationalNumber = KENYAN_NUMBER.exec(compact)?.[1]
    return nationalNumber ? `+254${nationalNumber}` : null
  }
  const phone = parsePhoneNumberFromString(compact.replace(/^00/, '+'), {
    defaultCountry: country as CountryCode,
    extract: false,
  })
  return phone?.isValid() && !isPremiumRate(phone.number) ? phone.number : null
}

/** Texts to these cost many times more. Only the type comes from the full metadata, whose validity check refuses new ranges. */
function isPremiumRate(number: string): boolean {
  const phone = parsePhoneWithType(number)
  return phone.isNonGeographic() || phone.getType() === 'PREMIUM_RATE'
}

/** Returns E.164, or throws a field error for `field`. */
export function requirePhone(
  text: string,
  country: string,
  field: string,
): string {
  const phone = parsePhone(text, country)
  if (!phone)
    throw createFieldError({
      [field]: text.trim() ? 'invalid_phone' : 'required',
    })
  return phone
}

export function isKenyanPhone(phone: string): boolean {
  return phone.startsWith('+254')
}

/** `0712 345 678` for a Kenyan number, and the international form for others. */
export function formatPhone(phone: string): string {
  if (isKenyanPhone(phone))
    return phone.replace(/^\+254(\d{3})(\d{3})/, '0$1 $2 ')
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone
}

/** `0712 ••• 678`. */
export function maskPhone(phone: string): string {
  return `${formatPhone(phone).slice(0, 4)} ••• ${phone.slice(-3)}`
}
