import { describe, expect, it } from 'vitest'
import { DAY_MS, HOUR_MS } from '../../src/lib/dates.js'
import {
  BANK_DESTINATION,
  MPESA_DESTINATION,
  setDestination,
  setUpPayouts,
} from '../support/payouts.js'
import { readOneTimeCode } from '../support/web-session.js'

const NEW_DESTINATION = { type: 'mpesa', phone: '+254733000222' } as const

describe('setting the payout destination', () => {
  it.each([
    {
      typed: { type: 'mpesa', phone: ' 0722 000-111 ' } as const,
      expected: MPESA_DESTINATION,
    },
    {
      typed: { ...BANK_DESTINATION, accountNumber: '0123 4567-89012' },
      expected: BANK_DESTINATION,
    },
  ])(
    'normalizes a typed $typed.type destination',
    async ({ typed, expected }) => {
      const { api } = await setUpPayouts({ destination: typed })
      expect((await api.get('/payouts/summary')).body.destination).toEqual(
        expected,
      )
    },
  )

  it.each([
    {
      destination: { type: 'mpesa', phone: '0722' },
      fields: { phone: 'invalid_phone' },
    },
    {
      destination: { type: 'mpesa', phone: '+256700000001' },
      fields: { phone: 'kenyan_phone_required' },
    },
    {
      destination: { ...BANK_DESTINATION, bankName: 'constructor' },
      fields: { bankName: 'invalid' },
    },
    {
      destination: { ...BANK_DESTINATION, accountNumber: '12ab' },
      fields: { accountNumber: 'invalid_account_number' },
    },
  ])(
    'refuses $fields before it sends a code',
    async ({ destination, fields }) => {
      const { server, api } = await setUpPayouts({ destination: null })
      const { body } = await api
        .post('/payouts/destination/code')
        .send(destination)
        .expect(400)
      expect(body.details.fields).toEqual(fields)
      expect(server.sms.messages).toEqual([])
    },
  )

  it('refuses M-Pesa outside Kenya', async () => {
    const { api } = await setUpPayouts({ country: 'UG', destination: null })
    const { body } = await api
      .post('/payouts/destination/code')
      .send(MPESA_DESTINATION)
    expect(body.details.fields).toEqual({ type: 'invalid' })
  })

  it('refuses a code that was already used', async () => {
    const { server, seller, api } = await setUpPayouts()
    const code = readOneTimeCode(server, seller.user.phone ?? '')
    const { body } = await api
      .put('/payouts/destination')
      .send({ destination: NEW_DESTINATION, code })
    expect(body.code).toBe('code_expired')
  })

  it('refuses a sign-in code', async () => {
    const { server, seller, api } = await setUpPayouts()
    await server.http.post('/auth/code').send({ identifier: seller.user.phone })
    const code = readOneTimeCode(server, seller.user.phone ?? '')
    const { status } = await api
      .put('/payouts/destination')
      .send({ destination: NEW_DESTINATION, code })
    expect(status).toBe(400)
  })

  it('locks after five wrong codes', async () => {
    const { api } = await setUpPayouts()
    await api.post('/payouts/destination/code').send(NEW_DESTINATION)
    const sendWrongCode = () =>
      api
        .put('/payouts/destination')
        .send({ destination: NEW_DESTINATION, code: 'wrong' })
    for (let attempt = 0; attempt < 4; attempt++) await sendWrongCode()
    expect((await sendWrongCode()).body.code).toBe('code_locked')
  })
})

describe('changing the payout destination', () => {
  it('texts the owner', async () => {
    const { server, seller, listOwnerTexts } = await setUpPayouts()
    await setDestination(server, seller, NEW_DESTINATION)
    expect(await listOwnerTexts(/account changed.*0733 000 222/)).toHaveLength(
      1,
    )
  })

  it('refuses Pay out now for 24 hours', async () => {
    const { server, seller, api } = await setUpPayouts()
    await setDestination(server, seller, NEW_DESTINATION)
    server.clock.advance(DAY_MS - 1)
    expect((await api.post('/payouts')).body.code).toBe('payouts_on_hold')
    server.clock.advance(1)
    await api.post('/payouts').expect(200)
  })

  it('holds a queued payout for 24 hours, then sends it to the new destination', async () => {
    const { server, seller, api } = await setUpPayouts()
    await api.post('/payouts').expect(200)
    await setDestination(server, seller, NEW_DESTINATION)
    await server.runJobs(DAY_MS - 1)
    expect(server.mpesa.transfers).toEqual([])
    await server.runJobs(1)
    expect(server.mpesa.transfers).toMatchObject([
      { recipient: NEW_DESTINATION.phone },
    ])
  })

  it('moves a queued payout to the operator when Daraja cannot reach the new account', async () => {
    const { server, seller, api, listPayouts } = await setUpPayouts()
    await api.post('/payouts').expect(200)
    await setDestination(server, seller, {
      ...BANK_DESTINATION,
      accountNumber: '01234567890123',
    })
    await server.runJobs(DAY_MS)
    expect(await listPayouts()).toMatchObject([{ stage: 'bank_transfer' }])
  })

  it('delays a scheduled run instead of skipping it', async () => {
    const { server, seller, api, listPayouts } = await setUpPayouts()
    await api.put('/payouts/schedule').send({ schedule: 'daily' })
    await setDestination(server, seller, NEW_DESTINATION)
    await server.runJobs(21 * HOUR_MS)
    expect(await listPayouts()).toMatchObject([{ stage: 'held' }])
    await server.runJobs(3 * HOUR_MS)
    expect(server.mpesa.transfers).toHaveLength(1)
  })

  it('leaves the account of a submitted payout unchanged', async () => {
    const { server, seller, payOut, listPayouts } = await setUpPayouts()
    await payOut()
    await setDestination(server, seller, NEW_DESTINATION)
    expect(await listPayouts()).toMatchObject([
      { account: 'M-Pesa 0722 000 111' },
    ])
  })

  it('starts no hold when the same destination is saved again', async () => {
    const { server, seller, api } = await setUpPayouts()
    await setDestination(server, seller, MPESA_DESTINATION)
    expect((await api.get('/payouts/summary')).body.heldUntil).toBeNull()
  })
})
