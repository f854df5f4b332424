import { sql } from 'drizzle-orm'
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core'
import { LANGUAGES } from '../../lib/languages.js'
import { businesses } from './businesses.js'
import { variants } from './catalog.js'

export const SUBSCRIBER_SOURCES = ['checkout', 'site'] as const
export const CAMPAIGN_STATUSES = ['draft', 'sending', 'sent'] as const

export const subscribers = sqliteTable(
  'subscribers',
  {
    /** Ascending, so that a campaign can keep its position in the list. */
    id: integer().primaryKey({ autoIncrement: true }),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    email: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    source: text({ enum: SUBSCRIBER_SOURCES }).notNull(),
    unsubscribed: integer({ mode: 'boolean' }).notNull().default(false),
    unsubscribeToken: text().notNull().unique(),
    consentedAt: integer().notNull(),
    /** The sentence that the buyer agreed to, as it was displayed. */
    consentText: text().notNull(),
  },
  (table) => [
    uniqueIndex('subscribers_email').on(table.businessId, table.email),
    index('subscribers_business').on(table.businessId, table.id),
    index('subscribers_status').on(table.businessId, table.unsubscribed),
  ],
)

export type Subscriber = typeof subscribers.$inferSelect

export const campaigns = sqliteTable(
  'campaigns',
  {
    id: text().primaryKey(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    subject: text().notNull(),
    /** Sanitised. */
    bodyHtml: text().notNull(),
    /** The plain-text form of `bodyHtml`. */
    bodyText: text().notNull(),
    status: text({ enum: CAMPAIGN_STATUSES }).notNull().default('draft'),
    /** Rises with each save of the draft. */
    revision: integer().notNull().default(1),
    /** The composer session that made the last save. */
    editorId: text(),
    /** The size of the list at `sentAt`. */
    recipientCount: integer().notNull().default(0),
    sentCount: integer().notNull().default(0),
    /** Subscribers with an id above `queuedSubscriberId`, up to `lastSubscriberId`, have no delivery yet. */
    queuedSubscriberId: integer().notNull().default(0),
    lastSubscriberId: integer().notNull().default(0),
    /** When sending started. */
    sentAt: integer(),
    /** The last edit, or `sentAt`. */
    updatedAt: integer().notNull(),
  },
  (table) => [
    index('campaigns_business').on(table.businessId, table.updatedAt, table.id),
  ],
)

export type Campaign = typeof campaigns.$inferSelect

/** A row is deleted once its email is sent or skipped. */
export const campaignDeliveries = sqliteTable(
  'campaign_deliveries',
  {
    campaignId: text()
      .notNull()
      .references(() => campaigns.id, { onDelete: 'cascade' }),
    subscriberId: integer()
      .notNull()
      .references(() => subscribers.id, { onDelete: 'cascade' }),
    status: text({ enum: ['pending', 'failed'] }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.subscriberId, table.campaignId] }),
    index('campaign_deliveries_status').on(table.campaignId, table.status),
  ],
)

export const restockRequests = sqliteTable(
  'restock_requests',
  {
    variantId: text()
      .notNull()
      .references(() => variants.id),
    email: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    notified: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.variantId, table.email] }),
    index('restock_requests_pending')
      .on(table.variantId)
      .where(sql`notified = 0`),
  ],
)

/**
 * Excludes those who unsubscribed. Kept by triggers on `subscribers`, which a
 * migration that rebuilds that table must create again.
 */
export const subscriberCounts = sqliteTable('subscriber_counts', {
  businessId: text().primaryKey(),
  subscriberCount: integer().notNull(),
})
