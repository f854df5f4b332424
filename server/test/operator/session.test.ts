import { describe, expect, it } from 'vitest'
import { HOUR_MS } from '../../src/lib/dates.js'
import { createSession } from '../../src/modules/auth/sessions.js'
import { findOrCreateUser } from '../../src/modules/auth/users.js'
import { signInOperator } from '../support/payouts.js'
import { createSeller } from '../support/sellers.js'
import {
  createTestServer,
  OPERATOR_EMAIL,
  type TestServer,
} from '../support/test-server.js'
import {
  createSameOriginBrowser,
  readOneTimeCode,
} from '../support/web-session.js'

const OTHER_EMAIL = 'someone@rafu.test'
const SIGN_IN_PATH = '/operator/sign-in'

async function requestCode(server: TestServer, identifier: string) {
  const browser = createSameOriginBrowser(server)
  const response = await browser.post(SIGN_IN_PATH).send({ identifier })
  const submitCode = (code: string) =>
    browser.post(`${SIGN_IN_PATH}/code`).send({ code })
  return { browser, response, submitCode }
}

async function setUpOperator() {
  const server = await createTestServer()
  return { server, ...(await signInOperator(server)) }
}

describe('operator sign-in', () => {
  it('sets an HttpOnly, SameSite cookie for /operator, however the address was typed', async () => {
    const server = await createTestServer()
    const { submitCode } = await requestCode(server, ' Operator@Rafu.test ')
    const { headers } = await submitCode(
      readOneTimeCode(server, OPERATOR_EMAIL),
    )
    expect(headers['set-cookie']).toContainEqual(
      expect.stringMatching(
        /^session=\w+;.*Path=\/operator;.*HttpOnly; SameSite=Lax/,
      ),
    )
  })

  it('answers a listed and an unlisted address alike', async () => {
    const server = await createTestServer()
    async function recordResponses(email: string) {
      const { response, submitCode } = await requestCode(server, email)
      const refusal = await submitCode('wrong')
      return [
        response.status,
        response.headers.location,
        refusal.status,
        refusal.text.replaceAll(email, ''),
      ]
    }
    expect(await recordResponses(OTHER_EMAIL)).toEqual(
      await recordResponses(OPERATOR_EMAIL),
    )
  })

  it('gives an unlisted address no session for a correct code', async () => {
    const server = await createTestServer()
    const { browser, submitCode } = await requestCode(server, OTHER_EMAIL)
    expect(
      (await submitCode(readOneTimeCode(server, OTHER_EMAIL))).status,
    ).toBe(403)
    expect((await browser.get('/operator/ids')).headers.location).toBe(
      SIGN_IN_PATH,
    )
  })

  it('keeps the address in the form when email is down', async () => {
    const server = await createTestServer()
    server.email.setMode('down')
    const { response } = await requestCode(server, OPERATOR_EMAIL)
    expect(response.status).toBe(503)
    expect(response.text).toContain(`value="${OPERATOR_EMAIL}"`)
  })
})

describe('an operator session', () => {
  it.each(['ids', 'payments', 'refunds', 'payouts', 'shops', 'audit'])(
    'is required for /operator/%s',
    async (section) => {
      const { server, browser } = await setUpOperator()
      await browser.get(`/operator/${section}`).expect(200)
      expect(
        (await server.http.get(`/operator/${section}`)).headers.location,
      ).toBe(SIGN_IN_PATH)
    },
  )

  it('ends when the address leaves the configuration', async () => {
    const { server, browser } = await setUpOperator()
    server.context.config.operatorEmails = []
    expect((await browser.get('/operator/ids')).headers.location).toBe(
      SIGN_IN_PATH,
    )
  })

  it('ends after 12 hours', async () => {
    const { server, browser } = await setUpOperator()
    server.clock.advance(12 * HOUR_MS)
    expect((await browser.get('/operator/ids')).headers.location).toBe(
      SIGN_IN_PATH,
    )
  })

  it('ends on the server at sign-out', async () => {
    const server = await createTestServer()
    const user = findOrCreateUser(server.context, {
      channel: 'email',
      value: OPERATOR_EMAIL,
    })
    const cookie = `session=${createSession(server.context, user.id, 'operator')}`
    await server.http.get('/operator/ids').set('Cookie', cookie).expect(200)
    await server.http
      .post('/operator/sign-out')
      .set({ Cookie: cookie, Origin: server.url })
    expect(
      (await server.http.get('/operator/ids').set('Cookie', cookie)).status,
    ).toBe(303)
  })

  it("is not granted by the operator's app token", async () => {
    const server = await createTestServer()
    const user = findOrCreateUser(server.context, {
      channel: 'email',
      value: OPERATOR_EMAIL,
    })
    const token = createSession(server.context, user.id, 'app')
    expect(
      (await server.http.get('/operator/ids').set('Cookie', `session=${token}`))
        .status,
    ).toBe(303)
  })
})

describe('CSRF protection', () => {
  it.each(['https://other.example', 'null', undefined])(
    'refuses a form whose Origin is %s',
    async (origin) => {
      const { server, browser } = await setUpOperator()
      const { business, api } = createSeller(server)
      const request = browser
        .post(`/operator/shops/${business.id}`)
        .send({ action: 'shop_suspended', reason: 'Fraud' })
      await (
        origin ? request.set('Origin', origin) : request.unset('Origin')
      ).expect(403)
      expect((await api.get('')).body.isSuspended).toBe(false)
    },
  )

  it('applies no action on a GET', async () => {
    const { server, browser } = await setUpOperator()
    const { business, api } = createSeller(server)
    await browser
      .get(`/operator/shops/${business.id}?action=shop_suspended&reason=Fraud`)
      .expect(200)
    expect((await api.get('')).body.isSuspended).toBe(false)
  })
})
