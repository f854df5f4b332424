import { describe, expect, it } from 'vitest'
import { subscribers } from '../../src/db/schema/email-marketing.js'
import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import { createSeller } from '../support/sellers.js'
import { insertDeliveryArea, insertProduct } from '../support/shop-data.js'
import { setUpShop } from '../support/storefront.js'

describe('product list', () => {
  it('lists the newest product first and sold-out products last', async () => {
    const { server, shop, buyer } = await setUpShop()
    insertProduct(server, shop, { name: 'Old' })
    insertProduct(server, shop, { name: 'New' })
    insertProduct(server, shop, { name: 'Sold', stock: 0 })

    expect(
      (await buyer.openPage(`/${shop.slug}`)).getTexts('.card-name'),
    ).toEqual(['New', 'Old', 'Sold'])
  })

  it("omits hidden, archived and other shops' products", async () => {
    const { server, shop, buyer } = await setUpShop()
    insertProduct(server, shop, { active: false })
    insertProduct(server, shop, { archivedAt: 1 })
    insertProduct(server, createSeller(server).business)

    expect((await buyer.openPage(`/${shop.slug}`)).text).toContain(
      'New items are on the way',
    )
  })

  it('continues on a second page after 24 products', async () => {
    const { server, shop, buyer } = await setUpShop()
    for (let number = 1; number <= 25; number++)
      insertProduct(server, shop, { name: `Item ${number}` })

    const firstPage = await buyer.openPage(`/${shop.slug}`)
    const secondPage = await buyer.openPage(
      firstPage.$('[rel=next]').attr('href')!,
    )

    expect(firstPage.getTexts('.card-name')).toHaveLength(24)
    expect(secondPage.getTexts('.card-name')).toEqual(['Item 1'])
  })

  it('filters by a size that is in stock, in any letter case', async () => {
    const { server, shop, buyer } = await setUpShop()
    insertProduct(server, shop, { name: 'Medium', size: 'M' })
    insertProduct(server, shop, { name: 'Medium, sold', size: 'M', stock: 0 })
    insertProduct(server, shop, { name: 'Large', size: 'L' })

    expect(
      (await buyer.openPage(`/${shop.slug}?size=m`)).getTexts('.card-name'),
    ).toEqual(['Medium'])
  })

  it('offers sizes from small to large, then numbers', async () => {
    const { server, shop, buyer } = await setUpShop()
    for (const size of ['XL', '40', 'S', '8', 'M'])
      insertProduct(server, shop, { size })

    expect((await buyer.openPage(`/${shop.slug}`)).getTexts('.tabs a')).toEqual(
      ['All sizes', 'S', 'M', 'XL', '8', '40'],
    )
  })

  it.each([
    'page=abc',
    'page=-1',
    'page=1e99',
    'q=a&q=b',
    'size[]=1',
    'q=%E0%A4%A',
    'code=a&code=b',
  ])('opens the shop despite ?%s', async (query) => {
    const { shop, buyer } = await setUpShop()

    expect((await buyer.openPage(`/${shop.slug}?${query}`)).status).toBe(200)
  })
})

describe('search', () => {
  it.each([
    ['wanjiru', 'Wanjirũ’s wrap dress'],
    [' DRESS  wrap ', 'Wanjirũ’s wrap dress'],
    ['2', 'Kiondo 100%'],
    ['No. 2', 'Kiondo 100%'],
    ['#2', 'Kiondo 100%'],
    ['%', 'Kiondo 100%'],
  ])('finds %j', async (query, expectedName) => {
    const { server, shop, buyer } = await setUpShop()
    insertProduct(server, shop, { name: 'Wanjirũ’s wrap dress' })
    insertProduct(server, shop, { name: 'Kiondo 100%' })

    const page = await buyer.openPage(
      `/${shop.slug}?q=${encodeURIComponent(query)}`,
    )

    expect(page.getTexts('.card-name')).toEqual([expectedName])
  })

  it('ranks the product with that item number above names that contain it', async () => {
    const { server, shop, buyer } = await setUpShop()
    insertProduct(server, shop, { name: 'Scarf' })
    insertProduct(server, shop, { name: 'Set of 12' })

    expect(
      (await buyer.openPage(`/${shop.slug}?q=1`)).getTexts('.card-name'),
    ).toEqual(['Scarf', 'Set of 12'])
  })

  it('repeats a query that matches nothing', async () => {
    const { shop, buyer } = await setUpShop()

    expect((await buyer.openPage(`/${shop.slug}?q=boots`)).text).toContain(
      'Nothing matches “boots”',
    )
  })
})

