import { sql } from 'drizzle-orm'
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core'
import { LANGUAGES } from '../../lib/languages.js'
import { businesses } from './businesses.js'

export const BILL_STATUSES = ['sent', 'overdue', 'paid', 'void'] as const
export const BILL_TEXT_STATUSES = ['queued', 'sent', 'failed'] as const

export interface BillLine {
  description: string
  quantity: number
  unitPrice: number
}

export const bills = sqliteTable(
  'bills',
  {
    id: text().primaryKey(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    number: integer().notNull(),
    /** The secret in the customer's link. */
    token: text().notNull().unique(),
    customerName: text().notNull(),
    customerPhone: text().notNull(),
    /** Of the customer's texts. */
    language: text({ enum: LANGUAGES }).notNull(),
    lines: text({ mode: 'json' }).$type<BillLine[]>().notNull(),
    currency: text().notNull(),
    total: integer().notNull(),
    dueDate: text().notNull(),
    status: text({ enum: BILL_STATUSES }).notNull(),
    /** The start of the day after `dueDate`, in the business's time zone. */
    overdueAt: integer().notNull(),
    /** The start of the next reminder's day. Null when none is left. */
    nextReminderAt: integer(),
    createdAt: integer().notNull(),
    /** When it was paid or voided. */
    closedAt: integer(),
  },
  (table) => [
    uniqueIndex('bills_number').on(table.businessId, table.number),
    index('bills_status').on(table.businessId, table.status, table.number),
    index('bills_overdue')
      .on(table.overdueAt)
      .where(sql`status = 'sent'`),
    index('bills_next_reminder')
      .on(table.nextReminderAt)
      .where(sql`next_reminder_at is not null`),
    check('bills_total', sql`total > 0`),
  ],
)

export type Bill = typeof bills.$inferSelect
export type BillStatus = Bill['status']

/** Kept by triggers on `bills`, which a migration that rebuilds that table must create again. */
export const billTotals = sqliteTable(
  'bill_totals',
  {
    businessId: text().notNull(),
    status: text({ enum: BILL_STATUSES }).notNull(),
    billCount: integer().notNull(),
    amount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.status] })],
)

/** The texts that ask for payment. */
export const billTexts = sqliteTable(
  'bill_texts',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    billId: text()
      .notNull()
      .references(() => bills.id, { onDelete: 'cascade' }),
    /** A reminder's distance from the due date. Null when the seller sent the text. */
    offsetDays: integer(),
    status: text({ enum: BILL_TEXT_STATUSES }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('bill_texts_offset').on(table.billId, table.offsetDays),
  ],
)

export type BillText = typeof billTexts.$inferSelect

/** The latest run of each job that must recognize downtime. */
export const jobRuns = sqliteTable('job_runs', {
  name: text().primaryKey(),
  ranAt: integer().notNull(),
})
