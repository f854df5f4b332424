import { describe, expect, it } from 'vitest'
import { SECOND_MS } from '../../src/lib/dates.js'
import { getBalance } from '../../src/modules/ledger/ledger.js'
import { getPaymentProgress } from '../../src/modules/payments/payment-progress.js'
import { placeOrder, reloadOrder } from '../support/orders.js'
import { createSeller } from '../support/sellers.js'
import { createTestServer } from '../support/test-server.js'

async function setUpCardOrder() {
  const server = await createTestServer()
  const { business } = createSeller(server)
  const order = await placeOrder(server, business, { method: 'card' })
  return { server, context: server.context, business, order }
}

describe('a card payment', () => {
  it('credits the total less 2.9% and the platform fee', async () => {
    const { server, context, business } = await setUpCardOrder()
    await server.card.pay()
    expect(getBalance(context, business.id)).toBe(1_902_00)
  })

  it.each(['invalid', 'missing'] as const)(
    'is not confirmed by a webhook whose signature is %s',
    async (signature) => {
      const { server, order } = await setUpCardOrder()
      server.card.payWithoutWebhook()
      expect(await server.card.sendWebhook({ signature })).toBe(401)
      expect(reloadOrder(server, order).status).toBe('pending_payment')
    },
  )

  it('is not confirmed by the return URL', async () => {
    const { server, order } = await setUpCardOrder()
    await server.http.get(
      `/o/${order.token}?payment_id=${server.card.payments[0].paymentRef}&status=succeeded`,
    )
    expect(reloadOrder(server, order).status).toBe('pending_payment')
  })

  it('is not confirmed in another currency', async () => {
    const { server, order } = await setUpCardOrder()
    await server.card.pay(undefined, { currency: 'UGX' })
    expect(reloadOrder(server, order)).toMatchObject({
      status: 'pending_payment',
      actionReason: 'wrong_amount',
    })
  })

  it('is credited once for a repeated webhook', async () => {
    const { server, context, business } = await setUpCardOrder()
    await server.card.pay()
    await server.card.sendWebhook()
    expect(getBalance(context, business.id)).toBe(1_902_00)
  })

  it('tells the buyer about a decline', async () => {
    const { server, context, order } = await setUpCardOrder()
    await server.card.decline()
    expect(getPaymentProgress(context, order.id)).toMatchObject({
      status: 'failed',
      reason: 'declined',
    })
  })

  it('is recovered from the gateway when its webhook is lost', async () => {
    const { server, order } = await setUpCardOrder()
    server.card.payWithoutWebhook()
    await server.runJobs(90 * SECOND_MS)
    expect(reloadOrder(server, order).status).toBe('paid')
  })

  it.each(['down', 'slow', 'garbage'] as const)(
    'can be retried at once when the gateway is %s',
    async (mode) => {
      const server = await createTestServer()
      server.card.setMode(mode)
      const order = await placeOrder(server, createSeller(server).business, {
        method: 'card',
      })
      expect(getPaymentProgress(server.context, order.id).status).toBe('failed')
    },
  )
})
