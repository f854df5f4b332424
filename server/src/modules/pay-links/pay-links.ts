import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Order } from '../../db/schema/orders.js'
import { getTranslator } from '../../i18n/index.js'
import type { Actor } from '../../lib/actor.js'
import { DAY_MS, HOUR_MS } from '../../lib/dates.js'
import { AppError } from '../../lib/errors.js'
import { formatMoney } from '../../lib/money.js'
import { getOrderUrl, getWhatsAppUrl } from '../../lib/urls.js'
import { assertOpenForSales } from '../businesses/businesses.js'
import { findReservationError } from '../orders/order-reservations.js'
import {
  getOrderById,
  getOrderSubject,
  publishOrderEvent,
} from '../orders/order-store.js'
import { sendOrderText, type OrderText } from '../orders/order-texts.js'
import { recordOrderEvent } from '../orders/order-timeline.js'
import { enqueueTask, type OutboxTask } from '../outbox/outbox.js'
import { hasUnconfirmedPayment } from '../payments/payments.js'
import { consumeRateLimit, type RateLimit } from '../rate-limits/rate-limits.js'

export const PAY_LINK_CHANNELS = ['sms', 'whatsapp'] as const

export const payLinkTask: OutboxTask<OrderText> = {
  kind: 'pay_link',
  lane: 'sms',
}

const BUYER_TEXT_LIMIT: RateLimit = {
  name: 'pay_links_per_buyer',
  maxCount: 3,
  windowMs: HOUR_MS,
}
const BUSINESS_TEXT_LIMIT: RateLimit = {
  name: 'pay_links_per_business',
  maxCount: 200,
  windowMs: DAY_MS,
}

export function buildPayLinkText(
  context: Context,
  business: Business,
  order: Order,
  template: 'request' | 'reminder' = 'request',
): string {
  return getTranslator(order.language, 'orders')(`payLink.${template}`, {
    shop: business.name,
    number: order.number,
    total: formatMoney(order.total, order.currency),
    url: getOrderUrl(context.config, order.token),
  })
}

/** Queues the text, or returns the WhatsApp URL for the seller's phone to open. */
export function sendPayLink(
  context: Context,
  business: Business,
  order: Order,
  channel: (typeof PAY_LINK_CHANNELS)[number],
  actor: Actor,
): { whatsappUrl: string | null } {
  assertPayable(context, business, order)
  const text = buildPayLinkText(context, business, order)
  if (channel === 'sms') {
    consumeRateLimit(
      context,
      BUYER_TEXT_LIMIT,
      `${business.id}:${order.buyerPhone}`,
    )
    consumeRateLimit(context, BUSINESS_TEXT_LIMIT, business.id)
    queuePayLinkText(context, order, text)
  }
  recordOrderEvent(context, order.id, 'pay_link_sent', actor, {
    reason: channel,
  })
  publishOrderEvent(context, 'order:updated', order)
  return {
    whatsappUrl:
      channel === 'whatsapp' ? getWhatsAppUrl(order.buyerPhone, text) : null,
  }
}

export function queuePayLinkText(
  context: Context,
  order: Order,
  text: string,
): void {
  enqueueTask(
    context,
    payLinkTask,
    { orderId: order.id, to: order.buyerPhone, text },
    getOrderSubject(order),
  )
}

/** A retry can run long after the text was queued, and must not ask for money that is no longer due. */
export async function deliverPayLinkText(
  context: Context,
  message: OrderText,
): Promise<void> {
  const { orderId } = message
  const isDue =
    getOrderById(context, orderId).status === 'pending_payment' &&
    !hasUnconfirmedPayment(context, orderId)
  if (isDue) await sendOrderText(context, message)
}

function assertPayable(
  context: Context,
  business: Business,
  order: Order,
): void {
  assertOpenForSales(business)
  if (order.status !== 'pending_payment')
    throw new AppError(
      'nothing_due',
      `Order ${order.id} is ${order.status}, not pending_payment`,
    )
  if (hasUnconfirmedPayment(context, order.id))
    throw new AppError(
      'payment_in_progress',
      `Order ${order.id} was reported paid and awaits confirmation`,
    )
  const reservationError = findReservationError(context, order)
  if (reservationError) throw reservationError
}
