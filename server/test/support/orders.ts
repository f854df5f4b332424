import type { Business } from '../../src/db/schema/businesses.js'
import {
  placeSiteOrder,
  type SiteOrderRequest,
} from '../../src/modules/checkout/place-order.js'
import { getOrderById } from '../../src/modules/orders/order-store.js'
import { createPhone } from './sellers.js'
import { insertProduct } from './shop-data.js'
import type { TestServer } from './test-server.js'

type OrderOverrides = Partial<SiteOrderRequest> & {
  variantId?: string
  quantity?: number
}

/** A site checkout by M-Pesa, from a new phone, for one new KES 2,000 product, unless `overrides` says otherwise. */
export async function placeOrder(
  server: TestServer,
  business: Business,
  { variantId, quantity = 1, ...overrides }: OrderOverrides = {},
) {
  const { order } = await placeSiteOrder(server.context, business, {
    lines: overrides.lines ?? [
      {
        variantId: variantId ?? insertProduct(server, business).variantId,
        quantity,
      },
    ],
    buyerName: 'Amina Wanjiru',
    buyerPhone: createPhone(),
    address: 'Mpaka Road, gate 4',
    note: '',
    method: 'mpesa',
    language: 'en',
    idempotencyKey: null,
    ...overrides,
  })
  return order
}

export async function placePaidOrder(
  server: TestServer,
  business: Business,
  overrides: OrderOverrides = {},
) {
  const order = await placeOrder(server, business, overrides)
  await (order.method === 'card' ? server.card.pay() : server.mpesa.pay())
  return reloadOrder(server, order)
}

export function reloadOrder(server: TestServer, order: { id: string }) {
  return getOrderById(server.context, order.id)
}
