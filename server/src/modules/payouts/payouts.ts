import { randomUUID } from 'node:crypto'
import { and, desc, eq, inArray, lt } from 'drizzle-orm'
import type { Context } from '../../context.js'
import {
  OPEN_PAYOUT_STATUSES,
  payouts,
  type Payout,
} from '../../db/schema/payouts.js'
import { publishEvent } from '../../db/transaction.js'
import { decodeUpperBound } from '../../lib/descending-cursor.js'
import { AppError, requireFound } from '../../lib/errors.js'
import { createPage, PAGE_SIZE, type Page } from '../../lib/pagination.js'
import { createToken } from '../../lib/tokens.js'
import { appendLedgerEntry } from '../ledger/ledger.js'

type NewPayout = Omit<
  typeof payouts.$inferInsert,
  'rowId' | 'id' | 'resultToken' | 'createdAt'
>

/** Debits the balance at once, so that nothing else can spend the money. */
export function createPayout(context: Context, values: NewPayout): Payout {
  const payout = context.db
    .insert(payouts)
    .values({
      ...values,
      id: randomUUID(),
      resultToken: createToken(),
      createdAt: context.clock.now(),
    })
    .returning()
    .get()
  const { businessId } = payout
  appendLedgerEntry(context, {
    businessId,
    type: 'payout',
    sourceId: payout.id,
    amount: -payout.amount,
  })
  publishEvent(context, 'business:updated', { businessId })
  return payout
}

export function updatePayout(
  context: Context,
  payoutId: string,
  changes: Partial<Payout>,
): Payout {
  const payout = context.db
    .update(payouts)
    .set(changes)
    .where(eq(payouts.id, payoutId))
    .returning()
    .get()
  publishEvent(context, 'business:updated', { businessId: payout.businessId })
  return payout
}

export function findPayout(
  context: Context,
  column: 'id' | 'resultToken' | 'lateSuccessOfId',
  value: string,
): Payout | undefined {
  return context.db
    .select()
    .from(payouts)
    .where(eq(payouts[column], value))
    .get()
}

export function getPayout(context: Context, payoutId: string): Payout {
  return requireFound(findPayout(context, 'id', payoutId), `Payout ${payoutId}`)
}

export function assertPayoutStatus(
  payout: Payout,
  expectedStatuses: Payout['status'][],
): void {
  if (!expectedStatuses.includes(payout.status)) {
    throw new AppError(
      'invalid_payout_status',
      `Payout ${payout.id} is ${payout.status}, not ${expectedStatuses.join(' or ')}`,
    )
  }
}

/** Payouts that are neither sent nor failed, oldest first. Without `businessId`, those of every business. */
export function listOpenPayouts(
  context: Context,
  businessId?: string,
): Payout[] {
  return context.db
    .select()
    .from(payouts)
    .where(
      and(
        inArray(payouts.status, OPEN_PAYOUT_STATUSES),
        businessId ? eq(payouts.businessId, businessId) : undefined,
      ),
    )
    .orderBy(payouts.createdAt, payouts.rowId)
    .all()
}

export function hasOpenPayouts(context: Context, businessId: string): boolean {
  return listOpenPayouts(context, businessId).length > 0
}

/** Newest first. */
export function listPayouts(
  context: Context,
  businessId: string,
  cursor?: string,
): Page<Payout> {
  const rows = context.db
    .select()
    .from(payouts)
    .where(
      and(
        eq(payouts.businessId, businessId),
        lt(payouts.rowId, decodeUpperBound(cursor)),
      ),
    )
    .orderBy(desc(payouts.rowId))
    .limit(PAGE_SIZE + 1)
    .all()
  return createPage(rows, ({ rowId }) => rowId)
}
