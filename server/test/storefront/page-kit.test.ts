import { colord } from 'colord'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { THEMES } from '../../src/db/schema/businesses.js'
import {
  getColorStyle,
  THEME_BACKGROUNDS,
} from '../../src/web/shared/theme-colors.js'
import { insertDeliveryArea, insertProduct } from '../support/shop-data.js'
import { setUpShop } from '../support/storefront.js'

const MARKUP = '"><x-injected onx="1"></title></textarea>{{a}}$t(b)'

describe('markup in text', () => {
  it.each(THEMES)('stays text on every page of the %s theme', async (theme) => {
    const { server, shop, buyer } = await setUpShop({
      theme,
      plan: 'business',
      name: MARKUP,
      headline: MARKUP,
      about: MARKUP,
    })
    const product = insertProduct(server, shop, {
      name: MARKUP,
      description: MARKUP,
      size: MARKUP,
    })
    insertDeliveryArea(server, shop, MARKUP)
    const typedFields = { buyerName: MARKUP, address: MARKUP, note: MARKUP }

    const pages = [
      await buyer.openPage(`/${shop.slug}`),
      await buyer.openPage(
        `/${shop.slug}?q=${encodeURIComponent(MARKUP)}&size=${encodeURIComponent(MARKUP)}`,
      ),
      await buyer.openPage(`/${shop.slug}/p/1`),
      await buyer.addToCart(shop, product),
      await buyer.buyNow(shop, product.variantId, {
        ...typedFields,
        buyerPhone: MARKUP,
        buyerEmail: MARKUP,
        discountCode: MARKUP,
      }),
      await buyer.buyNow(shop, product.variantId, {
        ...typedFields,
        paymentMethod: 'cod',
      }),
    ]

    for (const page of pages) {
      expect(page.$('x-injected, [onx]')).toHaveLength(0)
      expect(page.text).toContain(MARKUP)
    }
  })
})

describe('language', () => {
  it('follows the browser', async () => {
    const { server, shop } = await setUpShop()

    expect(
      (
        await server.http
          .get(`/${shop.slug}`)
          .set('Accept-Language', 'sw-KE,en;q=0.5')
      ).text,
    ).toContain('<html lang="sw"')
  })

  it("keeps the footer's choice on later pages", async () => {
    const { shop, buyer } = await setUpShop()
    const storefront = await buyer.openPage(`/${shop.slug}?size=M`)

    const translatedPage = await buyer.openPage(
      storefront.$('footer a[lang=sw]').attr('href')!,
    )

    expect(translatedPage.url).toBe(`/${shop.slug}?size=M`)
    expect((await buyer.openPage(`/${shop.slug}/cart`)).heading).toBe(
      'Kikapu chako ni tupu',
    )
  })

  it('redirects only within the site', async () => {
    const { server } = await setUpShop()

    expect((await server.http.get('//shop?lang=sw')).headers.location).toBe(
      '/shop',
    )
  })
})

describe('assets and headers', () => {
  it('serves a stylesheet compressed, from an immutable URL', async () => {
    const { server, buyer } = await setUpShop()
    const url = (await buyer.openPage('/'))
      .$('link[rel=stylesheet]')
      .attr('href')!

    const { headers } = await server.http
      .get(url)
      .set('Accept-Encoding', 'gzip')

    expect(url).toMatch(/^\/assets\/kit\.[0-9a-f]{10}\.css$/)
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=31536000, immutable',
    })
  })

  it('allows form redirects to WhatsApp and the card page', async () => {
    const { server, buyer } = await setUpShop()

    const formAction = /form-action ([^;]*)/.exec(
      (await buyer.openPage('/')).headers['content-security-policy']!,
    )?.[1]

    expect(formAction?.split(' ')).toEqual(
      expect.arrayContaining([
        'https://wa.me',
        server.context.providers.card?.checkoutOrigin,
      ]),
    )
  })

  it('answers a malformed path with the 400 page', async () => {
    const { buyer } = await setUpShop()

    expect(await buyer.openPage('/%E0%A4%A')).toMatchObject({
      status: 400,
      heading: "That didn't work",
    })
  })
})

describe('seller colours', () => {
  const hexColor = fc
    .integer({ min: 0, max: 0xffffff })
    .map((value) => `#${value.toString(16).padStart(6, '0')}`)

  it('always give text a contrast of 4.5', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...THEMES),
        hexColor,
        hexColor,
        (theme, primary, accent) => {
          const colors = Object.fromEntries(
            getColorStyle(theme, { primary, accent })
              .split(';')
              .map((declaration) => declaration.split(':')),
          )
          const pairs = [
            [colors['--on-primary'], colors['--primary']],
            [colors['--on-accent'], colors['--accent']],
            [colors['--primary-text'], colors['--primary-tint']],
            [colors['--primary-text'], THEME_BACKGROUNDS[theme].page],
          ]
          for (const [text, background] of pairs)
            expect(colord(text).contrast(background)).toBeGreaterThanOrEqual(
              4.5,
            )
        },
      ),
      { seed: 1, numRuns: 500 },
    )
  })
})
