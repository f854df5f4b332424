import { z } from 'zod'

import type { PayoutDestination } from '@/api/generated'

import { createPhoneSchema, createTextSchema } from './fields.schema'

/** Only the chosen type's fields are checked and sent. The server checks the account number's format. */
export function createDestinationSchema(
  country: string,
): z.ZodType<PayoutDestination, PayoutDestination> {
  return z.discriminatedUnion('type', [
    z.object({ type: z.literal('mpesa'), phone: createPhoneSchema(country) }),
    z.object({
      type: z.literal('bank'),
      bankName: createTextSchema(80),
      accountName: createTextSchema(80),
      accountNumber: createTextSchema(60),
    }),
  ])
}
