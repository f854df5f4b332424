import { and, between, eq, inArray, isNull, lt, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import {
  businesses,
  PLAN_IDS,
  type Business,
} from '../../db/schema/businesses.js'
import { orders, type Order } from '../../db/schema/orders.js'
import { runTransaction } from '../../db/transaction.js'
import { HOUR_MS } from '../../lib/dates.js'
import { getCustomer } from '../customers/customers.js'
import { findShortageError } from '../inventory/availability.js'
import { listOrderItems, updateOrder } from '../orders/order-store.js'
import { getPaymentProgress } from '../payments/payment-progress.js'
import { hasFeature } from '../plans/plans.js'
import { buildPayLinkText, queuePayLinkText } from './pay-links.js'

/**
 * The order ages at which each reminder may go. The first window closes early,
 * so that a reminder delayed by downtime is not followed at once by the second.
 */
const REMINDER_WINDOWS = [
  { minAgeMs: HOUR_MS, maxAgeMs: 22 * HOUR_MS },
  { minAgeMs: 24 * HOUR_MS, maxAgeMs: 72 * HOUR_MS },
]

const REMINDER_PLANS = PLAN_IDS.filter((plan) =>
  hasFeature({ plan }, 'pay_link_reminders'),
)

export function sendPayLinkReminders(context: Context): void {
  const now = context.clock.now()
  runTransaction(context, () => {
    REMINDER_WINDOWS.forEach(({ minAgeMs, maxAgeMs }, index) => {
      // A missed reminder counts as sent, so it is never made up for.
      const remindersSent = index + 1
      const dueRows = context.db
        .select({ order: orders, business: businesses })
        .from(orders)
        .innerJoin(businesses, eq(businesses.id, orders.businessId))
        .where(
          and(
            // Literal, so that SQLite can match the partial index.
            sql`${orders.status} = 'pending_payment'`,
            between(orders.createdAt, now - maxAgeMs, now - minAgeMs),
            lt(orders.remindersSent, remindersSent),
            inArray(businesses.plan, REMINDER_PLANS),
            isNull(businesses.suspendedAt),
            isNull(businesses.deletedAt),
          ),
        )
        .all()
      for (const { order, business } of dueRows) {
        if (!shouldRemind(context, business, order)) continue
        updateOrder(context, order.id, { remindersSent })
        queuePayLinkText(
          context,
          order,
          buildPayLinkText(context, business, order, 'reminder'),
        )
      }
    })
  })
}

function shouldRemind(
  context: Context,
  business: Business,
  order: Order,
): boolean {
  const { status } = getPaymentProgress(context, order.id)
  return (
    status !== 'waiting' &&
    status !== 'unconfirmed' &&
    !findShortageError(context, order.id, listOrderItems(context, order.id)) &&
    !getCustomer(context, business, order.buyerPhone).isBlocked
  )
}
