import { load } from 'cheerio'
import { describe, expect, it } from 'vitest'
import { DAY_MS, MINUTE_MS } from '../../src/lib/dates.js'
import { getBusiness } from '../../src/modules/businesses/businesses.js'
import { getBalance } from '../../src/modules/ledger/ledger.js'
import { createMember, createSeller } from '../support/sellers.js'
import { createTestServer, TEST_START_TIME } from '../support/test-server.js'
import { signInToArea } from '../support/web-session.js'

async function setUpAccount(
  overrides: Parameters<typeof createSeller>[1] = {},
) {
  const server = await createTestServer()
  const seller = createSeller(server, overrides)
  const browser = await signInToArea(server, '/account', seller.user.phone!)
  const plansPath = `/account/businesses/${seller.business.id}`
  const choosePlan = async (plan: string) =>
    (await browser.post(plansPath).send({ plan }).expect(303)).headers.location!
  return {
    server,
    seller,
    browser,
    plansPath,
    choosePlan,
    startPayment: async (plan: string, paymentMethod = 'mpesa') => {
      const path = await choosePlan(plan)
      await browser.post(path).send({ paymentMethod }).expect(303)
      return path
    },
    readPage: async (path: string) =>
      load((await browser.get(path)).text)('main').text(),
    getPlanState: () => {
      const { plan, planExpiresAt } = getBusiness(
        server.context,
        seller.business.id,
      )
      return {
        plan,
        dayCount:
          planExpiresAt && (planExpiresAt - server.clock.now()) / DAY_MS,
      }
    },
  }
}

describe('the list of businesses', () => {
  it("lists each business's plan and expiry", async () => {
    const { readPage } = await setUpAccount({
      plan: 'starter',
      planExpiresAt: TEST_START_TIME + 21 * DAY_MS,
    })
    expect(await readPage('/account')).toContain(
      'Zuri ThreadsStarterPaid until 31 Mar 2027',
    )
  })

  it('shows when an expired plan moves to Free', async () => {
    const { readPage } = await setUpAccount({
      plan: 'starter',
      planExpiresAt: TEST_START_TIME - DAY_MS,
    })
    expect(await readPage('/account')).toContain(
      'Ended on 9 Mar 2027. Moves to Free on 12 Mar 2027.',
    )
  })
})

describe('access', () => {
  it('sends a signed-out visitor to sign in', async () => {
    const { server, plansPath } = await setUpAccount()
    expect((await server.http.get(plansPath)).headers.location).toBe(
      '/account/sign-in',
    )
  })

  it("hides the plan and its purchases from the business's manager", async () => {
    const { server, seller, plansPath, choosePlan } = await setUpAccount({
      plan: 'business',
    })
    const purchasePath = await choosePlan('pro')
    const browser = await signInToArea(
      server,
      '/account',
      createMember(server, seller.business, 'manager').user.phone!,
    )
    expect((await browser.get('/account')).text).toContain(
      'No businesses here yet',
    )
    await browser.get(plansPath).expect(404)
    await browser.get(purchasePath).expect(404)
    await browser.post(purchasePath).send({ paymentMethod: 'card' }).expect(404)
  })

  it('refuses a payment posted from another origin', async () => {
    const { server, browser, choosePlan } = await setUpAccount()
    await browser
      .post(await choosePlan('pro'))
      .set('Origin', 'https://other.example')
      .send({ paymentMethod: 'mpesa' })
      .expect(403)
    expect(server.mpesa.prompts).toEqual([])
  })

  it('does not sell Free', async () => {
    const { browser, plansPath } = await setUpAccount({ plan: 'pro' })
    expect((await browser.post(plansPath).send({ plan: 'free' })).status).toBe(
      400,
    )
  })
})

