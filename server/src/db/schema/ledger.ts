import {
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core'
import { businesses } from './businesses.js'

export const LEDGER_ENTRY_TYPES = [
  'sale',
  'processor_fee',
  'platform_fee',
  'refund',
  'dispute',
  'payout',
  'payout_return',
] as const

/** Append-only. */
export const ledgerEntries = sqliteTable(
  'ledger_entries',
  {
    id: integer().primaryKey(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    type: text({ enum: LEDGER_ENTRY_TYPES }).notNull(),
    /** The payment, dispute or payout that caused the entry. */
    sourceId: text().notNull(),
    /** Negative for a debit. */
    amount: integer().notNull(),
    /** The sum of the business's entries up to and including this one. */
    balanceAfter: integer().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('ledger_entries_business').on(table.businessId),
    index('ledger_entries_created').on(table.businessId, table.createdAt),
    uniqueIndex('ledger_entries_source').on(table.sourceId, table.type),
  ],
)

export type LedgerEntry = typeof ledgerEntries.$inferSelect
