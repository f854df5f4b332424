import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { products } from '../../src/db/schema/catalog.js'
import { subscribers } from '../../src/db/schema/email-marketing.js'
import { BUYER_DETAILS, createBuyer } from '../support/buyer.js'
import { createSeller } from '../support/sellers.js'
import { insertDeliveryArea, insertProduct } from '../support/shop-data.js'
import {
  listStoredOrders,
  setUpCheckout,
  setUpShop,
} from '../support/storefront.js'

describe('fields', () => {
  it('shows every error beside its field and keeps the input', async () => {
    const { server, shop, buyer, variantId } = await setUpCheckout()

    const page = await buyer.buyNow(shop, variantId, {
      buyerName: ' ',
      buyerPhone: '011000000',
      buyerEmail: 'amina@',
      note: 'Call first',
      paymentMethod: 'cod',
    })

    expect(page.status).toBe(400)
    expect(
      ['buyerName', 'buyerPhone', 'buyerEmail'].map(page.getFieldError),
    ).toEqual([
      'Please fill this in.',
      "That isn't a full phone number. Check the digits.",
      'Enter an email like amina@example.com.',
    ])
    expect(['buyerPhone', 'address', 'note'].map(page.getValue)).toEqual([
      '011000000',
      BUYER_DETAILS.address,
      'Call first',
    ])
    expect(page.$('[name=paymentMethod]:checked').val()).toBe('cod')
    expect(listStoredOrders(server)).toEqual([])
  })

  it.each([
    ['0110 000 001', '+254110000001'],
    ['+254 141 000 001', '+254141000001'],
    ['+254 0712-345-678', '+254712345678'],
  ])('reads the phone %s', async (buyerPhone, expectedPhone) => {
    const { server, shop, buyer, variantId } = await setUpCheckout()

    await buyer.buyNow(shop, variantId, { buyerPhone })

    expect(server.mpesa.prompts).toMatchObject([{ phone: expectedPhone }])
  })

  it('requires an address for a paid area', async () => {
    const { server, shop, buyer, variantId } = await setUpCheckout()
    insertDeliveryArea(server, shop)

    expect(
      (await buyer.buyNow(shop, variantId, { address: '' })).getFieldError(
        'address',
      ),
    ).toBe('Please fill this in.')
  })

  it('needs no address for a zero-fee area', async () => {
    const { server, shop, buyer, variantId } = await setUpCheckout()
    insertDeliveryArea(server, shop, 'Pickup', 0)

    await buyer.buyNow(shop, variantId, { address: '' })

    expect(listStoredOrders(server)).toMatchObject([
      { areaName: 'Pickup', address: '' },
    ])
  })

  it.each([
    [{}, 0],
    [{ emailOptIn: 'on' }, 1],
    [{ emailOptIn: 'true' }, 1],
    [{ emailOptIn: 'false' }, 0],
    [{ emailOptIn: '0' }, 0],
  ])('with %j adds %i subscribers', async (values, expectedCount) => {
    const { server, shop, buyer, variantId } = await setUpCheckout()

    await buyer.buyNow(shop, variantId, {
      buyerEmail: 'amina@example.com',
      ...values,
    })

    expect(server.context.db.select().from(subscribers).all()).toHaveLength(
      expectedCount,
    )
  })

  it('answers 413 for an oversized form', async () => {
    const { shop, buyer, variantId } = await setUpCheckout()

    expect(
      (await buyer.buyNow(shop, variantId, { note: 'x'.repeat(70_000) }))
        .status,
    ).toBe(413)
  })
})

describe('total', () => {
  it('asks again when a price changed after the page was shown', async () => {
    const { server, shop, buyer, variantId } = await setUpCheckout()
    const checkout = await buyer.openCheckout(shop, variantId)
    server.context.db
      .update(products)
      .set({ price: 2_500_00 })
      .where(eq(products.businessId, shop.id))
      .run()

    const confirmation = await buyer.submitCheckout(checkout)
    expect(confirmation.text).toContain('Your total is now KES 2,500')
    expect(listStoredOrders(server)).toEqual([])

    await buyer.submitCheckout(confirmation)
    expect(listStoredOrders(server)).toMatchObject([{ total: 2_500_00 }])
  })

  it('offers the remaining units when stock fell below the quantity', async () => {
    const { server, shop, buyer, variantId } = await setUpCheckout()
    const checkout = await buyer.openCheckout(shop, variantId, 5)
    await createBuyer(server).buyNow(shop, variantId, { paymentMethod: 'cod' })

    const page = await buyer.submitCheckout(checkout)

    expect(page.text).toContain('only 4 left')
    expect(['quantity', 'buyerName'].map(page.getValue)).toEqual([
      '4',
      BUYER_DETAILS.buyerName,
    ])
  })

  it('tells a second buyer that someone is paying, and sends no prompt', async () => {
    const { server, shop, buyer } = await setUpShop()
    const { variantId } = insertProduct(server, shop, { stock: 1 })
    await createBuyer(server).buyNow(shop, variantId)

    const page = await buyer.buyNow(shop, variantId, {
      buyerPhone: '0722 000 111',
    })

    expect(page.text).toContain(
      'Someone is paying for this. Try again in a few minutes.',
    )
    expect(server.mpesa.prompts).toHaveLength(1)
  })

  it("does not sell another shop's variant", async () => {
    const { server, shop, buyer, variantId } = await setUpCheckout()
    const foreignProduct = insertProduct(server, createSeller(server).business)

    expect(
      (
        await buyer.buyNow(shop, variantId, {
          variantId: foreignProduct.variantId,
        })
      ).status,
    ).toBe(409)
  })
})

describe('outside Kenya', () => {
  const ugandanBuyer = {
    buyerPhone: '0772 123 456',
    note: 'After 5 & before 7',
  }

  it('saves the order, then opens WhatsApp with its details', async () => {
    const { server, shop, buyer, variantId } = await setUpCheckout({
      country: 'UG',
    })

    const url = new URL((await buyer.buyNow(shop, variantId, ugandanBuyer)).url)

    expect(listStoredOrders(server)).toMatchObject([
      {
        source: 'whatsapp',
        status: 'cod_confirmed',
        buyerPhone: '+256772123456',
      },
    ])
    expect(url.origin).toBe('https://wa.me')
    expect(url.searchParams.get('text')?.split('\n').slice(1, -1)).toEqual([
      '1 x Kitenge wrap dress',
      'Total: UGX 200,000',
      'Name: Amina Wanjiru',
      'Deliver to: Mpaka Road, gate 4',
      'Note: After 5 & before 7',
    ])
  })

  it('keeps Send on WhatsApp on the status page, without the address', async () => {
    const { server, shop, buyer, variantId } = await setUpCheckout({
      country: 'UG',
    })
    await buyer.buyNow(shop, variantId, ugandanBuyer)

    const page = await buyer.openPage(
      `/o/${listStoredOrders(server)[0]?.token}`,
    )

    expect(page.text).toContain('Send on WhatsApp')
    expect(page.html).not.toContain('Mpaka')
  })
})
