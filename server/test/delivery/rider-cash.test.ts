import { expect, it } from 'vitest'
import { MINUTE_MS } from '../../src/lib/dates.js'
import { deliverForCash, MUSA } from '../support/deliveries.js'
import {
  createMember,
  createPhone,
  createSeller,
  setUpSeller,
} from '../support/sellers.js'

it("lists each rider's cash order by order, the largest total first", async () => {
  const { server, seller } = await setUpSeller()
  await deliverForCash(server, seller, { rider: MUSA })
  const first = await deliverForCash(server, seller)
  server.clock.advance(MINUTE_MS)
  const second = await deliverForCash(server, seller, { cash: '1500' })

  const { body } = await seller.api.get('/rider-cash').expect(200)

  expect(body).toMatchObject({
    totalAmount: 5_500_00,
    items: [
      {
        name: 'Otieno',
        cashAmount: 3_500_00,
        cashOrderCount: 2,
        orders: [
          { orderId: first.id, amount: 2_000_00 },
          { orderId: second.id, amount: 1_500_00 },
        ],
      },
      { name: 'Musa', cashAmount: 2_000_00 },
    ],
  })
})

it('removes only the orders marked as received', async () => {
  const { server, seller } = await setUpSeller()
  const received = await deliverForCash(server, seller)
  const held = await deliverForCash(server, seller, { cash: '1500' })

  await seller.api
    .post('/rider-cash/receive')
    .send({ orderIds: [received.id] })
    .expect(200, { amount: 2_000_00 })

  expect((await seller.api.get('/rider-cash')).body.items).toMatchObject([
    { cashAmount: 1_500_00, cashOrderCount: 1, orders: [{ orderId: held.id }] },
  ])
  expect(
    (await seller.api.get(`/orders/${received.id}/delivery`)).body,
  ).toMatchObject({ heldCash: 0, cashReceivedAt: server.clock.now() })
})

it('receives the same cash only once', async () => {
  const { server, seller } = await setUpSeller()
  const { id } = await deliverForCash(server, seller)
  await seller.api.post('/rider-cash/receive').send({ orderIds: [id, id] })

  await seller.api
    .post('/rider-cash/receive')
    .send({ orderIds: [id] })
    .expect(200, { amount: 0 })

  expect((await seller.api.get('/rider-cash')).body).toEqual({
    items: [],
    nextCursor: null,
    totalAmount: 0,
  })
})

it("ignores another business's order", async () => {
  const { server, seller } = await setUpSeller()
  const { id } = await deliverForCash(server, seller)

  await createSeller(server)
    .api.post('/rider-cash/receive')
    .send({ orderIds: [id] })

  expect((await seller.api.get('/rider-cash')).body.totalAmount).toBe(2_000_00)
})

it('pages through riders who hold equal amounts', async () => {
  const { server, seller } = await setUpSeller()
  for (let index = 0; index < 26; index++)
    await deliverForCash(server, seller, {
      rider: { riderName: `Rider ${index}`, riderPhone: createPhone() },
    })

  const { body: firstPage } = await seller.api.get('/rider-cash')
  const { body: secondPage } = await seller.api
    .get('/rider-cash')
    .query({ cursor: firstPage.nextCursor })

  expect(firstPage.items).toHaveLength(25)
  expect(secondPage).toMatchObject({
    items: [{ name: 'Rider 0' }],
    nextCursor: null,
  })
})

it('hides the totals from the Orders role', async () => {
  const { server, seller } = await setUpSeller({ plan: 'business' })

  const response = await createMember(
    server,
    seller.business,
    'orders',
  ).api.get('/rider-cash')

  expect(response.status).toBe(403)
})
