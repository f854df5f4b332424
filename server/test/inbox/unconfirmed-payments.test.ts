import { describe, expect, it } from 'vitest'
import { HOUR_MS } from '../../src/lib/dates.js'
import { loseCallback, setUpInbox } from '../support/inbox.js'
import { placeOrder } from '../support/orders.js'

describe('an unconfirmed payment', () => {
  it('stays unpaid when M-Pesa does not know the typed code', async () => {
    const { server, business, api, getDetail } = await setUpInbox()
    const order = await placeOrder(server, business)
    await loseCallback(server)
    await api
      .post(`/orders/${order.id}/mpesa-code`)
      .send({ receipt: 'ABCDE12345' })
      .expect(204)
    await server.drainOutbox()
    await server.mpesa.sendStatusResults()
    expect(await getDetail(order)).toMatchObject({
      status: 'pending_payment',
      mpesaCodeState: 'rejected',
    })
  })

  it('gets no notice that asks for payment, even after an hour', async () => {
    const { server, business, getDetail } = await setUpInbox()
    const order = await placeOrder(server, business)
    await loseCallback(server)
    await server.runJobs(HOUR_MS)
    expect((await getDetail(order)).notices).toMatchObject([
      { reason: 'missing_confirmation' },
    ])
  })

  it('cannot be dismissed', async () => {
    const { server, business, api } = await setUpInbox()
    const order = await placeOrder(server, business)
    await loseCallback(server)
    await api
      .post(`/orders/${order.id}/dismiss`)
      .send({ reason: 'missing_confirmation' })
      .expect(400)
  })

  it('stays in Needs action after the order is cancelled', async () => {
    const { server, business, api, listOrders } = await setUpInbox()
    const order = await placeOrder(server, business)
    await loseCallback(server)
    await api.post(`/orders/${order.id}/cancel`)
    expect(await listOrders({ tab: 'needs_action' })).toMatchObject([
      { status: 'cancelled', rowAction: 'enter_mpesa_code' },
    ])
  })
})
