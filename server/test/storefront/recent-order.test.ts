import { expect, it } from 'vitest'
import { createBuyer } from '../support/buyer.js'
import { insertProduct } from '../support/shop-data.js'
import { setUpCheckout } from '../support/storefront.js'

it("links another item's checkout to the unpaid order", async () => {
  const { server, shop, buyer, variantId } = await setUpCheckout()
  const { url } = await buyer.buyNow(shop, variantId)

  const checkout = await buyer.openCheckout(
    shop,
    insertProduct(server, shop).variantId,
  )

  expect(checkout.getTexts(`a[href="${url}"]`)).toEqual(['Finish paying'])
})

it('links the emptied cart to the order', async () => {
  const { shop, buyer, variantId } = await setUpCheckout()
  const { url } = await buyer.buyNow(shop, variantId, { paymentMethod: 'cod' })

  const cart = await buyer.openPage(`/${shop.slug}/cart`)

  expect(cart.getTexts(`a[href="${url}"]`)).toEqual(['View your order'])
})

it.each(['', '/p/1', '/cart'])(
  "keeps a buyer's order out of another buyer's page %j",
  async (path) => {
    const { server, shop, buyer, variantId } = await setUpCheckout()
    const { url } = await buyer.buyNow(shop, variantId)
    await buyer.openPage(`/${shop.slug}${path}`)

    const page = await createBuyer(server).openPage(`/${shop.slug}${path}`)

    expect(page.html).not.toContain(url)
  },
)

it('ignores a cookie that names no order', async () => {
  const { server, shop } = await setUpCheckout()

  await server.http
    .get(`/${shop.slug}/cart`)
    .set('Cookie', 'recent_order=unknown')
    .expect(200)
})
