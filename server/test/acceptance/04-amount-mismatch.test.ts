import { expect, it } from 'vitest'
import { setUpInbox } from '../support/inbox.js'
import { placeOrder } from '../support/orders.js'

it('keeps a KES 2,000 order unpaid, under Needs action, when the callback reports 1,500', async () => {
  const { server, business, listOrders } = await setUpInbox()
  const order = await placeOrder(server, business)

  await server.mpesa.pay(undefined, { amount: 1_500 })

  expect(await listOrders({ tab: 'needs_action' })).toMatchObject([
    {
      id: order.id,
      status: 'pending_payment',
      reason: 'wrong_amount',
      reasonAmount: 1_500_00,
    },
  ])
})