describe('page cache', () => {
  it('shows a product that was added after the page was cached', async () => {
    const { server, shop, buyer } = await setUpShop()
    await buyer.openPage(`/${shop.slug}`)
    insertProduct(server, shop, { name: 'Kiondo' })

    expect(
      (await buyer.openPage(`/${shop.slug}`)).getTexts('.card-name'),
    ).toEqual(['Kiondo'])
  })

  it('shows a new delivery price', async () => {
    const { server, shop, buyer } = await setUpShop()
    await buyer.openPage(`/${shop.slug}`)
    insertDeliveryArea(server, shop, 'Westlands', 300_00)

    expect(
      (await buyer.openPage(`/${shop.slug}`)).getTexts('.delivery-prices div'),
    ).toEqual(['WestlandsKES 300'])
  })

  it('shows a new headline', async () => {
    const { server, shop, buyer } = await setUpShop()
    await buyer.openPage(`/${shop.slug}`)
    updateBusiness(server.context, shop.id, { headline: 'Fresh on Friday' })

    expect((await buyer.openPage(`/${shop.slug}`)).heading).toBe(
      'Fresh on Friday',
    )
  })

  it('shows the stock that a sale left', async () => {
    const { server, shop, buyer } = await setUpShop()
    const { variantId } = insertProduct(server, shop, { stock: 2 })
    await buyer.openPage(`/${shop.slug}`)
    await buyer.buyNow(shop, variantId, { paymentMethod: 'cod' })

    expect(
      (await buyer.openPage(`/${shop.slug}`)).getTexts('.card-detail'),
    ).toEqual(['Last one'])
  })

  it("does not show one buyer's cart count to another", async () => {
    const { server, shop, buyer } = await setUpShop()
    await buyer.addToCart(shop, insertProduct(server, shop))

    expect((await buyer.openPage(`/${shop.slug}`)).getTexts('.count')).toEqual([
      '1',
    ])
    expect((await server.http.get(`/${shop.slug}`)).text).not.toContain(
      'class="count"',
    )
  })
})

describe('email list', () => {
  it('adds a subscriber and confirms it', async () => {
    const { server, shop, buyer } = await setUpShop()

    const page = await buyer.submitForm(
      await buyer.openPage(`/${shop.slug}`),
      '#subscribe form',
      { email: ' Amina@Example.com ' },
    )

    expect(page.text).toContain("You're on the list")
    expect(server.context.db.select().from(subscribers).all()).toMatchObject([
      { email: 'amina@example.com', source: 'site' },
    ])
  })

  it('keeps an invalid address beside its error', async () => {
    const { shop, buyer } = await setUpShop()

    const page = await buyer.submitForm(
      await buyer.openPage(`/${shop.slug}`),
      '#subscribe form',
      { email: 'amina@' },
    )

    expect(page.getValue('email')).toBe('amina@')
    expect(page.getFieldError('email')).toBe(
      'Enter an email like amina@example.com.',
    )
  })
})

describe('shop address', () => {
  it('redirects an uppercase slug to the shop', async () => {
    const { shop, buyer } = await setUpShop()

    expect(
      (await buyer.openPage(`/${shop.slug.toUpperCase()}?size=M`)).url,
    ).toBe(`/${shop.slug}?size=M`)
  })

  it.each(['', '/p/1', '/cart', '/checkout'])(
    'says at %j that a suspended shop is closed',
    async (path) => {
      const { shop, buyer } = await setUpShop({ suspendedAt: 1 })

      expect(await buyer.openPage(`/${shop.slug}${path}`)).toMatchObject({
        status: 403,
        heading: 'This shop is closed for now',
      })
    },
  )

  it('answers 404 for a deleted shop', async () => {
    const { shop, buyer } = await setUpShop({ deletedAt: 1 })

    expect((await buyer.openPage(`/${shop.slug}`)).status).toBe(404)
  })
})
