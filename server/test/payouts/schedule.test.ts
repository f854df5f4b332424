import { describe, expect, it } from 'vitest'
import { DAY_MS, HOUR_MS } from '../../src/lib/dates.js'
import { getNextRunTime } from '../../src/modules/payouts/payout-settings.js'
import { addToBalance, setUpPayouts } from '../support/payouts.js'

/** From the tests' start, Wednesday 12:00, to Monday 09:00. */
const UNTIL_MONDAY_RUN_MS = 4 * DAY_MS + 21 * HOUR_MS

describe('the payout schedule', () => {
  it.each([
    { schedule: 'daily', date: '2027-03-11' },
    { schedule: 'weekly', date: '2027-03-15' },
    { schedule: 'monthly', date: '2027-04-01' },
  ])('gives $date as the next $schedule payout', async ({ schedule, date }) => {
    const { api } = await setUpPayouts()
    await api.put('/payouts/schedule').send({ schedule }).expect(204)
    const { body } = await api.get('/payouts/summary')
    expect(body.nextPayout).toEqual({ date, amount: 5_000_00 })
  })

  it('keeps to 09:00 local time across a daylight-saving change', () => {
    const runTime = getNextRunTime(
      'weekly',
      Date.parse('2027-03-22T09:00:00Z'),
      'Europe/London',
    )
    expect(runTime).toBe(Date.parse('2027-03-29T08:00:00Z'))
  })

  it('runs at 09:00 and not before', async () => {
    const { server } = await setUpPayouts()
    await server.runJobs(UNTIL_MONDAY_RUN_MS - 1)
    expect(server.mpesa.transfers).toEqual([])
    await server.runJobs(1)
    expect(server.mpesa.transfers).toMatchObject([{ amount: 5_000 }])
  })

  it('runs once per period', async () => {
    const { server, seller } = await setUpPayouts()
    await server.runJobs(UNTIL_MONDAY_RUN_MS)
    addToBalance(server, seller, 1_000_00)
    await server.runJobs(7 * DAY_MS - 1)
    expect(server.mpesa.transfers).toHaveLength(1)
  })

  it('runs once after downtime that spans several periods', async () => {
    const { server, seller } = await setUpPayouts()
    await server.runJobs(30 * DAY_MS)
    addToBalance(server, seller, 1_000_00)
    await server.runJobs(HOUR_MS)
    expect(server.mpesa.transfers).toHaveLength(1)
  })

  it('keeps a failed payout for the next period', async () => {
    const { server } = await setUpPayouts()
    await server.runJobs(UNTIL_MONDAY_RUN_MS)
    await server.mpesa.failTransfer()
    await server.runJobs(DAY_MS)
    expect(server.mpesa.transfers).toHaveLength(1)
    await server.runJobs(6 * DAY_MS)
    expect(server.mpesa.transfers).toHaveLength(2)
  })

  it.each([
    { name: 'a pending ID', options: { verified: 'pending' as const } },
    { name: 'a suspended shop', options: { suspendedAt: 1 } },
    { name: 'a negative balance', options: { balance: -500_00 } },
    { name: 'a balance under KES 100', options: { balance: 99_00 } },
  ])('skips $name', async ({ options }) => {
    const { server, listPayouts } = await setUpPayouts(options)
    await server.runJobs(UNTIL_MONDAY_RUN_MS)
    expect(await listPayouts()).toEqual([])
  })

  it('fails only one transfer per run during an outage', async () => {
    const { server, listPayouts } = await setUpPayouts({ balance: 300_000_00 })
    server.mpesa.setMode('down')
    await server.runJobs(UNTIL_MONDAY_RUN_MS)
    expect(await listPayouts()).toMatchObject([
      { status: 'scheduled' },
      { status: 'failed' },
    ])
  })
})
