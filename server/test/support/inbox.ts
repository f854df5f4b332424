import type { Order } from '../../src/db/schema/orders.js'
import { MINUTE_MS } from '../../src/lib/dates.js'
import type { BusinessChanges } from '../../src/modules/businesses/businesses.js'
import { dispatchOrder } from '../../src/modules/delivery/dispatch.js'
import { createSeller } from './sellers.js'
import { createTestServer, type TestServer } from './test-server.js'

export async function setUpInbox(overrides: BusinessChanges = {}) {
  const server = await createTestServer()
  const seller = createSeller(server, overrides)
  const { api } = seller
  const listOrders = async (query: Record<string, string>) =>
    (await api.get('/orders').query(query).expect(200)).body.items
  return {
    server,
    ...seller,
    listOrders,
    listNumbers: async (query: Record<string, string>) =>
      (await listOrders(query)).map((row: Order) => row.number),
    getDetail: async (order: { id: string }) =>
      (await api.get(`/orders/${order.id}`).expect(200)).body,
    dispatch: (order: Order) =>
      dispatchOrder(
        server.context,
        order.id,
        { riderName: 'Otieno', riderPhone: '0700000101' },
        seller.actor,
      ),
  }
}

/** Pays the latest prompt without a callback, and lets the query job notice. Returns the receipt. */
export async function loseCallback(server: TestServer) {
  const receipt = server.mpesa.payWithoutCallback()
  await server.runJobs(2 * MINUTE_MS)
  return receipt
}
