import { describe, expect, it } from 'vitest'
import { MINUTE_MS } from '../../src/lib/dates.js'
import { getBalance } from '../../src/modules/ledger/ledger.js'
import {
  DELIVERED_FORM,
  dispatchOrder,
  placeConfirmedOrder,
  setUpDelivery,
} from '../support/deliveries.js'
import { setUpSeller } from '../support/sellers.js'

const PROMPT_FORM = '.rider-due form'

/** `page` was opened before the prompt, and `waitingPage` after it. */
async function setUpPrompt() {
  const delivery = await setUpDelivery()
  const { server, seller, rider, page } = delivery
  return {
    ...delivery,
    waitingPage: await rider.submitForm(page, PROMPT_FORM),
    getFigures: async () => ({
      balance: getBalance(server.context, seller.business.id),
      netSales: (await seller.api.get('/home')).body.sales.today.netAmount,
      riderCash: (await seller.api.get('/rider-cash')).body.totalAmount,
    }),
  }
}

describe('M-Pesa at the door', () => {
  it('prompts the buyer for the total, and keeps the cash due until the callback', async () => {
    const { server, order, waitingPage } = await setUpPrompt()

    expect(server.mpesa.prompts).toMatchObject([
      { phone: order.buyerPhone, amount: 2000 },
    ])
    expect(waitingPage.heading).toBe('Cash to collect KES 2,000')
    expect(waitingPage.getValue('cash') ?? '').toBe('')
  })

  it('prompts another number', async () => {
    const { server, rider, page } = await setUpDelivery()

    await rider.submitForm(page, PROMPT_FORM, { phone: '0110 000 001' })

    expect(server.mpesa.prompts).toMatchObject([{ phone: '+254110000001' }])
  })

  it('explains an invalid number', async () => {
    const { rider, page } = await setUpDelivery()

    const refusal = await rider.submitForm(page, PROMPT_FORM, { phone: '0712' })

    expect(refusal.getFieldError('phone')).toContain(
      "isn't a full phone number",
    )
  })

  it('sends one prompt for a double submit', async () => {
    const { server, rider, page } = await setUpPrompt()

    await rider.submitForm(page, PROMPT_FORM)

    expect(server.mpesa.prompts).toHaveLength(1)
  })

  it('shows Already paid after the callback, with the usual fees and the status unchanged', async () => {
    const { server, rider, path, getOrder, getFigures } = await setUpPrompt()

    await server.mpesa.pay()

    expect((await rider.openPage(path)).heading).toContain('Already paid')
    expect(getOrder().status).toBe('out_for_delivery')
    expect(await getFigures()).toEqual({
      balance: 1_930_00,
      netSales: 1_930_00,
      riderCash: 0,
    })
  })

  it('sends no prompt once the order is paid', async () => {
    const { server, rider, page } = await setUpPrompt()
    await server.mpesa.pay()

    const nextPage = await rider.submitForm(page, PROMPT_FORM)

    expect(nextPage.heading).toContain('Already paid')
    expect(server.mpesa.prompts).toHaveLength(1)
  })

  it('returns to cash after a cancelled prompt', async () => {
    const { server, rider, path } = await setUpPrompt()

    await server.mpesa.fail()

    const page = await rider.openPage(path)
    expect(page.text).toContain('The buyer cancelled the M-Pesa prompt')
    expect(page.getValue('cash')).toBe('KES 2,000')
  })

  it('keeps the cash due after a wrong amount', async () => {
    const { server, rider, path } = await setUpPrompt()

    await server.mpesa.pay(undefined, { amount: 1500 })

    const page = await rider.openPage(path)
    expect(page.heading).toBe('Cash to collect KES 2,000')
    expect(page.text).toContain('a different amount')
  })

  it('tells the rider to take no cash while a reported payment lacks its callback', async () => {
    const { server, rider, path } = await setUpPrompt()
    server.mpesa.payWithoutCallback()

    await server.runJobs(2 * MINUTE_MS)

    const page = await rider.openPage(path)
    expect(page.heading).toBe('Collect no cash Being confirmed')
    expect(page.text).toContain("Don't take cash")
    expect(page.getValue('cash')).toBe('0')
  })

  it('reports no short cash to the seller while a reported payment lacks its callback', async () => {
    const { server, seller, order, rider, path } = await setUpPrompt()
    server.mpesa.payWithoutCallback()
    await server.runJobs(2 * MINUTE_MS)

    await rider.submitForm(await rider.openPage(path), DELIVERED_FORM)

    expect((await seller.api.get(`/orders/${order.id}`)).body).toMatchObject({
      status: 'delivered',
      notices: [{ reason: 'missing_confirmation' }],
    })
  })

  it('notifies the seller of the missing confirmation, not of short cash', async () => {
    const { server, seller, rider, path } = await setUpPrompt()
    server.mpesa.payWithoutCallback()
    await server.runJobs(2 * MINUTE_MS)

    await rider.submitForm(await rider.openPage(path), DELIVERED_FORM)

    const [latest] = (await seller.api.get('/notifications')).body.items
    expect(latest).toMatchObject({
      title: expect.stringContaining('was delivered'),
      body: expect.stringContaining("M-Pesa hasn't confirmed"),
    })
  })

  it('refunds a payment that confirms after cash was recorded', async () => {
    const { server, rider, page, getFigures } = await setUpPrompt()
    await rider.submitForm(page, DELIVERED_FORM)

    const receipt = await server.mpesa.pay()
    await server.drainOutbox()

    expect(server.mpesa.transfers).toMatchObject([
      { kind: 'reversal', amount: 2000, recipient: receipt },
    ])
    expect(await getFigures()).toEqual({
      balance: 0,
      netSales: 2_000_00,
      riderCash: 2_000_00,
    })
  })

  it('keeps a payment that confirms after the rider left without cash', async () => {
    const { server, rider, page, getOrder, getFigures } = await setUpPrompt()
    await rider.submitForm(page, DELIVERED_FORM, { cash: '0' })

    await server.mpesa.pay()

    expect(getOrder().actionReason).toBeNull()
    expect(await getFigures()).toEqual({
      balance: 1_930_00,
      netSales: 1_930_00,
      riderCash: 0,
    })
  })

  it('is not offered outside Kenya', async () => {
    const { server, seller } = await setUpSeller({ country: 'UG' })
    const order = await placeConfirmedOrder(server, seller)

    const { text } = await server.http.get(
      await dispatchOrder(seller, order, {
        riderName: 'Okello',
        riderPhone: '0772 123456',
      }),
    )

    expect(text).toContain('UGX')
    expect(text).not.toContain('M-Pesa')
  })
})

