import { orders } from '../../src/db/schema/orders.js'
import { createBuyer } from './buyer.js'
import { createSeller } from './sellers.js'
import { insertProduct } from './shop-data.js'
import { createTestServer, type TestServer } from './test-server.js'

export async function setUpShop(
  overrides: Parameters<typeof createSeller>[1] = {},
) {
  const server = await createTestServer()
  const seller = createSeller(server, overrides)
  return { server, seller, shop: seller.business, buyer: createBuyer(server) }
}

export function listStoredOrders({ context }: TestServer) {
  return context.db.select().from(orders).all()
}

export async function setUpCheckout(
  overrides: Parameters<typeof setUpShop>[0] = { plan: 'starter' },
) {
  const setup = await setUpShop(overrides)
  return {
    ...setup,
    variantId: insertProduct(setup.server, setup.shop).variantId,
  }
}
