import { describe, expect, it } from 'vitest'
import {
  dispatchOrder,
  MUSA,
  postRiderForm,
  setUpDelivery,
} from '../support/deliveries.js'

async function setUpFailedDelivery() {
  const delivery = await setUpDelivery()
  await postRiderForm(delivery.server, delivery.path, {
    intent: 'failed',
    reason: 'unreachable',
  }).expect(303)
  return delivery
}

describe('Send again', () => {
  it('puts the order out for delivery and clears its failure', async () => {
    const { seller, order, getOrder } = await setUpFailedDelivery()

    await dispatchOrder(seller, order, MUSA)

    expect(getOrder()).toMatchObject({
      status: 'out_for_delivery',
      riderName: 'Musa',
      deliveryFailureReason: null,
      actionReason: null,
    })
  })

  it('issues a new link and keeps the first one closed', async () => {
    const { server, seller, order, path } = await setUpFailedDelivery()

    const newPath = await dispatchOrder(seller, order, MUSA)

    await server.http.get(newPath).expect(200)
    await server.http.get(path).expect(410)
  })
})
