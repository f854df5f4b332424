import { io } from 'socket.io-client'
import { expect, it, onTestFinished } from 'vitest'
import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import { createMember, createSeller } from '../support/sellers.js'
import { createTestServer } from '../support/test-server.js'

async function setUpStaff() {
  const server = await createTestServer()
  const owner = createSeller(server, { plan: 'business' })
  const member = createMember(server, owner.business, 'orders')
  return { server, owner, member, memberPath: `/staff/${member.user.id}` }
}

it('applies a new role to the next request', async () => {
  const { owner, member, memberPath } = await setUpStaff()
  await owner.api.patch(memberPath).send({ role: 'manager' }).expect(204)
  expect((await member.api.get('')).body.permissions).toContain('view_sales')
})

it.each([
  ['manager', [{ title: 'Your role is now Manager' }]],
  ['orders', []],
])(
  'notifies an Orders member who is given the role %s with %j',
  async (role, expectedNotifications) => {
    const { owner, member, memberPath } = await setUpStaff()
    await owner.api.patch(memberPath).send({ role }).expect(204)
    expect((await member.api.get('/notifications')).body.items).toMatchObject(
      expectedNotifications,
    )
  },
)

it("ends a removed member's API access", async () => {
  const { owner, member, memberPath } = await setUpStaff()
  await owner.api.delete(memberPath).expect(204)
  expect((await member.api.get('')).body.code).toBe('access_revoked')
})

it("closes a removed member's socket", async () => {
  const { server, owner, member, memberPath } = await setUpStaff()
  const socket = io(server.url, {
    auth: { token: member.token, businessId: owner.business.id },
  })
  onTestFinished(() => void socket.disconnect())
  await expect.poll(() => socket.connected).toBe(true)

  await owner.api.delete(memberPath)

  await expect.poll(() => socket.connected).toBe(false)
})

it.each(['patch', 'delete'] as const)(
  'does not %s the owner',
  async (method) => {
    const { owner } = await setUpStaff()
    const response = await owner.api[method](`/staff/${owner.user.id}`).send({
      role: 'orders',
    })
    expect(response.status).toBe(404)
  },
)

it("does not remove another business's member", async () => {
  const { server, memberPath } = await setUpStaff()
  const response = await createSeller(server, { plan: 'business' }).api.delete(
    memberPath,
  )
  expect(response.status).toBe(404)
})

it('forbids a member to raise their own role', async () => {
  const { member, memberPath } = await setUpStaff()
  const { body } = await member.api.patch(memberPath).send({ role: 'manager' })
  expect(body.code).toBe('forbidden')
})

it('lets the owner remove a member whom the plan has paused', async () => {
  const { server, owner, memberPath } = await setUpStaff()
  updateBusiness(server.context, owner.business.id, { plan: 'free' })
  expect((await owner.api.delete(memberPath)).status).toBe(204)
})
