import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import { addProduct, postProduct } from '../support/catalog.js'
import { createSeller, type Seller } from '../support/sellers.js'
import { createTestServer } from '../support/test-server.js'

let seller: Seller
let productIds: string[]
let areaId: string
let events: object[]

function postArea(id: string, name: string) {
  return seller.api.post('/delivery-areas').send({ id, name, fee: 0 })
}

beforeEach(async () => {
  const server = await createTestServer()
  seller = createSeller(server)
  productIds = [(await addProduct(seller)).id, (await addProduct(seller)).id]
  areaId = randomUUID()
  await postArea(areaId, 'Karen')
  events = []
  server.context.events.on('catalog:updated', (event) => events.push(event))
})

describe('catalog:updated', () => {
  it.each([
    ['a new product', () => postProduct(seller)],
    [
      'a product edit',
      () => seller.api.patch(`/products/${productIds[0]}`).send({ price: 100 }),
    ],
    [
      'an archived product',
      () => seller.api.delete(`/products/${productIds[0]}`),
    ],
    [
      'a batch action',
      () =>
        seller.api
          .post('/product-actions')
          .send({ action: 'hide', productIds }),
    ],
    ['a new area', () => postArea(randomUUID(), 'Rongai')],
    [
      'an area edit',
      () => seller.api.patch(`/delivery-areas/${areaId}`).send({ fee: 100 }),
    ],
    ['a deleted area', () => seller.api.delete(`/delivery-areas/${areaId}`)],
  ])('is emitted once for %s', async (_description, sendRequest) => {
    await sendRequest()
    expect(events).toEqual([{ businessId: seller.business.id }])
  })

  it('is not emitted for a refused edit', async () => {
    await postProduct(seller, { variants: [] }).expect(400)
    expect(events).toEqual([])
  })
})
