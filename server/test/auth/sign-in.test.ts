import { describe, expect, it } from 'vitest'
import { oneTimeCodes, sessions } from '../../src/db/schema/users.js'
import { DAY_MS, MINUTE_MS } from '../../src/lib/dates.js'
import { createUser } from '../support/sellers.js'
import { createTestServer } from '../support/test-server.js'

const PHONE = '+254712345678'

async function setUpSentCode(identifier = PHONE) {
  const server = await createTestServer()
  const requestCode = () => server.http.post('/auth/code').send({ identifier })
  await requestCode().expect(200)
  const code = [...server.sms.messages, ...server.email.messages][0].text.slice(
    0,
    6,
  )
  const verifyCode = (typedCode = code, typedIdentifier = identifier) =>
    server.http
      .post('/auth/verify')
      .send({ identifier: typedIdentifier, code: typedCode })
  const sendWrongCodes = async (count) => {
    for (let index = 0; index < count; index++) await verifyCode('wrong')
  }
  return { server, code, requestCode, verifyCode, sendWrongCodes }
}

describe('signing in', () => {
  it('returns a token that authorizes requests', async () => {
    const { server, verifyCode } = await setUpSentCode()
    const { token } = (await verifyCode()).body
    const response = await server.http
      .get('/me')
      .auth(token, { type: 'bearer' })
    expect(response.body.phone).toBe(PHONE)
  })

  it('reads a phone and a code however they are typed', async () => {
    const { code, verifyCode } = await setUpSentCode('0712 345 678')
    const response = await verifyCode(
      `${code.slice(0, 3)} ${code.slice(3)}`,
      '+254 0712-345-678',
    )
    expect(response.status).toBe(200)
  })

  it('reads an email address in any letter case', async () => {
    const { code, verifyCode } = await setUpSentCode(' Amina@Example.com ')
    expect((await verifyCode(code, 'amina@example.COM')).body.user.email).toBe(
      'amina@example.com',
    )
  })

  it('names the field when the phone is incomplete', async () => {
    const server = await createTestServer()
    const response = await server.http
      .post('/auth/code')
      .send({ identifier: '011000000' })
    expect(response.body.details.fields).toEqual({
      identifier: 'invalid_phone',
    })
  })

  it('does not store the code', async () => {
    const { server, code } = await setUpSentCode()
    expect(
      Object.values(server.context.db.select().from(oneTimeCodes).get()),
    ).not.toContain(code)
  })

  it('does not store the session token', async () => {
    const { server, verifyCode } = await setUpSentCode()
    const { token } = (await verifyCode()).body
    expect(
      Object.values(server.context.db.select().from(sessions).get()),
    ).not.toContain(token)
  })

  it('accepts a code only once', async () => {
    const { verifyCode } = await setUpSentCode()
    await verifyCode()
    expect((await verifyCode()).body.code).toBe('code_expired')
  })

  it('rejects a code after 10 minutes', async () => {
    const { server, verifyCode } = await setUpSentCode()
    server.clock.advance(10 * MINUTE_MS)
    expect((await verifyCode()).body.code).toBe('code_expired')
  })

  it('accepts the correct code after four wrong ones', async () => {
    const { verifyCode, sendWrongCodes } = await setUpSentCode()
    await sendWrongCodes(4)
    expect((await verifyCode()).status).toBe(200)
  })

  it('refuses the correct code after five wrong ones', async () => {
    const { verifyCode, sendWrongCodes } = await setUpSentCode()
    await sendWrongCodes(5)
    expect((await verifyCode()).body).toMatchObject({
      code: 'code_locked',
      details: { retryAfterSeconds: 900 },
    })
  })

  it('sends a new code only when the 15-minute lockout has ended', async () => {
    const { server, requestCode, sendWrongCodes } = await setUpSentCode()
    await sendWrongCodes(5)
    server.clock.advance(14 * MINUTE_MS)
    expect((await requestCode()).status).toBe(429)
    server.clock.advance(MINUTE_MS)
    expect((await requestCode()).status).toBe(200)
  })

  it('limits the codes sent to one number', async () => {
    const { server, requestCode } = await setUpSentCode()
    await Promise.all([requestCode(), requestCode()])
    expect((await requestCode()).body.code).toBe('rate_limited')
    expect(server.sms.messages).toHaveLength(3)
  })

  it('reports an SMS gateway that is down', async () => {
    const { server, requestCode } = await setUpSentCode()
    server.sms.setMode('down')
    expect((await requestCode()).body.code).toBe('provider_unavailable')
  })
})

describe('a session', () => {
  it('ends at sign-out', async () => {
    const { api } = createUser(await createTestServer())
    await api.post('/auth/sign-out').expect(204)
    expect((await api.get('/me')).status).toBe(401)
  })

  it('expires after 180 days', async () => {
    const server = await createTestServer()
    const { api } = createUser(server)
    server.clock.advance(180 * DAY_MS)
    expect((await api.get('/me')).status).toBe(401)
  })
})

describe('signing out everywhere', () => {
  it("ends the user's other sessions", async () => {
    const server = await createTestServer()
    const otherSession = createUser(server, PHONE)
    await createUser(server, PHONE)
      .api.post('/auth/sign-out-everywhere')
      .expect(204)
    expect((await otherSession.api.get('/me')).status).toBe(401)
  })

  it("keeps other users' sessions", async () => {
    const server = await createTestServer()
    const otherUser = createUser(server)
    await createUser(server).api.post('/auth/sign-out-everywhere').expect(204)
    expect((await otherUser.api.get('/me')).status).toBe(200)
  })
})

describe('the clean-up jobs', () => {
  it('delete expired codes', async () => {
    const { server } = await setUpSentCode()
    await server.runJobs(180 * DAY_MS)
    expect(server.context.db.select().from(oneTimeCodes).all()).toEqual([])
  })

  it('delete expired sessions', async () => {
    const server = await createTestServer()
    createUser(server)
    await server.runJobs(180 * DAY_MS)
    expect(server.context.db.select().from(sessions).all()).toEqual([])
  })
})
