import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm'
import type { Config } from '../../config.js'
import type { Context } from '../../context.js'
import {
  subscriberCounts,
  subscribers,
  type Subscriber,
} from '../../db/schema/email-marketing.js'
import { subscriberSearch } from '../../db/search-indexes.js'
import { publishEvent, runTransaction } from '../../db/transaction.js'
import { getTranslator } from '../../i18n/index.js'
import { decodeUpperBound } from '../../lib/descending-cursor.js'
import { requireFound } from '../../lib/errors.js'
import { createPage, PAGE_SIZE, type Page } from '../../lib/pagination.js'
import { createToken } from '../../lib/tokens.js'
import { getBusiness } from '../businesses/businesses.js'
import { consumeEmailFormLimits } from './email-form-limits.js'
import { getSiteConsentText, queueResubscribeEmail } from './resubscription.js'

/** The trigram index needs three characters, and these need no escaping in its queries. */
const INDEXED_SEARCH = /^[\w.@+-]{3,}$/

type Consent = Pick<Subscriber, 'email' | 'source' | 'language'>

/** A known address keeps its consent and its status. One that unsubscribed is emailed a link to subscribe again. */
export function addSubscriber(
  context: Context,
  businessId: string,
  consent: Consent,
): void {
  const { email, source, language } = consent
  const shop = getBusiness(context, businessId)
  const subscriber = context.db
    .select()
    .from(subscribers)
    .where(
      and(eq(subscribers.businessId, businessId), eq(subscribers.email, email)),
    )
    .get()
  if (subscriber?.unsubscribed)
    queueResubscribeEmail(context, shop, subscriber, language)
  if (subscriber) return
  context.db
    .insert(subscribers)
    .values({
      ...consent,
      businessId,
      unsubscribeToken: createToken(),
      consentedAt: context.clock.now(),
      consentText:
        source === 'checkout'
          ? getTranslator(language, 'checkout')('fields.emailOptIn', {
              shopName: shop.name,
            })
          : getSiteConsentText(shop, language),
    })
    .run()
}

/** The storefront's form, which is rate-limited because it needs no order. */
export function subscribeFromSite(
  context: Context,
  businessId: string,
  consent: Omit<Consent, 'source'>,
): void {
  runTransaction(context, () => {
    consumeEmailFormLimits(context, 'subscriptions', businessId, consent.email)
    addSubscriber(context, businessId, { ...consent, source: 'site' })
    publishEvent(context, 'business:updated', { businessId })
  })
}

export function getUnsubscribeUrl(
  config: Config,
  { unsubscribeToken }: Subscriber,
): string {
  return `${config.publicBaseUrl}/u/${unsubscribeToken}`
}

export function getSubscriberByToken(
  context: Context,
  token: string,
): Subscriber {
  const subscriber = context.db
    .select()
    .from(subscribers)
    .where(eq(subscribers.unsubscribeToken, token))
    .get()
  return requireFound(subscriber, 'The subscriber of this unsubscribe token')
}

export function removeSubscription(
  context: Context,
  businessId: string,
  subscriberId: number,
): void {
  const subscriber = context.db
    .update(subscribers)
    .set({ unsubscribed: true })
    .where(
      and(
        eq(subscribers.id, subscriberId),
        eq(subscribers.businessId, businessId),
      ),
    )
    .returning()
    .get()
  requireFound(subscriber, `Subscriber ${subscriberId}`)
  publishEvent(context, 'business:updated', { businessId })
}

/** Newest first, those who unsubscribed included. `search` matches any part of the address. */
export function listSubscribers(
  context: Context,
  businessId: string,
  { search, cursor }: { search?: string; cursor?: string },
): Page<Subscriber> {
  const before = decodeUpperBound(cursor)
  const text = search?.toLowerCase() ?? ''
  const isMatch = and(
    eq(subscribers.businessId, businessId),
    sql`instr(${subscribers.email}, ${text}) > 0`,
  )
  const selection = context.db.select(getTableColumns(subscribers))
  // A cross join keeps the search index as the outer loop.
  const query = INDEXED_SEARCH.test(text)
    ? selection
        .from(subscriberSearch)
        .crossJoin(subscribers)
        .where(
          and(
            sql`${subscriberSearch} match ${`"§${businessId.slice(0, 2)}" AND "${text}"`}`,
            lt(subscriberSearch.rowId, sql`cast(${before} as integer)`),
            eq(subscribers.id, subscriberSearch.rowId),
            isMatch,
          ),
        )
        .orderBy(desc(subscriberSearch.rowId))
    : selection
        .from(subscribers)
        .where(and(isMatch, lt(subscribers.id, before)))
        .orderBy(desc(subscribers.id))
  const rows = query.limit(PAGE_SIZE + 1).all()
  return createPage(rows, (subscriber) => subscriber.id)
}

/** Excludes those who unsubscribed. */
export function countSubscribers(context: Context, businessId: string): number {
  const row = context.db
    .select()
    .from(subscriberCounts)
    .where(eq(subscriberCounts.businessId, businessId))
    .get()
  return row?.subscriberCount ?? 0
}
