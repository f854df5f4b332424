import { z } from 'zod'

import { createPhoneSchema, createTextSchema } from './fields.schema'

const MAX_NAME_LENGTH = 60

interface BusinessSettings {
  name: string
  whatsappNumber: string
}

export function createBusinessSettingsSchema(
  country: string,
): z.ZodType<BusinessSettings, BusinessSettings> {
  return z.object({
    name: createTextSchema(MAX_NAME_LENGTH),
    whatsappNumber: createPhoneSchema(country),
  })
}
