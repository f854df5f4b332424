import { expect, it } from 'vitest'
import { placeConfirmedOrder, setUpSeller } from '../delivery/support.js'
import { createMember, type Seller } from '../support/sellers.js'

/** Each order notifies the owner and the manager. */
async function setUpNotifications(orderCount: number) {
  const { server, seller } = await setUpSeller({ plan: 'business' })
  const manager = createMember(server, seller.business, 'manager')
  const orders = []
  while (orders.length < orderCount)
    orders.push(await placeConfirmedOrder(server, seller))
  return {
    seller,
    manager,
    orders,
    page: (await seller.api.get('/notifications').expect(200)).body,
  }
}

async function getUnreadCount({ api }: Seller) {
  return (await api.get('/home')).body.unreadNotificationCount
}

it('pages through notifications, newest first', async () => {
  const { seller, orders, page } = await setUpNotifications(26)

  const { body: secondPage } = await seller.api
    .get('/notifications')
    .query({ cursor: page.nextCursor })

  expect([...page.items, ...secondPage.items].map(({ path }) => path)).toEqual(
    orders.map(({ id }) => `/order/${id}`).reverse(),
  )
})

it('marks one notification as read', async () => {
  const { seller, page } = await setUpNotifications(3)

  await seller.api
    .post('/notifications/read')
    .send({ id: page.items[0].id, includesOlder: false })
    .expect(204)

  expect(await getUnreadCount(seller)).toBe(2)
})

it('marks older notifications as read, but not newer ones', async () => {
  const { seller, page } = await setUpNotifications(3)

  await seller.api
    .post('/notifications/read')
    .send({ id: page.items[1].id, includesOlder: true })

  expect(await getUnreadCount(seller)).toBe(1)
})

it("leaves another member's notifications unread", async () => {
  const { seller, manager, page } = await setUpNotifications(3)

  await seller.api
    .post('/notifications/read')
    .send({ id: page.items[0].id + 10, includesOlder: true })

  expect([await getUnreadCount(seller), await getUnreadCount(manager)]).toEqual(
    [0, 3],
  )
})
