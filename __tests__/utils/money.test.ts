import { formatAmount, formatMoney, parseMoney } from '@/utils/money'

const KES = { currency: 'KES', currencyExponent: 2, amountStep: 100 }
const UGX = { currency: 'UGX', currencyExponent: 0, amountStep: 1 }
const USD = { currency: 'USD', currencyExponent: 2, amountStep: 1 }

describe('parseMoney', () => {
  it.each([
    '1500',
    '1,500',
    '1 500',
    '1\u00a0500',
    '1500.00',
    '1,500.0',
    ' 1500 ',
    'Ksh 1,500',
    'KSH.1500',
    'kes1500',
    '1500/=',
    '1,500/-',
    'Ksh 1,500/=',
    '1500 bob',
    '\u200eKsh\u202f1,500/=\u200b',
    '١٬٥٠٠',
    '１，５００',
  ])('parses %j as KES 1,500', (text) => {
    expect(parseMoney(text, KES)).toEqual({ amount: 150_000 })
  })

  it.each([
    ['', 'empty'],
    ['-200', 'negative'],
    ['1.5k', 'notANumber'],
    ['$15', 'notANumber'],
    ['1e3', 'notANumber'],
    ['1.500', 'ambiguousSeparator'],
    ['1,50', 'ambiguousSeparator'],
    ['1.500,00', 'ambiguousSeparator'],
    ['15 00', 'ambiguousSeparator'],
    ['1500.50', 'notWhole'],
    ['100,000,001', 'tooLarge'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(parseMoney(text, KES)).toEqual({ error: expectedError })
  })

  it('does not scale a currency with exponent 0', () => {
    expect(parseMoney('USh 45,000', UGX)).toEqual({ amount: 45_000 })
  })

  it('parses cents without floating-point error', () => {
    expect(parseMoney('$19.99', USD)).toEqual({ amount: 1999 })
  })

  it('rejects more decimals than the exponent', () => {
    expect(parseMoney('1500.995', USD)).toEqual({ error: 'tooManyDecimals' })
  })
})

describe('formatMoney', () => {
  it.each([
    [123_456_700, KES, 'KES 1,234,567'],
    [193_005, KES, 'KES 1,930.05'],
    [0, KES, 'KES 0'],
    [-20_000, KES, '−KES 200'],
    [45_000, UGX, 'UGX 45,000'],
  ])('formats %i minor units', (amount, format, expectedText) => {
    expect(formatMoney(amount, format)).toBe(expectedText)
  })

  it('produces text that parseMoney reads back', () => {
    const text = formatAmount(123_456_789, USD)
    expect(parseMoney(text, USD)).toEqual({ amount: 123_456_789 })
  })
})
