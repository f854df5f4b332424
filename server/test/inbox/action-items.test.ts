import { describe, expect, it } from 'vitest'
import { raiseActionItem } from '../../src/modules/notifications/action-items.js'
import { queueSms } from '../../src/modules/outbox/messages.js'
import { setUpBill } from '../support/bills.js'
import { setUpInbox } from '../support/inbox.js'
import { failQueuedTexts } from '../support/messages.js'
import { createMember, createSeller } from '../support/sellers.js'

async function setUpFailedText() {
  const inbox = await setUpInbox()
  const subject = {
    businessId: inbox.business.id,
    type: 'bill',
    id: 'bill-1',
    label: 'INV-0001',
  } as const
  queueSms(
    inbox.server.context,
    { to: '+254712345678', text: 'Reminder' },
    subject,
  )
  await failQueuedTexts(inbox.server)
  const listItems = async () =>
    (await inbox.api.get('/action-items')).body.items
  const [item] = await listItems()
  return {
    ...inbox,
    subject,
    item,
    listItems,
    resolvePath: `/action-items/${item.id}/resolve`,
  }
}

it('lists a failed message that belongs to no order, and counts it in Needs action', async () => {
  const { api, item } = await setUpFailedText()
  expect(item).toMatchObject({
    subjectLabel: 'INV-0001',
    billId: 'bill-1',
    actions: ['resend', 'dismiss'],
  })
  expect((await api.get('/order-counts')).body.needsAction).toBe(1)
})

it.each([
  ['resend', 1],
  ['dismiss', 0],
])(
  'clears the row on %s, and sends %i texts',
  async (action, expectedCount) => {
    const { server, api, listItems, resolvePath } = await setUpFailedText()
    await api.post(resolvePath).send({ action }).expect(204)
    await server.drainOutbox()
    expect(server.sms.messages).toHaveLength(expectedCount)
    expect(await listItems()).toEqual([])
  },
)

it('refuses to dismiss a failed refund', async () => {
  const { server, api, subject, listItems } = await setUpFailedText()
  server.clock.advance(1)
  raiseActionItem(server.context, subject, 'refund_failed')
  const [{ id }] = await listItems()
  await api
    .post(`/action-items/${id}/resolve`)
    .send({ action: 'dismiss' })
    .expect(409)
})

it("hides another business's row", async () => {
  const { server, resolvePath } = await setUpFailedText()
  await createSeller(server)
    .api.post(resolvePath)
    .send({ action: 'dismiss' })
    .expect(404)
})

it("sends a bill's failed refund again", async () => {
  const { server, seller, startPayment, listActionReasons } = await setUpBill()
  await startPayment({ paymentMethod: 'mpesa' })
  await server.mpesa.pay(undefined, { amount: 1_500 })
  await server.drainOutbox()
  await server.mpesa.failTransfer()
  const { items } = (await seller.api.get('/action-items')).body
  const { id } = items.find(
    (item: { reason: string }) => item.reason === 'refund_failed',
  )

  await seller.api
    .post(`/action-items/${id}/resolve`)
    .send({ action: 'retry_refund' })
    .expect(204)
  await server.drainOutbox()

  expect(server.mpesa.transfers).toHaveLength(2)
  expect(await listActionReasons()).not.toContain('refund_failed')
})

describe('a row about a campaign', () => {
  async function setUpCampaignRow() {
    const { server, api, business } = await setUpInbox({ plan: 'business' })
    raiseActionItem(
      server.context,
      {
        businessId: business.id,
        type: 'campaign',
        id: 'campaign-1',
        label: 'Friday offers',
      },
      'message_failed',
    )
    const [item] = (await api.get('/action-items')).body.items
    return { server, business, item }
  }

  it.each([
    ['manager', 1],
    ['orders', 0],
  ] as const)(
    'gives the %s role a list and a count of %i',
    async (role, expectedCount) => {
      const { server, business } = await setUpCampaignRow()
      const { api } = createMember(server, business, role)
      expect((await api.get('/action-items')).body.items).toHaveLength(
        expectedCount,
      )
      expect((await api.get('/order-counts')).body.needsAction).toBe(
        expectedCount,
      )
    },
  )

  it('cannot be resent by the Orders role', async () => {
    const { server, business, item } = await setUpCampaignRow()
    const response = await createMember(server, business, 'orders')
      .api.post(`/action-items/${item.id}/resolve`)
      .send({ action: 'resend' })
    expect(response.status).toBe(404)
  })
})
