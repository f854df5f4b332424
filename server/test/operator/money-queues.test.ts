import { describe, expect, it } from 'vitest'
import { MINUTE_MS, SECOND_MS } from '../../src/lib/dates.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import { placeOrder, placePaidOrder, reloadOrder } from '../support/orders.js'
import {
  addToBalance,
  BANK_DESTINATION,
  setDestination,
  setUpPayouts,
  signInOperator,
} from '../support/payouts.js'

async function setUpConsole(options?: Parameters<typeof setUpPayouts>[0]) {
  const setup = await setUpPayouts(options)
  return { ...setup, ...(await signInOperator(setup.server)) }
}

describe('an unconfirmed payment', () => {
  async function setUpLostCallback() {
    const setup = await setUpConsole()
    const order = await placeOrder(setup.server, setup.seller.business)
    const receipt = setup.server.mpesa.payWithoutCallback()
    await setup.server.runJobs(90 * SECOND_MS)
    async function enterCode(code: string) {
      await setup.submitAction('payments', {
        action: 'payment_code_entered',
        receipt: code,
      })
      await setup.server.drainOutbox()
      await setup.server.mpesa.sendStatusResults()
    }
    return { ...setup, order, receipt, enterCode }
  }

  it('is settled by its M-Pesa code', async () => {
    const { server, order, receipt, enterCode } = await setUpLostCallback()
    await enterCode(receipt.toLowerCase())
    expect(reloadOrder(server, order).status).toBe('paid')
  })

  it('shows the account reference that the M-Pesa statement has', async () => {
    const { server, browser, listRecordPaths } = await setUpLostCallback()
    const [path = ''] = await listRecordPaths('payments')
    expect((await browser.get(path)).text).toContain(
      `<dd>${server.mpesa.prompts[0].reference}</dd>`,
    )
  })

  it('stays listed after a code that does not match', async () => {
    const { browser, enterCode } = await setUpLostCallback()
    await enterCode('AAAAAAAAAA')
    expect((await browser.get('/operator/payments')).text).toContain(
      "Code didn't match",
    )
  })

  it('can be closed as unpaid', async () => {
    const { server, order, submitAction, listRecordPaths } =
      await setUpLostCallback()
    await submitAction('payments', {
      action: 'payment_closed',
      reason: 'Not on the statement',
    })
    expect(await listRecordPaths('payments')).toEqual([])
    expect(reloadOrder(server, order)).toMatchObject({
      status: 'pending_payment',
      problems: [],
    })
  })
})

describe('a refund', () => {
  async function setUpRefund({ isPaidOut = false } = {}) {
    const setup = await setUpConsole({ balance: 0 })
    const { server, seller } = setup
    const order = await placePaidOrder(server, seller.business)
    if (isPaidOut) await setup.payOut()
    cancelOrder(server.context, order.id, seller.actor)
    await server.drainOutbox()
    async function countReversals() {
      await server.drainOutbox()
      return server.mpesa.transfers.filter(({ kind }) => kind === 'reversal')
        .length
    }
    return { ...setup, countReversals }
  }

  it('that the balance cannot cover is sent once approved', async () => {
    const { submitAction, countReversals } = await setUpRefund({
      isPaidOut: true,
    })
    expect(await countReversals()).toBe(0)
    await submitAction('refunds', { action: 'refund_approved' })
    expect(await countReversals()).toBe(1)
  })

  it('that failed is sent again once for a repeated form', async () => {
    const { server, browser, listRecordPaths, countReversals } =
      await setUpRefund()
    await server.mpesa.failTransfer()
    const [path = ''] = await listRecordPaths('refunds')
    await Promise.all(
      [1, 2].map(() => browser.post(path).send({ action: 'refund_retried' })),
    )
    expect(await countReversals()).toBe(2)
  })

  it('that is unresolved cannot be sent again', async () => {
    const { server, submitAction, countReversals } = await setUpRefund()
    await server.runJobs(30 * MINUTE_MS)
    expect(
      (await submitAction('refunds', { action: 'refund_retried' })).status,
    ).toBe(409)
    expect(await countReversals()).toBe(1)
  })

  it('that is unresolved can be marked as sent', async () => {
    const { server, submitAction, listRecordPaths } = await setUpRefund()
    await server.runJobs(30 * MINUTE_MS)
    await submitAction('refunds', {
      action: 'refund_marked_sent',
      reference: 'UA12345678',
    })
    expect(await listRecordPaths('refunds')).toEqual([])
  })

  it('that is unresolved can be marked as failed', async () => {
    const { server, browser, submitAction } = await setUpRefund()
    await server.runJobs(30 * MINUTE_MS)
    const { headers } = await submitAction('refunds', {
      action: 'refund_marked_failed',
      reason: 'Not on the statement',
    })
    expect((await browser.get(headers.location ?? '')).text).toContain(
      'Send the refund again',
    )
  })
})

