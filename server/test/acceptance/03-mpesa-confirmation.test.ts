import { expect, it } from 'vitest'
import { setUpInbox } from '../support/inbox.js'
import { placeOrder } from '../support/orders.js'

it('marks a KES 2,000 order paid on its callback, and shows the net after fees', async () => {
  const { server, business, getDetail } = await setUpInbox()
  const order = await placeOrder(server, business)
  expect(await getDetail(order)).toMatchObject({
    status: 'pending_payment',
    total: 2_000_00,
  })

  await server.mpesa.pay(undefined, { amount: 2_000 })

  expect(await getDetail(order)).toMatchObject({
    status: 'paid',
    netAmount: 1_930_00,
    earnings: {
      status: 'received',
      processorFee: 30_00,
      platformFee: 40_00,
      net: 1_930_00,
    },
  })
})
