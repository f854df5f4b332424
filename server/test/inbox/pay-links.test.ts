import { describe, expect, it } from 'vitest'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/dates.js'
import { startOrderPayment } from '../../src/modules/checkout/order-payment.js'
import type { PlanId } from '../../src/db/schema/businesses.js'
import { loseCallback, setUpInbox } from '../support/inbox.js'
import { failQueuedTexts } from '../support/messages.js'
import { placeOrder } from '../support/orders.js'
import { insertProduct } from '../support/shop-data.js'

async function setUpUnpaidOrder(plan: PlanId = 'business') {
  const inbox = await setUpInbox({ plan })
  const { server, business, api } = inbox
  const { variantId } = insertProduct(server, business, { stock: 1 })
  const order = await placeOrder(server, business, { variantId })
  await server.mpesa.fail()
  return {
    ...inbox,
    order,
    sendPayLink: (channel = 'sms') =>
      api.post(`/orders/${order.id}/pay-link`).send({ channel }),
    sellLastUnit: () =>
      placeOrder(server, business, { variantId, method: 'cod' }),
    startPayment: () =>
      startOrderPayment(server.context, order.id, {
        method: 'mpesa',
        phone: order.buyerPhone,
      }),
  }
}

describe('Send pay link', () => {
  it('texts the total and the link', async () => {
    const { server, order, sendPayLink } = await setUpUnpaidOrder('free')
    await sendPayLink().expect(200)
    await server.drainOutbox()
    expect(server.sms.messages).toMatchObject([
      {
        to: order.buyerPhone,
        encoding: 'gsm7',
        text: `Zuri Threads: your order #1001 comes to KES 2,000. Pay here: ${server.url}/o/${order.token}`,
      },
    ])
  })

  it('returns a WhatsApp URL and sends no text', async () => {
    const { server, order, sendPayLink } = await setUpUnpaidOrder()
    const { body } = await sendPayLink('whatsapp')
    await server.drainOutbox()
    expect(body.whatsappUrl).toContain(order.token)
    expect(server.sms.messages).toEqual([])
  })

  it('refuses a fourth text to one buyer within an hour', async () => {
    const { sendPayLink } = await setUpUnpaidOrder()
    for (let index = 0; index < 3; index++) await sendPayLink().expect(200)
    await sendPayLink().expect(429)
  })

  it('refuses when the items are gone', async () => {
    const { sendPayLink, sellLastUnit } = await setUpUnpaidOrder()
    await sellLastUnit()
    expect((await sendPayLink()).body.code).toBe('out_of_stock')
  })

  it('drops a queued text once the order is cancelled', async () => {
    const { server, api, order, sendPayLink } = await setUpUnpaidOrder()
    await sendPayLink()
    await api.post(`/orders/${order.id}/cancel`)
    await server.drainOutbox()
    expect(server.sms.messages).toEqual([])
  })

  it('raises message_failed after the last retry', async () => {
    const { server, order, sendPayLink, getDetail } = await setUpUnpaidOrder()
    await sendPayLink()
    await failQueuedTexts(server)
    expect((await getDetail(order)).reason).toBe('message_failed')
  })
})

describe('automatic pay-link texts', () => {
  it('are sent at 1 and 24 hours, and never a third time', async () => {
    const { server } = await setUpUnpaidOrder()
    const textCounts = []
    for (const durationMs of [
      59 * MINUTE_MS,
      MINUTE_MS,
      0,
      22 * HOUR_MS,
      HOUR_MS,
      DAY_MS,
    ]) {
      await server.runJobs(durationMs)
      textCounts.push(server.sms.messages.length)
    }
    expect(textCounts).toEqual([0, 1, 1, 1, 2, 2])
  })

  it('do not count a manual send', async () => {
    const { server, sendPayLink } = await setUpUnpaidOrder()
    await sendPayLink()
    await server.runJobs(HOUR_MS)
    await server.runJobs(DAY_MS)
    expect(server.sms.messages).toHaveLength(3)
  })

  it.each([
    [30, 1],
    [73, 0],
  ])(
    'after %i hours of downtime have a count of %i',
    async (hourCount, expectedCount) => {
      const { server } = await setUpUnpaidOrder()
      await server.runJobs(hourCount * HOUR_MS)
      await server.runJobs(MINUTE_MS)
      expect(server.sms.messages).toHaveLength(expectedCount)
    },
  )

  it.each([
    ['free', 0],
    ['starter', 0],
    ['pro', 1],
  ] as const)(
    'on the %s plan have a count of %i after an hour',
    async (plan, expectedCount) => {
      const { server } = await setUpUnpaidOrder(plan)
      await server.runJobs(HOUR_MS)
      expect(server.sms.messages).toHaveLength(expectedCount)
    },
  )

  it('skip an order whose items are gone', async () => {
    const { server, sellLastUnit } = await setUpUnpaidOrder()
    await sellLastUnit()
    await server.runJobs(HOUR_MS)
    expect(server.sms.messages).toEqual([])
  })

  it('skip an order that is being paid', async () => {
    const { server, startPayment } = await setUpUnpaidOrder()
    server.clock.advance(HOUR_MS)
    await startPayment()
    await server.runJobs()
    expect(server.sms.messages).toEqual([])
  })

  it('skip an order with an unconfirmed payment', async () => {
    const { server, startPayment } = await setUpUnpaidOrder()
    await startPayment()
    await loseCallback(server)
    await server.runJobs(HOUR_MS)
    expect(server.sms.messages).toEqual([])
  })
})
