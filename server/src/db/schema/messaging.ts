import { sql } from 'drizzle-orm'
import {
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core'
import { businesses } from './businesses.js'
import { users } from './users.js'

export const SUBJECT_TYPES = [
  'order',
  'bill',
  'product',
  'campaign',
  'owner_alert',
] as const

/** What a message or a Needs action row is about. `label` is shown to the seller. */
export interface Subject {
  businessId: string
  type: (typeof SUBJECT_TYPES)[number]
  id: string
  label: string
}

/** A row is deleted once its handler succeeds. */
export const outbox = sqliteTable(
  'outbox',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    kind: text().notNull(),
    lane: text({ enum: ['sms', 'email', 'task', 'bulk'] }).notNull(),
    payload: text({ mode: 'json' }).notNull(),
    subject: text({ mode: 'json' }).$type<Subject>(),
    subjectId: text(),
    status: text({ enum: ['pending', 'failed'] }).notNull(),
    attemptCount: integer().notNull().default(0),
    lastError: text(),
    runAt: integer().notNull(),
  },
  (table) => [
    index('outbox_due').on(table.lane, table.status, table.runAt),
    index('outbox_subject')
      .on(table.subjectId)
      .where(sql`subject_id is not null`),
  ],
)

export type OutboxRow = typeof outbox.$inferSelect

export const notifications = sqliteTable(
  'notifications',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    body: text().notNull(),
    path: text().notNull(),
    readAt: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('notifications_recipient').on(table.userId, table.businessId),
    index('notifications_unread')
      .on(table.userId, table.businessId)
      .where(sql`read_at is null`),
  ],
)

export const ACTION_ITEM_REASONS = [
  'message_failed',
  'wrong_amount',
  'missing_confirmation',
  'refund_failed',
] as const

/** Needs action rows that belong to no order. */
export const actionItems = sqliteTable(
  'action_items',
  {
    id: text().primaryKey(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    subjectType: text({ enum: SUBJECT_TYPES }).notNull(),
    subjectId: text().notNull(),
    subjectLabel: text().notNull(),
    reason: text({ enum: ACTION_ITEM_REASONS }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('action_items_subject').on(table.subjectId, table.reason),
    index('action_items_business').on(table.businessId),
  ],
)

export type ActionItem = typeof actionItems.$inferSelect
