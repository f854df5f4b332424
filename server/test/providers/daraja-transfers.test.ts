import { beforeEach, describe, expect, it } from 'vitest'
import { DARAJA_ACCOUNT } from '../../dev/stand-ins/mpesa/state.js'
import { createDarajaProvider } from '../../src/providers/mpesa/daraja-provider.js'
import { setUpProviders, startRecordingServer } from '../support/providers.js'

let fixture, mpesa, provider

beforeEach(async () => {
  fixture = await setUpProviders()
  mpesa = fixture.mpesa
  provider = fixture.providers.mpesa
})

function sendPayout(sender = provider) {
  return sender.sendToPhone({
    ...fixture.resultUrls,
    transferId: 'payout-1',
    amount: 193_000,
    phone: '+254712345678',
  })
}

function parseLatestResult() {
  return provider.parseTransferResult(fixture.getLatestCallback().body)
}

function createProvider(overrides) {
  return createDarajaProvider(
    {
      ...DARAJA_ACCOUNT,
      baseUrl: mpesa.baseUrl,
      timeoutMs: 10_000,
      ...overrides,
    },
    Date.now,
  )
}

describe('transfer requests', () => {
  it('sends a payout to a phone under its transferId', async () => {
    await sendPayout()

    expect(mpesa.transfers).toMatchObject([
      { id: 'payout-1', kind: 'b2c', amount: 1930, recipient: '+254712345678' },
    ])
  })

  it("sends a payout to a bank's paybill", async () => {
    await provider.sendToPaybill({
      ...fixture.resultUrls,
      transferId: 'payout-1',
      amount: 500_000,
      paybill: '247247',
      accountNumber: '0123456789012',
    })

    expect(mpesa.transfers).toMatchObject([
      {
        kind: 'b2b',
        amount: 5000,
        recipient: '247247',
        accountNumber: '0123456789012',
      },
    ])
  })

  it('never truncates an account number', async () => {
    const request = {
      ...fixture.resultUrls,
      transferId: 'payout-1',
      amount: 500_000,
      paybill: '400200',
      accountNumber: '01234567890123',
    }

    await expect(provider.sendToPaybill(request)).rejects.toThrow(
      'Invalid AccountReference',
    )
  })

  it('requests a reversal by receipt', async () => {
    await provider.requestReversal({
      ...fixture.resultUrls,
      receipt: 'TST0000001',
      amount: 200_000,
    })

    expect(mpesa.transfers).toMatchObject([
      { kind: 'reversal', amount: 2000, recipient: 'TST0000001' },
    ])
  })

  it('treats a duplicate transferId as an unknown outcome', async () => {
    await sendPayout()

    await expect(sendPayout()).rejects.toMatchObject({
      kind: 'unknown_outcome',
    })
  })

  it.each([
    ['down', 'unavailable', 0],
    ['slow', 'unknown_outcome', 1],
    ['garbage', 'unknown_outcome', 1],
  ])(
    'in %s mode fails as %s after %i transfers',
    async (mode, kind, transferCount) => {
      mpesa.setMode(mode)

      await expect(sendPayout()).rejects.toMatchObject({ kind })
      expect(mpesa.transfers).toHaveLength(transferCount)
    },
  )

  it.each([408, 500, 502, 503, 504])(
    "treats a proxy's HTTP %i as an unknown outcome",
    async (status) => {
      const server = await startRecordingServer(({ url }) =>
        url.pathname.startsWith('/oauth')
          ? { status: 200, body: { access_token: 'token', expires_in: 3599 } }
          : { status, body: 'Gateway error' },
      )

      await expect(
        sendPayout(createProvider({ baseUrl: server.url })),
      ).rejects.toMatchObject({ kind: 'unknown_outcome' })
    },
  )

  it('treats a token timeout as definite, since the transfer was not sent', async () => {
    const server = await startRecordingServer(() => null)

    await expect(
      sendPayout(createProvider({ baseUrl: server.url, timeoutMs: 20 })),
    ).rejects.toMatchObject({ kind: 'unavailable' })
  })

  it('rejects a wrong consumerSecret without quoting it', async () => {
    await expect(
      sendPayout(createProvider({ consumerSecret: 'wrong' })),
    ).rejects.toMatchObject({
      kind: 'rejected',
      message: 'Daraja OAuth returned HTTP 400 without an access token',
    })
  })
})

describe('parseTransferResult', () => {
  beforeEach(() => sendPayout())

  it('reads a success with its receipt', async () => {
    const receipt = await mpesa.completeTransfer()

    expect(parseLatestResult()).toEqual({ status: 'succeeded', receipt })
  })

  it.each([
    [1, 'failed'],
    [2040, 'failed'],
    ['R000002', 'failed'],
    ['R000001', 'succeeded'],
    [17, 'pending'],
  ])('maps ResultCode %s to %s', async (resultCode, status) => {
    await mpesa.failTransfer(undefined, resultCode)

    expect(parseLatestResult().status).toBe(status)
  })

  it('does not read a queue timeout as a failure', async () => {
    await mpesa.timeOutTransfer()

    expect(parseLatestResult()).toEqual({ status: 'pending' })
  })

  it('returns null for a body in another format', () => {
    expect(
      provider.parseTransferResult({ Result: { ResultCode: null } }),
    ).toBeNull()
  })
})

describe('transaction status', () => {
  async function getTransactionStatus(receipt) {
    await provider.requestTransactionStatus({ ...fixture.resultUrls, receipt })
    await mpesa.sendStatusResults()
    return provider.parseTransactionStatus(fixture.getLatestCallback().body)
  }

  it('reports a completed payment to our shortcode', async () => {
    const receipt = mpesa.addTransaction({ amount: 2000 })

    expect(await getTransactionStatus(receipt)).toEqual({
      status: 'completed',
      receipt,
      amount: 200_000,
      isCreditedToShortcode: true,
      completedAt: fixture.clock.time,
    })
  })

  it('flags a recipient whose number only starts with our shortcode', async () => {
    const receipt = mpesa.addTransaction({
      amount: 2000,
      shortcode: `${DARAJA_ACCOUNT.shortcode}1`,
    })

    expect(await getTransactionStatus(receipt)).toMatchObject({
      isCreditedToShortcode: false,
    })
  })

  it('reports a declined transaction as not completed', async () => {
    const receipt = mpesa.addTransaction({ amount: 2000, status: 'Declined' })

    expect(await getTransactionStatus(receipt)).toEqual({
      status: 'not_completed',
    })
  })

  it('reports an unknown receipt as not completed', async () => {
    expect(await getTransactionStatus('TST0000404')).toEqual({
      status: 'not_completed',
    })
  })

  it('reads a repeated DebitPartyName as the recipient and FinalisedTime as East Africa Time', () => {
    const ResultParameter = [
      { Key: 'DebitPartyName', Value: '254712345678 - Test Buyer' },
      { Key: 'DebitPartyName', Value: `${DARAJA_ACCOUNT.shortcode} - Rafu` },
      { Key: 'TransactionStatus', Value: 'Completed' },
      { Key: 'FinalisedTime', Value: '20270110120012' },
      { Key: 'Amount', Value: '300.00' },
      { Key: 'ReceiptNo', Value: 'TST0000001' },
    ]

    expect(
      provider.parseTransactionStatus({
        Result: { ResultCode: '0', ResultParameters: { ResultParameter } },
      }),
    ).toMatchObject({
      isCreditedToShortcode: true,
      completedAt: Date.parse('2027-01-10T09:00:12Z'),
    })
  })
})
