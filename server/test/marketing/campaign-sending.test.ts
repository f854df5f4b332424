import { describe, expect, it } from 'vitest'
import { subscribers } from '../../src/db/schema/email-marketing.js'
import { outbox } from '../../src/db/schema/messaging.js'
import { users } from '../../src/db/schema/users.js'
import { MINUTE_MS } from '../../src/lib/dates.js'
import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import { claimDueRows } from '../../src/modules/outbox/outbox.js'
import { queueEmail } from '../../src/modules/outbox/messages.js'
import { startOutboxWorker } from '../../src/jobs/outbox-worker.js'
import {
  insertSubscribers,
  listRecipients,
  startCampaign,
} from '../support/marketing.js'
import { exhaustRetries } from '../support/messages.js'
import { createSeller } from '../support/sellers.js'
import { createTestServer, type TestServer } from '../support/test-server.js'

async function setUpCampaign(subscriberCount: number, draft = {}) {
  const server = await createTestServer()
  const seller = createSeller(server, { plan: 'business' })
  const addresses = insertSubscribers(server, seller.business, subscriberCount)
  const path = await startCampaign(seller, draft)
  return {
    server,
    seller,
    addresses,
    path,
    getCampaign: async () => (await seller.api.get(path)).body,
  }
}

/** Runs the real worker, and stops it as a shutdown does once the first emails are out. */
async function sendFirstEmails(server: TestServer) {
  const stopWorker = startOutboxWorker(server.context)
  await expect
    .poll(() => server.email.messages.length, { interval: 5, timeout: 10_000 })
    .toBeGreaterThan(0)
  await stopWorker()
}

describe('a campaign email', () => {
  it("has the shop's name and colour, and a plain-text part", async () => {
    const { server, seller } = await setUpCampaign(1, {
      bodyHtml:
        '<h2>Sale</h2><p>See <a href="https://example.com/bags">bags</a> &amp; hats</p>',
    })
    await server.drainOutbox()
    const [message] = server.email.messages
    expect(message).toMatchObject({
      fromName: 'Zuri Threads',
      subject: 'New arrivals',
    })
    expect(message?.html).toContain(
      `background:${seller.business.colors.primary}`,
    )
    expect(message?.text).toContain(
      'Sale\n\nSee bags (https://example.com/bags) & hats',
    )
  })

  it("has the owner's address in Reply-To", async () => {
    const { server } = await setUpCampaign(1)
    server.context.db.update(users).set({ email: 'owner@example.com' }).run()
    await server.drainOutbox()
    expect(server.email.messages).toMatchObject([
      { replyTo: 'owner@example.com' },
    ])
  })

  it('has a one-click link that unsubscribes only its recipient', async () => {
    const { server, seller, addresses } = await setUpCampaign(2)
    await server.drainOutbox()
    const message = server.email.messages.find(({ to }) => to === addresses[0])!
    const unsubscribeUrl = String(message.unsubscribeUrl)
    expect(message.html).toContain(unsubscribeUrl)
    await server.http.post(new URL(unsubscribeUrl).pathname).expect(200)
    expect((await seller.api.get('/subscribers')).body.items).toMatchObject([
      { unsubscribed: false },
      { email: addresses[0], unsubscribed: true },
    ])
  })
})

