import { beforeEach, describe, expect, it } from 'vitest'
import { setUpProviders } from '../support/providers.js'

let fixture, mpesa, provider

beforeEach(async () => {
  fixture = await setUpProviders()
  mpesa = fixture.mpesa
  provider = fixture.providers.mpesa
})

function sendPrompt(overrides = {}) {
  return provider.sendPrompt({
    phone: '+254712345678',
    amount: 200_000,
    reference: 'R1001A',
    description: 'Order 1001',
    callbackUrl: `${fixture.receiver.url}/callback`,
    ...overrides,
  })
}

function parseLatestCallback() {
  return provider.parsePromptCallback(fixture.getLatestCallback().body)
}

describe('sendPrompt', () => {
  it('sends minor units as whole shillings', async () => {
    const { checkoutRequestId } = await sendPrompt()

    expect(mpesa.prompts).toMatchObject([
      { checkoutRequestId, phone: '+254712345678', amount: 2000 },
    ])
  })

  it.each([
    ["Wanjirũ's Boutique and Tailoring 👗", 'Wanjirus Bout'],
    ['👗', 'Payment'],
  ])(
    'fits the description %s into TransactionDesc',
    async (description, expectedDescription) => {
      await sendPrompt({ description })

      expect(mpesa.prompts[0].description).toBe(expectedDescription)
    },
  )

  it.each([
    ['a fractional shilling', { amount: 89_950 }],
    ['an amount above the limit', { amount: 25_000_100 }],
    ['a Ugandan phone', { phone: '+256772123456' }],
    ['an overlong reference', { reference: 'A'.repeat(13) }],
    [
      'a forbidden word in callbackUrl',
      { callbackUrl: 'https://rafu.test/MPesa/1' },
    ],
  ])('rejects %s', async (_name, overrides) => {
    await expect(sendPrompt(overrides)).rejects.toMatchObject({
      kind: 'rejected',
    })
    expect(mpesa.prompts).toEqual([])
  })

  it.each([
    ['wrong_credentials', 'rejected'],
    ['rate_limited', 'unavailable'],
    ['firewall', 'unavailable'],
    ['quota_exceeded', 'unavailable'],
    ['system_busy', 'unknown_outcome'],
    ['internal_error', 'unknown_outcome'],
  ])('classifies the refusal %s as %s', async (refusal, kind) => {
    mpesa.refuseNextRequest(refusal)

    await expect(sendPrompt()).rejects.toMatchObject({ kind })
  })

  it('reports a subscriber lock as phone_busy', async () => {
    mpesa.refuseNextRequest('subscriber_locked')

    await expect(sendPrompt()).rejects.toMatchObject({
      kind: 'unavailable',
      failureReason: 'phone_busy',
    })
  })

  it.each(['slow', 'garbage'])(
    'does not resend the push in %s mode',
    async (mode) => {
      mpesa.setMode(mode)

      await expect(sendPrompt()).rejects.toMatchObject({
        kind: 'unknown_outcome',
      })
      expect(mpesa.prompts).toHaveLength(1)
    },
  )
})

describe('access token', () => {
  it('is requested once for concurrent calls', async () => {
    await Promise.all([sendPrompt(), sendPrompt(), sendPrompt()])

    expect(mpesa.tokenRequestCount).toBe(1)
  })

  it('is refreshed before it expires', async () => {
    await sendPrompt()
    fixture.clock.time += 3590 * 1000
    await sendPrompt()

    expect(mpesa.tokenRequestCount).toBe(2)
  })

  it('is refreshed once when concurrent calls find it invalidated', async () => {
    await sendPrompt()
    mpesa.invalidateToken()
    await Promise.all([sendPrompt(), sendPrompt(), sendPrompt()])

    expect(mpesa.tokenRequestCount).toBe(2)
    expect(mpesa.prompts).toHaveLength(4)
  })
})

describe('parsePromptCallback', () => {
  it('reads the paid amount in minor units, with the receipt', async () => {
    const { checkoutRequestId } = await sendPrompt()
    const receipt = await mpesa.pay(undefined, { amount: 1500 })

    expect(parseLatestCallback()).toEqual({
      checkoutRequestId,
      result: {
        status: 'succeeded',
        amount: 150_000,
        currency: 'KES',
        receipt,
      },
    })
  })

  it('reads a callback that precedes the acknowledgement', async () => {
    mpesa.payNextPromptEarly()
    await sendPrompt()

    expect(parseLatestCallback().result.status).toBe('succeeded')
  })

  it.each([
    [1, 'insufficient_funds'],
    [17, 'duplicate'],
    [1032, 'cancelled'],
    [1037, 'timeout'],
    [2001, 'wrong_pin'],
    ['SFC_IC0003', 'provider_unavailable'],
    [31337, 'other'],
  ])('maps ResultCode %s to %s', async (resultCode, reason) => {
    await sendPrompt()
    await mpesa.fail(undefined, resultCode)

    expect(parseLatestCallback().result).toEqual({ status: 'failed', reason })
  })

  it('does not confirm a success without an amount', () => {
    const body = {
      Body: { stkCallback: { CheckoutRequestID: 'ws_CO_1', ResultCode: 0 } },
    }

    expect(provider.parsePromptCallback(body).result).toEqual({
      status: 'reported_paid',
    })
  })

  it.each([undefined, null, 'text', [], { Body: {} }])(
    'returns null for %j',
    (body) => {
      expect(provider.parsePromptCallback(body)).toBeNull()
    },
  )
})

describe('queryPrompt', () => {
  it('reads both forms of an open prompt as pending', async () => {
    const { checkoutRequestId } = await sendPrompt()

    expect(await provider.queryPrompt(checkoutRequestId)).toEqual({
      status: 'pending',
    })
    expect(await provider.queryPrompt(checkoutRequestId)).toEqual({
      status: 'pending',
    })
  })

  it('reports a payment whose callback was lost', async () => {
    const { checkoutRequestId } = await sendPrompt()
    mpesa.payWithoutCallback()

    expect(await provider.queryPrompt(checkoutRequestId)).toEqual({
      status: 'reported_paid',
    })
  })

  it.each([
    [1032, { status: 'failed', reason: 'cancelled' }],
    [1001, { status: 'pending' }],
    [31337, { status: 'pending' }],
  ])('maps ResultCode %s to %j', async (resultCode, expectedStatus) => {
    const { checkoutRequestId } = await sendPrompt()
    mpesa.setQueryAnswer(resultCode)

    expect(await provider.queryPrompt(checkoutRequestId)).toEqual(
      expectedStatus,
    )
  })
})
