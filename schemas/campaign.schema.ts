import { t } from 'i18next'
import { z } from 'zod'

import {
  createParsedSchema,
  createTextSchema,
  emailSchema,
} from './fields.schema'

export const MAX_SUBJECT_LENGTH = 120
const MAX_BODY_LENGTH = 20_000
const MAX_LINK_TEXT_LENGTH = 200

/** An empty editor still reports tags. */
export function hasText(html: string): boolean {
  return html.replace(/<[^>]*>|&nbsp;/g, '').trim() !== ''
}

/** The editor parses its default value as markup only inside an html element, and writes `<br />` as `<br>`. */
export function toEditorHtml(bodyHtml: string): string {
  return bodyHtml && `<html>${bodyHtml.replaceAll('<br />', '<br>')}</html>`
}

/** The native editors report their initial content too, with a line break after each block. */
export function isSameHtml(first: string, second: string): boolean {
  return first.replaceAll('\n', '') === second.replaceAll('\n', '')
}

export const campaignSchema = z.object({
  subject: createTextSchema(MAX_SUBJECT_LENGTH),
  bodyHtml: z
    .string()
    .max(MAX_BODY_LENGTH, { error: () => t('campaigns:composer.bodyTooLong') })
    .refine(hasText, { error: () => t('campaigns:composer.bodyRequired') }),
})

export type CampaignValues = z.infer<typeof campaignSchema>

export const testEmailSchema = z.object({ email: emailSchema })

export const bodyLinkSchema = z.object({
  text: createTextSchema(MAX_LINK_TEXT_LENGTH),
  url: createParsedSchema<string>((text) => {
    const url = /^https?:\/\//i.test(text) ? text : `https://${text}`
    return /^https?:\/\/[^\s/.]+\.[^\s.]\S*$/i.test(url)
      ? { value: url }
      : { message: t('campaigns:link.invalid') }
  }),
})
