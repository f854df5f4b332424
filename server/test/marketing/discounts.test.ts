import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { HOUR_MS } from '../../src/lib/dates.js'
import { createBuyer } from '../support/buyer.js'
import { placeOrder } from '../support/orders.js'
import {
  createMember,
  createPhone,
  createSeller,
  type Seller,
} from '../support/sellers.js'
import {
  getDiscountUses,
  insertDiscount,
  insertProduct,
} from '../support/shop-data.js'
import { createTestServer } from '../support/test-server.js'

async function setUpShop(plan: 'free' | 'starter' | 'business' = 'starter') {
  const server = await createTestServer()
  const seller = createSeller(server, { plan })
  return { server, seller, business: seller.business }
}

function saveDiscount(
  seller: Seller,
  overrides = {},
  discountId: string = randomUUID(),
) {
  return seller.api.put(`/discounts/${discountId}`).send({
    code: 'SAVE10',
    kind: 'percent',
    value: 10,
    expiresOn: null,
    maxUses: null,
    ...overrides,
  })
}

async function listDiscounts(seller: Seller) {
  return (await seller.api.get('/discounts').expect(200)).body.items
}

describe('saving a discount', () => {
  it('normalizes the case and spaces of the code', async () => {
    const { seller } = await setUpShop()
    await saveDiscount(seller, { code: ' save 10 ' }).expect(200)
    expect(await listDiscounts(seller)).toMatchObject([
      { code: 'SAVE10', status: 'active', used: 0 },
    ])
  })

  it('returns a link that applies the code at checkout', async () => {
    const { server, seller, business } = await setUpShop()
    const { body } = await saveDiscount(seller)
    const buyer = createBuyer(server)
    await buyer.openPage(body.url.replace(server.url, ''))
    const checkout = await buyer.openCheckout(
      business,
      insertProduct(server, business).variantId,
    )
    expect(checkout.text).toContain('KES 1,800')
  })

  it.each([
    [{ code: '<b>SALE</b>' }, { code: 'invalid_discount_code' }],
    [{ code: 'AB' }, { code: 'invalid_discount_code' }],
    [{ value: 0 }, { value: 'too_small' }],
    [{ value: 101 }, { value: 'too_large' }],
    [{ kind: 'fixed', value: 100_50 }, { value: 'whole_amount_required' }],
    [{ expiresOn: '2027-03-09' }, { expiresOn: 'date_in_past' }],
    [{ expiresOn: '2027-02-30' }, { expiresOn: 'invalid_date' }],
    [{ maxUses: 0 }, { maxUses: 'too_small' }],
  ])('rejects %j with %j', async (overrides, expectedFields) => {
    const { seller } = await setUpShop()
    const { body } = await saveDiscount(seller, overrides).expect(400)
    expect(body.details.fields).toEqual(expectedFields)
  })

  it('rejects a code that the shop already has', async () => {
    const { seller } = await setUpShop()
    await saveDiscount(seller)
    const { body } = await saveDiscount(seller, { code: 'save10' }).expect(400)
    expect(body.details.fields).toEqual({ code: 'discount_code_taken' })
  })

  it('keeps the use count of an edited code', async () => {
    const { server, seller, business } = await setUpShop()
    const { id } = insertDiscount(server, business, { used: 4 })
    const { body } = await saveDiscount(seller, { value: 20 }, id).expect(200)
    expect(body).toMatchObject({ value: 20, used: 4 })
  })

  it('accepts an edit that leaves a past expiry date unchanged', async () => {
    const { server, seller, business } = await setUpShop()
    const { id } = insertDiscount(server, business, { expiresOn: '2027-01-01' })
    const { body } = await saveDiscount(
      seller,
      { expiresOn: '2027-01-01' },
      id,
    ).expect(200)
    expect(body.status).toBe('expired')
  })

  it("does not change another business's discount", async () => {
    const { server, seller, business } = await setUpShop()
    const { id } = insertDiscount(server, business)
    const otherSeller = createSeller(server, { plan: 'starter' })
    await saveDiscount(otherSeller, { value: 99 }, id).expect(404)
    await otherSeller.api.delete(`/discounts/${id}`).expect(404)
    expect(await listDiscounts(seller)).toMatchObject([{ value: 10 }])
  })

  it('rejects a 501st code', async () => {
    const { server, seller, business } = await setUpShop()
    for (let index = 0; index < 500; index++)
      insertDiscount(server, business, { code: `CODE${index}` })
    expect((await saveDiscount(seller).expect(409)).body.code).toBe(
      'discount_limit_reached',
    )
  })

  it('is locked on the Free plan', async () => {
    const { seller } = await setUpShop('free')
    expect((await saveDiscount(seller).expect(403)).body.code).toBe(
      'plan_feature_locked',
    )
  })

  it('is forbidden to the Orders role', async () => {
    const { server, business } = await setUpShop('business')
    expect(
      (await saveDiscount(createMember(server, business, 'orders')).expect(403))
        .body.code,
    ).toBe('forbidden')
  })
})

