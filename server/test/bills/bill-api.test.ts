import { describe, expect, it } from 'vitest'
import { DAY_MS } from '../../src/lib/dates.js'
import { CUSTOMER_PHONE, postBill, setUpBill } from '../support/bills.js'
import { failQueuedTexts } from '../support/messages.js'
import { createMember, createPhone, createSeller } from '../support/sellers.js'

const LINE = { description: 'Scarf', quantity: 1, unitPrice: 100_00 }

describe('sending a bill', () => {
  it('texts the total, due date and link in GSM-7', async () => {
    const { server, bill } = await setUpBill({ customerPhone: '0712-345 678' })
    expect(server.sms.messages).toMatchObject([
      {
        to: CUSTOMER_PHONE,
        encoding: 'gsm7',
        text: `Zuri Threads: your bill INV-0001 of KES 2,000 is due on 17 Mar 2027. Pay here: ${bill.url}`,
      },
    ])
  })

  it("texts in the customer's language", async () => {
    const { server } = await setUpBill({ language: 'sw' })
    expect(server.sms.messages[0]?.text).toContain('bili yako INV-0001')
  })

  it('numbers bills per business and never reuses a voided number', async () => {
    const { server, seller, postAction } = await setUpBill()
    await postAction('void')
    expect((await postBill(server, seller)).body.number).toBe('INV-0002')
    expect((await postBill(server, createSeller(server))).body.number).toBe(
      'INV-0001',
    )
  })

  it.each([
    [{ customerName: ' ' }, { customerName: 'required' }],
    [{ customerPhone: '0712' }, { customerPhone: 'invalid_phone' }],
    [{ dueInDays: -1 }, { dueDate: 'date_in_past' }],
    [{ dueDate: '9999-12-31' }, { dueDate: 'date_too_far' }],
    [{ dueDate: '2027-04-31' }, { dueDate: 'invalid_date' }],
    [{ lines: [] }, { lines: 'required' }],
    [{ lines: Array(51).fill(LINE) }, { lines: 'too_many' }],
    [
      { lines: [LINE, { ...LINE, unitPrice: 99_50 }] },
      { 'lines.1.unitPrice': 'whole_amount_required' },
    ],
    [
      { lines: [{ ...LINE, unitPrice: 0 }] },
      { 'lines.0.unitPrice': 'too_small' },
    ],
    [
      { lines: [{ ...LINE, quantity: 9_999, unitPrice: 1e10 }] },
      { 'lines.0.unitPrice': 'too_large' },
    ],
  ])(
    'refuses invalid input %# without taking a number',
    async (input, fields) => {
      const { server, seller } = await setUpBill()
      const { body } = await postBill(server, seller, input).expect(400)
      expect(body.details.fields).toEqual(fields)
      expect((await postBill(server, seller)).body.number).toBe('INV-0002')
    },
  )

  it('limits the texts to one customer, across sends and resends', async () => {
    const { server, seller, postAction } = await setUpBill()
    for (let resendCount = 0; resendCount < 4; resendCount++)
      await postAction('resend')
    await postAction('resend').expect(429)
    await postBill(server, seller).expect(429)
    await server.drainOutbox()
    expect(server.sms.messages).toHaveLength(5)
  })
})

describe('the bill list', () => {
  it('filters by status', async () => {
    const { server, seller, postAction } = await setUpBill()
    await postBill(server, seller)
    await postAction('void')
    const { body } = await seller.api.get('/bills?status=void')
    expect(body.items).toMatchObject([{ number: 'INV-0001' }])
  })

  it('pages newest first', async () => {
    const { server, seller } = await setUpBill()
    for (let billCount = 0; billCount < 25; billCount++)
      await postBill(server, seller, { customerPhone: createPhone() })
    const { body: firstPage } = await seller.api.get('/bills')
    const { body: lastPage } = await seller.api
      .get('/bills')
      .query({ cursor: firstPage.nextCursor })
    expect(firstPage.items[0].number).toBe('INV-0026')
    expect(lastPage).toMatchObject({
      items: [{ number: 'INV-0001' }],
      nextCursor: null,
    })
  })

  it('counts each status and sums what is unpaid', async () => {
    const { server, seller } = await setUpBill({ dueInDays: 0 })
    await postBill(server, seller)
    await server.runJobs(DAY_MS)
    expect((await seller.api.get('/bill-totals')).body).toEqual({
      counts: [
        { status: 'sent', count: 1 },
        { status: 'overdue', count: 1 },
        { status: 'paid', count: 0 },
        { status: 'void', count: 0 },
      ],
      amounts: { unpaid: 4_000_00, overdue: 2_000_00 },
    })
  })

  it('hides the sums from the orders role', async () => {
    const { server, seller } = await setUpBill({ shop: { plan: 'business' } })
    const { api } = createMember(server, seller.business, 'orders')
    expect((await api.get('/bill-totals')).body.amounts).toBeNull()
  })

  it("does not find another business's bill", async () => {
    const { server, bill } = await setUpBill()
    expect(
      (await createSeller(server).api.get(`/bills/${bill.id}`)).status,
    ).toBe(404)
  })
})

describe('voiding', () => {
  it('tells the customer and removes the payment form', async () => {
    const { server, postAction, openPage } = await setUpBill()
    await postAction('void')
    await server.drainOutbox()
    const page = await openPage()
    expect(server.sms.messages.at(-1)?.text).toContain('INV-0001 was cancelled')
    expect(page.heading).toBe('This bill was cancelled')
    expect(page.$('form')).toHaveLength(0)
  })

  it.each(['void', 'resend'])('refuses %s on a paid bill', async (action) => {
    const { server, startPayment, postAction } = await setUpBill()
    await startPayment()
    await server.mpesa.pay()
    expect((await postAction(action).expect(409)).body.code).toBe('nothing_due')
  })

  it('drops a payment request that was still waiting for the gateway', async () => {
    const { server, postAction } = await setUpBill()
    await postAction('resend')
    await postAction('void')
    await server.drainOutbox()
    expect(
      server.sms.messages.filter(({ text }) => text.includes('Pay here')),
    ).toHaveLength(1)
  })
})

describe('a text that fails all retries', () => {
  async function setUpFailedText() {
    const setup = await setUpBill()
    await setup.postAction('resend')
    await failQueuedTexts(setup.server)
    return setup
  }

  it('appears in Needs action and on the bill', async () => {
    const { listActionReasons, reloadBill } = await setUpFailedText()
    expect(await listActionReasons()).toEqual(['message_failed'])
    expect((await reloadBill()).texts).toMatchObject([
      { status: 'failed' },
      { status: 'sent' },
    ])
  })

  it('leaves Needs action when the bill is sent again', async () => {
    const { listActionReasons, postAction } = await setUpFailedText()
    await postAction('resend')
    expect(await listActionReasons()).toEqual([])
  })
})
