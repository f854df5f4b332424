import { z } from 'zod'

import { createTextSchema } from './fields.schema'

const MAX_LABEL_LENGTH = 60

export const linkLabelSchema = z.object({
  label: createTextSchema(MAX_LABEL_LENGTH),
})
