import { describe, expect, it } from 'vitest'
import { ORDER_STATUSES } from '../../src/db/schema/orders.js'
import { returnItems } from '../../src/modules/orders/cancel-order.js'
import { updateOrder } from '../../src/modules/orders/order-store.js'
import { transitionOrder } from '../../src/modules/orders/order-transitions.js'
import { placeOrder } from '../support/orders.js'
import { createSeller } from '../support/sellers.js'
import { createTestServer } from '../support/test-server.js'

const ALLOWED_TRANSITIONS = [
  'pending_payment to paid',
  'pending_payment to cancelled',
  'paid to out_for_delivery',
  'paid to cancelled',
  'cod_confirmed to out_for_delivery',
  'cod_confirmed to cancelled',
  'out_for_delivery to delivered',
  'out_for_delivery to failed',
  'failed to out_for_delivery',
]

const allPairs = ORDER_STATUSES.flatMap((from) =>
  ORDER_STATUSES.map((to) => ({ from, to })),
)
const allowedPairs = allPairs.filter(({ from, to }) =>
  ALLOWED_TRANSITIONS.includes(`${from} to ${to}`),
)
const forbiddenPairs = allPairs.filter((pair) => !allowedPairs.includes(pair))
const invalidStatusError = expect.objectContaining({
  code: 'invalid_order_status',
})

async function setUpOrder(status) {
  const server = await createTestServer()
  const { business, actor } = createSeller(server)
  const { id } = await placeOrder(server, business, { method: 'cod' })
  updateOrder(server.context, id, { status })
  return { context: server.context, orderId: id, actor }
}

describe('order status transitions', () => {
  it.each(allowedPairs)('allows $from to $to', async ({ from, to }) => {
    const { context, orderId } = await setUpOrder(from)
    expect(transitionOrder(context, orderId, to).status).toBe(to)
  })

  it.each(forbiddenPairs)('forbids $from to $to', async ({ from, to }) => {
    const { context, orderId } = await setUpOrder(from)
    expect(() => transitionOrder(context, orderId, to)).toThrow(
      invalidStatusError,
    )
  })

  it('forbids sending a failed order again once its items are returned', async () => {
    const { context, orderId, actor } = await setUpOrder('failed')
    returnItems(context, orderId, actor)
    expect(() => transitionOrder(context, orderId, 'out_for_delivery')).toThrow(
      invalidStatusError,
    )
  })
})
