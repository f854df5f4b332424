import { describe, expect, it } from 'vitest'
import { applyBasisPoints, parseAmount } from '../../src/lib/money.js'
import { parsePhone } from '../../src/lib/phone.js'
import { createTextSchema, emailSchema } from '../../src/lib/validation.js'
import { normalizeDiscountCode } from '../../src/modules/discounts/redemption.js'

describe('parsePhone', () => {
  it.each([
    ['0712 345 678', '+254712345678'],
    ['712345678', '+254712345678'],
    ['+254 712-345-678', '+254712345678'],
    ['+254 0712345678', '+254712345678'],
    ['254712345678', '+254712345678'],
    ['٠٧١٢٣٤٥٦٧٨', '+254712345678'],
    ['＋２５４７１２３４５６７８', '+254712345678'],
    ["'+254712345678", '+254712345678'],
    ['\u202A+254\u00A0712\u2011345678\u202C', '+254712345678'],
    ['0110 000 001', '+254110000001'],
    ['+254 141 000 001', '+254141000001'],
    ['+256 700 000 001', '+256700000001'],
  ])('reads %j as %s', (text, expectedPhone) => {
    expect(parsePhone(text, 'KE')).toBe(expectedPhone)
  })

  it.each(['011000000', '07123456789', '0212345678', 'call me', ''])(
    'rejects %j',
    (text) => {
      expect(parsePhone(text, 'KE')).toBeNull()
    },
  )

  it("reads a national number in the business's country", () => {
    expect(parsePhone('0700 000 001', 'UG')).toBe('+256700000001')
  })
})

describe('parseAmount', () => {
  it.each([
    '1500',
    '1,500',
    '1 500',
    '1500.00',
    'Ksh 1,500',
    'KES1500',
    '1500/=',
    ' Ksh. 1,500/- ',
    '1500 bob',
    '\u200eKsh\u202f1,500/=\u200b',
    '١٬٥٠٠',
    '𝟏𝟓𝟎𝟎',
  ])('reads %j as KES 1,500', (text) => {
    expect(parseAmount(text, 'KES', 'price')).toBe(1_500_00)
  })

  it.each([
    ['1.500', 'ambiguous_amount'],
    ['15,00', 'ambiguous_amount'],
    ['1500.50', 'whole_amount_required'],
    ['-5', 'invalid_amount'],
    ['2k', 'invalid_amount'],
    ['150²', 'invalid_amount'],
    ['', 'required'],
  ])('rejects %j with %s', (text, expectedError) => {
    expect(() => parseAmount(text, 'KES', 'price')).toThrow(
      expect.objectContaining({
        details: { fields: { price: expectedError } },
      }),
    )
  })

  it("uses the currency's exponent", () => {
    expect(parseAmount('45,000', 'UGX', 'price')).toBe(45_000)
  })
})

describe('pasted text', () => {
  it('reads an email between invisible characters', () => {
    expect(emailSchema.parse('\u200eAmina@example.com\u200b')).toBe(
      'amina@example.com',
    )
  })

  it('reads a discount code in styled letters', () => {
    expect(normalizeDiscountCode('\u2068𝐒𝐀𝐕𝐄𝟏𝟎\u2069')).toBe('SAVE10')
  })

  it('removes direction controls from a name, and keeps the joiners of an emoji', () => {
    expect(createTextSchema(80).parse('\u202eAmina 👩\u200d🍳')).toBe(
      'Amina 👩\u200d🍳',
    )
  })

  it('treats a name of invisible characters as blank', () => {
    expect(createTextSchema(80).parse('\u200e \u200b')).toBe('')
  })
})

describe('applyBasisPoints', () => {
  it('rounds half a minor unit up', () => {
    expect(applyBasisPoints(100, 150)).toBe(2)
  })
})
