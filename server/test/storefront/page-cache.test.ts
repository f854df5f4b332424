import { describe, expect, it } from 'vitest'
import { eq, getTableColumns } from 'drizzle-orm'
import { variants } from '../../src/db/schema/catalog.js'
import { discounts } from '../../src/db/schema/promotions.js'
import { runTransaction } from '../../src/db/transaction.js'
import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import { setStock } from '../../src/modules/inventory/stock.js'
import { findShop } from '../../src/modules/storefront/shops.js'
import { createSeller } from '../support/sellers.js'
import {
  getStock,
  insertDiscount,
  insertProduct,
} from '../support/shop-data.js'
import { setUpCheckout, setUpShop } from '../support/storefront.js'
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

describe('the page cache of a shop that sells', () => {
  const getVersion = (server, shop) =>
    findShop(server.context, shop.slug).storefrontVersion

  it("keeps the shop's pages after a sale that leaves more than one unit", async () => {
    const { server, shop, buyer, variantId } = await setUpCheckout()
    const versionBefore = getVersion(server, shop)
    await buyer.buyNow(shop, variantId, { paymentMethod: 'cod' })
    expect(getStock(server, variantId)).toBe(4)
    expect(getVersion(server, shop)).toBe(versionBefore)
  })

  it.each([
    ['storefront', ''],
    ["product's page", '/p/1'],
    ["related product's page", '/p/2'],
  ])('serves a current %s at every stock level', async (_name, pagePath) => {
    const { server, shop } = await setUpShop()
    const { context } = server
    const { variantId } = insertProduct(server, shop, { stock: 12 })
    insertProduct(server, shop)
    const getHtml = async () =>
      (await server.http.get(`/${shop.slug}${pagePath}`).expect(200)).text
    await getHtml()
    for (const stock of [11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0, 1, 2, 0, 12]) {
      const variant = context.db
        .select()
        .from(variants)
        .where(eq(variants.id, variantId))
        .get()
      runTransaction(context, () => setStock(context, variant, stock))
      const htmlAfterChange = await getHtml()
      // Any write to the business invalidates all of its pages.
      updateBusiness(context, shop.id, { name: shop.name })
      expect(htmlAfterChange, `stock ${stock}`).toBe(await getHtml())
    }
  })

  it('is invalidated by a write to any variant column other than stock', async () => {
    const { server, shop } = await setUpCheckout()
    const ignoredColumns = Object.entries(getTableColumns(variants))
      .filter(([name, column]) => {
        const versionBefore = getVersion(server, shop)
        server.context.db
          .update(variants)
          .set({ [name]: column })
          .run()
        return getVersion(server, shop) === versionBefore
      })
      .map(([name]) => name)
    expect(ignoredColumns).toEqual(['stock'])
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