describe('buying a plan', () => {
  it('gives 30 days once, and only after confirmation', async () => {
    const { server, startPayment, getPlanState } = await setUpAccount()
    await startPayment('starter')
    expect(getPlanState().plan).toBe('free')
    await server.mpesa.pay()
    await server.mpesa.sendCallback()
    expect(server.mpesa.prompts).toMatchObject([{ amount: 500 }])
    expect(getPlanState()).toEqual({ plan: 'starter', dayCount: 30 })
  })

  it("leaves the seller's balance alone", async () => {
    const { server, seller, startPayment } = await setUpAccount()
    await startPayment('pro')
    await server.mpesa.pay()
    expect(getBalance(server.context, seller.business.id)).toBe(0)
  })

  it.each([
    ['starter', 10, 'starter', 40],
    ['starter', 20, 'business', 36],
    ['pro', 10, 'starter', 100],
    ['business', -2, 'business', 30],
  ] as const)(
    'turns %s with %i days left into %s for %i days',
    async (previousPlan, unusedDays, plan, dayCount) => {
      const { server, startPayment, getPlanState, readPage } =
        await setUpAccount({
          plan: previousPlan,
          planExpiresAt: TEST_START_TIME + unusedDays * DAY_MS,
        })
      const path = await startPayment(plan, 'card')
      await server.card.pay()
      expect(getPlanState()).toEqual({ plan, dayCount })
      expect(await readPage(path)).toContain(
        `gave Zuri Threads ${dayCount} days`,
      )
    },
  )

  it('names the features that a lower plan pauses', async () => {
    const { choosePlan, readPage } = await setUpAccount({ plan: 'business' })
    expect(await readPage(await choosePlan('starter'))).toMatch(
      /will pause:.*Staff/,
    )
  })

  it('opens one prompt when the same plan is chosen twice', async () => {
    const { server, browser, startPayment, choosePlan } = await setUpAccount()
    await startPayment('starter')
    await browser
      .post(await choosePlan('starter'))
      .send({ paymentMethod: 'mpesa' })
      .expect(409)
    expect(server.mpesa.prompts).toHaveLength(1)
  })

  it('takes only cards outside Kenya', async () => {
    const { browser, choosePlan } = await setUpAccount({ country: 'UG' })
    const { status } = await browser
      .post(await choosePlan('starter'))
      .send({ paymentMethod: 'mpesa' })
    expect(status).toBe(409)
  })

  it('lists the payment in the history', async () => {
    const { server, startPayment, readPage, plansPath } = await setUpAccount()
    await startPayment('business')
    const receipt = await server.mpesa.pay()
    expect(await readPage(plansPath)).toContain(
      `BusinessPaid10 Mar 2027, 12:00M-Pesa · ${receipt}KES 1,500`,
    )
  })
})

describe('payment problems', () => {
  it('refunds a wrong amount and keeps the plan', async () => {
    const { server, startPayment, getPlanState } = await setUpAccount()
    await startPayment('starter')
    await server.mpesa.pay(undefined, { amount: 250 })
    await server.drainOutbox()
    expect(getPlanState().plan).toBe('free')
    expect(server.mpesa.transfers).toMatchObject([{ amount: 250 }])
  })

  it('settles a lost callback with the typed code', async () => {
    const { server, browser, plansPath, startPayment, getPlanState, readPage } =
      await setUpAccount()
    const path = await startPayment('starter')
    const receipt = server.mpesa.payWithoutCallback()
    await server.runJobs(2 * MINUTE_MS)
    expect(await readPage(plansPath)).toContain("isn't confirmed yet")

    await browser.post(path).send({ receipt }).expect(303)
    await server.drainOutbox()
    await server.mpesa.sendStatusResults()
    expect(getPlanState().plan).toBe('starter')
  })

  it.each([
    [500_00, 10],
    [250_00, 25],
  ])(
    'takes back the days that a lost dispute over %i paid for',
    async (amount, dayCount) => {
      const { server, startPayment, getPlanState } = await setUpAccount({
        plan: 'starter',
        planExpiresAt: TEST_START_TIME + 10 * DAY_MS,
      })
      await startPayment('starter', 'card')
      await server.card.pay()
      await server.card.loseDispute(undefined, { amount })
      expect(getPlanState()).toEqual({ plan: 'starter', dayCount })
    },
  )
})
