import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import {
  bills,
  billTotals,
  type Bill,
  type BillStatus,
} from '../../db/schema/bills.js'
import type { Subject } from '../../db/schema/messaging.js'
import { publishEvent } from '../../db/transaction.js'
import { decodeUpperBound } from '../../lib/descending-cursor.js'
import { AppError, requireFound } from '../../lib/errors.js'
import { createPage, PAGE_SIZE, type Page } from '../../lib/pagination.js'
import { clearActionItem } from '../notifications/action-items.js'
import { discardFailedRows } from '../outbox/outbox.js'

export const OPEN_BILL_STATUSES: BillStatus[] = ['sent', 'overdue']

export function formatBillNumber(number: number): string {
  return `INV-${String(number).padStart(4, '0')}`
}

export function getBillPath({ token }: Bill): string {
  return `/b/${token}`
}

export function getBillUrl({ config }: Context, bill: Bill): string {
  return config.publicBaseUrl + getBillPath(bill)
}

export function getBillSubject(bill: Bill): Subject {
  return {
    businessId: bill.businessId,
    type: 'bill',
    id: bill.id,
    label: `${formatBillNumber(bill.number)} · ${bill.customerName}`,
  }
}

export function isBillOpen({ status }: Bill): boolean {
  return OPEN_BILL_STATUSES.includes(status)
}

export function assertBillOpen(bill: Bill): void {
  if (!isBillOpen(bill))
    throw new AppError(
      'nothing_due',
      `Bill ${bill.id} is ${bill.status}, not sent or overdue`,
    )
}

export function getBill(
  { db }: Context,
  businessId: string,
  billId: string,
): Bill {
  return requireFound(
    db
      .select()
      .from(bills)
      .where(and(eq(bills.id, billId), eq(bills.businessId, businessId)))
      .get(),
    `Bill ${billId}`,
  )
}

export function getBillById({ db }: Context, billId: string): Bill {
  return requireFound(
    db.select().from(bills).where(eq(bills.id, billId)).get(),
    `Bill ${billId}`,
  )
}

export function getBillByToken({ db }: Context, token: string): Bill {
  return requireFound(
    db.select().from(bills).where(eq(bills.token, token)).get(),
    'A bill with this token',
  )
}

/** Newest first. */
export function listBills(
  { db }: Context,
  businessId: string,
  { status, cursor }: { status?: BillStatus; cursor?: string },
): Page<Bill> {
  const rows = db
    .select()
    .from(bills)
    .where(
      and(
        eq(bills.businessId, businessId),
        status && eq(bills.status, status),
        lt(bills.number, decodeUpperBound(cursor)),
      ),
    )
    .orderBy(desc(bills.number))
    .limit(PAGE_SIZE + 1)
    .all()
  return createPage(rows, (bill) => bill.number)
}

/** How many bills have one of `statuses`, and the sum of their totals. */
export function summarizeBills(
  { db }: Context,
  businessId: string,
  statuses: BillStatus[],
): { count: number; amount: number } {
  return (
    db
      .select({
        count: sql<number>`total(${billTotals.billCount})`,
        amount: sql<number>`total(${billTotals.amount})`,
      })
      .from(billTotals)
      .where(
        and(
          eq(billTotals.businessId, businessId),
          inArray(billTotals.status, statuses),
        ),
      )
      .get() ?? { count: 0, amount: 0 }
  )
}

/** Ends its reminders, and drops the failed texts that no longer need resending. */
export function closeBill(
  context: Context,
  bill: Bill,
  status: 'paid' | 'void',
): void {
  assertBillOpen(bill)
  context.db
    .update(bills)
    .set({ status, closedAt: context.clock.now(), nextReminderAt: null })
    .where(eq(bills.id, bill.id))
    .run()
  clearFailedTexts(context, bill)
  publishEvent(context, 'business:updated', { businessId: bill.businessId })
}

export function clearFailedTexts(context: Context, bill: Bill): void {
  discardFailedRows(context, bill.id)
  clearActionItem(context, bill.id, 'message_failed')
}
