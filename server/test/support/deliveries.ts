import { createBuyer } from './buyer.js'
import { placeOrder, placePaidOrder, reloadOrder } from './orders.js'
import { setUpSeller, type Seller } from './sellers.js'
import type { TestServer } from './test-server.js'

export const OTIENO = { riderName: 'Otieno', riderPhone: '0700 000 012' }
export const MUSA = { riderName: 'Musa', riderPhone: '0700 000 013' }
export const DELIVERED_FORM = '#delivered-form'

type OrderOverrides = Parameters<typeof placeOrder>[2]

/** A KES 2,000 order that can be dispatched: cash on delivery, unless `overrides` has an online method. */
export function placeConfirmedOrder(
  server: TestServer,
  { business }: Seller,
  overrides: OrderOverrides = {},
) {
  const method = overrides.method ?? 'cod'
  return (method === 'cod' ? placeOrder : placePaidOrder)(server, business, {
    ...overrides,
    method,
  })
}

/** Returns the path of the rider's link. */
export async function dispatchOrder(
  { api }: Seller,
  order: { id: string },
  rider = OTIENO,
) {
  await api.post(`/orders/${order.id}/dispatch`).send(rider).expect(204)
  return getRiderPath({ api }, order)
}

export async function getRiderPath(
  { api }: Pick<Seller, 'api'>,
  order: { id: string },
) {
  const { body } = await api.get(`/orders/${order.id}/delivery`).expect(200)
  return new URL(body.link.url).pathname
}

export function postRiderForm(
  server: TestServer,
  path: string,
  fields: Record<string, string>,
) {
  return server.http.post(path).type('form').send(fields)
}

export async function deliverForCash(
  server: TestServer,
  seller: Seller,
  { cash = '2000', rider = OTIENO } = {},
) {
  const order = await placeConfirmedOrder(server, seller)
  await postRiderForm(server, await dispatchOrder(seller, order, rider), {
    intent: 'delivered',
    cash,
  }).expect(303)
  return order
}

/** An order that is out for delivery, and a rider whose browser has no JavaScript. */
export async function setUpDelivery(overrides?: OrderOverrides) {
  const { server, seller } = await setUpSeller()
  const order = await placeConfirmedOrder(server, seller, overrides)
  const path = await dispatchOrder(seller, order)
  const rider = createBuyer(server)
  return {
    server,
    seller,
    order,
    path,
    rider,
    page: await rider.openPage(path),
    getOrder: () => reloadOrder(server, order),
  }
}
