import { describe, expect, it } from 'vitest'
import { DAY_MS } from '../../src/lib/dates.js'
import { findOrCreateProductLink } from '../../src/modules/tracking-links/tracking-links.js'
import { createBuyer } from '../support/buyer.js'
import { createLink } from '../support/marketing.js'
import { createSeller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'
import { createTestServer } from '../support/test-server.js'

async function setUpLink() {
  const server = await createTestServer()
  const seller = createSeller(server)
  const product = insertProduct(server, seller.business)
  const buyer = createBuyer(server)
  return {
    server,
    seller,
    product,
    buyer,
    link: await createLink(seller),
    buyProduct: (paymentMethod = 'cod') =>
      buyer.buyNow(seller.business, product.variantId, { paymentMethod }),
  }
}

describe('opening a link', () => {
  it('redirects to the shop without caching', async () => {
    const { server, seller, link } = await setUpLink()
    const { headers } = await server.http.get(link.path).expect(302)
    expect(headers).toMatchObject({
      location: `/${seller.business.slug}`,
      'cache-control': 'no-store',
    })
  })

  it('redirects to its product, with a discount code from the query', async () => {
    const { server, seller, product } = await setUpLink()
    const link = await createLink(seller, { targetProductId: product.id })
    const { headers } = await server.http.get(
      `${link.path}?code=SAVE10&fbclid=1`,
    )
    expect(headers.location).toBe(`/${seller.business.slug}/p/1?code=SAVE10`)
  })

  it('accepts a token typed in uppercase', async () => {
    const { server, link } = await setUpLink()
    await server.http.get(link.path.toUpperCase()).expect(302)
    expect((await link.getFigures()).clicks).toBe(1)
  })

  it('answers 404 for an unknown token', async () => {
    const { server } = await setUpLink()
    expect((await server.http.get('/t/unknown')).status).toBe(404)
  })

  it.each([
    [0, 'WhatsApp/2.23.20.0 A'],
    [
      0,
      'facebookexternalhit/1.1 (+http://www.facebook.com/externalhit_uatext.php)',
    ],
    [0, 'TelegramBot (like TwitterBot)'],
    [0, 'Mozilla/5.0 (compatible; Snap URL Preview Service; bot; snapchat)'],
    [
      1,
      'Mozilla/5.0 (Linux; Android 10; CUBOT NOTE 20) Chrome/120.0 Mobile Safari/537.36',
    ],
    [
      1,
      'Mozilla/5.0 (Linux; Android 13; TECNO KI5k; wv) Chrome/120.0 Mobile Instagram 312.1.0 Android',
    ],
    [
      1,
      'Mozilla/5.0 (iPhone; CPU iPhone OS 17_1) Mobile/21B91 [FBAN/FBIOS;FBAV/442.0.0] MetaIAB Facebook',
    ],
    [1, 'Opera/9.80 (Android; Opera Mini/78.0) Presto/2.12.423 Version/12.16'],
  ])('counts %i clicks for %s', async (expectedClicks, userAgent) => {
    const { server, link } = await setUpLink()
    await server.http.get(link.path).set('User-Agent', userAgent).expect(302)
    expect((await link.getFigures()).clicks).toBe(expectedClicks)
  })

  it('does not count HEAD', async () => {
    const { server, link } = await setUpLink()
    await server.http.head(link.path).expect(302)
    expect((await link.getFigures()).clicks).toBe(0)
  })
})

describe('attribution', () => {
  it('gives the order to the last link opened', async () => {
    const { seller, buyer, link, buyProduct } = await setUpLink()
    const lastLink = await createLink(seller, { label: 'Instagram bio' })
    await buyer.openPage(link.path)
    await buyer.openPage(lastLink.path)
    await buyProduct()
    expect([
      await link.getFigures(),
      await lastLink.getFigures(),
    ]).toMatchObject([{ orderCount: 0 }, { orderCount: 1 }])
  })

  it.each([
    [1, 7 * DAY_MS],
    [0, 7 * DAY_MS + 1],
  ])(
    'counts %i orders %i ms after the open',
    async (expectedCount, delayMs) => {
      const { server, buyer, link, buyProduct } = await setUpLink()
      await buyer.openPage(link.path)
      server.clock.advance(delayMs)
      await buyProduct()
      expect((await link.getFigures()).orderCount).toBe(expectedCount)
    },
  )

  it("is not replaced by another shop's link", async () => {
    const { server, buyer, link, buyProduct } = await setUpLink()
    const otherLink = await createLink(createSeller(server))
    await buyer.openPage(link.path)
    await buyer.openPage(otherLink.path)
    await buyProduct()
    expect([
      await link.getFigures(),
      await otherLink.getFigures(),
    ]).toMatchObject([{ orderCount: 1 }, { orderCount: 0 }])
  })

  it('does not count an unpaid order', async () => {
    const { buyer, link, buyProduct } = await setUpLink()
    await buyer.openPage(link.path)
    expect((await buyProduct('mpesa')).url).toMatch(/^\/o\//)
    expect(await link.getFigures()).toMatchObject({
      orderCount: 0,
      salesAmount: 0,
    })
  })

  it('removes a cancelled order', async () => {
    const { seller, buyer, link, buyProduct } = await setUpLink()
    await buyer.openPage(link.path)
    await buyProduct()
    const [order] = (await seller.api.get('/orders?tab=all')).body.items
    await seller.api.post(`/orders/${order.id}/cancel`).expect(204)
    expect(await link.getFigures()).toMatchObject({
      clicks: 1,
      orderCount: 0,
      salesAmount: 0,
    })
  })
})

describe('managing links', () => {
  it('renames a link', async () => {
    const { seller, link } = await setUpLink()
    await seller.api
      .patch(`/tracking-links/${link.id}`)
      .send({ label: ' <b>Bio</b> ' })
      .expect(204)
    expect((await link.getFigures()).label).toBe('<b>Bio</b>')
  })

  it('keeps a deleted link opening the shop', async () => {
    const { seller, buyer, link } = await setUpLink()
    await seller.api.delete(`/tracking-links/${link.id}`).expect(204)
    expect(await link.getFigures()).toBeUndefined()
    expect((await buyer.openPage(link.path)).url).toBe(
      `/${seller.business.slug}`,
    )
  })

  it("rejects another business's product as the target", async () => {
    const { server, product } = await setUpLink()
    const { body } = await createSeller(server)
      .api.post('/tracking-links')
      .send({ label: 'Bio', targetProductId: product.id })
      .expect(400)
    expect(body.details.fields).toEqual({ targetProductId: 'invalid' })
  })

  it("does not delete another business's link", async () => {
    const { server, link } = await setUpLink()
    await createSeller(server)
      .api.delete(`/tracking-links/${link.id}`)
      .expect(404)
    expect(await link.getFigures()).toBeDefined()
  })

  it('lists every link once across pages', async () => {
    const { seller } = await setUpLink()
    for (let index = 0; index < 29; index++) await createLink(seller)
    const firstPage = (await seller.api.get('/tracking-links')).body
    const lastPage = (
      await seller.api
        .get('/tracking-links')
        .query({ cursor: firstPage.nextCursor })
    ).body
    expect(
      new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size,
    ).toBe(30)
    expect(lastPage).toMatchObject({ items: { length: 5 }, nextCursor: null })
  })

  it('reuses one link for the status images of a product', async () => {
    const { server, product } = await setUpLink()
    const link = findOrCreateProductLink(server.context, product, 'en')
    expect(findOrCreateProductLink(server.context, product, 'sw').id).toBe(
      link.id,
    )
  })
})
