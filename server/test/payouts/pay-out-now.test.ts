import { describe, expect, it } from 'vitest'
import { BANK_DESTINATION, setUpPayouts } from '../support/payouts.js'
import { createMember } from '../support/sellers.js'

describe('Pay out now', () => {
  it('debits the balance when the payout is scheduled', async () => {
    const { api, readBalance } = await setUpPayouts()
    const { body } = await api.post('/payouts').expect(200)
    expect(body.payouts).toMatchObject([
      { amount: 5_000_00, status: 'scheduled' },
    ])
    expect(readBalance()).toBe(0)
  })

  it('sends to an M-Pesa number by B2C', async () => {
    const { server, payOut } = await setUpPayouts()
    await payOut()
    expect(server.mpesa.transfers).toMatchObject([
      { kind: 'b2c', amount: 5_000, recipient: '+254722000111' },
    ])
  })

  it("sends to a bank's paybill by B2B", async () => {
    const { server, payOut } = await setUpPayouts({
      destination: BANK_DESTINATION,
    })
    await payOut()
    expect(server.mpesa.transfers).toMatchObject([
      { kind: 'b2b', recipient: '247247', accountNumber: '0123456789012' },
    ])
  })

  it("leaves an account number over Daraja's 13 characters to the operator", async () => {
    const { payOut, listPayouts } = await setUpPayouts({
      destination: { ...BANK_DESTINATION, accountNumber: '01234567890123' },
    })
    await payOut()
    expect(await listPayouts()).toMatchObject([{ stage: 'bank_transfer' }])
  })

  it.each([
    { balance: 100_00, shillings: [100], remainder: 0 },
    { balance: 1_930_55, shillings: [1_930], remainder: 55 },
    { balance: 250_000_00, shillings: [250_000], remainder: 0 },
    { balance: 250_099_00, shillings: [250_000], remainder: 99_00 },
    { balance: 300_000_00, shillings: [250_000, 50_000], remainder: 0 },
  ])(
    'sends $shillings from a balance of $balance and carries $remainder forward',
    async ({ balance, shillings, remainder }) => {
      const { server, payOut, readBalance } = await setUpPayouts({ balance })
      await payOut()
      expect(
        server.mpesa.transfers
          .map(({ amount }) => amount)
          .toSorted((first, second) => second - first),
      ).toEqual(shillings)
      expect(readBalance()).toBe(remainder)
    },
  )

  it.each(['none', 'pending', 'rejected'] as const)(
    'checks the ID first when it is %s',
    async (verified) => {
      const { api } = await setUpPayouts({
        verified,
        balance: 0,
        destination: null,
        suspendedAt: 1,
      })
      const { body } = await api.post('/payouts').expect(403)
      expect(body.code).toBe('id_approval_required')
    },
  )

  it.each([
    { code: 'shop_suspended', options: { suspendedAt: 1 } },
    { code: 'payout_destination_required', options: { destination: null } },
    { code: 'balance_negative', options: { balance: -1 } },
    { code: 'balance_too_low', options: { balance: 99_99 } },
  ])('is refused with $code', async ({ code, options }) => {
    const { api, listPayouts } = await setUpPayouts(options)
    expect((await api.post('/payouts')).body.code).toBe(code)
    expect(await listPayouts()).toEqual([])
  })

  it('pays once for concurrent requests', async () => {
    const { server, api } = await setUpPayouts()
    await Promise.all(Array.from({ length: 5 }, () => api.post('/payouts')))
    await Promise.all([
      server.drainOutbox(),
      server.runJobs(),
      server.runJobs(),
    ])
    expect(server.mpesa.transfers).toHaveLength(1)
  })

  it('is refused to a manager', async () => {
    const { server, seller } = await setUpPayouts({ plan: 'business' })
    const { status } = await createMember(
      server,
      seller.business,
      'manager',
    ).api.post('/payouts')
    expect(status).toBe(403)
  })
})
