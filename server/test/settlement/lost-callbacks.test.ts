import { describe, expect, it } from 'vitest'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/lib/dates.js'
import { startOrderPayment } from '../../src/modules/checkout/order-payment.js'
import { getBalance } from '../../src/modules/ledger/ledger.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import {
  findClaimablePayment,
  getPaymentProgress,
} from '../../src/modules/payments/payment-progress.js'
import { claimReceipt } from '../../src/modules/settlement/receipt-claims.js'
import { placeOrder, reloadOrder } from '../support/orders.js'
import { createSeller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'
import {
  createTestServer,
  TEST_START_TIME,
  type TestServer,
} from '../support/test-server.js'

async function setUpOpenPrompt() {
  const server = await createTestServer()
  const { business, actor } = createSeller(server, { plan: 'business' })
  const { variantId } = insertProduct(server, business, { stock: 1 })
  const order = await placeOrder(server, business, { variantId })
  return { server, context: server.context, business, actor, variantId, order }
}

async function setUpLostCallback() {
  const setup = await setUpOpenPrompt()
  const receipt = setup.server.mpesa.payWithoutCallback()
  await setup.server.runJobs(90 * SECOND_MS)
  return { ...setup, receipt }
}

async function typeReceipt(
  server: TestServer,
  orderId: string,
  typedReceipt: string,
) {
  claimReceipt(
    server.context,
    findClaimablePayment(server.context, orderId),
    typedReceipt,
  )
  await server.drainOutbox()
  await server.mpesa.sendStatusResults()
}

describe('a query that reports a payment whose callback was lost', () => {
  it('leaves the order unpaid, in Needs action', async () => {
    const { server, order } = await setUpLostCallback()
    expect(reloadOrder(server, order)).toMatchObject({
      status: 'pending_payment',
      actionReason: 'missing_confirmation',
    })
  })

  it('keeps the item reserved past the usual timeout', async () => {
    const { server, business, variantId } = await setUpLostCallback()
    await server.runJobs(48 * HOUR_MS)
    await expect(
      placeOrder(server, business, { variantId }),
    ).rejects.toMatchObject({ code: 'stock_reserved' })
  })

  it('stops reminder texts', async () => {
    const { server } = await setUpLostCallback()
    await server.runJobs(HOUR_MS)
    await server.runJobs(23 * HOUR_MS)
    expect(server.sms.messages).toEqual([])
  })

  it('blocks another attempt', async () => {
    const { server, context, order } = await setUpLostCallback()
    server.clock.advance(HOUR_MS)
    await expect(
      startOrderPayment(context, order.id, { method: 'card', phone: null }),
    ).rejects.toMatchObject({ code: 'payment_in_progress' })
  })

  it('is not undone by a failure callback', async () => {
    const { server, context, order } = await setUpLostCallback()
    await server.mpesa.fail(undefined, 1037)
    expect(getPaymentProgress(context, order.id).status).toBe('unconfirmed')
  })

  it('frees the item when the order is cancelled', async () => {
    const { server, context, business, actor, order, variantId } =
      await setUpLostCallback()
    cancelOrder(context, order.id, actor)
    await expect(
      placeOrder(server, business, { variantId, method: 'cod' }),
    ).resolves.toMatchObject({ status: 'cod_confirmed' })
  })
})

describe('a success callback without an amount', () => {
  it('puts the order in Needs action although the attempt had failed', async () => {
    const { server, order } = await setUpOpenPrompt()
    await server.mpesa.fail(undefined, 1037)
    const [{ callbackUrl, checkoutRequestId }] = server.mpesa.prompts
    const stkCallback = { CheckoutRequestID: checkoutRequestId, ResultCode: 0 }
    await server.http
      .post(new URL(callbackUrl).pathname)
      .send({ Body: { stkCallback } })
      .expect(200)
    expect(reloadOrder(server, order).actionReason).toBe('missing_confirmation')
  })
})

describe('a typed M-Pesa code', () => {
  it('settles the payment', async () => {
    const { server, order, receipt } = await setUpLostCallback()
    await typeReceipt(server, order.id, receipt)
    expect(reloadOrder(server, order)).toMatchObject({
      status: 'paid',
      actionReason: null,
    })
  })

  it('is read from a pasted confirmation text', async () => {
    const { server, order, receipt } = await setUpLostCallback()
    await typeReceipt(
      server,
      order.id,
      ` ${receipt.toLowerCase()} Confirmed. Ksh2,000.00 sent to RAFU`,
    )
    expect(reloadOrder(server, order).status).toBe('paid')
  })

  it('makes a late callback change nothing', async () => {
    const { server, context, business, order, receipt } =
      await setUpLostCallback()
    await typeReceipt(server, order.id, receipt)
    await server.mpesa.sendCallback()
    await server.drainOutbox()
    expect(getBalance(context, business.id)).toBe(1_960_00)
    expect(server.mpesa.transfers).toEqual([])
  })

  it('refunds the payment of a cancelled order', async () => {
    const { server, context, order, actor, receipt } = await setUpLostCallback()
    cancelOrder(context, order.id, actor)
    await typeReceipt(server, order.id, receipt)
    await server.drainOutbox()
    expect(server.mpesa.transfers).toMatchObject([
      { kind: 'reversal', recipient: receipt },
    ])
  })

  it.each([
    ['another amount', { amount: 1_999 }],
    ['another shortcode', { amount: 2_000, shortcode: '999999' }],
    [
      'a time before the attempt',
      { amount: 2_000, completedAt: TEST_START_TIME - MINUTE_MS },
    ],
    ['a declined transaction', { amount: 2_000, status: 'Declined' }],
  ])('is rejected for %s', async (_description, transaction) => {
    const { server, context, order } = await setUpLostCallback()
    await typeReceipt(
      server,
      order.id,
      server.mpesa.addTransaction(transaction),
    )
    expect(getPaymentProgress(context, order.id)).toEqual({
      status: 'unconfirmed',
      code: 'rejected',
    })
  })

  it('is refused when it already paid for another order', async () => {
    const { server, business, order } = await setUpLostCallback()
    await placeOrder(server, business)
    const usedReceipt = await server.mpesa.pay()
    await expect(
      typeReceipt(server, order.id, usedReceipt),
    ).rejects.toMatchObject({
      details: { fields: { receipt: 'receipt_used' } },
    })
  })

  it('settles an attempt whose prompt response and callback were both lost', async () => {
    const server = await createTestServer()
    server.mpesa.setMode('slow')
    const order = await placeOrder(server, createSeller(server).business)
    server.mpesa.setMode('up')
    const receipt = server.mpesa.payWithoutCallback()
    await server.runJobs(90 * SECOND_MS)
    await typeReceipt(server, order.id, receipt)
    expect(reloadOrder(server, order).status).toBe('paid')
  })
})

describe('a query about an open prompt', () => {
  it('is not made in the first 90 seconds', async () => {
    const { server } = await setUpOpenPrompt()
    await server.runJobs(89 * SECOND_MS)
    expect(server.mpesa.queries).toEqual([])
  })

  it('keeps the buyer waiting through both pending answers, until the callback', async () => {
    const { server, context, order } = await setUpOpenPrompt()
    await server.runJobs(90 * SECOND_MS)
    await server.runJobs(30 * SECOND_MS)
    expect(server.mpesa.queries).toHaveLength(2)
    expect(getPaymentProgress(context, order.id).status).toBe('waiting')
    await server.mpesa.pay()
    expect(reloadOrder(server, order).status).toBe('paid')
  })

  it('fails the attempt on a definite failure', async () => {
    const { server, context, order } = await setUpOpenPrompt()
    server.mpesa.failWithoutCallback(undefined, 1032)
    await server.runJobs(90 * SECOND_MS)
    expect(getPaymentProgress(context, order.id)).toMatchObject({
      status: 'failed',
      reason: 'cancelled',
    })
  })

  it.each(['down', 'slow', 'garbage'] as const)(
    'is repeated after the provider was %s',
    async (mode) => {
      const { server, order } = await setUpOpenPrompt()
      server.mpesa.payWithoutCallback()
      server.mpesa.setMode(mode)
      await server.runJobs(90 * SECOND_MS)
      server.mpesa.setMode('up')
      await server.runJobs(30 * SECOND_MS)
      expect(reloadOrder(server, order).actionReason).toBe(
        'missing_confirmation',
      )
    },
  )
})

describe('the code of an earlier attempt whose outcome is unknown', () => {
  async function setUpRetry() {
    const server = await createTestServer()
    server.mpesa.setMode('slow')
    const order = await placeOrder(server, createSeller(server).business)
    server.mpesa.setMode('up')
    const receipt = server.mpesa.payWithoutCallback()
    await server.runJobs(2 * MINUTE_MS)
    await startOrderPayment(server.context, order.id, {
      method: 'mpesa',
      phone: order.buyerPhone,
    })
    return { server, order, receipt }
  }

  it('settles the order although the buyer has tried again', async () => {
    const { server, order, receipt } = await setUpRetry()
    await typeReceipt(server, order.id, receipt)
    expect(reloadOrder(server, order).status).toBe('paid')
  })

  it('leaves the later prompt to be refunded if it is paid too', async () => {
    const { server, order, receipt } = await setUpRetry()
    await typeReceipt(server, order.id, receipt)
    await server.mpesa.pay()
    await server.drainOutbox()
    expect(server.mpesa.transfers).toMatchObject([
      { kind: 'reversal', amount: 2000 },
    ])
  })
})
