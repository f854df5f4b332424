import '@/i18n'
import {
  allowBlank,
  createIntegerSchema,
  createMoneySchema,
  emailSchema,
} from '@/schemas/fields.schema'

const KES = { currency: 'KES', currencyExponent: 2, amountStep: 100 }

it.each([
  [' ', 'Fill this in.'],
  ['0', 'Enter an amount above 0.'],
  ['99.50', 'Use a whole amount in KES, without cents.'],
])('names the cause for the amount %j', (text, expectedMessage) => {
  expect(createMoneySchema(KES).safeParse(text).error?.issues).toMatchObject([
    { message: expectedMessage },
  ])
})

it('accepts a zero amount when allowsZero is set', () => {
  expect(createMoneySchema(KES, { allowsZero: true }).parse('0')).toBe(0)
})

it('converts a blank optional field to null', () => {
  expect(allowBlank(emailSchema).parse('  ')).toBeNull()
})

it('still validates a filled optional field', () => {
  expect(allowBlank(emailSchema).safeParse('amina@').success).toBe(false)
})

it.each([
  ['1,000', 1000],
  ['1,5', undefined],
  ['2.5', undefined],
  ['5001', undefined],
])('parses the integer %j as %p', (text, expectedValue) => {
  expect(createIntegerSchema(1, 5000).safeParse(text).data).toBe(expectedValue)
})
