import { getTranslator } from '../../i18n/index.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Order, OrderItem } from '../../db/schema/orders.js'
import { getItemName } from '../../lib/item-name.js'
import { formatMoney } from '../../lib/money.js'
import { getWhatsAppUrl } from '../../lib/urls.js'

interface WhatsAppOrder {
  shop: Business
  order: Order
  items: OrderItem[]
  orderUrl: string
  /** False on the status page, whose link gets forwarded. */
  includesBuyerDetails: boolean
}

export function getWhatsAppOrderUrl({
  shop,
  order,
  items,
  orderUrl,
  includesBuyerDetails,
}: WhatsAppOrder): string {
  const t = getTranslator(order.language, 'checkout')
  const address = [order.areaName, order.address].filter(Boolean).join(', ')
  const buyerLines = [
    t('whatsapp.name', { name: order.buyerName }),
    t('whatsapp.address', { address }),
    order.note && t('whatsapp.note', { note: order.note }),
  ]
  const lines = [
    t('whatsapp.greeting', { shopName: shop.name, number: order.number }),
    ...items.map((item) => `${item.quantity} x ${getItemName(item)}`),
    t('whatsapp.total', { amount: formatMoney(order.total, order.currency) }),
    ...(includesBuyerDetails ? buyerLines : []),
    orderUrl,
  ]
  return getWhatsAppUrl(shop.whatsappNumber, lines.filter(Boolean).join('\n'))
}
