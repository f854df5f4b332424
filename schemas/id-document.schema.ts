import { t } from 'i18next'
import { z } from 'zod'

import { createTextSchema } from './fields.schema'

const photoRequired = { error: () => t('id-verification:photos.required') }

/** The photos are local URIs, or `''`. */
export const idDocumentSchema = z
  .object({
    documentType: z.enum(['national_id', 'passport']),
    fullName: createTextSchema(100),
    frontUri: z.string().min(1, photoRequired),
    backUri: z.string(),
  })
  .refine(
    ({ documentType, backUri }) =>
      documentType === 'passport' || backUri !== '',
    {
      ...photoRequired,
      path: ['backUri'],
    },
  )

export type IdDocumentValues = z.output<typeof idDocumentSchema>
