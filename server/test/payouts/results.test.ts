import { describe, expect, it } from 'vitest'
import { DAY_MS, MINUTE_MS } from '../../src/lib/dates.js'
import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import { addToBalance, setUpPayouts } from '../support/payouts.js'

async function setUpSubmittedPayout() {
  const setup = await setUpPayouts()
  await setup.payOut()
  return { ...setup, mpesa: setup.server.mpesa }
}

describe('a payout result', () => {
  it('marks a success as sent, with its receipt', async () => {
    const { mpesa, listPayouts } = await setUpSubmittedPayout()
    const receipt = await mpesa.completeTransfer()
    expect(await listPayouts()).toMatchObject([{ status: 'sent', receipt }])
  })

  it('returns the funds once for a repeated failure', async () => {
    const { mpesa, readBalance, listPayouts } = await setUpSubmittedPayout()
    await Promise.all([mpesa.failTransfer(), mpesa.failTransfer()])
    expect(readBalance()).toBe(5_000_00)
    expect(await listPayouts()).toMatchObject([{ status: 'failed' }])
  })

  it('texts the owner once about a failure', async () => {
    const { mpesa, listOwnerTexts } = await setUpSubmittedPayout()
    await mpesa.failTransfer()
    await mpesa.failTransfer()
    expect(await listOwnerTexts(/payout failed.*KES 5,000/)).toMatchObject([
      { encoding: 'gsm7' },
    ])
  })

  it('ignores a failure after a success', async () => {
    const { mpesa, readBalance } = await setUpSubmittedPayout()
    await mpesa.completeTransfer()
    await mpesa.failTransfer()
    expect(readBalance()).toBe(0)
  })

  it('debits again, once, for a success after a failure', async () => {
    const { mpesa, readBalance, listPayouts } = await setUpSubmittedPayout()
    await mpesa.failTransfer()
    await mpesa.completeTransfer()
    await mpesa.completeTransfer()
    expect(readBalance()).toBe(0)
    expect(await listPayouts()).toMatchObject([
      { stage: 'sent_late' },
      { stage: 'failed' },
    ])
  })

  it('stops a queued payout of returned funds that were sent after all', async () => {
    const { server, api, mpesa, readBalance } = await setUpSubmittedPayout()
    await mpesa.failTransfer()
    await api.post('/payouts').expect(200)
    await mpesa.completeTransfer()
    await server.runJobs()
    expect(mpesa.transfers).toHaveLength(1)
    expect(readBalance()).toBe(0)
  })

  it('treats a queue timeout and an undocumented code as no result', async () => {
    const { mpesa, listPayouts } = await setUpSubmittedPayout()
    await mpesa.timeOutTransfer()
    await mpesa.failTransfer(undefined, 17)
    expect(await listPayouts()).toMatchObject([{ status: 'scheduled' }])
  })

  it('goes to the operator after 30 minutes, and stays scheduled', async () => {
    const { server, listPayouts } = await setUpSubmittedPayout()
    await server.runJobs(30 * MINUTE_MS - 1)
    expect(await listPayouts()).toMatchObject([{ stage: 'sending' }])
    await server.runJobs(1)
    expect(await listPayouts()).toMatchObject([
      { status: 'scheduled', stage: 'checking' },
    ])
  })

  it('still applies after it went to the operator', async () => {
    const { server, mpesa, listPayouts } = await setUpSubmittedPayout()
    await server.runJobs(DAY_MS)
    await mpesa.completeTransfer()
    expect(await listPayouts()).toMatchObject([{ status: 'sent' }])
  })

  it('is refused with an unknown token', async () => {
    const { server } = await setUpSubmittedPayout()
    const { status } = await server.http
      .post('/webhooks/mobile-money/payouts/0123abcd')
      .send({})
    expect(status).toBe(404)
  })

  it('is refused with a malformed body', async () => {
    const { server, mpesa } = await setUpSubmittedPayout()
    const { pathname } = new URL(mpesa.transfers[0]?.resultUrl ?? '')
    const { status } = await server.http.post(pathname).send({ ResultCode: 1 })
    expect(status).toBe(400)
  })
})

describe('submitting a payout', () => {
  it('returns the funds and does not retry when M-Pesa is down', async () => {
    const { server, payOut, readBalance } = await setUpPayouts()
    server.mpesa.setMode('down')
    await payOut()
    server.mpesa.setMode('up')
    await server.runJobs(DAY_MS)
    expect(readBalance()).toBe(5_000_00)
    expect(server.mpesa.transfers).toEqual([])
  })

  it.each(['slow', 'garbage'] as const)(
    'neither resends nor returns the funds when M-Pesa is %s',
    async (mode) => {
      const { server, payOut, readBalance } = await setUpPayouts()
      server.mpesa.setMode(mode)
      await payOut()
      server.mpesa.setMode('up')
      await server.runJobs(30 * DAY_MS)
      expect(server.mpesa.transfers).toHaveLength(1)
      expect(readBalance()).toBe(0)
    },
  )

  it('waits while the shop is suspended', async () => {
    const { server, seller, api } = await setUpPayouts()
    await api.post('/payouts').expect(200)
    updateBusiness(server.context, seller.business.id, { suspendedAt: 1 })
    await server.runJobs(DAY_MS)
    expect(server.mpesa.transfers).toEqual([])
    updateBusiness(server.context, seller.business.id, { suspendedAt: null })
    await server.runJobs()
    expect(server.mpesa.transfers).toHaveLength(1)
  })

  it('cancels a payout when a refund has made the balance negative', async () => {
    const { server, seller, api, readBalance, listPayouts } =
      await setUpPayouts()
    await api.post('/payouts').expect(200)
    addToBalance(server, seller, -2_000_00)
    await server.runJobs()
    expect(await listPayouts()).toMatchObject([
      { status: 'failed', stage: 'cancelled' },
    ])
    expect(readBalance()).toBe(3_000_00)
  })

  it('leaves the payout to the operator when M-Pesa is not configured', async () => {
    const { server, payOut, listPayouts } = await setUpPayouts()
    server.context.providers.mpesa = null
    await payOut()
    expect(await listPayouts()).toMatchObject([{ stage: 'bank_transfer' }])
  })
})
