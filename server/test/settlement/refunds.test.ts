import { describe, expect, it } from 'vitest'
import { HOUR_MS, MINUTE_MS } from '../../src/lib/dates.js'
import { getMonthNetSales } from '../../src/modules/ledger/daily-sales.js'
import {
  appendLedgerEntry,
  getBalance,
} from '../../src/modules/ledger/ledger.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import { listRefunds } from '../../src/modules/refunds/refunds.js'
import { releaseRefund } from '../../src/modules/settlement/settle-refund.js'
import { placePaidOrder, reloadOrder } from '../support/orders.js'
import { createSeller } from '../support/sellers.js'
import { createTestServer } from '../support/test-server.js'

async function setUpPaidOrder(method: 'mpesa' | 'card' = 'mpesa') {
  const server = await createTestServer()
  const { context } = server
  const { business, actor } = createSeller(server)
  const order = await placePaidOrder(server, business, { method })
  return {
    server,
    context,
    business,
    order,
    getRefund: () => listRefunds(context, order.id)[0],
    cancelAndSend: () => {
      cancelOrder(context, order.id, actor)
      return server.drainOutbox()
    },
  }
}

describe('cancelling a paid order', () => {
  it('reverses the whole M-Pesa payment', async () => {
    const { server, cancelAndSend } = await setUpPaidOrder()
    await cancelAndSend()
    expect(server.mpesa.transfers).toMatchObject([
      { kind: 'reversal', amount: 2_000 },
    ])
  })

  it('refunds the whole card payment', async () => {
    const { server, cancelAndSend, getRefund } = await setUpPaidOrder('card')
    await cancelAndSend()
    await server.card.completeRefund()
    expect(server.card.refunds).toMatchObject([{ amount: 2_000_00 }])
    expect(getRefund().status).toBe('succeeded')
  })

  it('takes only the net amount back from the seller', async () => {
    const { context, business, cancelAndSend } = await setUpPaidOrder()
    await cancelAndSend()
    expect(getBalance(context, business.id)).toBe(0)
    expect(getMonthNetSales(context, business)).toBe(0)
  })

  it('texts the buyer the refunded amount', async () => {
    const { server, order, cancelAndSend } = await setUpPaidOrder()
    await cancelAndSend()
    expect(server.sms.messages).toMatchObject([
      {
        to: order.buyerPhone,
        text: expect.stringContaining('refunding KES 2,000'),
      },
    ])
  })

  it('sends nothing until approval when the balance cannot cover it', async () => {
    const { server, context, business, cancelAndSend, getRefund } =
      await setUpPaidOrder()
    appendLedgerEntry(context, {
      businessId: business.id,
      type: 'payout',
      sourceId: 'payout',
      amount: -1_900_00,
    })
    await cancelAndSend()
    expect(getRefund().status).toBe('awaiting_approval')
    expect(server.mpesa.transfers).toEqual([])
  })
})

describe('a refund', () => {
  it('counts "already reversed" as a success', async () => {
    const { server, cancelAndSend, getRefund } = await setUpPaidOrder()
    await cancelAndSend()
    await server.mpesa.failTransfer(undefined, 'R000001')
    expect(getRefund().status).toBe('succeeded')
  })

  it('puts the order in Needs action when it fails', async () => {
    const { server, order, cancelAndSend } = await setUpPaidOrder()
    await cancelAndSend()
    await server.mpesa.failTransfer()
    expect(reloadOrder(server, order).actionReason).toBe('refund_failed')
  })

  it('puts the order in Needs action when the provider is down', async () => {
    const { server, order, cancelAndSend } = await setUpPaidOrder()
    server.mpesa.setMode('down')
    await cancelAndSend()
    expect(reloadOrder(server, order).actionReason).toBe('refund_failed')
  })

  it('leaves Needs action when it is sent again', async () => {
    const { server, context, order, cancelAndSend, getRefund } =
      await setUpPaidOrder()
    await cancelAndSend()
    await server.mpesa.failTransfer()
    releaseRefund(context, getRefund().id)
    await server.drainOutbox()
    expect(server.mpesa.transfers).toHaveLength(2)
    expect(reloadOrder(server, order).actionReason).toBeNull()
  })

  it('is not sent again when a late success precedes the retry', async () => {
    const { server, context, cancelAndSend, getRefund } = await setUpPaidOrder()
    await cancelAndSend()
    await server.mpesa.failTransfer()
    releaseRefund(context, getRefund().id)
    await server.mpesa.completeTransfer()
    await server.drainOutbox()
    expect(server.mpesa.transfers).toHaveLength(1)
  })

  it('is recovered from the card gateway when its webhook is lost', async () => {
    const { server, cancelAndSend, getRefund } = await setUpPaidOrder('card')
    await cancelAndSend()
    server.card.refunds[0].status = 'succeeded'
    await server.runJobs()
    expect(getRefund().status).toBe('succeeded')
  })

  it('cannot be sent again while its outcome is open', async () => {
    const { context, cancelAndSend, getRefund } = await setUpPaidOrder()
    await cancelAndSend()
    expect(() => releaseRefund(context, getRefund().id)).toThrow(
      expect.objectContaining({ code: 'invalid_refund_status' }),
    )
  })

  it.each(['slow', 'garbage'] as const)(
    'goes to the operator, and is not resent, after a %s response',
    async (mode) => {
      const { server, cancelAndSend, getRefund } = await setUpPaidOrder()
      server.mpesa.setMode(mode)
      await cancelAndSend()
      server.mpesa.setMode('up')
      await server.runJobs(30 * MINUTE_MS)
      expect(getRefund().status).toBe('unresolved')
      expect(server.mpesa.transfers).toHaveLength(1)
    },
  )

  it('is settled by a success that follows a queue timeout', async () => {
    const { server, cancelAndSend, getRefund } = await setUpPaidOrder()
    await cancelAndSend()
    await server.mpesa.timeOutTransfer()
    await server.runJobs(HOUR_MS)
    await server.mpesa.completeTransfer()
    expect(getRefund().status).toBe('succeeded')
  })
})
