import { describe, expect, it } from 'vitest'
import { subscribers } from '../../src/db/schema/email-marketing.js'
import { DAY_MS } from '../../src/lib/dates.js'
import { createBuyer } from '../support/buyer.js'
import { insertSubscribers, joinEmailList } from '../support/marketing.js'
import { createSeller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'
import { createTestServer, TEST_START_TIME } from '../support/test-server.js'

async function setUpShop(name = 'Zuri Threads') {
  const server = await createTestServer()
  const seller = createSeller(server, { name })
  return {
    server,
    seller,
    joinList: (email: string) => joinEmailList(server, seller.business, email),
    listSubscribers: async (query = {}) =>
      (await seller.api.get('/subscribers').query(query).expect(200)).body
        .items,
  }
}

async function setUpSubscriber(name?: string) {
  const shop = await setUpShop(name)
  await shop.joinList('amina@example.com')
  const subscriber = shop.server.context.db.select().from(subscribers).get()!
  return { ...shop, subscriber, path: `/u/${subscriber.unsubscribeToken}` }
}

describe('joining', () => {
  it('records the time, source and displayed wording on the Free plan', async () => {
    const { server, seller, listSubscribers } = await setUpShop()
    const buyer = createBuyer(server)
    insertProduct(server, seller.business)
    const page = await buyer.openPage(`/${seller.business.slug}`)
    await buyer.submitForm(page, '[name="email"]', {
      email: ' Amina@Example.com ',
    })

    const [subscriber] = await listSubscribers()
    expect(subscriber).toMatchObject({
      email: 'amina@example.com',
      source: 'site',
      consentedAt: TEST_START_TIME,
    })
    expect(page.text).toContain(subscriber.consentText)
  })

  it('records the wording of the checkout box', async () => {
    const { server, seller, listSubscribers } = await setUpShop()
    await createBuyer(server).buyNow(
      seller.business,
      insertProduct(server, seller.business).variantId,
      {
        paymentMethod: 'cod',
        buyerEmail: 'amina@example.com',
        emailOptIn: 'on',
      },
    )
    expect(await listSubscribers()).toMatchObject([
      {
        source: 'checkout',
        consentText: 'Email me new arrivals and offers from Zuri Threads',
      },
    ])
  })

  it('does not add a buyer who left the checkout box unchecked', async () => {
    const { server, seller, listSubscribers } = await setUpShop()
    const page = await createBuyer(server).buyNow(
      seller.business,
      insertProduct(server, seller.business).variantId,
      { paymentMethod: 'cod', buyerEmail: 'amina@example.com' },
    )
    expect(page.url).toMatch(/^\/o\//)
    expect(await listSubscribers()).toEqual([])
  })

  it('keeps the first consent of an address that joins twice', async () => {
    const { server, joinList, listSubscribers } = await setUpSubscriber()
    server.clock.advance(DAY_MS)
    await joinList('AMINA@example.com')
    expect(await listSubscribers()).toMatchObject([
      { consentedAt: TEST_START_TIME },
    ])
  })

  it('is rate-limited per address', async () => {
    const { joinList } = await setUpShop()
    for (let attempt = 0; attempt < 10; attempt++)
      await joinList('amina@example.com').expect(303)
    expect((await joinList('amina@example.com')).status).toBe(429)
  })

  it('counts the dotted and tagged variants of an address as one', async () => {
    const { joinList } = await setUpShop()
    for (let index = 0; index < 10; index++)
      await joinList(`amina+${index}@example.com`).expect(303)
    expect((await joinList('a.mina@example.com')).status).toBe(429)
  })
})

describe('the list', () => {
  it('is paginated, newest first', async () => {
    const { server, seller, listSubscribers } = await setUpShop()
    const addresses = insertSubscribers(server, seller.business, 30)
    const { items, nextCursor } = (await seller.api.get('/subscribers')).body
    const allItems = [
      ...items,
      ...(await listSubscribers({ cursor: nextCursor })),
    ]
    expect(allItems.map(({ email }) => email)).toEqual(addresses.toReversed())
  })

  it.each([
    [' BUYER1@ ', 1],
    ['yer2@exam', 1],
    ['2@', 1],
    ['"buyer', 0],
    ['%', 0],
  ])(
    'matches the search %j literally, in any case',
    async (search, expectedCount) => {
      const { server, seller, listSubscribers } = await setUpShop()
      insertSubscribers(server, seller.business, 3)
      expect(await listSubscribers({ search })).toHaveLength(expectedCount)
    },
  )

  it('omits the unsubscribe token', async () => {
    const { subscriber, listSubscribers } = await setUpSubscriber()
    expect(JSON.stringify(await listSubscribers())).not.toContain(
      subscriber.unsubscribeToken,
    )
  })

  it('no longer counts a buyer whom the seller unsubscribed', async () => {
    const { seller, subscriber } = await setUpSubscriber()
    await seller.api
      .post(`/subscribers/${subscriber.id}/unsubscribe`)
      .expect(204)
    expect((await seller.api.get('/subscribers/count')).body).toEqual({
      subscriberCount: 0,
    })
  })

  it('is separate for each business', async () => {
    const { server, subscriber } = await setUpSubscriber()
    const { api } = createSeller(server)
    await api.post(`/subscribers/${subscriber.id}/unsubscribe`).expect(404)
    expect((await api.get('/subscribers')).body.items).toEqual([])
  })
})

describe('the unsubscribe link', () => {
  it('changes nothing on GET', async () => {
    const { server, path, listSubscribers } = await setUpSubscriber()
    expect((await createBuyer(server).openPage(path)).heading).toBe(
      'Stop these emails?',
    )
    expect(await listSubscribers()).toMatchObject([{ unsubscribed: false }])
  })

  it('unsubscribes through its form', async () => {
    const { server, path, listSubscribers } = await setUpSubscriber()
    const buyer = createBuyer(server)
    const page = await buyer.submitForm(await buyer.openPage(path), 'main form')
    expect(page.heading).toBe("You're unsubscribed")
    expect(await listSubscribers()).toMatchObject([{ unsubscribed: true }])
  })

  it('accepts a form-urlencoded one-click POST twice, without a redirect', async () => {
    const { server, path, listSubscribers } = await setUpSubscriber()
    await server.http
      .post(path)
      .type('form')
      .send('List-Unsubscribe=One-Click')
      .expect(200)
    await server.http
      .post(path)
      .type('form')
      .send('List-Unsubscribe=One-Click')
      .expect(200)
    expect(await listSubscribers()).toMatchObject([{ unsubscribed: true }])
  })

  it('accepts a multipart one-click POST, without a redirect', async () => {
    const { server, path, listSubscribers } = await setUpSubscriber()
    await server.http
      .post(path)
      .field('List-Unsubscribe', 'One-Click')
      .expect(200)
    expect(await listSubscribers()).toMatchObject([{ unsubscribed: true }])
  })

  it('masks the address and shows markup in the shop name as text', async () => {
    const { server, path } = await setUpSubscriber('<i>Zuri</i>')
    const page = await createBuyer(server).openPage(path)
    expect(page.text).toContain(
      '<i>Zuri</i> will stop sending offers to a•••@example.com.',
    )
  })

  it('answers 404 for an unknown token', async () => {
    const { server } = await setUpShop()
    expect((await server.http.post('/u/unknown')).status).toBe(404)
  })
})
