import { describe, expect, it } from 'vitest'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/dates.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import { flagUnpaidOrders } from '../../src/modules/orders/order-problems.js'
import { queueOrderText } from '../../src/modules/orders/order-texts.js'
import { queueSms } from '../../src/modules/outbox/messages.js'
import { setPayoutDestination } from '../../src/modules/payouts/destination.js'
import { listOpenPayouts } from '../../src/modules/payouts/payouts.js'
import { scheduleDuePayouts } from '../../src/modules/payouts/schedule-payouts.js'
import { placeOrder, placePaidOrder, reloadOrder } from '../support/orders.js'
import { addToBalance } from '../support/payouts.js'
import { createPhone, createSeller } from '../support/sellers.js'
import { createTestServer } from '../support/test-server.js'
import { failWrites } from '../support/write-failures.js'

describe('a throwing outbox callback', () => {
  it('repeats no text of its batch', async () => {
    const server = await createTestServer()
    const order = await placeOrder(server, createSeller(server).business, {
      method: 'cod',
    })
    queueOrderText(server.context, order, 'First')
    queueSms(server.context, { to: order.buyerPhone, text: 'Second' })
    failWrites(server, 'insert on order_events')
    await server.drainOutbox()
    await server.runJobs(5 * MINUTE_MS)
    expect(server.sms.messages).toHaveLength(2)
  })
})

describe('a row that throws in a job', () => {
  it("does not block another business's scheduled payout", async () => {
    const server = await createTestServer()
    const sellers = [1, 2].map(() =>
      createSeller(server, { verified: 'approved' }),
    )
    for (const seller of sellers) {
      addToBalance(server, seller, 500_00)
      setPayoutDestination(server.context, seller.business, {
        type: 'mpesa',
        phone: createPhone(),
      })
    }
    failWrites(
      server,
      'insert on payouts',
      `new.business_id = '${sellers[0].business.id}'`,
    )
    server.clock.advance(7 * DAY_MS)
    expect(() => scheduleDuePayouts(server.context)).toThrow()
    expect(listOpenPayouts(server.context)).toMatchObject([
      { businessId: sellers[1].business.id },
    ])
  })

  it('does not keep another unpaid order out of Needs action', async () => {
    const server = await createTestServer()
    const { business } = createSeller(server)
    const failingOrder = await placeOrder(server, business)
    const order = await placeOrder(server, business)
    failWrites(server, 'update on orders', `new.id = '${failingOrder.id}'`)
    server.clock.advance(HOUR_MS)
    expect(() => flagUnpaidOrders(server.context)).toThrow()
    expect(reloadOrder(server, order).actionReason).toBe('unpaid')
  })

  it('does not block the query for another payment', async () => {
    const server = await createTestServer()
    const { business } = createSeller(server)
    server.mpesa.setMode('slow')
    const failingOrder = await placeOrder(server, business)
    server.mpesa.setMode('up')
    const order = await placeOrder(server, business)
    server.mpesa.payWithoutCallback()
    failWrites(
      server,
      'insert on order_events',
      `new.order_id = '${failingOrder.id}'`,
    )
    await server.runJobs(2 * MINUTE_MS)
    expect(reloadOrder(server, order).actionReason).toBe('missing_confirmation')
  })
})

describe('a refund whose task fails every attempt before submission', () => {
  it('enters Needs action', async () => {
    const server = await createTestServer()
    const { business, actor } = createSeller(server)
    const order = await placePaidOrder(server, business)
    cancelOrder(server.context, order.id, actor)
    failWrites(server, 'update on refunds', "new.status = 'submitted'")
    for (let attempt = 0; attempt < 5; attempt++) await server.runJobs(HOUR_MS)
    expect(reloadOrder(server, order).actionReason).toBe('refund_failed')
  })
})
