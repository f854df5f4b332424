import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { variants } from '../../src/db/schema/catalog.js'
import { insertProduct } from '../support/shop-data.js'
import { setUpShop } from '../support/storefront.js'

describe('product page', () => {
  it('has link-preview tags with a canonical URL and a JPEG', async () => {
    const { server, shop, buyer } = await setUpShop()
    insertProduct(server, shop, {
      photos: ['cover'],
      description: 'Cotton,\nhand made',
    })

    const { $ } = await buyer.openPage(`/${shop.slug}/p/1?fbclid=abc`)

    const getTag = (name: string) =>
      $(`head meta[property="og:${name}"]`).attr('content')
    expect(['title', 'description', 'url', 'image'].map(getTag)).toEqual([
      'Kitenge wrap dress',
      'KES 2,000 · Cotton, hand made',
      `${server.url}/${shop.slug}/p/1`,
      `${server.url}/media/cover/preview.jpg`,
    ])
  })

  it('keeps a sold-out size visible and disabled', async () => {
    const { server, shop, buyer } = await setUpShop()
    const product = insertProduct(server, shop, { size: 'M' })
    server.context.db
      .insert(variants)
      .values({
        id: randomUUID(),
        productId: product.id,
        size: 'L',
        stock: 0,
        position: 1,
      })
      .run()

    const page = await buyer.openPage(`/${shop.slug}/p/1`)

    expect(page.getTexts('.pill input:checked + .chip')).toEqual(['M'])
    expect(page.getTexts('.pill input:disabled + .chip')).toEqual(['L'])
  })

  it('links to WhatsApp with the item in the message', async () => {
    const { server, shop, buyer } = await setUpShop()
    insertProduct(server, shop)

    const url = new URL(
      (await buyer.openPage(`/${shop.slug}/p/1`))
        .$('.product-facts a')
        .attr('href')!,
    )

    expect(url.pathname).toBe('/254700000001')
    expect(url.searchParams.get('text')).toContain('Kitenge wrap dress (No. 1)')
  })

  it('shows in-stock items below a sold-out one', async () => {
    const { server, shop, buyer } = await setUpShop()
    insertProduct(server, shop, { stock: 0 })
    insertProduct(server, shop, { name: 'Kiondo' })
    insertProduct(server, shop, { name: 'Scarf', stock: 0 })

    expect(
      (await buyer.openPage(`/${shop.slug}/p/1`)).getTexts('.card-name'),
    ).toEqual(['Kiondo'])
  })

  it.each([{ archivedAt: 1 }, { active: false }])(
    'says that a product with %j is gone, and shows others',
    async (overrides) => {
      const { server, shop, buyer } = await setUpShop()
      insertProduct(server, shop, overrides)
      insertProduct(server, shop, { name: 'Kiondo' })

      const page = await buyer.openPage(`/${shop.slug}/p/1`)

      expect(page).toMatchObject({ status: 410, heading: 'This item is gone' })
      expect(page.getTexts('.card-name')).toEqual(['Kiondo'])
    },
  )

  it.each(['99', 'abc', '1e999'])(
    "answers 404 with the shop's name for item %s",
    async (itemNumber) => {
      const { shop, buyer } = await setUpShop()

      const page = await buyer.openPage(`/${shop.slug}/p/${itemNumber}`)

      expect(page.status).toBe(404)
      expect(page.getTexts('.brand-name')).toEqual(['Zuri Threads'])
    },
  )
})

describe('restock form', () => {
  it('is absent below the Business plan', async () => {
    const { server, shop, buyer } = await setUpShop({ plan: 'starter' })
    insertProduct(server, shop, { stock: 0 })

    expect(
      (await buyer.openPage(`/${shop.slug}/p/1`)).$('#restock'),
    ).toHaveLength(0)
  })

  it('confirms a request', async () => {
    const { server, shop, buyer } = await setUpShop({ plan: 'business' })
    insertProduct(server, shop, { stock: 0 })

    const page = await buyer.submitForm(
      await buyer.openPage(`/${shop.slug}/p/1`),
      '#restock form',
      { email: 'amina@example.com' },
    )

    expect(page.text).toContain("We'll email you when it's back")
  })

  it('keeps an invalid address beside its error', async () => {
    const { server, shop, buyer } = await setUpShop({ plan: 'business' })
    insertProduct(server, shop, { stock: 0 })

    const page = await buyer.submitForm(
      await buyer.openPage(`/${shop.slug}/p/1`),
      '#restock form',
      { email: 'amina' },
    )

    expect(page.getValue('email')).toBe('amina')
    expect(page.getFieldError('email')).toContain('Enter an email')
  })
})
