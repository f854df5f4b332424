import { t } from 'i18next'
import { z } from 'zod'

import { formatNumber, parseMoney, type CurrencyRules } from '@/utils/money'
import { parsePhone } from '@/utils/phone'
import { normalizeTypedValue } from '@/utils/text'

// Every schema takes the typed text. Messages are translated when parsing, so they follow the current language.
type TextSchema<Output> = z.ZodType<Output, string>
type ParseResult<Output> = { value: Output } | { message: string }

/** Builds a required field from a parser that receives normalized, non-empty text. */
export function createParsedSchema<Output>(
  parseText: (text: string) => ParseResult<Output>,
): TextSchema<Output> {
  return z.string().transform((text, context) => {
    const normalizedText = normalizeTypedValue(text)
    const result = normalizedText
      ? parseText(normalizedText)
      : { message: t('common:validation.required') }
    if ('value' in result) return result.value
    context.addIssue({ code: 'custom', message: result.message })
    return z.NEVER
  })
}

/** Makes a field optional: blank text becomes null. */
export function allowBlank<Output>(
  schema: TextSchema<Output>,
): TextSchema<Output | null> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable())
}

/** Trimmed text that may be empty. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: () => t('common:validation.tooLong', { maxLength }),
    })
}

export function createTextSchema(maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, {
    error: () => t('common:validation.required'),
  })
}

/** Outputs minor units. */
export function createMoneySchema(
  rules: CurrencyRules,
  { allowsZero = false } = {},
): TextSchema<number> {
  return createParsedSchema<number>((text) => {
    const result = parseMoney(text, rules)
    if ('error' in result) {
      const { currency } = rules
      return {
        message: t(`common:validation.money.${result.error}`, { currency }),
      }
    }
    return result.amount === 0 && !allowsZero
      ? { message: t('common:validation.money.zero') }
      : { value: result.amount }
  })
}

/** Outputs E.164. `country` applies to a number without a country code. */
export function createPhoneSchema(country: string): TextSchema<string> {
  return createParsedSchema<string>((text) => {
    const phone = parsePhone(text, country)
    if (phone) return { value: phone }
    return {
      message:
        country === 'KE'
          ? t('common:validation.kenyanPhone')
          : t('common:validation.phone'),
    }
  })
}

export function createIntegerSchema(
  min: number,
  max: number,
): TextSchema<number> {
  return createParsedSchema<number>((text) => {
    const digits = text.replace(/[, ](?=\d{3}\b)/g, '')
    const value = Number(digits)
    if (/^\d+$/.test(digits) && value >= min && value <= max) return { value }
    return {
      message: t('common:validation.integerRange', {
        min: formatNumber(min),
        max: formatNumber(max),
      }),
    }
  })
}

/** Outputs the address in lower case. */
export const emailSchema = createParsedSchema<string>((text) =>
  z.email().safeParse(text).success
    ? { value: text.toLowerCase() }
    : { message: t('common:validation.email') },
)

/** For a select or date field, whose empty value is `''`. */
export const selectionSchema = z
  .string()
  .min(1, { error: () => t('common:validation.choose') })
