import { and, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import {
  subscribers,
  type Subscriber,
} from '../../db/schema/email-marketing.js'
import { publishEvent } from '../../db/transaction.js'
import { getTranslator } from '../../i18n/index.js'
import { DAY_MS } from '../../lib/dates.js'
import type { Language } from '../../lib/languages.js'
import { queueEmail } from '../outbox/messages.js'
import {
  tryConsumeRateLimit,
  type RateLimit,
} from '../rate-limits/rate-limits.js'
import { getMailboxKey } from './email-form-limits.js'
import { createShopEmail } from './shop-email.js'

// Anyone can type any address into a form, so only a link sent to that address reverses an unsubscribe.

const SUBSCRIBER_LIMIT: RateLimit = {
  name: 'resubscribe_emails_per_subscriber',
  maxCount: 1,
  windowMs: 30 * DAY_MS,
}
const MAILBOX_LIMIT: RateLimit = {
  name: 'resubscribe_emails_per_mailbox',
  maxCount: 3,
  windowMs: 30 * DAY_MS,
}

export function getResubscribePath({ unsubscribeToken }: Subscriber): string {
  return `/u/${unsubscribeToken}/resubscribe`
}

/** Queues nothing past its rate limits, without an error: a refusal would reveal who unsubscribed. */
export function queueResubscribeEmail(
  context: Context,
  shop: Business,
  subscriber: Subscriber,
  language: Language,
): void {
  if (
    !tryConsumeRateLimit(context, SUBSCRIBER_LIMIT, String(subscriber.id)) ||
    !tryConsumeRateLimit(
      context,
      MAILBOX_LIMIT,
      getMailboxKey(subscriber.email),
    )
  )
    return
  const t = getTranslator(language, 'marketing')
  const message = t('resubscribe.emailMessage', { shopName: shop.name })
  const email = createShopEmail(context, shop, {
    language,
    subject: t('resubscribe.title'),
    body: (
      <>
        <h2>{t('resubscribe.title')}</h2>
        <p>{message}</p>
      </>
    ),
    bodyText: message,
    button: {
      label: t('resubscribe.confirm'),
      url: `${context.config.publicBaseUrl}${getResubscribePath(subscriber)}`,
    },
    reason: t('resubscribe.emailReason'),
  })
  queueEmail(context, { ...email, to: subscriber.email })
}

/** Records a new consent. A subscriber who is already subscribed keeps the earlier one. */
export function restoreSubscription(
  context: Context,
  shop: Business,
  subscriberId: number,
  language: Language,
): void {
  context.db
    .update(subscribers)
    .set({
      unsubscribed: false,
      source: 'site',
      language,
      consentedAt: context.clock.now(),
      consentText: getSiteConsentText(shop, language),
    })
    .where(
      and(eq(subscribers.id, subscriberId), eq(subscribers.unsubscribed, true)),
    )
    .run()
  publishEvent(context, 'business:updated', { businessId: shop.id })
}

export function getSiteConsentText(
  { name }: Business,
  language: Language,
): string {
  return getTranslator(language, 'storefront')('subscribe.consent', {
    shopName: name,
  })
}
