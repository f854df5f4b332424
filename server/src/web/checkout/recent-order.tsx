import type { Request } from 'express'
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
  // The order's own page needs it too, to tell its buyer from someone with a forwarded link.
  for (const path of [`/${shop.slug}`, `/o/${order.token}`]) {
    response.cookie(
      ORDER_COOKIE,
      order.token,
      getCookieOptions(config, HOUR_MS, path),
    )
  }
}

export function readRecentOrderToken(request: Request): string | undefined {
  return readCookie(request, ORDER_COOKIE)
}

export function findRecentOrder(
  context: Context,
  { request, shop }: ShopRequest,
): Order | undefined {
  const token = readRecentOrderToken(request)
  const order = token ? findOrderByToken(context, token) : undefined
  return order?.businessId === shop.id ? order : undefined
}

export function RecentOrderNotice({
  order,
  isReplaced = false,
}: {
  order: Order | undefined
  isReplaced?: boolean
}): VNode | null {
  const t = useTranslator('checkout')
  if (!order || order.status === 'cancelled') return null
  const unpaidKey = isReplaced ? 'replaced' : 'unpaid'
  const textKey = order.status === 'pending_payment' ? unpaidKey : 'placed'
  return (
    <Notice tone="info">
      {t(`recentOrder.${textKey}.message`, { number: order.number })}{' '}
      <a href={`/o/${order.token}`}>{t(`recentOrder.${textKey}.link`)}</a>
    </Notice>
  )
}
