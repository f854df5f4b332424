import { describe, expect, it } from 'vitest'
import { MINUTE_MS } from '../../src/lib/dates.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import { placeOrder, reloadOrder } from '../support/orders.js'
import { createSeller } from '../support/sellers.js'
import {
  getDiscountUses,
  insertDeliveryArea,
  insertDiscount,
  insertProduct,
} from '../support/shop-data.js'
import { createTestServer } from '../support/test-server.js'

async function setUpShop({ price = 2_000_00, ...businessOverrides } = {}) {
  const server = await createTestServer()
  const { business, actor } = createSeller(server, {
    plan: 'starter',
    ...businessOverrides,
  })
  const { variantId } = insertProduct(server, business, { price, stock: 50 })
  return {
    server,
    business,
    actor,
    checkOut: (request = {}) =>
      placeOrder(server, business, { variantId, ...request }),
  }
}

describe('order totals', () => {
  it('rounds a percent discount down to a whole shilling, through to the callback', async () => {
    const { server, business, checkOut } = await setUpShop({ price: 999_00 })
    insertDiscount(server, business)
    const order = await checkOut({ discountCode: ' save10 ' })
    await server.mpesa.pay()
    expect(server.mpesa.prompts).toMatchObject([{ amount: 900 }])
    expect(reloadOrder(server, order)).toMatchObject({
      discountAmount: 99_00,
      total: 900_00,
      status: 'paid',
    })
  })

  it('never discounts the delivery fee', async () => {
    const { server, business, checkOut } = await setUpShop({ price: 500_00 })
    insertDiscount(server, business, { kind: 'fixed', value: 900_00 })
    const area = insertDeliveryArea(server, business)
    expect(
      await checkOut({ discountCode: 'SAVE10', areaId: area.id }),
    ).toMatchObject({ discountAmount: 500_00, total: 300_00 })
  })

  it('confirms a zero total without a prompt', async () => {
    const { server, business, checkOut } = await setUpShop()
    insertDiscount(server, business, { value: 100 })
    expect((await checkOut({ discountCode: 'SAVE10' })).status).toBe(
      'cod_confirmed',
    )
    expect(server.mpesa.prompts).toEqual([])
  })

  it('rejects a total that differs from the one the buyer saw', async () => {
    const { checkOut } = await setUpShop()
    await expect(checkOut({ expectedTotal: 1_800_00 })).rejects.toMatchObject({
      code: 'total_changed',
    })
  })

  it('requires an area when the shop has some', async () => {
    const { server, business, checkOut } = await setUpShop()
    insertDeliveryArea(server, business)
    await expect(checkOut()).rejects.toMatchObject({
      details: { fields: { areaId: 'required' } },
    })
  })
})

describe('discount uses', () => {
  it('counts one use for a checkout that is submitted twice', async () => {
    const { server, business, checkOut } = await setUpShop()
    const discount = insertDiscount(server, business, { maxUses: 1 })
    const request = {
      discountCode: 'SAVE10',
      method: 'cod',
      idempotencyKey: 'form-1',
    }
    const [first, second] = await Promise.all([
      checkOut(request),
      checkOut(request),
    ])
    expect(second).toMatchObject({ id: first.id, discountAmount: 200_00 })
    expect(getDiscountUses(server, discount.id)).toBe(1)
  })

  it('gives the use back when a confirmed order is cancelled', async () => {
    const { server, business, actor, checkOut } = await setUpShop()
    const discount = insertDiscount(server, business)
    const order = await checkOut({ discountCode: 'SAVE10', method: 'cod' })
    cancelOrder(server.context, order.id, actor)
    expect(getDiscountUses(server, discount.id)).toBe(0)
  })

  it('lets a late payment keep its discount past the limit', async () => {
    const { server, business, checkOut } = await setUpShop()
    insertDiscount(server, business, { maxUses: 1 })
    const order = await checkOut({ discountCode: 'SAVE10' })
    server.clock.advance(5 * MINUTE_MS)
    await checkOut({ discountCode: 'SAVE10', method: 'cod' })
    await server.mpesa.pay()
    expect(reloadOrder(server, order)).toMatchObject({
      status: 'paid',
      total: 1_800_00,
    })
  })
})

describe('cash on delivery', () => {
  it.each([
    ['none', 5_000_00],
    ['pending', 5_000_00],
    ['rejected', 5_000_00],
    ['approved', 50_000_00],
  ])(
    'accepts exactly the limit and no more when verification is %s',
    async (verified, limit) => {
      const { server, business, checkOut } = await setUpShop({
        verified,
        price: limit,
      })
      const { variantId } = insertProduct(server, business, {
        price: limit + 100,
      })
      await expect(checkOut({ method: 'cod' })).resolves.toMatchObject({
        status: 'cod_confirmed',
      })
      await expect(
        checkOut({ method: 'cod', variantId }),
      ).rejects.toMatchObject({ code: 'cash_limit_exceeded' })
    },
  )

  it('rejects a fourth open order from one phone', async () => {
    const { checkOut } = await setUpShop()
    const request = { method: 'cod', buyerPhone: '+254712345678' }
    await Promise.all([checkOut(request), checkOut(request), checkOut(request)])
    await expect(checkOut(request)).rejects.toMatchObject({
      code: 'too_many_cash_orders',
    })
  })
})

describe('a shop outside Kenya', () => {
  it('saves a site order as a WhatsApp cash order without a limit', async () => {
    const { checkOut } = await setUpShop({ country: 'UG', price: 90_000_000 })
    expect(await checkOut({ method: 'cod' })).toMatchObject({
      source: 'whatsapp',
      status: 'cod_confirmed',
      currency: 'UGX',
    })
  })

  it('does not offer M-Pesa', async () => {
    const { checkOut } = await setUpShop({ country: 'UG' })
    await expect(checkOut()).rejects.toMatchObject({
      code: 'payment_method_unavailable',
    })
  })
})
