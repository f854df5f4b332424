import { describe, expect, it } from 'vitest'
import { setUpInbox } from '../support/inbox.js'
import {
  getStock,
  insertDeliveryArea,
  insertDiscount,
  insertProduct,
} from '../support/shop-data.js'

async function setUpForm() {
  const inbox = await setUpInbox({ plan: 'starter' })
  const { variantId } = insertProduct(inbox.server, inbox.business, {
    stock: 3,
  })
  const addOrder = ({
    quantity = 1,
    ...fields
  }: Record<string, unknown> = {}) =>
    inbox.api.post('/orders').send({
      buyerName: ' Faith ',
      buyerPhone: '0712 345 678',
      method: 'mpesa',
      lines: [{ variantId, quantity }],
      ...fields,
    })
  return { ...inbox, variantId, addOrder }
}

describe('the quote', () => {
  it('applies the area and the code', async () => {
    const { server, business, api, variantId } = await setUpForm()
    const areaId = insertDeliveryArea(server, business).id
    insertDiscount(server, business)
    const { body } = await api
      .get('/order-quote')
      .query({ lines: `${variantId}:2`, areaId, discountCode: ' save10' })
    expect(body).toMatchObject({
      subtotal: 4_000_00,
      discountAmount: 400_00,
      deliveryFee: 300_00,
      total: 3_900_00,
    })
  })

  it.each([
    ['a shortage', { lines: [{ shortage: 'out_of_stock', available: 3 }] }],
    ['an unknown code', { discountRefusal: 'unknown' }],
    ['the exceeded cash limit', { exceededCashLimit: 5_000_00 }],
  ])('reports %s', async (_problem, expectedFields) => {
    const { api, variantId } = await setUpForm()
    const { body } = await api
      .get('/order-quote')
      .query({ lines: `${variantId}:4`, discountCode: 'X' })
    expect(body).toMatchObject(expectedFields)
  })

  it('refuses malformed lines', async () => {
    const { api } = await setUpForm()
    await api.get('/order-quote?lines=a:b').expect(400)
  })
})

describe('Add order', () => {
  it('leaves an online order unpaid, with Send pay link next', async () => {
    const { addOrder } = await setUpForm()
    const { body } = await addOrder({ status: 'paid' })
    expect(body).toMatchObject({
      source: 'manual',
      status: 'pending_payment',
      nextAction: 'send_pay_link',
      buyerName: 'Faith',
      buyerPhone: '+254712345678',
    })
  })

  it('takes the stock of a cash order, with Dispatch next', async () => {
    const { server, variantId, addOrder } = await setUpForm()
    expect((await addOrder({ method: 'cod' })).body.nextAction).toBe('dispatch')
    expect(getStock(server, variantId)).toBe(2)
  })

  it.each([
    [{ buyerPhone: '0712' }, 'validation_failed'],
    [{ quantity: 4 }, 'out_of_stock'],
    [{ quantity: 3, method: 'cod' }, 'cash_limit_exceeded'],
    [{ expectedTotal: 1 }, 'total_changed'],
  ])('refuses %j with %s', async (fields, code) => {
    const { addOrder, listOrders } = await setUpForm()
    expect((await addOrder(fields)).body.code).toBe(code)
    expect(await listOrders({})).toEqual([])
  })

  it('adds one order for a repeated request', async () => {
    const { addOrder, listNumbers } = await setUpForm()
    await addOrder().set('Idempotency-Key', 'repeated').expect(200)
    await addOrder().set('Idempotency-Key', 'repeated').expect(200)
    expect(await listNumbers({})).toEqual([1001])
  })
})
