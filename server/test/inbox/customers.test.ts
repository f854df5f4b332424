import { expect, it } from 'vitest'
import { setUpInbox } from '../support/inbox.js'
import { placeOrder, placePaidOrder } from '../support/orders.js'
import { createSeller } from '../support/sellers.js'

const buyerPhone = '+254722345678'

async function setUpCustomer() {
  const inbox = await setUpInbox()
  const { server, business } = inbox
  await placePaidOrder(server, business, { buyerPhone, buyerName: 'Shiko' })
  await placeOrder(server, business, { buyerName: 'Brian' })
  await placeOrder(server, business, {
    buyerPhone,
    buyerName: 'Wanjikũ',
    address: 'Yaya Centre',
  })
  return inbox
}

it('lists customers by their latest order, with its name and address', async () => {
  const { api } = await setUpCustomer()
  expect((await api.get('/customers')).body.items).toMatchObject([
    {
      name: 'Wanjikũ',
      address: 'Yaya Centre',
      orderCount: 2,
      amountSpent: 2_000_00,
    },
    { name: 'Brian', orderCount: 1, amountSpent: 0 },
  ])
})

it("leaves a cancelled order out of a customer's order count", async () => {
  const { api } = await setUpCustomer()
  const [order] = (await api.get(`/customers/${buyerPhone}/orders`)).body.items
  await api.post(`/orders/${order.id}/cancel`).expect(204)
  expect((await api.get(`/customers/${buyerPhone}`)).body).toMatchObject({
    orderCount: 1,
    amountSpent: 2_000_00,
  })
})

it.each(['wanjiku', '0722 345'])('finds a customer by %j', async (search) => {
  const { api } = await setUpCustomer()
  expect(
    (await api.get('/customers').query({ search })).body.items,
  ).toMatchObject([{ phone: buyerPhone }])
})

it("lists a customer's orders", async () => {
  const { api } = await setUpCustomer()
  expect(
    (await api.get('/customers/0722345678/orders')).body.items,
  ).toMatchObject([{ number: 1003 }, { number: 1001 }])
})

it('refuses site orders from a blocked number', async () => {
  const { server, business, api } = await setUpCustomer()
  await api
    .patch(`/customers/${buyerPhone}`)
    .send({ isBlocked: true })
    .expect(200)
  await expect(
    placeOrder(server, business, { buyerPhone }),
  ).rejects.toMatchObject({ code: 'buyer_blocked' })
})

it('accepts site orders from a number again once it is unblocked', async () => {
  const { server, business, api } = await setUpCustomer()
  await api.patch(`/customers/${buyerPhone}`).send({ isBlocked: true })
  await api
    .patch(`/customers/${buyerPhone}`)
    .send({ isBlocked: false })
    .expect(200)
  await expect(
    placeOrder(server, business, { buyerPhone }),
  ).resolves.toMatchObject({ buyerPhone })
})

it("hides another business's customer", async () => {
  const { server } = await setUpCustomer()
  await createSeller(server).api.get(`/customers/${buyerPhone}`).expect(404)
})
