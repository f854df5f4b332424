import { t } from 'i18next'
import { z } from 'zod'

import { createTextSchema } from './fields.schema'

const photoRequired = { error: () => t('id-verification:photos.required') }

const photoSchema = z.object({ id: z.string(), uri: z.string() }).nullable()

export const idDocumentSchema = z
  .object({
    documentType: z.enum(['national_id', 'passport']),
    fullName: createTextSchema(100),
    front: photoSchema.refine(Boolean, photoRequired),
    back: photoSchema,
  })
  .refine(
    ({ documentType, back }) => documentType === 'passport' || back !== null,
    {
      ...photoRequired,
      path: ['back'],
    },
  )

export type IdSide = 'front' | 'back'
export type IdDocumentValues = z.output<typeof idDocumentSchema>
