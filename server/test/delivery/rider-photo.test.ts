import { describe, expect, it } from 'vitest'
import { createPhoto } from '../support/catalog.js'
import { setUpDelivery } from '../support/deliveries.js'

describe('the delivery photo', () => {
  it.each([
    ['is no image', Buffer.from('not a photo'), 415, 'photo we can read'],
    ['is too large', Buffer.alloc(16 * 1024 * 1024), 413, 'photo is too big'],
  ])(
    'keeps the form and the link when the file %s',
    async (_cause, file, status, message) => {
      const { server, path, getOrder } = await setUpDelivery()

      const { text } = await server.http
        .post(path)
        .field({ intent: 'delivered', cash: '1,800' })
        .attach('photo', file, 'door.jpg')
        .expect(status)

      expect(text).toContain(message)
      expect(text).toContain('value="1,800"')
      expect(getOrder().status).toBe('out_for_delivery')
    },
  )

  it('is served only to members', async () => {
    const { server, seller, order, path, getOrder } = await setUpDelivery()
    await server.http
      .post(path)
      .field({ intent: 'delivered', cash: '2000' })
      .attach('photo', await createPhoto(), 'door.jpg')

    const responses = [
      await server.http.get(`/media/${getOrder().proofImageId}/320.webp`),
      await server.http.get(
        `/businesses/${seller.business.id}/orders/${order.id}/delivery-photo`,
      ),
    ]

    expect(responses.map(({ status }) => status)).toEqual([404, 401])
  })
})
