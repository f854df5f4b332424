import { describe, expect, it } from 'vitest'
import { getBusiness } from '../../src/modules/businesses/businesses.js'
import { placeOrder } from '../support/orders.js'
import {
  BANK_DESTINATION,
  MPESA_DESTINATION,
  setUpPayouts,
  signInOperator,
} from '../support/payouts.js'
import { createSeller } from '../support/sellers.js'

const SUSPENSION = {
  action: 'shop_suspended',
  reason: 'Counterfeit <b>goods</b>',
}

async function setUpShop(options = {}) {
  const setup = await setUpPayouts(options)
  const { browser } = await signInOperator(setup.server)
  return {
    ...setup,
    browser,
    path: `/operator/shops/${setup.seller.business.id}`,
  }
}

describe('shop search', () => {
  it('finds a shop by part of its name', async () => {
    const { server, browser } = await setUpShop()
    createSeller(server, { name: 'Savanna Home' })
    const { text } = await browser
      .get('/operator/shops')
      .query({ search: ' SAVAN ' })
    expect(text).toContain('Savanna Home')
    expect(text).not.toContain('Zuri Threads')
  })

  it("finds a shop by its owner's phone in local form", async () => {
    const { seller, browser, path } = await setUpShop()
    const { text } = await browser
      .get('/operator/shops')
      .query({ search: seller.user.phone?.replace('+254', '0') })
    expect(text).toContain(path)
  })

  it.each([
    { destination: MPESA_DESTINATION, search: '0722 000 111' },
    { destination: BANK_DESTINATION, search: BANK_DESTINATION.accountNumber },
  ])(
    'finds a shop by its $destination.type payout account',
    async ({ destination, search }) => {
      const { browser, path } = await setUpShop({ destination })
      const { text } = await browser.get('/operator/shops').query({ search })
      expect(text).toContain(path)
    },
  )

  it('reads % as text', async () => {
    const { browser } = await setUpShop()
    expect(
      (await browser.get('/operator/shops').query({ search: '%' })).text,
    ).toContain('No shop matches')
  })
})

describe('suspension', () => {
  it('stops payouts', async () => {
    const { api, browser, path } = await setUpShop()
    await browser.post(path).send(SUSPENSION).expect(303)
    expect((await api.post('/payouts')).body.code).toBe('shop_suspended')
  })

  it('stops orders', async () => {
    const { server, seller, browser, path } = await setUpShop()
    await browser.post(path).send(SUSPENSION).expect(303)
    await expect(
      placeOrder(server, getBusiness(server.context, seller.business.id)),
    ).rejects.toMatchObject({ code: 'shop_suspended' })
  })

  it('texts the owner the reason', async () => {
    const { browser, path, listOwnerTexts } = await setUpShop()
    await browser.post(path).send(SUSPENSION)
    expect(await listOwnerTexts(/suspended.*Counterfeit/)).toHaveLength(1)
  })

  it('can be lifted', async () => {
    const { api, browser, path } = await setUpShop()
    await browser.post(path).send(SUSPENSION)
    await browser.post(path).send({ action: 'shop_restored' })
    expect((await api.get('')).body.isSuspended).toBe(false)
  })
})

describe('the audit log', () => {
  it('shows the action with its reason as text', async () => {
    const { browser, path } = await setUpShop()
    await browser.post(path).send(SUSPENSION)
    expect((await browser.get('/operator/audit')).text).toMatch(
      /Suspended a shop.*Counterfeit &lt;b/,
    )
  })

  it('records nothing for a refused action', async () => {
    const { browser, path } = await setUpShop()
    await browser.post(path).send({ action: 'id_approved' }).expect(409)
    expect((await browser.get('/operator/audit')).text).toContain(
      'Nothing has been logged yet',
    )
  })
})
