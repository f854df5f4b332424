import { describe, expect, it } from 'vitest'
import { DAY_MS } from '../../src/lib/dates.js'
import {
  createMember,
  createPhone,
  createSeller,
  createUser,
} from '../support/sellers.js'
import { signInByPhone } from '../support/sign-in.js'
import { createTestServer } from '../support/test-server.js'

const PHONE = '+254722000111'
const INVITATION = { name: 'Achieng', phone: '0722 000-111', role: 'orders' }

async function setUpInvitation() {
  const server = await createTestServer()
  const owner = createSeller(server, { plan: 'business' })
  const { body: invitation } = await owner.api
    .post('/invitations')
    .send(INVITATION)
    .expect(200)
  await server.drainOutbox()

  async function signInAndListRoles(phone = PHONE) {
    const { api } = await signInByPhone(server, phone)
    const { body } = await api.get('/businesses')
    return body.items.map((business: { role: string }) => business.role)
  }
  return { server, owner, invitation, signInAndListRoles }
}

describe('inviting', () => {
  it('texts the normalized number', async () => {
    const { server } = await setUpInvitation()
    expect(server.sms.messages).toMatchObject([
      { to: PHONE, text: expect.stringContaining('Zuri Threads invited you') },
    ])
  })

  it('replaces the invitation of the same number', async () => {
    const { owner } = await setUpInvitation()
    await owner.api
      .post('/invitations')
      .send({ ...INVITATION, role: 'manager' })
    expect((await owner.api.get('/staff')).body.invitations).toMatchObject([
      { phone: PHONE, role: 'manager' },
    ])
  })

  it.each([
    [{ phone: '0722' }, { phone: 'invalid_phone' }],
    [{ name: ' ' }, { name: 'required' }],
    [{ role: 'owner' }, { role: 'invalid' }],
  ])('rejects %j', async (overrides, expectedFields) => {
    const { owner } = await setUpInvitation()
    const { body } = await owner.api
      .post('/invitations')
      .send({ ...INVITATION, ...overrides })
    expect(body.details.fields).toEqual(expectedFields)
  })

  it("rejects the number of a member, the owner's included", async () => {
    const { owner } = await setUpInvitation()
    const { body } = await owner.api
      .post('/invitations')
      .send({ ...INVITATION, phone: owner.user.phone })
    expect(body.details.fields).toEqual({ phone: 'already_member' })
  })

  it('is locked on the Starter plan', async () => {
    const owner = createSeller(await createTestServer(), { plan: 'starter' })
    const { body } = await owner.api.post('/invitations').send(INVITATION)
    expect(body.code).toBe('plan_feature_locked')
  })

  it('is forbidden to a manager', async () => {
    const { server, owner } = await setUpInvitation()
    const { body } = await createMember(server, owner.business, 'manager')
      .api.post('/invitations')
      .send(INVITATION)
    expect(body.code).toBe('forbidden')
  })

  it('refuses a sixth text to one number in a day', async () => {
    const { owner } = await setUpInvitation()
    for (let index = 0; index < 4; index++)
      await owner.api.post('/invitations').send(INVITATION).expect(200)
    const { body } = await owner.api.post('/invitations').send(INVITATION)
    expect(body.code).toBe('rate_limited')
  })
})

describe('accepting', () => {
  it('gives the role when the invited phone signs in', async () => {
    const { signInAndListRoles } = await setUpInvitation()
    expect(await signInAndListRoles()).toEqual(['orders'])
  })

  it('gives the role to a signed-in invitee who lists their businesses', async () => {
    const { server } = await setUpInvitation()
    const { body } = await createUser(server, PHONE).api.get('/businesses')
    expect(body.items).toMatchObject([{ role: 'orders' }])
  })

  it('moves the invitation to the staff list with its name', async () => {
    const { owner, signInAndListRoles } = await setUpInvitation()
    await signInAndListRoles()
    expect((await owner.api.get('/staff')).body).toMatchObject({
      members: [{ name: 'Achieng', phone: PHONE }],
      invitations: [],
    })
  })

  it('tells the owner', async () => {
    const { server, owner, signInAndListRoles } = await setUpInvitation()
    await signInAndListRoles()
    await server.drainOutbox()
    expect(server.sms.messages.at(-1)).toMatchObject({
      to: owner.user.phone,
      text: expect.stringContaining('Achieng joined your staff'),
    })
  })

  it('gives no role to another phone', async () => {
    const { signInAndListRoles } = await setUpInvitation()
    expect(await signInAndListRoles(createPhone())).toEqual([])
  })

  it.each([
    [7 * DAY_MS - 1, ['orders']],
    [7 * DAY_MS, []],
  ])('after %i ms gives the roles %j', async (elapsedMs, expectedRoles) => {
    const { server, signInAndListRoles } = await setUpInvitation()
    server.clock.advance(elapsedMs)
    expect(await signInAndListRoles()).toEqual(expectedRoles)
  })

  it('gives no role after cancellation', async () => {
    const { owner, invitation, signInAndListRoles } = await setUpInvitation()
    await owner.api.delete(`/invitations/${invitation.id}`).expect(204)
    expect(await signInAndListRoles()).toEqual([])
  })

  it('cannot be cancelled by another business', async () => {
    const { server, invitation } = await setUpInvitation()
    const response = await createSeller(server, {
      plan: 'business',
    }).api.delete(`/invitations/${invitation.id}`)
    expect(response.status).toBe(404)
  })
})
