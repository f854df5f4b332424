import { randomBytes } from 'node:crypto'
import type { Context } from '../../src/context.js'
import type { Business } from '../../src/db/schema/businesses.js'
import type { Order } from '../../src/db/schema/orders.js'
import { runTransaction } from '../../src/db/transaction.js'
import { requireFound } from '../../src/lib/errors.js'
import { createOrderAttempt } from '../../src/modules/checkout/order-payment.js'
import {
  markDelivered,
  markDeliveryFailed,
} from '../../src/modules/delivery/close-delivery.js'
import { dispatchOrder } from '../../src/modules/delivery/dispatch.js'
import { receiveRiderCash } from '../../src/modules/delivery/rider-cash.js'
import {
  cancelOrder,
  returnItems,
} from '../../src/modules/orders/cancel-order.js'
import { getAmountDue } from '../../src/modules/orders/order-state.js'
import { listPayments } from '../../src/modules/payments/payments.js'
import { listRefunds } from '../../src/modules/refunds/refunds.js'
import { settlePayment } from '../../src/modules/settlement/settle-payment.js'
import { settleRefund } from '../../src/modules/settlement/settle-refund.js'
import { uploadDemoImage } from './demo-images.js'
import { getOwnerActor } from './demo-step.js'

const SHORTFALL = 500_00

const RIDERS = [
  { riderName: 'Otieno', riderPhone: '+254700000101' },
  { riderName: 'Musa', riderPhone: '+254700000102' },
] as const

type OrderEffect = (
  context: Context,
  order: Order,
  business: Business,
) => unknown

export const EFFECTS = {
  pay: (context, order) => payOrder(context, order, order.total),
  underpay: (context, order) =>
    payOrder(context, order, order.total - SHORTFALL),
  cancelPrompt: (context, order) =>
    settlePayment(context, getAttemptId(context, order), {
      status: 'failed',
      reason: 'cancelled',
    }),
  loseCallback: (context, order) =>
    settlePayment(context, getAttemptId(context, order), {
      status: 'reported_paid',
    }),
  dispatch: (context, order, business) =>
    dispatchOrder(
      context,
      order.id,
      RIDERS[order.number % 3 === 0 ? 1 : 0],
      getOwnerActor(business),
    ),
  deliver: (context, order) =>
    markDelivered(context, order.id, { cashCollected: getAmountDue(order) }),
  deliverShort: (context, order) =>
    markDelivered(context, order.id, {
      cashCollected: order.total - SHORTFALL,
    }),
  deliverWithPhoto: async (context, order) =>
    markDelivered(context, order.id, {
      cashCollected: getAmountDue(order),
      proofImageId: await uploadDemoImage(
        context,
        order.businessId,
        'leather-tote',
        'private',
      ),
    }),
  failDelivery: (context, order) =>
    markDeliveryFailed(context, order.id, 'The buyer did not answer the phone'),
  receiveCash: (context, order, business) =>
    receiveRiderCash(context, business.id, [order.id], getOwnerActor(business)),
  returnItems: (context, order, business) =>
    returnItems(context, order.id, getOwnerActor(business)),
  cancel: (context, order, business) =>
    cancelOrder(context, order.id, getOwnerActor(business)),
  completeRefund: (context, order) =>
    settleRefund(context, getRefundId(context, order), {
      status: 'succeeded',
      receipt: null,
    }),
  failRefund: (context, order) =>
    settleRefund(context, getRefundId(context, order), {
      status: 'failed',
      reason: 'The M-Pesa account is inactive',
    }),
} satisfies Record<string, OrderEffect>

/** An order from a chat has no attempt until the buyer opens its pay link. */
function getAttemptId(context: Context, order: Order): string {
  const attempt =
    listPayments(context, order.id).at(-1) ??
    runTransaction(context, () =>
      createOrderAttempt(context, order, {
        method: order.method === 'card' ? 'card' : 'mpesa',
        phone: order.buyerPhone,
      }),
    )
  return attempt.id
}

function payOrder(context: Context, order: Order, amount: number): void {
  settlePayment(context, getAttemptId(context, order), {
    status: 'succeeded',
    amount,
    currency: order.currency,
    receipt: `UA${randomBytes(4).toString('hex').toUpperCase()}`,
  })
}

function getRefundId(context: Context, order: Order): string {
  return requireFound(
    listRefunds(context, order.id)[0],
    `A refund of order ${order.id}`,
  ).id
}
