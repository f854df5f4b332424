import type { VNode } from 'preact'
import type { Context } from '../../context.js'
import type { Order } from '../../db/schema/orders.js'
import { HOUR_MS } from '../../lib/dates.js'
import { findOrderByToken } from '../../modules/orders/order-store.js'
import { Notice } from '../shared/components/status.js'
import { getCookieOptions, readCookie } from '../shared/cookies.js'
import { useTranslator } from '../shared/use-translator.js'
import type { ShopRequest } from '../storefront/shop-handler.js'

// A buyer who goes back from the card page, WhatsApp or the M-Pesa prompt has no other link to the order.
const ORDER_COOKIE = 'recent_order'

export function writeRecentOrder(
  { config }: Context,
  { response, shop }: ShopRequest,
  order: Order,
): void {
  response.cookie(
    ORDER_COOKIE,
    order.token,
    getCookieOptions(config, HOUR_MS, `/${shop.slug}`),
  )
}

export function findRecentOrder(
  context: Context,
  { request }: ShopRequest,
): Order | undefined {
  const token = readCookie(request, ORDER_COOKIE)
  return token ? findOrderByToken(context, token) : undefined
}

export function RecentOrderNotice({
  order,
}: {
  order: Order | undefined
}): VNode | null {
  const t = useTranslator('checkout')
  if (!order || order.status === 'cancelled') return null
  const isUnpaid = order.status === 'pending_payment'
  return (
    <Notice tone="info">
      {t(isUnpaid ? 'recentOrder.unpaid' : 'recentOrder.placed', {
        number: order.number,
      })}{' '}
      <a href={`/o/${order.token}`}>
        {t(isUnpaid ? 'recentOrder.pay' : 'recentOrder.view')}
      </a>
    </Notice>
  )
}
