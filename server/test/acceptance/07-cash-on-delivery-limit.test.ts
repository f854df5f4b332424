import { expect, it } from 'vitest'
import { insertProduct } from '../support/shop-data.js'
import { listStoredOrders, setUpShop } from '../support/storefront.js'

it('refuses a KES 6,000 cash checkout at an unverified shop, stating the limit', async () => {
  const { server, shop, buyer } = await setUpShop({ verified: 'none' })
  const { variantId } = insertProduct(server, shop, { price: 6_000_00 })

  const page = await buyer.buyNow(shop, variantId, { paymentMethod: 'cod' })

  expect(page.status).toBe(409)
  expect(page.getTexts('[role=alert]')).toEqual([
    'This order is over the cash on delivery limit of KES 5,000. Please pay with M-Pesa instead.',
  ])
  expect(listStoredOrders(server)).toEqual([])
})
