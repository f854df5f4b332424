import { t } from 'i18next'
import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'

import type { PaymentMethod } from '@/api/generated'

import {
  createOptionalTextSchema,
  createPhoneSchema,
  createTextSchema,
  selectionSchema,
} from './fields.schema'

export const MAX_ORDER_LINES = 50
export const MAX_LINE_QUANTITY = 999
export const MAX_DISCOUNT_CODE_LENGTH = 64

/** Long enough for a whole M-Pesa message, from which the server takes the code. */
export const mpesaCodeSchema = z.object({ receipt: createTextSchema(500) })

export interface DraftLine {
  variantId: string
  quantity: number
  name: string
  variantLabel: string
  thumbnailUrl: string | null
  unitPrice: number
}

export interface OrderFormValues {
  lines: DraftLine[]
  buyerName: string
  buyerPhone: string
  areaId: string
  address: string
  note: string
  method: PaymentMethod
  discountCode: string
}

export type OrderForm = UseFormReturn<OrderFormValues, unknown, OrderFormValues>

export function createOrderSchema(
  country: string,
  hasAreas: boolean,
): z.ZodType<OrderFormValues, OrderFormValues> {
  return z.object({
    lines: z
      .array(z.custom<DraftLine>())
      .min(1, { error: () => t('orders:new.noItems') }),
    buyerName: createTextSchema(80),
    buyerPhone: createPhoneSchema(country),
    areaId: hasAreas ? selectionSchema : z.string(),
    address: createOptionalTextSchema(200),
    note: createOptionalTextSchema(500),
    method: z.custom<PaymentMethod>(),
    discountCode: createOptionalTextSchema(MAX_DISCOUNT_CODE_LENGTH),
  })
}
