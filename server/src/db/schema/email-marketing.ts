import {
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core'
import { businesses } from './businesses.js'

export const subscribers = sqliteTable(
  'subscribers',
  {
    id: text().primaryKey(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    email: text().notNull(),
    source: text({ enum: ['checkout', 'site'] }).notNull(),
    unsubscribed: integer({ mode: 'boolean' }).notNull().default(false),
    unsubscribeToken: text().notNull().unique(),
    consentedAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('subscribers_email').on(table.businessId, table.email),
  ],
)

export type Subscriber = typeof subscribers.$inferSelect
