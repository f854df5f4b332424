import { t } from 'i18next'
import { z } from 'zod'

import type { CountryCode, CreateBusinessData } from '@/api/generated'
import { MAX_SLUG_LENGTH, MIN_SLUG_LENGTH } from '@/utils/slug'

import {
  createParsedSchema,
  createPhoneSchema,
  createTextSchema,
  selectionSchema,
} from './fields.schema'

const MAX_NAME_LENGTH = 60

export type NewBusinessValues = Required<CreateBusinessData['body']>

type BusinessSettingsValues = Pick<NewBusinessValues, 'name' | 'whatsappNumber'>

export const slugSchema = createParsedSchema<string>((text) => {
  const slug = text.toLowerCase()
  if (!/^[a-z0-9-]+$/.test(slug))
    return { message: t('businesses:create.slugCharacters') }
  if (slug.length < MIN_SLUG_LENGTH || slug.length > MAX_SLUG_LENGTH) {
    return {
      message: t('businesses:create.slugLength', {
        min: MIN_SLUG_LENGTH,
        max: MAX_SLUG_LENGTH,
      }),
    }
  }
  return { value: slug }
})

export function createNewBusinessSchema(
  country: CountryCode,
): z.ZodType<NewBusinessValues, NewBusinessValues> {
  return z.object({
    name: createTextSchema(MAX_NAME_LENGTH),
    slug: slugSchema,
    country: z.custom<CountryCode>(),
    currency: selectionSchema,
    whatsappNumber: createPhoneSchema(country),
  })
}

export function createBusinessSettingsSchema(
  country: string,
): z.ZodType<BusinessSettingsValues, BusinessSettingsValues> {
  return z.object({
    name: createTextSchema(MAX_NAME_LENGTH),
    whatsappNumber: createPhoneSchema(country),
  })
}
