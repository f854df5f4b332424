import { t } from 'i18next'
import { z } from 'zod'

import type { Business, DiscountInput, DiscountKind } from '@/api/generated'
import { formatAmount, type CurrencyRules } from '@/utils/money'

import {
  allowBlank,
  createIntegerSchema,
  createMoneySchema,
  createParsedSchema,
} from './fields.schema'

const CODE_PATTERN = /^[A-Z0-9-]{3,20}$/
const MAX_USE_LIMIT = 1_000_000

export interface DiscountFormValues {
  code: string
  kind: DiscountKind
  value: string
  expiresOn: string
  maxUses: string
}

const codeSchema = createParsedSchema<string>((text) => {
  const code = text.replace(/\s/g, '').toUpperCase()
  return CODE_PATTERN.test(code)
    ? { value: code }
    : { message: t('errors:fields.invalid_discount_code') }
})

const percentSchema = z
  .string()
  .transform((text) => text.replace(/%\s*$/, ''))
  .pipe(createIntegerSchema(1, 100))

export function createDiscountSchema(
  rules: CurrencyRules,
): z.ZodType<DiscountInput, DiscountFormValues> {
  const commonFields = {
    code: codeSchema,
    expiresOn: allowBlank(z.string()),
    maxUses: allowBlank(createIntegerSchema(1, MAX_USE_LIMIT)),
  }
  return z.discriminatedUnion('kind', [
    z.object({
      ...commonFields,
      kind: z.literal('percent'),
      value: percentSchema,
    }),
    z.object({
      ...commonFields,
      kind: z.literal('fixed'),
      value: createMoneySchema(rules),
    }),
  ])
}

export function getDiscountValues(
  business: Business,
  discount?: DiscountInput,
): DiscountFormValues {
  if (!discount)
    return { code: '', kind: 'percent', value: '', expiresOn: '', maxUses: '' }
  return {
    code: discount.code,
    kind: discount.kind,
    value:
      discount.kind === 'fixed'
        ? formatAmount(discount.value, business)
        : String(discount.value),
    expiresOn: discount.expiresOn ?? '',
    maxUses: String(discount.maxUses ?? ''),
  }
}
