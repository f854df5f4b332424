import { randomUUID } from 'node:crypto'
import type { Business } from '../../src/db/schema/businesses.js'
import { addSubscriber } from '../../src/modules/email-subscribers/subscribers.js'
import { createBuyer } from './buyer.js'
import type { Seller } from './sellers.js'
import type { TestServer } from './test-server.js'

/** Returns the addresses, in the order that they joined. */
export function insertSubscribers(
  server: TestServer,
  business: Business,
  subscriberCount: number,
) {
  const addresses = Array.from(
    { length: subscriberCount },
    (_, index) => `buyer${index}@example.com`,
  )
  for (const email of addresses)
    addSubscriber(server.context, business.id, {
      email,
      source: 'site',
      language: 'en',
    })
  return addresses
}

export function joinEmailList(
  server: TestServer,
  business: Business,
  email: string,
) {
  return server.http
    .post(`/${business.slug}/subscribe`)
    .type('form')
    .send({ email })
}

export function saveDraft(
  seller: Seller,
  overrides = {},
  campaignId: string = randomUUID(),
) {
  return seller.api.put(`/campaigns/${campaignId}`).send({
    subject: 'New arrivals',
    bodyHtml: '<p>Come and see.</p>',
    ...overrides,
  })
}

/** Returns the campaign's API path. No email is sent until the outbox runs. */
export async function startCampaign(seller: Seller, overrides = {}) {
  const { body } = await saveDraft(seller, overrides).expect(200)
  await seller.api.post(`/campaigns/${body.id}/send`).expect(200)
  return `/campaigns/${body.id}`
}

export function listRecipients(server: TestServer) {
  return server.email.messages.map((message) => message.to).sort()
}

export async function requestRestock(
  server: TestServer,
  business: Business,
  product: { itemNumber: number },
  email = 'amina@example.com',
) {
  const buyer = createBuyer(server)
  return buyer.submitForm(
    await buyer.openPage(`/${business.slug}/p/${product.itemNumber}`),
    '#restock form',
    { email },
  )
}

export function changeStock(
  seller: Seller,
  product: { id: string; variantId: string },
  expectedStock: number,
  stock: number,
) {
  return seller.api
    .patch(`/products/${product.id}`)
    .send({ variants: [{ id: product.variantId, expectedStock, stock }] })
    .expect(200)
}

/** `path` is the link's own, such as `/t/abcd2345`. */
export async function createLink(seller: Seller, overrides = {}) {
  const { body } = await seller.api
    .post('/tracking-links')
    .send({ label: 'Status Friday', ...overrides })
    .expect(200)
  return {
    id: body.id,
    path: new URL(body.url).pathname,
    getFigures: async () =>
      (await seller.api.get('/tracking-links')).body.items.find(
        ({ id }: { id: string }) => id === body.id,
      ),
  }
}
