import { expect, it } from 'vitest'
import { restockRequests } from '../../src/db/schema/email-marketing.js'
import { changeStock, requestRestock } from '../support/marketing.js'
import { createSeller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'
import { createTestServer } from '../support/test-server.js'

it('sends one email and marks the request notified when stock is set to 3', async () => {
  const server = await createTestServer()
  const seller = createSeller(server, { plan: 'business' })
  const product = insertProduct(server, seller.business, { stock: 0 })
  await requestRestock(server, seller.business, product, 'amina@example.com')

  await changeStock(seller, product, 0, 3)
  await server.runJobs()

  expect(server.email.messages).toMatchObject([
    { to: 'amina@example.com', subject: 'Kitenge wrap dress is back in stock' },
  ])
  expect(server.context.db.select().from(restockRequests).all()).toMatchObject([
    { notified: true },
  ])
})
