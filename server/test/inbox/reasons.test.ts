import { describe, expect, it } from 'vitest'
import { HOUR_MS, MINUTE_MS } from '../../src/lib/dates.js'
import {
  markDelivered,
  markDeliveryFailed,
} from '../../src/modules/delivery/close-delivery.js'
import { placeConfirmedOrder } from '../support/deliveries.js'
import { loseCallback, setUpInbox } from '../support/inbox.js'
import { failQueuedTexts } from '../support/messages.js'
import { placeOrder, placePaidOrder } from '../support/orders.js'
import { getStock, insertProduct } from '../support/shop-data.js'

const NEEDS_ACTION = { tab: 'needs_action' }

describe('each Needs action reason, and the action that clears it', () => {
  it('unpaid: cancel', async () => {
    const { server, business, api, listOrders } = await setUpInbox()
    const order = await placeOrder(server, business)
    await server.mpesa.fail()
    await server.runJobs(HOUR_MS)
    expect(await listOrders(NEEDS_ACTION)).toMatchObject([
      {
        reason: 'unpaid',
        rowAction: 'send_pay_link',
        actions: ['send_pay_link', 'cancel'],
      },
    ])

    await api.post(`/orders/${order.id}/cancel`).expect(204)
    expect(await listOrders(NEEDS_ACTION)).toEqual([])
  })

  it('ready_to_dispatch: dispatch', async () => {
    const { server, business, dispatch, listOrders } = await setUpInbox()
    const order = await placeOrder(server, business, { method: 'cod' })
    expect(await listOrders(NEEDS_ACTION)).toMatchObject([
      { reason: 'ready_to_dispatch', rowAction: 'dispatch' },
    ])

    dispatch(order)
    expect(await listOrders(NEEDS_ACTION)).toEqual([])
  })

  it('delivery_failed: items returned', async () => {
    const { server, business, api, dispatch, listOrders } = await setUpInbox()
    const { variantId } = insertProduct(server, business)
    const order = dispatch(
      await placePaidOrder(server, business, { variantId }),
    )
    markDeliveryFailed(server.context, order.id, 'No answer')
    expect(await listOrders(NEEDS_ACTION)).toMatchObject([
      {
        reason: 'delivery_failed',
        actions: ['send_again', 'view_receipt', 'return_items'],
      },
    ])

    await api.post(`/orders/${order.id}/return-items`).expect(204)
    expect(await listOrders({ tab: 'done' })).toMatchObject([
      { reason: null, isReturned: true, actions: ['view_receipt'] },
    ])
    expect(getStock(server, variantId)).toBe(5)
  })

  it('wrong_amount: dismiss', async () => {
    const { server, business, api, getDetail } = await setUpInbox()
    const order = await placeOrder(server, business)
    await server.mpesa.pay(undefined, { amount: 1_500 })
    expect((await getDetail(order)).notices).toEqual([
      {
        reason: 'wrong_amount',
        amount: 1_500_00,
        action: null,
        isDismissible: true,
      },
    ])

    await api
      .post(`/orders/${order.id}/dismiss`)
      .send({ reason: 'wrong_amount' })
      .expect(204)
    expect(await getDetail(order)).toMatchObject({
      status: 'pending_payment',
      notices: [],
    })
  })

  it.each([
    ['short_cash', 'cod'],
    ['extra_cash', 'mpesa'],
  ] as const)('%s: dismiss', async (reason, method) => {
    const inbox = await setUpInbox()
    const order = inbox.dispatch(
      await placeConfirmedOrder(inbox.server, inbox, { method }),
    )
    markDelivered(inbox.server.context, order.id, { cashCollected: 1_800_00 })
    expect(await inbox.listOrders(NEEDS_ACTION)).toMatchObject([
      { reason, reasonAmount: 1_800_00 },
    ])

    await inbox.api
      .post(`/orders/${order.id}/dismiss`)
      .send({ reason })
      .expect(204)
    expect(await inbox.listOrders(NEEDS_ACTION)).toEqual([])
  })

  it('missing_confirmation: the M-Pesa code, once M-Pesa answers', async () => {
    const { server, business, api, getDetail } = await setUpInbox()
    const order = await placeOrder(server, business)
    const receipt = await loseCallback(server)
    expect(await getDetail(order)).toMatchObject({
      reason: 'missing_confirmation',
      actions: ['enter_mpesa_code', 'cancel'],
    })

    await api
      .post(`/orders/${order.id}/mpesa-code`)
      .send({ receipt: `${receipt.toLowerCase()} Confirmed. Ksh2,000.00 sent` })
      .expect(204)
    expect(await getDetail(order)).toMatchObject({
      status: 'pending_payment',
      mpesaCodeState: 'checking',
    })

    await server.drainOutbox()
    await server.mpesa.sendStatusResults()
    expect(await getDetail(order)).toMatchObject({
      status: 'paid',
      reason: null,
    })
  })

  it('stock_conflict: cancel', async () => {
    const { server, business, api, getDetail } = await setUpInbox()
    const product = insertProduct(server, business, { stock: 1 })
    const order = await placeOrder(server, business, {
      variantId: product.variantId,
    })
    server.clock.advance(6 * MINUTE_MS)
    await placeOrder(server, business, {
      variantId: product.variantId,
      method: 'cod',
    })
    await server.mpesa.pay()
    expect(await getDetail(order)).toMatchObject({
      reason: 'stock_conflict',
      items: [{ shortProductId: product.id }],
      reversal: { restockCount: 0 },
    })

    await api.post(`/orders/${order.id}/cancel`).expect(204)
    expect(await getDetail(order)).toMatchObject({
      reason: null,
      refunds: [{ amount: 2_000_00 }],
    })
  })

  async function setUpFailedRefund() {
    const inbox = await setUpInbox()
    const { server, business, api } = inbox
    const order = await placePaidOrder(server, business)
    await api.post(`/orders/${order.id}/cancel`)
    await server.drainOutbox()
    await server.mpesa.failTransfer()
    return { ...inbox, retryPath: `/orders/${order.id}/retry-refund` }
  }

  it('refund_failed: retry', async () => {
    const { server, api, listOrders, retryPath } = await setUpFailedRefund()
    expect(await listOrders(NEEDS_ACTION)).toMatchObject([
      {
        reason: 'refund_failed',
        reasonAmount: 2_000_00,
        rowAction: 'retry_refund',
      },
    ])

    await api.post(retryPath).expect(204)
    await server.drainOutbox()
    expect(await listOrders(NEEDS_ACTION)).toEqual([])
  })

  it('refund_failed: a repeated retry sends one refund', async () => {
    const { server, api, retryPath } = await setUpFailedRefund()
    await api.post(retryPath).expect(204)
    await api.post(retryPath).expect(409)
    await server.drainOutbox()
    expect(server.mpesa.transfers).toHaveLength(2)
  })

  it.each([
    ['resend-texts', 2],
    ['dismiss', 0],
  ])('message_failed: %s', async (action, expectedTextCount) => {
    const { server, business, api, dispatch, getDetail } = await setUpInbox()
    const order = dispatch(await placePaidOrder(server, business))
    await failQueuedTexts(server)
    expect(await getDetail(order)).toMatchObject({
      reason: 'message_failed',
      failedTexts: [{ phone: order.buyerPhone }, { phone: '+254700000101' }],
    })

    await api
      .post(`/orders/${order.id}/${action}`)
      .send({ reason: 'message_failed' })
      .expect(204)
    await server.drainOutbox()
    expect(server.sms.messages).toHaveLength(expectedTextCount)
    expect(await getDetail(order)).toMatchObject({
      reason: null,
      failedTexts: [],
    })
  })
})
