import { and, eq, inArray, sql, type SQL } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { Context } from '../../context.js'
import { hasRows } from '../../db/row-count.js'
import { bills } from '../../db/schema/bills.js'
import type { Business } from '../../db/schema/businesses.js'
import { disputes } from '../../db/schema/disputes.js'
import { orders } from '../../db/schema/orders.js'
import { payments, REFUND_STATUSES, refunds } from '../../db/schema/payments.js'
import { OPEN_BILL_STATUSES } from '../bills/bills.js'
import { getBalance } from '../ledger/ledger.js'
import { hasOpenPayouts } from '../payouts/payouts.js'
import { getPayableAmount } from '../payouts/transfer-amounts.js'
import { isRefundFinished } from '../refunds/refunds.js'

export const DELETION_BLOCKERS = [
  'open_orders',
  'open_bills',
  'open_payments',
  'open_refunds',
  'open_disputes',
  'open_payouts',
  'positive_balance',
  'negative_balance',
] as const

export type DeletionBlocker = (typeof DELETION_BLOCKERS)[number]

const UNFINISHED_REFUND_STATUSES = REFUND_STATUSES.filter(
  (status) => !isRefundFinished({ status }),
)

/** The orders and money that must be settled before `business` can close. */
export function listDeletionBlockers(
  context: Context,
  business: Business,
): DeletionBlocker[] {
  const { id } = business
  const balance = getBalance(context, id)

  function hasRow(
    table: SQLiteTable,
    ...conditions: (SQL | undefined)[]
  ): boolean {
    return hasRows(context, table, and(...conditions))
  }

  const isBlocking: Record<DeletionBlocker, boolean> = {
    open_orders: hasRow(
      orders,
      eq(orders.businessId, id),
      inArray(orders.stage, ['open', 'paid', 'out']),
    ),
    open_bills: hasRow(
      bills,
      eq(bills.businessId, id),
      inArray(bills.status, OPEN_BILL_STATUSES),
    ),
    open_payments: hasRow(
      payments,
      eq(payments.businessId, id),
      eq(payments.status, 'initiated'),
    ),
    open_disputes: hasRow(
      disputes,
      sql`needs_review = 1`,
      eq(disputes.status, 'open'),
      eq(disputes.businessId, id),
    ),
    open_refunds: hasRow(
      refunds,
      eq(refunds.businessId, id),
      inArray(refunds.status, UNFINISHED_REFUND_STATUSES),
    ),
    open_payouts: hasOpenPayouts(context, id),
    positive_balance: getPayableAmount(business, balance) > 0,
    negative_balance: balance < 0,
  }
  return DELETION_BLOCKERS.filter((blocker) => isBlocking[blocker])
}
