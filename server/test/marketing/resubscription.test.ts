import { expect, it } from 'vitest'
import { subscribers } from '../../src/db/schema/email-marketing.js'
import { DAY_MS } from '../../src/lib/dates.js'
import { createBuyer } from '../support/buyer.js'
import { joinEmailList } from '../support/marketing.js'
import { createSeller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'
import {
  createTestServer,
  TEST_START_TIME,
  type TestServer,
} from '../support/test-server.js'

const EMAIL = 'amina@example.com'

async function addUnsubscribedAddress(server: TestServer) {
  const { business } = createSeller(server)
  const getSubscriber = () =>
    server.context.db
      .select()
      .from(subscribers)
      .all()
      .find(({ businessId }) => businessId === business.id)!
  await joinEmailList(server, business, EMAIL)
  const path = `/u/${getSubscriber().unsubscribeToken}`
  await server.http.post(path).expect(200)
  return {
    server,
    business,
    path,
    getSubscriber,
    joinAgain: async () => {
      await joinEmailList(server, business, EMAIL).expect(303)
      await server.drainOutbox()
    },
  }
}

async function setUpUnsubscribedAddress() {
  return addUnsubscribedAddress(await createTestServer())
}

it('keeps an address unsubscribed when the site form is submitted with it', async () => {
  const { joinAgain, getSubscriber } = await setUpUnsubscribedAddress()
  await joinAgain()
  expect(getSubscriber().unsubscribed).toBe(true)
})

it('keeps an address unsubscribed when a checkout opts it in', async () => {
  const { server, business, getSubscriber } = await setUpUnsubscribedAddress()
  const page = await createBuyer(server).buyNow(
    business,
    insertProduct(server, business).variantId,
    {
      paymentMethod: 'cod',
      buyerEmail: EMAIL,
      emailOptIn: 'on',
    },
  )
  expect(page.url).toMatch(/^\/o\//)
  expect(getSubscriber().unsubscribed).toBe(true)
})

it('records a new consent through the emailed link', async () => {
  const { server, joinAgain, getSubscriber } = await setUpUnsubscribedAddress()
  server.clock.advance(DAY_MS)
  await joinAgain()
  const buyer = createBuyer(server)
  const page = await buyer.openPage(
    server.email.messages[0]!.text.match(/\/u\/\S+/)![0],
  )

  const resultPage = await buyer.submitForm(page, 'main form')

  expect(resultPage.heading).toBe("You're on the list")
  expect(getSubscriber()).toMatchObject({
    unsubscribed: false,
    consentedAt: TEST_START_TIME + DAY_MS,
  })
  expect(page.text).toContain(getSubscriber().consentText)
})

it('changes nothing on a GET of the link', async () => {
  const { server, path, getSubscriber } = await setUpUnsubscribedAddress()
  await server.http.get(`${path}/resubscribe`).expect(200)
  expect(getSubscriber().unsubscribed).toBe(true)
})

it('emails the link once in 30 days', async () => {
  const { server, joinAgain } = await setUpUnsubscribedAddress()
  await joinAgain()
  server.clock.advance(29 * DAY_MS)
  await joinAgain()
  expect(server.email.messages).toHaveLength(1)
})

it('emails one address the links of at most three shops in 30 days', async () => {
  const server = await createTestServer()
  for (let shopCount = 0; shopCount < 4; shopCount++)
    await (await addUnsubscribedAddress(server)).joinAgain()
  expect(server.email.messages).toHaveLength(3)
})
