import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { bills } from '../../db/schema/bills.js'
import { disputes } from '../../db/schema/disputes.js'
import { ledgerEntries, type LedgerEntry } from '../../db/schema/ledger.js'
import { orders } from '../../db/schema/orders.js'
import { payments, type OnlineMethod } from '../../db/schema/payments.js'
import { payouts } from '../../db/schema/payouts.js'
import { decodeUpperBound } from '../../lib/descending-cursor.js'
import { createPage, PAGE_SIZE, type Page } from '../../lib/pagination.js'
import { formatBillNumber } from '../bills/bills.js'
import { getMpesaReceipt } from '../payments/payments.js'
import { formatDestination } from './payout-messages.js'

const BATCH_SIZE = 200

export interface StatementEntry extends Pick<
  LedgerEntry,
  'id' | 'type' | 'amount' | 'balanceAfter' | 'createdAt'
> {
  source: {
    type: 'order' | 'bill' | 'payout'
    id: string
    /** `#1048`, `INV-0001` or the payout's destination. */
    label: string
  }
  customerName: string | null
  method: OnlineMethod | null
  /** The M-Pesa code, or the bank's reference for a payout. */
  receipt: string | null
}

/** Newest first. */
export function listStatement(
  context: Context,
  businessId: string,
  cursor?: string,
): Page<StatementEntry> {
  const entries = selectEntries(context, {
    where: and(
      eq(ledgerEntries.businessId, businessId),
      lt(ledgerEntries.id, decodeUpperBound(cursor)),
    ),
    orderBy: [desc(ledgerEntries.id)],
    limit: PAGE_SIZE + 1,
  })
  return createPage(entries, ({ id }) => id)
}

/** The entries created from `fromTime` until just before `toTime`, oldest first. Each batch is one query. */
export function* iterateStatementBatches(
  context: Context,
  businessId: string,
  { fromTime, toTime }: { fromTime: number; toTime: number },
): Generator<StatementEntry[]> {
  const { id, createdAt } = ledgerEntries
  let last: StatementEntry | undefined
  do {
    const entries = selectEntries(context, {
      where: and(
        eq(ledgerEntries.businessId, businessId),
        gte(createdAt, last?.createdAt ?? fromTime),
        lt(createdAt, toTime),
        last && sql`(${createdAt}, ${id}) > (${last.createdAt}, ${last.id})`,
      ),
      orderBy: [sql`${createdAt}`, sql`${id}`],
      limit: BATCH_SIZE,
    })
    if (entries.length > 0) yield entries
    last = entries[BATCH_SIZE - 1]
  } while (last)
}

function selectEntries(
  context: Context,
  {
    where,
    orderBy,
    limit,
  }: { where: SQL | undefined; orderBy: SQL[]; limit: number },
): StatementEntry[] {
  const rows = context.db
    .select({
      entry: ledgerEntries,
      payment: {
        payableId: payments.payableId,
        provider: payments.provider,
        receipt: payments.receipt,
      },
      order: { number: orders.number, buyerName: orders.buyerName },
      bill: { number: bills.number, customerName: bills.customerName },
      payout: { destination: payouts.destination, receipt: payouts.receipt },
    })
    .from(ledgerEntries)
    .leftJoin(disputes, eq(disputes.id, ledgerEntries.sourceId))
    .leftJoin(
      payments,
      eq(
        payments.id,
        sql`coalesce(${disputes.paymentId}, ${ledgerEntries.sourceId})`,
      ),
    )
    .leftJoin(orders, eq(orders.id, payments.payableId))
    .leftJoin(bills, eq(bills.id, payments.payableId))
    .leftJoin(payouts, eq(payouts.id, ledgerEntries.sourceId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit)
    .all()
  return rows.map(({ entry, payment, order, bill, payout }) => {
    const id = payment?.payableId ?? entry.sourceId
    const source: StatementEntry['source'] = payout
      ? { type: 'payout', id, label: formatDestination(payout.destination) }
      : order
        ? { type: 'order', id, label: `#${order.number}` }
        : { type: 'bill', id, label: bill ? formatBillNumber(bill.number) : '' }
    return {
      ...entry,
      source,
      customerName: order?.buyerName ?? bill?.customerName ?? null,
      method: payment?.provider ?? null,
      receipt: payout ? payout.receipt : getMpesaReceipt(payment),
    }
  })
}
