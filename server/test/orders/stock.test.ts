import { describe, expect, it } from 'vitest'
import { MINUTE_MS } from '../../src/lib/dates.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import { placeOrder, reloadOrder } from '../support/orders.js'
import { createSeller } from '../support/sellers.js'
import { getStock, insertProduct } from '../support/shop-data.js'
import { createTestServer } from '../support/test-server.js'

async function setUpProduct(overrides) {
  const server = await createTestServer()
  const { business, actor } = createSeller(server)
  const { variantId } = insertProduct(server, business, overrides)
  const checkOut = (request = {}) =>
    placeOrder(server, business, { variantId, ...request })
  return {
    server,
    business,
    variantId,
    checkOut,
    cancel: ({ id }) => cancelOrder(server.context, id, actor),
  }
}

describe('stock at checkout', () => {
  it('rejects a quantity above the stock', async () => {
    const { checkOut } = await setUpProduct({ stock: 2 })
    await expect(checkOut({ quantity: 3 })).rejects.toMatchObject({
      code: 'out_of_stock',
      details: { available: 2 },
    })
  })

  it('adds up repeated lines of one variant', async () => {
    const { checkOut, variantId } = await setUpProduct({ stock: 1 })
    const line = { variantId, quantity: 1 }
    await expect(checkOut({ lines: [line, line] })).rejects.toMatchObject({
      code: 'out_of_stock',
    })
  })

  it("rejects another business's variant", async () => {
    const { server, variantId } = await setUpProduct({ stock: 1 })
    await expect(
      placeOrder(server, createSeller(server).business, { variantId }),
    ).rejects.toMatchObject({ code: 'out_of_stock' })
  })

  it('rejects a hidden product', async () => {
    const { checkOut } = await setUpProduct({ active: false })
    await expect(checkOut()).rejects.toMatchObject({ code: 'out_of_stock' })
  })

  it('sends no prompt to a second buyer while the first is paying', async () => {
    const { server, checkOut } = await setUpProduct({ stock: 1 })
    await checkOut()
    await expect(checkOut()).rejects.toMatchObject({ code: 'stock_reserved' })
    expect(server.mpesa.prompts).toHaveLength(1)
  })

  it.each([
    ['mpesa', 5],
    ['card', 15],
  ])(
    'holds a unit for a %s payment for %i minutes',
    async (method, minutes) => {
      const { server, checkOut } = await setUpProduct({ stock: 1 })
      await checkOut({ method })
      server.clock.advance(minutes * MINUTE_MS - 1)
      await expect(checkOut()).rejects.toMatchObject({ code: 'stock_reserved' })
      server.clock.advance(1)
      await expect(checkOut()).resolves.toMatchObject({
        status: 'pending_payment',
      })
    },
  )

  it('does not count down an unlimited product', async () => {
    const { server, checkOut, variantId } = await setUpProduct({
      stock: 0,
      unlimited: true,
    })
    await checkOut({ method: 'cod', quantity: 2 })
    expect(getStock(server, variantId)).toBe(0)
  })
})

describe('stock at settlement', () => {
  it('takes no line when one line is short', async () => {
    const { server, business, checkOut, variantId } = await setUpProduct({
      stock: 1,
    })
    const other = insertProduct(server, business, { stock: 5 })
    const order = await checkOut({
      lines: [
        { variantId: other.variantId, quantity: 1 },
        { variantId, quantity: 1 },
      ],
    })
    server.clock.advance(5 * MINUTE_MS)
    await checkOut({ method: 'cod' })
    await server.mpesa.pay()
    expect(reloadOrder(server, order).actionReason).toBe('stock_conflict')
    expect(getStock(server, other.variantId)).toBe(5)
  })
})

describe('stock at cancellation', () => {
  it('is restored once when a cash order is cancelled twice', async () => {
    const { server, checkOut, cancel, variantId } = await setUpProduct({
      stock: 2,
    })
    const order = await checkOut({ method: 'cod' })
    cancel(order)
    expect(() => cancel(order)).toThrow(
      expect.objectContaining({ code: 'invalid_order_status' }),
    )
    expect(getStock(server, variantId)).toBe(2)
  })

  it('is unchanged for an unpaid order', async () => {
    const { server, checkOut, cancel, variantId } = await setUpProduct({
      stock: 2,
    })
    cancel(await checkOut())
    expect(getStock(server, variantId)).toBe(2)
  })

  it('is unchanged for a paid order with a stock conflict', async () => {
    const { server, checkOut, cancel, variantId } = await setUpProduct({
      stock: 1,
    })
    const order = await checkOut()
    server.clock.advance(5 * MINUTE_MS)
    await checkOut({ method: 'cod' })
    await server.mpesa.pay()
    cancel(order)
    expect(getStock(server, variantId)).toBe(0)
  })
})
