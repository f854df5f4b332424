import { load } from 'cheerio'
import { describe, expect, it } from 'vitest'
import { restockRequests } from '../../src/db/schema/email-marketing.js'
import { DAY_MS } from '../../src/lib/dates.js'
import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import {
  addRestockRequest,
  countWaitingBuyers,
} from '../../src/modules/restock-requests/restock-requests.js'
import {
  changeStock,
  listRecipients,
  requestRestock,
} from '../support/marketing.js'
import { exhaustRetries } from '../support/messages.js'
import { placeOrder } from '../support/orders.js'
import { createSeller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'
import { createTestServer } from '../support/test-server.js'

async function setUpProduct(overrides = {}) {
  const server = await createTestServer()
  const seller = createSeller(server, { plan: 'business' })
  const { business } = seller
  const product = insertProduct(server, business, { stock: 0, ...overrides })
  const { variantId } = product
  return {
    server,
    seller,
    business,
    product,
    addRequest: (email = 'amina@example.com', language: 'en' | 'sw' = 'en') =>
      addRestockRequest(server.context, business, {
        variantId,
        email,
        language,
      }),
    getWaitingCount: () =>
      countWaitingBuyers(server.context, [variantId]).get(variantId) ?? 0,
    restockProduct: async () => {
      await changeStock(seller, product, 0, 3)
      await server.runJobs()
    },
  }
}

describe('a request', () => {
  it('counts a repeated address once', async () => {
    const { server, business, product, getWaitingCount } = await setUpProduct()
    await requestRestock(server, business, product, 'amina@example.com')
    await requestRestock(server, business, product, ' Amina@example.com')
    expect(getWaitingCount()).toBe(1)
  })

  it('is not a subscription', async () => {
    const { seller, addRequest } = await setUpProduct()
    addRequest()
    expect((await seller.api.get('/subscribers')).body.items).toEqual([])
  })

  it('is not stored for a variant in stock', async () => {
    const { addRequest, getWaitingCount } = await setUpProduct({ stock: 1 })
    expect([addRequest(), getWaitingCount()]).toEqual(['in_stock', 0])
  })

  it.each([
    ['starter', 403],
    ['business', 404],
  ] as const)(
    "for another shop's variant is refused on the %s plan with %i",
    async (plan, expectedStatus) => {
      const { server, product } = await setUpProduct()
      const { business } = createSeller(server, { plan })
      insertProduct(server, business, { stock: 0 })
      const response = await server.http
        .post(`/${business.slug}/p/1/restock`)
        .type('form')
        .send({ variantId: product.variantId, email: 'amina@example.com' })
      expect(response.status).toBe(expectedStatus)
    },
  )

  it('is rate-limited per address', async () => {
    const { server, business, product, addRequest } = await setUpProduct()
    for (let attempt = 0; attempt < 10; attempt++) addRequest()
    expect((await requestRestock(server, business, product)).status).toBe(429)
  })

  it('is limited to 20 per address in 30 days', async () => {
    const { server, business, product, addRequest } = await setUpProduct()
    for (let attempt = 0; attempt < 20; attempt++) {
      addRequest()
      server.clock.advance(DAY_MS)
    }
    expect((await requestRestock(server, business, product)).status).toBe(429)
  })

  it.each([
    [0, 'a notified', true],
    [1, 'a pending', false],
  ])(
    'leaves %i rows of %s request after 90 days',
    async (expectedRowCount, _description, isRestocked) => {
      const { server, addRequest, restockProduct } = await setUpProduct()
      addRequest()
      if (isRestocked) await restockProduct()
      await server.runJobs(90 * DAY_MS)
      expect(
        server.context.db.select().from(restockRequests).all(),
      ).toHaveLength(expectedRowCount)
    },
  )
})

describe('the email', () => {
  it("has the shop's name, the variant, the price and the product's link", async () => {
    const { server, business, addRequest, restockProduct } = await setUpProduct(
      { size: 'M' },
    )
    addRequest()
    await restockProduct()
    const [message] = server.email.messages
    expect(message?.fromName).toBe('Zuri Threads')
    expect(message?.text).toContain(
      `M · KES 2,000\n\nOrder now: ${server.url}/${business.slug}/p/1`,
    )
  })

  it("is in the buyer's language", async () => {
    const { server, addRequest, restockProduct } = await setUpProduct()
    addRequest('amina@example.com', 'sw')
    await restockProduct()
    expect(server.email.messages).toMatchObject([
      { subject: 'Kitenge wrap dress inapatikana tena' },
    ])
  })

  it('shows markup in the product name as text', async () => {
    const { server, addRequest, restockProduct } = await setUpProduct({
      name: '<img src=x>Dress',
    })
    addRequest()
    await restockProduct()
    const $ = load(String(server.email.messages[0]?.html))
    expect($('img')).toHaveLength(0)
    expect($('.body').text()).toContain('<img src=x>Dress')
  })

  it('is sent when a cancellation restores stock', async () => {
    const { server, seller, business, product, addRequest } =
      await setUpProduct({ stock: 1 })
    const order = await placeOrder(server, business, {
      variantId: product.variantId,
      method: 'cod',
    })
    addRequest()
    await seller.api.post(`/orders/${order.id}/cancel`).expect(204)
    await server.drainOutbox()
    expect(listRecipients(server)).toEqual(['amina@example.com'])
  })

  it('is sent when the product becomes unlimited', async () => {
    const { server, seller, product, addRequest } = await setUpProduct()
    addRequest()
    await seller.api
      .patch(`/products/${product.id}`)
      .send({ unlimited: true })
      .expect(200)
    await server.runJobs()
    expect(listRecipients(server)).toEqual(['amina@example.com'])
  })

  it('is not repeated at the next restock', async () => {
    const { server, seller, product, addRequest, restockProduct } =
      await setUpProduct()
    addRequest()
    await restockProduct()
    await changeStock(seller, product, 3, 0)
    await restockProduct()
    expect(server.email.messages).toHaveLength(1)
  })

  it('is sent again to a buyer who asks again', async () => {
    const { server, seller, product, addRequest, restockProduct } =
      await setUpProduct()
    addRequest()
    await restockProduct()
    await changeStock(seller, product, 3, 0)
    addRequest()
    await restockProduct()
    expect(server.email.messages).toHaveLength(2)
  })

  it('waits when the variant sold out again before the task ran', async () => {
    const { server, seller, product, addRequest, getWaitingCount } =
      await setUpProduct()
    addRequest()
    await changeStock(seller, product, 0, 3)
    await changeStock(seller, product, 3, 0)
    await server.runJobs()
    expect([server.email.messages.length, getWaitingCount()]).toEqual([0, 1])
  })

  it('waits until a hidden product is shown', async () => {
    const { server, seller, product, addRequest, restockProduct } =
      await setUpProduct({ active: false })
    addRequest()
    await restockProduct()
    expect(server.email.messages).toEqual([])
    await seller.api
      .patch(`/products/${product.id}`)
      .send({ active: true })
      .expect(200)
    await server.runJobs()
    expect(server.email.messages).toHaveLength(1)
  })

  it('pauses on a plan without restock emails', async () => {
    const { server, business, addRequest, restockProduct, getWaitingCount } =
      await setUpProduct()
    addRequest()
    updateBusiness(server.context, business.id, { plan: 'starter' })
    await restockProduct()
    expect([server.email.messages.length, getWaitingCount()]).toEqual([0, 1])
  })

  it('reaches each of more buyers than one batch holds, once', async () => {
    const { server, addRequest, restockProduct } = await setUpProduct()
    const addresses = Array.from(
      { length: 45 },
      (_, index) => `buyer${index}@example.com`,
    )
    for (const address of addresses) addRequest(address)
    await restockProduct()
    expect(listRecipients(server)).toEqual(addresses.toSorted())
  })

  it('raises one Needs action row for the product when it fails', async () => {
    const { server, seller, addRequest, restockProduct } = await setUpProduct()
    addRequest('amina@example.com')
    addRequest('brian@example.com')
    server.email.setMode('down')
    await restockProduct()
    await exhaustRetries(server)
    expect((await seller.api.get('/action-items')).body.items).toMatchObject([
      { subjectType: 'product', reason: 'message_failed' },
    ])
  })
})
