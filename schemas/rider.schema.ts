import { z } from 'zod'

import type { RiderInput } from '@/api/generated'

import { createPhoneSchema, createTextSchema } from './fields.schema'

export const MAX_RIDER_FIELD_LENGTH = 40

export function createRiderSchema(
  country: string,
): z.ZodType<RiderInput, RiderInput> {
  return z.object({
    riderName: createTextSchema(MAX_RIDER_FIELD_LENGTH),
    riderPhone: createPhoneSchema(country),
  })
}
