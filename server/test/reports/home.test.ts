import { describe, expect, it } from 'vitest'
import { DAY_MS, HOUR_MS } from '../../src/lib/dates.js'
import { addToDailySales } from '../../src/modules/ledger/daily-sales.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import { deliverForCash } from '../support/deliveries.js'
import { placeOrder, placePaidOrder } from '../support/orders.js'
import { setUpPayouts } from '../support/payouts.js'
import { createMember, setUpSeller, type Seller } from '../support/sellers.js'
import { insertDeliveryArea, insertProduct } from '../support/shop-data.js'
import type { TestServer } from '../support/test-server.js'

async function getHome({ api }: Seller) {
  return (await api.get('/home').expect(200)).body
}

function addSales(
  server: TestServer,
  { business }: Seller,
  amountsByDate: Record<string, number>,
) {
  for (const [date, netAmount] of Object.entries(amountsByDate))
    addToDailySales(server.context, business, Date.parse(`${date}T09:00Z`), {
      netAmount,
      orderCount: 1,
    })
}

describe('sales', () => {
  it('add online payments after fees to delivered cash, less refunds', async () => {
    const { server, seller } = await setUpSeller()
    await placePaidOrder(server, seller.business)
    await deliverForCash(server, seller)
    cancelOrder(
      server.context,
      (await placePaidOrder(server, seller.business)).id,
      seller.actor,
    )
    await placeOrder(server, seller.business)

    expect((await getHome(seller)).sales).toMatchObject({
      today: { netAmount: 3_930_00, orderCount: 2 },
      month: { netAmount: 3_930_00, changePercent: null },
      riderCashAmount: 2_000_00,
    })
  })

  it("start a new day at midnight in the business's time zone", async () => {
    const { server, seller } = await setUpSeller()
    await placePaidOrder(server, seller.business)

    server.clock.advance(12 * HOUR_MS)

    expect((await getHome(seller)).sales.today).toEqual({
      date: '2027-03-11',
      netAmount: 0,
      orderCount: 0,
      orderCountChange: -1,
    })
  })

  it('compare the month with the same days of the last one', async () => {
    const { server, seller } = await setUpSeller()
    addSales(server, seller, {
      '2027-01-31': 900,
      '2027-02-01': 400,
      '2027-02-10': 600,
      '2027-02-11': 900,
      '2027-03-01': 1180,
    })

    expect((await getHome(seller)).sales.month).toEqual({
      netAmount: 1180,
      changePercent: 18,
    })
  })

  it("make no comparison before the month's first sale", async () => {
    const { server, seller } = await setUpSeller()
    addSales(server, seller, { '2027-02-01': 400 })

    expect((await getHome(seller)).sales.month.changePercent).toBeNull()
  })

  it('chart 30 days, with zero for a day without sales', async () => {
    const { server, seller } = await setUpSeller()
    addSales(server, seller, { '2027-02-08': 900, '2027-02-09': 500 })

    const { days } = (await getHome(seller)).sales

    expect(days).toHaveLength(30)
    expect([days[0], days[29]]).toEqual([
      { date: '2027-02-09', netAmount: 500, orderCount: 1 },
      { date: '2027-03-10', netAmount: 0, orderCount: 0 },
    ])
  })

  it('chart 31 January on 1 March', async () => {
    const { server, seller } = await setUpSeller()
    addSales(server, seller, { '2027-01-31': 700 })
    server.clock.advance(-9 * DAY_MS)

    expect((await getHome(seller)).sales.days[0]).toMatchObject({
      date: '2027-01-31',
      netAmount: 700,
    })
  })
})

describe('roles', () => {
  it('show the owner the next payout', async () => {
    const { seller } = await setUpPayouts({ balance: 5_000_50 })

    const { body: summary } = await seller.api.get('/payouts/summary')

    expect((await getHome(seller)).payout).toEqual({
      date: summary.nextPayout.date,
      amount: 5_000_00,
    })
  })

  it('show the owner the balance while no payout is scheduled', async () => {
    const { server, seller } = await setUpSeller()
    await placePaidOrder(server, seller.business)

    expect((await getHome(seller)).payout).toEqual({
      date: null,
      amount: 1_930_00,
    })
  })

  it('show a manager sales but no payout', async () => {
    const { server, seller } = await setUpSeller({ plan: 'business' })

    expect(
      await getHome(createMember(server, seller.business, 'manager')),
    ).toMatchObject({ sales: expect.any(Object), payout: null })
  })

  it('show the Orders role no totals', async () => {
    const { server, seller } = await setUpSeller({ plan: 'business' })

    expect(
      await getHome(createMember(server, seller.business, 'orders')),
    ).toEqual({
      sales: null,
      payout: null,
      setupSteps: [],
      unreadNotificationCount: 0,
    })
  })
})

describe('setup steps', () => {
  it('are marked done as the shop is set up', async () => {
    const { server, seller } = await setUpSeller({ verified: 'pending' })
    insertProduct(server, seller.business)
    insertDeliveryArea(server, seller.business)

    expect((await getHome(seller)).setupSteps).toEqual([
      { id: 'add_product', isDone: true },
      { id: 'add_delivery_areas', isDone: true },
      { id: 'design_site', isDone: false },
      { id: 'verify_id', isDone: true },
      { id: 'share_site', isDone: false },
    ])
  })

  it('end with the first sale', async () => {
    const { server, seller } = await setUpSeller()
    await placePaidOrder(server, seller.business)

    expect((await getHome(seller)).setupSteps).toEqual([])
  })
})
