import { describe, expect, it } from 'vitest'
import { setUpInbox } from '../support/inbox.js'
import { placeOrder, placePaidOrder } from '../support/orders.js'
import { addToBalance } from '../support/payouts.js'
import { createMember, createSeller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'

describe('order detail', () => {
  it('states what cancelling a paid order would do', async () => {
    const { server, business, getDetail } = await setUpInbox()
    const order = await placePaidOrder(server, business, {
      quantity: 2,
      method: 'card',
    })
    expect((await getDetail(order)).reversal).toEqual({
      refund: {
        amount: 4_000_00,
        method: 'card',
        needsApproval: false,
        hasOpenDispute: false,
      },
      restockCount: 2,
      hasUnconfirmedPayment: false,
    })
  })

  it('expects the whole total of a cash order, without fees', async () => {
    const { server, business, getDetail } = await setUpInbox()
    const order = await placeOrder(server, business, { method: 'cod' })
    expect((await getDetail(order)).earnings).toMatchObject({
      status: 'expected',
      platformFee: 0,
      net: 2_000_00,
    })
  })

  it('marks the earnings of a refunded order as reversed', async () => {
    const { server, business, api, getDetail } = await setUpInbox()
    const order = await placePaidOrder(server, business)
    await api.post(`/orders/${order.id}/cancel`)
    expect(await getDetail(order)).toMatchObject({
      earnings: { status: 'reversed' },
      refunds: [{ status: 'queued', method: 'mpesa' }],
    })
  })

  it("numbers a buyer's orders", async () => {
    const { server, business, getDetail } = await setUpInbox()
    const first = await placeOrder(server, business, { method: 'cod' })
    const second = await placeOrder(server, business, {
      method: 'cod',
      buyerPhone: first.buyerPhone,
    })
    expect([
      (await getDetail(first)).buyerOrderOrdinal,
      (await getDetail(second)).buyerOrderOrdinal,
    ]).toEqual([1, 2])
  })

  it("leaves a cancelled order out of a buyer's numbering", async () => {
    const { server, business, api, getDetail } = await setUpInbox()
    const first = await placeOrder(server, business, { method: 'cod' })
    await api.post(`/orders/${first.id}/cancel`)
    const second = await placeOrder(server, business, {
      method: 'cod',
      buyerPhone: first.buyerPhone,
    })
    expect((await getDetail(second)).buyerOrderOrdinal).toBe(1)
  })

  it('lists who did what and the texts sent, newest first', async () => {
    const { server, business, getDetail } = await setUpInbox({
      plan: 'business',
    })
    const order = await placeOrder(server, business, { method: 'cod' })
    await createMember(server, business, 'orders')
      .api.post(`/orders/${order.id}/cancel`)
      .expect(204)
    await server.drainOutbox()
    expect((await getDetail(order)).timeline).toMatchObject([
      { type: 'text_sent', text: expect.stringContaining('was cancelled') },
      { type: 'cancelled', actor: 'staff' },
      { type: 'created', actor: 'buyer' },
    ])
  })

  it("prefills WhatsApp in the buyer's language", async () => {
    const { server, business, getDetail } = await setUpInbox()
    const order = await placePaidOrder(server, business, { language: 'sw' })
    expect(
      new URL((await getDetail(order)).whatsappUrl).searchParams.get('text'),
    ).toMatch(/^Habari Amina, ni Zuri Threads/)
  })
})

describe('order actions', () => {
  it('refuses to cancel an order that is out for delivery', async () => {
    const { server, business, api, dispatch } = await setUpInbox()
    const order = dispatch(await placePaidOrder(server, business))
    expect((await api.post(`/orders/${order.id}/cancel`)).body.code).toBe(
      'invalid_order_status',
    )
  })

  it("hides another business's order from every route", async () => {
    const { server, api } = await setUpInbox()
    const { id } = await placeOrder(server, createSeller(server).business)
    await api.get(`/orders/${id}`).expect(404)
    for (const action of [
      'cancel',
      'return-items',
      'pay-link',
      'mpesa-code',
      'retry-refund',
      'resend-texts',
      'dismiss',
    ])
      await api
        .post(`/orders/${id}/${action}`)
        .send({ channel: 'sms', receipt: 'ABCDE12345', reason: 'wrong_amount' })
        .expect(404)
  })
})

it('warns that a refund needs approval when the balance does not cover it', async () => {
  const seller = await setUpInbox()
  const order = await placePaidOrder(seller.server, seller.business)
  addToBalance(seller.server, seller, -1)
  expect((await seller.getDetail(order)).reversal.refund.needsApproval).toBe(
    true,
  )
})

it('keeps the ordered name and price after the product changes', async () => {
  const { server, api, business, getDetail } = await setUpInbox()
  const { id, variantId } = insertProduct(server, business)
  const order = await placeOrder(server, business, { variantId })
  await api
    .patch(`/products/${id}`)
    .send({ name: 'Linen shirt', price: 900_00 })
    .expect(200)
  expect(await getDetail(order)).toMatchObject({
    total: 2_000_00,
    items: [{ name: 'Kitenge wrap dress', unitPrice: 2_000_00 }],
  })
})
