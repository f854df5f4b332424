import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { businesses } from './businesses.js'

const AUDIT_ACTIONS = [
  'id_image_viewed',
  'id_approved',
  'id_rejected',
  'payment_code_entered',
  'payment_closed',
  'refund_approved',
  'refund_retried',
  'refund_marked_sent',
  'refund_marked_failed',
  'dispute_marked_won',
  'dispute_marked_lost',
  'dispute_amount_entered',
  'dispute_reviewed',
  'payout_started',
  'payout_cancelled',
  'payout_marked_sent',
  'payout_marked_failed',
  'shop_suspended',
  'shop_restored',
  'payout_recorded',
  'refund_recorded',
  'transfers_resumed',
] as const

/** What operators did. Append-only. */
export const auditEntries = sqliteTable(
  'audit_entries',
  {
    id: integer().primaryKey(),
    /** Not a user id: deleting an account erases its address. */
    operatorEmail: text().notNull(),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    /** Null, as is `targetId`, for an action on the whole platform. */
    businessId: text().references(() => businesses.id),
    /** The ID submission, payment, refund, dispute, payout or business acted on. */
    targetId: text(),
    /** The reason, reference or M-Pesa code that the operator typed. */
    note: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('audit_entries_business').on(table.businessId)],
)

export type AuditEntry = typeof auditEntries.$inferSelect
