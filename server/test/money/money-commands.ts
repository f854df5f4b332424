import fc from 'fast-check'
import {
  addToDate,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/lib/dates.js'
import { sendBill, voidBill } from '../../src/modules/bills/bill-actions.js'
import { getBillById } from '../../src/modules/bills/bills.js'
import { getBusiness } from '../../src/modules/businesses/businesses.js'
import { startOrderPayment } from '../../src/modules/checkout/order-payment.js'
import { listQueueRows } from '../../src/modules/operator/work-queue.js'
import { paymentQueue } from '../../src/modules/operator/work-queues.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import { createPaymentAttempt } from '../../src/modules/payments/attempts.js'
import { requestPayout } from '../../src/modules/payouts/schedule-payouts.js'
import { openPlanPurchase } from '../../src/modules/plan-subscriptions/plan-purchases.js'
import { listRefundsByStatus } from '../../src/modules/refunds/refunds.js'
import { claimReceipt } from '../../src/modules/settlement/receipt-claims.js'
import { releaseRefund } from '../../src/modules/settlement/settle-refund.js'
import { submitPaymentAttempt } from '../../src/modules/settlement/submit-payment.js'
import { placeOrder } from '../support/orders.js'
import { createPhone } from '../support/sellers.js'
import { listStoredOrders } from '../support/storefront.js'

/** Applies `action` to the item that `index` selects, if there is any. */
function applyToSelectedItem(items, index, action) {
  return items.length > 0 ? action(items[index % items.length]) : undefined
}

const listUnpaidPrompts = ({ server }) =>
  server.mpesa.prompts.filter(({ receipt }) => !receipt)
const listOpenTransfers = ({ server }) =>
  server.mpesa.transfers.filter(
    ({ status }) => !['completed', 'failed'].includes(status),
  )

function startPayment({ server, businessId }, payable) {
  const payment = createPaymentAttempt(
    server.context,
    { businessId, currency: 'KES', ...payable },
    { method: 'mpesa', phone: createPhone() },
  )
  return submitPaymentAttempt(server.context, payment, {
    description: 'Test',
    returnUrl: server.url,
  })
}

/** Each takes the shop's state, its current business row and a random index. The number is its weight. */
const COMMANDS = {
  checkOut: [
    8,
    ({ server, variantIds }, business, index) =>
      placeOrder(server, business, {
        variantId: variantIds[index % variantIds.length],
        quantity: (index % 2) + 1,
        method: ['mpesa', 'mpesa', 'mpesa', 'card', 'cod'][index % 5],
        discountCode: index % 7 === 0 ? 'SAVE10' : null,
      }),
  ],
  retryPayment: [
    2,
    (shop, _business, index) =>
      applyToSelectedItem(
        listStoredOrders(shop.server),
        index,
        ({ id, buyerPhone }) =>
          startOrderPayment(shop.server.context, id, {
            method: 'mpesa',
            phone: buyerPhone,
          }),
      ),
  ],
  payPrompt: [
    7,
    (shop, _business, index) =>
      applyToSelectedItem(listUnpaidPrompts(shop), index, (prompt) =>
        shop.server.mpesa.pay(prompt),
      ),
  ],
  payWrongAmount: [
    1,
    (shop, _business, index) =>
      applyToSelectedItem(listUnpaidPrompts(shop), index, (prompt) =>
        shop.server.mpesa.pay(prompt, { amount: prompt.amount + 7 }),
      ),
  ],
  loseCallback: [
    1,
    (shop, _business, index) =>
      applyToSelectedItem(listUnpaidPrompts(shop), index, (prompt) =>
        shop.server.mpesa.payWithoutCallback(prompt),
      ),
  ],
  failPrompt: [
    1,
    (shop, _business, index) =>
      applyToSelectedItem(listUnpaidPrompts(shop), index, (prompt) =>
        shop.server.mpesa.fail(prompt),
      ),
  ],
  repeatCallback: [
    2,
    ({ server }, _business, index) =>
      applyToSelectedItem(
        server.mpesa.prompts.filter(({ resultCode }) => resultCode),
        index,
        (prompt) => server.mpesa.sendCallback(prompt),
      ),
  ],
  typeReceipt: [
    1,
    ({ server }, _business, index) =>
      applyToSelectedItem(
        listQueueRows(server.context, paymentQueue).items,
        index,
        async (payment) => {
          const prompt = server.mpesa.prompts.find(({ callbackUrl }) =>
            callbackUrl.endsWith(payment.callbackToken),
          )
          claimReceipt(server.context, payment, prompt?.receipt ?? 'UNKNOWN123')
          await server.drainOutbox()
          await server.mpesa.sendStatusResults()
        },
      ),
  ],
  payByCard: [
    2,
    ({ server }, _business, index) =>
      applyToSelectedItem(server.card.payments, index, (payment) =>
        server.card.pay(payment),
      ),
  ],
  loseDispute: [
    1,
    ({ server }, _business, index) =>
      applyToSelectedItem(
        server.card.payments.filter(({ status }) => status === 'succeeded'),
        index,
        (payment) =>
          server.card.loseDispute(payment, {
            amount: Math.ceil(payment.amount / ((index % 3) + 1)),
          }),
      ),
  ],
  cancelOrder: [
    4,
    (shop, _business, index) =>
      applyToSelectedItem(listStoredOrders(shop.server), index, ({ id }) =>
        cancelOrder(shop.server.context, id, shop.actor),
      ),
  ],
  startBillPayment: [
    1,
    (shop, business, index) => {
      const { context } = shop.server
      const bill = sendBill(context, business, {
        customerName: 'Brian',
        customerPhone: createPhone(),
        language: 'en',
        lines: [
          {
            description: 'Tailoring',
            quantity: 1,
            unitPrice: (index + 1) * 100,
          },
        ],
        dueDate: addToDate(
          getLocalDate(context.clock.now(), business.timeZone),
          7,
          'day',
        ),
      })
      shop.billIds.push(bill.id)
      return startPayment(shop, {
        type: 'bill',
        id: bill.id,
        amount: bill.total,
      })
    },
  ],
  voidBill: [
    1,
    ({ server, billIds }, _business, index) =>
      applyToSelectedItem(billIds, index, (id) =>
        voidBill(server.context, getBillById(server.context, id)),
      ),
  ],
  startPlanPayment: [
    1,
    (shop, business, index) => {
      const { id, price } = openPlanPurchase(
        shop.server.context,
        business,
        ['starter', 'business', 'pro'][index % 3],
      )
      return startPayment(shop, { type: 'plan', id, amount: price })
    },
  ],
  requestPayout: [
    3,
    ({ server }, business) => requestPayout(server.context, business),
  ],
  completeTransfer: [
    2,
    (shop, _business, index) =>
      applyToSelectedItem(listOpenTransfers(shop), index, (transfer) =>
        shop.server.mpesa.completeTransfer(transfer),
      ),
  ],
  failTransfer: [
    2,
    (shop, _business, index) =>
      applyToSelectedItem(listOpenTransfers(shop), index, (transfer) =>
        shop.server.mpesa.failTransfer(transfer),
      ),
  ],
  timeOutTransfer: [
    1,
    (shop, _business, index) =>
      applyToSelectedItem(listOpenTransfers(shop), index, (transfer) =>
        shop.server.mpesa.timeOutTransfer(transfer),
      ),
  ],
  releaseRefund: [
    2,
    ({ server }, _business, index) =>
      applyToSelectedItem(
        listRefundsByStatus(server.context, ['failed', 'awaiting_approval']),
        index,
        ({ id }) => releaseRefund(server.context, id),
      ),
  ],
  setMpesaMode: [
    1,
    ({ server }, _business, index) =>
      server.mpesa.setMode(['up', 'up', 'up', 'down', 'garbage'][index % 5]),
  ],
  advanceTime: [
    3,
    ({ server }, _business, index) =>
      server.runJobs(
        [2 * MINUTE_MS, 6 * MINUTE_MS, HOUR_MS, 30 * HOUR_MS][index % 4],
      ),
  ],
}

export const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMANDS).map(([name, [weight]]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  index: fc.nat(5_000),
})

export async function runCommand(shop, { name, index }) {
  const [, run] = COMMANDS[name]
  await run(shop, getBusiness(shop.server.context, shop.businessId), index)
}
