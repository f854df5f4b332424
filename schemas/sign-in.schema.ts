import { t } from 'i18next'
import { z } from 'zod'

import {
  createParsedSchema,
  createPhoneSchema,
  emailSchema,
} from './fields.schema'

const phoneSchema = createPhoneSchema('KE')

export const signInSchema = z.object({
  identifier: createParsedSchema<string>((text) => {
    const isEmail = /[@\p{L}]/u.test(text)
    const result = (isEmail ? emailSchema : phoneSchema).safeParse(text)
    if (result.success) return { value: result.data }
    return {
      message: isEmail
        ? t('common:validation.email')
        : t('common:validation.kenyanPhone'),
    }
  }),
})
