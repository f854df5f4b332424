import { sql } from 'drizzle-orm'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { DISPUTE_STAGES } from '../../providers/card/card-provider.js'
import { businesses } from './businesses.js'
import { payments } from './payments.js'

/** `overturned`: lost and debited, then won at a later stage. */
const DISPUTE_STATUSES = ['open', 'won', 'lost', 'overturned'] as const

export const disputes = sqliteTable(
  'disputes',
  {
    id: text().primaryKey(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    paymentId: text()
      .notNull()
      .references(() => payments.id),
    /** The card gateway's dispute_id. */
    providerRef: text().notNull().unique(),
    /** The acquirer's id for the case. */
    acquirerRef: text(),
    /** Null while the gateway has given no amount in the payment's currency. */
    amount: integer(),
    stage: text({ enum: DISPUTE_STAGES }).notNull(),
    status: text({ enum: DISPUTE_STATUSES }).notNull(),
    reason: text(),
    evidenceDueAt: integer(),
    /** Lists the dispute in the operator console. */
    needsReview: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('disputes_payment').on(table.paymentId),
    index('disputes_needing_review')
      .on(table.createdAt)
      .where(sql`needs_review = 1`),
  ],
)

export type Dispute = typeof disputes.$inferSelect
