import { and, between, eq, inArray, lt, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { businesses, type Business } from '../../db/schema/businesses.js'
import { orders, type Order } from '../../db/schema/orders.js'
import { runBatchTransaction } from '../../db/transaction.js'
import { HOUR_MS } from '../../lib/dates.js'
import { OPEN_FOR_SALES_CONDITION } from '../businesses/businesses.js'
import { getCustomer } from '../customers/customers.js'
import { findReservationError } from '../orders/order-reservations.js'
import { updateOrder } from '../orders/order-store.js'
import { tryConsumeAutomaticTextLimit } from '../orders/order-texts.js'
import { isBeingPaid } from '../payments/payment-progress.js'
import { listPlansWithFeature } from '../plans/plans.js'
import { buildPayLinkText, queuePayLinkText } from './pay-links.js'

/**
 * The order ages at which each reminder may go. The first window closes early,
 * so that a reminder delayed by downtime is not followed at once by the second.
 */
const REMINDER_WINDOWS = [
  { minAgeMs: HOUR_MS, maxAgeMs: 22 * HOUR_MS },
  { minAgeMs: 24 * HOUR_MS, maxAgeMs: 72 * HOUR_MS },
]

export function sendPayLinkReminders(context: Context): void {
  runBatchTransaction(
    context,
    listDueReminders(context),
    ({ order, business, remindersSent }) => {
      if (!shouldRemind(context, business, order)) return
      updateOrder(context, order.id, { remindersSent })
      if (tryConsumeAutomaticTextLimit(context, order))
        queuePayLinkText(
          context,
          order,
          buildPayLinkText(context, business, order, 'reminder'),
        )
    },
  )
}

function listDueReminders(
  context: Context,
): { order: Order; business: Business; remindersSent: number }[] {
  const now = context.clock.now()
  return REMINDER_WINDOWS.flatMap(({ minAgeMs, maxAgeMs }, index) => {
    // A missed reminder counts as sent, so it is never sent late.
    const remindersSent = index + 1
    return context.db
      .select({ order: orders, business: businesses })
      .from(orders)
      .innerJoin(businesses, eq(businesses.id, orders.businessId))
      .where(
        and(
          // Literal, so that SQLite can match the partial index.
          sql`${orders.status} = 'pending_payment'`,
          between(orders.createdAt, now - maxAgeMs, now - minAgeMs),
          lt(orders.remindersSent, remindersSent),
          inArray(businesses.plan, listPlansWithFeature('pay_link_reminders')),
          OPEN_FOR_SALES_CONDITION,
        ),
      )
      .all()
      .map((row) => ({ ...row, remindersSent }))
  })
}

function shouldRemind(
  context: Context,
  business: Business,
  order: Order,
): boolean {
  return (
    !isBeingPaid(context, order.id) &&
    !findReservationError(context, order) &&
    !getCustomer(context, business, order.buyerPhone).isBlocked
  )
}
