import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import { placeOrder, reloadOrder } from '../support/orders.js'
import { createMember, createSeller, type Seller } from '../support/sellers.js'
import { createTestServer, type TestServer } from '../support/test-server.js'

let server: TestServer
let seller: Seller
let areaId: string

beforeEach(async () => {
  server = await createTestServer()
  seller = createSeller(server, { plan: 'business' })
  areaId = (await postArea({ name: 'Westlands' })).body.id
})

function postArea(fields: object, { api } = seller) {
  return api
    .post('/delivery-areas')
    .send({ id: randomUUID(), name: 'Karen', fee: 300_00, ...fields })
}

async function listAreas() {
  return (await seller.api.get('/delivery-areas')).body.items
}

describe('delivery areas', () => {
  it('lists areas by name in any letter case, a free one included', async () => {
    await postArea({ name: 'pickup', fee: 0 })
    expect(await listAreas()).toMatchObject([
      { name: 'pickup', fee: 0 },
      { name: 'Westlands' },
    ])
  })

  it('creates one area when an id is sent twice', async () => {
    await postArea({ id: areaId, name: 'Westlands' }).expect(200)
    expect(await listAreas()).toHaveLength(1)
  })

  it.each([
    [{ name: 'duplicate' }, { name: ' WESTLANDS ' }],
    [{ name: 'required' }, { name: ' ' }],
    [{ fee: 'whole_amount_required' }, { fee: 300_50 }],
    [{ fee: 'too_small' }, { fee: -100 }],
  ])('refuses %j', async (fields, input) => {
    expect((await postArea(input).expect(400)).body.details.fields).toEqual(
      fields,
    )
  })

  it('charges a changed fee at checkout', async () => {
    await seller.api
      .patch(`/delivery-areas/${areaId}`)
      .send({ fee: 450_00 })
      .expect(200)
    expect(
      (await placeOrder(server, seller.business, { areaId })).deliveryFee,
    ).toBe(450_00)
  })

  it("keeps an order's fee when its area is deleted", async () => {
    const order = await placeOrder(server, seller.business, { areaId })
    await seller.api.delete(`/delivery-areas/${areaId}`).expect(204)
    expect(await listAreas()).toEqual([])
    expect(reloadOrder(server, order).deliveryFee).toBe(300_00)
  })

  it("never reaches another business's area", async () => {
    const other = createSeller(server)
    await postArea({ id: areaId }, other).expect(400)
    await other.api
      .patch(`/delivery-areas/${areaId}`)
      .send({ fee: 0 })
      .expect(404)
    await other.api.delete(`/delivery-areas/${areaId}`)
    expect(await listAreas()).toMatchObject([
      { name: 'Westlands', fee: 300_00 },
    ])
  })

  it('refuses the Orders role', async () => {
    await postArea({}, createMember(server, seller.business, 'orders')).expect(
      403,
    )
  })
})
