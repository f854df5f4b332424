import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { uploadPhoto } from '../support/catalog.js'
import { createMember, createSeller } from '../support/sellers.js'
import { setUpShop } from '../support/storefront.js'

const DESIGN = {
  theme: 'bold',
  colors: { primary: '#123456', accent: '#FFCC00' },
  headline: 'Fresh on Friday',
  about: 'From Ngara.',
  logoImageId: null,
  bannerImageId: null,
}
const DRAFT = {
  theme: 'market',
  primary: '#123456',
  accent: '#ffcc00',
  headline: 'Draft headline',
  about: '',
}

describe('site design', () => {
  it('publishes on save', async () => {
    const { seller, shop, buyer } = await setUpShop()
    const logoImageId = await uploadPhoto(seller)

    await seller.api
      .put('/site')
      .send({ ...DESIGN, logoImageId })
      .expect(200)

    const page = await buyer.openPage(`/${shop.slug}`)
    expect(page.heading).toBe('Fresh on Friday')
    expect(page.$('html').attr()).toMatchObject({
      class: 'theme-bold',
      style: expect.stringContaining('#ffcc00'),
    })
    expect(page.$('img.logo').attr('src')).toContain(logoImageId)
  })

  it('refuses a colour that is not a hex value', async () => {
    const { seller } = await setUpShop()

    const response = await seller.api
      .put('/site')
      .send({ ...DESIGN, colors: { primary: 'red;x:y', accent: '#ffcc00' } })

    expect(response.body.details.fields).toEqual({
      'colors.primary': 'invalid_color',
    })
  })

  it("refuses a missing image and another shop's image", async () => {
    const { server, seller } = await setUpShop()

    for (const bannerImageId of [
      randomUUID(),
      await uploadPhoto(createSeller(server)),
    ]) {
      const response = await seller.api
        .put('/site')
        .send({ ...DESIGN, bannerImageId })
      expect(response.body.details.fields).toEqual({
        bannerImageId: 'image_missing',
      })
    }
  })

  it('previews a draft without publishing it', async () => {
    const { seller, shop, buyer } = await setUpShop()

    const { html } = (await seller.api.get('/site/preview').query(DRAFT)).body

    expect(html).toContain('class="theme-market"')
    expect(html).toContain('Draft headline')
    expect((await buyer.openPage(`/${shop.slug}`)).html).not.toContain(
      'Draft headline',
    )
  })

  it('is closed to the Orders role', async () => {
    const { server, shop } = await setUpShop({ plan: 'business' })
    const { api } = createMember(server, shop, 'orders')

    const responses = [
      await api.put('/site').send(DESIGN),
      await api.get('/site/preview').query(DRAFT),
      await api
        .put('/settings')
        .send({ name: 'Mine', whatsappNumber: '0712345678' }),
    ]

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403])
  })
})

describe('business settings', () => {
  it("changes the site's name and WhatsApp link", async () => {
    const { seller, shop, buyer } = await setUpShop()

    await seller.api
      .put('/settings')
      .send({ name: " Ng'ang'a Wear ", whatsappNumber: '0712 345 678' })
      .expect(200)

    const page = await buyer.openPage(`/${shop.slug}`)
    expect(page.getTexts('.brand-name')).toEqual(["Ng'ang'a Wear"])
    expect(page.html).toContain('https://wa.me/254712345678')
  })

  it('refuses an incomplete number', async () => {
    const { seller } = await setUpShop()

    const response = await seller.api
      .put('/settings')
      .send({ name: 'Zuri', whatsappNumber: '0712' })

    expect(response.body.details.fields).toEqual({
      whatsappNumber: 'invalid_phone',
    })
  })
})
