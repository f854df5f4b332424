import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'

import type { BillDetail, BillInput, Business } from '@/api/generated'
import { getDateFromToday } from '@/utils/dates'
import { getLanguage } from '@/utils/language'
import { formatAmount } from '@/utils/money'
import { formatPhone } from '@/utils/phone'

import {
  createIntegerSchema,
  createMoneySchema,
  createPhoneSchema,
  createTextSchema,
  selectionSchema,
} from './fields.schema'

export const MAX_BILL_LINE_COUNT = 50
const DEFAULT_DUE_DAY_COUNT = 7

export const EMPTY_BILL_LINE = { description: '', quantity: '1', unitPrice: '' }

type LineValues = typeof EMPTY_BILL_LINE

export interface BillValues {
  customerName: string
  customerPhone: string
  language: BillInput['language']
  dueDate: string
  lines: LineValues[]
}

export type BillForm = UseFormReturn<BillValues, unknown, BillInput>

/** A copy of `sourceBill` gets a new due date, since the original one may have passed. */
export function getBillValues(
  business: Business,
  sourceBill?: BillDetail,
): BillValues {
  return {
    customerName: sourceBill?.customerName ?? '',
    customerPhone: sourceBill
      ? formatPhone(sourceBill.customerPhone, business.country)
      : '',
    language: sourceBill?.language ?? getLanguage(),
    dueDate: getDateFromToday(DEFAULT_DUE_DAY_COUNT),
    lines: sourceBill?.lines.map(({ description, quantity, unitPrice }) => ({
      description,
      quantity: String(quantity),
      unitPrice: formatAmount(unitPrice, business),
    })) ?? [EMPTY_BILL_LINE],
  }
}

function createPriceShape(
  business: Business,
): Record<'quantity' | 'unitPrice', z.ZodType<number, string>> {
  return {
    quantity: createIntegerSchema(1, 9_999),
    unitPrice: createMoneySchema(business),
  }
}

export function createBillSchema(
  business: Business,
): z.ZodType<BillInput, BillValues> {
  return z.object({
    customerName: createTextSchema(80),
    customerPhone: createPhoneSchema(business.country),
    language: z.custom<BillInput['language']>(),
    dueDate: selectionSchema,
    lines: z.array(
      z.object({
        description: createTextSchema(120),
        ...createPriceShape(business),
      }),
    ),
  })
}

/** A preview while typing: a line without a valid quantity and price counts as 0. */
export function calculateDraftTotal(
  lines: LineValues[],
  business: Business,
): number {
  const priceSchema = z.object(createPriceShape(business))
  return lines.reduce((total, line) => {
    const { data } = priceSchema.safeParse(line)
    return total + (data ? data.quantity * data.unitPrice : 0)
  }, 0)
}
