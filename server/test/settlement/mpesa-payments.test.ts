import { describe, expect, it } from 'vitest'
import { ledgerEntries } from '../../src/db/schema/ledger.js'
import { MINUTE_MS, SECOND_MS } from '../../src/lib/dates.js'
import { startOrderPayment } from '../../src/modules/checkout/order-payment.js'
import { getBalance } from '../../src/modules/ledger/ledger.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import { getPaymentProgress } from '../../src/modules/payments/payment-progress.js'
import { findConfirmedPayment } from '../../src/modules/payments/payments.js'
import { placeOrder, reloadOrder } from '../support/orders.js'
import { createSeller } from '../support/sellers.js'
import { getStock, insertProduct } from '../support/shop-data.js'
import { createTestServer } from '../support/test-server.js'

async function setUpPendingOrder({ stock = 5 } = {}) {
  const server = await createTestServer()
  const { business, actor } = createSeller(server)
  const { variantId } = insertProduct(server, business, { stock })
  const order = await placeOrder(server, business, { variantId })
  const retryPayment = () =>
    startOrderPayment(server.context, order.id, {
      method: 'mpesa',
      phone: order.buyerPhone,
    })
  return {
    server,
    context: server.context,
    business,
    actor,
    variantId,
    order,
    retryPayment,
  }
}

describe('a successful M-Pesa callback', () => {
  it('stores both fees and the net amount on the payment', async () => {
    const { server, context, order } = await setUpPendingOrder()
    await server.mpesa.pay()
    expect(findConfirmedPayment(context, order.id)).toMatchObject({
      processorFee: 30_00,
      platformFee: 40_00,
      net: 1_930_00,
    })
  })

  it('adds the net amount to the balance', async () => {
    const { server, context, business } = await setUpPendingOrder()
    await server.mpesa.pay()
    expect(getBalance(context, business.id)).toBe(1_930_00)
  })

  it('takes effect once when two copies arrive together', async () => {
    const { server, context, variantId } = await setUpPendingOrder()
    server.mpesa.payWithoutCallback()
    await Promise.all([
      server.mpesa.sendCallback(),
      server.mpesa.sendCallback(),
    ])
    await server.drainOutbox()

    const sales = context.db
      .select()
      .from(ledgerEntries)
      .all()
      .filter(({ type }) => type === 'sale')
    expect(getStock(server, variantId)).toBe(4)
    expect(sales).toHaveLength(1)
    expect(server.push.notifications).toHaveLength(1)
  })

  it('settles when it precedes the response to the prompt', async () => {
    const server = await createTestServer()
    server.mpesa.payNextPromptEarly()
    const order = await placeOrder(server, createSeller(server).business)
    expect(reloadOrder(server, order).status).toBe('paid')
  })

  it('overrides an earlier failure', async () => {
    const { server, order } = await setUpPendingOrder()
    await server.mpesa.fail(undefined, 1037)
    await server.mpesa.pay()
    expect(reloadOrder(server, order).status).toBe('paid')
  })

  it('is refused at a URL with an unknown token', async () => {
    const { server } = await setUpPendingOrder()
    const response = await server.http
      .post('/webhooks/mobile-money/prompts/0123')
      .send({})
    expect(response.status).toBe(404)
  })
})

describe('money that cannot be applied', () => {
  it('refunds a wrong amount without touching the balance', async () => {
    const { server, context, business } = await setUpPendingOrder()
    const receipt = await server.mpesa.pay(undefined, { amount: 1_500 })
    await server.drainOutbox()
    expect(server.mpesa.transfers).toMatchObject([
      { kind: 'reversal', amount: 1_500, recipient: receipt },
    ])
    expect(getBalance(context, business.id)).toBe(0)
  })

  it('clears the wrong-amount problem once the buyer pays the total', async () => {
    const { server, order, retryPayment } = await setUpPendingOrder()
    await server.mpesa.pay(undefined, { amount: 1_500 })
    await retryPayment()
    await server.mpesa.pay()
    expect(reloadOrder(server, order)).toMatchObject({
      status: 'paid',
      actionReason: null,
    })
  })

  it('refunds a second payment for a paid order', async () => {
    const { server, context, business, retryPayment } =
      await setUpPendingOrder()
    server.clock.advance(90 * SECOND_MS)
    await retryPayment()
    await server.mpesa.pay()
    const lateReceipt = await server.mpesa.pay(server.mpesa.prompts[0])
    await server.drainOutbox()
    expect(server.mpesa.transfers).toMatchObject([{ recipient: lateReceipt }])
    expect(getBalance(context, business.id)).toBe(1_930_00)
  })

  it('refunds a payment for a cancelled order', async () => {
    const { server, context, order, actor } = await setUpPendingOrder()
    cancelOrder(context, order.id, actor)
    await server.mpesa.pay()
    await server.drainOutbox()
    expect(reloadOrder(server, order).status).toBe('cancelled')
    expect(server.mpesa.transfers).toMatchObject([
      { kind: 'reversal', amount: 2_000 },
    ])
  })
})

describe('retrying a payment', () => {
  it('sends one new prompt when the buyer taps twice after cancelling', async () => {
    const { server, order, variantId, retryPayment } = await setUpPendingOrder()
    await server.mpesa.fail()
    await Promise.allSettled([retryPayment(), retryPayment()])
    expect(server.mpesa.prompts).toHaveLength(2)
    expect(reloadOrder(server, order).status).toBe('pending_payment')
    expect(getStock(server, variantId)).toBe(5)
  })

  it('is refused while the first prompt is under 90 seconds old', async () => {
    const { server, retryPayment } = await setUpPendingOrder()
    server.clock.advance(89 * SECOND_MS)
    await expect(retryPayment()).rejects.toMatchObject({
      code: 'payment_in_progress',
    })
  })

  it('is refused when another buyer has bought the last unit', async () => {
    const { server, business, variantId, retryPayment } =
      await setUpPendingOrder({ stock: 1 })
    await server.mpesa.fail()
    await placeOrder(server, business, { variantId, method: 'cod' })
    await expect(retryPayment()).rejects.toMatchObject({ code: 'out_of_stock' })
  })

  it('is offered at once when the provider is down', async () => {
    const server = await createTestServer()
    server.mpesa.setMode('down')
    const order = await placeOrder(server, createSeller(server).business)
    expect(getPaymentProgress(server.context, order.id)).toMatchObject({
      status: 'failed',
      reason: 'provider_unavailable',
    })
  })
})

describe('a payment after its reservation expired', () => {
  it('is paid with a stock conflict when another buyer has reserved the unit', async () => {
    const { server, business, order, variantId } = await setUpPendingOrder({
      stock: 1,
    })
    server.clock.advance(5 * MINUTE_MS)
    await placeOrder(server, business, { variantId })
    await server.mpesa.pay(server.mpesa.prompts[0])
    expect(reloadOrder(server, order)).toMatchObject({
      status: 'paid',
      actionReason: 'stock_conflict',
    })
    expect(getStock(server, variantId)).toBe(1)
  })
})
