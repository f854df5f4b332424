import { getBalance } from '../../src/modules/ledger/ledger.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import { placeOrder } from './orders.js'
import { setUpSeller } from './sellers.js'

/** A KES 2,000 card order, which nets 1,902 once it is paid. */
export async function setUpCardOrder({ isPaid = true } = {}) {
  const { server, seller } = await setUpSeller()
  const { business, actor, api } = seller
  const order = await placeOrder(server, business, { method: 'card' })
  if (isPaid) await server.card.pay()
  return {
    server,
    card: server.card,
    seller,
    api,
    order,
    readBalance: () => getBalance(server.context, business.id),
    readOrder: async () => (await api.get(`/orders/${order.id}`)).body,
    /** Leaves the refund queued. */
    cancel: () => cancelOrder(server.context, order.id, actor),
    /** The amounts that the gateway was asked to refund, after the outbox has run. */
    async listSentRefunds() {
      await server.drainOutbox()
      return server.card.refunds.map(({ amount }) => amount)
    },
  }
}
