import { integer, sqliteTable } from 'drizzle-orm/sqlite-core'

/**
 * A row stops all payouts and refunds. Every backup gets one, because a
 * restored database lacks the transfers that were made after it.
 */
export const transferPauses = sqliteTable('transfer_pauses', {
  backedUpAt: integer().primaryKey(),
})
