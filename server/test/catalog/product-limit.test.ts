import { beforeEach, describe, expect, it } from 'vitest'
import { hideProductsOverLimit } from '../../src/modules/catalog/product-limit.js'
import { postProduct } from '../support/catalog.js'
import { createSeller, type Seller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'
import { createTestServer, type TestServer } from '../support/test-server.js'

let server: TestServer
let seller: Seller

beforeEach(async () => {
  server = await createTestServer()
  seller = createSeller(server)
})

function insertProducts(count: number, overrides: object = {}) {
  return Array.from(
    { length: count },
    () => insertProduct(server, seller.business, overrides).id,
  )
}

describe('the Free product limit', () => {
  it('refuses the 11th active product, counting sold-out ones', async () => {
    insertProducts(10, { stock: 0 })
    const { body } = await postProduct(seller).expect(403)
    expect(body).toMatchObject({
      code: 'product_limit_reached',
      details: { limit: 10 },
    })
  })

  it('counts neither hidden nor archived products', async () => {
    insertProducts(9)
    insertProducts(1, { active: false })
    insertProducts(1, { archivedAt: 1 })
    await postProduct(seller).expect(200)
  })

  it('accepts a hidden product at the limit, but not its reactivation', async () => {
    insertProducts(10)
    const { body } = await postProduct(seller, { active: false }).expect(200)
    await seller.api
      .patch(`/products/${body.id}`)
      .send({ active: true })
      .expect(403)
  })

  it('allows editing an active product at the limit', async () => {
    const [productId] = insertProducts(10)
    await seller.api
      .patch(`/products/${productId}`)
      .send({ active: true, price: 100 })
      .expect(200)
  })

  it('shows none of a batch that does not fit', async () => {
    insertProducts(9)
    const productIds = insertProducts(2, { active: false })
    await seller.api
      .post('/product-actions')
      .send({ action: 'show', productIds })
      .expect(403)
    expect((await seller.api.get('/products')).body.counts.hidden).toBe(2)
  })

  it('does not apply to Starter', async () => {
    seller = createSeller(server, { plan: 'starter' })
    insertProducts(10)
    await postProduct(seller).expect(200)
  })

  it('keeps the 10 newest in-stock products active after a downgrade', async () => {
    insertProducts(12)
    insertProducts(1, { stock: 0 })
    expect(hideProductsOverLimit(server.context, seller.business)).toBe(3)
    const { body } = await seller.api.get('/products?filter=hidden')
    expect(body.items).toMatchObject([
      { itemNumber: 13 },
      { itemNumber: 2 },
      { itemNumber: 1 },
    ])
  })
})
