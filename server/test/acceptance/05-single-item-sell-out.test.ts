import { expect, it } from 'vitest'
import { createBuyer } from '../support/buyer.js'
import { insertProduct } from '../support/shop-data.js'
import { listStoredOrders, setUpShop } from '../support/storefront.js'

it('shows Sold out after the last unit is paid for, and rejects a second checkout', async () => {
  const { server, shop, buyer } = await setUpShop()
  const { variantId, itemNumber } = insertProduct(server, shop, { stock: 1 })
  const productPath = `/${shop.slug}/p/${itemNumber}`
  const secondBuyer = createBuyer(server)
  const secondCheckout = await secondBuyer.openCheckout(shop, variantId)
  expect((await buyer.openPage(productPath)).text).toContain('Buy now')

  await buyer.buyNow(shop, variantId, { paymentMethod: 'mpesa' })
  await server.mpesa.pay()

  expect(
    (await buyer.openPage(`/${shop.slug}`)).getTexts('.card-badge'),
  ).toEqual(['Sold out'])
  const productPage = await buyer.openPage(productPath)
  expect(productPage.text).toContain('Sold out')
  expect(productPage.text).not.toContain('Buy now')

  const refusal = await secondBuyer.submitCheckout(secondCheckout, {
    buyerPhone: '0722 000 111',
  })
  expect(refusal.status).toBe(409)
  expect(refusal.text).toContain('Kitenge wrap dress is sold out')
  expect(listStoredOrders(server)).toHaveLength(1)
})
