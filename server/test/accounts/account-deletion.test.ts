import { describe, expect, it } from 'vitest'
import { images } from '../../src/db/schema/catalog.js'
import { restockRequests } from '../../src/db/schema/email-marketing.js'
import { notifications } from '../../src/db/schema/messaging.js'
import { payouts } from '../../src/db/schema/payouts.js'
import { DAY_MS, MINUTE_MS } from '../../src/lib/dates.js'
import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import { requestDoorPayment } from '../../src/modules/delivery/rider-visit.js'
import { saveImage } from '../../src/modules/media/images.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import { createPayout } from '../../src/modules/payouts/payouts.js'
import { addRestockRequest } from '../../src/modules/restock-requests/restock-requests.js'
import { postRiderForm, setUpDelivery } from '../support/deliveries.js'
import { placeOrder, placePaidOrder } from '../support/orders.js'
import { addToBalance, setUpPayouts } from '../support/payouts.js'
import { createMember, createSeller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'
import { signInByPhone } from '../support/sign-in.js'
import { createTestServer } from '../support/test-server.js'

async function setUpOwner() {
  const server = await createTestServer()
  const owner = createSeller(server, { plan: 'business' })

  async function listBlockers() {
    return (await owner.userApi.get('/me/deletion')).body.businesses[0].blockers
  }
  return { server, owner, listBlockers }
}

describe('deletion blockers', () => {
  it('refuses with the reason while an order is open', async () => {
    const { server, owner } = await setUpOwner()
    await placeOrder(server, owner.business, { method: 'cod' })
    const { body } = await owner.userApi.delete('/me')
    expect(body).toMatchObject({
      code: 'account_has_open_items',
      details: { blockers: ['open_orders'] },
    })
  })

  it('includes the open payment of a cancelled order', async () => {
    const { server, owner, listBlockers } = await setUpOwner()
    cancelOrder(
      server.context,
      (await placeOrder(server, owner.business)).id,
      owner.actor,
    )
    expect(await listBlockers()).toEqual(['open_payments'])
  })

  it('includes an unfinished refund', async () => {
    const { server, owner, listBlockers } = await setUpOwner()
    cancelOrder(
      server.context,
      (await placePaidOrder(server, owner.business)).id,
      owner.actor,
    )
    expect(await listBlockers()).toEqual(['open_refunds'])
  })

  it('includes an unpaid bill', async () => {
    const { owner, listBlockers } = await setUpOwner()
    await owner.api
      .post('/bills')
      .send({
        customerName: 'Amina',
        customerPhone: '0712345678',
        dueDate: '2027-03-20',
        lines: [{ description: 'Tailoring', quantity: 1, unitPrice: 800_00 }],
      })
      .expect(200)
    expect(await listBlockers()).toEqual(['open_bills'])
  })

  it('includes a payout without a result', async () => {
    const { seller } = await setUpPayouts()
    await seller.api.post('/payouts')
    const { body } = await seller.userApi.delete('/me')
    expect(body.details.blockers).toEqual(['open_payouts'])
  })

  it.each([
    [100_00, ['positive_balance']],
    [99_99, []],
    [-1, ['negative_balance']],
  ])('for a balance of %i are %j', async (amount, expectedBlockers) => {
    const { server, owner, listBlockers } = await setUpOwner()
    addToBalance(server, owner, amount)
    expect(await listBlockers()).toEqual(expectedBlockers)
  })

  it("ignore the orders of a staff member's employer", async () => {
    const { server, owner } = await setUpOwner()
    await placeOrder(server, owner.business, { method: 'cod' })
    await createMember(server, owner.business, 'manager')
      .userApi.delete('/me')
      .expect(204)
    expect((await owner.api.get('/staff')).body.members).toEqual([])
  })
})

describe('after deletion', () => {
  it('the session is invalid', async () => {
    const { owner } = await setUpOwner()
    await owner.userApi
      .delete('/me')
      .set('Idempotency-Key', 'deletion')
      .expect(204)
    expect((await owner.userApi.get('/me')).status).toBe(401)
  })

  it('the site is not found', async () => {
    const { server, owner } = await setUpOwner()
    await server.http.get(`/${owner.business.slug}`).expect(200)
    await owner.userApi.delete('/me')
    expect((await server.http.get(`/${owner.business.slug}`)).status).toBe(404)
  })

  it('staff have no access', async () => {
    const { server, owner } = await setUpOwner()
    const member = createMember(server, owner.business, 'manager')
    await owner.userApi.delete('/me')
    expect((await member.api.get('')).body.code).toBe('access_revoked')
  })

  it('the same phone starts a new account', async () => {
    const { server, owner } = await setUpOwner()
    await owner.userApi.delete('/me')
    const { user } = await signInByPhone(server, owner.user.phone ?? '')
    expect(user.id).not.toBe(owner.user.id)
  })
})

describe('a closed shop', () => {
  it('refunds a door payment that confirms after the closure', async () => {
    const { server, seller, order, path } = await setUpDelivery()
    server.mpesa.setMode('slow')
    await requestDoorPayment(
      server.context,
      path.replace('/r/', ''),
      order.buyerPhone,
    )
    server.mpesa.setMode('up')
    await postRiderForm(server, path, {
      intent: 'delivered',
      cash: '0',
    }).expect(303)
    await server.runJobs(2 * MINUTE_MS)
    await seller.userApi.delete('/me').expect(204)
    await server.mpesa.pay()
    await server.drainOutbox()
    expect(server.mpesa.transfers).toMatchObject([
      { kind: 'reversal', amount: 2000 },
    ])
  })

  it.each([
    [{ type: 'mpesa', phone: '+254722333444' }, '722333444'],
    [
      {
        type: 'bank',
        bankName: 'KCB Bank',
        accountName: 'Zuri Achieng',
        accountNumber: '1122334455',
      },
      /Achieng|1122334455/,
    ],
  ] as const)(
    'keeps no full payout destination %j',
    async (destination, erasedText) => {
      const { server, owner } = await setUpOwner()
      addToBalance(server, owner, 500_00)
      createPayout(server.context, {
        businessId: owner.business.id,
        amount: 500_00,
        destination,
        channel: 'mpesa',
        status: 'sent',
      })
      await owner.userApi.delete('/me').expect(204)
      expect(
        JSON.stringify(server.context.db.select().from(payouts).all()),
      ).not.toMatch(erasedText)
    },
  )

  it('keeps no address that waited for a restock', async () => {
    const { server, owner } = await setUpOwner()
    const { variantId } = insertProduct(server, owner.business, { stock: 0 })
    addRestockRequest(server.context, owner.business, {
      variantId,
      email: 'amina@example.com',
      language: 'en',
    })
    await owner.userApi.delete('/me').expect(204)
    expect(server.context.db.select().from(restockRequests).all()).toEqual([])
  })

  it("keeps none of its staff's notifications", async () => {
    const { server, owner } = await setUpOwner()
    createMember(server, owner.business, 'manager')
    const order = await placeOrder(server, owner.business, { method: 'cod' })
    cancelOrder(server.context, order.id, owner.actor)
    await owner.userApi.delete('/me').expect(204)
    expect(server.context.db.select().from(notifications).all()).toEqual([])
  })

  it('loses its logo and product photos to the image clean-up', async () => {
    const { server, owner } = await setUpOwner()
    const [logoImageId, photoId] = [crypto.randomUUID(), crypto.randomUUID()]
    for (const id of [logoImageId, photoId])
      saveImage(server.context, owner.business.id, {
        id,
        storageId: id,
        visibility: 'public',
        width: 1,
        height: 1,
      })
    updateBusiness(server.context, owner.business.id, { logoImageId })
    insertProduct(server, owner.business, { photos: [photoId] })
    await owner.userApi.delete('/me').expect(204)
    await server.runJobs()
    await server.runJobs(31 * DAY_MS)
    expect(server.context.db.select().from(images).all()).toEqual([])
  })
})
