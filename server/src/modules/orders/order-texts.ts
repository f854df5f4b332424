import type { Context } from '../../context.js'
import type { Order } from '../../db/schema/orders.js'
import type { SmsMessage } from '../../providers/sms/sms-sender.js'
import { queueSms } from '../outbox/messages.js'
import { addOrderProblem } from './order-problems.js'
import {
  getOrderById,
  getOrderSubject,
  publishOrderEvent,
} from './order-store.js'
import { recordOrderEvent, SYSTEM_ACTOR } from './order-timeline.js'

/** The text appears in the order's timeline once sent, and in Needs action if it fails. */
export function queueOrderText(
  context: Context,
  order: Order,
  text: string,
  to: string = order.buyerPhone,
): void {
  queueSms(context, { to, text }, getOrderSubject(order))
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
