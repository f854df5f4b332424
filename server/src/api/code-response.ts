import { z } from 'zod'
import type { Identifier } from '../modules/auth/identifiers.js'
import { CODE_RESEND_DELAY_SECONDS } from '../modules/auth/one-time-codes.js'

export const sentCodeSchema = z.object({
  identifier: z.string(),
  channel: z.enum(['phone', 'email']),
  resendAfterSeconds: z.int(),
})

export function toSentCodeResponse({
  value,
  channel,
}: Identifier): z.input<typeof sentCodeSchema> {
  return {
    identifier: value,
    channel,
    resendAfterSeconds: CODE_RESEND_DELAY_SECONDS,
  }
}
