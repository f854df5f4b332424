import { t } from 'i18next'
import { z } from 'zod'

export const exportSchema = z
  .object({
    kind: z.enum(['orders', 'statement']),
    from: z.string(),
    to: z.string(),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: () => t('errors:fields.before_start_date'),
  })

export type ExportRequest = z.output<typeof exportSchema>
