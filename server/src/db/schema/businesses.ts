import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core'
import { users } from './users.js'

export const PLAN_IDS = ['free', 'starter', 'business', 'pro'] as const
export const THEMES = ['classic', 'boutique', 'bold', 'market'] as const
export const ROLES = ['owner', 'manager', 'orders'] as const
export const VERIFICATION_STATUSES = [
  'none',
  'pending',
  'approved',
  'rejected',
] as const

export type PlanId = (typeof PLAN_IDS)[number]
export type Theme = (typeof THEMES)[number]
export type Role = (typeof ROLES)[number]

export interface SiteColors {
  primary: string
  accent: string
}

export const businesses = sqliteTable('businesses', {
  id: text().primaryKey(),
  ownerId: text()
    .notNull()
    .references(() => users.id),
  name: text().notNull(),
  slug: text().notNull().unique(),
  country: text().notNull(),
  currency: text().notNull(),
  timeZone: text().notNull(),
  whatsappNumber: text().notNull(),
  theme: text({ enum: THEMES }).notNull().default('classic'),
  logoImageId: text(),
  bannerImageId: text(),
  colors: text({ mode: 'json' }).$type<SiteColors>().notNull(),
  headline: text().notNull().default(''),
  about: text().notNull().default(''),
  plan: text({ enum: PLAN_IDS }).notNull().default('free'),
  planExpiresAt: integer(),
  verified: text({ enum: VERIFICATION_STATUSES }).notNull().default('none'),
  suspendedAt: integer(),
  deletedAt: integer(),
  createdAt: integer().notNull(),
})

export type Business = typeof businesses.$inferSelect

/** The last order, item and bill number of each business. */
export const sequences = sqliteTable(
  'sequences',
  {
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    name: text({ enum: ['order', 'item', 'bill'] }).notNull(),
    lastValue: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.name] })],
)

export const members = sqliteTable(
  'members',
  {
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    userId: text()
      .notNull()
      .references(() => users.id),
    role: text({ enum: ROLES }).notNull(),
    /** What the owner calls a staff member. */
    name: text(),
    createdAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.userId] }),
    index('members_user').on(table.userId),
  ],
)
