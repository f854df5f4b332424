import { and, desc, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { ledgerEntries, type LedgerEntry } from '../../db/schema/ledger.js'

export function getBalance(context: Context, businessId: string): number {
  const lastEntry = context.db
    .select({ balanceAfter: ledgerEntries.balanceAfter })
    .from(ledgerEntries)
    .where(eq(ledgerEntries.businessId, businessId))
    .orderBy(desc(ledgerEntries.id))
    .limit(1)
    .get()
  return lastEntry?.balanceAfter ?? 0
}

/** What a lost dispute took from the balance: 0 if a refund had already taken it. */
export function getDisputeDebit(context: Context, disputeId: string): number {
  const entry = context.db
    .select()
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.sourceId, disputeId),
        eq(ledgerEntries.type, 'dispute'),
      ),
    )
    .get()
  return entry ? -entry.amount : 0
}

/** A second entry of one type for one source violates a unique index, so nothing is booked twice. */
export function appendLedgerEntry(
  context: Context,
  entry: Pick<LedgerEntry, 'businessId' | 'type' | 'sourceId' | 'amount'>,
): void {
  if (entry.amount === 0) return
  context.db
    .insert(ledgerEntries)
    .values({
      ...entry,
      balanceAfter: getBalance(context, entry.businessId) + entry.amount,
      createdAt: context.clock.now(),
    })
    .run()
}
