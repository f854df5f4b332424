import { sql } from 'drizzle-orm'
import {
  check,
  index,
  integer,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core'
import { businesses } from './businesses.js'

export const PAYOUT_SCHEDULES = ['daily', 'weekly', 'monthly'] as const

export type PayoutSchedule = (typeof PAYOUT_SCHEDULES)[number]

export type PayoutDestination =
  | { type: 'mpesa'; phone: string }
  | {
      type: 'bank'
      bankName: string
      accountName: string
      accountNumber: string
    }

export const payoutSettings = sqliteTable(
  'payout_settings',
  {
    businessId: text()
      .primaryKey()
      .references(() => businesses.id),
    destination: text({ mode: 'json' }).$type<PayoutDestination>(),
    /** No payout is submitted before this time. Set by a change of destination. */
    heldUntil: integer().notNull(),
    schedule: text({ enum: PAYOUT_SCHEDULES }).notNull(),
    nextRunAt: integer().notNull(),
  },
  (table) => [index('payout_settings_next_run').on(table.nextRunAt)],
)

export type PayoutSettings = typeof payoutSettings.$inferSelect

/** `unresolved`: submitted, and without a result for so long that the operator must check. */
export const OPEN_PAYOUT_STATUSES = [
  'queued',
  'submitted',
  'unresolved',
] as const

export const payouts = sqliteTable(
  'payouts',
  {
    rowId: integer().primaryKey(),
    id: text().notNull().unique(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    amount: integer().notNull(),
    destination: text({ mode: 'json' }).$type<PayoutDestination>().notNull(),
    /** Null for Pay out now. */
    schedule: text({ enum: PAYOUT_SCHEDULES }),
    /** Who moves the money: Daraja, or the operator by hand. */
    channel: text({ enum: ['mpesa', 'operator'] }).notNull(),
    status: text({
      enum: [...OPEN_PAYOUT_STATUSES, 'sent', 'failed'],
    }).notNull(),
    /** The secret in the payout's M-Pesa result URL. */
    resultToken: text().notNull().unique(),
    /** The M-Pesa receipt code, or the bank's reference. */
    receipt: text(),
    failureReason: text(),
    /** The payout that was failed and returned, but then reported as sent. */
    lateSuccessOfId: text().unique(),
    createdAt: integer().notNull(),
    submittedAt: integer(),
    completedAt: integer(),
  },
  (table) => [
    index('payouts_business').on(table.businessId),
    index('payouts_status').on(table.status, table.businessId),
    check('payouts_amount', sql`amount > 0`),
  ],
)

export type Payout = typeof payouts.$inferSelect
