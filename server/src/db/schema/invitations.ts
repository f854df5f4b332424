import {
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core'
import { businesses } from './businesses.js'

export const STAFF_ROLES = ['manager', 'orders'] as const

export type StaffRole = (typeof STAFF_ROLES)[number]

/** A row is deleted when it is accepted, cancelled or expired. */
export const invitations = sqliteTable(
  'invitations',
  {
    id: text().primaryKey(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    phone: text().notNull(),
    name: text().notNull(),
    role: text({ enum: STAFF_ROLES }).notNull(),
    expiresAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('invitations_business_phone').on(table.businessId, table.phone),
    index('invitations_phone').on(table.phone),
  ],
)

export type Invitation = typeof invitations.$inferSelect
