import supertest from 'supertest'
import type { Business, Role } from '../../src/db/schema/businesses.js'
import type { CountryCode } from '../../src/lib/countries.js'
import { createSession } from '../../src/modules/auth/sessions.js'
import { findOrCreateUser } from '../../src/modules/auth/users.js'
import {
  createBusiness,
  updateBusiness,
  type BusinessChanges,
} from '../../src/modules/businesses/businesses.js'
import { addMember } from '../../src/modules/members/members.js'
import { createTestServer, type TestServer } from './test-server.js'

export type Seller = ReturnType<typeof createMember>

let lastSerialNumber = 0

export function createPhone() {
  return `+25471${String(++lastSerialNumber).padStart(7, '0')}`
}

/** A signed-in user without a business. `api` takes absolute paths. */
export function createUser(server: TestServer, phone = createPhone()) {
  const user = findOrCreateUser(server.context, {
    channel: 'phone',
    value: phone,
  })
  const token = createSession(server.context, user.id, 'app')
  return { user, token, api: createClient(server.url, token) }
}

/** The owner of a new Kenyan shop on the Free plan, unless `overrides` says otherwise. */
export function createSeller(
  server: TestServer,
  {
    country = 'KE',
    ...overrides
  }: BusinessChanges & { country?: CountryCode } = {},
): Seller {
  const account = createUser(server)
  const { id, name } = createBusiness(server.context, account.user.id, {
    name: 'Zuri Threads',
    slug: `shop-${++lastSerialNumber}`,
    country,
    whatsappNumber: '+254700000001',
  })
  return toSeller(
    server,
    account,
    updateBusiness(server.context, id, { name, ...overrides }),
  )
}

/** Staff are active only on the Business and Pro plans. */
export function createMember(
  server: TestServer,
  business: Business,
  role: Role,
) {
  const account = createUser(server)
  addMember(server.context, business.id, account.user.id, role)
  return toSeller(server, account, business)
}

function toSeller(
  server: TestServer,
  { user, token, api }: ReturnType<typeof createUser>,
  business: Business,
) {
  return {
    user,
    token,
    business,
    actor: { type: 'member' as const, userId: user.id },
    /** Takes paths relative to `/businesses/:businessId`. */
    api: createClient(`${server.url}/businesses/${business.id}`, token),
    userApi: api,
  }
}

function createClient(baseUrl: string, token: string) {
  return supertest.agent(baseUrl).set('Authorization', `Bearer ${token}`)
}

export async function setUpSeller(
  overrides?: Parameters<typeof createSeller>[1],
) {
  const server = await createTestServer()
  return { server, seller: createSeller(server, overrides) }
}
