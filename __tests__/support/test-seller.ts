import { randomInt } from 'node:crypto'

import { createApiClient, waitUntil, type TestServer } from './test-server'

const DEMO_OWNER_PHONE = '+254700000001'

export type TestUser = Awaited<ReturnType<typeof signInUser>>
export type TestSeller = Awaited<ReturnType<typeof selectBusiness>>

export function createPhoneNumber() {
  return `+25471${randomInt(1_000_000, 10_000_000)}`
}

/** The texts, emails and pushes sent to `recipient`, oldest first. */
export async function listMessages(server: TestServer, recipient: string) {
  const messages: { channel: string; to: string; text: string }[] =
    await server.api.get('/dev/messages')
  return messages.filter(({ to }) => to === recipient)
}

/** The newest one-time code sent to an E.164 number or an email address. */
export function readOneTimeCode(server: TestServer, recipient: string) {
  return waitUntil(async () =>
    (await listMessages(server, recipient))
      .flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? [])
      .at(-1),
  )
}

export async function signInUser(
  server: TestServer,
  identifier = createPhoneNumber(),
) {
  await server.api.post('/auth/code', { identifier })
  const code = await readOneTimeCode(server, identifier)
  const { token, user } = await server.api.post('/auth/verify', {
    identifier,
    code,
  })
  return {
    server,
    identifier,
    token,
    user,
    userApi: createApiClient(server.url, token),
  }
}

/** `api` takes paths relative to the business, such as `/products`. */
export async function selectBusiness(user: TestUser, businessId: string) {
  const api = createApiClient(
    `${user.server.url}/businesses/${businessId}`,
    user.token,
  )
  return { ...user, api, business: await api.get('') }
}

/** A new user with a new, empty Kenyan shop, by default on the Free plan. */
export async function createSeller(
  server: TestServer,
  { plan, verified, ...businessFields }: Record<string, string> = {},
) {
  const user = await signInUser(server)
  const business = await user.userApi.post('/businesses', {
    name: 'Amani Styles',
    slug: `amani-${randomInt(1_000_000_000)}`,
    country: 'KE',
    whatsappNumber: user.identifier,
    ...businessFields,
  })
  if (plan || verified)
    await server.api.post(`/dev/businesses/${business.id}`, { plan, verified })
  return selectBusiness(user, business.id)
}

export async function addStaffMember(owner: TestSeller, role: string) {
  const phone = createPhoneNumber()
  await owner.api.post('/invitations', { name: 'Brian', phone, role })
  return selectBusiness(
    await signInUser(owner.server, phone),
    owner.business.id,
  )
}

const demoOwners = new WeakMap<TestServer, TestUser>()

/** Needs a seeded server. The session is reused, as codes are rate-limited. */
export async function signInDemoOwner(
  server: TestServer,
  slug = 'zuri-threads',
) {
  const owner =
    demoOwners.get(server) ?? (await signInUser(server, DEMO_OWNER_PHONE))
  demoOwners.set(server, owner)
  const { items } = await owner.userApi.get('/businesses')
  const business = items.find((item: { slug: string }) => item.slug === slug)
  if (!business)
    throw new Error(`The demo owner has no business with slug ${slug}`)
  return selectBusiness(owner, business.id)
}

/** Waits for an open prompt on the E.164 number `phone`, and answers it. */
export async function answerMpesaPrompt(
  server: TestServer,
  phone: string,
  answer: 'pay' | 'cancel' | 'wrong-amount' | 'lose-callback' = 'pay',
) {
  const { checkoutRequestId } = await waitUntil(async () => {
    const prompts: {
      checkoutRequestId: string
      phone: string
      resultCode: unknown
    }[] = await server.api.get('/dev/mpesa/prompts')
    return prompts.findLast(
      (prompt) =>
        prompt.resultCode === null && prompt.phone.endsWith(phone.slice(-9)),
    )
  })
  await server.api.post(`/dev/mpesa/prompts/${checkoutRequestId}/${answer}`)
}

export interface StartOptions {
  /** Omit to start signed out. A `TestUser` has no active business. */
  seller?: TestUser | TestSeller
  language?: 'en' | 'sw'
}

/** What the phone would have stored before the app starts. */
export function createStoredState({ seller, language }: StartOptions) {
  const serializeStore = (state: object) =>
    JSON.stringify({ state, version: 0 })
  const secureItems: Record<string, string> = {}
  const storeItems: Record<string, string> = {}
  if (seller) {
    secureItems['rafu.session'] = JSON.stringify({
      token: seller.token,
      user: seller.user,
    })
  }
  if (seller && 'business' in seller) {
    storeItems['rafu.active-business'] = serializeStore({
      businessId: seller.business.id,
    })
  }
  if (language) storeItems['rafu.preferences'] = serializeStore({ language })
  return { secureItems, storeItems }
}
