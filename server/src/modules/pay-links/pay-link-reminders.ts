import { and, between, eq, inArray, lt, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { runInBatches } from '../../db/batches.js'
import { businesses, type Business } from '../../db/schema/businesses.js'
import { orders, type Order } from '../../db/schema/orders.js'
import { HOUR_MS } from '../../lib/dates.js'
import {
  getBusiness,
  OPEN_FOR_SALES_CONDITION,
} from '../businesses/businesses.js'
import { getCustomer } from '../customers/customers.js'
import { findReservationError } from '../orders/order-reservations.js'
import { getOrderById, updateOrder } from '../orders/order-store.js'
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

interface DueReminder {
  orderId: string
  remindersSent: number
}

export function sendPayLinkReminders(context: Context): Promise<void> {
  return runInBatches(context, listDueReminders(context), (reminder) =>
    sendReminder(context, reminder),
  )
}

function sendReminder(
  context: Context,
  { orderId, remindersSent }: DueReminder,
): void {
  // The order may have changed since it was listed.
  const order = getOrderById(context, orderId)
  const isDue =
    order.status === 'pending_payment' && order.remindersSent < remindersSent
  const business = getBusiness(context, order.businessId)
  if (!isDue || !shouldRemind(context, business, order)) return
  updateOrder(context, orderId, { remindersSent })
  if (tryConsumeAutomaticTextLimit(context, order))
    queuePayLinkText(
      context,
      order,
      buildPayLinkText(context, business, order, 'reminder'),
    )
}

function listDueReminders(context: Context): DueReminder[] {
  const now = context.clock.now()
  return REMINDER_WINDOWS.flatMap(({ minAgeMs, maxAgeMs }, index) => {
    // A missed reminder counts as sent, so it is never sent late.
    const remindersSent = index + 1
    return context.db
      .select({ orderId: orders.id })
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