describe('sending', () => {
  it.each([20, 45])(
    'reaches each of %i subscribers of the shop once',
    async (subscriberCount) => {
      const server = await createTestServer()
      const seller = createSeller(server, { plan: 'pro' })
      insertSubscribers(server, createSeller(server).business, 3)
      const addresses = insertSubscribers(
        server,
        seller.business,
        subscriberCount,
      )
      const path = await startCampaign(seller)
      await server.drainOutbox()
      expect(listRecipients(server)).toEqual(addresses.toSorted())
      expect((await seller.api.get(path)).body).toMatchObject({
        status: 'sent',
        sentCount: subscriberCount,
        hasPendingEmails: false,
      })
    },
  )

  it('starts with one outbox row, whatever the size of the list', async () => {
    const { server, getCampaign } = await setUpCampaign(500)
    expect(server.context.db.select().from(outbox).all()).toHaveLength(1)
    expect(await getCampaign()).toMatchObject({
      status: 'sending',
      recipientCount: 500,
      sentCount: 0,
    })
  })

  it('cannot be started twice', async () => {
    const { server, seller, path } = await setUpCampaign(1)
    await seller.api.post(`${path}/send`).expect(409)
    await server.drainOutbox()
    expect(server.email.messages).toHaveLength(1)
  })

  it('resumes after a crash without skipping or repeating a recipient', async () => {
    const { server, addresses, getCampaign } = await setUpCampaign(45)
    await sendFirstEmails(server)
    // A process that dies leaves its claimed rows unfinished.
    claimDueRows(server.context, 'bulk', 25)
    await server.drainOutbox()
    expect(await getCampaign()).toMatchObject({
      status: 'sending',
      sentCount: server.email.messages.length,
    })

    await server.runJobs(2 * MINUTE_MS)
    expect(listRecipients(server)).toEqual(addresses.toSorted())
    expect(await getCampaign()).toMatchObject({ status: 'sent', sentCount: 45 })
  })

  it('skips buyers who unsubscribe in mid-send, queued or not', async () => {
    const { server, addresses, getCampaign } = await setUpCampaign(45)
    await sendFirstEmails(server)
    const unsubscribedAddresses = [addresses[19], addresses[44]]
    for (const { email, unsubscribeToken } of server.context.db
      .select()
      .from(subscribers)
      .all()) {
      if (unsubscribedAddresses.includes(email))
        await server.http.post(`/u/${unsubscribeToken}`)
    }
    await server.drainOutbox()
    expect(listRecipients(server)).toEqual(
      addresses
        .filter((address) => !unsubscribedAddresses.includes(address))
        .sort(),
    )
    expect(await getCampaign()).toMatchObject({
      status: 'sent',
      recipientCount: 45,
      sentCount: 43,
      failedCount: 0,
    })
  })

  it('skips a buyer who joins after the start', async () => {
    const { server, seller, addresses } = await setUpCampaign(1)
    insertSubscribers(server, seller.business, 2)
    await server.drainOutbox()
    expect(listRecipients(server)).toEqual(addresses)
  })

  it('stops when the shop is suspended', async () => {
    const { server, seller } = await setUpCampaign(3)
    updateBusiness(server.context, seller.business.id, {
      suspendedAt: server.clock.now(),
    })
    await server.drainOutbox()
    expect(server.email.messages).toEqual([])
  })

  it('does not make other email wait for the queued recipients', async () => {
    const { server } = await setUpCampaign(45)
    await sendFirstEmails(server)
    const sentCount = server.email.messages.length
    queueEmail(server.context, {
      to: 'owner@example.com',
      subject: 'Payout',
      text: 'Sent',
    })
    await server.drainOutbox()
    expect(
      server.email.messages.slice(sentCount, sentCount + 3).map(({ to }) => to),
    ).toContain('owner@example.com')
  })
})

describe('failures', () => {
  async function setUpFailedCampaign() {
    const campaign = await setUpCampaign(3)
    campaign.server.email.setMode('down')
    await exhaustRetries(campaign.server)
    campaign.server.email.setMode('up')
    return {
      ...campaign,
      listActionItems: async () =>
        (await campaign.seller.api.get('/action-items')).body.items,
    }
  }

  it('of one address do not stop the others', async () => {
    const { server, addresses, getCampaign } = await setUpCampaign(3)
    server.email.rejectRecipient(addresses[0]!)
    await server.drainOutbox()
    expect(await getCampaign()).toMatchObject({
      status: 'sent',
      sentCount: 2,
      failedCount: 1,
      canResend: true,
    })
  })

  it('raise one Needs action row for the campaign', async () => {
    const { listActionItems } = await setUpFailedCampaign()
    expect(await listActionItems()).toMatchObject([
      { subjectType: 'campaign', reason: 'message_failed' },
    ])
  })

  it('are resent from the Needs action row', async () => {
    const { server, seller, addresses, getCampaign, listActionItems } =
      await setUpFailedCampaign()
    const [item] = await listActionItems()
    await seller.api
      .post(`/action-items/${item.id}/resolve`)
      .send({ action: 'resend' })
      .expect(204)
    await server.drainOutbox()
    expect(listRecipients(server)).toEqual(addresses)
    expect(await getCampaign()).toMatchObject({
      sentCount: 3,
      failedCount: 0,
      canResend: false,
    })
  })

  it("are resent from the campaign's screen, which clears the row", async () => {
    const { server, seller, path, addresses, listActionItems } =
      await setUpFailedCampaign()
    await seller.api.post(`${path}/resend`).expect(204)
    await server.drainOutbox()
    expect([listRecipients(server), await listActionItems()]).toEqual([
      addresses,
      [],
    ])
  })
})
