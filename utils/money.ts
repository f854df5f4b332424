import { normalizeTypedValue } from './text'

export interface CurrencyFormat {
  currency: string
  currencyExponent: number
}

export interface CurrencyRules extends CurrencyFormat {
  /** The smallest allowed increment, in minor units. */
  amountStep: number
}

export type MoneyParseError =
  | 'empty'
  | 'negative'
  | 'notANumber'
  | 'ambiguousSeparator'
  | 'notWhole'
  | 'tooManyDecimals'
  | 'tooLarge'

export type MoneyParseResult = { amount: number } | { error: MoneyParseError }

const MAX_AMOUNT = 10_000_000_000
const MINUS_SIGN = '\u2212'

const CURRENCY_ALIASES: Record<string, string[]> = {
  KES: ['kshs', 'ksh', 'shs', 'sh', 'bob'],
  UGX: ['ushs', 'ush', 'shs', 'sh'],
  TZS: ['tshs', 'tsh', 'shs', 'sh'],
  RWF: ['frw', 'rf'],
  NGN: ['₦', 'n'],
  GHS: ['gh₵', '₵'],
  ZAR: ['r'],
  USD: ['\\$'],
  GBP: ['£'],
}

export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',')
}

/** Formats minor units without the currency code; a zero fraction is omitted. */
export function formatAmount(amount: number, format: CurrencyFormat): string {
  const scale = 10 ** format.currencyExponent
  const integerPart = formatNumber(Math.floor(Math.abs(amount) / scale))
  const fraction = Math.abs(amount) % scale
  const fractionPart =
    fraction === 0
      ? ''
      : `.${String(fraction).padStart(format.currencyExponent, '0')}`
  return `${amount < 0 ? MINUS_SIGN : ''}${integerPart}${fractionPart}`
}

export function formatMoney(amount: number, format: CurrencyFormat): string {
  const sign = amount < 0 ? MINUS_SIGN : ''
  return `${sign}${format.currency} ${formatAmount(Math.abs(amount), format)}`
}

function stripCurrency(text: string, currency: string): string {
  const names = [currency, ...(CURRENCY_ALIASES[currency] ?? [])].join('|')
  return text
    .replace(new RegExp(`^(${names})\\.? ?| ?(${names})\\.?$`, 'gi'), '')
    .replace(/ ?\/[=-]$/, '')
}

/** Parses a typed amount, such as `1,500`, `Ksh 1 500` or `1500/=`, to minor units. */
export function parseMoney(
  text: string,
  rules: CurrencyRules,
): MoneyParseResult {
  const numberText = stripCurrency(normalizeTypedValue(text), rules.currency)
  if (numberText === '') return { error: 'empty' }
  if (/^[-\u2212]/.test(numberText)) return { error: 'negative' }
  if (!/^[\d,. ]+$/.test(numberText) || !/\d/.test(numberText)) {
    return { error: 'notANumber' }
  }

  // In `1.500` the point is either a thousands or a decimal separator.
  const hasAmbiguousPoint = /^[1-9]\d{0,2}\.\d{3}$/.test(numberText)
  const match = /^(\d*|\d{1,3}(?:(?:, ?| )\d{3})+)(?:\.(\d*))?$/.exec(
    numberText,
  )
  if (!match || hasAmbiguousPoint) return { error: 'ambiguousSeparator' }

  const [, groupedDigits = '', decimals = ''] = match
  const integerDigits = groupedDigits.replace(/\D/g, '')
  const fractionDigits = decimals.replace(/0+$/, '')
  if (fractionDigits && rules.amountStep >= 10 ** rules.currencyExponent) {
    return { error: 'notWhole' }
  }
  if (fractionDigits.length > rules.currencyExponent) {
    return { error: 'tooManyDecimals' }
  }
  const minorDigits = fractionDigits.padEnd(rules.currencyExponent, '0')
  const amount = Number(integerDigits + minorDigits)
  return amount > MAX_AMOUNT ? { error: 'tooLarge' } : { amount }
}
