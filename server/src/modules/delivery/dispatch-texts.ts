import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Order } from '../../db/schema/orders.js'
import { getTranslator } from '../../i18n/index.js'
import type { Language } from '../../lib/languages.js'
import { formatMoney } from '../../lib/money.js'
import { formatPhone } from '../../lib/phone.js'
import { getUser } from '../auth/users.js'
import { getAmountDue } from '../orders/order-state.js'
import type { RiderContact } from './riders.js'

export type DueState = 'cash' | 'paid' | 'free'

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
