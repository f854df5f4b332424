import type { Context } from '../../context.js'
import type { Order, OrderEventType } from '../../db/schema/orders.js'
import type { Payment } from '../../db/schema/payments.js'
import { getTranslator } from '../../i18n/index.js'
import { formatMoney } from '../../lib/money.js'
import { getBusiness } from '../businesses/businesses.js'
import { markOrderPaid } from '../orders/confirm-order.js'
import { notifyAboutOrder } from '../orders/order-notifications.js'
import {
  addOrderProblem,
  clearOrderProblems,
} from '../orders/order-problems.js'
import {
  holdReservations,
  releaseReservations,
} from '../orders/order-reservations.js'
import { getAmountDue } from '../orders/order-state.js'
import {
  getOrderById,
  publishOrderEvent,
  updateOrder,
} from '../orders/order-store.js'
import { queueOrderText } from '../orders/order-texts.js'
import { recordOrderEvent, SYSTEM_ACTOR } from '../orders/order-timeline.js'
import {
  getMpesaReceipt,
  getReceivedAmount,
  hasUnconfirmedPayment,
  listPayments,
} from '../payments/payments.js'
import { hasFailedRefund } from '../refunds/refunds.js'
import type { PayableHandler, PaymentEvent } from './payable-handler.js'

const TIMELINE_EVENT_TYPES: Record<PaymentEvent, OrderEventType> = {
  failed: 'payment_failed',
  unconfirmed: 'payment_unconfirmed',
  wrong_amount: 'wrong_amount',
  extra_payment: 'extra_payment',
  dispute_lost: 'dispute_lost',
  refund_queued: 'refund_requested',
  refund_succeeded: 'refund_succeeded',
  refund_failed: 'refund_failed',
  refund_superseded: 'refund_superseded',
}

export const orderHandler: PayableHandler = {
  getAmountDue(context, orderId) {
    const order = getOrderById(context, orderId)
    // A prompt at the door can confirm after the rider has left without any cash.
    const isDeliveredUnpaid =
      order.status === 'delivered' &&
      order.paidAt === null &&
      !order.cashCollected
    return isDeliveredUnpaid ? order.total : getAmountDue(order)
  },

  applyPayment(context, payment) {
    const order = getOrderById(context, payment.payableId)
    recordPaymentEvent(context, payment, 'payment_confirmed', payment.amount)
    if (order.status === 'pending_payment')
      markOrderPaid(context, order.id, payment)
    else markPaidAtDoor(context, order)
    clearSettledProblems(context, order.id)
  },

  handleEvent(context, payment, event, amount = getReceivedAmount(payment)) {
    const order = getOrderById(context, payment.payableId)
    recordPaymentEvent(context, payment, TIMELINE_EVENT_TYPES[event], amount)
    clearSettledProblems(context, order.id)
    switch (event) {
      case 'failed':
        releaseUnlessPaying(context, order)
        break
      case 'unconfirmed':
        if (order.status === 'pending_payment') holdReservations(context, order)
        reportProblem(context, order, 'missing_confirmation')
        break
      case 'wrong_amount':
        releaseUnlessPaying(context, order)
        reportProblem(context, order, 'wrong_amount')
        queueRefundNotice(context, order, payment, event)
        break
      case 'extra_payment':
        queueRefundNotice(context, order, payment, event)
        break
      case 'refund_failed':
        reportProblem(context, order, 'refund_failed')
        break
      case 'dispute_lost':
        if (payment.status === 'confirmed')
          updateOrder(context, order.id, {
            disputedAmount: payment.disputedAmount,
          })
        notifyAboutOrder(context, order, 'dispute_lost', amount)
        break
    }
    publishOrderEvent(context, 'order:updated', order)
  },
}

function markPaidAtDoor(context: Context, order: Order): void {
  updateOrder(context, order.id, { paidAt: context.clock.now() })
  clearOrderProblems(context, order.id, ['short_cash', 'wrong_amount'])
  notifyAboutOrder(context, order, 'paid_at_door')
}

function recordPaymentEvent(
  context: Context,
  payment: Payment,
  type: OrderEventType,
  amount: number,
): void {
  recordOrderEvent(context, payment.payableId, type, SYSTEM_ACTOR, {
    amount,
    method: payment.provider,
    receipt: getMpesaReceipt(payment) ?? undefined,
    reason: payment.failureReason ?? undefined,
  })
}

function reportProblem(
  context: Context,
  order: Order,
  problem: 'missing_confirmation' | 'wrong_amount' | 'refund_failed',
): void {
  addOrderProblem(context, order.id, problem)
  notifyAboutOrder(context, order, problem)
}

/** An order can have several payments, so a problem stays until none of them has it. */
function clearSettledProblems(context: Context, orderId: string): void {
  const { problems } = getOrderById(context, orderId)
  if (
    problems.includes('missing_confirmation') &&
    !hasUnconfirmedPayment(context, orderId)
  ) {
    clearOrderProblems(context, orderId, ['missing_confirmation'])
  }
  if (
    problems.includes('refund_failed') &&
    !hasFailedRefund(context, orderId)
  ) {
    clearOrderProblems(context, orderId, ['refund_failed'])
  }
}

function releaseUnlessPaying(context: Context, order: Order): void {
  const isPaying =
    listPayments(context, order.id).at(-1)?.status === 'initiated'
  if (!isPaying && !hasUnconfirmedPayment(context, order.id))
    releaseReservations(context, order)
}

function queueRefundNotice(
  context: Context,
  order: Order,
  payment: Payment,
  reason: 'wrong_amount' | 'extra_payment',
): void {
  const text = getTranslator(order.language, 'messages')(
    `buyerText.${reason}`,
    {
      shop: getBusiness(context, order.businessId).name,
      number: order.number,
      amount: formatMoney(getReceivedAmount(payment), payment.currency),
      total: formatMoney(order.total, order.currency),
    },
  )
  queueOrderText(context, order, text, payment.phone ?? order.buyerPhone)
}
