import { z } from 'zod'
import { CURRENCY_EXPONENTS, type Currency } from './countries.js'
import { createFieldError } from './errors.js'
import { normalizeTypedValue } from './typed-value.js'

/** 50 lines of the largest quantity at this price stay a safe integer. */
const MAX_AMOUNT = 10_000_000_000

export const MINOR_UNITS_PER_SHILLING = 100

/** A non-negative amount in minor units. */
export const amountSchema = z.int().min(0).max(MAX_AMOUNT)

export function getCurrencyExponent(currency: string): number {
  return CURRENCY_EXPONENTS[currency as Currency]
}

/** For display only: the result can be fractional. */
export function toMajorUnits(amount: number, currency: string): number {
  return amount / 10 ** getCurrencyExponent(currency)
}

/** M-Pesa charges only whole shillings, so KES amounts are multiples of 100. */
export function getAmountStep(currency: string): number {
  return currency === 'KES' ? MINOR_UNITS_PER_SHILLING : 1
}

/** Throws a field error for `field` when `amount` is not a multiple of the currency's step. */
export function assertAmountStep(
  amount: number,
  currency: string,
  field: string,
): void {
  if (amount % getAmountStep(currency) !== 0) {
    throw createFieldError({ [field]: 'whole_amount_required' })
  }
}

/** Rounds half up to the minor unit. */
export function applyBasisPoints(amount: number, basisPoints: number): number {
  return prorate(amount, basisPoints, 10_000)
}

/** `value` × `part` / `whole`, rounded half up. */
export function prorate(value: number, part: number, whole: number): number {
  const divisor = BigInt(whole)
  return Number((BigInt(value) * BigInt(part) + divisor / 2n) / divisor)
}

const wholeFormat = new Intl.NumberFormat('en')
const fractionFormat = new Intl.NumberFormat('en', { minimumFractionDigits: 2 })

/** `1,500` or `1,500.50`. */
export function formatAmount(amount: number, currency: string): string {
  const majorUnits = toMajorUnits(amount, currency)
  return (Number.isInteger(majorUnits) ? wholeFormat : fractionFormat).format(
    majorUnits,
  )
}

/** `KES 1,500`. Intl's currency style would insert U+00A0, which is outside GSM-7. */
export function formatMoney(amount: number, currency: string): string {
  return `${currency} ${formatAmount(amount, currency)}`
}

const CURRENCY_MARKS =
  /^(?:[a-z]{2,4}\.?|[$£₦₵])\s*|\s*(?:\/[=-]|[kut]?shs?\.?|kes|bob)$/gi
const TYPED_AMOUNT = /^(\d+|\d{1,3}(?:[,\s]\d{3})+)(?:\.(\d{1,2}))?$/

/** Reads `1500`, `1,500`, `1 500`, `1500.00`, `Ksh 1,500` or `1500/=`, or throws a field error for `field`. */
export function parseAmount(
  text: string,
  currency: string,
  field: string,
): number {
  const digits = normalizeTypedValue(text).replace(CURRENCY_MARKS, '')
  if (digits === '') throw createFieldError({ [field]: 'required' })
  const [, whole, fraction = ''] = TYPED_AMOUNT.exec(digits) ?? []
  if (whole === undefined) {
    const isAmbiguous = /^\d[\d.,\s]*$/.test(digits)
    throw createFieldError({
      [field]: isAmbiguous ? 'ambiguous_amount' : 'invalid_amount',
    })
  }
  const hundredths = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'))
  const amount = hundredths / 10 ** (2 - getCurrencyExponent(currency))
  if (amount > MAX_AMOUNT) throw createFieldError({ [field]: 'too_large' })
  assertAmountStep(amount, currency, field)
  return amount
}
