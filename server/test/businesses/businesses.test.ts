import { describe, expect, it } from 'vitest'
import { placePaidOrder } from '../support/orders.js'
import { createMember, createSeller, createUser } from '../support/sellers.js'
import { createTestServer } from '../support/test-server.js'

const NEW_BUSINESS = {
  name: "Ng'ang'a Shoes",
  slug: 'nganga-shoes',
  country: 'KE',
  whatsappNumber: '0712 345 678',
}

async function setUpUser() {
  const server = await createTestServer()
  const { api } = createUser(server)
  return {
    server,
    api,
    postBusiness: (overrides = {}) =>
      api.post('/businesses').send({ ...NEW_BUSINESS, ...overrides }),
  }
}

describe('creating a business', () => {
  it('starts a Kenyan shop on the Free plan in KES', async () => {
    const { postBusiness } = await setUpUser()
    expect((await postBusiness()).body).toMatchObject({
      plan: 'free',
      currency: 'KES',
      timeZone: 'Africa/Nairobi',
      role: 'owner',
      codLimit: 5_000_00,
    })
  })

  it('reads a slug in any letter case, with surrounding spaces', async () => {
    const { postBusiness } = await setUpUser()
    expect((await postBusiness({ slug: ' Nganga-Shoes ' })).body.slug).toBe(
      'nganga-shoes',
    )
  })

  it.each([
    ['ab', 'invalid_slug'],
    ['two words', 'invalid_slug'],
    ['operator', 'slug_taken'],
  ])('rejects the slug %j with %s', async (slug, expectedError) => {
    const { postBusiness } = await setUpUser()
    expect((await postBusiness({ slug })).body.details.fields).toEqual({
      slug: expectedError,
    })
  })

  it('refuses an eleventh business in a day', async () => {
    const { postBusiness } = await setUpUser()
    for (let index = 0; index < 10; index++)
      await postBusiness({ slug: `zuri-${index}` }).expect(200)
    expect((await postBusiness()).body.code).toBe('rate_limited')
  })

  it('reports a used slug as taken', async () => {
    const { api, postBusiness } = await setUpUser()
    await postBusiness()
    expect((await api.get('/slugs/NGANGA-shoes')).body.status).toBe('taken')
  })
})

describe('the business list', () => {
  it("gives this month's net sales", async () => {
    const server = await createTestServer()
    const { business, userApi } = createSeller(server)
    await placePaidOrder(server, business)
    expect((await userApi.get('/businesses')).body.items).toMatchObject([
      { monthNetSales: 1_930_00 },
    ])
  })

  it("starts a month at midnight in the business's time zone", async () => {
    const server = await createTestServer()
    const { business, userApi } = createSeller(server)
    await placePaidOrder(server, business)
    server.clock.set(Date.parse('2027-03-31T21:00:00Z'))
    expect((await userApi.get('/businesses')).body.items).toMatchObject([
      { monthNetSales: 0 },
    ])
  })

  it('hides the total from the Orders role', async () => {
    const server = await createTestServer()
    const { userApi } = createMember(
      server,
      createSeller(server, { plan: 'pro' }).business,
      'orders',
    )
    expect((await userApi.get('/businesses')).body.items).toMatchObject([
      { monthNetSales: null },
    ])
  })
})

describe('an Idempotency-Key', () => {
  it('replays the first response without repeating the mutation', async () => {
    const { api, postBusiness } = await setUpUser()
    const first = await postBusiness().set('Idempotency-Key', 'key-1')
    const second = await postBusiness().set('Idempotency-Key', 'key-1')
    expect(second.body).toEqual(first.body)
    expect((await api.get('/businesses')).body.items).toHaveLength(1)
  })

  it('is refused for a different request', async () => {
    const { postBusiness } = await setUpUser()
    await postBusiness().set('Idempotency-Key', 'key-1')
    const response = await postBusiness({ slug: 'other-shop' }).set(
      'Idempotency-Key',
      'key-1',
    )
    expect(response.body.code).toBe('idempotency_key_reused')
  })

  it('can be used again after a refusal', async () => {
    const { postBusiness } = await setUpUser()
    await postBusiness({ slug: 'x' }).set('Idempotency-Key', 'key-1')
    expect((await postBusiness().set('Idempotency-Key', 'key-1')).status).toBe(
      200,
    )
  })
})
