import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Order, OrderItem } from '../../db/schema/orders.js'
import type { Payment, Refund } from '../../db/schema/payments.js'
import { getBusiness } from '../businesses/businesses.js'
import { getAmountDue } from '../orders/order-state.js'
import { getOrderByToken, listOrderItems } from '../orders/order-store.js'
import { findConfirmedPayment } from '../payments/payments.js'
import { listRefunds } from '../refunds/refunds.js'

/** What the buyer is told about an order that no longer awaits payment. */
export type TrackingState =
  | 'paid'
  | 'stockConflict'
  | 'cashConfirmed'
  | 'nothingDue'
  | 'whatsapp'
  | 'onTheWay'
  | 'onTheWayCash'
  | 'delivered'
  | 'deliveryFailed'
  | 'returned'
  | 'cancelled'
  | 'refunding'
  | 'refunded'

export interface OrderTracking {
  shop: Business
  order: Order
  items: OrderItem[]
  state: TrackingState | 'awaitingPayment'
  payment: Payment | undefined
  saleRefund: Refund | undefined
  /** Of money that arrived in the wrong amount, or when nothing was due. */
  extraRefunds: Refund[]
}

function getTrackingState(
  order: Order,
  refund: Refund | undefined,
): OrderTracking['state'] {
  if (refund && refund.status !== 'superseded')
    return refund.status === 'succeeded' ? 'refunded' : 'refunding'
  const hasCashDue = getAmountDue(order) > 0
  switch (order.status) {
    case 'pending_payment':
      return 'awaitingPayment'
    case 'paid':
      return order.problems.includes('stock_conflict')
        ? 'stockConflict'
        : 'paid'
    case 'cod_confirmed':
      if (order.source === 'whatsapp') return 'whatsapp'
      return hasCashDue ? 'cashConfirmed' : 'nothingDue'
    case 'out_for_delivery':
      return hasCashDue ? 'onTheWayCash' : 'onTheWay'
    case 'failed':
      return order.itemsReturnedAt === null ? 'deliveryFailed' : 'returned'
    default:
      return order.status
  }
}

export function getOrderTracking(
  context: Context,
  token: string,
): OrderTracking {
  const order = getOrderByToken(context, token)
  const payment = findConfirmedPayment(context, order.id)
  const refunds = listRefunds(context, order.id)
  const saleRefund = refunds.find((refund) => refund.paymentId === payment?.id)
  return {
    shop: getBusiness(context, order.businessId),
    order,
    items: listOrderItems(context, order.id),
    state: getTrackingState(order, saleRefund),
    payment,
    saleRefund,
    extraRefunds: refunds.filter((refund) => refund !== saleRefund),
  }
}
