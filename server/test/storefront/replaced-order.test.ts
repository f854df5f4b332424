import { describe, expect, it } from 'vitest'
import { MINUTE_MS } from '../../src/lib/dates.js'
import { listRefunds } from '../../src/modules/refunds/refunds.js'
import { BUYER_DETAILS, createBuyer } from '../support/buyer.js'
import { insertDiscount, insertProduct } from '../support/shop-data.js'
import { listStoredOrders, setUpShop } from '../support/storefront.js'

const CASH = { paymentMethod: 'cod' }
const CHANGE_LINK = 'a[href*=changedOrder]'

/** The buyer has started to pay for the last unit. */
async function setUpUnpaidOrder({
  paymentMethod = 'mpesa',
  linkQuery = '',
} = {}) {
  const setup = await setUpShop({ plan: 'starter' })
  const { server, shop, buyer } = setup
  const { variantId } = insertProduct(server, shop, { stock: 1 })
  insertDiscount(server, shop, { maxUses: 1 })
  await buyer.openPage(`/${shop.slug}${linkQuery}`)
  const firstCheckout = await buyer.openCheckout(shop, variantId)
  await buyer.submitCheckout(firstCheckout, { paymentMethod })
  const order = listStoredOrders(server)[0]!
  const orderUrl = `/o/${order.token}`
  return {
    ...setup,
    variantId,
    firstCheckout,
    order,
    orderUrl,
    listStatuses: () => listStoredOrders(server).map(({ status }) => status),
    openChangeForm: async () =>
      buyer.openPage(
        (await buyer.openPage(orderUrl)).$(CHANGE_LINK).attr('href')!,
      ),
  }
}

describe('checking out again', () => {
  it.each([
    ['card', 'cod', 'cod_confirmed'],
    ['card', 'mpesa', 'pending_payment'],
    ['mpesa', 'cod', 'cod_confirmed'],
    ['mpesa', 'card', 'pending_payment'],
  ])(
    'replaces an unpaid %s order with a %s order',
    async (firstMethod, paymentMethod, expectedStatus) => {
      const { shop, buyer, variantId, listStatuses } = await setUpUnpaidOrder({
        paymentMethod: firstMethod,
      })

      await buyer.buyNow(shop, variantId, { paymentMethod })

      expect(listStatuses()).toEqual(['cancelled', expectedStatus])
    },
  )

  it('announces the replacement, and no shortage', async () => {
    const { shop, buyer, variantId } = await setUpUnpaidOrder()

    const checkout = await buyer.openCheckout(shop, variantId)

    expect(checkout.getTexts('.notice')).toEqual([
      expect.stringMatching(/^This takes the place of your unpaid order #\d+/),
    ])
  })

  it("does not report the buyer's own reservation in the cart", async () => {
    const { shop, buyer } = await setUpUnpaidOrder()

    const cart = await buyer.addToCart(shop, { itemNumber: 1 })

    expect(cart.text).not.toContain('Someone is paying')
  })

  it('moves a one-use code to an order for another item', async () => {
    const { server, shop, buyer } = await setUpUnpaidOrder({
      linkQuery: '?code=SAVE10',
    })

    await buyer.buyNow(shop, insertProduct(server, shop).variantId, {
      discountCode: 'SAVE10',
      expectedTotal: '180000',
    })

    expect(listStoredOrders(server)).toMatchObject([
      { status: 'cancelled' },
      { status: 'pending_payment', discountCode: 'SAVE10' },
    ])
  })

  it('places a new order when the buyer returns to the first method', async () => {
    const { buyer, firstCheckout, listStatuses } = await setUpUnpaidOrder()
    await buyer.submitCheckout(firstCheckout, { paymentMethod: 'card' })

    await buyer.submitCheckout(firstCheckout)

    expect(listStatuses()).toEqual([
      'cancelled',
      'cancelled',
      'pending_payment',
    ])
  })

  it('refunds a late payment for the replaced order', async () => {
    const { server, shop, buyer, variantId, order } = await setUpUnpaidOrder()
    await buyer.buyNow(shop, variantId, CASH)

    await server.mpesa.pay()

    expect(listRefunds(server.context, order.id)).toMatchObject([
      { amount: order.total },
    ])
  })
})

describe('the unpaid order', () => {
  it('keeps its reservation when the new order is refused', async () => {
    const { server, shop, buyer, variantId, listStatuses } =
      await setUpUnpaidOrder()

    await buyer.buyNow(shop, variantId, { discountCode: 'UNKNOWN' })
    await createBuyer(server).buyNow(shop, variantId, CASH)

    expect(listStatuses()).toEqual(['pending_payment'])
  })

  it('stays when another browser types the same phone', async () => {
    const { server, shop, variantId, listStatuses } = await setUpUnpaidOrder()

    await createBuyer(server).buyNow(shop, variantId, CASH)

    expect(listStatuses()).toEqual(['pending_payment'])
  })

  it('stays when the same browser orders for another phone', async () => {
    const { shop, buyer, variantId } = await setUpUnpaidOrder()

    const page = await buyer.buyNow(shop, variantId, {
      buyerPhone: '0722 000 111',
    })

    expect(page.text).toContain('Someone is paying for this')
  })

  it('stays when the buyer orders another item', async () => {
    const { server, shop, buyer, listStatuses } = await setUpUnpaidOrder()

    await buyer.buyNow(shop, insertProduct(server, shop).variantId, CASH)

    expect(listStatuses()).toEqual(['pending_payment', 'cod_confirmed'])
  })

  it('stays once M-Pesa has reported it paid', async () => {
    const { server, shop, buyer, variantId, listStatuses } =
      await setUpUnpaidOrder()
    server.mpesa.payWithoutCallback()
    await server.runJobs(2 * MINUTE_MS)

    await buyer.buyNow(shop, variantId, CASH)

    expect(listStatuses()).toEqual(['pending_payment'])
  })
})

describe("the order page's change link", () => {
  it('opens a checkout with the items and details of the order', async () => {
    const { variantId, openChangeForm } = await setUpUnpaidOrder()

    const checkout = await openChangeForm()

    expect(
      ['variantId', ...Object.keys(BUYER_DETAILS)].map(checkout.getValue),
    ).toEqual([variantId, ...Object.values(BUYER_DETAILS)])
  })

  it('lets the buyer correct the phone at once', async () => {
    const { server, buyer, openChangeForm } = await setUpUnpaidOrder()

    await buyer.submitCheckout(await openChangeForm(), {
      buyerPhone: '0722 000 111',
    })

    expect(listStoredOrders(server)).toMatchObject([
      { status: 'cancelled' },
      { status: 'pending_payment', buyerPhone: '+254722000111' },
    ])
  })

  it('leads to the first order when that was paid meanwhile', async () => {
    const { server, buyer, openChangeForm } = await setUpUnpaidOrder()
    const checkout = await openChangeForm()
    await server.mpesa.pay()

    const page = await buyer.submitCheckout(checkout, CASH)

    expect(page.heading).toBe('Paid. Thank you!')
  })

  it('is absent from a forwarded page', async () => {
    const { server, orderUrl } = await setUpUnpaidOrder()

    const page = await createBuyer(server).openPage(orderUrl)

    expect(page.$(CHANGE_LINK)).toHaveLength(0)
  })

  it('shows another browser none of the details', async () => {
    const { server, shop, order, variantId } = await setUpUnpaidOrder()

    const page = await createBuyer(server).openPage(
      `/${shop.slug}/checkout?variantId=${variantId}&changedOrder=${order.number}`,
    )

    expect(page.html).not.toContain(BUYER_DETAILS.address)
  })
})
