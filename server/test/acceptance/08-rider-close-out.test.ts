import sharp from 'sharp'
import { expect, it } from 'vitest'
import { createPhoto } from '../support/catalog.js'
import { setUpDelivery } from '../support/deliveries.js'

it('delivers a dispatched cash order from the rider link, stores the photo and closes the link', async () => {
  const { server, seller, order, path, getOrder } = await setUpDelivery()

  await server.http
    .post(path)
    .field({ intent: 'delivered', cash: 'KES 2,000' })
    .attach('photo', await createPhoto(640, 480), 'door.jpg')
    .expect(303)

  expect(getOrder()).toMatchObject({
    status: 'delivered',
    cashCollected: 2_000_00,
  })
  const photo = await seller.api
    .get(`/orders/${order.id}/delivery-photo`)
    .expect(200)
  expect(await sharp(photo.body).metadata()).toMatchObject({
    format: 'jpeg',
    width: 640,
    height: 480,
  })
  await server.http.get(path).expect(410)
})
