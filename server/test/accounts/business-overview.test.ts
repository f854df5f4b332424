import { expect, it } from 'vitest'
import { createMember, createSeller } from '../support/sellers.js'
import { insertDeliveryArea, insertDiscount } from '../support/shop-data.js'
import { createTestServer } from '../support/test-server.js'

async function setUpBusiness() {
  const server = await createTestServer()
  const owner = createSeller(server, { plan: 'business' })
  const member = createMember(server, owner.business, 'orders')
  return { server, owner, member }
}

it('gives the owner the balance and the row counts', async () => {
  const { server, owner } = await setUpBusiness()
  insertDeliveryArea(server, owner.business)
  expect((await owner.api.get('/overview')).body).toMatchObject({
    deliveryAreaCount: 1,
    staffCount: 1,
    balance: 0,
  })
})

it('counts only usable discounts', async () => {
  const { server, owner } = await setUpBusiness()
  for (const discount of [
    { code: 'TODAY', expiresOn: '2027-03-10' },
    { code: 'EXPIRED', expiresOn: '2027-03-09' },
    { code: 'USED', maxUses: 1, used: 1 },
  ])
    insertDiscount(server, owner.business, discount)
  expect((await owner.api.get('/overview')).body.activeDiscountCount).toBe(1)
})

it('omits the figures that the role may not see', async () => {
  const { member } = await setUpBusiness()
  expect((await member.api.get('/overview')).body).toMatchObject({
    balance: null,
    activeDiscountCount: null,
    staffCount: null,
  })
})
