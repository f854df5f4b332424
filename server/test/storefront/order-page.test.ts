import { describe, expect, it } from 'vitest'
import { MINUTE_MS } from '../../src/lib/dates.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import { transitionOrder } from '../../src/modules/orders/order-transitions.js'
import { placeOrder, placePaidOrder } from '../support/orders.js'
import { insertDiscount, insertProduct } from '../support/shop-data.js'
import { setUpShop } from '../support/storefront.js'

async function setUpOrder(overrides: Parameters<typeof placeOrder>[2] = {}) {
  const setup = await setUpShop()
  const order = await placeOrder(setup.server, setup.shop, {
    buyerPhone: '+254712345678',
    ...overrides,
  })
  return {
    ...setup,
    order,
    openOrder: () => setup.buyer.openPage(`/o/${order.token}`),
  }
}

describe('awaiting payment', () => {
  it('asks for the PIN, and refreshes without JavaScript', async () => {
    const page = await (await setUpOrder()).openOrder()

    expect(page.text).toContain(
      'Enter your M-Pesa PIN on 0712 ••• 678 to pay KES 2,000.',
    )
    expect(page.html).toContain('<noscript><meta http-equiv="refresh"')
  })

  it('keeps waiting while M-Pesa reports the prompt as pending', async () => {
    const { server, openOrder } = await setUpOrder()
    await server.runJobs(2 * MINUTE_MS)

    expect((await openOrder()).heading).toBe('Still checking')
  })

  it('does not clear the retry form with a timed refresh', async () => {
    const { server, openOrder } = await setUpOrder()
    server.clock.advance(2 * MINUTE_MS)

    const { html } = await openOrder()

    expect(html).not.toContain('http-equiv="refresh"')
    expect(html).toContain('Check again')
  })

  it('explains a failed prompt', async () => {
    const { server, openOrder } = await setUpOrder()
    await server.mpesa.fail(undefined, 2001)

    expect((await openOrder()).text).toContain('The PIN was wrong')
  })

  it('retries on another number', async () => {
    const { server, buyer, openOrder } = await setUpOrder()
    await server.mpesa.fail()

    const page = await buyer.submitForm(await openOrder(), '[name=phone]', {
      phone: '0722 000 111',
    })

    expect(page.text).toContain('0722 ••• 111')
    expect(server.mpesa.prompts.at(-1)?.phone).toBe('+254722000111')
  })

  it("offers only a card above M-Pesa's limit", async () => {
    const { server, shop, buyer } = await setUpShop()
    const { variantId } = insertProduct(server, shop, { price: 250_001_00 })
    const order = await placeOrder(server, shop, { variantId, method: 'card' })
    server.clock.advance(16 * MINUTE_MS)

    const page = await buyer.openPage(`/o/${order.token}`)

    expect(page.getTexts('.radio-card')).toEqual([
      expect.stringMatching(/^Card/),
    ])
  })

  it('retries by card', async () => {
    const { server, buyer, openOrder } = await setUpOrder()
    await server.mpesa.fail()

    const page = await buyer.submitForm(await openOrder(), '[name=phone]', {
      paymentMethod: 'card',
    })

    expect(page.url).toBe(server.card.payments[0]?.checkoutUrl)
  })

  it('sends one new prompt when the retry is pressed twice', async () => {
    const { server, buyer, openOrder } = await setUpOrder()
    await server.mpesa.fail()
    const failedPage = await openOrder()

    await buyer.submitForm(failedPage, '[name=phone]')
    const page = await buyer.submitForm(failedPage, '[name=phone]')

    expect(server.mpesa.prompts).toHaveLength(2)
    expect(page.heading).toBe('Check your phone')
  })

  it('sends the prompt again after 90 seconds', async () => {
    const { server, buyer, openOrder } = await setUpOrder()
    server.clock.advance(2 * MINUTE_MS)

    await buyer.submitForm(await openOrder(), '[name=intent]', {
      intent: 'resend',
    })

    expect(server.mpesa.prompts.map(({ phone }) => phone)).toEqual([
      '+254712345678',
      '+254712345678',
    ])
  })

  it('takes another number once the first prompt has gone unanswered', async () => {
    const { server, buyer, openOrder } = await setUpOrder()
    server.clock.advance(2 * MINUTE_MS)

    await buyer.submitForm(await openOrder(), '[name=phone]', {
      phone: '0722 000 111',
    })

    expect(server.mpesa.prompts.at(-1)?.phone).toBe('+254722000111')
  })

  it('stops promising a hold once the reservation has expired', async () => {
    const { server, openOrder } = await setUpOrder()
    server.clock.advance(6 * MINUTE_MS)

    expect((await openOrder()).text).not.toContain('Held for you')
  })

  it('offers a retry when M-Pesa is unreachable at checkout', async () => {
    const { server, shop, buyer } = await setUpShop()
    server.mpesa.setMode('down')

    const page = await buyer.buyNow(shop, insertProduct(server, shop).variantId)

    expect(page.text).toContain("We couldn't reach the payment service")
    expect(page.text).toContain('Pay KES 2,000')
  })

  it('settles a lost callback with the typed M-Pesa code', async () => {
    const { server, buyer, openOrder } = await setUpOrder()
    const receipt = server.mpesa.payWithoutCallback()
    await server.runJobs(2 * MINUTE_MS)
    const page = await openOrder()
    expect(page.heading).toBe("Don't pay again")

    await buyer.submitForm(page, '[name=receipt]', {
      receipt: receipt.toLowerCase(),
    })
    await server.drainOutbox()
    await server.mpesa.sendStatusResults()

    expect((await openOrder()).heading).toBe('Paid. Thank you!')
  })

  it('confirms nothing from the card return URL', async () => {
    const { buyer, order } = await setUpOrder({ method: 'card' })

    expect(
      (await buyer.openPage(`/o/${order.token}?status=succeeded`)).heading,
    ).toBe('Waiting for your card payment')
  })
})