describe('an unresolved payout', () => {
  async function setUpUnresolvedPayout() {
    const setup = await setUpConsole()
    await setup.payOut()
    await setup.server.runJobs(30 * MINUTE_MS)
    return setup
  }

  it('can be marked as sent', async () => {
    const { submitAction, listPayouts } = await setUpUnresolvedPayout()
    await submitAction('payouts', {
      action: 'payout_marked_sent',
      reference: 'UA12345678',
    })
    expect(await listPayouts()).toMatchObject([
      { status: 'sent', receipt: 'UA12345678' },
    ])
  })

  it('is returned once when both the operator and M-Pesa fail it', async () => {
    const { server, submitAction, readBalance } = await setUpUnresolvedPayout()
    await submitAction('payouts', {
      action: 'payout_marked_failed',
      reason: 'Not on the statement',
    })
    await server.mpesa.failTransfer()
    expect(readBalance()).toBe(5_000_00)
  })
})

describe('a queue longer than one page', () => {
  async function setUpLongQueue() {
    const setup = await setUpConsole({ balance: 27 * 250_000_00 })
    setup.server.context.providers.mpesa = null
    await setup.payOut()
    return {
      ...setup,
      firstPage: (await setup.browser.get('/operator/payouts')).text,
    }
  }

  it('lists each record once across its pages', async () => {
    const { browser, firstPage } = await setUpLongQueue()
    const [nextPath = ''] =
      /\/operator\/payouts\?cursor=[\w-]+/.exec(firstPage) ?? []
    const paths = [firstPage, (await browser.get(nextPath)).text].map((text) =>
      text.match(/\/operator\/payouts\/[\w-]+/g),
    )
    expect(paths.map(({ length }) => length)).toEqual([25, 2])
    expect(new Set(paths.flat()).size).toBe(27)
  })

  it('counts all its records in the menu', async () => {
    const { firstPage } = await setUpLongQueue()
    expect(firstPage).toContain('<span class="console-count">27</span>')
  })
})

describe('a payout outside Kenya', () => {
  async function setUpBankTransfer() {
    const setup = await setUpConsole({
      country: 'UG',
      balance: 900_123,
      destination: BANK_DESTINATION,
    })
    await setup.payOut()
    const [path = ''] = await setup.listRecordPaths('payouts')
    return { ...setup, path }
  }

  it('waits for the operator as one transfer, and never reaches M-Pesa', async () => {
    const { server, listPayouts } = await setUpBankTransfer()
    await server.runJobs(60 * MINUTE_MS)
    expect(await listPayouts()).toMatchObject([
      { amount: 900_123, stage: 'bank_transfer' },
    ])
    expect(server.mpesa.transfers).toEqual([])
  })

  it('shows its account number only once started', async () => {
    const { browser, path } = await setUpBankTransfer()
    expect((await browser.get(path)).text).not.toContain(
      BANK_DESTINATION.accountNumber,
    )
    await browser.post(path).send({ action: 'payout_started' })
    expect((await browser.get(path)).text).toContain(
      BANK_DESTINATION.accountNumber,
    )
  })

  it('can be started only once', async () => {
    const { browser, path } = await setUpBankTransfer()
    await browser.post(path).send({ action: 'payout_started' })
    const { text } = await browser
      .post(path)
      .send({ action: 'payout_started' })
      .expect(409)
    expect(text).toContain('This has changed in the meantime')
  })

  it("is marked as sent with the bank's reference", async () => {
    const { browser, path, listPayouts } = await setUpBankTransfer()
    await browser.post(path).send({ action: 'payout_started' })
    await browser
      .post(path)
      .send({ action: 'payout_marked_sent', reference: 'FT2706900123' })
    expect(await listPayouts()).toMatchObject([
      { status: 'sent', receipt: 'FT2706900123' },
    ])
  })

  it('cannot be started after a change of destination', async () => {
    const { server, seller, browser, path } = await setUpBankTransfer()
    await setDestination(server, seller, {
      ...BANK_DESTINATION,
      accountNumber: '99999999',
    })
    expect(
      (await browser.post(path).send({ action: 'payout_started' })).status,
    ).toBe(409)
  })

  it('can be returned to a balance that has become negative', async () => {
    const { server, seller, browser, path, readBalance } =
      await setUpBankTransfer()
    addToBalance(server, seller, -123)
    await browser.post(path).send({ action: 'payout_cancelled' })
    expect(readBalance()).toBe(900_000)
  })
})
