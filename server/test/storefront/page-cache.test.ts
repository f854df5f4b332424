import { describe, expect, it } from 'vitest'
import { eq } from 'drizzle-orm'
import { discounts } from '../../src/db/schema/promotions.js'
import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import { createSeller } from '../support/sellers.js'
import { insertDiscount, insertProduct } from '../support/shop-data.js'
import { createTestServer } from '../support/test-server.js'

async function setUpShopPage() {
  const server = await createTestServer()
  const { business } = createSeller(server)
  const getPage = (headers = {}) =>
    server.http.get(`/${business.slug}`).set(headers)
  return { server, business, getPage }
}

describe('the page cache', () => {
  it('sends the same page with and without gzip', async () => {
    const { getPage } = await setUpShopPage()
    const compressed = await getPage({ 'Accept-Encoding': 'gzip, br' })
    const plain = await getPage({ 'Accept-Encoding': 'identity' })
    expect(compressed.headers['content-encoding']).toBe('gzip')
    expect(compressed.headers.vary).toContain('Accept-Encoding')
    expect(plain.headers['content-encoding']).toBeUndefined()
    expect(plain.text).toBe(compressed.text)
  })

  it('answers 304 while the page is unchanged', async () => {
    const { getPage } = await setUpShopPage()
    const { etag } = (await getPage()).headers
    expect((await getPage({ 'If-None-Match': etag })).status).toBe(304)
  })

  it('sends the new page after the shop changes', async () => {
    const { server, business, getPage } = await setUpShopPage()
    const { etag } = (await getPage()).headers
    updateBusiness(server.context, business.id, { name: 'Renamed Shop' })
    const response = await getPage({ 'If-None-Match': etag })
    expect(response.text).toContain('Renamed Shop')
  })
})

describe.each([
  ['storefront', ''],
  ['product page', '/p/1'],
])('the cached %s behind a discount link', (_name, pagePath) => {
  async function openDiscountLink() {
    const server = await createTestServer()
    const { business } = createSeller(server, { plan: 'starter' })
    insertProduct(server, business)
    const discount = insertDiscount(server, business)
    const url = `/${business.slug}${pagePath}`
    const getPage = (query = '?code=SAVE10') => server.http.get(url + query)
    const updateDiscount = (changes) =>
      server.context.db
        .update(discounts)
        .set(changes)
        .where(eq(discounts.id, discount.id))
        .run()
    expect((await getPage()).text).toContain('10%')
    return { getPage, updateDiscount }
  }

  it('attaches the code for the next visitor too', async () => {
    const { getPage } = await openDiscountLink()
    expect((await getPage()).headers['set-cookie']).toContainEqual(
      expect.stringContaining('discount=SAVE10'),
    )
  })

  it('keeps the code in the link to the other language', async () => {
    const { getPage } = await openDiscountLink()
    expect((await getPage()).text).toContain('?code=SAVE10&amp;lang=sw')
  })

  it('does not reveal the code to a visitor without the link', async () => {
    const { getPage } = await openDiscountLink()
    expect((await getPage('')).text).not.toContain('SAVE10')
  })

  it("shows the code's new value", async () => {
    const { getPage, updateDiscount } = await openDiscountLink()
    updateDiscount({ value: 25 })
    expect((await getPage()).text).toContain('25%')
  })

  it('stops offering a code that is used up', async () => {
    const { getPage, updateDiscount } = await openDiscountLink()
    updateDiscount({ maxUses: 1, used: 1 })
    expect((await getPage()).text).not.toContain('SAVE10')
  })
})
