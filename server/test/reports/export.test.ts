import { parse } from 'csv-parse/sync'
import { describe, expect, it } from 'vitest'
import { HOUR_MS } from '../../src/lib/dates.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import { createCsvStream } from '../../src/modules/reports/csv-export.js'
import { deliverForCash, placeConfirmedOrder } from '../support/deliveries.js'
import { setUpCardOrder } from '../support/disputes.js'
import { placeOrder, placePaidOrder } from '../support/orders.js'
import {
  createMember,
  createSeller,
  setUpSeller,
  type Seller,
} from '../support/sellers.js'

const TODAY = { from: '2027-03-10', to: '2027-03-10' }

async function exportRows({ api }: Seller, kind = 'orders', range = TODAY) {
  const { text } = await api.get(`/exports/${kind}`).query(range).expect(200)
  return parse<Record<string, string>>(text, { columns: true, bom: true })
}

describe('the orders export', () => {
  it('has one row per order, with plain amounts and the net after fees', async () => {
    const { server, seller } = await setUpSeller()
    const order = await placeOrder(server, seller.business, { quantity: 2 })
    const receipt = await server.mpesa.pay()

    expect(await exportRows(seller)).toMatchObject([
      {
        Order: String(order.number),
        Date: '2027-03-10 12:00:00',
        Status: 'Paid',
        Items: '2 x Kitenge wrap dress',
        Total: '4000',
        'M-Pesa code': receipt,
        Fees: '140',
        Net: '3860',
      },
    ])
  })

  it('counts collected cash as net, and nothing for a refunded order', async () => {
    const { server, seller } = await setUpSeller()
    await deliverForCash(server, seller, { cash: '1500' })
    cancelOrder(
      server.context,
      (await placePaidOrder(server, seller.business)).id,
      seller.actor,
    )

    expect(await exportRows(seller)).toMatchObject([
      { 'Cash collected': '1500', Fees: '0', Net: '1500', Rider: 'Otieno' },
      { Status: 'Cancelled', Refunded: '2000', Fees: '0', Net: '0' },
    ])
  })

  it('keeps the undisputed share of the fees and the net', async () => {
    const { card, seller } = await setUpCardOrder()
    await card.loseDispute(undefined, { amount: 500_00 })

    expect(await exportRows(seller)).toMatchObject([
      { Refunded: '500', Fees: '73.5', Net: '1426.5' },
    ])
  })

  it('starts with a byte order mark and ends lines as Excel does', async () => {
    const { seller } = await setUpSeller()

    const { text } = await seller.api
      .get('/exports/orders')
      .query(TODAY)
      .expect('Content-Type', 'text/csv; charset=utf-8')

    expect(text).toMatch(/^\uFEFF"Order",.*"Rider"\r\n$/)
  })

  it('keeps accents, quotes, commas and line breaks', async () => {
    const { server, seller } = await setUpSeller()
    await placeConfirmedOrder(server, seller, {
      buyerName: "Wanjirũ Ng'ang'a 🌸",
      note: 'Say "hodi",\nthen wait',
    })

    expect(await exportRows(seller)).toMatchObject([
      { Buyer: "Wanjirũ Ng'ang'a 🌸", Note: 'Say "hodi",\nthen wait' },
    ])
  })

  it.each([
    ['+254712345678', '0712 345 678'],
    ['+256772123456', '(+256) 772 123456'],
  ])(
    'writes the phone %s as neither a number nor a formula',
    async (buyerPhone, expectedCell) => {
      const { server, seller } = await setUpSeller()
      await placeConfirmedOrder(server, seller, { buyerPhone })

      expect(await exportRows(seller)).toMatchObject([{ Phone: expectedCell }])
    },
  )

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])(
    'never lets the buyer text %s start a formula',
    async (text) => {
      const { server, seller } = await setUpSeller()
      await placePaidOrder(server, seller.business, {
        buyerName: text,
        address: text,
        note: text,
      })

      expect(await exportRows(seller)).toMatchObject([
        { Buyer: `'${text}`, Address: `'${text}`, Note: `'${text}` },
      ])
      expect((await exportRows(seller, 'statement'))[0]?.Customer).toBe(
        `'${text}`,
      )
    },
  )

  it.each([
    ['007', "'007"],
    ['12/4', "'12/4"],
    ['12E3', "'12E3"],
    ['12', '12'],
    ['12B Rose Court', '12B Rose Court'],
  ])(
    'writes the address %s as %s, which a spreadsheet does not convert',
    async (address, expectedCell) => {
      const { server, seller } = await setUpSeller()
      await placeConfirmedOrder(server, seller, { address })

      expect(await exportRows(seller)).toMatchObject([
        { Address: expectedCell },
      ])
    },
  )

  it("includes only this business's orders of the local dates", async () => {
    const { server, seller } = await setUpSeller()
    await placeConfirmedOrder(server, createSeller(server))
    server.clock.advance(12 * HOUR_MS - 1)
    const lastOfDay = await placeConfirmedOrder(server, seller)
    server.clock.advance(1)
    await placeConfirmedOrder(server, seller)

    expect(await exportRows(seller)).toMatchObject([
      { Order: String(lastOfDay.number) },
    ])
  })

  it('neither skips nor repeats orders of one instant across batches', async () => {
    const { server, seller } = await setUpSeller()
    const expectedNumbers = []
    while (expectedNumbers.length < 60)
      expectedNumbers.push(
        String((await placeConfirmedOrder(server, seller)).number),
      )

    expect((await exportRows(seller)).map((row) => row.Order)).toEqual(
      expectedNumbers,
    )
  })

  it.each([
    [{ from: '2027-03-11', to: '2027-03-10' }, 'before_start_date'],
    [{ from: '2027-02-01', to: '2027-02-30' }, 'invalid_date'],
    [{ from: '2027-02-01', to: '9999-12-31' }, 'invalid_date'],
  ])('refuses the range %o', async (range, code) => {
    const { seller } = await setUpSeller()

    const { body } = await seller.api
      .get('/exports/orders')
      .query(range)
      .expect(400)

    expect(body.details.fields).toEqual({ to: code })
  })
})

it('exports the statement with debits as negative numbers', async () => {
  const { server, seller } = await setUpSeller()
  const { number } = await placePaidOrder(server, seller.business)

  expect(await exportRows(seller, 'statement')).toMatchObject([
    { Type: 'Sale', Reference: `#${number}`, Amount: '2000', Balance: '2000' },
    { Type: 'Payment fee', Amount: '-30', Balance: '1970' },
    { Type: 'Rafu fee', Amount: '-40', Balance: '1930' },
  ])
})

it.each([
  ['manager', 'orders', 200],
  ['manager', 'statement', 403],
  ['orders', 'orders', 403],
] as const)(
  'answers the %s role, for %s, with %i',
  async (role, kind, expectedStatus) => {
    const { server, seller } = await setUpSeller({ plan: 'business' })

    const { status } = await createMember(server, seller.business, role)
      .api.get(`/exports/${kind}`)
      .query(TODAY)

    expect(status).toBe(expectedStatus)
  },
)

it('lets other work run between two batches', async () => {
  const events: string[] = []
  function* generateBatches() {
    for (const row of ['first', 'second']) {
      events.push(row)
      setImmediate(() => events.push('other work'))
      yield [row]
    }
  }

  await createCsvStream(
    [{ heading: 'Name', getCell: (row: string) => row }],
    generateBatches(),
  ).toArray()

  expect(events.slice(0, 3)).toEqual(['first', 'other work', 'second'])
})
