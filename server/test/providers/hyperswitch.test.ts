import { beforeEach, describe, expect, it } from 'vitest'
import { createHyperswitchProvider } from '../../src/providers/card/hyperswitch-provider.js'
import { setUpProviders, startRecordingServer } from '../support/providers.js'

const paymentRef = 'pay_0123456789abcdef0123456789'
const paidResult = {
  status: 'succeeded',
  amount: 200_000,
  currency: 'KES',
  receipt: paymentRef,
}
const refundRequest = { refundId: 'refund-1', paymentRef, amount: 200_000 }

let fixture, card, provider, checkoutUrl

function createPayment() {
  return provider.createPayment({
    paymentRef,
    amount: 200_000,
    currency: 'KES',
    description: 'Order 1001 <b>',
    returnUrl: 'https://rafu.test/o/token',
    expiresInSeconds: 900,
  })
}

function parseLatestWebhook() {
  const { rawBody, headers } = fixture.getLatestCallback()
  return provider.parseWebhook(rawBody, headers['x-webhook-signature-512'])
}

beforeEach(async () => {
  fixture = await setUpProviders()
  card = fixture.card
  provider = fixture.providers.card
  checkoutUrl = (await createPayment()).checkoutUrl
})

describe('payments', () => {
  it('returns a link on checkoutOrigin', () => {
    expect(new URL(checkoutUrl).origin).toBe(provider.checkoutOrigin)
  })

  it('returns the same link for a repeated paymentRef', async () => {
    expect(await createPayment()).toEqual({ checkoutUrl })
  })

  it('reports an unpaid payment as pending', async () => {
    expect(await provider.getPayment(paymentRef)).toEqual({ status: 'pending' })
  })

  it('retrieves a payment whose webhook was lost', async () => {
    card.payWithoutWebhook()

    expect(await provider.getPayment(paymentRef)).toEqual(paidResult)
  })

  it('reports a payment that was never created as failed', async () => {
    expect(await provider.getPayment('pay_unknown')).toMatchObject({
      status: 'failed',
    })
  })
})

describe('parseWebhook', () => {
  it('reports the amount received, not the amount requested', async () => {
    await card.pay(undefined, { amount: 150_000 })

    expect(parseLatestWebhook()).toEqual({
      type: 'payment',
      paymentRef,
      result: { ...paidResult, amount: 150_000 },
    })
  })

  it.each([
    ['decline', 'declined'],
    ['expire', 'timeout'],
  ])('maps %s to the reason %s', async (control, reason) => {
    await card[control]()

    expect(parseLatestWebhook().result).toEqual({ status: 'failed', reason })
  })

  it('reads a lost dispute', async () => {
    await card.loseDispute(undefined, { amount: 500_50 })

    expect(parseLatestWebhook()).toMatchObject({
      type: 'dispute',
      paymentRef,
      report: { status: 'lost', amount: 500_50, currency: 'KES' },
    })
  })

  it.each(['invalid', 'missing'])(
    'returns null when the signature is %s',
    async (signature) => {
      card.payWithoutWebhook()
      await card.sendWebhook({ signature })

      expect(parseLatestWebhook()).toBeNull()
    },
  )

  it('returns null for a truncated signature', () => {
    expect(provider.parseWebhook(Buffer.from('{}'), 'abc')).toBeNull()
  })
})

describe('refunds', () => {
  beforeEach(() => card.pay())

  it('is pending until the gateway reports a result', async () => {
    expect(await provider.createRefund(refundRequest)).toEqual({
      status: 'pending',
    })
  })

  it.each([
    ['completeRefund', 'succeeded'],
    ['failRefund', 'failed'],
  ])('reads the webhook of %s', async (control, status) => {
    await provider.createRefund(refundRequest)
    await card[control]()

    expect(parseLatestWebhook()).toMatchObject({
      type: 'refund',
      refundId: 'refund-1',
      result: { status },
    })
  })

  it('returns the first result for a repeated refundId', async () => {
    card.setInitialRefundStatus('succeeded')
    await provider.createRefund(refundRequest)

    expect(await provider.createRefund(refundRequest)).toMatchObject({
      status: 'succeeded',
    })
    expect(card.refunds).toHaveLength(1)
  })

  it('rejects more than the captured amount', async () => {
    await expect(
      provider.createRefund({ ...refundRequest, amount: 200_001 }),
    ).rejects.toMatchObject({ kind: 'rejected' })
  })

  it('does not report a missing refund as failed', async () => {
    expect(await provider.getRefund('refund-unknown')).toEqual({
      status: 'pending',
    })
  })

  it.each([
    ['down', 'unavailable', 0],
    ['slow', 'unknown_outcome', 1],
    ['garbage', 'unknown_outcome', 1],
  ])(
    'in %s mode fails as %s after %i refunds',
    async (mode, kind, refundCount) => {
      card.setMode(mode)

      await expect(provider.createRefund(refundRequest)).rejects.toMatchObject({
        kind,
      })
      expect(card.refunds).toHaveLength(refundCount)
    },
  )

  it.each([
    ['a connector error', 'CE_00'],
    ['a duplicate whose lookup is refused', 'HE_01'],
  ])('treats %s as an unknown outcome', async (_name, code) => {
    const server = await startRecordingServer(({ body }) =>
      body ? { status: 400, body: { error: { code } } } : { status: 429 },
    )
    const gateway = createHyperswitchProvider({
      baseUrl: server.url,
      apiKey: 'key',
      timeoutMs: 10_000,
    })

    await expect(gateway.createRefund(refundRequest)).rejects.toMatchObject({
      kind: 'unknown_outcome',
    })
  })
})

describe('card form', () => {
  function submitForm(cardNumber) {
    return fetch(checkoutUrl, {
      method: 'POST',
      body: new URLSearchParams({ cardNumber }),
      redirect: 'manual',
    })
  }

  it('shows the amount', async () => {
    expect(await (await fetch(checkoutUrl)).text()).toContain('Pay KES 2,000')
  })

  it.each([
    ['4242424242424242', 'succeeded'],
    ['4000 0000 0000 0002', 'failed'],
  ])(
    'with card %s returns the buyer with status %s',
    async (cardNumber, status) => {
      const response = await submitForm(cardNumber)

      expect(response.headers.get('location')).toBe(
        `https://rafu.test/o/token?payment_id=${paymentRef}&status=${status}`,
      )
      expect(parseLatestWebhook().result.status).toBe(status)
    },
  )

  it('takes no payment after the link expires', async () => {
    fixture.clock.time += 900 * 1000
    await submitForm('4242424242424242')

    expect(await provider.getPayment(paymentRef)).toEqual({ status: 'pending' })
  })
})
