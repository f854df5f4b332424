import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core'
import { businesses, PLAN_IDS } from './businesses.js'

export const planPurchases = sqliteTable(
  'plan_purchases',
  {
    id: text().primaryKey(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    plan: text({ enum: PLAN_IDS }).notNull(),
    price: integer().notNull(),
    createdAt: integer().notNull(),
    paidAt: integer(),
    /** What the purchase gave. Set with `paidAt`. */
    term: text({ mode: 'json' }).$type<PlanTerm>(),
  },
  (table) => [index('plan_purchases_business').on(table.businessId)],
)

export interface PlanTerm {
  previousPlan: (typeof PLAN_IDS)[number]
  /** The days that `previousPlan` had left. */
  unusedDays: number
  /** What `unusedDays` are worth on the purchased plan. */
  convertedDays: number
  expiresAt: number
}

export type PlanPurchase = typeof planPurchases.$inferSelect

/** The owner gets each notice once per expiry time. */
export const planNotices = sqliteTable(
  'plan_notices',
  {
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    expiresAt: integer().notNull(),
    type: text({ enum: ['expiring', 'expired'] }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.expiresAt, table.type] }),
  ],
)
