import type { Context } from '../../context.js'
import type { Order } from '../../db/schema/orders.js'
import { runTransaction } from '../../db/transaction.js'
import { DAY_MS } from '../../lib/dates.js'
import type { SmsMessage } from '../../providers/sms/sms-sender.js'
import { queueSms } from '../outbox/messages.js'
import { discardFailedRows } from '../outbox/outbox.js'
import {
  tryConsumeRateLimit,
  type RateLimit,
} from '../rate-limits/rate-limits.js'
import { addOrderProblem, clearOrderProblems } from './order-problems.js'
import {
  getOrderById,
  getOrderSubject,
  publishOrderEvent,
} from './order-store.js'
import { recordOrderEvent, SYSTEM_ACTOR } from './order-timeline.js'

/** The payload of a task that checks, just before sending, that its text is still true. */
export interface OrderText extends SmsMessage {
  orderId: string
}

const AUTOMATIC_TEXT_LIMIT: RateLimit = {
  name: 'automatic_texts_per_buyer',
  maxCount: 6,
  windowMs: DAY_MS,
}

/** Anyone can place an order in any phone's name, so texts about unpaid orders are skipped past a limit. */
export function tryConsumeAutomaticTextLimit(
  context: Context,
  { businessId, buyerPhone }: Order,
): boolean {
  return tryConsumeRateLimit(
    context,
    AUTOMATIC_TEXT_LIMIT,
    `${businessId}:${buyerPhone}`,
  )
}

/** The text appears in the order's timeline once sent, and in Needs action if it fails. */
export function queueOrderText(
  context: Context,
  order: Order,
  text: string,
  to: string = order.buyerPhone,
): void {
  queueSms(context, { to, text }, getOrderSubject(order))
}

export async function sendOrderText(
  context: Context,
  { orderId, to, text }: OrderText,
): Promise<void> {
  await context.providers.sms.sendSms({ to, text })
  runTransaction(context, () => recordTextSent(context, orderId, { to, text }))
}

export function recordTextSent(
  context: Context,
  orderId: string,
  { to, text }: SmsMessage,
): void {
  recordOrderEvent(context, orderId, 'text_sent', SYSTEM_ACTOR, {
    phone: to,
    text,
  })
  publishOrderEvent(context, 'order:updated', getOrderById(context, orderId))
}

export function recordTextFailed(
  context: Context,
  orderId: string,
  { to, text }: SmsMessage,
): void {
  recordOrderEvent(context, orderId, 'text_failed', SYSTEM_ACTOR, {
    phone: to,
    text,
  })
  addOrderProblem(context, orderId, 'message_failed')
}

/** Once the order has changed, resending an earlier text would give an expired link or a wrong amount. */
export function discardFailedTexts(context: Context, orderId: string): Order {
  discardFailedRows(context, orderId)
  return clearOrderProblems(context, orderId, ['message_failed'])
}
