import { describe, expect, it } from 'vitest'
import { listDeletionBlockers } from '../../src/modules/accounts/deletion-blockers.js'
import { setUpCardOrder } from '../support/disputes.js'
import { signInOperator } from '../support/payouts.js'

async function setUpConsole() {
  const setup = await setUpCardOrder()
  const operator = await signInOperator(setup.server)
  async function readDisputePage() {
    const [path = ''] = await operator.listRecordPaths('disputes')
    return (await operator.browser.get(path)).text
  }
  return { ...setup, ...operator, readDisputePage }
}

describe('a dispute that is lost beside a refund', () => {
  async function setUpSubmittedRefund() {
    const setup = await setUpConsole()
    setup.cancel()
    await setup.server.drainOutbox()
    return setup
  }

  async function setUpDoublePayment() {
    const setup = await setUpSubmittedRefund()
    await setup.card.completeRefund()
    await setup.card.loseDispute(undefined, { amount: 500_00 })
    return setup
  }

  it('does not debit the seller again', async () => {
    const { readBalance } = await setUpDoublePayment()
    expect(readBalance()).toBe(0)
  })

  it("shows Rafu's loss and the references that contest it", async () => {
    const { card, readDisputePage } = await setUpDoublePayment()
    const page = await readDisputePage()
    expect(page).toMatch(/Rafu's loss<\/dt><dd>KES\s500</)
    expect(page).toContain(card.disputes[0].disputeId)
    expect(page).toContain(card.payments[0].paymentRef)
    expect(page).toContain(card.refunds[0].refundId)
  })

  it('is emailed to the operator once', async () => {
    const { server, card, listRecordPaths } = await setUpDoublePayment()
    await card.sendWebhook()
    await server.drainOutbox()
    const [path] = await listRecordPaths('disputes')
    expect(
      server.email.messages.filter(({ text }) => text.includes(path)),
    ).toHaveLength(1)
  })

  it('stays closed after a replay', async () => {
    const { card, submitAction, listRecordPaths } = await setUpDoublePayment()
    await submitAction('disputes', {
      action: 'dispute_reviewed',
      outcome: 'Recovered',
    })
    await card.sendWebhook()
    expect(await listRecordPaths('disputes')).toEqual([])
  })

  it('is listed only once the submitted refund succeeds', async () => {
    const { card, listRecordPaths, readDisputePage } =
      await setUpSubmittedRefund()
    await card.loseDispute()
    expect(await listRecordPaths('disputes')).toEqual([])
    await card.completeRefund()
    expect(await readDisputePage()).toContain('Paid twice')
  })

  it('is listed when a refund that was reported failed succeeds in its first amount', async () => {
    const { card, readDisputePage } = await setUpSubmittedRefund()
    await card.failRefund()
    await card.loseDispute(undefined, { amount: 500_00 })
    await card.completeRefund()
    expect(await readDisputePage()).toContain('Paid twice')
  })
})

describe('an open dispute', () => {
  it('releases its held refund when it is marked as won', async () => {
    const { card, cancel, submitAction, listSentRefunds } = await setUpConsole()
    await card.openDispute()
    cancel()
    await submitAction('disputes', {
      action: 'dispute_marked_won',
      reference: 'CB-1',
    })
    expect(await listSentRefunds()).toEqual([2_000_00])
  })

  it('is debited once when it is marked as lost and then reported lost', async () => {
    const { card, submitAction, readBalance } = await setUpConsole()
    await card.openDispute(undefined, { amount: 500_00 })
    await submitAction('disputes', {
      action: 'dispute_marked_lost',
      reference: 'CB-1',
    })
    expect(readBalance()).toBe(1_426_50)
    await card.updateDispute({ status: 'lost' })
    expect(readBalance()).toBe(1_426_50)
  })

  it('blocks deleting the account', async () => {
    const { server, seller, card } = await setUpCardOrder()
    await card.openDispute()
    expect(listDeletionBlockers(server.context, seller.business)).toContain(
      'open_disputes',
    )
  })
})

it('debits a dispute in another currency by the amount that the operator enters', async () => {
  const { card, submitAction, readBalance } = await setUpConsole()
  await card.loseDispute(undefined, { amount: 3_90, currency: 'USD' })
  expect(readBalance()).toBe(1_902_00)
  await submitAction('disputes', {
    action: 'dispute_amount_entered',
    disputedAmount: '500',
    reference: 'CB-1',
  })
  expect(readBalance()).toBe(1_426_50)
})

it("lists a lost dispute that is won at a later stage, with the shop's debit", async () => {
  const { card, readDisputePage } = await setUpConsole()
  await card.loseDispute()
  await card.updateDispute({ stage: 'arbitration', status: 'won' })
  expect(await readDisputePage()).toMatch(
    /Won on appeal.+Taken from the shop<\/dt><dd>KES\s1,902</s,
  )
})
