import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core'
import { LANGUAGES } from '../../lib/languages.js'

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  phone: text().unique(),
  email: text().unique(),
  language: text({ enum: LANGUAGES }).notNull().default('en'),
  receivesOrderTexts: integer({ mode: 'boolean' }).notNull().default(false),
  createdAt: integer().notNull(),
})

export type User = typeof users.$inferSelect

export const sessions = sqliteTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    audience: text({ enum: ['app', 'account', 'operator'] }).notNull(),
    expiresAt: integer().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
)

export const oneTimeCodes = sqliteTable(
  'one_time_codes',
  {
    identifier: text().notNull(),
    purpose: text({ enum: ['sign_in', 'payout_destination'] }).notNull(),
    codeHash: text().notNull(),
    createdAt: integer().notNull(),
    expiresAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.identifier, table.purpose] })],
)

export const idempotencyKeys = sqliteTable(
  'idempotency_keys',
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    requestHash: text().notNull(),
    response: text({ mode: 'json' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
)

export const rateLimitCounters = sqliteTable('rate_limit_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: integer().notNull(),
})