describe('after confirmation', () => {
  it('shows the M-Pesa code and the receipt link once paid', async () => {
    const { server, order, openOrder } = await setUpOrder()
    const receipt = await server.mpesa.pay()

    const page = await openOrder()

    expect(page.text).toContain(receipt)
    expect(page.$(`a[href="/o/${order.token}/receipt.pdf"]`)).toHaveLength(1)
  })

  it('states the cash to have ready', async () => {
    expect(
      (await (await setUpOrder({ method: 'cod' })).openOrder()).text,
    ).toContain('Have KES 2,000 ready')
  })

  it.each([
    [['out_for_delivery'], 'On its way'],
    [['out_for_delivery', 'delivered'], 'Delivered'],
    [['out_for_delivery', 'failed'], "We couldn't deliver it"],
    [['cancelled'], 'Order cancelled'],
  ] as const)('after %j says %j', async (statuses, expectedHeading) => {
    const { server, order, openOrder } = await setUpOrder({ method: 'cod' })
    for (const status of statuses)
      transitionOrder(server.context, order.id, status)

    expect((await openOrder()).heading).toBe(expectedHeading)
  })

  it('says that a failed delivery was returned', async () => {
    const { server, seller, order, openOrder } = await setUpOrder({
      method: 'cod',
    })
    transitionOrder(server.context, order.id, 'out_for_delivery')
    transitionOrder(server.context, order.id, 'failed')
    await seller.api.post(`/orders/${order.id}/return-items`).expect(204)

    expect((await openOrder()).heading).toBe('Returned to the seller')
  })

  it('explains a payment that arrived after the last unit sold', async () => {
    const { server, shop, buyer } = await setUpShop()
    const { variantId } = insertProduct(server, shop, { stock: 1 })
    const { url } = await buyer.buyNow(shop, variantId)
    server.clock.advance(6 * MINUTE_MS)
    await placeOrder(server, shop, { variantId, method: 'cod' })
    await server.mpesa.pay()

    expect((await buyer.openPage(url)).heading).toBe(
      'Paid, but an item ran out',
    )
  })

  it('asks for nothing when the total is zero', async () => {
    const { server, shop, buyer } = await setUpShop({ plan: 'starter' })
    insertDiscount(server, shop, { value: 100 })
    const order = await placeOrder(server, shop, { discountCode: 'SAVE10' })

    expect((await buyer.openPage(`/o/${order.token}`)).text).toContain(
      'There is nothing to pay.',
    )
  })

  it('announces the refund of a payment for a cancelled order', async () => {
    const { server, seller, order, openOrder } = await setUpOrder()
    cancelOrder(server.context, order.id, seller.actor)
    await server.mpesa.pay()

    expect((await openOrder()).text).toContain(
      'A payment of KES 2,000 is being sent back to you.',
    )
  })

  it('says Refunded only once the refund has succeeded', async () => {
    const { server, seller, shop, buyer } = await setUpShop()
    const order = await placePaidOrder(server, shop)
    cancelOrder(server.context, order.id, seller.actor)
    await server.drainOutbox()
    expect((await buyer.openPage(`/o/${order.token}`)).heading).toBe(
      'Your refund is on its way',
    )

    await server.mpesa.completeTransfer()

    expect((await buyer.openPage(`/o/${order.token}`)).heading).toBe('Refunded')
  })
})

describe('privacy', () => {
  it.each(['mpesa', 'cod'] as const)(
    "omits the buyer's details from a %s order",
    async (method) => {
      const { openOrder } = await setUpOrder({
        method,
        buyerEmail: 'amina@example.com',
        note: 'Blue gate',
      })

      expect((await openOrder()).html).not.toMatch(
        /Amina|amina@|Mpaka|Blue gate|712345678|0712 345/,
      )
    },
  )

  it('answers 404 for an unknown token', async () => {
    const { buyer } = await setUpShop()

    expect((await buyer.openPage('/o/unknown')).status).toBe(404)
  })
})