describe('discount status', () => {
  it('is active through the end of the expiry date in the business time zone', async () => {
    const { server, seller } = await setUpShop()
    await saveDiscount(seller, { expiresOn: '2027-03-10' })
    server.clock.advance(12 * HOUR_MS - 1)
    expect(await listDiscounts(seller)).toMatchObject([{ status: 'active' }])
    server.clock.advance(1)
    expect(await listDiscounts(seller)).toMatchObject([{ status: 'expired' }])
  })

  it('is used_up at the use limit', async () => {
    const { server, seller, business } = await setUpShop()
    await saveDiscount(seller, { maxUses: 1 })
    await placeOrder(server, business, {
      method: 'cod',
      discountCode: 'SAVE10',
    })
    expect(await listDiscounts(seller)).toMatchObject([
      { status: 'used_up', used: 1 },
    ])
  })

  it('is paused on the Free plan', async () => {
    const { server, seller, business } = await setUpShop('free')
    insertDiscount(server, business)
    expect(await listDiscounts(seller)).toMatchObject([{ status: 'paused' }])
  })
})

describe('deleting a discount', () => {
  it('stops the code at checkout', async () => {
    const { server, seller, business } = await setUpShop()
    await seller.api
      .delete(`/discounts/${insertDiscount(server, business).id}`)
      .expect(204)
    await expect(
      placeOrder(server, business, { discountCode: 'SAVE10' }),
    ).rejects.toMatchObject({ code: 'discount_unavailable' })
  })

  it('allows the same code to be created again', async () => {
    const { server, seller, business } = await setUpShop()
    await seller.api.delete(
      `/discounts/${insertDiscount(server, business, { used: 3 }).id}`,
    )
    await saveDiscount(seller).expect(200)
    expect(await listDiscounts(seller)).toMatchObject([
      { code: 'SAVE10', used: 0 },
    ])
  })
})

it('gives a three-use code to exactly three of twelve concurrent checkouts', async () => {
  const { server, business } = await setUpShop()
  const discount = insertDiscount(server, business, { maxUses: 3 })
  const { variantId } = insertProduct(server, business, { stock: 50 })
  const checkouts = await Promise.all(
    Array.from({ length: 12 }, async () => {
      const buyer = createBuyer(server)
      return { buyer, page: await buyer.openCheckout(business, variantId) }
    }),
  )

  const pages = await Promise.all(
    checkouts.map(({ buyer, page }, index) =>
      buyer.submitCheckout(page, {
        buyerPhone: createPhone(),
        discountCode: 'SAVE10',
        expectedTotal: '180000',
        paymentMethod: index % 2 === 0 ? 'mpesa' : 'cod',
      }),
    ),
  )
  for (const prompt of server.mpesa.prompts) await server.mpesa.pay(prompt)

  expect(pages.filter((page) => page.url.startsWith('/o/'))).toHaveLength(3)
  expect(getDiscountUses(server, discount.id)).toBe(3)
})
