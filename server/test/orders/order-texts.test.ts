import { describe, expect, it } from 'vitest'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/dates.js'
import { requestDoorPayment } from '../../src/modules/delivery/rider-visit.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import {
  dispatchOrder,
  MUSA,
  placeConfirmedOrder,
  postRiderForm,
} from '../support/deliveries.js'
import { failQueuedTexts, listTexts } from '../support/messages.js'
import { placeOrder, placePaidOrder, reloadOrder } from '../support/orders.js'
import { setUpSeller } from '../support/sellers.js'
import { insertDiscount, insertProduct } from '../support/shop-data.js'

/** The dispatch texts have failed once and await a retry. */
async function setUpDelayedDispatch() {
  const { server, seller } = await setUpSeller()
  const order = await placeConfirmedOrder(server, seller)
  const riderPath = await dispatchOrder(seller, order)
  server.sms.setMode('down')
  await server.drainOutbox()
  server.sms.setMode('up')
  return { server, seller, order, riderPath }
}

describe('a delayed dispatch text', () => {
  it('is sent while the delivery is unchanged', async () => {
    const { server } = await setUpDelayedDispatch()
    await server.runJobs(MINUTE_MS)
    expect(server.sms.messages).toHaveLength(2)
  })

  it('is dropped after the rider changes', async () => {
    const { server, seller, order } = await setUpDelayedDispatch()
    await seller.api
      .post(`/orders/${order.id}/change-rider`)
      .send(MUSA)
      .expect(204)
    await server.runJobs(MINUTE_MS)
    expect(await listTexts(server, order.buyerPhone)).toEqual([
      expect.stringContaining('Musa'),
    ])
  })

  it('is dropped after delivery', async () => {
    const { server, riderPath } = await setUpDelayedDispatch()
    await postRiderForm(server, riderPath, {
      intent: 'delivered',
      cash: '2000',
    }).expect(303)
    await server.runJobs(MINUTE_MS)
    expect(server.sms.messages).toEqual([])
  })

  it('asks for no cash after a payment at the door', async () => {
    const { server, order, riderPath } = await setUpDelayedDispatch()
    await requestDoorPayment(
      server.context,
      riderPath.replace('/r/', ''),
      order.buyerPhone,
    )
    await server.mpesa.pay()
    await server.runJobs(MINUTE_MS)
    expect(server.sms.messages).toEqual([])
  })
})

describe('a failed pay-link text', () => {
  it('leaves Needs action when the order is paid', async () => {
    const { server, seller } = await setUpSeller()
    const order = await placeOrder(server, seller.business)
    await seller.api
      .post(`/orders/${order.id}/pay-link`)
      .send({ channel: 'sms' })
      .expect(200)
    await failQueuedTexts(server)
    await server.mpesa.pay()
    expect(reloadOrder(server, order).actionReason).toBeNull()
  })
})

describe('an unpaid order whose discount is used up', () => {
  async function setUpUsedDiscount() {
    const { server, seller } = await setUpSeller({ plan: 'business' })
    const { code } = insertDiscount(server, seller.business, { maxUses: 1 })
    const order = await placeOrder(server, seller.business, {
      discountCode: code,
    })
    await server.mpesa.fail()
    await placePaidOrder(server, seller.business, { discountCode: code })
    return { server, seller, order }
  }

  it('gets no reminder, since its page would refuse the payment', async () => {
    const { server } = await setUpUsedDiscount()
    await server.runJobs(HOUR_MS)
    expect(server.sms.messages).toEqual([])
  })

  it('refuses Send pay link with the reason', async () => {
    const { seller, order } = await setUpUsedDiscount()
    const { body } = await seller.api
      .post(`/orders/${order.id}/pay-link`)
      .send({ channel: 'sms' })
    expect(body.code).toBe('discount_unavailable')
  })
})

describe('automatic texts to one buyer', () => {
  const buyerPhone = '+254712345678'

  it('stop after six cancellations in a day, which still succeed', async () => {
    const { server, seller } = await setUpSeller()
    for (let orderIndex = 0; orderIndex < 7; orderIndex++) {
      const order = await placeOrder(server, seller.business, {
        method: 'cod',
        buyerPhone,
      })
      await seller.api.post(`/orders/${order.id}/cancel`).expect(204)
    }
    expect(await listTexts(server, buyerPhone)).toHaveLength(6)
  })

  it('stop after six reminders in a day', async () => {
    const { server, seller } = await setUpSeller({ plan: 'business' })
    for (let orderIndex = 0; orderIndex < 7; orderIndex++)
      await placeOrder(server, seller.business, { method: 'card', buyerPhone })
    await server.runJobs(HOUR_MS)
    expect(await listTexts(server, buyerPhone)).toHaveLength(6)
  })
})

describe("a shop's cancellation texts", () => {
  /** The shop has cancelled 200 cash orders, each from another phone. */
  async function setUpReachedLimit() {
    const { server, seller } = await setUpSeller()
    const { variantId } = insertProduct(server, seller.business)
    async function cancelCashOrder() {
      const { id } = await placeConfirmedOrder(server, seller, { variantId })
      return cancelOrder(server.context, id, seller.actor)
    }
    for (let orderIndex = 0; orderIndex < 200; orderIndex++)
      await cancelCashOrder()
    return { server, seller, cancelCashOrder }
  }

  it('stop after 200 in a day, and the cancellation still succeeds', async () => {
    const { server, cancelCashOrder } = await setUpReachedLimit()

    const order = await cancelCashOrder()

    expect(order.status).toBe('cancelled')
    expect(await listTexts(server, order.buyerPhone)).toEqual([])
    expect(server.sms.messages).toHaveLength(200)
  })

  it('resume after a day', async () => {
    const { server, cancelCashOrder } = await setUpReachedLimit()
    server.clock.advance(DAY_MS)

    const order = await cancelCashOrder()

    expect(await listTexts(server, order.buyerPhone)).toEqual([
      expect.stringContaining('was cancelled'),
    ])
  })

  it('do not limit the text about a refund', async () => {
    const { server, seller } = await setUpReachedLimit()
    const order = await placePaidOrder(server, seller.business)

    cancelOrder(server.context, order.id, seller.actor)

    expect(await listTexts(server, order.buyerPhone)).toEqual([
      expect.stringContaining('KES 2,000'),
    ])
  })
})
