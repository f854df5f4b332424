import { load } from 'cheerio'
import { expect, it } from 'vitest'
import { notifications } from '../../src/db/schema/messaging.js'
import { users } from '../../src/db/schema/users.js'
import { DAY_MS } from '../../src/lib/dates.js'
import {
  alertOwner,
  notifyMembers,
} from '../../src/modules/notifications/notify.js'
import { placeConfirmedOrder } from '../support/deliveries.js'
import { createMember, setUpSeller, type Seller } from '../support/sellers.js'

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

function createContent(title: string) {
  return {
    path: '/payouts',
    buildText: () => ({ title, body: 'Check the number.' }),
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

it('deletes every notification that is 90 days old, and no newer one', async () => {
  const { server, seller } = await setUpSeller()
  const addNotification = (title: string) =>
    notifyMembers(
      server.context,
      seller.business,
      'view_business',
      createContent(title),
    )
  for (let index = 0; index < 450; index++) addNotification('Expired')
  server.clock.advance(1)
  addNotification('Retained')

  await server.runJobs(90 * DAY_MS - 1)

  expect(server.context.db.select().from(notifications).all()).toMatchObject([
    { title: 'Retained' },
  ])
})

it('emails an alert to an owner without a phone, with markup as text', async () => {
  const { server, seller } = await setUpSeller()
  server.context.db
    .update(users)
    .set({ phone: null, email: 'owner@example.com' })
    .run()

  alertOwner(
    server.context,
    seller.business,
    createContent('<u>Payout failed</u>'),
  )
  await server.drainOutbox()

  const [message] = server.email.messages
  expect(message).toMatchObject({
    to: 'owner@example.com',
    subject: 'Zuri Threads: <u>Payout failed</u>',
  })
  expect(load(String(message?.html))('h2').text()).toBe('<u>Payout failed</u>')
})
