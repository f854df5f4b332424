import type { Context } from '../../context.js'
import type { Order } from '../../db/schema/orders.js'
import { getTranslator } from '../../i18n/index.js'
import { formatMoney } from '../../lib/money.js'
import { getBusiness } from '../businesses/businesses.js'
import {
  notifyMembers,
  sendByTextOrEmail,
  type NotificationContent,
} from '../notifications/notify.js'

type OrderNotificationType =
  | 'paid'
  | 'cash_order'
  | 'paid_at_door'
  | 'stock_conflict'
  | 'wrong_amount'
  | 'missing_confirmation'
  | 'refund_failed'
  | 'dispute_lost'

const NEW_SALE_TYPES: OrderNotificationType[] = [
  'paid',
  'cash_order',
  'stock_conflict',
]

export function notifyAboutOrder(
  context: Context,
  order: Order,
  type: OrderNotificationType,
  amount = order.total,
): void {
  const business = getBusiness(context, order.businessId)
  const values = {
    number: order.number,
    buyer: order.buyerName,
    total: formatMoney(order.total, order.currency),
    amount: formatMoney(amount, order.currency),
  }
  const content: NotificationContent = {
    path: `/order/${order.id}`,
    buildText: (language) => {
      const t = getTranslator(language, 'messages')
      return {
        title: t(`orderNotification.${type}.title`, values),
        body: t(`orderNotification.${type}.body`, values),
      }
    },
  }
  const recipients = notifyMembers(context, business, 'manage_orders', content)
  const owner = recipients.find((user) => user.id === business.ownerId)
  if (owner?.receivesOrderTexts && NEW_SALE_TYPES.includes(type))
    sendByTextOrEmail(context, business, owner, content)
}
