import { describe, expect, it } from 'vitest'
import { DAY_MS, MINUTE_MS } from '../../src/lib/dates.js'
import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import { getBalance } from '../../src/modules/ledger/ledger.js'
import {
  CUSTOMER_PHONE,
  setUpBill,
  setUpDisputedBill,
  setUpPaidBill,
} from '../support/bills.js'

const UGANDAN_BILL = {
  shop: { country: 'UG' as const },
  customerPhone: '0772 123456',
}

describe('the bill page', () => {
  it('masks the phone and starts no payment', async () => {
    const { server, openPage } = await setUpBill()
    const page = await openPage()
    expect(page.text).toContain('0712 ••• 678')
    expect(page.html).not.toMatch(/712 ?345 ?678/)
    expect(server.mpesa.prompts).toEqual([])
  })

  it('shows markup in a line as text', async () => {
    const description = '<img src=x> & co'
    const { openPage } = await setUpBill({
      lines: [{ description, quantity: 1, unitPrice: 100 }],
    })
    expect((await openPage()).getTexts('.item-title')).toEqual([description])
  })

  it('answers 404 for an unknown token', async () => {
    const { server } = await setUpBill()
    expect((await server.http.get('/b/unknown')).status).toBe(404)
  })

  it('takes only cards outside Kenya', async () => {
    const { openPage, startPayment } = await setUpBill(UGANDAN_BILL)
    expect((await openPage()).text).not.toContain('M-Pesa')
    expect((await startPayment({ paymentMethod: 'mpesa' })).status).toBe(409)
  })

  it.each([
    [250_000_00, true],
    [250_001_00, false],
  ])('offers M-Pesa for a total of %i: %s', async (unitPrice, isOffered) => {
    const { openPage } = await setUpBill({
      lines: [{ description: 'Uniforms', quantity: 1, unitPrice }],
    })
    expect((await openPage()).text.includes('M-Pesa')).toBe(isOffered)
  })

  it('takes no payment for a suspended shop', async () => {
    const { server, seller, startPayment } = await setUpBill()
    updateBusiness(server.context, seller.business.id, {
      suspendedAt: server.clock.now(),
    })
    expect((await startPayment()).text).toContain(
      "This shop isn't taking payments",
    )
  })
})

describe('paying', () => {
  it("charges an order's fees and credits the net amount once", async () => {
    const { server, seller, reloadBill, receipt } = await setUpPaidBill()
    await server.mpesa.sendCallback()
    expect(await reloadBill()).toMatchObject({
      status: 'paid',
      actions: [],
      earnings: {
        processorFee: 30_00,
        platformFee: 40_00,
        net: 1_930_00,
        receipt,
      },
    })
    expect(getBalance(server.context, seller.business.id)).toBe(1_930_00)
  })

  it('notifies the seller', async () => {
    const { server, bill } = await setUpPaidBill()
    await server.drainOutbox()
    expect(server.push.notifications).toMatchObject([
      { title: 'Bill INV-0001 is paid', path: `/bills/${bill.id}` },
    ])
  })

  it('shows the customer the M-Pesa code', async () => {
    const { openPage, receipt } = await setUpPaidBill()
    expect((await openPage()).text).toContain(receipt)
  })

  it('accepts a card for an overdue bill', async () => {
    const { server, startPayment, reloadBill } = await setUpBill({
      dueInDays: 0,
    })
    await server.runJobs(DAY_MS)
    await startPayment({ paymentMethod: 'card' })
    await server.card.pay()
    expect(await reloadBill()).toMatchObject({
      status: 'paid',
      earnings: { method: 'card', net: 1_902_00 },
    })
  })

  it("keeps Daraja's reference and description short for a 60-character business name", async () => {
    const { server, startPayment } = await setUpBill({
      shop: { name: "Wanjirũ & Ng'ang'a Fashions ".padEnd(60, 'x') },
    })
    await startPayment()
    expect(server.mpesa.prompts).toMatchObject([
      {
        phone: CUSTOMER_PHONE,
        reference: expect.stringMatching(/^[A-Za-z0-9]{1,12}$/),
        description: expect.stringMatching(/^.{1,13}$/),
      },
    ])
  })
})

describe('payment problems', () => {
  it('refunds a wrong amount and lists the bill in Needs action', async () => {
    const { server, startPayment, reloadBill, listActionReasons } =
      await setUpBill()
    await startPayment()
    await server.mpesa.pay(undefined, { amount: 1500 })
    await server.drainOutbox()
    expect((await reloadBill()).status).toBe('sent')
    expect(server.mpesa.transfers).toMatchObject([
      { kind: 'reversal', amount: 1500 },
    ])
    expect(await listActionReasons()).toEqual(['wrong_amount'])
  })

  it('refunds a payment that arrives after voiding', async () => {
    const { server, seller, startPayment, postAction, openPage } =
      await setUpBill()
    await startPayment()
    await postAction('void')
    await server.mpesa.pay()
    await server.drainOutbox()
    expect(server.mpesa.transfers).toMatchObject([{ amount: 2000 }])
    expect(getBalance(server.context, seller.business.id)).toBe(0)
    expect((await openPage()).text).toContain('KES 2,000 is being sent back')
  })

  it('lets the seller retry a failed refund', async () => {
    const { server, startPayment, postAction, listActionReasons } =
      await setUpBill()
    await startPayment()
    await postAction('void')
    await server.mpesa.pay()
    await server.drainOutbox()
    await server.mpesa.failTransfer()
    expect(await listActionReasons()).toEqual(['refund_failed'])

    await postAction('retry-refund')
    await server.drainOutbox()
    expect(server.mpesa.transfers).toHaveLength(2)
    expect(await listActionReasons()).toEqual([])
  })

  it('settles a lost callback with the code that the seller types', async () => {
    const {
      server,
      startPayment,
      postAction,
      openPage,
      reloadBill,
      listActionReasons,
    } = await setUpBill()
    await startPayment()
    const receipt = server.mpesa.payWithoutCallback()
    await server.runJobs(2 * MINUTE_MS)
    expect((await openPage()).heading).toBe("Don't pay again")
    expect(await listActionReasons()).toEqual(['missing_confirmation'])

    await postAction('mpesa-code', { receipt })
    await server.drainOutbox()
    await server.mpesa.sendStatusResults()
    expect((await reloadBill()).status).toBe('paid')
    expect(await listActionReasons()).toEqual([])
  })
})

describe('a lost dispute', () => {
  it('takes back the net amount', async () => {
    const { server, seller, reloadBill } = await setUpDisputedBill()
    expect((await reloadBill()).earnings.status).toBe('reversed')
    expect(getBalance(server.context, seller.business.id)).toBe(0)
  })

  it('is marked in the bill list', async () => {
    const { server, seller } = await setUpDisputedBill()
    expect((await seller.api.get('/bills')).body.items).toMatchObject([
      { status: 'paid', disputeLostAt: server.clock.now() },
    ])
  })

  it('leaves the WhatsApp message empty', async () => {
    const { reloadBill } = await setUpDisputedBill()
    expect((await reloadBill()).whatsappUrl).not.toContain('text=')
  })

  it("is shown on the customer's page", async () => {
    const { openPage } = await setUpDisputedBill()
    expect((await openPage()).heading).toBe('This payment was reversed')
  })

  it("over a part is shown as such on the customer's page", async () => {
    const { openPage } = await setUpDisputedBill(100_00)
    expect((await openPage()).heading).toBe('Part of this payment was reversed')
  })
})
