import { beforeEach, expect, it } from 'vitest'
import { HOUR_MS } from '../../src/lib/dates.js'
import { sendOneTimeCode } from '../../src/modules/auth/one-time-codes.js'
import { findOrCreateUser } from '../../src/modules/auth/users.js'
import { createTestServer, type TestServer } from '../support/test-server.js'

const UGANDAN_PREFIX = '+2567721234'
const UGANDAN_PHONE = '+256701000001'

let server: TestServer

beforeEach(async () => {
  server = await createTestServer()
})

function requestCode(identifier: string) {
  return server.http.post('/auth/code').send({ identifier })
}

/** Calls the module, because the API limits the requests from one address. */
async function sendTwentyCodes(phonePrefix: string) {
  for (let suffix = 10; suffix < 30; suffix++)
    await sendOneTimeCode(
      server.context,
      { channel: 'phone', value: `${phonePrefix}${suffix}` },
      'sign_in',
      'en',
    )
}

it.each([
  ['a premium-rate number', '+44 909 879 0000'],
  ['a satellite number', '+881 612 345 678'],
])('texts no code to %s', async (_description, phone) => {
  const { body } = await requestCode(phone).expect(400)
  expect(body.details.fields).toEqual({ identifier: 'invalid_phone' })
})

it('texts 20 codes an hour to new numbers in one country', async () => {
  await sendTwentyCodes(UGANDAN_PREFIX)
  const { body } = await requestCode(UGANDAN_PHONE).expect(429)
  expect(body.code).toBe('sms_limit_reached')
  expect(server.sms.messages).toHaveLength(20)
})

it('texts 100 codes a day to new numbers in one country', async () => {
  for (let hour = 0; hour < 5; hour++) {
    await sendTwentyCodes(UGANDAN_PREFIX)
    server.clock.advance(HOUR_MS)
  }
  await requestCode(UGANDAN_PHONE).expect(429)
})

it('shares one limit among the countries that Rafu does not serve', async () => {
  await sendTwentyCodes('+9198765432')
  await requestCode('+62 812 3456 7890').expect(429)
  await requestCode(UGANDAN_PHONE).expect(200)
})

it("texts an account's number after its country's limit is reached", async () => {
  findOrCreateUser(server.context, { channel: 'phone', value: UGANDAN_PHONE })
  await sendTwentyCodes(UGANDAN_PREFIX)
  await requestCode(UGANDAN_PHONE).expect(200)
})

it('sets no shared limit on Kenyan numbers', async () => {
  await sendTwentyCodes('+2547123456')
  await requestCode('+254722000001').expect(200)
})

it('offers email on the web sign-in page at the limit', async () => {
  await sendTwentyCodes(UGANDAN_PREFIX)
  const { text } = await server.http
    .post('/account/sign-in')
    .set('Origin', server.url)
    .type('form')
    .send({ identifier: UGANDAN_PHONE })
  expect(text).toContain('Sign in with your email')
})
