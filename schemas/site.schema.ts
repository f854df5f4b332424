import { t } from 'i18next'
import { z } from 'zod'

import { SITE_THEMES } from '@/constants/site.constant'

import { createOptionalTextSchema, createParsedSchema } from './fields.schema'

const MAX_HEADLINE_LENGTH = 80
const MAX_ABOUT_LENGTH = 600

/** Reads `#0F4C4F`, `0f4c4f` or `#fc0`, and outputs six lowercase digits after `#`. */
export const colorSchema = createParsedSchema<string>((text) => {
  const digits = /^#?\s*([\da-f]{3}|[\da-f]{6})$/i
    .exec(text)?.[1]
    ?.toLowerCase()
  if (!digits) return { message: t('site:colors.invalid') }
  return {
    value: `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`,
  }
})

/** `isLocal` marks a photo that the server may not have yet. */
const siteImageSchema = z
  .object({ id: z.string(), uri: z.string(), isLocal: z.boolean() })
  .nullable()

export const siteSchema = z.object({
  theme: z.enum(SITE_THEMES),
  logo: siteImageSchema,
  banner: siteImageSchema,
  colors: z.object({ primary: colorSchema, accent: colorSchema }),
  headline: createOptionalTextSchema(MAX_HEADLINE_LENGTH),
  about: createOptionalTextSchema(MAX_ABOUT_LENGTH),
})

export type SiteImage = z.infer<typeof siteImageSchema>
export type SiteImageName = 'logo' | 'banner'
export type SiteValues = z.infer<typeof siteSchema>

export function listLocalImages({
  logo,
  banner,
}: SiteValues): NonNullable<SiteImage>[] {
  return [logo, banner].flatMap((image) => (image?.isLocal ? [image] : []))
}
