import { expect, it } from 'vitest'
import { createBuyer } from '../support/buyer.js'
import { createLink } from '../support/marketing.js'
import { createSeller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'
import { createTestServer } from '../support/test-server.js'

it("shows 2 clicks, 1 order and the order's sales after two opens and one paid order", async () => {
  const server = await createTestServer()
  const seller = createSeller(server)
  const product = insertProduct(server, seller.business, { price: 2_000_00 })
  const link = await createLink(seller, { label: 'Status Friday' })
  const buyer = createBuyer(server)

  await buyer.openPage(link.path)
  await buyer.openPage(link.path)
  await buyer.buyNow(seller.business, product.variantId, {
    paymentMethod: 'mpesa',
  })
  await server.mpesa.pay()

  expect(await link.getFigures()).toMatchObject({
    label: 'Status Friday',
    clicks: 2,
    orderCount: 1,
    salesAmount: 2_000_00,
  })
})
