import { describe, expect, it } from 'vitest'
import { iterateStatementBatches } from '../../src/modules/payouts/statement.js'
import { setUpBill } from '../support/bills.js'
import { placePaidOrder } from '../support/orders.js'
import { addToBalance, setUpPayouts } from '../support/payouts.js'
import { createSeller } from '../support/sellers.js'

describe('the statement', () => {
  it('explains the balance entry by entry, newest first', async () => {
    const { server, seller, api, payOut } = await setUpPayouts({ balance: 0 })
    const order = await placePaidOrder(server, seller.business)
    await payOut()
    await server.mpesa.failTransfer()

    const orderSource = {
      type: 'order',
      id: order.id,
      label: `#${order.number}`,
    }
    const payoutSource = { type: 'payout', label: 'M-Pesa 0722 000 111' }
    expect((await api.get('/payouts/statement')).body.items).toMatchObject([
      {
        type: 'payout_return',
        amount: 1_930_00,
        balanceAfter: 1_930_00,
        source: payoutSource,
      },
      {
        type: 'payout',
        amount: -1_930_00,
        balanceAfter: 0,
        source: payoutSource,
      },
      {
        type: 'platform_fee',
        amount: -40_00,
        balanceAfter: 1_930_00,
        source: orderSource,
      },
      {
        type: 'processor_fee',
        amount: -30_00,
        balanceAfter: 1_970_00,
        source: orderSource,
      },
      {
        type: 'sale',
        amount: 2_000_00,
        customerName: 'Amina Wanjiru',
        receipt: server.mpesa.prompts[0]?.receipt,
      },
    ])
  })

  it('labels a bill payment with its number and customer', async () => {
    const { server, seller, startPayment } = await setUpBill()
    await startPayment()
    await server.mpesa.pay()
    expect(
      (await seller.api.get('/payouts/statement')).body.items[0],
    ).toMatchObject({
      source: { type: 'bill', label: 'INV-0001' },
      customerName: 'Amina Wanjiru',
    })
  })

  it("omits other businesses' entries", async () => {
    const { server } = await setUpPayouts()
    expect(
      (await createSeller(server).api.get('/payouts/statement')).body.items,
    ).toEqual([])
  })

  it('continues from its cursor', async () => {
    const { server, seller, api } = await setUpPayouts({ balance: 0 })
    for (let amount = 1; amount <= 27; amount++)
      addToBalance(server, seller, amount)
    const { nextCursor } = (await api.get('/payouts/statement')).body
    const { body } = await api
      .get('/payouts/statement')
      .query({ cursor: nextCursor })
    expect(body).toMatchObject({
      items: [{ amount: 2 }, { amount: 1 }],
      nextCursor: null,
    })
  })

  it('iterates each entry of a period once, also when timestamps are equal', async () => {
    const { server, seller } = await setUpPayouts()
    server.clock.advance(1)
    const fromTime = server.clock.now()
    const amounts = Array.from({ length: 450 }, (_, index) => index + 1)
    for (const amount of amounts) addToBalance(server, seller, amount)
    server.clock.advance(1)
    addToBalance(server, seller, 999)

    const batches = iterateStatementBatches(
      server.context,
      seller.business.id,
      { fromTime, toTime: fromTime + 1 },
    )
    expect([...batches].flat().map(({ amount }) => amount)).toEqual(amounts)
  })
})
