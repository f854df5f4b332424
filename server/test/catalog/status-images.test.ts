import jsQR from 'jsqr'
import sharp from 'sharp'
import { beforeEach, describe, expect, it } from 'vitest'
import {
  measureText,
  wrapText,
} from '../../src/modules/status-images/text-outlines.js'
import { addProduct, uploadPhoto } from '../support/catalog.js'
import { createSeller, type Seller } from '../support/sellers.js'
import { createTestServer, type TestServer } from '../support/test-server.js'

describe('status images', () => {
  let server: TestServer
  let seller: Seller

  beforeEach(async () => {
    server = await createTestServer()
    seller = createSeller(server, {
      colors: { primary: '#7c3aed', accent: '#f7b738' },
    })
  })

  async function renderImage(productId: string) {
    return sharp(
      (await seller.api.get(`/products/${productId}/status-image`).expect(200))
        .body,
    )
  }

  async function getCaption(productId: string, language = 'en') {
    return (
      await seller.api
        .post(`/products/${productId}/status-caption`)
        .send({ language })
    ).body
  }

  it("is 1080 × 1920 in the shop's colour, also without a photo or a drawable name", async () => {
    const image = await renderImage(
      (await addProduct(seller, { name: '😍' })).id,
    )
    const { data, info } = await image
      .raw()
      .toBuffer({ resolveWithObject: true })
    expect(info).toMatchObject({ width: 1080, height: 1920 })
    expect([...data.subarray(0, 3)]).toEqual(
      [0x7c, 0x3a, 0xed].map((channel) => expect.closeTo(channel, -1)),
    )
  })

  it("has a QR code that decodes to the caption's link at half size", async () => {
    const { id } = await addProduct(seller, {
      name: 'Wanjirũ <b> & '.repeat(5),
      imageIds: [await uploadPhoto(seller, 1600, 900)],
    })
    const pixels = await (
      await renderImage(id)
    )
      .resize(540)
      .ensureAlpha()
      .raw()
      .toBuffer()
    expect(jsQR.default(new Uint8ClampedArray(pixels), 540, 960)?.data).toBe(
      (await getCaption(id)).url,
    )
  })

  it('uses one tracking link, which opens the product', async () => {
    const product = await addProduct(seller)
    const { url } = await getCaption(product.id)
    expect((await getCaption(product.id)).url).toBe(url)
    const { headers } = await server.http.get(new URL(url).pathname)
    expect(headers.location).toContain(new URL(product.url).pathname)
  })

  it('writes the caption in the requested language', async () => {
    const { url, caption } = await getCaption(
      (await addProduct(seller, { name: 'Kofia' })).id,
      'sw',
    )
    expect(caption).toBe(`Kofia, KES 1,500. Agiza hapa: ${url}`)
  })

  it("answers 404 for another business's product", async () => {
    const { id } = await addProduct(createSeller(server))
    await seller.api.get(`/products/${id}/status-image`).expect(404)
  })
})

describe('wrapText', () => {
  const style = { weight: 'medium', size: 40, color: '#000' } as const

  it('ends the last line with an ellipsis within maxWidth', () => {
    const lines = wrapText('Kitenge wrap dress '.repeat(4), style, 400, 2)
    expect(lines).toEqual([expect.any(String), expect.stringMatching(/…$/)])
    expect(
      Math.max(...lines.map((line) => measureText(line, style))),
    ).toBeLessThanOrEqual(400)
  })

  it.each(['የሐበሻ ቀሚስ', 'عباية Dubai 2', 'ශ්\u200Dරී ලංකා'])(
    'keeps the letters of %s',
    (text) => {
      expect(wrapText(text, style, 900, 2)).toEqual([text])
    },
  )

  it('keeps a vowel sign with its letter before the ellipsis', () => {
    expect(wrapText('કી'.repeat(40), style, 400, 1)).toEqual([
      expect.stringMatching(/^(?:કી)+…$/),
    ])
  })

  it('replaces styled letters with plain ones', () => {
    expect(wrapText('𝓩𝓾𝓻𝓲', style, 900, 2)).toEqual(['Zuri'])
  })

  it('keeps accents and drops emoji', () => {
    expect(wrapText('Wanjirũ 😍 Ɔdɛ', style, 900, 2)).toEqual(['Wanjirũ Ɔdɛ'])
  })
})
