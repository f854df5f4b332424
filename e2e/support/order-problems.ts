import type { Page } from '@playwright/test'

import {
  addCashOrder,
  deliverCashOrder,
  dispatchOrder,
  postRiderForm,
} from '../../__tests__/support/test-deliveries'
import { addOrder, addVariant } from '../../__tests__/support/test-orders'
import {
  answerMpesaPrompt,
  type TestSeller,
} from '../../__tests__/support/test-seller'
import { waitUntil } from '../../__tests__/support/test-server'

import { buyDemoItem } from './shop-pages'

const MINUTE_MS = 60_000

function advanceClock({ server }: TestSeller, minutes: number) {
  return server.api.post('/dev/clock', { advanceMs: minutes * MINUTE_MS })
}

/** Leaves the buyer's M-Pesa prompt for the shop's only unit open. */
async function startMpesaCheckout(seller: TestSeller, buyerPage: Page) {
  const variantId = await addVariant(seller, { stock: 1 })
  const phone = await buyDemoItem(buyerPage, seller.business.siteUrl, 'M-Pesa')
  return { variantId, phone }
}

/** Each gives a new shop one order, #1001, that needs action for the named reason. */
export const PROBLEM_FACTORIES = {
  async unpaid(seller: TestSeller) {
    await addOrder(seller, { method: 'mpesa' })
    await advanceClock(seller, 61)
  },

  async wrong_amount(seller: TestSeller, buyerPage: Page) {
    const { phone } = await startMpesaCheckout(seller, buyerPage)
    await answerMpesaPrompt(seller.server, phone, 'wrong-amount')
  },

  /** Returns the code in the buyer's M-Pesa message. */
  async missing_confirmation(seller: TestSeller, buyerPage: Page) {
    const { phone } = await startMpesaCheckout(seller, buyerPage)
    await answerMpesaPrompt(seller.server, phone, 'lose-callback')
    await advanceClock(seller, 2)
    const prompts = await seller.server.api.get('/dev/mpesa/prompts')
    return prompts.find((prompt) => phone.endsWith(prompt.phone)).receipt
  },

  async stock_conflict(seller: TestSeller, buyerPage: Page) {
    const { phone, variantId } = await startMpesaCheckout(seller, buyerPage)
    await advanceClock(seller, 6)
    await dispatchOrder(seller, (await addOrder(seller, { variantId })).id)
    await answerMpesaPrompt(seller.server, phone)
  },

  async refund_failed(seller: TestSeller, buyerPage: Page) {
    const { server, api } = seller
    const { phone } = await startMpesaCheckout(seller, buyerPage)
    await answerMpesaPrompt(server, phone)
    const order = await waitUntil(
      async () => (await api.get('/orders?tab=paid')).items[0],
    )
    await server.api.post('/dev/providers/mpesa', { mode: 'down' })
    await api.post(`/orders/${order.id}/cancel`)
    await waitUntil(async () => (await api.get('/order-counts')).needsAction)
    await server.api.post('/dev/providers/mpesa', { mode: 'up' })
  },

  async message_failed(seller: TestSeller) {
    const { server, api } = seller
    const order = await addOrder(seller, { method: 'mpesa' })
    await server.api.post('/dev/providers/sms', { mode: 'down' })
    await api.post(`/orders/${order.id}/pay-link`, { channel: 'sms' })
    for (const retryDelayMinutes of [0, 1, 2, 6, 16])
      await advanceClock(seller, retryDelayMinutes)
    await server.api.post('/dev/providers/sms', { mode: 'up' })
  },

  async delivery_failed(seller: TestSeller) {
    const riderUrl = await dispatchOrder(
      seller,
      (await addCashOrder(seller)).id,
    )
    await postRiderForm(riderUrl, { intent: 'failed', reason: 'unreachable' })
  },

  async extra_cash(seller: TestSeller, riderPage: Page) {
    const order = await addCashOrder(seller)
    const riderUrl = await dispatchOrder(seller, order.id)
    await riderPage.goto(riderUrl)
    await riderPage.getByText('Buyer wants to pay by M-Pesa').click()
    await riderPage.getByRole('button', { name: 'Send M-Pesa prompt' }).click()
    await answerMpesaPrompt(seller.server, order.buyerPhone)
    await riderPage.getByRole('heading', { name: 'Already paid' }).waitFor()
    await postRiderForm(riderUrl, {
      intent: 'delivered',
      cash: '3500',
      extraCash: 'kept',
    })
  },

  async short_cash(seller: TestSeller) {
    await deliverCashOrder(seller, { cash: '3000' })
  },
}
