import { describe, expect, it } from 'vitest'
import {
  getDiscountUses,
  insertDiscount,
  insertProduct,
} from '../support/shop-data.js'
import { listStoredOrders, setUpCheckout } from '../support/storefront.js'

describe('discount', () => {
  it('applies a code from a link at checkout', async () => {
    const { server, shop, buyer, variantId } = await setUpCheckout()
    insertDiscount(server, shop)

    const storefront = await buyer.openPage(`/${shop.slug}?code=save10`)
    await buyer.buyNow(shop, variantId)

    expect(storefront.text).toContain(
      'Code SAVE10 gives you 10% off at checkout.',
    )
    expect(listStoredOrders(server)).toMatchObject([
      { discountCode: 'SAVE10', total: 1_800_00 },
    ])
  })

  it('names the attached code in the cart', async () => {
    const { server, shop, buyer } = await setUpCheckout()
    insertDiscount(server, shop)
    await buyer.openPage(`/${shop.slug}?code=SAVE10`)

    const cart = await buyer.addToCart(shop, { itemNumber: 1 })

    expect(cart.text).toContain('Code SAVE10 gives you 10% off at checkout.')
  })

  it("does not attribute a cart's discount to one of its lines", async () => {
    const { server, shop, buyer } = await setUpCheckout()
    insertDiscount(server, shop)
    await buyer.addToCart(shop, { itemNumber: 1 })
    await buyer.addToCart(shop, insertProduct(server, shop))

    const checkout = await buyer.openPage(`/${shop.slug}/checkout?code=SAVE10`)

    expect(checkout.$('.checkout-items .badge')).toHaveLength(0)
    expect(checkout.text).toContain('Discount · SAVE10')
  })

  it('charges 900 for a subtotal of 999 with 10% off', async () => {
    const { server, shop, buyer } = await setUpCheckout()
    const { variantId } = insertProduct(server, shop, { price: 999_00 })
    insertDiscount(server, shop)
    await buyer.openPage(`/${shop.slug}?code=SAVE10`)

    const { url } = await buyer.buyNow(shop, variantId)
    await server.mpesa.pay()

    expect(server.mpesa.prompts).toMatchObject([{ amount: 900 }])
    expect((await buyer.openPage(url)).text).toContain('We received KES 900.')
  })

  it('offers no payment method when the code covers the whole total', async () => {
    const { server, shop, buyer, variantId } = await setUpCheckout()
    insertDiscount(server, shop, { value: 100 })
    await buyer.openPage(`/${shop.slug}?code=SAVE10`)

    const checkout = await buyer.openCheckout(shop, variantId)

    expect(checkout.$('[type=radio]')).toHaveLength(0)
    expect(checkout.getTexts('.action-bar')).toEqual(['Place order · KES 0'])
  })

  it('opens the shop with a notice when the code in a link is unknown', async () => {
    const { shop, buyer } = await setUpCheckout()

    const page = await buyer.openPage(`/${shop.slug}?code=NOPE`)

    expect(page.status).toBe(200)
    expect(page.text).toContain("We don't recognise that code.")
  })

  it.each([
    [{ expiresOn: '2027-03-09' }, 'That code has expired.'],
    [{ maxUses: 1, used: 1 }, 'That code has been used up.'],
    [{ code: 'OTHER' }, "We don't recognise that code."],
  ])(
    'gives the reason for a typed code with %j',
    async (overrides, expectedReason) => {
      const { server, shop, buyer, variantId } = await setUpCheckout()
      insertDiscount(server, shop, overrides)

      const page = await buyer.buyNow(shop, variantId, {
        discountCode: 'SAVE10',
      })

      expect(page.getFieldError('discountCode')).toContain(expectedReason)
      expect(listStoredOrders(server)).toEqual([])
    },
  )
})

describe('repeated submission', () => {
  it('creates one order and uses a one-use code once', async () => {
    const { server, shop, buyer, variantId } = await setUpCheckout()
    const discount = insertDiscount(server, shop, { maxUses: 1 })
    await buyer.openPage(`/${shop.slug}?code=SAVE10`)
    const checkout = await buyer.openCheckout(shop, variantId)

    const firstPage = await buyer.submitCheckout(checkout, {
      paymentMethod: 'cod',
    })
    const secondPage = await buyer.submitCheckout(checkout, {
      paymentMethod: 'cod',
    })

    expect(secondPage.url).toBe(firstPage.url)
    expect(listStoredOrders(server)).toMatchObject([{ discountAmount: 200_00 }])
    expect(getDiscountUses(server, discount.id)).toBe(1)
  })

  it('places a new order when the buyer goes back and changes the method', async () => {
    const { server, shop, buyer, variantId } = await setUpCheckout()
    const checkout = await buyer.openCheckout(shop, variantId)
    await buyer.submitCheckout(checkout, { paymentMethod: 'mpesa' })
    await server.mpesa.fail()

    expect(
      (await buyer.submitCheckout(checkout, { paymentMethod: 'cod' })).heading,
    ).toBe('Order confirmed')
  })
})