describe('cash on a page that was opened before M-Pesa confirmed', () => {
  async function setUpStalePage() {
    const prompt = await setUpPrompt()
    await prompt.server.mpesa.pay()
    return {
      ...prompt,
      question: await prompt.rider.submitForm(prompt.page, DELIVERED_FORM),
    }
  }

  it('asks the rider before anything is saved', async () => {
    const { question, getOrder } = await setUpStalePage()

    expect(question.status).toBe(409)
    expect(question.text).toContain('Do you have cash from this buyer?')
    expect(getOrder().status).toBe('out_for_delivery')
  })

  it('closes cleanly when the rider has none', async () => {
    const { rider, question, getOrder, getFigures } = await setUpStalePage()

    await rider.submitForm(question, DELIVERED_FORM, { extraCash: 'none' })

    expect(getOrder()).toMatchObject({
      status: 'delivered',
      actionReason: null,
    })
    expect(await getFigures()).toEqual({
      balance: 1_930_00,
      netSales: 1_930_00,
      riderCash: 0,
    })
  })

  it('flags kept cash and lists it under the rider, but not as a second sale', async () => {
    const { rider, question, getOrder, getFigures } = await setUpStalePage()

    await rider.submitForm(question, DELIVERED_FORM, { extraCash: 'kept' })

    expect(getOrder()).toMatchObject({
      status: 'delivered',
      actionReason: 'extra_cash',
    })
    expect(await getFigures()).toEqual({
      balance: 1_930_00,
      netSales: 1_930_00,
      riderCash: 2_000_00,
    })
  })

  it('needs the amount of kept cash', async () => {
    const { rider, question } = await setUpStalePage()

    const refusal = await rider.submitForm(question, DELIVERED_FORM, {
      extraCash: 'kept',
      cash: '',
    })

    expect(refusal.getFieldError('cash')).toBe('Please fill this in.')
  })
})
