import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { RiderLink } from '../../db/schema/delivery.js'
import type { Order } from '../../db/schema/orders.js'
import { getTranslator } from '../../i18n/index.js'
import type { Language } from '../../lib/languages.js'
import { formatMoney } from '../../lib/money.js'
import { formatPhone } from '../../lib/phone.js'
import { getUser } from '../auth/users.js'
import { getAmountDue } from '../orders/order-state.js'
import { getOrderById, getOrderSubject } from '../orders/order-store.js'
import { sendOrderText, type OrderText } from '../orders/order-texts.js'
import { enqueueTask, type OutboxTask } from '../outbox/outbox.js'
import { getRiderLink, getRiderLinkUrl } from './rider-links.js'
import type { RiderContact } from './riders.js'

export type DueState = 'cash' | 'paid' | 'free'

interface DispatchText extends OrderText {
  linkToken: string
  dueState: DueState
}

export const dispatchTextTask: OutboxTask<DispatchText> = {
  kind: 'dispatch_text',
  lane: 'sms',
}

export function getDueState(order: Order): DueState {
  if (getAmountDue(order) > 0) return 'cash'
  return order.paidAt === null ? 'free' : 'paid'
}

/** Riders have no account, so their texts and failure reasons use the owner's language. */
export function getShopLanguage(
  context: Context,
  business: Business,
): Language {
  return getUser(context, business.ownerId).language
}

/** An order that is already out is getting another rider. */
export function buildBuyerText(
  business: Business,
  order: Order,
  rider: RiderContact,
): string {
  const t = getTranslator(order.language, 'delivery')
  return t(
    order.status === 'out_for_delivery'
      ? 'buyerText.riderChanged'
      : 'buyerText.dispatched',
    {
      shop: business.name,
      number: order.number,
      rider: rider.name,
      // Without spaces, a messaging app makes the whole number tappable.
      phone: formatPhone(rider.phone).replaceAll(' ', ''),
      due: t(`buyerText.due.${getDueState(order)}`, {
        amount: formatMoney(getAmountDue(order), order.currency),
      }),
    },
  )
}

export function buildRiderText(
  context: Context,
  business: Business,
  order: Order,
  url: string,
): string {
  const t = getTranslator(getShopLanguage(context, business), 'delivery')
  return t('riderText.message', {
    shop: business.name,
    number: order.number,
    due: t(`riderText.due.${getDueState(order)}`, {
      amount: formatMoney(getAmountDue(order), order.currency),
    }),
    url,
  })
}

export function queueDispatchTexts(
  context: Context,
  business: Business,
  order: Order,
  rider: RiderContact,
  link: RiderLink,
): void {
  const url = getRiderLinkUrl(context, link.token)
  const messages = [
    { to: order.buyerPhone, text: buildBuyerText(business, order, rider) },
    { to: rider.phone, text: buildRiderText(context, business, order, url) },
  ]
  for (const message of messages) {
    enqueueTask(
      context,
      dispatchTextTask,
      {
        ...message,
        orderId: order.id,
        linkToken: link.token,
        dueState: getDueState(order),
      },
      getOrderSubject(order),
    )
  }
}

/** A retry can run after the rider has changed, the delivery has ended or the buyer has paid. */
export async function deliverDispatchText(
  context: Context,
  message: DispatchText,
): Promise<void> {
  const isCurrent =
    getRiderLink(context, message.linkToken).status === 'open' &&
    getDueState(getOrderById(context, message.orderId)) === message.dueState
  if (isCurrent) await sendOrderText(context, message)
}
