import { io } from 'socket.io-client'
import { expect, it, onTestFinished } from 'vitest'
import { HOUR_MS } from '../../src/lib/dates.js'
import { setUpInbox } from '../support/inbox.js'
import { placeOrder } from '../support/orders.js'
import { createSeller } from '../support/sellers.js'
import type { TestServer } from '../support/test-server.js'

function openSocket(server: TestServer, token: string, businessId: string) {
  const socket = io(server.url, {
    auth: { token, businessId },
    transports: ['websocket'],
  })
  onTestFinished(() => void socket.disconnect())
  return socket
}

async function recordOrderEvents(
  server: TestServer,
  token: string,
  businessId: string,
) {
  const socket = openSocket(server, token, businessId)
  const events: object[] = []
  for (const name of ['order:new', 'order:updated'])
    socket.on(name, (payload) => events.push({ name, ...payload }))
  await expect.poll(() => socket.connected).toBe(true)
  return events
}

it('announces a new order and its payment', async () => {
  const { server, business, token } = await setUpInbox()
  const events = await recordOrderEvents(server, token, business.id)
  const order = await placeOrder(server, business)
  await server.mpesa.pay()
  await expect
    .poll(() => events.at(-1))
    .toMatchObject({ name: 'order:updated', orderId: order.id, status: 'paid' })
  expect(events[0]).toMatchObject({ name: 'order:new', orderId: order.id })
})

it('announces an order that enters Needs action at one hour', async () => {
  const { server, business, token, listNumbers } = await setUpInbox()
  const order = await placeOrder(server, business)
  await server.mpesa.fail()
  await server.runJobs(HOUR_MS - 1)
  expect(await listNumbers({ tab: 'needs_action' })).toEqual([])
  const events = await recordOrderEvents(server, token, business.id)

  await server.runJobs(1)

  await expect
    .poll(() => events)
    .toMatchObject([{ name: 'order:updated', orderId: order.id }])
  expect(await listNumbers({ tab: 'needs_action' })).toEqual([order.number])
})

it("announces nothing about another business's orders", async () => {
  const { server, business, token } = await setUpInbox()
  const events = await recordOrderEvents(server, token, business.id)
  await placeOrder(server, createSeller(server).business)
  const ownOrder = await placeOrder(server, business)
  await expect.poll(() => events).toMatchObject([{ orderId: ownOrder.id }])
})

it.each([
  ['unauthenticated', () => 'unknown-token'],
  ['access_revoked', (server: TestServer) => createSeller(server).token],
])('refuses a connection with %s', async (code, getToken) => {
  const { server, business } = await setUpInbox()
  const socket = openSocket(server, getToken(server), business.id)
  const error = await new Promise<Error>((resolve) =>
    socket.on('connect_error', resolve),
  )
  expect(error.message).toBe(code)
})
