import { describe, expect, it } from 'vitest'
import { HOUR_MS } from '../../src/lib/dates.js'
import {
  getRiderPath,
  MUSA,
  placeConfirmedOrder,
  postRiderForm,
  setUpDelivery,
} from '../support/deliveries.js'
import { listTexts } from '../support/messages.js'
import { setUpSeller } from '../support/sellers.js'

describe('Change rider', () => {
  it('revokes the old link', async () => {
    const { seller, order, path, rider } = await setUpDelivery()

    await seller.api
      .post(`/orders/${order.id}/change-rider`)
      .send(MUSA)
      .expect(204)

    expect(await rider.openPage(path)).toMatchObject({
      status: 410,
      heading: 'This link no longer works',
    })
  })

  it('texts a working link to the new rider', async () => {
    const { server, seller, order } = await setUpDelivery()

    await seller.api.post(`/orders/${order.id}/change-rider`).send(MUSA)

    const newPath = await getRiderPath(seller, order)
    expect(await listTexts(server, '+254700000013')).toEqual([
      expect.stringContaining(newPath),
    ])
    await server.http.get(newPath).expect(200)
  })

  it('tells the buyer who is coming now', async () => {
    const { server, seller, order } = await setUpDelivery()

    await seller.api.post(`/orders/${order.id}/change-rider`).send(MUSA)

    expect((await listTexts(server, order.buyerPhone)).at(-1)).toContain(
      'is now coming with Musa, 0700000013',
    )
  })

  it('stops the old rider from closing the order', async () => {
    const { server, seller, order, path, getOrder } = await setUpDelivery()
    await seller.api.post(`/orders/${order.id}/change-rider`).send(MUSA)

    await postRiderForm(server, path, {
      intent: 'delivered',
      cash: '2000',
    }).expect(410)

    expect(getOrder().status).toBe('out_for_delivery')
  })

  it('refuses an order that is not out', async () => {
    const { server, seller } = await setUpSeller()
    const order = await placeConfirmedOrder(server, seller)

    const response = await seller.api
      .post(`/orders/${order.id}/change-rider`)
      .send(MUSA)

    expect(response.body.code).toBe('invalid_order_status')
  })

  it('drops the failed text with the old link from Needs action', async () => {
    const { server, seller, order, getOrder } = await setUpDelivery()
    server.sms.setMode('down')
    for (let runCount = 0; runCount < 12; runCount++)
      await server.runJobs(HOUR_MS)
    expect(getOrder().actionReason).toBe('message_failed')

    await seller.api.post(`/orders/${order.id}/change-rider`).send(MUSA)

    expect(getOrder().actionReason).toBeNull()
  })

  it('limits the texts for one order, for an hour', async () => {
    const { server, seller, order } = await setUpDelivery()
    const changeRider = () =>
      seller.api.post(`/orders/${order.id}/change-rider`).send(MUSA)
    for (let changeCount = 0; changeCount < 5; changeCount++)
      await changeRider().expect(204)

    expect((await changeRider()).body.code).toBe('rate_limited')
    server.clock.advance(HOUR_MS)
    await changeRider().expect(204)
  })
})
