import { expect, it } from 'vitest'
import { DAY_MS, MINUTE_MS } from '../../src/lib/dates.js'
import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import { reviewExpiringPlans } from '../../src/modules/plan-subscriptions/plan-expiry.js'
import { createMember, createSeller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'
import { createTestServer, TEST_START_TIME } from '../support/test-server.js'

async function setUpPlan() {
  const server = await createTestServer()
  const seller = createSeller(server, {
    plan: 'business',
    planExpiresAt: TEST_START_TIME + 10 * DAY_MS,
  })
  return {
    server,
    seller,
    getPlan: async () => (await seller.api.get('')).body.plan,
  }
}

it('texts the owner once, 3 days before expiry', async () => {
  const { server, seller } = await setUpPlan()
  await server.runJobs(7 * DAY_MS - MINUTE_MS)
  expect(server.sms.messages).toEqual([])
  await server.runJobs(MINUTE_MS)
  await server.runJobs(DAY_MS)
  expect(server.sms.messages).toMatchObject([
    {
      to: seller.user.phone,
      text: `Zuri Threads: Your Business plan ends on 20 Mar 2027. To keep it, renew at ${server.url}/account`,
    },
  ])
})

it('tells the owner at expiry when the grace period ends', async () => {
  const { server } = await setUpPlan()
  await server.runJobs(10 * DAY_MS)
  expect(server.push.notifications).toMatchObject([
    { body: expect.stringContaining('moves to Free on 23 Mar 2027') },
  ])
})

it('keeps the plan for 3 days after expiry', async () => {
  const { server, getPlan } = await setUpPlan()
  await server.runJobs(13 * DAY_MS - MINUTE_MS)
  expect(await getPlan()).toBe('business')
  await server.runJobs(MINUTE_MS)
  expect(await getPlan()).toBe('free')
})

it('keeps a plan that is renewed after the job listed it', async () => {
  const { server, seller, getPlan } = await setUpPlan()
  server.clock.advance(13 * DAY_MS)

  const run = reviewExpiringPlans(server.context)
  updateBusiness(server.context, seller.business.id, {
    planExpiresAt: server.clock.now() + 30 * DAY_MS,
  })
  await run

  expect(await getPlan()).toBe('business')
})

it('hides the products over the Free limit, deletes none, and says so once', async () => {
  const { server, seller } = await setUpPlan()
  for (let productCount = 0; productCount < 12; productCount++)
    insertProduct(server, seller.business)
  await server.runJobs(13 * DAY_MS)
  await server.runJobs()
  expect((await seller.api.get('/products')).body.counts).toMatchObject({
    all: 12,
    hidden: 2,
  })
  expect(server.sms.messages).toMatchObject([
    { text: expect.stringContaining('we hid 2 of your products') },
  ])
})

it('ends staff access with the downgrade', async () => {
  const { server, seller } = await setUpPlan()
  const { api } = createMember(server, seller.business, 'manager')
  await api.get('/bills').expect(200)
  await server.runJobs(13 * DAY_MS)
  expect((await api.get('/bills')).body.code).toBe('access_revoked')
})

it('gives paused staff only the id and name of the business', async () => {
  const { server, seller } = await setUpPlan()
  const { userApi } = createMember(server, seller.business, 'manager')
  await server.runJobs(13 * DAY_MS)
  expect((await userApi.get('/businesses')).body).toEqual({
    items: [],
    pausedItems: [{ id: seller.business.id, name: seller.business.name }],
  })
})
