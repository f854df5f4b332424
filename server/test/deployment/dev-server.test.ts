import path from 'node:path'
import request from 'supertest'
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest'
import { startDevServer } from '../../dev/dev-server.js'
import { parseDevVariables } from '../../dev/environment.js'
import { DAY_MS } from '../../src/lib/dates.js'
import { startRecordingServer } from '../support/providers.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'

const phone = '+254712345678'

let context, http

beforeEach(async () => {
  const DATABASE_PATH = path.join(
    await createTemporaryDirectory(),
    'rafu.sqlite',
  )
  const server = await startDevServer(
    parseDevVariables({
      PORT: '0',
      SEED: 'false',
      LOG_LEVEL: 'silent',
      DATABASE_PATH,
    }),
  )
  onTestFinished(server.close)
  context = server.context
  http = request(context.config.publicBaseUrl)
})

async function sendPrompt() {
  const receiver = await startRecordingServer()
  await context.providers.mpesa.sendPrompt({
    phone,
    amount: 200_000,
    reference: 'R1',
    description: 'Order 1',
    callbackUrl: receiver.url,
  })
  return receiver
}

describe('dev console', () => {
  it('lists a sign-in code that signs in', async () => {
    await http.post('/auth/code').send({ identifier: phone })
    const { body: messages } = await http.get('/dev/messages')
    const [code] = messages[0].text.match(/\d{6}/)

    expect(
      (await http.post('/auth/verify').send({ identifier: phone, code }))
        .status,
    ).toBe(200)
  })

  it('lists messages of all channels in the order sent', async () => {
    await context.providers.email.sendEmail({
      to: 'buyer@rafu.test',
      subject: 'Hi',
      text: 'First',
    })
    await context.providers.sms.sendSms({ to: phone, text: 'Second' })

    expect((await http.get('/dev/messages')).body).toMatchObject([
      { channel: 'email', to: 'buyer@rafu.test', text: 'First' },
      { channel: 'sms', to: phone, text: 'Second' },
    ])
  })

  it('escapes message text on its page', async () => {
    await context.providers.sms.sendSms({ to: phone, text: '<b>Zuri</b>' })

    expect((await http.get('/dev')).text).toContain('&lt;b>Zuri')
  })

  it.each([
    ['pay', { status: 'succeeded', amount: 200_000 }],
    ['wrong-amount', { status: 'succeeded', amount: 100_000 }],
    ['cancel', { status: 'failed', reason: 'cancelled' }],
  ])('answers the latest prompt with %s', async (action, expectedResult) => {
    const receiver = await sendPrompt()
    await http.post(`/dev/mpesa/prompts/latest/${action}`)

    expect(
      context.providers.mpesa.parsePromptCallback(receiver.requests[0].body)
        .result,
    ).toMatchObject(expectedResult)
  })

  it('returns the receipt of a lost callback', async () => {
    const receiver = await sendPrompt()
    const { body: prompt } = await http.post(
      '/dev/mpesa/prompts/latest/lose-callback',
    )

    expect(prompt.receipt).toMatch(/^[A-Z0-9]{10}$/)
    expect(receiver.requests).toEqual([])
  })

  it('answers 404 for an unknown prompt', async () => {
    expect((await http.post('/dev/mpesa/prompts/unknown/pay')).status).toBe(404)
  })

  it('serves the card form on the main port', async () => {
    const { checkoutUrl } = await context.providers.card.createPayment({
      paymentRef: 'pay_1',
      amount: 200_000,
      currency: 'KES',
      description: 'Order 1',
      returnUrl: 'https://rafu.test/o/1',
      expiresInSeconds: 900,
    })

    expect(checkoutUrl).toBe(
      `${context.config.publicBaseUrl}/dev/card-form/pay_1`,
    )
    expect((await fetch(checkoutUrl)).status).toBe(200)
  })

  it('advances the clock', async () => {
    const expectedMinimum = context.clock.now() + DAY_MS
    await http.post('/dev/clock').send({ advanceMs: DAY_MS })

    expect(context.clock.now()).toBeGreaterThanOrEqual(expectedMinimum)
  })

  it("sets a provider's mode", async () => {
    await http.post('/dev/providers/mpesa').send({ mode: 'down' })

    await expect(sendPrompt()).rejects.toMatchObject({ kind: 'unavailable' })
  })
})
