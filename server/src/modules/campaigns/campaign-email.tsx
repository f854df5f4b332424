import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Campaign } from '../../db/schema/email-marketing.js'
import type { User } from '../../db/schema/users.js'
import { getTranslator } from '../../i18n/index.js'
import { HOUR_MS } from '../../lib/dates.js'
import { createFieldError } from '../../lib/errors.js'
import type { Language } from '../../lib/languages.js'
import { getSiteUrl } from '../../lib/urls.js'
import {
  createShopEmail,
  type ShopEmail,
} from '../email-subscribers/shop-email.js'
import { queueEmail } from '../outbox/messages.js'
import { consumeRateLimit, type RateLimit } from '../rate-limits/rate-limits.js'
import { removeBlankLines } from './campaign-body.js'
import { getSendableDraft } from './campaigns.js'

const TEST_LIMIT: RateLimit = {
  name: 'campaign_tests',
  maxCount: 5,
  windowMs: HOUR_MS,
}

interface Recipient {
  language: Language
  /** Absent in a preview or a test, whose link opens the shop. */
  unsubscribeUrl?: string
}

export function createCampaignEmail(
  context: Context,
  shop: Business,
  campaign: Campaign,
  { language, unsubscribeUrl }: Recipient,
): ShopEmail {
  const t = getTranslator(language, 'marketing')
  const siteUrl = getSiteUrl(context.config, shop.slug)
  const email = createShopEmail(context, shop, {
    language,
    subject: campaign.subject,
    body: (
      <div
        dangerouslySetInnerHTML={{
          __html: removeBlankLines(campaign.bodyHtml),
        }}
      />
    ),
    bodyText: campaign.bodyText,
    button: { label: t('campaign.visitShop'), url: siteUrl },
    reason: t('campaign.reason', { shopName: shop.name }),
    unsubscribe: {
      label: t('campaign.unsubscribe'),
      url: unsubscribeUrl ?? siteUrl,
    },
  })
  return { ...email, unsubscribeUrl }
}

/** Returns the address: the user's own, or `typedEmail` for a user who has none. */
export function queueTestEmail(
  context: Context,
  shop: Business,
  campaignId: string,
  { user, typedEmail }: { user: User; typedEmail?: string },
): string {
  const draft = getSendableDraft(context, shop, campaignId)
  const to = user.email ?? typedEmail
  if (!to) throw createFieldError({ email: 'required' })
  consumeRateLimit(context, TEST_LIMIT, shop.id)
  const subject = getTranslator(user.language, 'marketing')(
    'campaign.testSubject',
    { subject: draft.subject },
  )
  queueEmail(context, {
    ...createCampaignEmail(context, shop, draft, { language: user.language }),
    to,
    subject,
  })
  return to
}
