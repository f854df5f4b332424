import { z } from 'zod'

import type { InviteStaffMemberData } from '@/api/generated'

import { createPhoneSchema, createTextSchema } from './fields.schema'

const MAX_NAME_LENGTH = 60

export const STAFF_ROLES = ['orders', 'manager'] as const

export type InvitationValues = InviteStaffMemberData['body']

export function createInvitationSchema(
  country: string,
): z.ZodType<InvitationValues, InvitationValues> {
  return z.object({
    name: createTextSchema(MAX_NAME_LENGTH),
    phone: createPhoneSchema(country),
    role: z.enum(STAFF_ROLES),
  })
}
