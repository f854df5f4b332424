import { gzipSync } from 'node:zlib'
import { describe, expect, it } from 'vitest'
import { postRiderForm, setUpDelivery } from '../support/deliveries.js'
import { setUpSeller } from '../support/sellers.js'

describe('the rider page', () => {
  it('shows the cash, buyer, phone, address, note and items', async () => {
    const { page } = await setUpDelivery({
      buyerPhone: '+254712345678',
      note: 'Call at <the gate>',
    })

    expect(page.heading).toBe('Cash to collect KES 2,000')
    for (const text of [
      'Amina Wanjiru',
      '0712 345 678',
      'Mpaka Road, gate 4',
      'Call at <the gate>',
      '1 × Kitenge wrap dress',
    ])
      expect(page.text).toContain(text)
  })

  it('shows neither a cash field nor fees for a prepaid order', async () => {
    const { page } = await setUpDelivery({ method: 'mpesa' })

    expect(page.heading).toContain('Already paid')
    expect(page.getValue('cash')).toBeUndefined()
    expect(page.text).not.toMatch(/fee|1,930/i)
  })

  it('is not consumed by opening it', async () => {
    const { server, path, getOrder } = await setUpDelivery()

    await server.http
      .get(path)
      .expect(200)
      .expect('Cache-Control', 'private, no-store')

    expect(getOrder().status).toBe('out_for_delivery')
  })

  it('answers 404 for an unknown token', async () => {
    const { server } = await setUpSeller()

    const responses = [
      await server.http.get('/r/unknown'),
      await postRiderForm(server, '/r/unknown', { intent: 'delivered' }),
    ]

    expect(responses.map(({ status }) => status)).toEqual([404, 404])
  })

  it('switches to Swahili', async () => {
    const { rider, path } = await setUpDelivery()

    expect((await rider.openPage(`${path}?lang=sw`)).heading).toBe(
      'Pesa za kupokea KES 2,000',
    )
  })

  it('weighs at most 15 KB compressed, with its styles and scripts', async () => {
    const { server, page } = await setUpDelivery()
    const urls = page
      .$('link[rel=stylesheet], script[src]')
      .toArray()
      .map(({ attribs }) => attribs.href ?? attribs.src ?? '')

    const assets = await Promise.all(
      urls.map(async (url) => (await server.http.get(url).buffer()).text),
    )

    expect(
      [page.html, ...assets].reduce(
        (size, text) => size + gzipSync(text).length,
        0,
      ),
    ).toBeLessThan(15_000)
  })
})
