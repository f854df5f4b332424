import { describe, expect, it } from 'vitest'
import { startOrderPayment } from '../../src/modules/checkout/order-payment.js'
import { setUpCardOrder } from '../support/disputes.js'

describe('a lost dispute', () => {
  it('debits the net amount once', async () => {
    const { card, readBalance } = await setUpCardOrder()
    await card.loseDispute()
    await card.sendWebhook()
    expect(readBalance()).toBe(0)
  })

  it('debits only its share of the net amount, once', async () => {
    const { card, readBalance } = await setUpCardOrder()
    await card.loseDispute(undefined, { amount: 500_00 })
    await card.sendWebhook()
    expect(readBalance()).toBe(1_426_50)
  })

  it('debits exactly the net amount over several disputes whose shares are rounded', async () => {
    const { card, readBalance } = await setUpCardOrder()
    for (const amount of [666_67, 666_67, 666_66])
      await card.loseDispute(undefined, { amount })
    expect(readBalance()).toBe(0)
  })

  it('debits at most the net amount when disputes exceed the payment', async () => {
    const { card, readBalance } = await setUpCardOrder()
    await card.loseDispute(undefined, { amount: 1_500_00 })
    await card.loseDispute(undefined, { amount: 1_500_00 })
    expect(readBalance()).toBe(0)
  })

  it("is debited when it arrives before the payment's own webhook", async () => {
    const { card, readBalance } = await setUpCardOrder({ isPaid: false })
    card.payWithoutWebhook()
    await card.loseDispute(undefined, { amount: 500_00 })
    expect(readBalance()).toBe(1_426_50)
  })

  it('is debited after a win at an earlier stage, whichever is reported last', async () => {
    const { card, readBalance } = await setUpCardOrder()
    await card.openDispute()
    await card.updateDispute({ status: 'won' })
    await card.updateDispute({ stage: 'pre_arbitration', status: 'lost' })
    await card.updateDispute({ stage: 'dispute', status: 'won' })
    expect(readBalance()).toBe(0)
  })

  it("over a wrong amount leaves the customer's amount spent unchanged", async () => {
    const { server, card, api, order } = await setUpCardOrder({ isPaid: false })
    await card.pay(undefined, { amount: 1_500_00 })
    await startOrderPayment(server.context, order.id, { method: 'card' })
    await card.pay()
    await card.loseDispute(card.payments[0])
    expect((await api.get('/customers')).body.items).toMatchObject([
      { amountSpent: 2_000_00 },
    ])
  })

  it("is not taken from the customer's amount spent again by a cancellation", async () => {
    const { card, api, cancel } = await setUpCardOrder()
    await card.loseDispute()
    cancel()
    expect((await api.get('/customers')).body.items).toMatchObject([
      { amountSpent: 0 },
    ])
  })
})

describe('a lost dispute over KES 500 of 2,000', () => {
  async function setUpPartialDispute() {
    const setup = await setUpCardOrder()
    await setup.card.loseDispute(undefined, { amount: 500_00 })
    return setup
  }

  it("is taken from the customer's amount spent", async () => {
    const { api } = await setUpPartialDispute()
    expect((await api.get('/customers')).body.items).toMatchObject([
      { amountSpent: 1_500_00 },
    ])
  })

  it('is shown on the order', async () => {
    const { readOrder } = await setUpPartialDispute()
    expect(await readOrder()).toMatchObject({
      netAmount: 1_426_50,
      earnings: { status: 'received', net: 1_902_00, debitedAmount: 475_50 },
      reversal: { refund: { amount: 1_500_00 } },
      timeline: expect.arrayContaining([
        expect.objectContaining({ type: 'dispute_lost', amount: 500_00 }),
      ]),
    })
  })

  it('is a statement entry of its order', async () => {
    const { api, order } = await setUpPartialDispute()
    expect((await api.get('/payouts/statement')).body.items[0]).toMatchObject({
      type: 'dispute',
      amount: -475_50,
      source: { type: 'order', id: order.id },
    })
  })

  it("is shown on the buyer's page beside the refund of the rest", async () => {
    const { server, order, cancel } = await setUpPartialDispute()
    cancel()
    const { text } = await server.http.get(`/o/${order.token}`)
    expect(text).toMatch(/KES\s1,500\S* is going back/)
    expect(text).toMatch(/Your bank returned KES\s500 /)
  })
})

describe('a refund of a disputed payment', () => {
  it.each([
    [500_00, [1_500_00]],
    [2_000_00, []],
  ])('after losing %i sends %j', async (amount, expectedRefunds) => {
    const { card, cancel, listSentRefunds, readBalance } =
      await setUpCardOrder()
    await card.loseDispute(undefined, { amount })
    cancel()
    expect(await listSentRefunds()).toEqual(expectedRefunds)
    expect(readBalance()).toBe(0)
  })

  it.each([
    [500_00, [1_500_00]],
    [2_000_00, []],
  ])(
    'that is queued when %i is lost sends %j',
    async (amount, expectedRefunds) => {
      const { card, cancel, listSentRefunds, readBalance } =
        await setUpCardOrder()
      cancel()
      await card.loseDispute(undefined, { amount })
      expect(await listSentRefunds()).toEqual(expectedRefunds)
      expect(readBalance()).toBe(0)
    },
  )

  it.each(['opened', 'challenged', 'expired'] as const)(
    'is held while the dispute is %s',
    async (status) => {
      const { card, cancel, listSentRefunds, readOrder } =
        await setUpCardOrder()
      await card.openDispute()
      await card.updateDispute({ status })
      cancel()
      expect(await listSentRefunds()).toEqual([])
      expect((await readOrder()).refunds).toMatchObject([{ status: 'held' }])
    },
  )

  it.each([
    ['won', 2_000_00],
    ['cancelled', 2_000_00],
    ['lost', 1_500_00],
    ['accepted', 1_500_00],
  ] as const)(
    'is released when the dispute is %s, and sends %i',
    async (status, expectedAmount) => {
      const { card, cancel, listSentRefunds, readBalance } =
        await setUpCardOrder()
      cancel()
      await card.openDispute(undefined, { amount: 500_00 })
      expect(await listSentRefunds()).toEqual([])
      await card.updateDispute({ status })
      expect(await listSentRefunds()).toEqual([expectedAmount])
      expect(readBalance()).toBe(0)
    },
  )

  it('is not held by a late report that a won dispute had opened', async () => {
    const { card, cancel, listSentRefunds } = await setUpCardOrder()
    await card.openDispute()
    await card.updateDispute({ status: 'won' })
    await card.updateDispute({ status: 'opened' })
    cancel()
    expect(await listSentRefunds()).toEqual([2_000_00])
  })

  it('that fails after a partial loss is sent again for the rest', async () => {
    const { card, api, order, cancel, listSentRefunds } = await setUpCardOrder()
    cancel()
    await listSentRefunds()
    await card.loseDispute(undefined, { amount: 500_00 })
    await card.failRefund()
    await api.post(`/orders/${order.id}/retry-refund`).expect(204)
    expect(await listSentRefunds()).toEqual([2_000_00, 1_500_00])
  })

  it('that failed leaves Needs action when the whole payment is lost', async () => {
    const { card, cancel, listSentRefunds, readOrder } = await setUpCardOrder()
    cancel()
    await listSentRefunds()
    await card.failRefund()
    await card.loseDispute()
    expect(await readOrder()).toMatchObject({
      reason: null,
      refunds: [{ status: 'superseded' }],
    })
  })
})
