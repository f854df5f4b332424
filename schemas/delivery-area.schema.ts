import { z } from 'zod'

import type { CurrencyRules } from '@/utils/money'

import { createMoneySchema, createTextSchema } from './fields.schema'

const MAX_NAME_LENGTH = 60

export function createAreaSchema(
  rules: CurrencyRules,
): z.ZodType<{ name: string; fee: number }, { name: string; fee: string }> {
  return z.object({
    name: createTextSchema(MAX_NAME_LENGTH),
    fee: createMoneySchema(rules, { allowsZero: true }),
  })
}
